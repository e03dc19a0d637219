import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Dependencies } from '../dependencies.ts';
import { manifestSchema } from '../modelImport/manifestSchema.ts';
import { insertModelVersion } from '../repositories/modelVersionRepository.ts';
import { SHADE_FILE_NAME } from '../rules/houseShade.ts';
import type { ModelVersion } from '../schemas/modelSchemas.ts';
import { getVersionDirectoryKey, toModelVersion } from './catalogFiles.ts';

/** Names from the source file can hold a NUL character or half of an emoji, both of which jsonb refuses. */
function removeUnstorableCharacters(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/[\0\p{Surrogate}]/gu, '') : value;
}

/** Stores the output of an import. The row is written last, so that a version never lacks a file. */
export async function storeModelVersion(
  { database, objectStore }: Pick<Dependencies, 'database' | 'objectStore'>,
  { outputDirectory, modelId, id = randomUUID() }: { outputDirectory: string; modelId: string; id?: string },
): Promise<ModelVersion> {
  const resolveFile = (fileName: string): string => path.join(outputDirectory, fileName);
  const manifestJson = await readFile(resolveFile('manifest.json'), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(manifestJson, removeUnstorableCharacters));

  const glbFileNames = manifest.hasGlass ? ['model.glb', 'glass.glb'] : ['model.glb'];
  const gzippedFileNames = [...glbFileNames, SHADE_FILE_NAME];
  const planFileNames = manifest.floors.map((_floor, floorIndex) => `plan-${floorIndex}.png`);
  for (const fileName of [...gzippedFileNames.map((name) => `${name}.gz`), ...planFileNames]) {
    await objectStore.put(`${getVersionDirectoryKey(id)}/${fileName}`, await readFile(resolveFile(fileName)));
  }

  let fileSizeBytes = 0;
  for (const fileName of gzippedFileNames) fileSizeBytes += (await stat(resolveFile(fileName))).size;
  return toModelVersion(await insertModelVersion(database, { id, modelId, manifest, fileSizeBytes }));
}
