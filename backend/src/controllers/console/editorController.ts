import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/apiError.ts';
import type { CompanyMember } from '../../middleware/permissions.ts';
import {
  deleteDraft,
  deleteModel,
  insertEmptyModel,
  isUntouched,
  listEditorModels,
} from '../../repositories/console/editorModelRepository.ts';
import { MAX_MODEL_COUNT } from '../../rules/console.ts';
import type { ConsoleModelSummary, EditorModel, ModelSpecs } from '../../schemas/consoleModelSchemas.ts';
import { getImageUrl } from '../../services/catalogFiles.ts';
import { changeCompany } from '../../services/console/changeCompany.ts';
import { changeModel, editDraft } from '../../services/console/changeModel.ts';
import { checkPriceDate } from '../../services/console/checkPriceDate.ts';
import { getEditorModel } from '../../services/console/getEditorModel.ts';
import { getPublishedContent, getWorkingContent } from '../../services/console/modelContent.ts';
import { runInTransaction } from '../../services/runInTransaction.ts';
import { DAY_MS } from '../../time.ts';
import { getModelKey, readEditorModel, type ModelRequest } from './modelRequest.ts';

const UNTOUCHED_DRAFT_LIFETIME_MS = DAY_MS;

export async function listCompanyModels(
  { caller }: { caller: CompanyMember },
  { database }: Dependencies,
): Promise<{ items: ConsoleModelSummary[] }> {
  const models = await listEditorModels(database, caller.companyId);
  return {
    items: models
      .filter((model) => !isUntouched(model))
      .map((model) => {
        const { specs, imageIds } =
          model.status === 'draft' ? getWorkingContent(model) : getPublishedContent(model);
        return {
          ...model,
          ...specs,
          hasUnpublishedChanges: model.status !== 'draft' && model.draft !== null,
          thumbnailUrl: imageIds.length > 0 ? getImageUrl(imageIds[0], 'thumbnail') : null,
        };
      }),
  };
}

/** The draft starts with the currency of the company's newest model. */
export function createDraft(
  { caller: { companyId } }: { caller: CompanyMember },
  dependencies: Dependencies,
): Promise<EditorModel> {
  return changeCompany(dependencies, companyId, async (_company, scoped) => {
    const { database, clock } = scoped;
    const models = await listEditorModels(database, companyId);
    const staleBefore = new Date(clock.now().getTime() - UNTOUCHED_DRAFT_LIFETIME_MS);
    const staleModels = models.filter((model) => isUntouched(model) && model.createdAt < staleBefore);
    for (const { id } of staleModels) await deleteModel(database, id);

    if (models.length - staleModels.length >= MAX_MODEL_COUNT) {
      throw new ApiError(409, 'tooManyModels', `A company can have at most ${MAX_MODEL_COUNT} models`);
    }
    const currency = models.find((model) => model.currency !== null)?.currency ?? null;
    const modelId = await insertEmptyModel(database, companyId, currency);
    return getEditorModel(scoped, { companyId, modelId });
  });
}

export async function updateSpecs(
  request: ModelRequest & { body: Partial<ModelSpecs> },
  dependencies: Dependencies,
): Promise<EditorModel> {
  const { body } = request;
  if (body.priceDate) checkPriceDate(body.priceDate, dependencies.clock.now());
  await editDraft(dependencies, getModelKey(request), ({ specs }) => ({ specs: { ...specs, ...body } }));
  return readEditorModel(request, dependencies);
}

export async function discardChanges(
  request: ModelRequest,
  dependencies: Dependencies,
): Promise<EditorModel> {
  await changeModel(dependencies, getModelKey(request), (model, { database }) =>
    deleteDraft(database, model.id),
  );
  return readEditorModel(request, dependencies);
}

/** A model that was published once can only be archived, because buyers' projects refer to it. */
export function deleteDraftModel(request: ModelRequest, dependencies: Dependencies): Promise<void> {
  return runInTransaction(dependencies, async (scoped) => {
    const { id, status } = await discardChanges(request, scoped);
    if (status !== 'draft')
      throw new ApiError(409, 'modelWasPublished', `status must be draft; it is ${status}`);
    await deleteModel(scoped.database, id);
  });
}
