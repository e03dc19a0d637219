import { type Accessor, Document, type Material, type Mesh, NodeIO } from '@gltf-transform/core';
import sharp from 'sharp';
import { Color } from 'three';
import { buildHouse } from './buildHouse.ts';
import type { HouseDesign } from './houseDesign.ts';
import { DEFAULT_ROUGHNESS, type MaterialName, MATERIALS } from './materials.ts';
import { generateTexture, TEXTURE_SIZE_PX, type TextureName } from './textures.ts';

const jpegByTextureName = new Map<TextureName, Buffer>();

async function getTextureJpeg(name: TextureName): Promise<Buffer> {
  const raw = { width: TEXTURE_SIZE_PX, height: TEXTURE_SIZE_PX, channels: 3 } as const;
  const jpeg =
    jpegByTextureName.get(name) ??
    (await sharp(generateTexture(name), { raw }).jpeg({ quality: 85 }).toBuffer());
  jpegByTextureName.set(name, jpeg);
  return jpeg;
}

async function createMaterial(document: Document, name: MaterialName): Promise<Material> {
  const { color, texture, roughness = DEFAULT_ROUGHNESS, opacity = 1 } = MATERIALS[name];
  const { r, g, b } = new Color(color);
  const material = document
    .createMaterial(name)
    .setBaseColorFactor([r, g, b, opacity])
    .setAlphaMode(opacity < 1 ? 'BLEND' : 'OPAQUE')
    .setRoughnessFactor(roughness)
    .setMetallicFactor(0);
  if (!texture) return material;
  const image = await getTextureJpeg(texture);
  return material.setBaseColorTexture(
    document.createTexture(texture).setMimeType('image/jpeg').setImage(image),
  );
}

/** Writes the house as a company would export it: one named node per kind of building element. */
export async function writeHouseGlb(design: HouseDesign, outputPath: string): Promise<void> {
  const document = new Document();
  const buffer = document.createBuffer();
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);
  const materials = new Map<MaterialName, Material>();
  const meshes = new Map<string, Mesh>();
  const createAccessor = (type: 'VEC2' | 'VEC3', values: number[]): Accessor =>
    document.createAccessor().setType(type).setArray(new Float32Array(values)).setBuffer(buffer);

  for (const part of buildHouse(design).parts) {
    const material = materials.get(part.material) ?? (await createMaterial(document, part.material));
    materials.set(part.material, material);
    const primitive = document
      .createPrimitive()
      .setMaterial(material)
      .setAttribute('POSITION', createAccessor('VEC3', part.positions))
      .setAttribute('NORMAL', createAccessor('VEC3', part.normals));
    if (material.getBaseColorTexture())
      primitive.setAttribute('TEXCOORD_0', createAccessor('VEC2', part.uvs));
    const mesh = meshes.get(part.nodeName) ?? document.createMesh(part.nodeName);
    meshes.set(part.nodeName, mesh.addPrimitive(primitive));
  }
  for (const [nodeName, mesh] of meshes) scene.addChild(document.createNode(nodeName).setMesh(mesh));
  await new NodeIO().write(outputPath, document);
}
