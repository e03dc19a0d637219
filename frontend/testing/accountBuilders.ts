import type { TokenStorageAdapter } from '../native/adapters/signIn';
import { createQueuedQuote } from '../services/quotes/quoteForm';
import type { QueuedQuote } from '../services/quotes/quoteJobs';
import type { NewQuote, Quote, User } from '../types/account';
import { createModelSummary } from './catalogBuilders';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'ana',
    displayName: 'Ana Rojas',
    email: 'ana@example.com',
    phone: null,
    language: 'en',
    role: 'dreamer',
    companyId: null,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createMemoryTokenStorage(): TokenStorageAdapter {
  let storedValue: string | null = null;
  return {
    readValue: async () => storedValue,
    writeValue: async (value) => void (storedValue = value),
    removeValue: async () => void (storedValue = null),
  };
}

export function createQuoteJobPayload(id: string): QueuedQuote {
  return createQueuedQuote({
    id,
    model: createModelSummary(),
    values: {
      name: 'Ana',
      email: 'ana@example.com',
      phone: '',
      regionLabel: 'Pucón',
      startMonth: '2099-01',
      message: '',
    },
    consentAt: '2026-06-01T12:00:00.000Z',
    sharedProject: undefined,
  });
}

/** What the server answers for `body`. */
export function createQuote(body: NewQuote, overrides: Partial<Quote> = {}): Quote {
  const { body: defaults, model } = createQuoteJobPayload(body.id);
  return {
    phone: null,
    message: '',
    projectId: null,
    projectSummary: null,
    ...body,
    ...defaults.seenPrice,
    ...model,
    status: 'sent',
    hasProjectSummaryConsent: false,
    createdAt: body.consentAt,
    contactedAt: null,
    closedAt: null,
    withdrawnAt: null,
    ...overrides,
  };
}
