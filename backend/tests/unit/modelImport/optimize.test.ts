import { type Document, WebIO } from '@gltf-transform/core';
import { validateBytes } from 'gltf-validator';
import sharp from 'sharp';
import { BoxGeometry, Matrix4, PlaneGeometry, Triangle, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { assignStages } from '../../../src/modelImport/classify/assignStages.ts';
import { sumBy } from '../../../src/modelImport/collections.ts';
import { MAX_TEXTURE_MEMORY_BYTES } from '../../../src/modelImport/optimize/budgets.ts';
import { optimizeModel } from '../../../src/modelImport/optimize/optimizeModel.ts';
import { readSource } from '../../../src/modelImport/read/readSource.ts';
import { createBox, createDocument, createHouse, writeUpload } from '../../support/houseFixtures.ts';

const io = new WebIO();

async function optimizeDocument(source: Document) {
  const { parts } = await readSource(await writeUpload(await io.writeBinary(source)));
  const { files } = await optimizeModel(assignStages(parts));
  const root = (await io.readBinary(files.get('model.glb')!)).getRoot();
  return { files, root, primitives: root.listMeshes().flatMap((mesh) => mesh.listPrimitives()) };
}

test('writes files that the Khronos validator accepts', async () => {
  const { files } = await optimizeDocument(createDocument(createHouse()));
  for (const fileName of ['model.glb', 'glass.glb']) {
    expect((await validateBytes(files.get(fileName)!)).issues.numErrors).toBe(0);
  }
});

test('draws an untextured house with one primitive per stage', async () => {
  const { root } = await optimizeDocument(createDocument(createHouse()));
  const stages = root
    .listScenes()[0]
    .listChildren()
    .map((node) => [node.getName(), node.listChildren().length]);
  expect(Object.fromEntries(stages)).toEqual({ foundation: 1, structure: 1, roof: 1, finishes: 1 });
});

test.each([
  ['no material', () => null],
  [
    'the default metallic factor of 1',
    (document: Document) => document.createMaterial().setBaseColorFactor([0.6, 0.6, 0.6, 1]),
  ],
])('makes a surface with %s matte and not black', async (_label, createMaterial) => {
  const source = createDocument([createBox('Wall', [0, 0, 0], [4, 3, 0.2])]);
  source.getRoot().listMeshes()[0].listPrimitives()[0].setMaterial(createMaterial(source));
  const [primitive] = (await optimizeDocument(source)).primitives;
  expect(primitive.getMaterial()?.getMetallicFactor()).toBe(0);
  expect(Math.min(...primitive.getAttribute('COLOR_0')!.getMin([]))).toBeGreaterThan(0.5);
});

test.each([
  ['reversed', new PlaneGeometry(4, 3).scale(-1, 1, 1), new Matrix4()],
  ['under a mirrored node', new PlaneGeometry(4, 3), new Matrix4().makeScale(-1, 1, 1)],
])('lights both sides of a single face that is %s', async (_label, geometry, matrix) => {
  const [primitive] = (await optimizeDocument(createDocument([{ name: 'Wall', geometry }], matrix)))
    .primitives;
  const readVector = (semantic: string, corner: number) =>
    new Vector3().fromArray(
      primitive.getAttribute(semantic)!.getElement(primitive.getIndices()!.getScalar(corner), []),
    );
  const face = new Triangle(readVector('POSITION', 0), readVector('POSITION', 1), readVector('POSITION', 2));
  expect(primitive.getMaterial()?.getDoubleSided()).toBe(true);
  expect(face.getNormal(new Vector3()).dot(readVector('NORMAL', 0))).toBeCloseTo(1);
});

test('reduces a finely divided wall to a box of the same size', async () => {
  const geometry = new BoxGeometry(4, 3, 0.2, 20, 20, 2);
  const [primitive] = (await optimizeDocument(createDocument([{ name: 'Wall', geometry }]))).primitives;
  expect(primitive.getIndices()!.getCount() / 3).toBe(12);
  expect(primitive.getAttribute('POSITION')!.getMax([])).toEqual([2, 1.5, expect.closeTo(0.1, 2)]);
});

test('fits twenty 4096 px textures into the texture budget', async () => {
  const image = await sharp({ create: { width: 4096, height: 4096, channels: 3, background: 'tan' } })
    .jpeg()
    .toBuffer();
  const source = createDocument(
    Array.from({ length: 20 }, (_, index) => createBox('Wall', [0, 0, index * 5], [4, 4, index * 5 + 4])),
  );
  for (const mesh of source.getRoot().listMeshes()) {
    const texture = source.createTexture().setImage(image).setMimeType('image/jpeg');
    mesh.listPrimitives()[0].setMaterial(source.createMaterial().setBaseColorTexture(texture));
  }
  const sizes = (await optimizeDocument(source)).root.listTextures().map((texture) => texture.getSize()!);
  expect(sizes).toHaveLength(20);
  expect(sumBy(sizes, ([width, height]) => (width * height * 16) / 3)).toBeLessThanOrEqual(
    MAX_TEXTURE_MEMORY_BYTES,
  );
});
