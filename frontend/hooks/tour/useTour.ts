import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { loadHouse } from '../../scene/loadHouse';
import { Tour } from '../../scene/Tour';
import type { TourSite } from '../../scene/tourSite';
import type { ModelVersion } from '../../types/catalog';
import { useModelFiles } from '../useModelFiles';

export interface TourResult {
  /** Undefined while loading and after a failure. */
  tour: Tour | undefined;
  error: unknown;
  retry: () => void;
}

/** Downloads and parses a model version, and disposes the tour on unmount. `site` must be memoized. */
export function useTour(version: ModelVersion, site: TourSite): TourResult {
  const { files, textures } = useDeviceAdapters();
  const { modelFiles, error: downloadError, retry } = useModelFiles(version);
  const isMotionReduced = useReducedMotion();
  const [result, setResult] = useState<{ tour?: Tour; error?: unknown }>({});

  useEffect(() => {
    if (!modelFiles) return;
    const { modelUri, glassUri } = modelFiles;
    let isCurrent = true;
    let tour: Tour | undefined;

    async function createTour(): Promise<void> {
      const modelBytes = await files.readBytes(modelUri);
      const glassBytes = glassUri === null ? null : await files.readBytes(glassUri);
      const house = await loadHouse({ modelBytes, glassBytes }, await textures.loadDecoder());
      if (!isCurrent) return;
      tour = new Tour(site, house, isMotionReduced);
      setResult({ tour });
    }

    createTour().catch((error: unknown) => isCurrent && setResult({ error }));
    return () => {
      isCurrent = false;
      tour?.dispose();
      setResult({});
    };
  }, [files, textures, modelFiles, site, isMotionReduced]);

  return { tour: result.tour, error: downloadError ?? result.error, retry };
}
