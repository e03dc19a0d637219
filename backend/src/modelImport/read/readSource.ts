import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { MAX_UPLOAD_BYTES } from '../../rules/modelImport.ts';
import { ModelImportError } from '../ModelImportError.ts';
import type { SourceModel } from '../sourceModel.ts';
import {
  type Archive,
  findModelEntry,
  findReferencedFile,
  packUsdz,
  unpackGzip,
  unpackZip,
} from './archive.ts';
import { createNativeFormatError, detectFormat } from './detectFormat.ts';

/** Runs `read`, and reports any failure of a decoder as a damaged file of the format that `bytes` has. */
async function decode<Result>(bytes: Uint8Array, read: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof ModelImportError) throw error;
    const format = detectFormat(bytes)?.toUpperCase() ?? '';
    const cause = error instanceof Error ? error.message : String(error);
    throw new ModelImportError('corruptFile', `The ${format} file is damaged or incomplete: ${cause}`, {
      format,
    });
  }
}

// Each reader is imported on demand, because the IFC and USD decoders are slow to load.
async function readModelFile(path: string, bytes: Uint8Array, archive: Archive): Promise<SourceModel> {
  const format = detectFormat(bytes);
  if (format === 'glb' || format === 'gltf') {
    const { readGltf } = await import('./readGltf.ts');
    return decode(bytes, () =>
      readGltf(bytes, format === 'glb', (uri) => findReferencedFile(archive, path, uri)),
    );
  }
  if (format === 'ifc') {
    const { readIfc } = await import('./readIfc.ts');
    return decode(bytes, () => readIfc(bytes));
  }
  if (format === 'usd') {
    const { readUsd } = await import('./readUsd.ts');
    return decode(bytes, () => readUsd(archive.size > 0 ? packUsdz(path, archive) : bytes));
  }
  throw (
    createNativeFormatError(path, bytes) ??
    new ModelImportError('unsupportedFormat', `${path} is not a GLB, glTF, IFC, USDZ or ZIP file`)
  );
}

async function readUpload(fileName: string, upload: Uint8Array): Promise<SourceModel> {
  const bytes = detectFormat(upload) === 'gzip' ? await decode(upload, () => unpackGzip(upload)) : upload;
  if (detectFormat(bytes) !== 'zip') return readModelFile(fileName, bytes, new Map());
  const archive = await decode(bytes, () => unpackZip(bytes));
  return readModelFile(...findModelEntry(archive), archive);
}

/** Reads the model at `inputPath`, going by its content. No other file or URI is opened. */
export async function readSource(inputPath: string): Promise<SourceModel> {
  const { size } = await stat(inputPath);
  if (size > MAX_UPLOAD_BYTES) {
    throw new ModelImportError(
      'fileTooLarge',
      `The file has ${size} bytes; the limit is ${MAX_UPLOAD_BYTES}`,
      {
        limitMb: MAX_UPLOAD_BYTES / 1e6,
      },
    );
  }
  const model = await readUpload(basename(inputPath), await readFile(inputPath));
  const parts = model.parts.filter(
    (part) => part.indices.length > 0 && part.positions.every(Number.isFinite),
  );
  if (parts.length === 0) throw new ModelImportError('noGeometry', 'The file contains no triangles');
  return { ...model, parts };
}
