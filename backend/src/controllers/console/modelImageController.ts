import type { Dependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/apiError.ts';
import type { UploadedFile } from '../../http/upload.ts';
import { MAX_MODEL_IMAGE_COUNT } from '../../rules/console.ts';
import type { EditorModel } from '../../schemas/consoleModelSchemas.ts';
import { editDraft } from '../../services/console/changeModel.ts';
import { storeImage } from '../../services/storeImage.ts';
import { getModelKey, readEditorModel, type ModelRequest } from './modelRequest.ts';

type UploadRequest = ModelRequest & { file: UploadedFile };
type ImageRequest = ModelRequest & { params: { imageId: string } };

async function storeUploadedImage(
  { caller, file }: UploadRequest,
  dependencies: Dependencies,
): Promise<string> {
  return (await storeImage(dependencies, { source: file.path, companyId: caller.companyId })).id;
}

function removeImageId(imageIds: string[], imageId: string): string[] {
  if (!imageIds.includes(imageId)) throw createNotFoundError('Image');
  return imageIds.filter((id) => id !== imageId);
}

export async function addModelImage(
  request: UploadRequest,
  dependencies: Dependencies,
): Promise<EditorModel> {
  await editDraft(dependencies, getModelKey(request), async ({ imageIds }, scoped) => {
    if (imageIds.length >= MAX_MODEL_IMAGE_COUNT) {
      throw new ApiError(409, 'tooManyImages', `A model can have at most ${MAX_MODEL_IMAGE_COUNT} images`);
    }
    return { imageIds: [...imageIds, await storeUploadedImage(request, scoped)] };
  });
  return readEditorModel(request, dependencies);
}

export async function removeModelImage(
  request: ImageRequest,
  dependencies: Dependencies,
): Promise<EditorModel> {
  await editDraft(dependencies, getModelKey(request), ({ imageIds }) => ({
    imageIds: removeImageId(imageIds, request.params.imageId),
  }));
  return readEditorModel(request, dependencies);
}

export async function setCoverImage(request: ImageRequest, dependencies: Dependencies): Promise<EditorModel> {
  const { imageId } = request.params;
  await editDraft(dependencies, getModelKey(request), ({ imageIds }) => ({
    imageIds: [imageId, ...removeImageId(imageIds, imageId)],
  }));
  return readEditorModel(request, dependencies);
}

export async function uploadPlan(request: UploadRequest, dependencies: Dependencies): Promise<EditorModel> {
  await editDraft(dependencies, getModelKey(request), async (_content, scoped) => ({
    planImageId: await storeUploadedImage(request, scoped),
  }));
  return readEditorModel(request, dependencies);
}

export async function removePlan(request: ModelRequest, dependencies: Dependencies): Promise<EditorModel> {
  await editDraft(dependencies, getModelKey(request), () => ({ planImageId: null }));
  return readEditorModel(request, dependencies);
}
