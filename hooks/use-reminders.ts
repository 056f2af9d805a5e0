import { trpc, type RouterOutputs } from '@/lib/api';
import { BY_CURSOR, withItems } from '@/lib/api/paging';
import { flushChargeDecisions } from '@/lib/outbox/flush';
import { chargeMessage } from '@/lib/push/charge-message';
import type { Day } from '@shared/domain/calendar';
import { useToday } from './use-today';

export type ChargeReminders = RouterOutputs['reminders']['ofCharge'];
export type FollowUp = RouterOutputs['reminders']['followUp']['items'][number];

export function useChargeReminders(chargeId: string) {
  return trpc.reminders.ofCharge.useQuery({ chargeId });
}

export function useReminderActions(chargeId: string) {
  const sendNow = trpc.reminders.sendNow.useMutation();
  const pause = trpc.reminders.pause.useMutation();
  return {
    sendNow: () => sendNow.mutateAsync({ chargeId }),
    sending: sendNow.isPending,
    /** Null resumes. */
    pauseUntil: (until: Day | null) => pause.mutateAsync({ chargeId, until }),
    pausing: pause.isPending,
  };
}

/** The charges that need a personal word. `data.items` holds every page loaded so far. */
export function useFollowUps() {
  return trpc.reminders.followUp.useInfiniteQuery({ includeNew: true }, { ...BY_CURSOR, select: withItems });
}

export function useFollowUpCounts(): { lateCount: number; newCount: number } {
  const { total = 0, newCount = 0 } =
    trpc.reminders.followUp.useQuery({ limit: 1, includeNew: true }).data ?? {};
  return { lateCount: total - newCount, newCount };
}

/** The message to send by hand about a charge, from its current balance. */
export function useChargeMessage(): (chargeId: string) => Promise<string> {
  const { charges } = trpc.useUtils();
  const today = useToday();
  return async (id) => {
    await flushChargeDecisions();
    return chargeMessage(await charges.get.fetch({ id }, { staleTime: 0 }), today);
  };
}
