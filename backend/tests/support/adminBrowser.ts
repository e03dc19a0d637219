import { getEmailCode } from './accountBuilders.ts';
import type { TestServer } from './testServer.ts';

export const ADMIN_EMAIL = 'admin@sunplot.example';

/** Keeps cookies between requests, and submits forms with the CSRF token of the sign-in page. */
export function createAdminBrowser(server: TestServer) {
  const cookies = new Map<string, string>();

  async function sendRequest(method: 'get' | 'post', path: string, form?: object) {
    const response = await server.api[method](`/admin${path}`)
      .set('Cookie', [...cookies.values()].join('; '))
      .type('form')
      .send(form);
    for (const header of response.get('Set-Cookie') ?? [])
      cookies.set(header.split('=')[0], header.split(';')[0]);
    return response;
  }

  async function getCsrfToken() {
    return /name="csrfToken" value="(.+?)"/.exec((await sendRequest('get', '/sign-in')).text)?.[1];
  }

  return {
    getCsrfToken,
    openPage: (path: string) => sendRequest('get', path),
    submitForm: async (path: string, form: object = {}) =>
      sendRequest('post', path, { csrfToken: await getCsrfToken(), ...form }),
  };
}

export async function signInAdmin(server: TestServer) {
  const browser = createAdminBrowser(server);
  await browser.submitForm('/sign-in', { email: ADMIN_EMAIL });
  const signInResponse = await browser.submitForm('/sign-in/code', {
    email: ADMIN_EMAIL,
    code: getEmailCode(server, ADMIN_EMAIL),
  });
  return { ...browser, signInResponse };
}
