import { deleteExpiredGrants } from '../repositories/cleanupRepository.ts';
import { deleteCodesCreatedBefore } from '../repositories/emailCodeRepository.ts';
import { deleteExpiredSessions } from '../repositories/sessionRepository.ts';
import { EMAIL_CODE_LIMIT_WINDOW_MS } from '../services/emailCodes.ts';
import type { Job } from './jobQueue.ts';

export const deleteExpiredCredentialsJob: Job = {
  name: 'delete-expired-credentials',
  schedule: '17 * * * *',
  async handle(_payload, { database, clock }) {
    const now = clock.now();
    await deleteExpiredSessions(database, now);
    await deleteExpiredGrants(database, now);
    // An expired code still counts towards the hourly limits.
    await deleteCodesCreatedBefore(database, new Date(now.getTime() - EMAIL_CODE_LIMIT_WINDOW_MS));
  },
};
