import { createStore, type StoreApi } from 'zustand/vanilla';
import { normalizeDegrees } from '../../../geometry/angles';
import type { GroundPoint } from '../../../geometry/types';
import type { TrackingState } from '../../../native/adapters/ar';
import type { PermissionStatus } from '../../../native/adapters/camera';

/** The physical situation that the stand-ins report. World frame: +X east, -Z true north, ground at Y = 0. */
export interface SimulatedDevice {
  position: GroundPoint;
  bearingDeg: number;
  /** Negative looks down. */
  pitchDeg: number;
  /** The world bearing of the session's -Z axis, which is arbitrary on a phone. */
  sessionBearingDeg: number;
  /** Accumulated tracking error: how far session content has moved in the world. */
  drift: GroundPoint;
  compassErrorDeg: number;
  tracking: TrackingState;
  isArSupported: boolean;
  isGroundDetectable: boolean;
  isImageTargetDetectable: boolean;
  /** `undetermined` is granted on request; `denied` stays denied. */
  cameraPermission: PermissionStatus;
  microphonePermission: PermissionStatus;
  mediaLibraryPermission: PermissionStatus;
}

declare global {
  interface Window {
    /** Set before the app loads to override the defaults, as Playwright's `addInitScript` does. */
    simulatedDeviceOverrides?: Partial<SimulatedDevice>;
    /** For Playwright and the browser console: `simulatedDevice.setState({ tracking: 'limited' })`. */
    simulatedDevice: StoreApi<SimulatedDevice>;
  }
}

export const simulatedDevice = createStore<SimulatedDevice>(() => ({
  position: { x: 0, z: 0 },
  bearingDeg: 180,
  pitchDeg: -4.3,
  sessionBearingDeg: 20 + Math.random() * 320,
  drift: { x: 0, z: 0 },
  compassErrorDeg: 0,
  tracking: 'normal',
  isArSupported: true,
  isGroundDetectable: true,
  isImageTargetDetectable: true,
  cameraPermission: 'undetermined',
  microphonePermission: 'undetermined',
  mediaLibraryPermission: 'undetermined',
  ...window.simulatedDeviceOverrides,
}));
window.simulatedDevice = simulatedDevice;

/** Returns the bearing that the simulated compass reads, including the injected error. */
export function getCompassBearing(): number {
  const { bearingDeg, compassErrorDeg } = simulatedDevice.getState();
  return normalizeDegrees(bearingDeg + compassErrorDeg);
}
