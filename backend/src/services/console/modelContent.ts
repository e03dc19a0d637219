import type { Updateable } from 'kysely';
import type { HouseModels } from '../../db/schema.generated.ts';
import { STAGES, type ModelManifest } from '../../modelImport/manifestSchema.ts';
import type { EditorModelRow } from '../../repositories/console/editorModelRepository.ts';
import type { ModelContent } from '../../schemas/consoleModelSchemas.ts';

export function getPublishedContent(model: EditorModelRow): ModelContent {
  return {
    specs: {
      name: model.name,
      description: model.description,
      areaM2: model.areaM2,
      bedrooms: model.bedrooms,
      bathrooms: model.bathrooms,
      floors: model.floors,
      footprintWidthM: model.footprintWidthM,
      footprintDepthM: model.footprintDepthM,
      roofType: model.roofType,
      eaveDepthM: model.eaveDepthM,
      price: model.price,
      currency: model.currency,
      priceScope: model.priceScope,
      priceDate: model.priceDate,
      stageNames: Object.fromEntries(model.stages.map(({ meshGroup, name }) => [meshGroup, name])),
    },
    imageIds: model.imageIds,
    planImageId: model.planImageId,
    versionId: model.versionId,
    importId: model.versionId,
  };
}

/** What the editor shows: the draft, or else the published values. */
export function getWorkingContent(model: EditorModelRow): ModelContent {
  return model.draft ?? getPublishedContent(model);
}

export function listImageIds({ imageIds, planImageId }: ModelContent): string[] {
  return planImageId ? [...imageIds, planImageId] : imageIds;
}

export function toPublishedColumns(content: ModelContent, manifest: ModelManifest): Updateable<HouseModels> {
  const { stageNames, ...specs } = content.specs;
  // The declared sides may be in either order; buyers get them along the axes of the 3D model.
  const isSwapped =
    specs.footprintWidthM! > specs.footprintDepthM! !== manifest.footprintWidthM > manifest.footprintDepthM;
  return {
    ...specs,
    ...(isSwapped && { footprintWidthM: specs.footprintDepthM, footprintDepthM: specs.footprintWidthM }),
    stages: JSON.stringify(STAGES.map((meshGroup) => ({ meshGroup, name: stageNames[meshGroup] ?? '' }))),
    planImageId: content.planImageId,
    versionId: content.versionId,
    status: 'published',
  };
}
