import type { Document, Material, Texture, TextureInfo, vec4 } from '@gltf-transform/core';
import type { PBRSpecularGlossiness, Transmission } from '@gltf-transform/extensions';
import type { Warning } from '../manifestSchema.ts';
import type { SourceMaterial, SourceTexture } from '../sourceModel.ts';
import { readTexture } from './readTexture.ts';

const TRANSMISSIVE_OPACITY = 0.3;

interface BaseColor {
  factor: vec4;
  texture: Texture | null;
  textureInfo: TextureInfo | null;
}

export function getBaseColor(material: Material): BaseColor {
  const legacy = material.getExtension<PBRSpecularGlossiness>('KHR_materials_pbrSpecularGlossiness');
  if (legacy) {
    return {
      factor: legacy.getDiffuseFactor(),
      texture: legacy.getDiffuseTexture(),
      textureInfo: legacy.getDiffuseTextureInfo(),
    };
  }
  return {
    factor: material.getBaseColorFactor(),
    texture: material.getBaseColorTexture(),
    textureInfo: material.getBaseColorTextureInfo(),
  };
}

function convertMaterial(material: Material, texture: SourceTexture | null): SourceMaterial {
  const [red, green, blue, alpha] = getBaseColor(material).factor;
  const transmission = material.getExtension<Transmission>('KHR_materials_transmission');
  const blendOpacity = material.getAlphaMode() === 'BLEND' ? alpha : 1;
  return {
    color: [red, green, blue],
    opacity: transmission && transmission.getTransmissionFactor() > 0.5 ? TRANSMISSIVE_OPACITY : blendOpacity,
    texture,
    isMasked: texture !== null && material.getAlphaMode() !== 'OPAQUE',
    needsRepair: material.getMetallicFactor() > 0.5 || !material.getDoubleSided(),
  };
}

/** Keeps each material's base colour and opacity; AR lighting makes no use of the other channels. */
export async function readGltfMaterials(
  document: Document,
): Promise<{ materials: Map<Material, SourceMaterial>; warnings: Warning[] }> {
  const textures = new Map<Texture, SourceTexture | null>();
  const materials = new Map<Material, SourceMaterial>();
  const warnings: Warning[] = [];
  for (const material of document.getRoot().listMaterials()) {
    const { texture } = getBaseColor(material);
    if (texture && !textures.has(texture)) {
      const textureName =
        texture.getURI() || texture.getName() || material.getName() || `#${textures.size + 1}`;
      textures.set(texture, await readTexture(textureName, texture.getImage()));
      if (!textures.get(texture)) warnings.push({ code: 'textureNotDecoded', parameters: { textureName } });
    }
    materials.set(material, convertMaterial(material, (texture && textures.get(texture)) ?? null));
  }
  return { materials, warnings };
}
