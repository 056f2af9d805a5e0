import { useRef } from 'react';
import { newCommandId } from '@/lib/api';

/** Sends a mutation with a command id that a retry of the same input reuses, so a lost answer never doubles it. */
export function useCommand<Input extends { commandId?: string }, Answer>(mutation: {
  mutateAsync: (input: Input) => Promise<Answer>;
}): (input: Input) => Promise<Answer> {
  const unanswered = useRef<{ input: string; commandId: string }>(undefined);
  return async (input) => {
    const written = JSON.stringify(input);
    if (unanswered.current?.input !== written)
      unanswered.current = { input: written, commandId: newCommandId() };
    const answer = await mutation.mutateAsync({ ...input, commandId: unanswered.current.commandId });
    unanswered.current = undefined;
    return answer;
  };
}
