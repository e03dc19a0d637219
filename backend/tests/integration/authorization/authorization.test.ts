import { describe, expect, test } from 'vitest';
import openApiDocument from '../../../openapi.json' with { type: 'json' };
import { API_PREFIX } from '../../../src/http/apiRouter.ts';
import type { Route } from '../../../src/http/defineRoute.ts';
import { useTestServer } from '../../support/testServer.ts';
import { allRows } from './allRows.ts';
import { CALLER_NAMES, createFixture, type AuthorizationRow, type CallerName } from './authorizationRow.ts';
import { identityProvider } from '../../support/identityProvider.ts';

const server = useTestServer({ override: () => ({ identityProviders: identityProvider.providers }) });

const operations = new Map(
  Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries<{ operationId: string }>(pathItem).map(([method, { operationId }]) => [
      operationId,
      { path, method: method as Route['method'] },
    ]),
  ),
);

async function callOperation(row: AuthorizationRow, callerName: CallerName): Promise<number> {
  const operation = operations.get(row.operationId);
  if (!operation) throw new Error(`openapi.json has no operation ${row.operationId}`);

  const fixture = await createFixture(server);
  const { params = {}, query = {}, body, file } = (await row.prepare?.(fixture)) ?? {};
  const path = operation.path.replace(/{(\w+)}/g, (_placeholder, name: string) => params[name]);
  const request = server.api[operation.method](API_PREFIX + path).query(query);
  if (callerName !== 'anonymous') request.set(fixture[callerName].headers);
  if (file) request.field({ ...body }).attach('file', file.content, file.name);
  else request.send(body);
  return (await request).status;
}

test('every operation in openapi.json has a row', () => {
  const coveredIds = new Set(allRows.map(({ operationId }) => operationId));

  expect([...operations.keys()].filter((operationId) => !coveredIds.has(operationId))).toEqual([]);
});

describe('the status for each kind of caller', () => {
  for (const row of allRows) {
    test([row.operationId, row.variant].filter(Boolean).join(': '), async () => {
      const statuses: Partial<Record<CallerName, number>> = {};
      for (const callerName of CALLER_NAMES) statuses[callerName] = await callOperation(row, callerName);

      expect(statuses).toEqual(row.expected);
    });
  }
});
