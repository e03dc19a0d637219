import type { ReactElement } from 'react';
import { useSignInFlow } from '../../hooks/account/useSignInFlow';
import { CodeStep } from './CodeStep';
import { MethodStep } from './MethodStep';
import type { StepIntroProps } from './StepIntro';

interface SignInStepsProps {
  /** Says why the user is asked to sign in. */
  intro: StepIntroProps;
  onSignedIn?: () => void;
}

/** Fills the screen. */
export function SignInSteps({ intro, onSignedIn }: SignInStepsProps): ReactElement {
  const flow = useSignInFlow(onSignedIn);
  if (flow.step === 'code' && flow.challenge) {
    // A new code starts with empty boxes.
    return <CodeStep key={flow.challenge.resendAtMs} flow={flow} challenge={flow.challenge} />;
  }
  return <MethodStep flow={flow} intro={intro} />;
}
