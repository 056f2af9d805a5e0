import type { Job } from '../runtime';
import { topUpSchedules } from './top-up';

export const scheduleJobs: Record<string, Job> = { topUpSchedules };
