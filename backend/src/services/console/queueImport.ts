import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Dependencies } from '../../dependencies.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { importModelJob } from '../../jobs/importModelJob.ts';
import type { ModelKey } from '../../repositories/console/editorModelRepository.ts';
import { insertImport, type ModelImportRow } from '../../repositories/console/modelImportRepository.ts';
import type { ModelSpecs } from '../../schemas/consoleModelSchemas.ts';
import { editDraft, getModelRow } from './changeModel.ts';
import { getSourceDirectoryKey, getSourceKey } from './sourceFiles.ts';

const MAX_FILE_NAME_LENGTH = 120;

/** Records an import and enqueues its job, in the transaction of `editDraft`. Returns the import's id. */
export async function queueImport(
  { database, jobQueue }: Dependencies,
  {
    modelId,
    sourceId,
    fileName,
    options,
  }: Pick<ModelImportRow, 'modelId' | 'sourceId' | 'fileName' | 'options'>,
  { footprintWidthM: widthM, footprintDepthM: depthM }: ModelSpecs,
): Promise<string> {
  const declaredFootprint = widthM && depthM ? { widthM, depthM } : undefined;
  const { id } = await insertImport(database, {
    modelId,
    sourceId,
    fileName,
    options: { ...options, declaredFootprint },
  });
  await jobQueue.enqueue(database, importModelJob, { importId: id });
  return id;
}

/** Stores an uploaded 3D file and imports it. An import that is still running is abandoned. */
export async function importUploadedFile(
  dependencies: Dependencies,
  key: ModelKey,
  file: UploadedFile,
): Promise<void> {
  const { objectStore } = dependencies;
  await getModelRow(dependencies, key);
  const sourceId = randomUUID();
  await objectStore.put(getSourceKey(sourceId), createReadStream(file.path));

  const source = {
    modelId: key.modelId,
    sourceId,
    fileName: file.originalName.slice(-MAX_FILE_NAME_LENGTH),
    options: {},
  };
  try {
    await editDraft(dependencies, key, async ({ specs }, scoped) => ({
      importId: await queueImport(scoped, source, specs),
    }));
  } catch (error) {
    await objectStore.deleteDirectory(getSourceDirectoryKey(sourceId));
    throw error;
  }
}
