import type { Job } from '../runtime';

export const messageJobs: Record<string, Job> = {};
