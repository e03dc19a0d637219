import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { startSession } from '../../services/account/session';
import {
  getErrorDetails,
  requestAppleSignIn,
  requestEmailCode,
  verifyEmailCode,
  verifyGoogleIdToken,
  type CodeChallenge,
} from '../../services/account/signInRequests';
import type { SignInResult } from '../../types/account';
import type { ProviderName } from './useSignInProviders';

type CodeTarget = Pick<CodeChallenge, 'email' | 'googleIdToken'>;

export interface SignInFlow {
  step: 'method' | 'code';
  /** The latest code request. It outlives a return to the first step. */
  challenge: CodeChallenge | null;
  providerSignIn: UseMutationResult<void, Error, ProviderName>;
  codeRequest: UseMutationResult<void, Error, CodeTarget>;
  codeCheck: UseMutationResult<void, Error, string>;
  showMethodStep: () => void;
}

export function useSignInFlow(onSignedIn?: () => void): SignInFlow {
  const { tokenStorage, googleSignIn, appleSignIn } = useDeviceAdapters();
  const [step, setStep] = useState<SignInFlow['step']>('method');
  const [challenge, setChallenge] = useState<CodeChallenge | null>(null);

  async function completeSignIn(result: SignInResult | null): Promise<void> {
    if (!result) return;
    await startSession(tokenStorage, result);
    onSignedIn?.();
  }

  async function showCodeStep({ email, googleIdToken }: CodeTarget): Promise<void> {
    setChallenge({ ...(await requestEmailCode(email, challenge)), googleIdToken });
    codeCheck.reset();
    setStep('code');
  }

  async function signInWithGoogle(): Promise<void> {
    const googleIdToken = await googleSignIn.requestIdToken();
    if (!googleIdToken) return;
    try {
      await completeSignIn(await verifyGoogleIdToken(googleIdToken));
    } catch (error) {
      const email = getErrorDetails(error, 'emailConfirmationRequired')?.email;
      if (!email) throw error;
      await showCodeStep({ email, googleIdToken });
    }
  }

  const codeCheck = useMutation({
    mutationFn: async (code: string) => completeSignIn(challenge && (await verifyEmailCode(challenge, code))),
  });
  const codeRequest = useMutation({ mutationFn: showCodeStep });
  const providerSignIn = useMutation({
    mutationFn: async (provider: ProviderName) =>
      provider === 'google' ? signInWithGoogle() : completeSignIn(await requestAppleSignIn(appleSignIn)),
  });

  function showMethodStep(): void {
    codeRequest.reset();
    setStep('method');
  }

  return { step, challenge, providerSignIn, codeRequest, codeCheck, showMethodStep };
}
