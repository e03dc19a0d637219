import {
  getSignInProviders,
  signInWithApple,
  signInWithGoogle,
  signOut,
  startEmailSignIn,
  verifyEmailSignIn,
} from '../controllers/authController.ts';
import { anyone, defineRoute } from '../http/defineRoute.ts';
import { signedIn } from '../middleware/permissions.ts';
import {
  appleSignInSchema,
  emailChallengeSchema,
  emailStartSchema,
  emailVerifySchema,
  googleSignInSchema,
  signInProvidersSchema,
  signInResultSchema,
} from '../schemas/accountSchemas.ts';

export const authRoutes = [
  defineRoute({
    operationId: 'getSignInProviders',
    summary: 'Tell which sign-in providers are configured',
    method: 'get',
    path: '/auth/providers',
    permission: anyone,
    response: signInProvidersSchema,
    handle: getSignInProviders,
  }),
  defineRoute({
    operationId: 'startEmailSignIn',
    summary: 'Send a sign-in code by e-mail',
    method: 'post',
    path: '/auth/email/start',
    permission: anyone,
    body: emailStartSchema,
    response: emailChallengeSchema,
    handle: startEmailSignIn,
  }),
  defineRoute({
    operationId: 'verifyEmailSignIn',
    summary: 'Exchange an e-mail code for a session, creating the account if needed',
    method: 'post',
    path: '/auth/email/verify',
    permission: anyone,
    body: emailVerifySchema,
    response: signInResultSchema,
    handle: verifyEmailSignIn,
  }),
  defineRoute({
    operationId: 'signInWithGoogle',
    summary: 'Exchange a Google ID token for a session',
    method: 'post',
    path: '/auth/google',
    permission: anyone,
    body: googleSignInSchema,
    response: signInResultSchema,
    handle: signInWithGoogle,
  }),
  defineRoute({
    operationId: 'signInWithApple',
    summary: 'Exchange an Apple credential for a session',
    method: 'post',
    path: '/auth/apple',
    permission: anyone,
    body: appleSignInSchema,
    response: signInResultSchema,
    handle: signInWithApple,
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the current session',
    method: 'delete',
    path: '/auth/session',
    permission: signedIn,
    handle: signOut,
  }),
];
