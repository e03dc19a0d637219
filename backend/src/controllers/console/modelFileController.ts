import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { findImport } from '../../repositories/console/modelImportRepository.ts';
import type { EditorModel, ModelAdjustments, UploadLink } from '../../schemas/consoleModelSchemas.ts';
import { editDraft } from '../../services/console/changeModel.ts';
import { importUploadedFile, queueImport } from '../../services/console/queueImport.ts';
import { issueUploadLink } from '../../services/console/uploadLinks.ts';
import { getModelKey, readEditorModel, type ModelRequest } from './modelRequest.ts';

export async function uploadModelFile(
  request: ModelRequest & { file: UploadedFile; body: { fileName?: string } },
  dependencies: Dependencies,
): Promise<EditorModel> {
  const { file, body } = request;
  await importUploadedFile(dependencies, getModelKey(request), {
    ...file,
    originalName: body.fileName ?? file.originalName,
  });
  return readEditorModel(request, dependencies);
}

export async function reimportModelFile(
  request: ModelRequest & { body: ModelAdjustments },
  dependencies: Dependencies,
): Promise<EditorModel> {
  await editDraft(dependencies, getModelKey(request), async ({ importId, specs }, scoped) => {
    const latestImport = importId && (await findImport(scoped.database, importId));
    if (!latestImport) throw new ApiError(409, 'sourceFileMissing', 'The model has no stored source file');
    return { importId: await queueImport(scoped, { ...latestImport, options: request.body }, specs) };
  });
  return readEditorModel(request, dependencies);
}

export async function dismissImport(request: ModelRequest, dependencies: Dependencies): Promise<EditorModel> {
  await editDraft(dependencies, getModelKey(request), ({ versionId }) => ({ importId: versionId }));
  return readEditorModel(request, dependencies);
}

export function createUploadLink(request: ModelRequest, dependencies: Dependencies): Promise<UploadLink> {
  return issueUploadLink(dependencies, getModelKey(request), request.caller.id);
}
