import { readdir } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importModel } from '../../../src/modelImport/importModel.ts';
import { ModelImportError } from '../../../src/modelImport/ModelImportError.ts';
import { listFileMutations } from '../../support/fileMutations.ts';
import { FUZZ_SCALE, FUZZ_SEED } from '../../support/fuzzSettings.ts';
import { writeUpload } from '../../support/houseFixtures.ts';

const RUN_COUNT = 10;

async function importMutatedFile(content: Buffer) {
  const inputPath = await writeUpload(content, 'upload');
  const directory = path.dirname(inputPath);
  try {
    await importModel({ inputPath, outputDirectory: path.join(directory, 'output') });
  } catch (error) {
    if (!(error instanceof ModelImportError)) throw error;
    expect(await readdir(directory)).toEqual(['upload']);
    return;
  }
  const expectedFileNames = ['manifest.json', 'model.glb', 'model.glb.gz', 'plan-0.png'];
  expect(await readdir(path.join(directory, 'output'))).toEqual(expect.arrayContaining(expectedFileNames));
}

test.for(await listFileMutations())(
  'a file with mutated $name is imported whole, or refused with a cause and no output',
  { timeout: 120_000 * FUZZ_SCALE },
  ({ content }) =>
    fc.assert(fc.asyncProperty(content, importMutatedFile), {
      seed: FUZZ_SEED,
      numRuns: RUN_COUNT * FUZZ_SCALE,
      endOnFailure: true,
    }),
);
