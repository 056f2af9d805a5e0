import { useState } from 'react';
import type { QueueItem } from '@/hooks/use-review-queue';
import { useBusiness } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-today';
import type { Day } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';
import { sumCents } from '@shared/domain/money';
import {
  checkAmounts,
  expectedAmounts,
  withShare,
  withTotal,
  type CheckedAmounts,
  type ReceivedAmounts,
} from '@shared/domain/received-amounts';
import { likelyReceivedDay, parseReceivedDay } from '@shared/domain/received-day';
import { dayIn } from '@shared/domain/zone';

export interface Approval {
  payments: { chargeId: string; amountCents: number }[];
  paidOn: Day;
}

export interface ReceivedForm {
  amounts: ReceivedAmounts;
  day: string;
  errors: CheckedAmounts & { dayError?: string };
  /** What would stay open if the typed amounts were recorded. */
  remainingCents: number;
  typeTotal: (typed: string) => void;
  typeShare: (index: number, typed: string) => void;
  typeDay: (typed: string) => void;
  /** What to record, or else the message of the first field that is wrong. */
  read: () => Approval | string;
}

/** Starts from the amount expected, never from the amount read. */
export function useReceivedForm({
  charges,
  uploadedAt,
  reading,
  hints,
  expectedCents,
}: QueueItem): ReceivedForm {
  const { timeZone } = useBusiness();
  const today = useToday();
  const balances = charges.map((charge) => charge.balanceCents);
  const [amounts, setAmounts] = useState(() => expectedAmounts(balances));
  const [typedDay, typeDay] = useState<string>();
  const [attempted, setAttempted] = useState(false);

  // The device's clock may be behind the server's, which stamped the upload.
  const sentOn = dayIn(uploadedAt, timeZone);
  const day = typedDay ?? formatDay(likelyReceivedDay(sentOn, reading, hints));
  const paidOn = parseReceivedDay(day, sentOn > today ? sentOn : today);
  const checked = checkAmounts(amounts, balances);
  const { cents } = checked;

  return {
    amounts,
    day,
    errors: attempted ? { ...checked, dayError: paidOn.error } : { shareErrors: [] },
    remainingCents: cents ? expectedCents - sumCents(cents, (share) => share) : 0,
    typeTotal: (typed) => setAmounts(withTotal(balances, typed)),
    typeShare: (index, typed) => setAmounts(withShare(amounts, index, typed)),
    typeDay,
    read() {
      setAttempted(true);
      if (!cents) return checked.totalError ?? checked.shareErrors.find(Boolean) ?? '';
      if (paidOn.error !== undefined) return paidOn.error;
      return {
        payments: charges.map(({ id }, index) => ({ chargeId: id, amountCents: cents[index] ?? 0 })),
        paidOn: paidOn.value,
      };
    },
  };
}
