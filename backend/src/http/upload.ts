import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { createTemporaryName } from '../temporaryFiles.ts';
import { ApiError, createValidationError } from './apiError.ts';

export interface UploadOptions {
  maxSizeBytes: number;
}

export interface UploadedFile {
  /** A temporary file, removed when the request has been handled. */
  path: string;
  /** Chosen by the client: never a path, and no evidence of the content. */
  originalName: string;
  sizeBytes: number;
}

const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;

export function createTooLargeError(maxSizeBytes: number): ApiError {
  return new ApiError(413, 'fileTooLarge', `file must be at most ${maxSizeBytes} bytes`);
}

/** Multer reports an oversized file only when the request ends, which one without a length may never do. */
function rejectPastLimit(request: Request, maxSizeBytes: number): Promise<never> {
  let receivedBytes = 0;
  return new Promise((_resolve, reject) => {
    request.on('data', (chunk: Buffer) => {
      receivedBytes += chunk.length;
      if (receivedBytes > maxSizeBytes + MAX_FORM_OVERHEAD_BYTES) reject(createTooLargeError(maxSizeBytes));
    });
  });
}

async function receiveFile(
  request: Request,
  response: Response,
  { maxSizeBytes }: UploadOptions,
): Promise<UploadedFile> {
  if (Number(request.get('Content-Length')) > maxSizeBytes + MAX_FORM_OVERHEAD_BYTES) {
    throw createTooLargeError(maxSizeBytes);
  }
  const parseForm = multer({
    storage: multer.diskStorage({
      filename: (_request, _file, callback) => callback(null, createTemporaryName()),
    }),
    defParamCharset: 'utf8',
    limits: { fileSize: maxSizeBytes, files: 1, fields: 20, fieldSize: MAX_FORM_OVERHEAD_BYTES },
  }).single('file');

  const parsing = promisify(parseForm)(request, response).catch((error: NodeJS.ErrnoException) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
      throw createTooLargeError(maxSizeBytes);
    // A failed system call is the server's fault; everything else is a fault in the form.
    throw error.syscall ? error : new ApiError(400, 'malformedRequest', error.message);
  });
  await Promise.race([parsing, rejectPastLimit(request, maxSizeBytes)]);
  if (!request.file) throw createValidationError('file is required', { file: 'required' });
  return { path: request.file.path, originalName: request.file.originalname, sizeBytes: request.file.size };
}

/** Receives the multipart field `file`, passes it to `handleFile`, and then removes it. */
export async function withUploadedFile<Result>(
  request: Request,
  response: Response,
  options: UploadOptions,
  handleFile: (file: UploadedFile) => Promise<Result>,
): Promise<Result> {
  const file = await receiveFile(request, response, options);
  try {
    return await handleFile(file);
  } finally {
    await rm(file.path, { force: true });
  }
}
