import { deleteExpiredCredentialsJob } from './deleteExpiredCredentialsJob.ts';
import { deleteFilesJob } from './deleteFilesJob.ts';
import type { Job } from './jobQueue.ts';
import { revokeAppleTokenJob } from './revokeAppleTokenJob.ts';
import { sendMailJob } from './sendMailJob.ts';

// prettier-ignore
export const allJobs: Job[] = [
  deleteExpiredCredentialsJob,
  deleteFilesJob,
  revokeAppleTokenJob,
  sendMailJob,
];
