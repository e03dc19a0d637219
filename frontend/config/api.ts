export const API_PREFIX = '/api/v1';

/** Applies to a whole API call, and to a period without progress in a file transfer. */
export const REQUEST_TIMEOUT_MS = 15_000;
