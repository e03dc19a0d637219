import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleOfflineBanner } from '../components/console/ConsoleOfflineBanner';
import { InviteForm } from '../components/console/InviteForm';
import { QueryScreen } from '../components/console/QueryScreen';
import { AppText, Button, Header, IconButton, ListGroup, ListRow, Screen } from '../components/ui';
import { useTeam } from '../hooks/console/useCompanyData';
import { useConsoleMutation } from '../hooks/console/useConsoleQuery';
import { useFormatters } from '../hooks/useFormatters';
import type { ScreenProps } from '../navigation/routes';
import { requestApi } from '../services/apiClient';
import { confirmAction } from '../stores/dialogStore';
import { useUser } from '../stores/sessionStore';
import { showErrorToast } from '../utils/showErrorToast';

const deleteMember = (id: string): Promise<void> =>
  requestApi('delete', '/company/members/{id}', { path: { id } });

export function ConsoleTeamScreen({ navigation }: ScreenProps<'ConsoleTeam'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const userId = useUser()?.id ?? '';
  const revoke = useConsoleMutation((id: string) =>
    requestApi('delete', '/company/invitations/{id}', { path: { id } }),
  );
  const remove = useConsoleMutation(deleteMember);
  // Not a console mutation: reloading the team after leaving would be refused.
  const leave = useMutation({
    mutationFn: deleteMember,
    onSuccess: () => navigation.goBack(),
    onError: showErrorToast,
  });

  async function confirmRemoval(id: string, name: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('console.team.removeTitle', { name }),
      message: t('console.team.removeMessage'),
      confirmLabel: t('console.remove'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate(id);
  }

  async function confirmDeparture(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('console.team.leaveTitle'),
      message: t('console.team.leaveMessage'),
      confirmLabel: t('console.team.leave'),
      isDestructive: true,
    });
    if (isConfirmed) leave.mutate(userId);
  }

  return (
    <QueryScreen title={t('console.team.title')} query={useTeam()} skeletonHeights={[190, 130]}>
      {({ members, invitations }) => (
        <Screen header={<Header title={t('console.team.title')} />}>
          <ConsoleOfflineBanner />
          <InviteForm />
          <ListGroup title={t('console.team.members')}>
            {members.map(({ id, displayName, email }) => (
              <ListRow
                key={id}
                icon="person-outline"
                title={displayName || email}
                subtitle={displayName ? email : undefined}
                value={id === userId ? t('console.team.you') : undefined}
                trailing={
                  id !== userId && (
                    <IconButton
                      variant="plain"
                      icon="trash-outline"
                      label={t('console.removeNamed', { name: displayName || email })}
                      onPress={() => confirmRemoval(id, displayName || email)}
                    />
                  )
                }
              />
            ))}
          </ListGroup>
          {invitations.length > 0 && (
            <ListGroup title={t('console.team.invitations')}>
              {invitations.map(({ id, email, expiresAt }) => (
                <ListRow
                  key={id}
                  icon="mail-outline"
                  tone="neutral"
                  title={email}
                  subtitle={t('console.team.expires', { date: formatDate(expiresAt) })}
                  trailing={
                    <IconButton
                      variant="plain"
                      icon="close"
                      label={t('console.team.revoke', { email })}
                      isDisabled={revoke.isPending}
                      onPress={() => revoke.mutate(id)}
                    />
                  }
                />
              ))}
            </ListGroup>
          )}
          {members.length > 1 ? (
            <Button
              variant="danger"
              size="small"
              label={t('console.team.leave')}
              isLoading={leave.isPending}
              onPress={confirmDeparture}
            />
          ) : (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('console.team.onlyMember')}
            </AppText>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
