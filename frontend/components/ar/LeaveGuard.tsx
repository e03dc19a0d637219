import { useTranslation } from 'react-i18next';
import { useArState } from '../../contexts/ArSessionContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { confirmAction } from '../../stores/dialogStore';

/** Asks before unsaved changes are lost. A component, so that only it renders when they appear. */
export function LeaveGuard({ isProjectSaved }: { isProjectSaved: boolean }): null {
  const { t } = useTranslation();

  const hasUnsavedChanges = useArState((state) => state.hasUnsavedChanges);

  useLeaveGuard(hasUnsavedChanges, () =>
    confirmAction({
      title: t('ar.leave.title'),
      message: t(isProjectSaved ? 'ar.leave.projectMessage' : 'ar.leave.newMessage'),
      confirmLabel: t('ar.leave.confirm'),
      cancelLabel: t('ar.leave.cancel'),
      isDestructive: true,
    }),
  );
  return null;
}
