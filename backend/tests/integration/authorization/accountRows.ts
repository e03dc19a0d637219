import { getEmailCode } from '../../support/accountBuilders.ts';
import { createAppleSignInBody, identityProvider } from '../../support/identityProvider.ts';
import { allowAnyone, allowSignedIn, type AuthorizationRow } from './authorizationRow.ts';

export const accountRows: AuthorizationRow[] = [
  { operationId: 'getSignInProviders', expected: allowAnyone() },
  {
    operationId: 'startEmailSignIn',
    prepare: ({ owner }) => ({ body: { email: owner.email } }),
    expected: allowAnyone(),
  },
  {
    operationId: 'verifyEmailSignIn',
    async prepare({ server, owner: { email } }) {
      await server.api.post('/api/v1/auth/email/start').send({ email });
      return { body: { email, code: getEmailCode(server, email) } };
    },
    expected: allowAnyone(),
  },
  {
    operationId: 'signInWithGoogle',
    prepare: async () => ({
      body: { idToken: await identityProvider.createGoogleIdToken({ email: 'a@gmail.com' }) },
    }),
    expected: allowAnyone(),
  },
  {
    operationId: 'signInWithApple',
    prepare: async () => ({ body: await createAppleSignInBody({ email: 'a@icloud.com' }) }),
    expected: allowAnyone(),
  },
  { operationId: 'signOut', expected: allowSignedIn(204) },
  { operationId: 'getAccount', expected: allowSignedIn() },
  {
    operationId: 'updateAccount',
    prepare: () => ({ body: { displayName: 'Ana' } }),
    expected: allowSignedIn(),
  },
  { operationId: 'exportAccount', expected: allowSignedIn() },
  { operationId: 'deleteAccount', expected: allowSignedIn(204) },
];
