import { deleteExpiredCredentialsJob } from './deleteExpiredCredentialsJob.ts';
import { deleteExpiredPairingsJob } from './deleteExpiredPairingsJob.ts';
import { deleteAbandonedUploadJob } from './deleteAbandonedUploadJob.ts';
import { deleteFilesJob } from './deleteFilesJob.ts';
import { deleteOrphanedFilesJob } from './deleteOrphanedFilesJob.ts';
import { importModelJob } from './importModelJob.ts';
import type { Job } from './jobQueue.ts';
import { revokeAppleTokenJob } from './revokeAppleTokenJob.ts';
import { sendMailJob } from './sendMailJob.ts';

// prettier-ignore
export const allJobs: Job[] = [
  deleteExpiredCredentialsJob,
  deleteExpiredPairingsJob,
  deleteAbandonedUploadJob,
  deleteFilesJob,
  deleteOrphanedFilesJob,
  revokeAppleTokenJob,
  sendMailJob,
  importModelJob,
];
