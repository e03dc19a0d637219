import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { resolveFileUrl } from '../../services/apiClient';
import { loadModelFiles } from '../../services/modelCache';
import type { ModelDetail } from '../../types/catalog';
import { getPlanUrls } from '../../utils/getPlanUrls';

/** Stores the plans and the 3D files of a viewed model, so that AR opens at once and everything opens offline. */
export function useModelPrefetch(model: ModelDetail): void {
  const { files } = useDeviceAdapters();
  useEffect(() => {
    // The screen that needs a file downloads it again and reports a failure.
    void Promise.allSettled([
      Image.prefetch(getPlanUrls(model).map(resolveFileUrl), 'disk'),
      loadModelFiles(files, model.version),
    ]);
  }, [files, model]);
}
