// Metres and degrees, right-handed, Y up. docs/architecture.md defines the model, plot and session frames.

import type { GroundPoint } from '../../backend/src/rules/groundPolygon';

export type { GroundPoint };

export interface Vector3 extends GroundPoint {
  y: number;
}

/** The pose of the house in the plot frame. */
export interface HousePlacement {
  offsetX: number;
  offsetZ: number;
  elevationM: number;
  /** The bearing that the front façade faces, clockwise from true north. */
  headingDeg: number;
}
