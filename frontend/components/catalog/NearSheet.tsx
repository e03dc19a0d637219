import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceLocation } from '../../hooks/location/useDeviceLocation';
import type { CatalogFilters } from '../../utils/catalogFilters';
import { PlaceSearch } from '../map/PlaceSearch';
import { AppText, Button, Notice, Sheet } from '../ui';

interface NearFormProps {
  isActive: boolean;
  onSelect: (near: CatalogFilters['near']) => void;
}

// A component of its own, so that the position is read only while the sheet is open.
function NearForm({ isActive, onSelect }: NearFormProps): ReactElement {
  const { t } = useTranslation();
  const { status, coordinates, request } = useDeviceLocation();

  async function selectDevicePosition(): Promise<void> {
    const position = coordinates ?? (await request());
    if (position) onSelect({ lat: position.lat, lng: position.lng, placeName: null });
  }

  return (
    <>
      <AppText color="textSecondary">{t('catalog.near.reason')}</AppText>
      <PlaceSearch onSelect={({ lat, lng, name }) => onSelect({ lat, lng, placeName: name })} />
      {(status === 'denied' || status === 'unavailable') && (
        <Notice tone="warning" message={t('catalog.near.locationFailed')} />
      )}
      {status !== 'denied' && (
        <Button
          icon="navigate"
          label={t('catalog.near.useLocation')}
          isLoading={status === 'locating'}
          onPress={() => void selectDevicePosition()}
        />
      )}
      {isActive && (
        <Button variant="neutral" label={t('catalog.near.anywhere')} onPress={() => onSelect(null)} />
      )}
    </>
  );
}

export function NearSheet({
  isOpen,
  onClose,
  ...formProps
}: NearFormProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('catalog.near.title')} isOpen={isOpen} onClose={onClose}>
      <NearForm {...formProps} />
    </Sheet>
  );
}
