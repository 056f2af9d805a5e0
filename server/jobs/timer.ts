import { Cron } from 'croner';
import type { Runtime } from '../runtime';
import { runDueJobs, type Jobs } from './due-jobs';

const EVERY_FIVE_MINUTES = '*/5 * * * *';

/** Runs the jobs every few minutes, one round at a time. The answer stops them and waits for the round. */
export function repeatJobs(runtime: Runtime, jobs: Jobs): () => Promise<void> {
  let round = Promise.resolve();
  const timer = new Cron(EVERY_FIVE_MINUTES, { protect: true }, () => (round = runDueJobs(runtime, jobs)));
  return () => {
    timer.stop();
    return round;
  };
}
