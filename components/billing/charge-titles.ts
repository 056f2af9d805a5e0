import type { Day, Month } from '@shared/domain/calendar';
import { capitalize, formatDayNear, formatMonthNear } from '@shared/domain/date-format';
import { t } from '@shared/i18n';
import { factLine, shownName } from './charge-text';

interface NamedCharge {
  month: Month;
  dueDate: Day;
  client: { name: string };
}

export const studentOf = ({ client }: NamedCharge): string => shownName(client.name);

/** Each name once. */
export const studentsOf = (charges: readonly NamedCharge[]): string =>
  [...new Set(charges.map(studentOf))].join(', ');

export const monthTitle = ({ month }: NamedCharge, today: Day): string =>
  capitalize(formatMonthNear(month, today));

/** "Janeiro · Ana Lima" */
export const chargeTitle = (charge: NamedCharge, today: Day): string =>
  `${monthTitle(charge, today)} · ${studentOf(charge)}`;

/** "vence em 10/01". The charge's month stands beside it and gives the year. */
export function dueText({ dueDate, month }: NamedCharge, today: Day): string {
  const wording = dueDate === today ? 'dueToday' : dueDate < today ? 'wasDue' : 'due';
  return t(`receipts.owed.${wording}`, { day: formatDayNear(dueDate, month) });
}

export const monthAndDue = (charge: NamedCharge, today: Day): string =>
  factLine(monthTitle(charge, today), dueText(charge, today));
