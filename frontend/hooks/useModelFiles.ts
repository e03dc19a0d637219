import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useDeviceAdapters } from '../contexts/DeviceAdaptersContext';
import {
  loadModelFiles,
  replaceModelFiles,
  useDownloadProgressStore,
  type ModelFiles,
} from '../services/modelCache';
import type { ModelVersion } from '../types/catalog';

interface ModelFilesResult {
  /** Undefined while loading and after a failure. */
  modelFiles: ModelFiles | undefined;
  error: Error | null;
  /** After a failed download, tries again. After a successful one, replaces files that a renderer rejected. */
  retry: () => void;
}

/** The local 3D files of a version, downloaded if they are not on the phone. */
export function useModelFiles(version: ModelVersion | undefined): ModelFilesResult {
  const { files } = useDeviceAdapters();
  const shouldReplaceRef = useRef(false);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['modelFiles', version?.id],
    queryFn: version
      ? async () => {
          if (shouldReplaceRef.current) await replaceModelFiles(files, version);
          shouldReplaceRef.current = false;
          return loadModelFiles(files, version);
        }
      : skipToken,
    staleTime: Infinity,
    // The cache may evict the files once no screen shows them.
    gcTime: 0,
  });
  const retry = useCallback(() => {
    shouldReplaceRef.current = data !== undefined;
    void refetch();
  }, [data, refetch]);
  return { modelFiles: isFetching || error ? undefined : data, error: isFetching ? null : error, retry };
}

/** Separate from `useModelFiles`, so that only the progress bar re-renders during a download. */
export function useModelDownloadProgress(versionId: string): number {
  return useDownloadProgressStore((progressByVersionId) => progressByVersionId[versionId] ?? 0);
}
