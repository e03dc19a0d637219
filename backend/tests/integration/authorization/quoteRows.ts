import { createQuoteBody, sendQuote } from '../../support/quoteBuilders.ts';
import {
  allowAnyMember,
  allowMember,
  allowOwner,
  allowSignedIn,
  type AuthorizationRow,
  type Fixture,
} from './authorizationRow.ts';

async function createQuoteParams({ server, owner, model }: Fixture) {
  return { id: (await sendQuote(server, owner, model.id)).id };
}

export const quoteRows: AuthorizationRow[] = [
  {
    operationId: 'createQuote',
    prepare: ({ model }) => ({ body: createQuoteBody(model.id) }),
    expected: allowSignedIn(201),
  },
  {
    operationId: 'createQuote',
    variant: "with the id of the owner's request",
    prepare: async (fixture) => ({
      body: createQuoteBody(fixture.model.id, await createQuoteParams(fixture)),
    }),
    expected: allowOwner(201),
  },
  { operationId: 'listOwnQuotes', expected: allowSignedIn() },
  {
    operationId: 'changeQuoteStatus',
    variant: 'withdrawn',
    prepare: async (fixture) => ({ params: await createQuoteParams(fixture), body: { status: 'withdrawn' } }),
    expected: allowOwner(),
  },
  ...['contacted', 'closed'].map((status) => ({
    operationId: 'changeQuoteStatus',
    variant: status,
    prepare: async (fixture: Fixture) => ({ params: await createQuoteParams(fixture), body: { status } }),
    expected: { ...allowSignedIn(404), member: 200 },
  })),
  { operationId: 'listCompanyQuotes', expected: allowAnyMember() },
  { operationId: 'getInboxSummary', expected: allowAnyMember() },
  {
    operationId: 'readCompanyQuote',
    prepare: async (fixture) => ({ params: await createQuoteParams(fixture) }),
    expected: allowMember(),
  },
];
