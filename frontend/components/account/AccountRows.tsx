import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAccountActions, type AccountAction } from '../../hooks/account/useAccountActions';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn';
import { useUser } from '../../stores/sessionStore';
import type { User } from '../../types/account';
import { ListGroup, ListRow, useTheme } from '../ui';

/** Renders nothing without an account. */
export function AccountRows(): ReactElement | null {
  const user = useUser();
  return user && <UserRows user={user} />;
}

function UserRows({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const requireSignIn = useRequireSignIn();
  const { exportData, signOut, deleteAccount } = useAccountActions(user);

  function renderProgress({ isPending }: AccountAction): ReactElement | undefined {
    return isPending ? (
      <ActivityIndicator color={colors.textSecondary} aria-label={t('common.loading')} />
    ) : undefined;
  }

  return (
    <ListGroup title={t('account.rows.title')}>
      <ListRow
        icon="share-outline"
        title={t('account.rows.export')}
        subtitle={t('account.rows.exportHint')}
        trailing={renderProgress(exportData)}
        onPress={() => exportData.isPending || requireSignIn(exportData.mutate)}
      />
      <ListRow icon="log-out-outline" title={t('account.rows.signOut')} onPress={() => signOut.mutate()} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t('account.rows.delete')}
        trailing={renderProgress(deleteAccount)}
        onPress={() => deleteAccount.isPending || requireSignIn(deleteAccount.mutate)}
      />
    </ListGroup>
  );
}
