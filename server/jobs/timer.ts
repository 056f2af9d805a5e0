import { Cron } from 'croner';
import type { Runtime } from '../runtime';
import { runDueJobs, type Jobs } from './due-jobs';

const EVERY_FIVE_MINUTES = '*/5 * * * *';

/** Runs the jobs every few minutes, one round at a time. The answer stops them and waits for the round. */
export function repeatJobs(runtime: Runtime, jobs: Jobs): () => Promise<void> {
  let round = Promise.resolve();
  const timer = new Cron(EVERY_FIVE_MINUTES, { protect: true }, () => (round = runDueJobs(runtime, jobs)));
  // At once too, so that a server that is only ever up for minutes still gets its upkeep and backup.
  void timer.trigger();
  return () => {
    timer.stop();
    return round;
  };
}
