import fc from 'fast-check';
import { getAngleDifference, getBearing } from './angles';
import {
  composeTransforms,
  getFrameChange,
  getModelToPlot,
  getNorthBearing,
  getPoolToPlot,
  invertTransform,
  transformDirection,
  transformPlacement,
  transformPoint,
  transformPool,
  withNorthBearing,
} from './frames';
import {
  angleArbitrary,
  placementArbitrary,
  PROPERTY_OPTIONS,
  transformArbitrary,
  vectorArbitrary,
} from '../testing/arbitraries';
import type { Vector3 } from './types';

function expectSamePoint(actual: Vector3, expected: Vector3) {
  expect(Math.hypot(actual.x - expected.x, actual.y - expected.y, actual.z - expected.z)).toBeLessThan(1e-6);
}

test('the inverse transform returns every point to its start', () => {
  fc.assert(
    fc.property(transformArbitrary, vectorArbitrary, (transform, point) => {
      expectSamePoint(transformPoint(invertTransform(transform), transformPoint(transform, point)), point);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a composed transform applies the inner transform first', () => {
  fc.assert(
    fc.property(transformArbitrary, transformArbitrary, vectorArbitrary, (outer, inner, point) => {
      expectSamePoint(
        transformPoint(composeTransforms(outer, inner), point),
        transformPoint(outer, transformPoint(inner, point)),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test("the model's +Z axis has the bearing headingDeg in the plot frame", () => {
  fc.assert(
    fc.property(placementArbitrary, (placement) => {
      const front = transformDirection(getModelToPlot(placement), { x: 0, y: 0, z: 1 });
      expect(getAngleDifference(placement.headingDeg, getBearing(front))).toBeCloseTo(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('withNorthBearing sets the session bearing of north', () => {
  fc.assert(
    fc.property(transformArbitrary, angleArbitrary, (plotToSession, northBearingDeg) => {
      const corrected = withNorthBearing(plotToSession, northBearingDeg);
      const north = transformDirection(corrected, { x: 0, y: 0, z: -1 });
      expect(getAngleDifference(northBearingDeg, getBearing(north))).toBeCloseTo(0);
      expect(getAngleDifference(northBearingDeg, getNorthBearing(corrected))).toBeCloseTo(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a north correction keeps the session pose of the house', () => {
  fc.assert(
    fc.property(
      transformArbitrary,
      angleArbitrary,
      placementArbitrary,
      vectorArbitrary,
      (plotToSession, northBearingDeg, placement, modelPoint) => {
        const corrected = withNorthBearing(plotToSession, northBearingDeg);
        const correctedPlacement = transformPlacement(getFrameChange(plotToSession, corrected), placement);
        expectSamePoint(
          transformPoint(composeTransforms(corrected, getModelToPlot(correctedPlacement)), modelPoint),
          transformPoint(composeTransforms(plotToSession, getModelToPlot(placement)), modelPoint),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a north correction keeps the session pose of the pool', () => {
  const pool = { lengthM: 8, widthM: 4, depthM: 1.5, offsetX: 9, offsetZ: -4, rotationDeg: 25 };
  const corner = { x: 2, y: 0, z: 4 };
  fc.assert(
    fc.property(transformArbitrary, angleArbitrary, (plotToSession, northBearingDeg) => {
      const corrected = withNorthBearing(plotToSession, northBearingDeg);
      const correctedPool = transformPool(getFrameChange(plotToSession, corrected), pool);
      expectSamePoint(
        transformPoint(composeTransforms(corrected, getPoolToPlot(correctedPool)), corner),
        transformPoint(composeTransforms(plotToSession, getPoolToPlot(pool)), corner),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
