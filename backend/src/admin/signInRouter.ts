import { Router, type RequestHandler } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, parseInput } from '../http/apiError.ts';
import { renderPage } from '../pages/renderPage.ts';
import {
  deleteAdminSession,
  findAdminSession,
  insertAdminSession,
} from '../repositories/admin/adminSessionRepository.ts';
import { emailCodeSchema, emailSchema } from '../schemas/accountSchemas.ts';
import { sendEmailCode, verifyEmailCode } from '../services/emailCodes.ts';
import { createToken, hashToken } from '../services/tokens.ts';
import { HOUR_MS } from '../time.ts';
import { getSessionCookie, getSessionToken } from './adminCookies.ts';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;

/** The address list is checked on every request, so removing an admin also ends their session. */
export function createAdminGuard({ config, database, clock }: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const session = await findAdminSession(
      database,
      hashToken(getSessionToken(config, request)),
      clock.now(),
    );
    if (!session || !config.ADMIN_EMAILS.includes(session.email))
      return response.redirect(303, '/admin/sign-in');
    response.locals.adminEmail = session.email;
    next();
  };
}

/** Every address gets the same pages, so they do not reveal who is an admin. */
export function createSignInRouter(dependencies: Dependencies): Router {
  const { config, database, clock } = dependencies;
  const cookie = getSessionCookie(config);
  const router = Router();

  router.get('/sign-in', (_request, response) => renderPage(response, 'admin/signIn'));

  router.post('/sign-in', async (request, response) => {
    const { data: email } = emailSchema.safeParse(request.body.email);
    if (!email) {
      return renderPage(response.status(422), 'admin/signIn', {
        email: request.body.email,
        error: 'Enter a valid e-mail address.',
      });
    }
    if (config.ADMIN_EMAILS.includes(email)) {
      await sendEmailCode(dependencies, {
        purpose: 'admin',
        email,
        language: 'en',
        ipAddress: request.ip,
      }).catch((error: unknown) => {
        // A rate limit or a mail failure would otherwise identify the address as an admin's.
        if (!(error instanceof ApiError)) throw error;
      });
    }
    renderPage(response, 'admin/signInCode', { email });
  });

  router.post('/sign-in/code', async (request, response) => {
    const email = parseInput(emailSchema, request.body.email);
    try {
      await verifyEmailCode(dependencies, {
        purpose: 'admin',
        email,
        code: parseInput(emailCodeSchema, request.body.code),
      });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return renderPage(response.status(422), 'admin/signInCode', {
        email,
        error: 'This code is wrong or has expired. Use the newest message, or ask for a new code.',
      });
    }
    const token = createToken();
    const expiresAt = new Date(clock.now().getTime() + SESSION_LIFETIME_MS);
    await insertAdminSession(database, { tokenHash: hashToken(token), email, expiresAt });
    response
      .cookie(cookie.name, token, { ...cookie.options, maxAge: SESSION_LIFETIME_MS })
      .redirect(303, '/admin/companies');
  });

  router.post('/sign-out', async (request, response) => {
    await deleteAdminSession(database, hashToken(getSessionToken(config, request)));
    response.clearCookie(cookie.name, cookie.options).redirect(303, '/admin/sign-in');
  });

  return router;
}
