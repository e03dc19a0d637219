import { randomUUID } from 'node:crypto';
import type { NewQuote, Quote } from '../../src/schemas/quoteSchemas.ts';
import type { TestUser } from './accountBuilders.ts';
import type { TestServer } from './testServer.ts';

export function createQuoteBody(modelId: string, overrides: Partial<NewQuote> = {}): NewQuote {
  return {
    id: randomUUID(),
    modelId,
    name: 'Ana Rojas',
    email: 'ana.rojas@example.com',
    phone: '+56 9 5555 0101',
    regionLabel: 'Pucón, La Araucanía',
    startMonth: '2030-03',
    message: 'We have a sloping plot near the lake.',
    consentAt: new Date().toISOString(),
    consentTextVersion: 'v1',
    ...overrides,
  };
}

/** Sends a request through the API. */
export async function sendQuote(
  server: TestServer,
  buyer: TestUser,
  modelId: string,
  overrides: Partial<NewQuote> = {},
): Promise<Quote> {
  const body = createQuoteBody(modelId, overrides);
  return (await server.api.post('/api/v1/quotes').set(buyer.headers).send(body).expect(201)).body;
}
