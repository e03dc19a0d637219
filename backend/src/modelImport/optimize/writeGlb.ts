import {
  type Accessor,
  Document,
  type Material,
  type Primitive,
  VertexLayout,
  WebIO,
} from '@gltf-transform/core';
import { groupBy } from '../collections.ts';
import { type Stage, STAGES } from '../manifestSchema.ts';
import type { PrimitiveData } from './buildPrimitive.ts';
import type { EncodedImage } from './encodeTextures.ts';

/** Index 65535 is the primitive restart value. */
const MAX_16_BIT_VERTEX_COUNT = 65_535;

/** One draw call. */
export interface Batch {
  stage: Stage;
  image: EncodedImage | null;
  data: PrimitiveData;
}

/** Metals render black without an environment map, so every surface is a dielectric. */
function createMaterial(document: Document, image: EncodedImage | null, opacity: number): Material {
  const material = document
    .createMaterial()
    .setDoubleSided(true)
    .setMetallicFactor(0)
    .setRoughnessFactor(0.85);
  if (opacity < 1) {
    return material.setName('glass').setAlphaMode('BLEND').setAlpha(opacity).setRoughnessFactor(0.15);
  }
  if (!image) return material;
  const texture = document
    .createTexture()
    .setImage(image.bytes)
    .setMimeType(image.hasAlpha ? 'image/png' : 'image/jpeg');
  return material.setBaseColorTexture(texture).setAlphaMode(image.hasAlpha ? 'MASK' : 'OPAQUE');
}

function createPrimitive(document: Document, data: PrimitiveData): Primitive {
  const createAttribute = (type: 'VEC2' | 'VEC3', values?: ArrayLike<number>): Accessor | null =>
    values ? document.createAccessor().setType(type).setArray(new Float32Array(values)) : null;
  const indices =
    data.positions.length / 3 <= MAX_16_BIT_VERTEX_COUNT
      ? new Uint16Array(data.indices)
      : new Uint32Array(data.indices);
  return document
    .createPrimitive()
    .setIndices(document.createAccessor().setArray(indices))
    .setAttribute('POSITION', createAttribute('VEC3', data.positions))
    .setAttribute('NORMAL', createAttribute('VEC3', data.normals))
    .setAttribute('TEXCOORD_0', createAttribute('VEC2', data.uvs))
    .setAttribute(
      'COLOR_0',
      createAttribute('VEC3', data.colors?.some((value) => value < 1) ? data.colors : undefined),
    );
}

/** Writes the batches under one root node per stage, in the subset of glTF that the AR renderer reads. */
export function writeGlb(batches: Batch[], opacity: number): Promise<Uint8Array> {
  const document = new Document();
  if (batches.length > 0) document.createBuffer();
  const scene = document.createScene();
  document.getRoot().setDefaultScene(scene);
  const stageNodes = new Map(STAGES.map((stage) => [stage, document.createNode(stage)]));
  for (const node of stageNodes.values()) scene.addChild(node);

  for (const [image, imageBatches] of groupBy(batches, (batch) => batch.image)) {
    const material = createMaterial(document, image, opacity);
    for (const { stage, data } of imageBatches) {
      const mesh = document.createMesh().addPrimitive(createPrimitive(document, data).setMaterial(material));
      stageNodes.get(stage)?.addChild(document.createNode().setMesh(mesh));
    }
  }
  // Separate attribute arrays repeat more than interleaved ones, so they compress better.
  return new WebIO().setVertexLayout(VertexLayout.SEPARATE).writeBinary(document);
}
