import { toast } from '@/lib/toast';

/** Runs an action that has no form to show its failure in. */
export async function attempt(action: () => Promise<unknown>): Promise<void> {
  try {
    await action();
  } catch (error) {
    toast.error((error as Error).message);
  }
}
