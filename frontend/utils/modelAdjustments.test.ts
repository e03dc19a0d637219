import { createTerraceAlong, getAdjustments, getCurrentSettings } from './modelAdjustments';

const applied = { unit: 'mm', upAxis: 'z', frontSide: '-x', groundLevelM: 0.4 } as const;
const settings = getCurrentSettings(applied);

test('unchanged settings need no adjustment', () => {
  expect(getAdjustments(applied, settings)).toStrictEqual({});
});

test('the chosen façade is relative to the current front, and clears the terrace', () => {
  expect(getAdjustments(applied, { ...settings, entranceFacade: 'right' })).toStrictEqual({
    frontSide: '+z',
    terracePolygon: undefined,
  });
});

test('a new unit clears the values that were measured in the previous one', () => {
  expect(getAdjustments(applied, { ...settings, unit: 'cm' })).toStrictEqual({
    unit: 'cm',
    groundLevelM: undefined,
    terracePolygon: undefined,
  });
});

test('a ground level typed with a new unit is kept', () => {
  expect(getAdjustments(applied, { ...settings, unit: 'cm', groundLevelM: 1 }).groundLevelM).toBe(1);
});

test('a terrace along the front lies on the +Z side of the footprint', () => {
  const footprint = [
    { x: -6, z: -4 },
    { x: 6, z: -4 },
    { x: 6, z: 4 },
  ];

  expect(createTerraceAlong(footprint, 'front')).toEqual([
    { x: -6, z: 4 },
    { x: 6, z: 4 },
    { x: 6, z: 7 },
    { x: -6, z: 7 },
  ]);
});
