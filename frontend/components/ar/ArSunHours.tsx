import type { ReactElement } from 'react';
import { useArSession } from '../../contexts/ArSessionContext';
import type { SunTime } from '../../geometry/plotTime';
import type { PlotLocation } from '../../geometry/sunPosition';
import { useThrottledLayout } from '../../hooks/ar/useThrottledLayout';
import { editLayout } from '../../stores/ar/layoutActions';
import type { ModelVersion } from '../../types/catalog';
import { SunHoursView } from '../sunHours/SunHoursView';
import type { SunView } from '../sunHours/sunStudy';

interface ArSunHoursProps {
  view: SunView;
  version: ModelVersion;
  location: PlotLocation;
  time: SunTime;
  onTimeChange: (time: SunTime) => void;
}

/** The only part of the Sun panel that renders during a twist or a drag. */
export function ArSunHours({ location, time, ...viewProps }: ArSunHoursProps): ReactElement {
  const { store } = useArSession();
  const layout = useThrottledLayout();

  function setHeading(headingDeg: number): void {
    editLayout(store, { placement: { ...store.getState().placement, headingDeg } });
  }

  return <SunHoursView {...viewProps} study={{ location, time, ...layout }} onHeadingChange={setHeading} />;
}
