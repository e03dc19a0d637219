import { useEffect } from 'react';
import { useArSession } from '../../contexts/ArSessionContext';
import { useNorthEstimate } from '../../hooks/north/useNorthEstimate';
import { selectTrackedCamera } from '../../stores/ar/arStore';
import { reportCompass } from '../../stores/ar/northActions';

/** Writes the compass's north to the store. A component, so that a new estimate renders nothing else. */
export function CompassReporter(): null {
  const { store } = useArSession();
  const estimate = useNorthEstimate(() => selectTrackedCamera(store.getState()));

  useEffect(() => {
    if (estimate) reportCompass(store, estimate);
  }, [estimate, store]);
  return null;
}
