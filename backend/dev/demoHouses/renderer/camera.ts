import { Vector3, type Vector4 } from 'three';

/** The camera is always level, as a shift lens keeps it, so that verticals stay vertical. */
export interface View {
  position: Vector3;
  /** Only its horizontal position matters. */
  target: Vector3;
  /** The focal length as a multiple of the picture's width. */
  focalRatio: number;
  /** The horizon's distance from the top as a fraction of the picture's height. */
  horizonRatio: number;
  exposure: number;
}

export class Camera {
  readonly focalLengthPx: number;
  private readonly forward: Vector3;
  private readonly right: Vector3;
  private readonly offset = new Vector3();

  constructor(
    readonly view: View,
    readonly width: number,
    readonly height: number,
  ) {
    this.focalLengthPx = view.focalRatio * width;
    this.forward = view.target.clone().sub(view.position).setY(0).normalize();
    this.right = new Vector3(-this.forward.z, 0, this.forward.x);
  }

  projectPoint = (position: Vector3, target: Vector4): void => {
    const offset = this.offset.subVectors(position, this.view.position);
    const depthM = offset.dot(this.forward);
    const x = offset.dot(this.right) * this.focalLengthPx + (depthM * this.width) / 2;
    const y = -offset.y * this.focalLengthPx + depthM * this.height * this.view.horizonRatio;
    target.set(x, y, depthM, 1);
  };

  getRayDirection(pixelIndex: number, target: Vector3): Vector3 {
    const column = pixelIndex % this.width;
    const row = (pixelIndex - column) / this.width;
    return target
      .set(0, this.height * this.view.horizonRatio - row, 0)
      .addScaledVector(this.right, column - this.width / 2)
      .addScaledVector(this.forward, this.focalLengthPx)
      .normalize();
  }
}
