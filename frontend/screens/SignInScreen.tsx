import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInSteps } from '../components/account/SignInSteps';
import { IconTile } from '../components/ui';
import type { ScreenProps } from '../navigation/routes';
import { useUser } from '../stores/sessionStore';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const [reason] = useState<'expired' | 'welcome'>(useUser() ? 'expired' : 'welcome');
  return (
    <SignInSteps
      intro={{
        picture: <IconTile icon={reason === 'expired' ? 'lock-closed' : 'home'} size={72} />,
        title: t(`account.signIn.${reason}.title`),
        message: t(`account.signIn.${reason}.message`),
      }}
      onSignedIn={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
