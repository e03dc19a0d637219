import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession } from '../../contexts/ArSessionContext';
import { setMode } from '../../stores/ar/arStore';
import { AppText, Button } from '../ui';
import { ArPanel } from './ArPanel';

interface ReferenceStepPanelProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** An optional step before the save form. */
export function ReferenceStepPanel({ title, message, children }: ReferenceStepPanelProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useArSession();
  return (
    <ArPanel
      title={title}
      headerAction={
        <Button
          label={t('ar.save.skip')}
          variant="plain"
          size="small"
          onPress={() => setMode(store, 'saveForm')}
        />
      }
      onClose={() => setMode(store, 'edit')}
    >
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      {children}
    </ArPanel>
  );
}
