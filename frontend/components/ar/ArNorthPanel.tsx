import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useArSession, useArState } from '../../contexts/ArSessionContext';
import { getNorthBearing } from '../../geometry/frames';
import { selectTrackedCamera, setMode } from '../../stores/ar/arStore';
import { correctNorth, resetNorthToCompass } from '../../stores/ar/northActions';
import { NorthPanel } from '../north/NorthPanel';
import { ArPanel } from './ArPanel';

export function ArNorthPanel(): ReactElement | null {
  const { t } = useTranslation();
  const { store } = useArSession();
  const location = useArState(({ sun }) => sun?.location);
  const northBearingDeg = useArState(({ plotToSession }) => getNorthBearing(plotToSession));
  const compass = useArState((state) => state.compass);
  const isCorrected = useArState(({ northSource }) => northSource === 'corrected');
  const headingDeg = useArState(({ placement }) => placement.headingDeg);
  const setIsAiming = useCallback(
    (isAimingAtShadow: boolean) => store.setState({ isAimingAtShadow }),
    [store],
  );
  if (!location) return null;

  return (
    <ArPanel title={t('ar.north')} onClose={() => setMode(store, 'edit')}>
      <NorthPanel
        location={location}
        northBearingDeg={northBearingDeg}
        estimate={compass}
        isCorrected={isCorrected}
        headingDeg={headingDeg}
        getCameraPose={() => selectTrackedCamera(store.getState())}
        onAimingChange={setIsAiming}
        onNorthChange={(bearingDeg) => correctNorth(store, bearingDeg)}
        onReset={() => resetNorthToCompass(store)}
      />
    </ArPanel>
  );
}
