import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { importModel } from '../../../src/modelImport/importModel.ts';
import type { ImportOptions } from '../../../src/modelImport/manifestSchema.ts';
import { MAX_SHADE_GZIP_BYTES } from '../../../src/modelImport/shade/buildShadeFiles.ts';
import { AZIMUTH_STEP_DEG, type HouseShade } from '../../../src/rules/houseShade.ts';
import { getRectangleCorners } from '../../../src/rules/pool.ts';
import {
  createBox,
  createGlb,
  createHouse,
  createTemporaryDirectory,
  type Solid,
  writeUpload,
} from '../../support/houseFixtures.ts';

const FRONT_AZIMUTH_INDEX = 180 / AZIMUTH_STEP_DEG;
const LOW_ALTITUDE_DEG = 10;
const ZENITH_DEG = 90;

function createTerrace(centerZ: number) {
  return getRectangleCorners(4, 2).map(({ x, z }) => ({ x, z: z + centerZ }));
}

async function importShade(extraSolids: Solid[], options: ImportOptions) {
  const outputDirectory = await createTemporaryDirectory();
  const inputPath = await writeUpload(await createGlb([...createHouse(), ...extraSolids]));
  await importModel({
    inputPath,
    outputDirectory,
    options: { unit: 'm', upAxis: 'y', frontSide: '+z', ...options },
  });
  const shadePath = join(outputDirectory, 'shade.json');
  const shade = JSON.parse(await readFile(shadePath, 'utf8')) as HouseShade;
  return { ...shade, gzipBytes: (await stat(`${shadePath}.gz`)).size };
}

describe('the shade file', () => {
  test('has no sky table for a house without a terrace', async () => {
    expect((await importShade([], { terracePolygon: null })).terraceSky).toBeNull();
  });

  test.each([
    ['in front of the house', 6, 100],
    ['behind the house', -6, 0],
  ])('follows a terrace that is drawn %s', async (_name, centerZ, expectedPercent) => {
    const { terraceSky } = await importShade([], { terracePolygon: createTerrace(centerZ) });
    expect(terraceSky?.[FRONT_AZIMUTH_INDEX][LOW_ALTITUDE_DEG]).toBe(expectedPercent);
  });

  test.each([
    ['Roof', false, 0],
    ['Roof', true, 100],
    ['Furniture', false, 100],
  ])(
    'under a canopy named %s with isGlass %s sees %d percent of the zenith',
    async (name, isGlass, expectedPercent) => {
      const canopy = { ...createBox(name, [-3, 2.5, 4], [3, 2.6, 8]), isGlass };
      const { terraceSky } = await importShade([canopy], { terracePolygon: createTerrace(6) });
      expect(terraceSky?.[0][ZENITH_DEG]).toBe(expectedPercent);
    },
  );

  test('stays within its size limit', async () => {
    const { gzipBytes } = await importShade([], { terracePolygon: createTerrace(6) });
    expect(gzipBytes).toBeLessThan(MAX_SHADE_GZIP_BYTES);
  });
});
