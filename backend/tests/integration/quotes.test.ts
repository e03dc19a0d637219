import { randomUUID } from 'node:crypto';
import type { Updateable } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import type { HouseModels } from '../../src/db/schema.generated.ts';
import { createMember, createUser, type TestUser } from '../support/accountBuilders.ts';
import { createCompany, createModel } from '../support/builders.ts';
import { createQuoteBody, sendQuote } from '../support/quoteBuilders.ts';
import { runQueuedJobs, useTestServer } from '../support/testServer.ts';

const DAILY_LIMIT = 20;
const PUBLISHED_PRICE = {
  price: 120_000,
  currency: 'USD',
  priceScope: 'turnkey',
  priceDate: '2026-03-01',
} as const;

const server = useTestServer({ environment: { QUOTES_PER_USER_PER_DAY: String(DAILY_LIMIT) } });
let buyer: TestUser;
let member: TestUser;
let modelId: string;

beforeEach(async () => {
  const model = await createModel(server, PUBLISHED_PRICE);
  modelId = model.id;
  buyer = await createUser(server);
  member = await createMember(server, { companyId: model.companyId });
});

const postQuote = (overrides: object = {}) =>
  server.api
    .post('/api/v1/quotes')
    .set(buyer.headers)
    .send({ ...createQuoteBody(modelId), ...overrides });
const setStatus = (user: TestUser, id: string, status: string) =>
  server.api.patch(`/api/v1/quotes/${id}`).set(user.headers).send({ status });
const getJson = async (user: TestUser, path: string) =>
  (await server.api.get(`/api/v1${path}`).set(user.headers)).body;
const updateModel = (changes: Updateable<HouseModels>) =>
  server.database.updateTable('houseModels').set(changes).where('id', '=', modelId).execute();

test('a request reaches only the inbox of its company', async () => {
  const otherMember = await createMember(server);

  const { id } = await sendQuote(server, buyer, modelId);

  expect((await getJson(member, '/company/quotes')).items).toMatchObject([{ id, name: 'Ana Rojas' }]);
  expect((await getJson(otherMember, '/company/quotes')).items).toEqual([]);
  expect((await getJson(otherMember, `/company/quotes/${id}`)).code).toBe('notFound');
});

describe('sending a request', () => {
  test('stores the version and time of the consent', async () => {
    const consent = { consentAt: '2026-05-01T10:00:00.000Z', consentTextVersion: 'v1' };

    await postQuote(consent);

    expect((await getJson(buyer, '/quotes')).items).toMatchObject([consent]);
  });

  test("limits consentAt to the server's time", async () => {
    const { body } = await postQuote({ consentAt: '2999-01-01T00:00:00Z' });

    expect(body.consentAt).toBe(body.createdAt);
  });

  test.each([
    ['consentAt', undefined],
    ['consentTextVersion', 'v0'],
    ['name', ' '],
    ['email', 'ana'],
    ['phone', '12'],
    ['regionLabel', ''],
    ['startMonth', '2030-13'],
    ['message', 'a'.repeat(501)],
  ])('refuses an invalid %s', async (field, value) => {
    const { body } = await postQuote({ [field]: value }).expect(422);

    expect(Object.keys(body.fields)).toEqual([field]);
  });

  test('counts an emoji as one of the 500 characters', async () => {
    expect((await postQuote({ message: '🏡'.repeat(500) })).status).toBe(201);
  });

  test('creates one request and one notification from concurrent retries', async () => {
    const id = randomUUID();

    await Promise.all(Array.from({ length: 15 }, () => postQuote({ id }).expect(201)));
    await runQueuedJobs(server);

    expect((await getJson(member, '/company/quotes')).items).toHaveLength(1);
    expect(server.sentMail).toHaveLength(1);
  });

  test('answers a retry after the model has left the catalog', async () => {
    const { id } = await sendQuote(server, buyer, modelId);
    await updateModel({ status: 'archived' });

    expect((await postQuote({ id })).status).toBe(201);
  });

  test('a retry does not restore a withdrawn request', async () => {
    const { id } = await sendQuote(server, buyer, modelId);
    await setStatus(buyer, id, 'withdrawn');

    expect((await postQuote({ id })).body).toMatchObject({ status: 'withdrawn', name: null });
  });

  test('refuses an archived model', async () => {
    await updateModel({ status: 'archived' });

    expect((await postQuote()).body.code).toBe('modelUnavailable');
  });

  test.each([{ publishStatus: 'suspended' as const }, { paidUntil: '2020-01-01' }])(
    'refuses a company with %j',
    async (overrides) => {
      const model = await createModel(server, { companyId: (await createCompany(server, overrides)).id });

      expect((await postQuote({ modelId: model.id })).body.code).toBe('modelUnavailable');
    },
  );

  test('keeps the price that the buyer saw before it changed', async () => {
    await updateModel({ price: 150_000, priceDate: '2026-09-01' });

    expect((await postQuote({ seenPrice: PUBLISHED_PRICE })).body).toMatchObject(PUBLISHED_PRICE);
  });

  test('refuses a price that was never published', async () => {
    const { body } = await postQuote({ seenPrice: { ...PUBLISHED_PRICE, price: 1 } });

    expect(body.fields).toEqual({ seenPrice: 'invalid' });
  });

  test('holds the daily limit under concurrency', async () => {
    const responses = await Promise.all(Array.from({ length: DAILY_LIMIT + 3 }, () => postQuote()));

    expect(responses.filter(({ body }) => body.code === 'tooManyQuotes')).toHaveLength(3);
  });
});

describe('the notification', () => {
  test('reaches each member in their language', async () => {
    const colleague = await createMember(server, { companyId: member.companyId, language: 'es' });

    await postQuote();
    await runQueuedJobs(server);

    expect(Object.fromEntries(server.sentMail.map(({ to, subject }) => [to, subject]))).toEqual({
      [member.email]: 'New quote request for Lenga',
      [colleague.email]: 'Nueva solicitud de cotización para Lenga',
    });
  });

  test('holds no personal data', async () => {
    await postQuote();
    await runQueuedJobs(server);

    expect(JSON.stringify(server.sentMail[0])).not.toMatch(/rojas|5555|Pucón|sloping/i);
  });

  test('is enqueued in the transaction that stores the request', async () => {
    server.logger.level = 'silent';
    vi.spyOn(server.jobQueue, 'enqueue').mockRejectedValueOnce(new Error('Connection lost'));

    await postQuote().expect(500);

    expect((await getJson(buyer, '/quotes')).items).toEqual([]);
  });
});

describe('what the company receives', () => {
  test('exactly the consented fields and the status history', async () => {
    const { id } = await sendQuote(server, buyer, modelId, { projectId: randomUUID() });

    const fieldNames = Object.keys(await getJson(member, `/company/quotes/${id}`));

    expect(fieldNames.sort()).toEqual(
      [
        ...['name', 'email', 'phone', 'regionLabel', 'startMonth', 'message', 'projectSummary'],
        ...['modelId', 'modelName', 'price', 'currency', 'priceScope', 'priceDate'],
        ...['id', 'status', 'consentAt', 'createdAt', 'readAt', 'contactedAt', 'closedAt'],
      ].sort(),
    );
  });

  test('a project summary without coordinates or offsets', async () => {
    const pool = { lengthM: 8, widthM: 4, depthM: 1.5 };
    const summary = { plotWidthM: 30, plotDepthM: 40, headingDeg: 15, pool };

    await postQuote({
      projectSummary: { ...summary, lat: -38.7, lng: -72.6, pool: { ...pool, offsetX: 3 } },
    });

    expect((await getJson(member, '/company/quotes')).items[0].projectSummary).toEqual(summary);
  });

  test.each(['<script>alert(1)</script>', '=1+1', 'two\nlines', '🏡'])(
    'the text %j unchanged',
    async (text) => {
      await postQuote({ name: text, message: text });

      expect((await getJson(member, '/company/quotes')).items).toMatchObject([{ name: text, message: text }]);
    },
  );
});

describe('changing the status', () => {
  let id: string;
  beforeEach(async () => {
    ({ id } = await sendQuote(server, buyer, modelId));
  });

  test('the buyer sees when the company made contact and closed', async () => {
    await setStatus(member, id, 'contacted');
    await setStatus(member, id, 'closed');

    expect((await getJson(buyer, '/quotes')).items).toMatchObject([
      { status: 'closed', contactedAt: expect.any(String), closedAt: expect.any(String) },
    ]);
  });

  test('withdrawal hides the request from the company', async () => {
    await setStatus(buyer, id, 'withdrawn');

    expect((await getJson(member, '/company/quotes')).items).toEqual([]);
    expect(await getJson(member, '/company/quotes/summary')).toEqual({ unreadCount: 0, requestCounts: [] });
    expect((await getJson(member, `/company/quotes/${id}`)).code).toBe('notFound');
  });

  test('withdrawal erases the personal fields', async () => {
    await setStatus(buyer, id, 'withdrawn');

    const row = await server.database.selectFrom('quoteRequests').selectAll().executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toMatch(/rojas|5555 0101|Pucón|sloping|2030-03/i);
  });

  test('a repeated withdrawal succeeds', async () => {
    await setStatus(buyer, id, 'withdrawn');

    expect((await setStatus(buyer, id, 'withdrawn')).status).toBe(200);
  });

  test('a contacted request cannot be withdrawn', async () => {
    await setStatus(member, id, 'contacted');

    expect((await setStatus(buyer, id, 'withdrawn')).body.code).toBe('quoteAlreadyHandled');
  });

  test('a closed request cannot be reopened', async () => {
    await setStatus(member, id, 'closed');

    expect((await setStatus(member, id, 'contacted')).status).toBe(409);
  });

  test('exactly one wins when withdrawal races with "contacted"', async () => {
    for (let round = 0; round < 15; round += 1) {
      const quote = await sendQuote(server, buyer, modelId);

      const responses = await Promise.all([
        setStatus(buyer, quote.id, 'withdrawn'),
        setStatus(member, quote.id, 'contacted'),
      ]);

      const storedQuote = (await getJson(buyer, '/quotes')).items[0];
      expect(responses.filter(({ ok }) => ok).map(({ body }) => body.status)).toEqual([storedQuote.status]);
    }
  });
});

describe('the inbox', () => {
  test('opening a request lowers the unread count', async () => {
    await sendQuote(server, buyer, modelId);
    const { id } = await sendQuote(server, buyer, modelId);

    await getJson(member, `/company/quotes/${id}`);

    expect(await getJson(member, '/company/quotes/summary')).toEqual({
      unreadCount: 1,
      requestCounts: [{ modelId, requestCount: 2 }],
    });
  });

  test('filters by status', async () => {
    await sendQuote(server, buyer, modelId);
    const { id } = await sendQuote(server, buyer, modelId);
    await setStatus(member, id, 'contacted');

    expect((await getJson(member, '/company/quotes?status=contacted')).items).toMatchObject([{ id }]);
  });

  test('filters by model', async () => {
    const otherModel = await createModel(server, { companyId: member.companyId ?? undefined });
    await sendQuote(server, buyer, otherModel.id);
    const { id } = await sendQuote(server, buyer, modelId);

    expect((await getJson(member, `/company/quotes?modelId=${modelId}`)).items).toMatchObject([{ id }]);
  });

  test('pages through requests with equal times without gaps or repeats', async () => {
    vi.spyOn(server.clock, 'now').mockReturnValue(new Date());
    const quotes = await Promise.all([1, 2, 3].map(() => sendQuote(server, buyer, modelId)));

    const firstPage = await getJson(member, '/company/quotes?limit=2');
    const secondPage = await getJson(member, `/company/quotes?limit=2&cursor=${firstPage.nextCursor}`);

    const pagedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(pagedIds).toEqual(
      quotes
        .map(({ id }) => id)
        .sort()
        .reverse(),
    );
    expect(secondPage.nextCursor).toBeNull();
  });
});
