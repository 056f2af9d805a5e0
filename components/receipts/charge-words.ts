import type { Day, Month } from '@shared/domain/calendar';
import { capitalize, formatDayNear, formatMonthNear } from '@shared/domain/date-format';
import { t } from '@shared/i18n';

interface NamedCharge {
  month: Month;
  dueDate: Day;
  client: { name: string };
}

export const studentOf = ({ client }: NamedCharge): string => client.name || t('common.removedClient');

/** Each name once. */
export const studentsOf = (charges: readonly NamedCharge[]): string =>
  [...new Set(charges.map(studentOf))].join(', ');

export const monthTitle = ({ month }: NamedCharge, today: Day): string =>
  capitalize(formatMonthNear(month, today));

/** "Janeiro · Ana Lima" */
export const chargeTitle = (charge: NamedCharge, today: Day): string =>
  `${monthTitle(charge, today)} · ${studentOf(charge)}`;

/** "vence em 10/01" */
export function dueText({ dueDate }: NamedCharge, today: Day): string {
  if (dueDate === today) return t('receipts.owed.dueToday');
  return t(dueDate < today ? 'receipts.owed.wasDue' : 'receipts.owed.due', {
    day: formatDayNear(dueDate, today),
  });
}
