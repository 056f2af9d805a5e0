import { api, refreshAll, type RouterInputs } from '@/lib/api';
import { flush } from '@/lib/outbox';
import { useCommand } from './use-command';

type Amend<Input> = (input: Input) => Promise<unknown>;

/** Editing and voiding change what can be billed, so they need a connection. */
function useAmendment<Input extends { commandId?: string }>(send: Amend<Input>): Amend<Input> {
  return useCommand({
    async mutateAsync(input: Input) {
      // The version on screen counts the queued decisions, so they go first.
      await flush();
      return send(input).finally(refreshAll);
    },
  });
}

export function useEditCharge(): Amend<RouterInputs['charges']['edit']> {
  return useAmendment(api.trpc.charges.edit.mutate);
}

export function useVoidCharge(): Amend<RouterInputs['charges']['void']> {
  return useAmendment(api.trpc.charges.void.mutate);
}
