import { messageJobs } from '../messages/jobs';
import { receiptJobs } from '../receipts/jobs';
import type { Job, Runtime } from '../runtime';
import { scheduleJobs } from '../schedule/jobs';
import { purgeExpired } from './purge';

export type Jobs = Record<string, Job>;

export const DUE_JOBS: Jobs = { ...scheduleJobs, ...messageJobs, ...receiptJobs, purgeExpired };

/** Runs every job once. One that fails does not stop the others. */
export async function runDueJobs(runtime: Runtime, jobs: Jobs = DUE_JOBS): Promise<void> {
  for (const [job, run] of Object.entries(jobs)) {
    if (runtime.stopping.aborted) return;
    await run(runtime).catch((error: unknown) => runtime.log.error({ err: error, job }, 'Job failed'));
  }
}
