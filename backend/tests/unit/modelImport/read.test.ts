import { truncate, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { WebIO } from '@gltf-transform/core';
import * as extensions from '@gltf-transform/extensions';
import draco from 'draco3dgltf';
import { strToU8, zipSync } from 'fflate';
import { MeshoptEncoder } from 'meshoptimizer';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { getSize, mergeBounds } from '../../../src/modelImport/geometry/mesh.ts';
import { readSource } from '../../../src/modelImport/read/readSource.ts';
import { DEFAULT_MATERIAL } from '../../../src/modelImport/sourceModel.ts';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_UPLOAD_BYTES } from '../../../src/rules/modelImport.ts';
import {
  createBox,
  createDocument,
  createGlb,
  createHouse,
  describeUpload,
  writeUpload,
} from '../../support/houseFixtures.ts';
import { createIfcCabin } from '../../support/ifcFixtures.ts';

const BOX = createBox('Box', [0, 0, 0], [4, 3, 2]);
const BOX_SIZE = [4, 3, 2].map((side) => expect.closeTo(side));
const io = new WebIO().registerExtensions(extensions.ALL_EXTENSIONS);

async function readUpload(content: Uint8Array | string, fileName?: string) {
  return readSource(await writeUpload(content, fileName));
}

async function measureUpload(content: Uint8Array | string, fileName?: string) {
  return getSize(mergeBounds((await readUpload(content, fileName)).parts)).toArray();
}

async function createSeparateGltf(bufferUri = 'box.bin') {
  const { json, resources } = await io.writeJSON(createDocument([BOX]));
  json.buffers![0].uri = bufferUri;
  return { json, buffer: Object.values(resources)[0] };
}

function createTexturedBox(image: Uint8Array) {
  const document = createDocument([BOX]);
  const texture = document.createTexture('brick').setImage(image).setMimeType('image/png');
  const material = document.createMaterial().setBaseColorTexture(texture);
  document.getRoot().listMeshes()[0].listPrimitives()[0].setMaterial(material);
  return { document, material };
}

function createImage(sizePx: number) {
  return sharp({ create: { width: sizePx, height: sizePx, channels: 3, background: 'red' } });
}

describe('glTF', () => {
  test.each(['HOUSE.GLB', 'house.ifc', 'house'])('reads a GLB named %s by its content', async (fileName) => {
    expect(await measureUpload(await createGlb([BOX]), fileName)).toEqual(BOX_SIZE);
  });

  test('reads a zip with subdirectories, macOS metadata and a buffer name in another case', async () => {
    const { json, buffer } = await createSeparateGltf('data/Ba%C3%B1o%201.bin');
    const archive = zipSync({
      '__MACOSX/export/._scene.gltf': strToU8(JSON.stringify(json)),
      'export/scene.GLTF': strToU8(JSON.stringify(json)),
      'export/data/baño 1.BIN': buffer,
    });
    expect(await measureUpload(archive, 'house.zip')).toEqual(BOX_SIZE);
  });

  test('decodes Draco', async () => {
    const document = createDocument([BOX]);
    document.createExtension(extensions.KHRDracoMeshCompression).setRequired(true);
    io.registerDependencies({ 'draco3d.encoder': await draco.createEncoderModule() });
    expect(await measureUpload(await io.writeBinary(document))).toEqual(BOX_SIZE);
  });

  test('decodes meshopt', async () => {
    const document = createDocument([BOX]);
    document.createExtension(extensions.EXTMeshoptCompression).setRequired(true);
    await MeshoptEncoder.ready;
    io.registerDependencies({ 'meshopt.encoder': MeshoptEncoder });
    expect(await measureUpload(await io.writeBinary(document))).toEqual(BOX_SIZE);
  });

  test('expands instances', async () => {
    const document = createDocument([BOX]);
    const translations = document
      .createAccessor()
      .setType('VEC3')
      .setArray(new Float32Array([0, 0, 0, 10, 0, 0]));
    const instancing = document.createExtension(extensions.EXTMeshGPUInstancing).createInstancedMesh();
    document
      .getRoot()
      .listNodes()[1]
      .setExtension('EXT_mesh_gpu_instancing', instancing.setAttribute('TRANSLATION', translations));
    expect(await measureUpload(await io.writeBinary(document))).toEqual([14, 3, 2]);
  });

  test('applies a texture transform to the UVs', async () => {
    const { document, material } = createTexturedBox(await createImage(4).webp().toBuffer());
    const transform = document.createExtension(extensions.KHRTextureTransform).createTransform();
    material
      .getBaseColorTextureInfo()
      ?.setExtension('KHR_texture_transform', transform.setScale([5, 5]).setOffset([1, 1]));
    const { parts } = await readUpload(await io.writeBinary(document));
    expect(new Set(parts[0].uvs)).toEqual(new Set([1, 6]));
  });

  test('names a texture that it cannot decode', async () => {
    const { document } = createTexturedBox(strToU8('«KTX 20»'));
    const { warnings } = await readUpload(await io.writeBinary(document));
    expect(warnings).toEqual([{ code: 'textureNotDecoded', parameters: { textureName: 'brick' } }]);
  });
});

describe('IFC', () => {
  test('takes unit, up axis, terrain, roof and rooms from the file', async () => {
    expect(await describeUpload(createIfcCabin(), {}, 'cabin.ifc')).toMatchObject({
      footprintWidthM: expect.closeTo(6),
      footprintDepthM: expect.closeTo(5),
      heightM: expect.closeTo(3),
      roofType: 'flat',
      eaveDepthM: 0.4,
      floors: [{ rooms: [{ name: 'Studio' }] }],
    });
  });

  test("replaces Revit's default grey with the light default colour", async () => {
    const { parts } = await readUpload(createIfcCabin([0.498, 0.498, 0.498]), 'cabin.ifc');
    expect(parts[0].material.color).toEqual(DEFAULT_MATERIAL.color);
  });

  test('keeps any other grey', async () => {
    const { parts } = await readUpload(createIfcCabin([0.4, 0.4, 0.4]), 'cabin.ifc');
    expect(parts[0].material.color[0]).toBeCloseTo(0.133);
  });

  test('reads a gzipped file', async () => {
    const { rooms } = await readUpload(gzipSync(createIfcCabin()), 'cabin.ifc.gz');
    expect(rooms).toHaveLength(1);
  });
});

describe('USDZ', () => {
  const layer = `#usda 1.0
(
    metersPerUnit = 0.01
    upAxis = "Z"
)
def Xform "Root"
{
    def Mesh "Wall"
    {
        int[] faceVertexCounts = [4]
        int[] faceVertexIndices = [0, 1, 2, 3]
        point3f[] points = [(0, 0, 0), (400, 200, 0), (400, 200, 300), (0, 0, 300)]
        texCoord2f[] primvars:st = [(0, 0), (1, 0), (1, 1), (0, 1)] (
            interpolation = "vertex"
        )
        rel material:binding = </Root/Brick>
    }
    def Material "Brick"
    {
        token outputs:surface.connect = </Root/Brick/Surface.outputs:surface>
        def Shader "Surface"
        {
            uniform token info:id = "UsdPreviewSurface"
            color3f inputs:diffuseColor.connect = </Root/Brick/Image.outputs:rgb>
            token outputs:surface
        }
        def Shader "Image"
        {
            uniform token info:id = "UsdUVTexture"
            asset inputs:file = @brick.png@
            float3 outputs:rgb
        }
    }
}
`;

  test('applies the unit and up axis of the layer', async () => {
    expect(await measureUpload(zipSync({ 'house.usda': strToU8(layer) }), 'house.usdz')).toEqual(BOX_SIZE);
  });

  test('reads a texture from the package', async () => {
    const archive = zipSync({
      'house.usda': strToU8(layer),
      'brick.png': await createImage(4).png().toBuffer(),
    });
    const { parts } = await readUpload(archive, 'house.usdz');
    expect(parts[0].material.texture).toMatchObject({ widthPx: 4 });
  });
});

describe('refusals', () => {
  test('names the missing buffer of a .gltf, and does not read it from beside the upload', async () => {
    const { json, buffer } = await createSeparateGltf();
    const inputPath = await writeUpload(JSON.stringify(json), 'box.gltf');
    await writeFile(join(dirname(inputPath), 'box.bin'), buffer);
    await expect(readSource(inputPath)).rejects.toMatchObject({
      code: 'missingFile',
      parameters: { fileName: 'box.bin' },
    });
  });

  test.each([
    ['house.skp', 'SketchUp', 'GLB'],
    ['house.RVT', 'Revit', 'IFC'],
    ['house.pln', 'ArchiCAD', 'IFC'],
  ])('says what to export instead of %s', async (fileName, application, exportFormat) => {
    await expect(readUpload('binary data', fileName)).rejects.toMatchObject({
      code: 'nativeFormat',
      parameters: { application, exportFormat },
    });
  });

  test.each([
    ['GLB', () => createGlb(createHouse())],
    ['IFC', async () => strToU8(createIfcCabin())],
    ['ZIP', async () => zipSync({ 'house.glb': await createGlb(createHouse()) })],
  ])('refuses a truncated %s', async (format, createContent) => {
    const content = await createContent();
    await expect(readUpload(content.subarray(0, content.length / 2))).rejects.toMatchObject({
      code: 'corruptFile',
      parameters: { format },
    });
  });

  test('refuses an empty file', async () => {
    await expect(readUpload('')).rejects.toMatchObject({ code: 'unsupportedFormat' });
  });

  test('refuses a zip with two models', async () => {
    const glb = await createGlb([BOX]);
    await expect(readUpload(zipSync({ 'a.glb': glb, 'b.glb': glb }))).rejects.toMatchObject({
      code: 'severalModelsInArchive',
      parameters: { fileNames: 'a.glb, b.glb' },
    });
  });

  test('names a required extension that it does not support', async () => {
    const { json } = await createSeparateGltf();
    await expect(
      readUpload(JSON.stringify({ ...json, extensionsRequired: ['ACME_voxels'] })),
    ).rejects.toMatchObject({
      code: 'unsupportedExtension',
      parameters: { extension: 'ACME_voxels' },
    });
  });

  test('refuses a file over the upload limit', async () => {
    const inputPath = await writeUpload('');
    await truncate(inputPath, MAX_UPLOAD_BYTES + 1);
    await expect(readSource(inputPath)).rejects.toMatchObject({ code: 'fileTooLarge' });
  });

  test('refuses a zip with too many files', async () => {
    const entries = Array.from({ length: MAX_ARCHIVE_ENTRY_COUNT + 1 }, (_, index) => [
      `${index}.txt`,
      new Uint8Array(),
    ]);
    await expect(readUpload(zipSync(Object.fromEntries(entries), { level: 0 }))).rejects.toMatchObject({
      code: 'archiveTooLarge',
    });
  });

  test('refuses too many triangles before it decodes them', async () => {
    const { json } = await createSeparateGltf();
    json.accessors![0].count = 30_000_000;
    await expect(readUpload(JSON.stringify(json))).rejects.toMatchObject({ code: 'tooManyTriangles' });
  });

  test('refuses an image over the pixel limit', async () => {
    const { document } = createTexturedBox(
      await createImage(8200).jpeg({ optimiseCoding: false }).toBuffer(),
    );
    await expect(readUpload(await io.writeBinary(document))).rejects.toMatchObject({
      code: 'imageTooLarge',
      parameters: { textureName: 'brick' },
    });
  });
});
