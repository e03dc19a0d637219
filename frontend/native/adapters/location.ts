import type { CompassReading } from '../../geometry/heading';
import type { Coordinates } from '../../geometry/sunPosition';
import type { PermissionStatus } from './camera';

/** Foreground location and the compass, which share one permission. */
export interface LocationAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Rejects if location services are off. Indoors it can stay pending, so callers apply a timeout. */
  getPosition(): Promise<Coordinates>;
  /** Returns the function that stops watching. A phone without a compass never calls `onReading`. */
  watchHeading(onReading: (reading: CompassReading) => void): () => void;
}
