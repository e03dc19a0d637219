import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import welcomePicture from '../assets/onboarding-1.jpg';
import { SignInSteps } from '../components/account/SignInSteps';
import { INTRO_PICTURE_STYLE } from '../components/account/StepIntro';
import { IconTile } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';
import { useUser } from '../stores/sessionStore';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const [reason] = useState<'expired' | 'welcome'>(useUser() ? 'expired' : 'welcome');
  return (
    <SignInSteps
      intro={{
        picture:
          reason === 'expired' ? (
            <IconTile icon="lock-closed" size={72} />
          ) : (
            <Image source={welcomePicture} accessibilityLabel="" style={INTRO_PICTURE_STYLE} />
          ),
        title: t(`account.signIn.${reason}.title`),
        message: t(`account.signIn.${reason}.message`),
      }}
      onSignedIn={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
