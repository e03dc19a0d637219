import fc from 'fast-check';
import { expect, test } from 'vitest';
import openApiDocument from '../../../openapi.json' with { type: 'json' };
import { API_PREFIX } from '../../../src/http/apiRouter.ts';
import type { Route } from '../../../src/http/defineRoute.ts';
import { FUZZ_SCALE, FUZZ_SEED } from '../../support/fuzzSettings.ts';
import { identityProvider } from '../../support/identityProvider.ts';
import { useTestServer } from '../../support/testServer.ts';
import { allRows } from '../authorization/allRows.ts';
import {
  createFixture,
  type AuthorizationRow,
  type OperationRequest,
} from '../authorization/authorizationRow.ts';
import { applyMutation, listMutationArbitraries, type Schema } from './schemaArbitraries.ts';

const RUNS_PER_FIELD = 4;

interface OperationObject {
  operationId: string;
  parameters?: { in: string; name: string; schema: Schema }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const server = useTestServer({ override: () => ({ identityProviders: identityProvider.providers }) });

function listFieldMutations({ parameters = [], requestBody }: OperationObject) {
  const [content] = Object.values(requestBody?.content ?? {});
  return [
    ...parameters.flatMap(({ in: location, name, schema }) =>
      listMutationArbitraries(schema, [location === 'path' ? 'params' : 'query', name]),
    ),
    ...(content ? listMutationArbitraries(content.schema, ['body']) : []),
  ];
}

const operations = Object.entries(openApiDocument.paths)
  .flatMap(([path, pathItem]) =>
    Object.entries<OperationObject>(pathItem).map(([method, operation]) => ({
      operationId: operation.operationId,
      path,
      method: method as Route['method'],
      mutations: listFieldMutations(operation),
    })),
  )
  .filter(({ mutations }) => mutations.length > 0);

/** The authorization table already holds a valid request and an allowed caller for every operation. */
async function prepareValidRequest({ prepare, expected }: AuthorizationRow) {
  const fixture = await createFixture(server);
  const { headers } = expected.owner < 300 ? fixture.owner : fixture.member;
  return { headers, request: (await prepare?.(fixture)) ?? {} };
}

/** A round trip through UTF-8 replaces lone surrogates, which no URL or form can carry. */
function toText(value: unknown): string {
  return Buffer.from(typeof value === 'string' ? value : String(JSON.stringify(value))).toString();
}

function sendRequest(
  { path, method }: (typeof operations)[number],
  { params = {}, query = {}, body, file }: OperationRequest,
  headers: Record<string, string>,
) {
  const url = path.replace(/{(\w+)}/g, (_placeholder, name: string) =>
    encodeURIComponent(toText(params[name])),
  );
  const request = server.api[method](API_PREFIX + url)
    .query(query)
    .set(headers);
  if (!file) return request.type('json').send(JSON.stringify(body));
  for (const [name, value] of Object.entries(body ?? {})) request.field(name || 'unnamed', toText(value));
  return request.attach('file', file.content, file.name);
}

test.for(operations)(
  '$operationId never answers with a server error',
  { timeout: 120_000 * FUZZ_SCALE },
  async (operation) => {
    const [row] = allRows.filter(({ operationId }) => operationId === operation.operationId);
    let valid = await prepareValidRequest(row);
    const mutationLists = fc.array(fc.oneof(...operation.mutations), { minLength: 1, maxLength: 2 });

    await fc.assert(
      fc.asyncProperty(mutationLists, async (mutations) => {
        const request = mutations.reduce(applyMutation, valid.request);

        const { status } = await sendRequest(operation, request, valid.headers);

        expect(status).toBeLessThan(500);
        // After an accepted write, the same request would be only a repeat or a conflict.
        if (status < 300 && operation.method !== 'get') valid = await prepareValidRequest(row);
      }),
      {
        seed: FUZZ_SEED,
        numRuns: RUNS_PER_FIELD * operation.mutations.length * FUZZ_SCALE,
        endOnFailure: true,
      },
    );
  },
);
