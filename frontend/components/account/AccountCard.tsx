import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn';
import { useUser } from '../../stores/sessionStore';
import type { User } from '../../types/account';
import { AppText, Button, Card, createThemedStyles, Icon, IconButton, radii, Row } from '../ui';
import { ProfileSheet } from './ProfileSheet';
import { SessionExpiredNotice } from './SessionExpiredNotice';

export function AccountCard(): ReactElement {
  const user = useUser();
  return user ? <UserCard user={user} /> : <SignInCard />;
}

function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const initials = (name.match(/\S+/g) ?? []).slice(0, 2).map((word) => [...word][0].toUpperCase());
  return (
    <View style={styles.avatar} aria-hidden>
      {initials.length > 0 ? (
        <AppText variant="heading" color="onAccentTint" allowFontScaling={false}>
          {initials.join('')}
        </AppText>
      ) : (
        <Icon name="person" size={26} color="onAccentTint" />
      )}
    </View>
  );
}

function SignInCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Avatar name="" />
        <View style={styles.texts}>
          <AppText variant="subheading">{t('account.card.signedOutTitle')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('account.card.signedOutMessage')}
          </AppText>
        </View>
      </Row>
      <Button label={t('account.signIn.title')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

function UserCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const requireSignIn = useRequireSignIn();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <Avatar name={user.displayName} />
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {user.displayName || t('account.card.noName')}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        </View>
        <IconButton
          icon="create-outline"
          variant="tinted"
          label={t('account.card.edit')}
          onPress={() => requireSignIn(() => setIsEditing(true))}
        />
      </Row>
      <SessionExpiredNotice />
      <ProfileSheet key={user.id} user={user} isOpen={isEditing} onClose={() => setIsEditing(false)} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1, gap: 2 },
}));
