import { skipToken } from '@tanstack/react-query';
import { asApiError, trpc, type RouterOutputs } from '@/lib/api';
import type { Day } from '@shared/domain/calendar';
import { useCommand } from './use-command';

export type Suggestions = RouterOutputs['appointments']['suggest'];

/** Only the professional is told of a clash as such, and may then accept it. */
const isClash = (error: unknown): boolean => error !== null && asApiError(error).reason === 'clash';

export function useBook() {
  const mutation = trpc.appointments.create.useMutation();
  return { book: useCommand(mutation), clashed: isClash(mutation.error) };
}

export function useReschedule() {
  const { appointments } = trpc.useUtils();
  // A refusal may mean that the session moved or that a suggestion was taken meanwhile.
  const mutation = trpc.appointments.reschedule.useMutation({
    onError: () => void appointments.suggest.invalidate(),
  });
  return { reschedule: useCommand(mutation), clashed: isClash(mutation.error) };
}

/** Dropped on leaving, so that the form never opens on a time that the session no longer has. */
export function useSuggestions(id: string) {
  return trpc.appointments.suggest.useQuery({ id }, { gcTime: 0 });
}

export function useFreeTimes(serviceId: string, from: Day | undefined) {
  return trpc.appointments.freeTimes.useQuery(serviceId && from ? { serviceId, from } : skipToken, {
    gcTime: 0,
  });
}
