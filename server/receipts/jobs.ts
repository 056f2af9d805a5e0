import type { Job } from '../runtime';

export const receiptJobs: Record<string, Job> = {};
