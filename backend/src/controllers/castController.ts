import type { Request } from 'express';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/apiError.ts';
import { insertPairing, deletePairing } from '../repositories/castPairingRepository.ts';
import { PAIRING_CODE_LENGTH } from '../rules/cast.ts';
import type { CastChannel, CastPairing } from '../schemas/castSchemas.ts';
import { consumeIpRateLimit, type RateLimit } from '../services/consumeRateLimit.ts';
import { createRandomDigits } from '../services/tokens.ts';

const CODE_LIFETIME_S = 5 * 60;
/** An idle TV asks for one code per lifetime, so this allows a showroom of them behind one address. */
const CREATE_LIMIT: RateLimit = { name: 'createPairing', maxRequestCount: 60, windowS: CODE_LIFETIME_S };
const CLAIM_LIMIT: RateLimit = { name: 'claimPairing', maxRequestCount: 10, windowS: CODE_LIFETIME_S };

export async function createPairing(
  { request }: { request: Request },
  dependencies: Dependencies,
): Promise<CastPairing> {
  await consumeIpRateLimit(dependencies, CREATE_LIMIT, request);
  const expiresAt = new Date(dependencies.clock.now().getTime() + CODE_LIFETIME_S * 1000);
  for (;;) {
    const code = createRandomDigits(PAIRING_CODE_LENGTH);
    const channelId = await insertPairing(dependencies.database, code, expiresAt);
    if (channelId) return { code, channelId, expiresInS: CODE_LIFETIME_S };
  }
}

export async function claimPairing(
  { request, body }: { request: Request; body: { code: string } },
  dependencies: Dependencies,
): Promise<CastChannel> {
  await consumeIpRateLimit(dependencies, CLAIM_LIMIT, request);
  const channelId = await deletePairing(dependencies.database, body.code, dependencies.clock.now());
  if (!channelId) throw new ApiError(422, 'pairingCodeInvalid', 'code is unknown, expired or already used');
  return { channelId };
}
