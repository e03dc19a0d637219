import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../ui';

export function ShadeLoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={t('sunHours.loadFailed')}>
      <Button size="small" variant="plain" label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
