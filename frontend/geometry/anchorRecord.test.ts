import fc from 'fast-check';
import { transformPolygonToPlot } from '../../backend/src/rules/pool';
import {
  alignFrames,
  alignPoints,
  alignUnorderedPoints,
  measureImageTarget,
  type PointPair,
} from './anchorRecord';
import { getAngleDifference } from './angles';
import { composeTransforms, invertTransform, type RigidTransform, transformGroundPoint } from './frames';
import { createNumberArbitrary, PROPERTY_OPTIONS, transformArbitrary } from '../testing/arbitraries';
import type { GroundPoint } from './types';
import { addPoints, getDistance } from './vectors';

const FACADE_POINTS: PointPair = [
  { x: -5, z: 5 },
  { x: 5, z: 5 },
];

function mapPair([first, second]: PointPair, mapPoint: (point: GroundPoint) => GroundPoint): PointPair {
  return [mapPoint(first), mapPoint(second)];
}

function expectSameTransform(actual: RigidTransform, expected: RigidTransform) {
  expect(getDistance(actual, expected)).toBeCloseTo(0);
  expect(getAngleDifference(actual.yawDeg, expected.yawDeg)).toBeCloseTo(0);
}

/** Box-Muller transform over a seeded sequence of uniform samples. */
function createNormalSampler(sampleCount: number, sigma: number) {
  const uniform = fc.noBias(fc.integer({ min: 1, max: 1e9 })).map((value) => value / 1e9);
  const samples = fc
    .sample(fc.tuple(uniform, uniform), { seed: PROPERTY_OPTIONS.seed, numRuns: sampleCount })
    .map(([first, second]) => sigma * Math.sqrt(-2 * Math.log(first)) * Math.cos(2 * Math.PI * second));
  return () => samples.pop()!;
}

test('one frame known in both the plot and the session gives the plot-to-session transform', () => {
  fc.assert(
    fc.property(transformArbitrary, transformArbitrary, (plotToSession, cameraToPlot) => {
      const cameraToSession = composeTransforms(plotToSession, cameraToPlot);
      expectSameTransform(alignFrames(cameraToPlot, cameraToSession), plotToSession);
    }),
    PROPERTY_OPTIONS,
  );
});

test('two exact reference points give the plot-to-session transform', () => {
  fc.assert(
    fc.property(transformArbitrary, (plotToSession) => {
      const taps = mapPair(FACADE_POINTS, (point) => transformGroundPoint(plotToSession, point));
      expectSameTransform(alignPoints(FACADE_POINTS, taps, plotToSession.y), plotToSession);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reference points tapped in reverse order do not flip the house', () => {
  fc.assert(
    fc.property(transformArbitrary, createNumberArbitrary(-60, 60), (plotToSession, compassErrorDeg) => {
      const [first, second] = mapPair(FACADE_POINTS, (point) => transformGroundPoint(plotToSession, point));
      const expectedYawDeg = plotToSession.yawDeg + compassErrorDeg;
      expectSameTransform(
        alignUnorderedPoints(FACADE_POINTS, [second, first], 0, expectedYawDeg),
        plotToSession,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('with 20° of compass error and 5 cm of tap noise, 95% of runs restore every corner within 40 cm', () => {
  const runCount = 2000;
  const sampleNoise = createNormalSampler(runCount * 8, 0.05);
  const addNoise = (point: GroundPoint) => addPoints(point, { x: sampleNoise(), z: sampleNoise() });
  const corners = [-7.5, 7.5].flatMap((x) => [-5, 5].map((z) => ({ x, z })));
  const sessions = fc.sample(fc.tuple(fc.noBias(transformArbitrary), fc.boolean(), fc.boolean()), {
    seed: PROPERTY_OPTIONS.seed,
    numRuns: runCount,
  });

  const errorsM = sessions.map(([worldToSession, isSaveErrorPositive, isReopenErrorPositive]) => {
    const worldToPlot = { x: 0, y: 0, z: 0, yawDeg: isSaveErrorPositive ? 20 : -20 };
    const savedPlacement = { offsetX: 0, offsetZ: 0, elevationM: 0, headingDeg: 180 - worldToPlot.yawDeg };
    const savedPoints = mapPair(FACADE_POINTS, (point) => transformGroundPoint(worldToPlot, addNoise(point)));

    const taps = mapPair(FACADE_POINTS, (point) => transformGroundPoint(worldToSession, addNoise(point)));
    const compassYawDeg = worldToSession.yawDeg + (isReopenErrorPositive ? 20 : -20);
    const plotToSession = alignUnorderedPoints(savedPoints, taps, worldToSession.y, compassYawDeg);

    const plotToWorld = composeTransforms(invertTransform(worldToSession), plotToSession);
    const restored = transformPolygonToPlot(corners, savedPlacement).map((point) =>
      transformGroundPoint(plotToWorld, point),
    );
    return Math.max(...restored.map((corner, index) => getDistance(corner, corners[index]!)));
  });

  expect(errorsM.filter((errorM) => errorM <= 0.4).length / runCount).toBeGreaterThanOrEqual(0.95);
});

test("an image target's width and pose come from the photo's corners on the ground", () => {
  const target = measureImageTarget([
    { x: 4, y: 0, z: 1.6 },
    { x: 4, y: 0, z: 2.4 },
    { x: 2, y: 0, z: 2.4 },
    { x: 2, y: 0, z: 1.6 },
  ]);

  expect(target?.widthM).toBeCloseTo(0.8);
  expect(target?.targetToPlot).toEqual({ x: 3, y: 0, z: 2, yawDeg: 270 });
});

test('an oblique photo is not an image target', () => {
  const target = measureImageTarget([
    { x: -2, y: 0, z: -6 },
    { x: 2, y: 0, z: -6 },
    { x: 0.5, y: 0, z: -1 },
    { x: -0.5, y: 0, z: -1 },
  ]);

  expect(target).toBeNull();
});
