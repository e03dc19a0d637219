import type { Dependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/apiError.ts';
import { deleteFilesJob } from '../../jobs/deleteFilesJob.ts';
import {
  listEditorModels,
  lockModel,
  saveDraft,
  type EditorModelRow,
  type ModelKey,
} from '../../repositories/console/editorModelRepository.ts';
import { deleteUnusedImports, listImports } from '../../repositories/console/modelImportRepository.ts';
import { deleteImages } from '../../repositories/imageRepository.ts';
import type { ModelContent } from '../../schemas/consoleModelSchemas.ts';
import { getImageDirectoryKey, getVersionDirectoryKey } from '../catalogFiles.ts';
import { runInTransaction } from '../runInTransaction.ts';
import { getPublishedContent, getWorkingContent, listImageIds } from './modelContent.ts';
import { getSourceDirectoryKey } from './sourceFiles.ts';

export async function getModelRow(
  { database }: Dependencies,
  { companyId, modelId }: ModelKey,
): Promise<EditorModelRow> {
  const [model] = await listEditorModels(database, companyId, modelId);
  if (!model) throw createNotFoundError('Model');
  return model;
}

function listUsedImageIds(model: EditorModelRow): string[] {
  return [getPublishedContent(model), getWorkingContent(model)].flatMap(listImageIds);
}

async function deleteUnusedFiles(
  { database, jobQueue }: Dependencies,
  before: EditorModelRow,
  after: EditorModelRow,
): Promise<void> {
  const usedImageIds = listUsedImageIds(after);
  const unusedImageIds = listUsedImageIds(before).filter((imageId) => !usedImageIds.includes(imageId));
  await deleteImages(database, unusedImageIds);

  const { versionId, importId } = getWorkingContent(after);
  const keptIds = [versionId, importId, after.versionId].filter((id) => id !== null);
  const deletedImports = await deleteUnusedImports(database, after.id, keptIds);
  const usedSourceIds = (await listImports(database, after.id)).map(({ sourceId }) => sourceId);

  const directoryKeys = [
    ...unusedImageIds.map(getImageDirectoryKey),
    ...deletedImports.map(({ id }) => getVersionDirectoryKey(id)),
    ...deletedImports
      .filter(({ sourceId }) => !usedSourceIds.includes(sourceId))
      .map(({ sourceId }) => getSourceDirectoryKey(sourceId)),
  ];
  if (directoryKeys.length > 0) await jobQueue.enqueue(database, deleteFilesJob, { directoryKeys });
}

/**
 * Runs `change` in a transaction that holds the model's lock, then deletes the images, versions and
 * source files that neither the draft nor the published model uses any longer.
 */
export function changeModel(
  dependencies: Dependencies,
  key: ModelKey,
  change: (model: EditorModelRow, scoped: Dependencies) => Promise<void>,
): Promise<void> {
  return runInTransaction(dependencies, async (scoped) => {
    await lockModel(scoped.database, key);
    const model = await getModelRow(scoped, key);
    await change(model, scoped);
    await deleteUnusedFiles(scoped, model, await getModelRow(scoped, key));
  });
}

/** Merges the result of `getChanges` into the draft. Buyers see nothing of it until it is published. */
export function editDraft(
  dependencies: Dependencies,
  key: ModelKey,
  getChanges: (
    content: ModelContent,
    scoped: Dependencies,
  ) => Partial<ModelContent> | Promise<Partial<ModelContent>>,
): Promise<void> {
  return changeModel(dependencies, key, async (model, scoped) => {
    const content = getWorkingContent(model);
    await saveDraft(scoped.database, model.id, { ...content, ...(await getChanges(content, scoped)) });
  });
}
