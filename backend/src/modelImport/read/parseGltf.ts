import { unescape } from 'node:querystring';
import { type Document, GLB_BUFFER, type GLTF, type JSONDocument, Logger, WebIO } from '@gltf-transform/core';
import { ALL_EXTENSIONS } from '@gltf-transform/extensions';
import { MeshoptDecoder } from 'meshoptimizer';
import { ModelImportError } from '../ModelImportError.ts';
import { assertTriangleCount } from './limits.ts';

/** Returns the content of a file in the upload, or undefined when it is not there. */
export type FindFile = (uri: string) => Uint8Array | undefined;

const GLB_HEADER_LENGTH = 12;
const CHUNK_HEADER_LENGTH = 8;

function splitGlb(bytes: Uint8Array): { jsonBytes: Uint8Array; binary?: Uint8Array } {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const declaredLength = view.getUint32(8, true);
  if (declaredLength > bytes.length) {
    throw new Error(
      `the file is truncated: its header declares ${declaredLength} bytes; found ${bytes.length}`,
    );
  }
  const jsonStart = GLB_HEADER_LENGTH + CHUNK_HEADER_LENGTH;
  const jsonEnd = jsonStart + view.getUint32(GLB_HEADER_LENGTH, true);
  return {
    jsonBytes: bytes.subarray(jsonStart, jsonEnd),
    binary: bytes.subarray(jsonEnd + CHUNK_HEADER_LENGTH),
  };
}

function parseJson(jsonBytes: Uint8Array): GLTF.IGLTF {
  // glTF-Transform registers meshopt only under its older name; the decoder reads both bitstreams.
  const text = new TextDecoder()
    .decode(jsonBytes)
    .replaceAll('"KHR_meshopt_compression"', '"EXT_meshopt_compression"');
  const json = JSON.parse(text) as GLTF.IGLTF;
  const extension = json.extensionsRequired?.find(
    (name) => !ALL_EXTENSIONS.some(({ EXTENSION_NAME }) => EXTENSION_NAME === name),
  );
  if (extension) {
    throw new ModelImportError(
      'unsupportedExtension',
      `The required glTF extension ${extension} is not supported`,
      {
        extension,
      },
    );
  }
  // Checked before decoding, which allocates whatever an accessor declares.
  for (const accessor of json.accessors ?? []) assertTriangleCount(accessor.count / 3);
  return json;
}

function isExternal(uri: string | undefined): uri is string {
  return uri !== undefined && !uri.startsWith('data:');
}

function collectResources(json: GLTF.IGLTF, findFile: FindFile): JSONDocument['resources'] {
  const resources: JSONDocument['resources'] = {};
  for (const { uri, byteLength } of json.buffers ?? []) {
    if (!isExternal(uri)) continue;
    const fileName = unescape(uri);
    const content = findFile(fileName);
    if (!content) {
      throw new ModelImportError(
        'missingFile',
        `The model references ${fileName}, which is not in the upload; zip the .gltf with its files or export GLB`,
        { fileName },
      );
    }
    if (content.length < byteLength) {
      throw new Error(`${fileName} is truncated: expected ${byteLength} bytes; found ${content.length}`);
    }
    resources[uri] = new Uint8Array(content);
  }
  for (const { uri } of json.images ?? []) {
    // A missing image becomes a warning later, like one that cannot be decoded.
    if (isExternal(uri)) resources[uri] = new Uint8Array(findFile(unescape(uri)) ?? []);
  }
  return resources;
}

/** Decodes glTF or GLB from memory. `readJSON` performs no I/O, so no URI is ever opened. */
export async function parseGltf(bytes: Uint8Array, isBinary: boolean, findFile: FindFile): Promise<Document> {
  const { jsonBytes, binary } = isBinary ? splitGlb(bytes) : { jsonBytes: bytes };
  const json = parseJson(jsonBytes);
  const resources = collectResources(json, findFile);
  if (binary) resources[GLB_BUFFER] = new Uint8Array(binary);
  const usesDraco = json.extensionsUsed?.includes('KHR_draco_mesh_compression');
  await MeshoptDecoder.ready;
  return new WebIO()
    .setLogger(new Logger(Logger.Verbosity.SILENT))
    .registerExtensions(ALL_EXTENSIONS)
    .registerDependencies({
      'draco3d.decoder': usesDraco ? await (await import('draco3dgltf')).createDecoderModule() : null,
      'meshopt.decoder': MeshoptDecoder,
    })
    .readJSON({ json, resources });
}
