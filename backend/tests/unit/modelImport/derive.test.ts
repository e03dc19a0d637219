import { BoxGeometry, CylinderGeometry } from 'three';
import { describe, expect, test } from 'vitest';
import { findRoleByName } from '../../../src/modelImport/classify/roleKeywords.ts';
import { getSignedArea } from '../../../src/modelImport/geometry/polygon.ts';
import type { Floor, ModelManifest } from '../../../src/modelImport/manifestSchema.ts';
import {
  createBox,
  createGlb,
  createHouse,
  describeUpload,
  stripNames,
} from '../../support/houseFixtures.ts';

/** Whether a wall segment stops someone who walks through the front wall at `x`. */
function isFrontBlocked({ wallSegments }: Floor, x: number) {
  return wallSegments.some(
    ({ start, end }) =>
      Math.min(start.z, end.z) > 3.7 && Math.min(start.x, end.x) < x && Math.max(start.x, end.x) > x,
  );
}

function getStageByGroupName({ sourceGroups }: ModelManifest) {
  return Object.fromEntries(sourceGroups.map(({ name, stage }) => [name, stage]));
}

describe.each([
  ['with names', (solids: ReturnType<typeof createHouse>) => solids],
  ['without names', stripNames],
])('a house %s', (_label, prepare) => {
  test('has one floor per storey', async () => {
    const { floors } = await describeUpload(await createGlb(prepare(createHouse(2))));
    expect(floors.map(({ elevationM }) => elevationM)).toEqual([expect.closeTo(0.3), expect.closeTo(3.1)]);
  });

  test('does not count the loft above a ceiling as a floor', async () => {
    const ceiling = createBox('Ceiling', [-4.8, 2.8, -3.8], [4.8, 2.85, 3.8]);
    const { floorCount } = await describeUpload(await createGlb(prepare([...createHouse(), ceiling])));
    expect(floorCount).toBe(1);
  });

  test('lets a walker through the door but not through the wall or the window', async () => {
    const { floors } = await describeUpload(await createGlb(prepare(createHouse())));
    expect([-2, -4, 2].map((x) => isFrontBlocked(floors[0], x))).toEqual([false, true, true]);
  });

  test('has its roof measured', async () => {
    const manifest = await describeUpload(await createGlb(prepare(createHouse())));
    expect(manifest).toMatchObject({ roofType: 'gable', eaveDepthM: 0.5, warnings: [] });
  });

  test('keeps its deck as the terrace, outside the footprint', async () => {
    const deck = createBox('Deck', [-3, 0, 4], [3, 0.25, 7]);
    const manifest = await describeUpload(await createGlb(prepare([...createHouse(), deck])));
    expect(getSignedArea(manifest.terracePolygon ?? [])).toBeCloseTo(18, 0);
    expect(manifest.terraceElevationM).toBeCloseTo(0.25);
    expect(manifest.footprintDepthM).toBeCloseTo(8, 1);
  });

  test('has parts in all four stages', async () => {
    const { sourceGroups } = await describeUpload(await createGlb(prepare(createHouse())));
    expect(new Set(sourceGroups.map(({ stage }) => stage)).size).toBe(4);
  });

  test('gets a warning when it has no roof', async () => {
    const solids = createHouse().filter(({ name }) => name !== 'Roof');
    const manifest = await describeUpload(await createGlb(prepare(solids)));
    expect(manifest.warnings).toEqual([{ code: 'roofMissing', parameters: {} }]);
  });
});

describe('an A-frame', () => {
  // Each gable is a triangle with a base of 6.93 m, and is 5.3 m wide at the height of the plan's cut.
  const gables = [-4.9, 4.9].map((x) => ({
    name: 'Gable',
    geometry: new CylinderGeometry(4, 4, 0.2, 3)
      .rotateX(-Math.PI / 2)
      .rotateY(Math.PI / 2)
      .translate(x, 2.3, 0),
  }));
  const slopes = [-1, 1].map((side) => ({
    name: 'Roof',
    geometry: new BoxGeometry(10.6, 0.1, 7).rotateX((side * Math.PI) / 3).translate(0, 3.3, side * 1.8),
  }));
  const solids = [createBox('Floor', [-5, 0, -3.4], [5, 0.3, 3.4]), ...gables, ...slopes];

  test('is measured at the foot of its gables', async () => {
    const { footprintDepthM } = await describeUpload(await createGlb(solids));
    expect(footprintDepthM).toBeCloseTo(6.93, 1);
  });

  test('keeps its floor and both gables when it has no names', async () => {
    const manifest = await describeUpload(await createGlb(stripNames(solids)));
    expect(manifest).toMatchObject({ footprintWidthM: expect.closeTo(10, 1), upAxis: 'y', corrections: [] });
  });
});

describe('rooms', () => {
  test('come from nodes named "Room:"', async () => {
    const room = createBox('Room: Kitchen', [-4.8, 0.3, -3.8], [-0.8, 0.3, 1.2]);
    const { floors } = await describeUpload(await createGlb([...createHouse(), room]));
    expect(floors[0].rooms).toMatchObject([{ name: 'Kitchen', areaM2: expect.closeTo(20) }]);
  });

  test('are the spaces between the walls when the file has none', async () => {
    const { floors } = await describeUpload(await createGlb(createHouse()));
    const expectedRoom = { name: null, areaM2: expect.closeTo(4.75 * 7.6, 0) };
    expect(floors[0].rooms).toMatchObject([expectedRoom, expectedRoom]);
  });
});

describe('stages', () => {
  test.each([
    ['Muros_exteriores.001', 'wall'],
    ['Cimentación', 'foundation'],
    ['TerraceRailing', 'railing'],
    ['Roof beams', 'roof'],
    ['Ground floor slab', 'floor'],
    ['Outdoor unit', 'unknown'],
  ])('reads %s as %s', (name, role) => {
    expect(findRoleByName(name)).toBe(role);
  });

  test('moves a source group to the stage that the caller sets', async () => {
    const manifest = await describeUpload(await createGlb(createHouse()), {
      stageByGroupName: { Door: 'structure' },
    });
    expect(getStageByGroupName(manifest)).toMatchObject({ Door: 'structure', Window: 'finishes' });
  });
});

test('drops the terrace when the caller sets it to null', async () => {
  const deck = createBox('Deck', [-3, 0, 4], [3, 0.25, 7]);
  const manifest = await describeUpload(await createGlb([...createHouse(), deck]), { terracePolygon: null });
  expect(manifest.terracePolygon).toBeNull();
});
