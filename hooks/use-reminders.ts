import { trpc, type RouterOutputs } from '@/lib/api';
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

/** Late charges that need a personal word. `data.items` holds every page loaded so far. */
export function useFollowUps() {
  return trpc.reminders.followUp.useInfiniteQuery(
    {},
    {
      getNextPageParam: (page) => page.nextCursor,
      select: (data) => ({ ...data, items: data.pages.flatMap((page) => page.items) }),
    },
  );
}

export function useFollowUpCount(): number {
  return trpc.reminders.followUp.useQuery({ limit: 1 }).data?.total ?? 0;
}

export function useSaveReminderSettings() {
  return trpc.business.update.useMutation().mutateAsync;
}

/** The message to send by hand about a charge, from its current balance. */
export function useChargeMessage(): (chargeId: string) => Promise<string> {
  const { charges } = trpc.useUtils();
  const today = useToday();
  return async (id) => chargeMessage(await charges.get.fetch({ id }), today);
}
