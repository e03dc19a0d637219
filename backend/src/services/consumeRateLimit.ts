import type { Request } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { hashIpAddress } from './authSecret.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowS: number;
}

/** Counts a request against `limit` for `key`, across all processes. Throws a 429 past the limit. */
export async function consumeRateLimit({ pool }: Dependencies, limit: RateLimit, key: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // deleteExpiredRowsJob removes the expired rows.
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowS,
  });
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `At most ${limit.maxRequestCount} ${limit.name} requests in ${limit.windowS} s are accepted`;
    throw new ApiError(429, 'rateLimited', message);
  }
}

export function consumeIpRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
  request: Request,
): Promise<void> {
  return consumeRateLimit(dependencies, limit, hashIpAddress(dependencies.config, request.ip));
}
