import { messageJobs } from '../messages/jobs';
import { receiptJobs } from '../receipts/jobs';
import type { Job, Runtime } from '../runtime';
import { scheduleJobs } from '../schedule/jobs';

const JOBS: Record<string, Job> = { ...scheduleJobs, ...messageJobs, ...receiptJobs };

/** Runs every job once. One that fails does not stop the others. */
export async function runDueJobs(runtime: Runtime): Promise<void> {
  for (const [job, run] of Object.entries(JOBS)) {
    await run(runtime).catch((error: unknown) => runtime.log.error({ err: error, job }, 'Job failed'));
  }
}
