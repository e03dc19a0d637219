import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_LIFETIME_MINUTES } from '../../../backend/src/rules/account';
import { useRemainingSeconds } from '../../hooks/account/useRemainingSeconds';
import type { SignInFlow } from '../../hooks/account/useSignInFlow';
import { useBackButton } from '../../hooks/useBackButton';
import { getErrorDetails, type CodeChallenge } from '../../services/account/signInRequests';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { AppText, Button, Header, Notice, Screen, spacing } from '../ui';
import { CodeInput } from './CodeInput';
import { StepIntro } from './StepIntro';

export function CodeStep({ flow, challenge }: { flow: SignInFlow; challenge: CodeChallenge }): ReactElement {
  const { t } = useTranslation();
  const { codeCheck, codeRequest, showMethodStep } = flow;
  const [code, setCode] = useState('');
  const resendAfterS = useRemainingSeconds(challenge.resendAtMs);
  useBackButton(true, showMethodStep);

  const attemptsLeft = getErrorDetails(codeCheck.error, 'codeIncorrect')?.attemptsLeft;
  const isCodeUnusable = attemptsLeft === 0 || getErrorDetails(codeCheck.error, 'codeExpired') !== undefined;

  function checkCode(completeCode: string): void {
    // After a connection error the digits stay, so that the same code can be sent again.
    codeCheck.mutate(completeCode, {
      onError: (error) => getErrorDetails(error, 'codeIncorrect') && setCode(''),
    });
  }

  function handleChange(newCode: string): void {
    if (codeCheck.isPending || newCode === code) return;
    setCode(newCode);
    if (newCode.length === EMAIL_CODE_LENGTH) checkCode(newCode);
  }

  function getProblem(): string | null {
    if (codeRequest.isError) return getErrorMessage(codeRequest.error);
    if (attemptsLeft === 0) return t('account.code.noAttemptsLeft');
    if (attemptsLeft !== undefined) return t('account.code.incorrect', { count: attemptsLeft });
    return codeCheck.isError ? getErrorMessage(codeCheck.error) : null;
  }

  const problem = getProblem();
  const resendControl =
    resendAfterS > 0 ? (
      <AppText variant="label" color="textSecondary" align="center" isTabular style={styles.countdown}>
        {t('account.code.resendIn', { seconds: resendAfterS })}
      </AppText>
    ) : (
      <Button
        label={t('account.code.resend')}
        variant={isCodeUnusable ? 'primary' : 'plain'}
        size={isCodeUnusable ? 'regular' : 'small'}
        isLoading={codeRequest.isPending}
        onPress={() => codeRequest.mutate(challenge)}
      />
    );
  const verifyButton = (
    <Button
      label={t('account.code.verify')}
      isDisabled={code.length < EMAIL_CODE_LENGTH}
      isLoading={codeCheck.isPending}
      onPress={() => checkCode(code)}
    />
  );

  return (
    <Screen
      header={<Header title={t('account.signIn.title')} />}
      footer={isCodeUnusable ? resendControl : verifyButton}
    >
      {/* No picture, so that the boxes stay above the keyboard on a small phone. */}
      <StepIntro
        title={t(challenge.googleIdToken ? 'account.code.confirmTitle' : 'account.code.title')}
        message={
          <>
            {t('account.code.sentTo')}
            {'\n'}
            <AppText variant="subheading">{challenge.email}</AppText>
          </>
        }
      />
      <CodeInput
        code={code}
        isInvalid={attemptsLeft !== undefined && code === ''}
        isDisabled={isCodeUnusable}
        onChange={handleChange}
      />
      {problem !== null && <Notice tone="danger" message={problem} />}
      {!isCodeUnusable && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t(challenge.reference ? 'account.code.referenceHint' : 'account.code.latestHint', {
            reference: challenge.reference,
            minutes: EMAIL_CODE_LIFETIME_MINUTES,
          })}
        </AppText>
      )}
      <View style={styles.actions}>
        {!isCodeUnusable && resendControl}
        <Button label={t('account.code.changeEmail')} variant="plain" size="small" onPress={showMethodStep} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  countdown: { paddingVertical: spacing.md },
});
