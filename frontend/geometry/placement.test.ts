import fc from 'fast-check';
import { transformPolygonToPlot } from '../../backend/src/rules/pool';
import { getModelToPlot, invertTransform, transformGroundPoint } from './frames';
import { getFacadePoint, MAX_ELEVATION_M, placeFacingViewer, raiseBy } from './placement';
import { groundPointArbitrary, placementArbitrary, PROPERTY_OPTIONS } from '../testing/arbitraries';
import { getDistance } from './vectors';

const PLACEMENT = { offsetX: 0, offsetZ: 0, elevationM: 0, headingDeg: 180 };

test('a tap 2 m away with a 15 m house leaves the user outside, facing the front', () => {
  const viewer = { x: 3, z: 4 };
  const placement = placeFacingViewer({ x: 5, z: 4 }, viewer, 15);

  const viewerInModel = transformGroundPoint(invertTransform(getModelToPlot(placement)), viewer);

  expect(viewerInModel.x).toBeCloseTo(0);
  expect(viewerInModel.z).toBeCloseTo(15 / 2 + 2);
});

test('the tapped point is the middle of the front façade', () => {
  fc.assert(
    fc.property(groundPointArbitrary, groundPointArbitrary, (tapPoint, viewer) => {
      expect(getDistance(getFacadePoint(placeFacingViewer(tapPoint, viewer, 9), 9), tapPoint)).toBeCloseTo(0);
    }),
    PROPERTY_OPTIONS,
  );
});

test('placing a polygon keeps its scale', () => {
  fc.assert(
    fc.property(groundPointArbitrary, groundPointArbitrary, placementArbitrary, (start, end, placement) => {
      const [placedStart, placedEnd] = transformPolygonToPlot([start, end], placement);
      expect(getDistance(placedStart!, placedEnd!)).toBeCloseTo(getDistance(start, end));
    }),
    PROPERTY_OPTIONS,
  );
});

test('repeated raising accumulates no rounding error', () => {
  expect(raiseBy(raiseBy(raiseBy(PLACEMENT, 0.1), 0.1), 0.1).elevationM).toBe(0.3);
});

test('the elevation is limited in both directions', () => {
  expect(raiseBy(PLACEMENT, 50).elevationM).toBe(MAX_ELEVATION_M);
  expect(raiseBy(PLACEMENT, -50).elevationM).toBe(-MAX_ELEVATION_M);
});
