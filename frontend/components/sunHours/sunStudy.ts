import type { Pool } from '../../../backend/src/rules/pool';
import type { SunTime } from '../../geometry/plotTime';
import type { PlotLocation } from '../../geometry/sunPosition';
import type { HousePlacement } from '../../geometry/types';
import type { ColorName } from '../ui';

export type SunView = 'day' | 'year' | 'orientation';

/** A house and its pool on a plot, at the time that the user has chosen. */
export interface SunStudy {
  location: PlotLocation;
  time: SunTime;
  placement: HousePlacement;
  pool: Pool | null;
}

export const SERIES_COLORS = {
  terrace: 'sun',
  pool: 'accent',
  winter: 'accent',
  summer: 'sun',
} as const satisfies Record<string, ColorName>;
