import { deleteExpiredRows } from '../repositories/cleanupRepository.ts';
import { deleteCodesCreatedBefore } from '../repositories/emailCodeRepository.ts';
import { EMAIL_CODE_LIMIT_WINDOW_MS } from '../services/emailCodes.ts';
import type { Job } from './jobQueue.ts';

export const deleteExpiredRowsJob: Job = {
  name: 'delete-expired-rows',
  schedule: '17 * * * *',
  async handle(_payload, { database, clock }) {
    const now = clock.now();

    await deleteExpiredRows(database, now);
    // An expired code still counts towards the hourly limits.
    await deleteCodesCreatedBefore(database, new Date(now.getTime() - EMAIL_CODE_LIMIT_WINDOW_MS));
  },
};
