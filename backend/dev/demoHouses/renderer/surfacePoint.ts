import { Vector3 } from 'three';
import { SET_STRIDE } from './rasterize.ts';
import { ATTRIBUTE_STRIDE, type Surface, type TriangleSet } from './triangleSet.ts';

const corner = new Vector3();
const firstEdge = new Vector3();
const secondEdge = new Vector3();
const directionCross = new Vector3();
const offset = new Vector3();
const textureColor = new Vector3();
const values = new Float64Array(ATTRIBUTE_STRIDE);

/** Where a ray meets a triangle. Instances are reused, because a picture evaluates millions of them. */
export class SurfacePoint {
  readonly position = new Vector3();
  readonly normal = new Vector3();
  readonly color = new Vector3();
  kind: Surface['kind'] = 'matte';
  distanceM = 0;

  /** `spreadRad` is the angle that the ray stands for, which selects the texture detail. */
  resolveHit(sets: TriangleSet[], id: number, origin: Vector3, direction: Vector3, spreadRad: number): this {
    const { positions, attributes, surfaces } = sets[(id / SET_STRIDE) | 0];
    const triangle = id % SET_STRIDE;
    corner.fromArray(positions, triangle * 9);
    firstEdge.fromArray(positions, triangle * 9 + 3).sub(corner);
    secondEdge.fromArray(positions, triangle * 9 + 6).sub(corner);
    const inverse = 1 / firstEdge.dot(directionCross.crossVectors(direction, secondEdge));
    const u = offset.subVectors(origin, corner).dot(directionCross) * inverse;
    const v = offset.cross(firstEdge).dot(direction) * inverse;
    this.distanceM = offset.dot(secondEdge) * inverse;
    this.position.copy(origin).addScaledVector(direction, this.distanceM);

    for (let index = 0, at = triangle * 3 * ATTRIBUTE_STRIDE; index < ATTRIBUTE_STRIDE; index++, at++) {
      values[index] =
        attributes[at] * (1 - u - v) +
        attributes[at + ATTRIBUTE_STRIDE] * u +
        attributes[at + 2 * ATTRIBUTE_STRIDE] * v;
    }
    const { kind, sampleColor } = surfaces[triangle];
    this.kind = kind;
    this.normal.set(values[0], values[1], values[2]).normalize();
    this.color.set(values[3], values[4], values[5]);
    if (kind !== 'foliage' && inverse < 0) this.normal.negate();
    if (sampleColor) {
      const footprintM =
        (this.distanceM * spreadRad) / Math.sqrt(Math.abs(this.normal.dot(direction)) + 0.01);
      sampleColor(this.position, values[6], values[7], footprintM, textureColor);
      this.color.multiply(textureColor);
    }
    return this;
  }
}
