import { REQUEST_TIMEOUT_MS } from '../config/api';
import type { FilesAdapter, StoragePath, TransferOptions, UploadOptions } from '../native/adapters/files';
import type { ApiPath, ApiResponse } from '../types/apiOperations';
import {
  getApiUrl,
  getAuthHeaders,
  getToken,
  handleErrorResponse,
  resolveFileUrl,
  type RequestOptions,
} from './apiClient';
import { createConnectionError } from './ApiError';

interface TransferRequest extends RequestOptions {
  /** `totalBytes` is -1 for a gzip-encoded download. */
  onProgress?: TransferOptions['onProgress'];
}

/** Runs `transfer` and aborts it when it reports no progress for `REQUEST_TIMEOUT_MS`. */
async function runWithStallTimeout<Result>(
  request: TransferRequest,
  transfer: (options: TransferOptions) => Promise<Result>,
): Promise<Result> {
  // A listener that is added after the abort is never called.
  if (request.signal?.aborted) throw new Error('The transfer was aborted before it started');
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  request.signal?.addEventListener('abort', abortTransfer);
  try {
    return await transfer({
      headers: getAuthHeaders(getToken(request)),
      signal: controller.signal,
      onProgress(transferredBytes, totalBytes) {
        clearTimeout(timer);
        timer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        request.onProgress?.(transferredBytes, totalBytes);
      },
    });
  } catch (error) {
    if (request.signal?.aborted) throw error;
    throw createConnectionError(controller.signal.aborted ? 'timeout' : 'unreachable', String(error));
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortTransfer);
  }
}

/** Downloads a root-relative `url`. A file appears at `path` only when it is complete. */
export async function downloadFile(
  files: FilesAdapter,
  url: string,
  path: StoragePath,
  request: TransferRequest = {},
): Promise<void> {
  const partialPath: StoragePath = `${path}.partial`;
  try {
    await runWithStallTimeout(request, (options) =>
      files.download(resolveFileUrl(url), partialPath, options),
    );
    await files.moveFile(partialPath, path);
  } finally {
    await files.deletePath(partialPath);
  }
}

/** Sends the file at `sourceUri` to a multipart operation. Rejects with an `ApiError`. */
export async function uploadFile<Method extends 'post' | 'put', Path extends ApiPath<Method>>(
  files: FilesAdapter,
  method: Method,
  path: Path,
  request: TransferRequest &
    Pick<UploadOptions, 'fields'> & { sourceUri: string; path?: Record<string, string> },
): Promise<ApiResponse<Method, Path>> {
  const token = getToken(request);
  const url = resolveFileUrl(getApiUrl(path, request.path));
  const { status, body } = await runWithStallTimeout({ ...request, token }, (options) =>
    files.upload(request.sourceUri, url, {
      ...options,
      method: method === 'put' ? 'PUT' : 'POST',
      fields: request.fields,
    }),
  );
  // A 204 has no body, and a proxy's error page is HTML.
  const json: unknown = body.startsWith('{') ? JSON.parse(body) : undefined;
  if (status >= 300) throw handleErrorResponse(status, json, token);
  return json as ApiResponse<Method, Path>;
}
