import { execFile } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { importModel } from '../../../src/modelImport/importModel.ts';
import { DEFAULT_PROCESS_LIMITS, runImportProcess } from '../../../src/modelImport/runImportProcess.ts';
import {
  createGlb,
  createHouse,
  createTemporaryDirectory,
  writeUpload,
} from '../../support/houseFixtures.ts';

async function createRequest(floorCount = 1) {
  return {
    inputPath: await writeUpload(await createGlb(createHouse(floorCount))),
    outputDirectory: await createTemporaryDirectory(),
  };
}

describe('importModel', () => {
  test('replaces the files of the previous version', async () => {
    const { outputDirectory, inputPath } = await createRequest(2);
    await importModel({ inputPath, outputDirectory });
    await importModel({ ...(await createRequest(1)), outputDirectory });
    expect((await readdir(outputDirectory)).sort()).toEqual([
      'glass.glb',
      'glass.glb.gz',
      'manifest.json',
      'model.glb',
      'model.glb.gz',
      'plan-0.png',
      'shade.json',
      'shade.json.gz',
    ]);
  });

  test('leaves the previous version in place when it refuses a file', async () => {
    const request = await createRequest();
    const manifest = await importModel(request);
    await expect(importModel({ ...request, inputPath: await writeUpload('glTF') })).rejects.toThrow(
      'damaged',
    );
    expect(JSON.parse(await readFile(join(request.outputDirectory, 'manifest.json'), 'utf8'))).toEqual(
      manifest,
    );
  });

  test('draws the walls of the plan where planBounds puts them', async () => {
    const request = await createRequest();
    const { minX, minZ, maxX } = (await importModel(request)).floors[0].planBounds;
    const plan = sharp(join(request.outputDirectory, 'plan-0.png')).greyscale().raw();
    const { data, info } = await plan.toBuffer({ resolveWithObject: true });
    const toPixels = (distanceM: number) => Math.round((distanceM * info.width) / (maxX - minX));
    const isDarkInFrontWall = (x: number) =>
      data[toPixels(3.95 - minZ) * info.width + toPixels(x - minX)] < 100;
    expect(info.width).toBe(2048);
    expect([-4, -2, 2].map(isDarkInFrontWall)).toEqual([true, false, false]);
  });
});

describe('runImportProcess', { timeout: 180_000 }, () => {
  test('reports progress and returns the manifest', async () => {
    const fractions: number[] = [];
    const manifest = await runImportProcess({
      ...(await createRequest()),
      onProgress: ({ fraction }) => fractions.push(fraction),
    });
    expect(manifest.footprintWidthM).toBe(10);
    expect(fractions).toEqual([0, 0.3, 0.55, 0.65, 0.95, 1]);
  });

  test('passes a refusal on with its code and parameters', async () => {
    const request = { ...(await createRequest()), inputPath: await writeUpload('binary data', 'house.rvt') };
    await expect(runImportProcess(request)).rejects.toMatchObject({
      name: 'ModelImportError',
      code: 'nativeFormat',
      parameters: { application: 'Revit' },
    });
  });

  test('stops at the time limit', async () => {
    const limits = { ...DEFAULT_PROCESS_LIMITS, timeoutMs: 1 };
    await expect(runImportProcess(await createRequest(), limits)).rejects.toMatchObject({ code: 'timeout' });
  });

  test('stops at the memory limit', async () => {
    const limits = { ...DEFAULT_PROCESS_LIMITS, memoryLimitMb: 90 };
    await expect(runImportProcess(await createRequest(), limits)).rejects.toMatchObject({
      code: 'outOfMemory',
    });
  });
});

test('exits the command with status 1 and the cause for a refused file', { timeout: 180_000 }, async () => {
  const commandArguments = [
    await writeUpload('plain text'),
    '--output-directory',
    await createTemporaryDirectory(),
  ];
  await expect(
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/modelImport/cli.ts', ...commandArguments]),
  ).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('unsupportedFormat') });
});
