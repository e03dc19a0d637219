import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod/v3';
import type { SignInFlow } from '../../hooks/account/useSignInFlow';
import { useSignInProviders } from '../../hooks/account/useSignInProviders';
import { useUser } from '../../stores/sessionStore';
import { emailField } from '../../utils/accountFields';
import { getErrorMessage } from '../../utils/getErrorMessage';
import {
  AppText,
  Button,
  createThemedStyles,
  Header,
  Notice,
  OfflineBanner,
  radii,
  Row,
  Screen,
  Skeleton,
  spacing,
} from '../ui';
import { ControlledField, EMAIL_INPUT_PROPS } from './ControlledField';
import { PROVIDER_BUTTON_HEIGHT, ProviderButton } from './ProviderButton';
import { StepIntro, type StepIntroProps } from './StepIntro';

/** On a shorter screen, the picture would push the e-mail field out of view. */
const MIN_HEIGHT_FOR_PICTURE = 760;

const formSchema = z.object({ email: emailField });

export function MethodStep({ flow, intro }: { flow: SignInFlow; intro: StepIntroProps }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const providers = useSignInProviders();
  const expiredUser = useUser();
  const { providerSignIn, codeRequest, challenge } = flow;
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(formSchema),
    defaultValues: { email: challenge?.email ?? expiredUser?.email ?? '' },
  });
  const isBusy = providerSignIn.isPending || codeRequest.isPending;
  const requestCode = handleSubmit((values) => codeRequest.mutate(values));

  return (
    <Screen
      header={<Header title={t('account.signIn.title')} />}
      footer={
        <>
          {codeRequest.isError && <Notice tone="danger" message={getErrorMessage(codeRequest.error)} />}
          <Button
            label={t('account.signIn.sendCode')}
            isLoading={codeRequest.isPending}
            isDisabled={providerSignIn.isPending}
            onPress={requestCode}
          />
        </>
      }
    >
      <StepIntro {...intro} picture={height >= MIN_HEIGHT_FOR_PICTURE && intro.picture} />
      <OfflineBanner message={t('account.signIn.offline')} />
      {providerSignIn.isError && <Notice tone="danger" message={getErrorMessage(providerSignIn.error)} />}
      {providers?.length !== 0 && (
        <View style={styles.providers}>
          {providers?.map((provider) => (
            <ProviderButton
              key={provider}
              provider={provider}
              isLoading={providerSignIn.isPending && providerSignIn.variables === provider}
              isDisabled={isBusy}
              onPress={() => providerSignIn.mutate(provider)}
            />
          )) ?? <Skeleton height={PROVIDER_BUTTON_HEIGHT} radius={radii.md} />}
          <Row gap="md" style={styles.divider}>
            <View style={styles.line} />
            <AppText variant="caption" color="textSecondary">
              {t('account.signIn.or')}
            </AppText>
            <View style={styles.line} />
          </Row>
        </View>
      )}
      <ControlledField
        control={control}
        name="email"
        label={t('account.fields.email')}
        hint={t('account.signIn.emailHint')}
        placeholder={t('account.signIn.emailPlaceholder')}
        enterKeyHint="send"
        onSubmitEditing={() => requestCode()}
        {...EMAIL_INPUT_PROPS}
      />
      <Button
        label={t('account.signIn.legal')}
        variant="plain"
        size="small"
        onPress={() => navigation.navigate('Article', { topic: 'legal' })}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  providers: { gap: spacing.md },
  divider: { marginTop: spacing.sm },
  line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.outline, opacity: 0.4 },
}));
