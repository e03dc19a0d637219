import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../ui';
import { SheetMessage } from './SheetMessage';

interface LocationPromptProps {
  status: 'undetermined' | 'denied' | 'unavailable';
  onRequest: () => void;
}

/** Says why there is no position yet, and how to get one. */
export function LocationPrompt({ status, onRequest }: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  switch (status) {
    case 'undetermined':
      return (
        <SheetMessage icon="navigate" title={t('nearby.introTitle')} message={t('nearby.introMessage')}>
          <Button icon="locate" label={t('map.useMyLocation')} onPress={onRequest} />
        </SheetMessage>
      );
    case 'denied':
      return (
        <SheetMessage icon="search" title={t('nearby.deniedTitle')} message={t('nearby.deniedMessage')}>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        </SheetMessage>
      );
    case 'unavailable':
      return (
        <SheetMessage
          icon="location-outline"
          tone="warning"
          title={t('nearby.unavailableTitle')}
          message={t('nearby.unavailableMessage')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRequest} />
        </SheetMessage>
      );
  }
}
