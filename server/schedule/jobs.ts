import type { Job } from '../runtime';

export const scheduleJobs: Record<string, Job> = {};
