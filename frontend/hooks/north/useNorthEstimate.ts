import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { getAngleDifference } from '../../geometry/angles';
import {
  createNorthSample,
  estimateNorth,
  type NorthEstimate,
  type NorthSample,
} from '../../geometry/heading';
import type { CameraPose } from '../../geometry/rays';
import { useLocationPermissionStore } from '../../stores/locationPermissionStore';

const MAX_SAMPLE_COUNT = 200;
/** Smaller changes are not worth a render of the AR screen. */
const MIN_REPORTED_CHANGE_DEG = 0.5;

function isEquivalent(previous: NorthEstimate | null, next: NorthEstimate | null): boolean {
  return (
    previous !== null &&
    next?.confidence === previous.confidence &&
    Math.abs(getAngleDifference(previous.northBearingDeg, next.northBearingDeg)) < MIN_REPORTED_CHANGE_DEG
  );
}

/** Averages the recent compass readings. `getCameraPose` returns null while tracking is unreliable. */
export function useNorthEstimate(getCameraPose: () => CameraPose | null): NorthEstimate | null {
  const { location } = useDeviceAdapters();
  const isPermitted = useLocationPermissionStore((state) => state.permission === 'granted');
  const [estimate, setEstimate] = useState<NorthEstimate | null>(null);
  const readCameraPose = useEffectEvent(getCameraPose);

  useEffect(() => {
    if (!isPermitted) return;
    let samples: NorthSample[] = [];
    return location.watchHeading((reading) => {
      const camera = readCameraPose();
      const sample = camera && createNorthSample(reading, camera);
      if (!sample) return;
      samples = [...samples, sample].slice(-MAX_SAMPLE_COUNT);
      const next = estimateNorth(samples);
      setEstimate((previous) => (isEquivalent(previous, next) ? previous : next));
    });
  }, [location, isPermitted]);

  return estimate;
}
