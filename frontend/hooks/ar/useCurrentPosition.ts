import { useQuery } from '@tanstack/react-query';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import type { Coordinates } from '../../geometry/sunPosition';

const POLL_INTERVAL_MS = 2000;

/** Follows the phone's position if that is already allowed; never asks. */
export function useCurrentPosition(): Coordinates | null {
  const { location } = useDeviceAdapters();
  const { data } = useQuery({
    queryKey: ['currentPosition'],
    queryFn: async () => ((await location.getPermission()) === 'granted' ? location.getPosition() : null),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    retry: false,
  });
  return data ?? null;
}
