import type { ListedCharge } from '@/lib/outbox/month-overlay';
import { daysBetween, type Day } from '@shared/domain/calendar';
import { chargeAllows, daysLate } from '@shared/domain/charge-state';
import { formatDayRelative } from '@shared/domain/date-format';
import { formatMoneyShort } from '@shared/domain/money';
import { dayIn, wallClockIn } from '@shared/domain/zone';
import { t } from '@shared/i18n';

export const shownName = (name: string): string => name || t('common.removedClient');

/** Joins the facts that apply into one line. */
export function factLine(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

function mainFact(charge: ListedCharge, today: Day): string | null {
  const { pendingReceipt, lastPaidOn } = charge;
  if (charge.voidedAt) return charge.voidReason;
  if (pendingReceipt) {
    const { day, time } = wallClockIn(pendingReceipt.uploadedAt, charge.business.timeZone);
    const wording = pendingReceipt.sentByClient ? 'sent' : 'attached';
    return t(`billing.row.${wording}`, { day: formatDayRelative(day, today), time });
  }
  if (charge.status === 'paid' && lastPaidOn) {
    const wording = Math.abs(daysBetween(lastPaidOn, today)) > 1 ? 'paidOn' : 'paid';
    return t(`billing.row.${wording}`, { day: formatDayRelative(lastPaidOn, today) });
  }
  const late = daysLate(charge, today);
  return late > 0
    ? t('billing.row.late', { count: late })
    : t('billing.row.due', { day: formatDayRelative(charge.dueDate, today) });
}

/** Where a charge stands, as its professional reads it: "3 dias de atraso · lembrete ontem". */
export function describeCharge(charge: ListedCharge, today: Day): string {
  const chased = chargeAllows(charge, 'remind');
  const remindedOn = charge.lastReminderAt && dayIn(charge.lastReminderAt, charge.business.timeZone);
  return factLine(
    mainFact(charge, today),
    charge.paidCents > 0 &&
      charge.balanceCents > 0 &&
      t('billing.row.part', {
        paid: formatMoneyShort(charge.paidCents),
        amount: formatMoneyShort(charge.amountCents),
      }),
    chased && remindedOn && t('billing.row.reminded', { day: formatDayRelative(remindedOn, today) }),
    chased && !charge.hasApp && t('billing.row.noApp'),
  );
}
