import type { TestUser } from './accountBuilders.ts';
import type { TestServer } from './testServer.ts';

export function callApi(
  server: TestServer,
  user: TestUser,
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  path: string,
) {
  return server.api[method](`/api/v1${path}`).set(user.headers);
}
