import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import { resolveFileUrl } from '../../services/apiClient';
import { loadModelFiles } from '../../services/modelCache';
import type { ModelDetail } from '../../types/catalog';
import { getPlanUrls } from '../../utils/getPlanUrls';

/** Stores the 3D files and then the plans of a viewed model, so that AR opens at once and everything opens offline. */
export function useModelPrefetch(model: ModelDetail): void {
  const { files } = useDeviceAdapters();
  useEffect(() => {
    // The screen that needs a file downloads it again and reports a failure.
    void Promise.allSettled([loadModelFiles(files, model.version)]).then(() =>
      Image.prefetch(getPlanUrls(model).map(resolveFileUrl), 'disk'),
    );
  }, [files, model]);
}
