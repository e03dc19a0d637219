import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, Screen } from '../ui';

/** Replaces a screen whose project was deleted, for example by sync. */
export function MissingProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={t('projects.title')} />}>
      <EmptyState
        icon="cube-outline"
        tone="neutral"
        title={t('projects.missingTitle')}
        message={t('projects.missingMessage')}
      >
        <Button
          label={t('projects.showAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}
