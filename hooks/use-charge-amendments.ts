import { useMutation } from '@tanstack/react-query';
import { api, refreshAll, type RouterInputs } from '@/lib/api';
import { flush } from '@/lib/outbox';
import { useCommand } from './use-command';

type Inputs = RouterInputs['charges'];

function useAmendment<Input extends { commandId?: string }>(
  send: (input: Input) => Promise<unknown>,
): (input: Input) => Promise<unknown> {
  return useCommand(
    useMutation({
      // The version on screen counts the queued decisions, so they go first.
      mutationFn: (input: Input) => flush().then(() => send(input)),
      meta: { refresh: false },
      onSuccess: refreshAll,
      onError: () => void refreshAll(),
    }),
  );
}

/** Editing and voiding change what can be billed, so they need a connection. */
export const useEditCharge = () =>
  useAmendment((input: Inputs['edit']) => api.trpc.charges.edit.mutate(input));

export const useVoidCharge = () =>
  useAmendment((input: Inputs['void']) => api.trpc.charges.void.mutate(input));
