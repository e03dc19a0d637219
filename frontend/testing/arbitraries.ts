import fc from 'fast-check';
import type { RigidTransform } from '../geometry/frames';
import type { GroundPoint, HousePlacement, Vector3 } from '../geometry/types';

export const PROPERTY_OPTIONS = { seed: 20260621, numRuns: 300 };

/** Uniform in thousandths; `fc.double` would spend most runs on values next to zero. */
export function createNumberArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

export const angleArbitrary = createNumberArbitrary(-720, 720);
const coordinateArbitrary = createNumberArbitrary(-100, 100);

export const groundPointArbitrary: fc.Arbitrary<GroundPoint> = fc.record({
  x: coordinateArbitrary,
  z: coordinateArbitrary,
});

export const vectorArbitrary: fc.Arbitrary<Vector3> = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  z: coordinateArbitrary,
});

export const transformArbitrary: fc.Arbitrary<RigidTransform> = fc.record({
  x: coordinateArbitrary,
  y: coordinateArbitrary,
  z: coordinateArbitrary,
  yawDeg: angleArbitrary,
});

export const placementArbitrary: fc.Arbitrary<HousePlacement> = fc.record({
  offsetX: coordinateArbitrary,
  offsetZ: coordinateArbitrary,
  elevationM: createNumberArbitrary(-3, 3),
  headingDeg: createNumberArbitrary(0, 359),
});
