import {
  doesPoolOverlapHouse,
  getPoolDistanceToHouseM,
  getPoolVolumeM3,
  type Pool,
} from '../../backend/src/rules/pool';
import { createDefaultPool, movePool } from './poolPlacement';

/** 12 × 10 m, with a 6 × 5 m notch at the front right. */
const L_FOOTPRINT = [
  { x: -6, z: -5 },
  { x: 6, z: -5 },
  { x: 6, z: 0 },
  { x: 0, z: 0 },
  { x: 0, z: 5 },
  { x: -6, z: 5 },
];
/** Facing south, the model frame coincides with the plot frame. */
const HOUSE = { offsetX: 0, offsetZ: 0, headingDeg: 180 };

function createPool(overrides: Partial<Pool>): Pool {
  return { lengthM: 4, widthM: 2, depthM: 1.5, offsetX: 0, offsetZ: 0, rotationDeg: 0, ...overrides };
}

describe('doesPoolOverlapHouse', () => {
  it.each([
    ['in the notch of an L-shaped house', { offsetX: 3, offsetZ: 3 }, false],
    ['touching a wall', { offsetX: -7 }, false],
    ['rotated into a wall', { offsetX: -7.5, rotationDeg: 90 }, true],
    ['entirely inside the house', { offsetX: -3 }, true],
    ['around the whole house', { lengthM: 15, widthM: 15 }, true],
    ['crossing the house with every corner outside', { offsetX: -3, lengthM: 15 }, true],
  ])('handles a pool %s', (_description, overrides, expected) => {
    expect(doesPoolOverlapHouse(createPool(overrides), L_FOOTPRINT, HOUSE)).toBe(expected);
  });

  it('follows the heading of the house', () => {
    const pool = createPool({ offsetX: 3, offsetZ: 3 });
    expect(doesPoolOverlapHouse(pool, L_FOOTPRINT, { ...HOUSE, headingDeg: 90 })).toBe(true);
  });
});

describe('pool measurements', () => {
  it('measures the distance to the nearest wall', () => {
    expect(getPoolDistanceToHouseM(createPool({ offsetX: 2.5, offsetZ: 4 }), L_FOOTPRINT, HOUSE)).toBeCloseTo(
      1.5,
    );
  });

  it('computes the volume', () => {
    expect(getPoolVolumeM3(createPool({}))).toBe(12);
  });
});

describe('createDefaultPool', () => {
  it.each([0, 37, 180, 300])('starts 4 m from a house with heading %d°', (headingDeg) => {
    const house = { offsetX: 4, offsetZ: -9, headingDeg };
    const pool = createDefaultPool(L_FOOTPRINT, house, { widthM: 4, lengthM: 8 });
    expect(getPoolDistanceToHouseM(pool, L_FOOTPRINT, house)).toBeCloseTo(4);
  });
});

describe('movePool', () => {
  it('moves north for "right" when the house faces east', () => {
    const pool = movePool(createPool({}), { ...HOUSE, headingDeg: 90 }, { rightM: 1, backM: 0 });
    expect(pool).toMatchObject({ offsetX: expect.closeTo(0), offsetZ: expect.closeTo(-1) });
  });
});
