import type { Coordinates } from '../../geometry/sunPosition';
import type { PermissionStatus } from '../../native/adapters/camera';
import type { LocationAdapter } from '../../native/adapters/location';
import { getCompassBearing } from './ar/simulatedDevice';

interface SimulatedLocation {
  /** `undetermined` is granted on request; `denied` stays denied. */
  permission: PermissionStatus;
  /** Null simulates location services that are switched off. */
  position: Coordinates | null;
  /** From 0 to 3. The compass error itself is `simulatedDevice.compassErrorDeg`. */
  compassAccuracy: number;
}

declare global {
  interface Window {
    /** Set before the app loads to override the defaults, as Playwright's `addInitScript` does. */
    simulatedLocationOverrides?: Partial<SimulatedLocation>;
  }
}

const TEMUCO = { lat: -38.7, lng: -72.6 };
const COMPASS_INTERVAL_MS = 100;

const simulatedLocation: SimulatedLocation = {
  permission: 'undetermined',
  position: TEMUCO,
  compassAccuracy: 3,
  ...window.simulatedLocationOverrides,
};

export const locationStandIn: LocationAdapter = {
  getPermission: async () => simulatedLocation.permission,

  async requestPermission() {
    if (simulatedLocation.permission === 'undetermined') simulatedLocation.permission = 'granted';
    return simulatedLocation.permission;
  },

  async getPosition() {
    const { permission, position } = simulatedLocation;
    if (permission !== 'granted' || !position)
      throw new Error(`No simulated position; permission is ${permission}`);
    return position;
  },

  watchHeading(onReading) {
    const intervalId = setInterval(() => {
      const { permission, compassAccuracy } = simulatedLocation;
      onReading({
        trueHeadingDeg: permission === 'granted' ? getCompassBearing() : -1,
        accuracy: compassAccuracy,
      });
    }, COMPASS_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
};
