import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Document, WebIO } from '@gltf-transform/core';
import { BoxGeometry, type BufferGeometry, MathUtils, Matrix4, type Vector3Tuple } from 'three';
import { onTestFinished } from 'vitest';
import { assignStages } from '../../src/modelImport/classify/assignStages.ts';
import { describeHouse } from '../../src/modelImport/derive/describeHouse.ts';
import type { ImportOptions } from '../../src/modelImport/manifestSchema.ts';
import { normalizeModel } from '../../src/modelImport/normalize/normalizeModel.ts';
import { readSource } from '../../src/modelImport/read/readSource.ts';

export interface Solid {
  name: string;
  geometry: BufferGeometry;
  isGlass?: boolean;
}

export const FOOTPRINT = { widthM: 10, depthM: 8 };
export const FLOOR_ELEVATION_M = 0.3;
const STOREY_HEIGHT_M = 2.8;

export function createBox(name: string, min: Vector3Tuple, max: Vector3Tuple): Solid {
  const [width, height, depth] = max.map((value, axis) => value - min[axis]);
  const geometry = new BoxGeometry(width, height, depth);
  return { name, geometry: geometry.translate(min[0] + width / 2, min[1] + height / 2, min[2] + depth / 2) };
}

/** One storey: a 1 m door at x = -2 and a 2 m window at x = 2 in the front wall, and a partition at x = 0. */
function createStorey(y: number): Solid[] {
  const top = y + STOREY_HEIGHT_M;
  return [
    createBox('Floor', [-4.9, y - 0.2, -3.9], [4.9, y, 3.9]),
    createBox('Wall back', [-5, y, -4], [5, top, -3.8]),
    createBox('Wall left', [-5, y, -3.8], [-4.8, top, 3.8]),
    createBox('Wall right', [4.8, y, -3.8], [5, top, 3.8]),
    createBox('Wall inner', [-0.05, y, -3.8], [0.05, top, 3.8]),
    createBox('Wall front', [-5, y, 3.8], [-2.5, top, 4]),
    createBox('Wall front', [-1.5, y, 3.8], [1, top, 4]),
    createBox('Wall front', [3, y, 3.8], [5, top, 4]),
    createBox('Wall lintel', [-2.5, y + 2.1, 3.8], [-1.5, top, 4]),
    createBox('Wall lintel', [1, y + 2.1, 3.8], [3, top, 4]),
    createBox('Wall sill', [1, y, 3.8], [3, y + 0.9, 4]),
    createBox('Door', [-2.5, y, 3.88], [-1.5, y + 2.1, 3.92]),
    { ...createBox('Window', [1, y + 0.9, 3.89], [3, y + 2.1, 3.91]), isGlass: true },
  ];
}

/** A gable roof that rises 2.25 m, with eaves of 0.5 m. */
function createRoof(y: number): Solid[] {
  return [1, -1].map((side) => {
    const { geometry } = createBox(
      'Roof',
      [-5.5, 0, Math.min(0, 4.5 * side)],
      [5.5, 0.15, Math.max(0, 4.5 * side)],
    );
    geometry.applyMatrix4(new Matrix4().makeShear(0, 0, 0, 0, 0, -0.5 * side)).translate(0, y + 2, 0);
    return { name: 'Roof', geometry };
  });
}

/** A 10 x 8 m house in the model frame. */
export function createHouse(floorCount = 1): Solid[] {
  const getElevation = (floorIndex: number) => FLOOR_ELEVATION_M + floorIndex * STOREY_HEIGHT_M;
  return [
    createBox('Foundation', [-5, 0, -4], [5, 0.1, 4]),
    ...Array.from({ length: floorCount }, (_, index) => createStorey(getElevation(index))).flat(),
    ...createRoof(getElevation(floorCount)),
  ];
}

export function stripNames(solids: Solid[]): Solid[] {
  return solids.map((solid) => ({ ...solid, name: '' }));
}

export function createScale(factor: number): Matrix4 {
  return new Matrix4().makeScale(factor, factor, factor);
}

export function createYaw(angleDeg: number): Matrix4 {
  return new Matrix4().makeRotationY(MathUtils.degToRad(angleDeg));
}

/** Opaque solids get no material. */
export function createDocument(solids: Solid[], matrix = new Matrix4()): Document {
  const document = new Document();
  document.createBuffer();
  const root = document.createNode().setMatrix(matrix.toArray());
  document.createScene().addChild(root);
  const glass = document.createMaterial().setAlphaMode('BLEND').setAlpha(0.3);
  for (const { name, geometry, isGlass } of solids) {
    const createAttribute = (type: 'VEC2' | 'VEC3', attributeName: string) =>
      document
        .createAccessor()
        .setType(type)
        .setArray(Float32Array.from(geometry.getAttribute(attributeName).array));
    const primitive = document
      .createPrimitive()
      .setAttribute('POSITION', createAttribute('VEC3', 'position'))
      .setAttribute('TEXCOORD_0', createAttribute('VEC2', 'uv'))
      .setIndices(document.createAccessor().setArray(Uint32Array.from(geometry.index?.array ?? [])))
      .setMaterial(isGlass ? glass : null);
    root.addChild(document.createNode(name).setMesh(document.createMesh().addPrimitive(primitive)));
  }
  return document;
}

export function createGlb(solids: Solid[], matrix?: Matrix4): Promise<Uint8Array> {
  return new WebIO().writeBinary(createDocument(solids, matrix));
}

/** The directory is removed when the current test finishes. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'sunplot-import-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

export async function writeUpload(content: Uint8Array | string, fileName = 'house.glb'): Promise<string> {
  const inputPath = join(await createTemporaryDirectory(), fileName);
  await writeFile(inputPath, content);
  return inputPath;
}

/** Runs the import as far as the manifest, without the slow steps that write files. */
export async function describeUpload(
  content: Uint8Array | string,
  options: ImportOptions = {},
  fileName?: string,
) {
  const house = normalizeModel(await readSource(await writeUpload(content, fileName)), options);
  return describeHouse(house, assignStages(house.parts, options.stageByGroupName), options);
}
