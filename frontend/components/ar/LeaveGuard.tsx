import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useArState } from '../../contexts/ArSessionContext';
import { confirmAction } from '../../stores/dialogStore';

/** Asks before unsaved changes are lost. A component, so that only it renders when they appear. */
export function LeaveGuard({ isProjectSaved }: { isProjectSaved: boolean }): null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = useArState((state) => state.hasUnsavedChanges);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('ar.leave.title'),
      message: t(isProjectSaved ? 'ar.leave.projectMessage' : 'ar.leave.newMessage'),
      confirmLabel: t('ar.leave.confirm'),
      cancelLabel: t('ar.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
  return null;
}
