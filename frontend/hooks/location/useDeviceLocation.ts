import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../../config/api';
import { useDeviceAdapters } from '../../contexts/DeviceAdaptersContext';
import type { Coordinates } from '../../geometry/sunPosition';
import type { LocationAdapter } from '../../native/adapters/location';
import { useLocationPermissionStore } from '../../stores/locationPermissionStore';
import { withTimeout } from '../../utils/withTimeout';

/** `unavailable` means that permission is granted but no position arrived. */
export type LocationStatus = 'checking' | 'undetermined' | 'denied' | 'locating' | 'ready' | 'unavailable';

export interface DeviceLocation {
  status: LocationStatus;
  coordinates: Coordinates | null;
  /** Asks for permission if needed and reads a new position; null if either fails. */
  request: () => Promise<Coordinates | null>;
}

type Fix = Pick<DeviceLocation, 'status' | 'coordinates'>;

const PENDING_FIX: Fix = { status: 'locating', coordinates: null };

async function readFix(location: LocationAdapter): Promise<Fix> {
  try {
    return {
      status: 'ready',
      coordinates: await withTimeout(location.getPosition(), REQUEST_TIMEOUT_MS, 'getPosition'),
    };
  } catch {
    return { status: 'unavailable', coordinates: null };
  }
}

/** Reads the position on mount if permission is already granted. Only `request` shows the system prompt. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useDeviceAdapters();
  const permission = useLocationPermissionStore((state) => state.permission);
  const [fix, setFix] = useState(PENDING_FIX);

  useEffect(() => {
    const checkPermission = async (): Promise<void> =>
      useLocationPermissionStore.setState({ permission: await location.getPermission() });
    void checkPermission();
    // The user may return from the system settings with a different permission.
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && void checkPermission(),
    );
    return () => subscription.remove();
  }, [location]);

  useEffect(() => {
    if (permission !== 'granted') return;
    // A concurrent `request` may have succeeded before this attempt times out.
    void readFix(location).then((newFix) =>
      setFix((current) => (current.status === 'ready' && !newFix.coordinates ? current : newFix)),
    );
  }, [location, permission]);

  const request = useCallback(async () => {
    const newPermission = await location.requestPermission();
    useLocationPermissionStore.setState({ permission: newPermission });
    if (newPermission !== 'granted') return null;
    setFix(PENDING_FIX);
    const newFix = await readFix(location);
    setFix(newFix);
    return newFix.coordinates;
  }, [location]);

  return permission === 'granted'
    ? { ...fix, request }
    : { status: permission ?? 'checking', coordinates: null, request };
}
