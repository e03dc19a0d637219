import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../http/apiError.ts';

/** A coarse limit per address and process. Limits that protect accounts are counted in the database. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    legacyHeaders: false,
    standardHeaders: true,
    handler: (_request, _response, next) =>
      next(new ApiError(429, 'rateLimited', `At most ${requestsPerMinute} requests per minute are accepted`)),
  });
}
