import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIncomingProjectCount } from '../../../hooks/projects/useSyncStatus';
import { useIsOffline } from '../../../stores/connectionStore';
import { useSessionStore } from '../../../stores/sessionStore';
import { ListGroup, ListRow, Notice, radii, Skeleton, spacing } from '../../ui';

/** Above the project list: an invitation to sign in, or the projects that are on their way. */
export function ProjectsSyncNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, token } = useSessionStore();
  const isOffline = useIsOffline();
  const count = useIncomingProjectCount();

  if (token) {
    if (count === 0) return null;
    const message = t(isOffline ? 'sync.incomingOffline' : 'sync.incoming', { count });
    return (
      <View style={styles.container}>
        <Notice icon="cloud-download" message={message} />
        {!isOffline && <Skeleton radius={radii.lg} style={styles.incomingCard} />}
      </View>
    );
  }
  const state = user ? 'needsSignIn' : 'localOnly';
  return (
    <View style={styles.container}>
      <ListGroup>
        <ListRow
          icon="cloud-upload"
          title={t(`sync.states.${state}.title`)}
          subtitle={t(`sync.states.${state}.message`)}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.lg, marginBottom: spacing.lg, gap: spacing.lg },
  incomingCard: { aspectRatio: 1 },
});
