import { Vector3 } from 'three';
import { rasterize } from './rasterize.ts';
import type { TriangleSet } from './triangleSet.ts';

const WIDTH = 7168;
const HEIGHT = 2560;
const TEXEL_SIZE_M = 0.0125;
/** About twice the real sun's, for softer edges. */
const SUN_RADIUS_RAD = 0.009;
const MAX_PENUMBRA_TEXELS = 12;
const BIAS_M = 0.012;
const TAP_COUNT = 7;
const TAP_PATTERN_COUNT = 64;
/** Rotated golden-angle spirals in the unit disc, as X and Y pairs. */
const TAP_OFFSETS = Float32Array.from({ length: TAP_PATTERN_COUNT * TAP_COUNT * 2 }, (_, index) => {
  const tap = index >> 1;
  const radius = Math.sqrt(((tap % TAP_COUNT) + ((Math.floor(tap / TAP_COUNT) * 0.618) % 1)) / TAP_COUNT);
  return radius * Math.cos(tap * 2.39996 - ((index % 2) * Math.PI) / 2);
});

/** Percentage-closer soft shadows for the sun. Points outside the map are lit. */
export class ShadowMap {
  private readonly right: Vector3;
  private readonly up: Vector3;
  private readonly nearness: Float32Array;
  private readonly offset = new Vector3();

  constructor(
    casters: TriangleSet[],
    private readonly sunDirection: Vector3,
    private readonly center: Vector3,
  ) {
    this.right = new Vector3(0, 1, 0).cross(sunDirection).normalize();
    this.up = sunDirection.clone().cross(this.right);
    this.nearness = rasterize(
      casters,
      (position, target) => {
        const { x, y, z } = this.toMapSpace(this.offset.copy(position));
        target.set(x, y, 1, z);
      },
      WIDTH,
      HEIGHT,
    ).nearness;
  }

  /** One unfiltered lookup, for bounced light. */
  isLit(position: Vector3, normal: Vector3): boolean {
    const { x, y, z } = this.toMapSpace(this.offset.copy(position).addScaledVector(normal, 0.025));
    return this.getNearness(x, y) < z + BIAS_M;
  }

  /** The visible fraction of the sun's disc. `normal` must face the sun. */
  getVisibility(position: Vector3, normal: Vector3): number {
    const { x, y, z } = this.toMapSpace(this.offset.copy(position).addScaledVector(normal, 0.012));
    const slopeScale = -TEXEL_SIZE_M / Math.max(0.12, normal.dot(this.sunDirection));
    const slopeX = normal.dot(this.right) * slopeScale;
    const slopeY = normal.dot(this.up) * slopeScale;
    const firstTap = Math.floor(Math.random() * TAP_PATTERN_COUNT) * TAP_COUNT;
    let radius = MAX_PENUMBRA_TEXELS;
    let blockerCount = 0;
    // The first pass measures the distance to the blockers, and the second filters over the penumbra.
    for (let pass = 0; pass < 2; pass++) {
      let distanceSumM = 0;
      blockerCount = 0;
      for (let tap = firstTap; tap < firstTap + TAP_COUNT; tap++) {
        const offsetX = TAP_OFFSETS[tap * 2] * radius;
        const offsetY = TAP_OFFSETS[tap * 2 + 1] * radius;
        const distanceM =
          this.getNearness(x + offsetX, y + offsetY) - (z + offsetX * slopeX + offsetY * slopeY);
        if (distanceM <= BIAS_M) continue;
        blockerCount++;
        distanceSumM += distanceM;
      }
      const meanDistanceM = distanceSumM / Math.max(1, blockerCount);
      radius = Math.min(MAX_PENUMBRA_TEXELS, 1 + (meanDistanceM * SUN_RADIUS_RAD) / TEXEL_SIZE_M);
    }
    return 1 - blockerCount / TAP_COUNT;
  }

  private toMapSpace(point: Vector3): Vector3 {
    point.sub(this.center);
    return point.set(
      point.dot(this.right) / TEXEL_SIZE_M + WIDTH / 2,
      point.dot(this.up) / TEXEL_SIZE_M + HEIGHT / 2,
      point.dot(this.sunDirection),
    );
  }

  private getNearness(x: number, y: number): number {
    const isInside = x >= 0 && y >= 0 && x < WIDTH - 1 && y < HEIGHT - 1;
    return isInside ? this.nearness[((y + 0.5) | 0) * WIDTH + ((x + 0.5) | 0)] : -Infinity;
  }
}
