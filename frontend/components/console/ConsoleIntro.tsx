import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import housePicture from '../../assets/onboarding-2.jpg';
import { useIsSignedIn } from '../../stores/sessionStore';
import type { Membership } from '../../types/console';
import { AppText, Button, HeroScreen, ListGroup, ListRow } from '../ui';
import { InvitationCard } from './InvitationCard';

const BENEFITS = [
  { key: 'trueScale', icon: 'cube-outline' },
  { key: 'nearby', icon: 'map-outline' },
  { key: 'requests', icon: 'chatbubbles-outline' },
] as const;

/** The console for someone who belongs to no company. */
export function ConsoleIntro({ invitations }: Pick<Membership, 'invitations'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <HeroScreen
      title={t('console.title')}
      hero={<Image source={housePicture} accessibilityLabel="" style={StyleSheet.absoluteFill} />}
      footer={
        <Button
          variant={invitations.length > 0 ? 'secondary' : 'primary'}
          label={t(isSignedIn ? 'console.intro.apply' : 'console.intro.signIn')}
          onPress={() => navigation.navigate(isSignedIn ? 'ConsoleProfile' : 'SignIn')}
        />
      }
    >
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      <AppText role="heading" variant="title">
        {t('console.intro.title')}
      </AppText>
      <ListGroup>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`console.intro.${key}.title`)}
            subtitle={t(`console.intro.${key}.message`)}
          />
        ))}
      </ListGroup>
      <AppText variant="caption" color="textSecondary">
        {t('console.intro.terms')}
      </AppText>
    </HeroScreen>
  );
}
