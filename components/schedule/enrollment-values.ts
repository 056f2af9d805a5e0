import { optional } from '@/components/ui/form/use-parsed-form';
import type { Enrollment } from '@/hooks/use-enrollments';
import { monthOf, parseDay, parseWallTime, weekdayOf, type Day, type Month } from '@shared/domain/calendar';
import { formatDay } from '@shared/domain/date-format';
import type { BillingType, WeeklySlot } from '@shared/domain/enrollment';
import { formatMoney, parseAmount } from '@shared/domain/money';
import type { Parsed } from '@shared/domain/parsed';
import { t } from '@shared/i18n';
import { PARTY_PARSERS } from './party-fields';

/** The enrollment form as typed, under the names that the server's refusals use. */
export interface TypedEnrollment {
  clientId: string;
  serviceId: string;
  slots: WeeklySlot[];
  startDate: string;
  endDate: string;
  includePast: boolean;
  billingType: BillingType;
  amountCents: string;
  fromMonth: Month;
}

export function parseSlots(typed: WeeklySlot[]): Parsed<WeeklySlot[]> {
  const slots: WeeklySlot[] = [];
  for (const { weekday, time } of typed) {
    const parsed = parseWallTime(time);
    if (parsed.error !== undefined) return { error: parsed.error };
    slots.push({ weekday, time: parsed.value });
  }
  return slots.length > 0 ? { value: slots } : { error: t('schedule.errors.noSlots') };
}

export const ENROLLMENT_PARSERS = {
  ...PARTY_PARSERS,
  slots: parseSlots,
  startDate: parseDay,
  endDate: optional(parseDay),
  amountCents: parseAmount,
};

export function blankEnrollment(clientId: string, today: Day): TypedEnrollment {
  return {
    clientId,
    serviceId: '',
    slots: [{ weekday: weekdayOf(today), time: '' }],
    startDate: formatDay(today),
    endDate: '',
    includePast: false,
    billingType: 'monthly',
    amountCents: '',
    fromMonth: monthOf(today),
  };
}

/** Shows the latest terms, so that a raise which has yet to begin can be changed or taken back. */
export function typedEnrollment(enrollment: Enrollment, today: Day): TypedEnrollment {
  const { clientId, serviceId, slots, startDate, endDate, terms } = enrollment;
  const latest = terms.reduce((_, later) => later);
  return {
    clientId,
    serviceId,
    slots,
    startDate: formatDay(startDate),
    endDate: endDate ? formatDay(endDate) : '',
    includePast: false,
    billingType: latest.billingType,
    amountCents: formatMoney(latest.amountCents),
    fromMonth: latest.fromMonth > monthOf(today) ? latest.fromMonth : monthOf(today),
  };
}
