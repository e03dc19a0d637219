import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../components/console/QueryScreen';
import { RegionDrawingForm } from '../components/console/RegionDrawingForm';
import { useServiceRegions } from '../hooks/console/useCompanyData';
import type { ScreenProps } from '../navigation/routes';

export function RegionDrawingScreen({ route }: ScreenProps<'RegionDrawing'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('console.drawing.title')} query={useServiceRegions()} skeletonHeights={[440, 76]}>
      {(regions) => (
        <RegionDrawingForm
          region={regions.find(({ id }) => id === route.params?.regionId)}
          fallbackCenter={regions[0]?.outline?.center}
        />
      )}
    </QueryScreen>
  );
}
