import { posix } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { unzipSync, zipSync } from 'fflate';
import { MAX_ARCHIVE_ENTRY_COUNT, MAX_UNPACKED_BYTES } from '../../rules/modelImport.ts';
import { ModelImportError } from '../ModelImportError.ts';
import { createNativeFormatError, detectFormat } from './detectFormat.ts';

/** Contents by path. Archives are unpacked in memory, so no path in one ever reaches the file system. */
export type Archive = Map<string, Uint8Array>;

function createTooLargeError(): ModelImportError {
  return new ModelImportError(
    'archiveTooLarge',
    `The archive unpacks to more than ${MAX_UNPACKED_BYTES} bytes or ${MAX_ARCHIVE_ENTRY_COUNT} files`,
    { limitMb: MAX_UNPACKED_BYTES / 1e6, limitFileCount: MAX_ARCHIVE_ENTRY_COUNT },
  );
}

function normalizePath(path: string): string {
  return posix.normalize(path.replaceAll('\\', '/')).normalize('NFC');
}

function isContentPath(path: string): boolean {
  return !/\/$|(^|\/)(__MACOSX\/|\.[^/]*$)/.test(normalizePath(path));
}

/** Without the UTF-8 flag, which macOS omits, a name is decoded as Latin-1. */
function repairEncoding(path: string): string {
  const decoded = Buffer.from(path, 'latin1').toString('utf8');
  return Buffer.from(decoded, 'utf8').toString('latin1') === path ? decoded : path;
}

export function unpackZip(bytes: Uint8Array): Archive {
  let totalBytes = 0;
  let entryCount = 0;
  // The first pass reads only the directory. fflate never inflates an entry beyond its declared size.
  unzipSync(bytes, {
    filter: ({ size, originalSize }) => {
      totalBytes += Math.max(size, originalSize);
      entryCount += 1;
      if (totalBytes > MAX_UNPACKED_BYTES || entryCount > MAX_ARCHIVE_ENTRY_COUNT)
        throw createTooLargeError();
      return false;
    },
  });
  const entries = Object.entries(unzipSync(bytes, { filter: ({ name }) => isContentPath(name) }));
  return new Map(entries.map(([path, content]) => [normalizePath(repairEncoding(path)), content]));
}

export function unpackGzip(bytes: Uint8Array): Uint8Array {
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_UNPACKED_BYTES });
  } catch (error) {
    throw error instanceof RangeError ? createTooLargeError() : error;
  }
}

/** Packs checked contents for the USD loader, which expects the root layer first and a `.usd` name. */
export function packUsdz(rootPath: string, archive: Archive): Uint8Array {
  const root = { [`${rootPath}.usd`]: archive.get(rootPath) ?? new Uint8Array() };
  const others = [...archive].filter(([path]) => path !== rootPath);
  return zipSync({ ...root, ...Object.fromEntries(others) }, { level: 0 });
}

function isModelFile(bytes: Uint8Array): boolean {
  const format = detectFormat(bytes);
  if (format !== 'gltf') return format === 'glb' || format === 'ifc' || format === 'usd';
  const json = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return json.includes('"asset"') && json.includes('"meshes"');
}

/** Returns the path and content of the archive's one model. */
export function findModelEntry(archive: Archive): [string, Uint8Array] {
  const models = [...archive].filter(([, bytes]) => isModelFile(bytes));
  // The first layer of a USDZ package is its root; it references the others.
  if (models.length === 1 || (models.length > 1 && detectFormat(models[0][1]) === 'usd')) return models[0];
  if (models.length > 1) {
    const fileNames = models
      .slice(0, 5)
      .map(([path]) => path)
      .join(', ');
    throw new ModelImportError('severalModelsInArchive', `The archive holds several models: ${fileNames}`, {
      fileNames,
    });
  }
  throw (
    [...archive].map(([path, bytes]) => createNativeFormatError(path, bytes)).find(Boolean) ??
    new ModelImportError('noModelInArchive', 'The archive holds no GLB, glTF, IFC or USD file')
  );
}

/**
 * Finds the file that `modelPath` references as `uri`. Exporters write absolute paths and Windows ignores
 * case, so the file name alone is the second choice.
 */
export function findReferencedFile(archive: Archive, modelPath: string, uri: string): Uint8Array | undefined {
  const path = normalizePath(posix.join(posix.dirname(modelPath), uri));
  const fileName = posix.basename(path).toLowerCase();
  return (
    archive.get(path) ?? [...archive].find(([entry]) => posix.basename(entry).toLowerCase() === fileName)?.[1]
  );
}
