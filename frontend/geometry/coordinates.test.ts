import { getDistanceAndBearing } from './coordinates';

describe('getDistanceAndBearing', () => {
  it.each([
    ['south', { lat: -38.7, lng: -72.6 }, { lat: -38.701, lng: -72.6 }, 180],
    ['east across the antimeridian', { lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 90],
  ])('measures 0.001° %s', (_description, from, to, bearingDeg) => {
    expect(getDistanceAndBearing(from, to)).toEqual({
      distanceM: expect.closeTo(111.2, 1),
      bearingDeg: expect.closeTo(bearingDeg),
    });
  });
});
