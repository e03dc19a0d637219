/** A rectangular pool in the plot frame. */
export interface Pool {
  lengthM: number;
  widthM: number;
  depthM: number;
  offsetX: number;
  offsetZ: number;
  /** The bearing of the length axis, clockwise from true north. */
  rotationDeg: number;
}
