import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { createKeyedHash } from './authSecret.ts';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowS: number;
}

/** Counts a request against `limit` for the caller's IP address, across all processes. Throws a 429 past it. */
export async function consumeRateLimit(
  { pool, config }: Dependencies,
  limit: RateLimit,
  request: Request,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // deleteExpiredPairingsJob removes the expired rows.
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowS,
  });
  try {
    await limiter.consume(createKeyedHash(config, ['ip', ipKeyGenerator(request.ip ?? '')]).toString('hex'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const message = `At most ${limit.maxRequestCount} ${limit.name} requests in ${limit.windowS} s are accepted`;
    throw new ApiError(429, 'rateLimited', message);
  }
}
