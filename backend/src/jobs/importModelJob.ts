import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import type { ImportProgress } from '../modelImport/importModel.ts';
import { ModelImportError } from '../modelImport/ModelImportError.ts';
import { DEFAULT_PROCESS_LIMITS, runImportProcess } from '../modelImport/runImportProcess.ts';
import { saveDraft } from '../repositories/console/editorModelRepository.ts';
import {
  startImportAttempt,
  updateUnfinishedImport,
  type ModelImportRow,
} from '../repositories/console/modelImportRepository.ts';
import { findModelVersion } from '../repositories/modelVersionRepository.ts';
import type { ImportFailure } from '../schemas/consoleModelSchemas.ts';
import { changeModel } from '../services/console/changeModel.ts';
import { getWorkingContent } from '../services/console/modelContent.ts';
import { prefillSpecs } from '../services/console/prefillSpecs.ts';
import { getSourceKey } from '../services/console/sourceFiles.ts';
import { storeModelVersion } from '../services/storeModelVersion.ts';
import { createTemporaryName } from '../temporaryFiles.ts';
import type { Job } from './jobQueue.ts';

export const MAX_IMPORT_ATTEMPT_COUNT = 3;
const FILE_TRANSFER_ALLOWANCE_S = 60;

type StartedImport = ModelImportRow & { companyId: string };

/** The importer identifies some native CAD formats, such as Revit's, only by their extension. */
function getInputFileName({ fileName }: StartedImport): string {
  return `source${/\.\w+$/.exec(fileName)?.[0] ?? ''}`;
}

async function convertSource(
  { database, objectStore, logger }: Dependencies,
  { id, sourceId, options }: StartedImport,
  inputPath: string,
  outputDirectory: string,
): Promise<void> {
  await writeFile(inputPath, await objectStore.get(getSourceKey(sourceId)));

  // Chained, so that a slow update cannot overwrite a later one.
  let lastUpdate: Promise<unknown> = Promise.resolve();
  const onProgress = ({ step, fraction }: ImportProgress): void => {
    lastUpdate = lastUpdate
      .then(() => updateUnfinishedImport(database, id, { step, progress: fraction }))
      .catch((error: unknown) => logger.warn({ err: error, importId: id }, 'Import progress was not saved'));
  };
  await runImportProcess({ inputPath, outputDirectory, options, onProgress }).finally(() => lastUpdate);
}

/** The status, the version and the draft change in one transaction, so a crash changes none of them. */
async function attachVersion(
  dependencies: Dependencies,
  { id, modelId, companyId }: StartedImport,
  outputDirectory: string,
): Promise<void> {
  await changeModel(dependencies, { companyId, modelId }, async (model, scoped) => {
    const { database } = scoped;
    const isCurrent = await updateUnfinishedImport(database, id, { status: 'succeeded', progress: 1 });
    if (!isCurrent) return;

    const content = getWorkingContent(model);
    const previousVersion = content.versionId
      ? await findModelVersion(database, content.versionId)
      : undefined;
    const { manifest } = await storeModelVersion(scoped, { outputDirectory, modelId, id });
    const specs = prefillSpecs(content.specs, manifest, previousVersion?.manifest);
    await saveDraft(database, modelId, { ...content, specs, versionId: id });
  });
}

export const importModelJob: Job<{ importId: string }> = {
  name: 'import-model',
  // The run after the last attempt only records the failure, which a killed worker cannot do itself.
  options: {
    retryLimit: MAX_IMPORT_ATTEMPT_COUNT,
    expireInSeconds: DEFAULT_PROCESS_LIMITS.timeoutMs / 1000 + FILE_TRANSFER_ALLOWANCE_S,
  },

  async handle({ importId }, dependencies) {
    const recordFailure = async (error: ImportFailure): Promise<void> => {
      await updateUnfinishedImport(dependencies.database, importId, { status: 'failed', error });
    };
    const modelImport = await startImportAttempt(dependencies.database, importId);
    if (!modelImport) return;
    if (modelImport.attemptCount > MAX_IMPORT_ATTEMPT_COUNT)
      return recordFailure({ code: 'internalError', parameters: {} });

    const workDirectory = await mkdtemp(path.join(tmpdir(), createTemporaryName()));
    const inputPath = path.join(workDirectory, getInputFileName(modelImport));
    const outputDirectory = path.join(workDirectory, 'output');
    try {
      await convertSource(dependencies, modelImport, inputPath, outputDirectory);
      await attachVersion(dependencies, modelImport, outputDirectory);
    } catch (error) {
      if (error instanceof ModelImportError) {
        if (error.code === 'internalError')
          dependencies.logger.error({ err: error, importId }, 'Importer failed');
        return await recordFailure({ code: error.code, parameters: error.parameters });
      }
      const isModelDeleted = error instanceof ApiError && error.status === 404;
      if (!isModelDeleted) throw error;
    } finally {
      await rm(workDirectory, { recursive: true, force: true });
    }
  },
};
