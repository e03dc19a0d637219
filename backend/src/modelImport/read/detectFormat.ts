import { extname } from 'node:path';
import { ModelImportError } from '../ModelImportError.ts';

export type SourceFormat = 'glb' | 'gltf' | 'ifc' | 'usd' | 'zip' | 'gzip';

const HEADER_LENGTH = 256;
const SIGNATURES: [SourceFormat, RegExp][] = [
  ['glb', /^glTF/],
  ['gltf', /^\s*\{/],
  ['ifc', /^\s*ISO-10303-21/],
  ['usd', /^(PXR-USDC|#usda)/],
];

/** Formats that only their own application reads. Those without a text signature go by extension. */
const NATIVE_FORMATS = [
  {
    application: 'SketchUp',
    exportFormat: 'GLB',
    extensions: ['.skp'],
    signature: /S\0?k\0?e\0?t\0?c\0?h\0?U\0?p/,
  },
  { application: 'Revit', exportFormat: 'IFC', extensions: ['.rvt', '.rfa'] },
  { application: 'ArchiCAD', exportFormat: 'IFC', extensions: ['.pln', '.pla'] },
  { application: 'Blender', exportFormat: 'GLB', extensions: ['.blend'], signature: /^BLENDER/ },
  { application: 'AutoCAD', exportFormat: 'IFC', extensions: ['.dwg', '.dxf'], signature: /^AC10\d\d/ },
  { application: 'Rhino', exportFormat: 'GLB', extensions: ['.3dm'], signature: /^3D Geometry File Format/ },
  { application: '3ds Max', exportFormat: 'GLB', extensions: ['.max', '.3ds'] },
];

function readHeader(bytes: Uint8Array): string {
  // TextDecoder drops a byte order mark.
  return new TextDecoder().decode(bytes.subarray(0, HEADER_LENGTH));
}

export function detectFormat(bytes: Uint8Array): SourceFormat | undefined {
  if (bytes[0] === 0x50 && bytes[1] === 0x4b) return 'zip';
  if (bytes[0] === 0x1f && bytes[1] === 0x8b) return 'gzip';
  const header = readHeader(bytes);
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
}

export function createNativeFormatError(fileName: string, bytes: Uint8Array): ModelImportError | undefined {
  const format = NATIVE_FORMATS.find(
    ({ extensions, signature }) =>
      extensions.includes(extname(fileName).toLowerCase()) || signature?.test(readHeader(bytes)),
  );
  if (!format) return undefined;
  const { application, exportFormat } = format;
  return new ModelImportError(
    'nativeFormat',
    `${fileName} is a native ${application} file; export the house from ${application} as ${exportFormat}`,
    { application, exportFormat },
  );
}
