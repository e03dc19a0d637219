import fc from 'fast-check';
import { getAngleDifference, getBearing, getBearingVector, normalizeDegrees, snapAngle } from './angles';
import { angleArbitrary, createNumberArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';

const stepIndexArbitrary = fc.integer({ min: -48, max: 48 });

test.each([
  [-20, 340],
  [365, 5],
  [360, 0],
  [-1e-15, 0],
])('normalizes %d° to %d°', (angleDeg, expectedDeg) => {
  expect(normalizeDegrees(angleDeg)).toBe(expectedDeg);
});

test('the angle difference takes the short way across north', () => {
  expect(getAngleDifference(350, 10)).toBe(20);
  expect(getAngleDifference(10, 350)).toBe(-20);
});

test('north is -Z and east is +X', () => {
  expect(getBearing({ x: 0, z: -1 })).toBe(0);
  expect(getBearing({ x: 1, z: 0 })).toBe(90);
});

test('getBearing inverts getBearingVector', () => {
  fc.assert(
    fc.property(angleArbitrary, (bearingDeg) => {
      expect(getAngleDifference(bearingDeg, getBearing(getBearingVector(bearingDeg, 7)))).toBeCloseTo(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('an angle within 3° of a multiple of 15° snaps to it', () => {
  fc.assert(
    fc.property(stepIndexArbitrary, createNumberArbitrary(-3, 3), (stepIndex, errorDeg) => {
      expect(snapAngle(stepIndex * 15 + errorDeg)).toEqual({
        angleDeg: normalizeDegrees(stepIndex * 15),
        isSnapped: true,
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('an angle more than 3° from a multiple of 15° does not snap', () => {
  fc.assert(
    fc.property(stepIndexArbitrary, createNumberArbitrary(3.125, 11.875), (stepIndex, errorDeg) => {
      const angleDeg = stepIndex * 15 + errorDeg;
      expect(snapAngle(angleDeg)).toEqual({ angleDeg: normalizeDegrees(angleDeg), isSnapped: false });
    }),
    PROPERTY_OPTIONS,
  );
});
