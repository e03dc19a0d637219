import { deleteAbandonedUploadJob } from './deleteAbandonedUploadJob.ts';
import { deleteExpiredRowsJob } from './deleteExpiredRowsJob.ts';
import { deleteFilesJob } from './deleteFilesJob.ts';
import { deleteOrphanedFilesJob } from './deleteOrphanedFilesJob.ts';
import { importModelJob } from './importModelJob.ts';
import type { Job } from './jobQueue.ts';
import { revokeAppleTokenJob } from './revokeAppleTokenJob.ts';
import { sendMailJob } from './sendMailJob.ts';

export const allJobs: Job[] = [
  deleteExpiredRowsJob,
  deleteAbandonedUploadJob,
  deleteFilesJob,
  deleteOrphanedFilesJob,
  revokeAppleTokenJob,
  sendMailJob,
  importModelJob,
];
