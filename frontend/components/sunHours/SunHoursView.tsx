import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import type { SunTime } from '../../geometry/plotTime';
import { getHouseShadeQuery } from '../../hooks/sunHours/houseShadeQuery';
import type { ModelVersion } from '../../types/catalog';
import { Notice, radii, Skeleton } from '../ui';
import { BestOrientation } from './BestOrientation';
import { DaySunHours } from './DaySunHours';
import { ShadeLoadError } from './ShadeLoadError';
import type { SunStudy, SunView } from './sunStudy';
import { YearSunHours } from './YearSunHours';

const SKELETON_HEIGHTS = { day: 36, year: 170, orientation: 190 };

interface SunHoursViewProps {
  view: SunView;
  version: ModelVersion;
  study: SunStudy;
  onTimeChange: (time: SunTime) => void;
  onHeadingChange: (headingDeg: number) => void;
}

/** Loads the version's shade description and shows the figures of `view`. */
export function SunHoursView({
  view,
  version,
  study,
  onTimeChange,
  onHeadingChange,
}: SunHoursViewProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useDeviceAdapters();
  const { data: shade, isFetching, refetch } = useQuery(getHouseShadeQuery(files, version));

  if (!shade) {
    return isFetching ? (
      <Skeleton height={SKELETON_HEIGHTS[view]} radius={radii.sm} />
    ) : (
      <ShadeLoadError onRetry={() => void refetch()} />
    );
  }
  if (view === 'day') return <DaySunHours shade={shade} study={study} />;
  if (view === 'year') return <YearSunHours shade={shade} study={study} onTimeChange={onTimeChange} />;
  if (!shade.terraceSky) return <Notice message={t('sunHours.noTerraceForOrientation')} />;
  return <BestOrientation sky={shade.terraceSky} study={study} onHeadingChange={onHeadingChange} />;
}
