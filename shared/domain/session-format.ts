import { t } from '../i18n';
import { weekdayOf } from './calendar';
import { formatDayShort, weekdayName } from './date-format';
import { wallClockIn, type Instant } from './zone';

/** "qua" */
export function weekdayShort(weekday: number): string {
  return weekdayName(weekday).slice(0, 3);
}

/** "qua, 13/01, às 14:30" */
export function formatWhen(instant: Instant, timeZone: string): string {
  const { day, time } = wallClockIn(instant, timeZone);
  return t('schedule.when', { weekday: weekdayShort(weekdayOf(day)), day: formatDayShort(day), time });
}
