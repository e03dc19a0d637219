export interface ApiErrorBody {
  code: string;
  message: string;
  /** For a 422: the problem with each request field. */
  fields?: Record<string, string>;
}

/** A failed API call or file transfer. `status` is null when no response arrived. */
export class ApiError<Body extends ApiErrorBody = ApiErrorBody> extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number | null,
    readonly body: Body,
  ) {
    super(body.message);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

export function createConnectionError(code: 'timeout' | 'unreachable', message: string): ApiError {
  return new ApiError(null, { code, message });
}

/** A proxy's error page has no `code`, so it becomes `unexpectedResponse`. */
export function createResponseError(status: number, body: unknown): ApiError {
  const hasCode = typeof body === 'object' && body !== null && 'code' in body;
  return new ApiError(
    status,
    hasCode
      ? (body as ApiErrorBody)
      : { code: 'unexpectedResponse', message: `Response status is ${status}` },
  );
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
