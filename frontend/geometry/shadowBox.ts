import type { HousePlacement, Vector3 } from './types';

export interface HouseSize {
  footprintWidthM: number;
  footprintDepthM: number;
  heightM: number;
}

/** The orthographic camera of a directional light. It looks from `position` to `target`. */
export interface ShadowBox {
  position: Vector3;
  target: Vector3;
  /** Width and height of the square cross-section. */
  sizeM: number;
  nearM: number;
  farM: number;
}

/** Eaves, terraces and steps reach beyond the footprint. */
const FOOTPRINT_MARGIN_M = 4;
const NEAR_M = 1;
/** sin(2°). Below it the shadow's length is capped, because it grows without limit. */
const MIN_SUN_HEIGHT = 0.035;

/**
 * Fits a shadow box to the house and to the shadow that it casts on the ground.
 * Seen from the sun a shadow is no larger than its caster, so a low sun lengthens only `farM`.
 * `sunDirection` is a unit vector towards the sun, in the same frame as `placement`.
 */
export function fitShadowBox(
  house: HouseSize,
  placement: Pick<HousePlacement, 'offsetX' | 'offsetZ' | 'elevationM'>,
  sunDirection: Vector3,
): ShadowBox {
  const radiusM =
    Math.hypot(house.footprintWidthM, house.footprintDepthM, house.heightM) / 2 + FOOTPRINT_MARGIN_M;
  const target = { x: placement.offsetX, y: placement.elevationM + house.heightM / 2, z: placement.offsetZ };
  const distanceM = radiusM + NEAR_M;
  const ridgeHeightM = house.heightM + Math.max(placement.elevationM, 0);
  const longestRayM = ridgeHeightM / Math.max(sunDirection.y, MIN_SUN_HEIGHT);

  return {
    position: {
      x: target.x + sunDirection.x * distanceM,
      y: target.y + sunDirection.y * distanceM,
      z: target.z + sunDirection.z * distanceM,
    },
    target,
    sizeM: 2 * radiusM,
    nearM: NEAR_M,
    farM: distanceM + radiusM + longestRayM,
  };
}
