import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceLocation } from '../../hooks/location/useDeviceLocation';
import { AppText, Button } from '../ui';
import { ArPanel } from './ArPanel';

interface LocationPanelProps extends Pick<DeviceLocation, 'status' | 'request'> {
  onPickOnMap: () => void;
  onClose: () => void;
}

/** Stands in for any panel that needs the plot's location until there is one. */
export function LocationPanel({ status, request, onPickOnMap, onClose }: LocationPanelProps): ReactElement {
  const { t } = useTranslation();
  const isDenied = status === 'denied';
  return (
    <ArPanel title={t('ar.location.title')} onClose={onClose}>
      <AppText color="textSecondary">
        {t(isDenied || status === 'unavailable' ? 'ar.location.unavailable' : 'ar.location.message')}
      </AppText>
      {!isDenied && (
        <Button
          label={t('ar.location.useDevice')}
          icon="navigate"
          isLoading={status === 'locating'}
          onPress={() => void request()}
        />
      )}
      <Button
        label={t('ar.location.pickOnMap')}
        icon="map"
        variant={isDenied ? 'primary' : 'secondary'}
        onPress={onPickOnMap}
      />
    </ArPanel>
  );
}
