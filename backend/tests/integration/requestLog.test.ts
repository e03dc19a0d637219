import { pino } from 'pino';
import { expect, test } from 'vitest';
import { createUser } from '../support/accountBuilders.ts';
import { useTestServer } from '../support/testServer.ts';

const logLines: string[] = [];
const server = useTestServer({
  override: () => ({ logger: pino({}, { write: (line) => logLines.push(line) }) }),
});

test('logs the route and status of a request, but not its query, token or address', async () => {
  const user = await createUser(server);

  await server.api.get('/api/v1/companies/near').set(user.headers).query({ lat: -38.7412, lng: -72.6034 });

  await expect.poll(() => logLines).toHaveLength(1);
  expect(JSON.parse(logLines[0])).toMatchObject({ method: 'GET', route: '/companies/near', status: 200 });
  for (const secret of ['38.7412', user.token, '127.0.0.1']) expect(logLines[0]).not.toContain(secret);
});
