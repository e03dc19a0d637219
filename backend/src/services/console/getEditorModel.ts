import type { Dependencies } from '../../dependencies.ts';
import { findConsoleCompany } from '../../repositories/console/consoleCompanyRepository.ts';
import { type ModelKey } from '../../repositories/console/editorModelRepository.ts';
import { findImport } from '../../repositories/console/modelImportRepository.ts';
import { listImages } from '../../repositories/imageRepository.ts';
import { findModelVersion } from '../../repositories/modelVersionRepository.ts';
import { listPublishingProblems } from '../../rules/publishing.ts';
import type { EditorModel } from '../../schemas/consoleModelSchemas.ts';
import { toModelImage, toModelVersion } from '../catalogFiles.ts';
import { runInTransaction } from '../runInTransaction.ts';
import { getModelRow } from './changeModel.ts';
import { getWorkingContent, listImageIds } from './modelContent.ts';

async function loadEditorModel(dependencies: Dependencies, key: ModelKey): Promise<EditorModel> {
  const { database, clock } = dependencies;
  const model = await getModelRow(dependencies, key);
  const content = getWorkingContent(model);
  const company = await findConsoleCompany(database, key.companyId, clock.now());
  const version = content.versionId ? await findModelVersion(database, content.versionId) : undefined;
  const latestImport = content.importId ? await findImport(database, content.importId) : undefined;
  const imageRows = await listImages(database, listImageIds(content));
  const images = imageRows.map((row) => ({ id: row.id, ...toModelImage(row) }));

  return {
    id: model.id,
    status: model.status,
    hasUnpublishedChanges: model.status !== 'draft' && model.draft !== null,
    takenDownReason: model.takenDownReason,
    specs: content.specs,
    images: content.imageIds.flatMap((imageId) => images.filter(({ id }) => id === imageId)),
    planImage: images.find(({ id }) => id === content.planImageId) ?? null,
    version: version ? toModelVersion(version) : null,
    latestImport: latestImport ?? null,
    problems: listPublishingProblems({
      specs: content.specs,
      imageCount: content.imageIds.length,
      manifest: version?.manifest ?? null,
      isImporting: latestImport?.status === 'queued' || latestImport?.status === 'running',
      isTakenDown: model.takenDownReason !== null,
      isCompanyListed: company?.standing === 'listed',
      regionCount: company?.regionCount ?? 0,
    }),
  };
}

/** Reads one snapshot, so that an import is never reported as finished without its version. */
export function getEditorModel(dependencies: Dependencies, key: ModelKey): Promise<EditorModel> {
  return runInTransaction(dependencies, (scoped) => loadEditorModel(scoped, key), 'repeatable read');
}
