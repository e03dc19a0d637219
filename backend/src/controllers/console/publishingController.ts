import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import {
  deleteDraft,
  replaceModelImages,
  saveDraft,
  updateModel,
  type EditorModelRow,
} from '../../repositories/console/editorModelRepository.ts';
import type { EditorModel } from '../../schemas/consoleModelSchemas.ts';
import { changeModel } from '../../services/console/changeModel.ts';
import { checkPriceDate } from '../../services/console/checkPriceDate.ts';
import { getWorkingContent, toPublishedColumns } from '../../services/console/modelContent.ts';
import { getModelKey, readEditorModel, type ModelRequest } from './modelRequest.ts';

function checkWasPublished({ status }: EditorModelRow): void {
  if (status === 'draft') throw new ApiError(409, 'modelNotPublished', 'The model has never been published');
}

export async function publishModel(request: ModelRequest, dependencies: Dependencies): Promise<EditorModel> {
  await changeModel(dependencies, getModelKey(request), async (model, scoped) => {
    const { problems, version } = await readEditorModel(request, scoped);
    if (problems.length > 0 || !version) {
      throw new ApiError(422, 'notReadyToPublish', `The model cannot be published: ${problems.join(', ')}`);
    }
    const content = getWorkingContent(model);
    await replaceModelImages(scoped.database, model.id, content.imageIds);
    await updateModel(scoped.database, model.id, toPublishedColumns(content, version.manifest));
    await deleteDraft(scoped.database, model.id);
  });
  return readEditorModel(request, dependencies);
}

export async function archiveModel(request: ModelRequest, dependencies: Dependencies): Promise<EditorModel> {
  await changeModel(dependencies, getModelKey(request), async (model, { database }) => {
    checkWasPublished(model);
    await updateModel(database, model.id, { status: 'archived' });
  });
  return readEditorModel(request, dependencies);
}

/** Dates the published price anew without publishing the draft. */
export async function confirmPrice(
  request: ModelRequest & { body: { priceDate: string } },
  dependencies: Dependencies,
): Promise<EditorModel> {
  const { priceDate } = request.body;
  checkPriceDate(priceDate, dependencies.clock.now());
  await changeModel(dependencies, getModelKey(request), async (model, { database }) => {
    checkWasPublished(model);
    await updateModel(database, model.id, { priceDate });

    // Otherwise publishing the draft would bring the old date back.
    const { draft } = model;
    if (draft?.specs.priceDate === model.priceDate) {
      await saveDraft(database, model.id, { ...draft, specs: { ...draft.specs, priceDate } });
    }
  });
  return readEditorModel(request, dependencies);
}
