import { Image } from 'react-native';
import type { Mesh, MeshLambertMaterial } from 'three';
import { loadHouse } from '../../scene/loadHouse';
import { phoneTextures } from './textures';

const mockWrite = jest.fn();
jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digest: async () => new ArrayBuffer(4) }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...segments: string[]) {
    return { uri: segments.join('/'), exists: false, parentDirectory: { create() {} }, write: mockWrite };
  },
}));

const IMAGE_BYTES = [1, 2, 3, 4];

/** One textured triangle under the node `roof`. */
function createGlb() {
  const binary = Buffer.concat([Buffer.alloc(36), Buffer.from(IMAGE_BYTES)]);
  const text = JSON.stringify({
    asset: { version: '2.0' },
    scenes: [{ nodes: [0] }],
    nodes: [{ name: 'roof', children: [1] }, { mesh: 0 }],
    meshes: [{ primitives: [{ attributes: { POSITION: 0 }, material: 0 }] }],
    materials: [{ pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
    textures: [{ source: 0 }],
    images: [{ bufferView: 1, mimeType: 'image/png' }],
    accessors: [
      { bufferView: 0, componentType: 5126, count: 3, type: 'VEC3', min: [0, 0, 0], max: [0, 0, 0] },
    ],
    bufferViews: [
      { buffer: 0, byteLength: 36 },
      { buffer: 0, byteOffset: 36, byteLength: 4 },
    ],
    buffers: [{ byteLength: binary.length }],
  });
  const json = Buffer.from(text.padEnd(Math.ceil(text.length / 4) * 4));
  const encodeWords = (...words: number[]) => Buffer.from(new Uint32Array(words).buffer);
  const chunks = Buffer.concat([
    encodeWords(json.length),
    Buffer.from('JSON'),
    json,
    encodeWords(binary.length),
    Buffer.from('BIN\0'),
    binary,
  ]);
  return new Uint8Array(Buffer.concat([Buffer.from('glTF'), encodeWords(2, 12 + chunks.length), chunks]))
    .buffer;
}

test("hands expo-gl an embedded image as a file, with React Native's navigator", async () => {
  Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });
  jest.spyOn(Image, 'getSize').mockImplementation(async () => ({ width: 64, height: 32 }));

  const house = await loadHouse(
    { modelBytes: createGlb(), glassBytes: null },
    await phoneTextures.loadDecoder(),
  );

  const roof = house.object.getObjectByName('roof')!.children[0] as Mesh<never, MeshLambertMaterial>;
  expect([...mockWrite.mock.calls[0][0]]).toEqual(IMAGE_BYTES);
  expect(roof.material.map!.image).toEqual({
    data: { localUri: 'file:///cache/textures/0.png' },
    width: 64,
    height: 32,
  });
});
