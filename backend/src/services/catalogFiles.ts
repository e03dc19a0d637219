import type { ModelVersionRow } from '../repositories/modelVersionRepository.ts';
import { SHADE_FILE_NAME } from '../rules/houseShade.ts';
import type { ModelImage, ModelVersion } from '../schemas/modelSchemas.ts';

// A catalog file's URL is its storage key under /files.

export function getImageDirectoryKey(imageId: string): string {
  return `images/${imageId}`;
}

export function getVersionDirectoryKey(versionId: string): string {
  return `versions/${versionId}`;
}

export function getImageUrl(imageId: string, size: 'full' | 'thumbnail'): string {
  return `/files/${getImageDirectoryKey(imageId)}/${size}.webp`;
}

export function getLogoUrl(logoImageId: string | null): string | null {
  return logoImageId && getImageUrl(logoImageId, 'thumbnail');
}

export function toModelImage({ id, blurhash }: { id: string; blurhash: string }): ModelImage {
  return { url: getImageUrl(id, 'full'), thumbnailUrl: getImageUrl(id, 'thumbnail'), blurhash };
}

export function toModelVersion({
  id,
  manifest,
  fileSizeBytes,
}: Pick<ModelVersionRow, 'id' | 'manifest' | 'fileSizeBytes'>): ModelVersion {
  const directoryUrl = `/files/${getVersionDirectoryKey(id)}`;
  return {
    id,
    modelFileUrl: `${directoryUrl}/model.glb`,
    glassFileUrl: manifest.hasGlass ? `${directoryUrl}/glass.glb` : null,
    shadeFileUrl: `${directoryUrl}/${SHADE_FILE_NAME}`,
    planImageUrls: manifest.floors.map((_floor, floorIndex) => `${directoryUrl}/plan-${floorIndex}.png`),
    fileSizeBytes,
    manifest,
  };
}
