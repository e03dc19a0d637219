import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSessionStore } from '../../stores/sessionStore';
import { Button, Notice, spacing } from '../ui';

/** Renders nothing unless the server has refused the user's session. */
export function SessionExpiredNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useSessionStore(({ user, token }) => user !== null && token === null);
  if (!isExpired) return null;
  return (
    <Notice tone="warning" icon="lock-closed" message={t('account.card.expired')} style={style}>
      <Button
        label={t('account.signIn.title')}
        size="small"
        style={styles.button}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', marginTop: spacing.sm } });
