import fc from 'fast-check';
import { getAngleDifference, getBearingVector, toRadians } from './angles';
import { getCameraBearing, intersectGround, MAX_GROUND_DISTANCE_M } from './rays';
import {
  angleArbitrary,
  createNumberArbitrary,
  PROPERTY_OPTIONS,
  vectorArbitrary,
} from '../testing/arbitraries';
import { addPoints, getDistance } from './vectors';

const EYE = { x: 0, y: 1.5, z: 0 };

test('a ray aimed at a ground point returns that point', () => {
  fc.assert(
    fc.property(
      vectorArbitrary,
      angleArbitrary,
      createNumberArbitrary(0, 99),
      createNumberArbitrary(0.5, 10),
      (origin, bearingDeg, distanceM, heightM) => {
        const displacement = getBearingVector(bearingDeg, distanceM);
        const hit = intersectGround(
          { origin, direction: { ...displacement, y: -heightM } },
          origin.y - heightM,
        );
        expect(hit?.y).toBe(origin.y - heightM);
        expect(getDistance(hit!, addPoints(origin, displacement))).toBeCloseTo(0);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([0, 0.3])('a ray with a vertical component of %d misses the ground', (y) => {
  expect(intersectGround({ origin: EYE, direction: { x: 0, y, z: -1 } }, 0)).toBeNull();
});

test('a ray just below the horizon stops at the maximum distance', () => {
  const hit = intersectGround({ origin: EYE, direction: { x: 0, y: -1e-6, z: -1 } }, 0);
  expect(hit).toEqual({ x: 0, y: 0, z: -MAX_GROUND_DISTANCE_M });
});

test('the camera bearing is independent of pitch', () => {
  fc.assert(
    fc.property(angleArbitrary, createNumberArbitrary(-90, 90), (bearingDeg, pitchDeg) => {
      const cosine = Math.cos(toRadians(pitchDeg));
      const sine = Math.sin(toRadians(pitchDeg));
      const forward = { ...getBearingVector(bearingDeg, cosine), y: sine };
      const up = { ...getBearingVector(bearingDeg, -sine), y: cosine };
      expect(getAngleDifference(bearingDeg, getCameraBearing({ position: EYE, forward, up }))).toBeCloseTo(0);
    }),
    PROPERTY_OPTIONS,
  );
});
