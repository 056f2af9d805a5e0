import { t } from '../i18n';
import type { Day, Month } from './calendar';
import { formatDayNear, formatMonthNear } from './date-format';
import { formatMoney, sumCents } from './money';

export interface OwedCharge {
  month: Month;
  dueDate: Day;
  balanceCents: number;
}

/** Reminder texts a business may send in one of its days, and the server in any 24 hours. */
export const SMS_DAILY_CAPS = { business: 50, server: 1_000 } as const;

const SMS_NAME_LENGTH = 30;

function describe(
  charges: readonly OwedCharge[],
  today: Day,
): { count: number; amount: string; due: string; month: string } {
  const oldest = charges.reduce((a, b) => (b.dueDate < a.dueDate ? b : a));
  return {
    count: charges.length,
    amount: formatMoney(sumCents(charges, (charge) => charge.balanceCents)),
    due: formatDayNear(oldest.dueDate, today),
    month: formatMonthNear(oldest.month, today),
  };
}

export function reminderTitle(businessName: string): string {
  return t('messages.reminder.title', { business: businessName });
}

/** Shown on lock screens, so it names no service, client or note. */
export function reminderBody(charges: readonly OwedCharge[], today: Day): string {
  return t('messages.reminder.body', describe(charges, today));
}

/** One SMS segment in the basic GSM alphabet. The name keeps no punctuation, so it cannot carry a link. */
export function reminderSms(businessName: string, charges: readonly OwedCharge[], today: Day): string {
  const business = businessName
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9&]+/g, ' ')
    .trim()
    .slice(0, SMS_NAME_LENGTH)
    .trim();
  return t('messages.reminder.sms', {
    ...describe(charges, today),
    business: business || t('messages.reminder.smsSender'),
  }).replace(/\u00a0/g, ' ');
}
