import { Matrix4 } from 'three';
import { describe, expect, test } from 'vitest';
import type { ModelManifest } from '../../../src/modelImport/manifestSchema.ts';
import {
  createBox,
  createGlb,
  createHouse,
  createScale,
  createYaw,
  describeUpload,
  FLOOR_ELEVATION_M,
  FOOTPRINT,
  stripNames,
} from '../../support/houseFixtures.ts';

const Z_UP = new Matrix4().makeRotationX(Math.PI / 2);
const HEIGHT_M = 5.25;

function expectTrueSize(manifest: ModelManifest) {
  expect(manifest.footprintWidthM).toBeCloseTo(FOOTPRINT.widthM, 1);
  expect(manifest.footprintDepthM).toBeCloseTo(FOOTPRINT.depthM, 1);
  expect(manifest.heightM).toBeCloseTo(HEIGHT_M, 2);
}

function listCodes(notices: { code: string }[]) {
  return notices.map(({ code }) => code);
}

describe.each([
  ['with names', createHouse()],
  ['without names', stripNames(createHouse())],
])('a house %s', (_label, house) => {
  test('needs no correction when it is already in the model frame', async () => {
    const manifest = await describeUpload(await createGlb(house));
    expectTrueSize(manifest);
    expect(manifest.corrections).toEqual([]);
  });

  test.each([
    ['mm', 1000],
    ['cm', 100],
    ['in', 1 / 0.0254],
    ['ft', 1 / 0.3048],
  ])('has the same size when exported in %s', async (unit, factor) => {
    const manifest = await describeUpload(await createGlb(house, createScale(factor)), {
      declaredFootprint: FOOTPRINT,
    });
    expectTrueSize(manifest);
    expect(manifest.unit).toBe(unit);
  });

  test.each([
    ['Z-up', Z_UP],
    ['rotated by 31.5°', createYaw(31.5)],
    ['5 km from the origin', new Matrix4().makeTranslation(5000, 120, -5000)],
    ['Z-up, rotated and offset', Z_UP.clone().multiply(createYaw(-20)).setPosition(900, 40, 7)],
    ['mirrored', new Matrix4().makeScale(-1, 1, 1)],
  ])('ends upright, square, centred and on the ground when it is %s', async (_case, matrix) => {
    const manifest = await describeUpload(await createGlb(house, matrix));
    expectTrueSize(manifest);
    expect(manifest.floors[0].elevationM).toBeCloseTo(FLOOR_ELEVATION_M, 2);
    expect(manifest.footprintPolygon).toHaveLength(4);
    for (const { x, z } of manifest.footprintPolygon) {
      expect(Math.abs(x)).toBeCloseTo(5, 1);
      expect(Math.abs(z)).toBeCloseTo(4, 1);
    }
  });

  test('loses its terrain and a tree that stands on it', async () => {
    const site = [createBox('', [-25, -2, -20], [25, 0, 20]), createBox('', [15, 0, 10], [18, 9, 13])];
    const manifest = await describeUpload(await createGlb([...house, ...site]));
    expectTrueSize(manifest);
    expect(listCodes(manifest.corrections)).toEqual(['terrainRemoved', 'strayPartsRemoved']);
  });

  test('loses a stray wall 130 m away', async () => {
    const manifest = await describeUpload(
      await createGlb([...house, createBox('Wall', [130, 0, 0], [134, 9, 0.2])]),
    );
    expectTrueSize(manifest);
    expect(listCodes(manifest.corrections)).toEqual(['strayPartsRemoved']);
  });
});

describe('unit', () => {
  test('follows the height of the doors when no footprint is declared', async () => {
    const manifest = await describeUpload(await createGlb(createHouse(), createScale(1 / 0.0254)));
    expect(manifest.unit).toBe('in');
  });

  test.each([100, 1 / 0.0254, 1 / 0.3048])(
    'is not guessed for a house without names scaled by %d',
    async (factor) => {
      await expect(
        describeUpload(await createGlb(stripNames(createHouse()), createScale(factor))),
      ).rejects.toMatchObject({
        code: 'unitUnknown',
        parameters: { width: expect.closeTo(10 * factor, 0) },
      });
    },
  );

  test('is refused, with the measured size, when none matches the declared footprint', async () => {
    const declaredFootprint = { widthM: 18, depthM: 15 };
    await expect(describeUpload(await createGlb(createHouse()), { declaredFootprint })).rejects.toMatchObject(
      {
        code: 'noUnitMatches',
        parameters: { width: 10, depth: 8 },
      },
    );
  });

  test('never stretches the house to a declared footprint that is close', async () => {
    const manifest = await describeUpload(await createGlb(createHouse()), {
      declaredFootprint: { widthM: 11.5, depthM: 9 },
    });
    expectTrueSize(manifest);
    expect(listCodes(manifest.warnings)).toEqual(['footprintMismatch']);
  });

  test('can be set by the caller', async () => {
    expectTrueSize(
      await describeUpload(await createGlb(stripNames(createHouse()), createScale(100)), { unit: 'cm' }),
    );
  });

  test('is refused when the caller sets one that gives an impossible size', async () => {
    await expect(describeUpload(await createGlb(createHouse()), { unit: 'mm' })).rejects.toMatchObject({
      code: 'implausibleSize',
    });
  });
});

describe('front side and ground level', () => {
  test('turns the side with the entrance to the front', async () => {
    const manifest = await describeUpload(await createGlb(createHouse(), createYaw(90)));
    expect(manifest.frontSide).toBe('+x');
    expectTrueSize(manifest);
  });

  test('swaps width and depth when the caller picks a side wall', async () => {
    const manifest = await describeUpload(await createGlb(createHouse()), { frontSide: '-x' });
    expect(manifest.footprintWidthM).toBeCloseTo(FOOTPRINT.depthM);
  });

  test('leaves footings below the ground', async () => {
    const footing = createBox('Footing', [-5, -1.2, -4], [5, 0, -3.6]);
    const manifest = await describeUpload(await createGlb([...createHouse(), footing]));
    expectTrueSize(manifest);
    expect(manifest.groundLevelM).toBeCloseTo(1.2);
  });

  test('uses the ground level that the caller sets', async () => {
    const manifest = await describeUpload(await createGlb(createHouse()), { groundLevelM: 0.25 });
    expect(manifest.floors[0].elevationM).toBeCloseTo(FLOOR_ELEVATION_M - 0.25);
  });
});
