import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../ui';

export function ConsoleOfflineBanner(): ReactElement {
  const { t } = useTranslation();
  return <OfflineBanner message={t('console.offline')} />;
}
