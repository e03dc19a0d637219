import { deleteFilesJob } from './deleteFilesJob.ts';
import type { Job } from './jobQueue.ts';

// prettier-ignore
export const allJobs: Job[] = [
  deleteFilesJob,
];
