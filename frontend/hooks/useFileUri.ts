import { skipToken, useQuery } from '@tanstack/react-query';
import { useDeviceAdapters } from '../contexts/DeviceAdaptersContext';
import type { StoragePath } from '../native/adapters/files';

export function useFileUri(path: StoragePath | null | undefined): string | undefined {
  const { files } = useDeviceAdapters();
  return useQuery({
    queryKey: ['fileUri', path],
    queryFn: path ? () => files.getUri(path) : skipToken,
    gcTime: 0,
  }).data;
}
