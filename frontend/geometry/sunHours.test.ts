import { buildHeightMap } from '../../backend/src/modelImport/shade/buildHeightMap';
import { buildSkyTable } from '../../backend/src/modelImport/shade/buildSkyTable';
import { getRectangleCorners } from '../../backend/src/rules/pool';
import { getAngleDifference, toDegrees, toRadians } from './angles';
import { getOpenFraction, isRayBlocked } from './houseShade';
import {
  findBestHeading,
  findSunHours,
  getPoolSunHours,
  getTerraceSunHours,
  sweepHeadings,
} from './sunHours';
import { getDaylight, getSunDirection } from './sunPosition';
import { getDaylightMinutes, getSunTrack } from './sunTrack';

type Corner = [number, number, number];

const WALL_HEIGHT_M = 3;
const TERRACE_DEPTH_M = 4;
/** Puts the samples, which are 3 cm above the deck, at y = 0. */
const TERRACE_ELEVATION_M = -0.03;
/** Lies against the plane z = 0, on the side that the front faces. */
const TERRACE = getRectangleCorners(4, TERRACE_DEPTH_M).map(({ x, z }) => ({
  x,
  z: z + TERRACE_DEPTH_M / 2,
}));
const FRONT_AZIMUTH_DEG = 180;
const BACK_AZIMUTH_DEG = 0;
const EQUINOX = '2026-03-20';
const JUNE_SOLSTICE = '2026-06-21';
const DECEMBER_SOLSTICE = '2026-12-21';

function createQuad(first: Corner, second: Corner, third: Corner, fourth: Corner) {
  return [first, second, third, first, third, fourth].flat();
}

function createWall(halfLengthM: number) {
  const x = halfLengthM;
  return createQuad([-x, 0, 0], [x, 0, 0], [x, WALL_HEIGHT_M, 0], [-x, WALL_HEIGHT_M, 0]);
}

function createEave(halfLengthM: number, depthM: number) {
  const [x, y] = [halfLengthM, WALL_HEIGHT_M];
  return createQuad([-x, y, 0], [x, y, 0], [x, y, depthM], [-x, y, depthM]);
}

function createSky(...quads: number[][]) {
  return buildSkyTable(Float64Array.from(quads.flat()), TERRACE, TERRACE_ELEVATION_M);
}

function createHeightMap(...quads: number[][]) {
  return buildHeightMap(Float64Array.from(quads.flat()), 0.08, 0.4);
}

function createTrack(lat: number, date: string) {
  return getSunTrack({ lat, lng: 0, timeZone: 'UTC' }, date);
}

/** At the equator on an equinox, the sun climbs 15° an hour from due east to the zenith. */
function getEquatorShadeMinutes(distanceFromWallM: number) {
  return 4 * toDegrees(Math.atan(WALL_HEIGHT_M / distanceFromWallM));
}

function expectWithin(actual: number, expected: number, tolerance: number) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);
}

const openSky = createSky();
const wallSky = createSky(createWall(500));

describe('an open terrace', () => {
  it.each([
    [40, JUNE_SOLSTICE, 23.44],
    [40, DECEMBER_SOLSTICE, -23.44],
    [-33, JUNE_SOLSTICE, 23.44],
  ])('gets the day length of the sunrise equation at latitude %d on %s', (lat, date, declinationDeg) => {
    const [latRad, declinationRad] = [toRadians(lat), toRadians(declinationDeg)];
    // Refraction lifts the sun by about half a degree at the horizon.
    const cosine =
      (Math.sin(toRadians(-0.5)) - Math.sin(latRad) * Math.sin(declinationRad)) /
      (Math.cos(latRad) * Math.cos(declinationRad));

    const { totalMinutes } = getTerraceSunHours(openSky, createTrack(lat, date), 77);

    expectWithin(totalMinutes, 8 * toDegrees(Math.acos(cosine)), 3);
  });

  it.each([
    { lat: -38.7, lng: -72.6, timeZone: 'America/Santiago' },
    { lat: 1.9, lng: -157.4, timeZone: 'Pacific/Kiritimati' },
  ])('gets the sun from sunrise on the clock of $timeZone', (location) => {
    const { periods } = getTerraceSunHours(openSky, getSunTrack(location, DECEMBER_SOLSTICE), 0);
    expectWithin(periods[0].startMinute, getDaylight(location, DECEMBER_SOLSTICE).sunriseMinute!, 4);
  });

  it('gets 24 hours in the polar day', () => {
    expect(getTerraceSunHours(openSky, createTrack(78, JUNE_SOLSTICE), 0).totalMinutes).toBe(1440);
  });

  it('gets no sun in the polar night', () => {
    expect(getTerraceSunHours(openSky, createTrack(78, DECEMBER_SOLSTICE), 0).periods).toEqual([]);
  });
});

describe('a wall', () => {
  it.each([40, 55, 70])('shades height / tan(%d°) of the terrace', (altitudeDeg) => {
    const shadowM = WALL_HEIGHT_M / Math.tan(toRadians(altitudeDeg));
    expectWithin(
      getOpenFraction(wallSky, BACK_AZIMUTH_DEG, altitudeDeg),
      1 - shadowM / TERRACE_DEPTH_M,
      0.02,
    );
  });

  it('to the east delays the sun until its shadow leaves the middle of the terrace', () => {
    const track = createTrack(0, EQUINOX);
    const { periods } = getTerraceSunHours(wallSky, track, 270);
    expectWithin(
      periods[0].startMinute - track[0].minuteOfDay,
      getEquatorShadeMinutes(TERRACE_DEPTH_M / 2),
      5,
    );
  });

  it('gives mirrored latitudes the same hours in the same season, at the mirrored heading', () => {
    for (const headingDeg of [0, 50, 135, 180, 290]) {
      const north = getTerraceSunHours(wallSky, createTrack(40, JUNE_SOLSTICE), headingDeg);
      const south = getTerraceSunHours(wallSky, createTrack(-40, DECEMBER_SOLSTICE), 180 - headingDeg);
      expectWithin(north.totalMinutes, south.totalMinutes, 2);
    }
  });
});

describe('an eave', () => {
  const EAVE_DEPTH_M = 2;

  it.each([60, 75, 90])('shades its depth minus height / tan(%d°) of the terrace', (altitudeDeg) => {
    const sky = createSky(createWall(500), createEave(500, EAVE_DEPTH_M));
    const shadowM = EAVE_DEPTH_M - WALL_HEIGHT_M / Math.tan(toRadians(altitudeDeg));
    expectWithin(getOpenFraction(sky, FRONT_AZIMUTH_DEG, altitudeDeg), 1 - shadowM / TERRACE_DEPTH_M, 0.02);
  });

  it.each([
    [25, false],
    [45, true],
    [60, false],
  ])('with the sun at %d°, blocks a point 2 m beyond its edge: %s', (altitudeDeg, expectedIsBlocked) => {
    // The eave spans atan(3 / 4) = 37° to atan(3 / 2) = 56°.
    const direction = getSunDirection({ azimuthDeg: BACK_AZIMUTH_DEG, altitudeDeg });
    const heightMap = createHeightMap(createEave(5, EAVE_DEPTH_M));
    expect(isRayBlocked(heightMap, { x: 0, y: 0, z: 4 }, direction)).toBe(expectedIsBlocked);
  });
});

describe('a pool', () => {
  const heightMap = createHeightMap(createWall(10));
  const track = createTrack(0, EQUINOX);
  const placement = { offsetX: 20, offsetZ: 7, elevationM: 0, headingDeg: 270 };
  const poolToTheWest = { lengthM: 8, widthM: 4, depthM: 1.5, offsetX: 15, offsetZ: 7, rotationDeg: 0 };

  it('loses the time that the shadow of a wall takes to leave its middle', () => {
    const { totalMinutes } = getPoolSunHours(heightMap, track, placement, poolToTheWest);
    expectWithin(getDaylightMinutes(track) - totalMinutes, getEquatorShadeMinutes(5), 6);
  });

  it('loses more beside a raised house', () => {
    const { totalMinutes } = getPoolSunHours(
      heightMap,
      track,
      { ...placement, elevationM: 2 },
      poolToTheWest,
    );
    expectWithin(getDaylightMinutes(track) - totalMinutes, 4 * 45, 6);
  });

  it('gets the whole day outside the path of the shadow', () => {
    const { totalMinutes } = getPoolSunHours(heightMap, track, placement, { ...poolToTheWest, offsetZ: 40 });
    expectWithin(totalMinutes, getDaylightMinutes(track), 1);
  });
});

describe('findSunHours', () => {
  it('splits the day where less than half of the surface is lit', () => {
    const track = [600, 610, 620, 630].map((minuteOfDay) => ({
      minuteOfDay,
      azimuthDeg: 0,
      altitudeDeg: 30,
    }));
    expect(findSunHours(track, [1, 0, 0.25, 0.75])).toEqual({
      periods: [
        { startMinute: 600, endMinute: 605 },
        { startMinute: 625, endMinute: 630 },
      ],
      totalMinutes: 10,
    });
  });
});

describe('findBestHeading', () => {
  it.each([
    [40, DECEMBER_SOLSTICE, JUNE_SOLSTICE, 180],
    [-40, JUNE_SOLSTICE, DECEMBER_SOLSTICE, 0],
  ])('turns the terrace towards the equator at latitude %d', (lat, winter, summer, equatorDeg) => {
    const sweep = sweepHeadings(wallSky, createTrack(lat, winter), createTrack(lat, summer));
    expectWithin(getAngleDifference(findBestHeading(sweep).headingDeg, equatorDeg), 0, 30);
  });
});
