import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { getRequestLanguage } from '../http/getRequestLanguage.ts';
import { getBearerToken } from '../middleware/permissions.ts';
import { findUserByIdentity, upsertIdentity } from '../repositories/identityRepository.ts';
import { upsertUser } from '../repositories/userRepository.ts';
import { MAX_PERSON_NAME_LENGTH, type Language } from '../rules/account.ts';
import type {
  AppleSignIn,
  EmailChallenge,
  EmailStart,
  EmailVerify,
  GoogleSignIn,
  SignInProviders,
  SignInResult,
} from '../schemas/accountSchemas.ts';
import { encryptSecret } from '../services/authSecret.ts';
import { sendEmailCode, verifyEmailCode } from '../services/emailCodes.ts';
import { verifyAppleCredential } from '../services/identity/apple.ts';
import { verifyGoogleIdToken } from '../services/identity/google.ts';
import { InvalidCredentialError, type ProviderIdentity } from '../services/identity/providerIdentity.ts';
import { createSession, revokeSession } from '../services/sessions.ts';

interface AuthInput<Body> {
  body: Body;
  request: Request;
}

export async function getSignInProviders(
  _input: unknown,
  { identityProviders }: Dependencies,
): Promise<SignInProviders> {
  return { google: identityProviders.google !== null, apple: identityProviders.apple !== null };
}

/** Never reads the users table, so neither the response nor its timing shows whether an account exists. */
export function startEmailSignIn(
  input: AuthInput<EmailStart>,
  dependencies: Dependencies,
): Promise<EmailChallenge> {
  return sendEmailCode(dependencies, {
    purpose: 'app',
    email: input.body.email,
    language: getLanguage(input),
    ipAddress: input.request.ip,
  });
}

export async function verifyEmailSignIn(
  input: AuthInput<EmailVerify>,
  dependencies: Dependencies,
): Promise<SignInResult> {
  const { email, code } = input.body;
  await verifyEmailCode(dependencies, { purpose: 'app', email, code });
  const user = await upsertUser(dependencies.database, {
    email,
    displayName: '',
    language: getLanguage(input),
  });
  return { token: await createSession(dependencies, user.id), user };
}

export async function signInWithGoogle(
  input: AuthInput<GoogleSignIn>,
  dependencies: Dependencies,
): Promise<SignInResult> {
  const { idToken, emailCode } = input.body;
  const identity = await callProvider(dependencies, dependencies.identityProviders.google, (google) =>
    verifyGoogleIdToken(google, idToken, dependencies.clock.now()),
  );
  return signInWithIdentity(dependencies, identity, { language: getLanguage(input), emailCode });
}

export async function signInWithApple(
  input: AuthInput<AppleSignIn>,
  dependencies: Dependencies,
): Promise<SignInResult> {
  const { identity, refreshToken } = await callProvider(
    dependencies,
    dependencies.identityProviders.apple,
    (apple) => verifyAppleCredential(apple, input.body, dependencies.clock.now()),
  );
  // The authorization code is spent, so the request cannot be repeated with an e-mail code, as Google's can.
  const email = identity.isEmailAuthoritative ? identity.email : null;
  return signInWithIdentity(
    dependencies,
    { ...identity, email, displayName: input.body.displayName ?? null },
    {
      language: getLanguage(input),
      encryptedRefreshToken: await encryptSecret(dependencies.config, refreshToken),
    },
  );
}

export function signOut({ request }: { request: Request }, dependencies: Dependencies): Promise<void> {
  return revokeSession(dependencies, getBearerToken(request));
}

async function signInWithIdentity(
  dependencies: Dependencies,
  identity: ProviderIdentity,
  options: { language: Language; emailCode?: string; encryptedRefreshToken?: string },
): Promise<SignInResult> {
  const { database } = dependencies;
  const { provider, subject } = identity;
  const { language, emailCode, encryptedRefreshToken } = options;

  const linkedUser = await findUserByIdentity(database, identity);
  const email = linkedUser?.email ?? (await getProvenEmail(dependencies, identity, emailCode));
  const displayName = (identity.displayName ?? '').trim().slice(0, MAX_PERSON_NAME_LENGTH);
  const user = await upsertUser(database, { email, displayName, language });
  await upsertIdentity(database, { provider, subject, userId: user.id, encryptedRefreshToken });
  return { token: await createSession(dependencies, user.id), user };
}

/** An address opens an account only when the provider is authoritative for it, or a code confirms it. */
async function getProvenEmail(
  dependencies: Dependencies,
  { email, isEmailAuthoritative }: ProviderIdentity,
  emailCode: string | undefined,
): Promise<string> {
  if (!email) throw new ApiError(422, 'providerEmailMissing', 'The token holds no verified e-mail address');
  if (isEmailAuthoritative) return email;
  if (!emailCode) {
    const message = 'The provider does not host the address; repeat the request with emailCode';
    throw new ApiError(409, 'emailConfirmationRequired', message, undefined, { email });
  }
  await verifyEmailCode(dependencies, { purpose: 'app', email, code: emailCode });
  return email;
}

/** An invalid credential is 422 and not 401, which the app would read as an expired session. */
async function callProvider<Provider, Result>(
  { logger }: Dependencies,
  provider: Provider | null,
  call: (provider: Provider) => Promise<Result>,
): Promise<Result> {
  if (!provider) throw new ApiError(404, 'providerNotConfigured', 'This sign-in provider is not configured');
  try {
    return await call(provider);
  } catch (error) {
    if (error instanceof InvalidCredentialError) throw new ApiError(422, 'credentialInvalid', error.message);
    logger.error({ err: error }, 'Identity provider call failed');
    throw new ApiError(503, 'providerUnavailable', 'The sign-in provider could not be reached');
  }
}

function getLanguage({ body, request }: AuthInput<{ language?: Language }>): Language {
  return body.language ?? getRequestLanguage(request);
}
