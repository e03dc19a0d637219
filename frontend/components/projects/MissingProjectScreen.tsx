import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Header, Screen } from '../ui';

/** Replaces a screen whose project was deleted, for example by sync. */
export function MissingProjectScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('projects.title')} />}>
      <EmptyState
        icon="cube-outline"
        tone="neutral"
        title={t('projects.missingTitle')}
        message={t('projects.missingMessage')}
      />
    </Screen>
  );
}
