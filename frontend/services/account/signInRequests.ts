import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { AppleSignInAdapter } from '../../native/adapters/signIn';
import type { SignInResult } from '../../types/account';
import { requestApi } from '../apiClient';
import { ApiError, type ApiErrorBody } from '../ApiError';
import { getLanguage } from '../i18n';

export interface CodeChallenge {
  email: string;
  /** Printed in the message. Null when the code was requested before this screen opened. */
  reference: string | null;
  resendAtMs: number;
  /** Set when the code confirms the address of a Google account. */
  googleIdToken?: string;
}

interface SignInErrorDetails {
  attemptsLeft?: number;
  retryAfterS?: number;
  email?: string;
}

export function getErrorDetails(error: unknown, code: string): SignInErrorDetails | undefined {
  if (!(error instanceof ApiError) || error.code !== code) return undefined;
  return (error.body as ApiErrorBody & { details?: SignInErrorDetails }).details ?? {};
}

/** Within the resend gap no new code is sent, and the challenge continues with the previous one. */
export async function requestEmailCode(
  email: string,
  previous: CodeChallenge | null,
): Promise<CodeChallenge> {
  try {
    const body = { email, language: getLanguage() };
    const { reference, resendAfterS } = await requestApi('post', '/auth/email/start', { body, token: null });
    return { email, reference, resendAtMs: Date.now() + resendAfterS * 1000 };
  } catch (error) {
    const retryAfterS = getErrorDetails(error, 'resendTooSoon')?.retryAfterS;
    if (retryAfterS === undefined) throw error;
    const reference = previous?.email === email ? previous.reference : null;
    return { email, reference, resendAtMs: Date.now() + retryAfterS * 1000 };
  }
}

export function verifyEmailCode(
  { email, googleIdToken }: CodeChallenge,
  code: string,
): Promise<SignInResult> {
  if (googleIdToken) return verifyGoogleIdToken(googleIdToken, code);
  return requestApi('post', '/auth/email/verify', {
    body: { email, code, language: getLanguage() },
    token: null,
  });
}

export function verifyGoogleIdToken(idToken: string, emailCode?: string): Promise<SignInResult> {
  return requestApi('post', '/auth/google', {
    body: { idToken, emailCode, language: getLanguage() },
    token: null,
  });
}

/** Resolves to null when the user cancels. */
export async function requestAppleSignIn(appleSignIn: AppleSignInAdapter): Promise<SignInResult | null> {
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const credential = await appleSignIn.requestCredential(nonceHash);
  if (!credential) return null;
  return requestApi('post', '/auth/apple', {
    body: { ...credential, nonce, language: getLanguage() },
    token: null,
  });
}
