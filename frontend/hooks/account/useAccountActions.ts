import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { hasUnsentWork } from '../../services/account/accountData';
import { endSession } from '../../services/account/session';
import { requestApi } from '../../services/apiClient';
import { confirmAction } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import type { User } from '../../types/account';
import { showErrorToast } from '../../utils/showErrorToast';

const EXPORT_PATH = 'cache/export/sunplot-data.json';

export type AccountAction = UseMutationResult<void, Error, void>;

function useAccountAction(action: () => Promise<void>): AccountAction {
  return useMutation({ mutationFn: action, onError: showErrorToast });
}

export function useAccountActions(
  user: User,
): Record<'exportData' | 'signOut' | 'deleteAccount', AccountAction> {
  const { t } = useTranslation();
  const { tokenStorage, files, sharing } = useDeviceAdapters();

  async function removeAccountFromPhone(): Promise<void> {
    await files.deletePath(EXPORT_PATH);
    await endSession(tokenStorage);
  }

  const exportData = useAccountAction(async () => {
    await files.writeText(EXPORT_PATH, JSON.stringify(await requestApi('get', '/me/export', {}), null, 2));
    await sharing.shareFile(await files.getUri(EXPORT_PATH), 'application/json');
  });

  const signOut = useAccountAction(async () => {
    const confirmation = hasUnsentWork(user.id)
      ? {
          title: t('account.signOut.unsentTitle'),
          message: t('account.signOut.unsentMessage'),
          confirmLabel: t('account.signOut.discard'),
          isDestructive: true,
        }
      : {
          title: t('account.signOut.title'),
          message: t('account.signOut.message'),
          confirmLabel: t('account.rows.signOut'),
        };
    if (!(await confirmAction(confirmation))) return;
    await removeAccountFromPhone();
    showToast(t('account.signOut.done'));
  });

  const deleteAccount = useAccountAction(async () => {
    const memberMessage = user.companyId ? ` ${t('account.delete.memberMessage')}` : '';
    const isConfirmed = await confirmAction({
      title: t('account.delete.title'),
      message: t('account.delete.message') + memberMessage,
      confirmLabel: t('account.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await requestApi('delete', '/me', {});
    await removeAccountFromPhone();
    showToast(t('account.delete.done'));
  });

  return { exportData, signOut, deleteAccount };
}
