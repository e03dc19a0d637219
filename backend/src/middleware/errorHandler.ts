import type { NextFunction, Request, Response } from 'express';
import { ApiError, createNotFoundError, createValidationError } from '../http/apiError.ts';

/** PostgreSQL stores no NUL character in `text` (22021) or `jsonb` (22P05). */
const NUL_CHARACTER_CODES = ['22021', '22P05'];

/** A full disk or quota on this machine, or a full disk under PostgreSQL (53100). */
const STORAGE_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100'];
/** A lost connection, or PostgreSQL stopping, starting (57P0x) or out of connections (53300). */
const OUTAGE_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', '57P01', '57P02', '57P03', '53300'];
/** node-postgres gives its own connection errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

interface ThrownError extends Error {
  code?: string;
  status?: number;
  /** Set by PostgreSQL. */
  routine?: string;
  /** Set by the S3 SDK. */
  $metadata?: { httpStatusCode?: number };
}

function toApiError(error: ThrownError): ApiError {
  if (error instanceof ApiError) return error;
  if (NUL_CHARACTER_CODES.includes(error.code ?? '')) {
    return createValidationError('Text must not contain the NUL character');
  }
  // `jsonb` also refuses half of a surrogate pair.
  if (error.code === '22P02' && error.routine?.startsWith('json'))
    return createValidationError('Text must be valid Unicode');
  if (STORAGE_FULL_CODES.includes(error.code ?? '') || error.$metadata?.httpStatusCode === 507)
    return new ApiError(507, 'storageFull', 'The server has no storage space left');
  // Express and its body parser set `status` on errors that the request caused.
  if (error.status === 413) return new ApiError(413, 'payloadTooLarge', 'The request body is too large');
  if (error.status && error.status < 500) return new ApiError(400, 'malformedRequest', error.message);
  if (OUTAGE_CODES.includes(error.code ?? '') || OUTAGE_MESSAGE_PATTERN.test(error.message))
    return new ApiError(503, 'serviceUnavailable', 'The database or the file store is unreachable');
  return new ApiError(500, 'internalError', 'The server failed to handle the request');
}

export function handleUnknownRoute(): never {
  throw createNotFoundError('Route');
}

export function handleError(error: Error, _request: Request, response: Response, _next: NextFunction): void {
  const { status, code, message, fields, details } = toApiError(error);
  // The request logger reports `response.err` when the response ends.
  if (status >= 500) response.err = error;

  if (response.headersSent) response.destroy();
  else response.status(status).set('Cache-Control', 'no-store').json({ code, message, fields, details });
}
