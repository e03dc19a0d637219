import { createMember, createUser } from '../../support/accountBuilders.ts';
import { createModel } from '../../support/builders.ts';
import type { TestServer } from '../../support/testServer.ts';

export const CALLER_NAMES = ['anonymous', 'owner', 'otherUser', 'member', 'otherMember'] as const;
export type CallerName = (typeof CALLER_NAMES)[number];
export type ExpectedStatuses = Record<CallerName, number>;

/** `owner` owns a row's personal resources, and `member` belongs to the company of `model`. */
export async function createFixture(server: TestServer) {
  const model = await createModel(server);
  return {
    server,
    model,
    companyId: model.companyId,
    owner: await createUser(server),
    otherUser: await createUser(server),
    member: await createMember(server, { companyId: model.companyId }),
    otherMember: await createMember(server),
  };
}

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

export interface OperationRequest {
  /** Fills the path's placeholders. */
  params?: Record<string, string>;
  query?: Record<string, string | number>;
  /** The JSON body or, with `file`, the form's text fields. */
  body?: object;
  file?: { content: Buffer; name: string };
}

/** One operation of openapi.json. An operation can have several rows. */
export interface AuthorizationRow {
  operationId: string;
  /** Tells the rows of one operation apart. */
  variant?: string;
  /** Creates the resources and returns a valid request. Runs with a new fixture for each caller. */
  prepare?(fixture: Fixture): OperationRequest | Promise<OperationRequest>;
  expected: ExpectedStatuses;
}

export function allowAnyone(status = 200): ExpectedStatuses {
  return { anonymous: status, owner: status, otherUser: status, member: status, otherMember: status };
}

export function allowSignedIn(status = 200): ExpectedStatuses {
  return { ...allowAnyone(status), anonymous: 401 };
}

export function allowOwner(status = 200): ExpectedStatuses {
  return { ...allowSignedIn(404), owner: status };
}

/** For an operation on the caller's own company, whichever it is. */
export function allowAnyMember(status = 200): ExpectedStatuses {
  return { ...allowSignedIn(403), member: status, otherMember: status };
}

/** For an operation on a resource of the fixture's company. */
export function allowMember(status = 200): ExpectedStatuses {
  return { ...allowAnyMember(status), otherMember: 404 };
}
