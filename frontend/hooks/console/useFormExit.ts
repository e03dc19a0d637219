import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirmAction } from '../../stores/dialogStore';
import { i18n } from '../../services/i18n';
import { useLeaveGuard } from '../useLeaveGuard';

export function confirmLeaving(message: string = i18n.t('console.leave.message')): Promise<boolean> {
  return confirmAction({
    title: i18n.t('console.leave.title'),
    message,
    confirmLabel: i18n.t('console.leave.confirm'),
    cancelLabel: i18n.t('console.leave.cancel'),
    isDestructive: true,
  });
}

/** Asks before unsaved input is lost, and closes the screen once it is saved. */
export function useFormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): void {
  const navigation = useNavigation();
  useLeaveGuard(isDirty && !isSaved, confirmLeaving);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
}
