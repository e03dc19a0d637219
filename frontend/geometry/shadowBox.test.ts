import fc from 'fast-check';
import { Vector3 } from 'three';
import { fitShadowBox } from './shadowBox';
import { getSunDirection } from './sunPosition';

const house = { footprintWidthM: 15, footprintDepthM: 10, heightM: 8 };
const placement = { offsetX: 12, offsetZ: -7, elevationM: 1 };

test('holds every corner of the house and the ground point of its shadow', () => {
  const sunPosition = fc.record({
    azimuthDeg: fc.integer({ min: 0, max: 359 }),
    altitudeDeg: fc.integer({ min: 3, max: 90 }),
  });
  const corner = fc.record({
    x: fc.constantFrom(4.5, 19.5),
    y: fc.constantFrom(1, 9),
    z: fc.constantFrom(-12, -2),
  });
  fc.assert(
    fc.property(sunPosition, corner, (position, point) => {
      const sun = new Vector3().copy(getSunDirection(position));
      const box = fitShadowBox(house, placement, sun);
      const offset = new Vector3().copy(point).sub(box.position);
      const depthM = -offset.dot(sun);

      expect(offset.projectOnPlane(sun).length()).toBeLessThan(box.sizeM / 2);
      expect(depthM).toBeGreaterThan(box.nearM);
      expect(depthM + point.y / sun.y).toBeLessThan(box.farM);
    }),
    { seed: 1 },
  );
});

test('stays finite with the sun on the horizon', () => {
  expect(fitShadowBox(house, placement, { x: 1, y: 0, z: 0 }).farM).toBeLessThan(500);
});
