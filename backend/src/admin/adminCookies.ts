import { doubleCsrf } from 'csrf-csrf';
import type { CookieOptions, Request, RequestHandler } from 'express';
import type { Config } from '../config.ts';
import { createKeyedHash } from '../services/authSecret.ts';

interface Cookie {
  name: string;
  options: CookieOptions;
}

/** Over HTTPS, the `__Host-` prefix stops another subdomain from setting the cookie. */
function defineCookie(config: Config, name: string): Cookie {
  const secure = new URL(config.PUBLIC_URL).protocol === 'https:';
  // Lax, so that a link in a review mail opens signed in; no GET request changes anything.
  return {
    name: secure ? `__Host-${name}` : name,
    options: { httpOnly: true, sameSite: 'lax', secure, path: '/' },
  };
}

export function getSessionCookie(config: Config): Cookie {
  return defineCookie(config, 'adminSession');
}

export function getSessionToken(config: Config, request: Request): string {
  return String(request.cookies[getSessionCookie(config).name] ?? '');
}

/** Refuses a POST whose `csrfToken` field was not issued to this session, and gives templates that token. */
export function createCsrfProtection(config: Config): RequestHandler[] {
  const cookie = defineCookie(config, 'adminCsrf');
  const { doubleCsrfProtection, generateCsrfToken } = doubleCsrf({
    getSecret: () => createKeyedHash(config, ['csrf']).toString('hex'),
    getSessionIdentifier: (request) => getSessionToken(config, request),
    getCsrfTokenFromRequest: (request) => request.body?.csrfToken,
    cookieName: cookie.name,
    cookieOptions: cookie.options,
  });
  return [
    doubleCsrfProtection,
    (request, response, next) => {
      response.locals.csrfToken = generateCsrfToken(request, response);
      next();
    },
  ];
}
