import { deleteExpiredPairings } from '../repositories/castPairingRepository.ts';
import { deleteExpiredRateLimits } from '../repositories/rateLimitRepository.ts';
import type { Job } from './jobQueue.ts';

export const deleteExpiredPairingsJob: Job = {
  name: 'delete-expired-pairings',
  schedule: '41 * * * *',
  async handle(_payload, { database, clock }) {
    await deleteExpiredPairings(database, clock.now());
    await deleteExpiredRateLimits(database, clock.now());
  },
};
