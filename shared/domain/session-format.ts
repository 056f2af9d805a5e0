import { t } from '../i18n';
import type { AppointmentStatus, Obstacle } from './appointment-state';
import { weekdayOf } from './calendar';
import { formatDayShort, weekdayName } from './date-format';
import type { WeeklySlot } from './enrollment';
import { endOf, type Booking } from './slots';
import { dayIn, offsetAt, timeIn, wallClockIn, type Instant } from './zone';

/** "qua" */
export function weekdayShort(weekday: number): string {
  return weekdayName(weekday).slice(0, 3);
}

/** "qua, 13/01, às 14:30" */
export function formatWhen(instant: Instant, timeZone: string): string {
  const { day, time } = wallClockIn(instant, timeZone);
  return t('schedule.when', { weekday: weekdayShort(weekdayOf(day)), day: formatDayShort(day), time });
}

/** "14:30 – 15:30" */
export function formatTimeSpan(session: Booking, timeZone: string): string {
  return `${timeIn(session.start, timeZone)} – ${timeIn(endOf(session), timeZone)}`;
}

/** "ter 09:00, qui 14:30" */
export function formatSlots(slots: WeeklySlot[]): string {
  return slots.map(({ weekday, time }) => `${weekdayShort(weekday)} ${time}`).join(', ');
}

/** The start on a device that is `deviceOffset` minutes east of UTC, or null if it reads the same there. */
export function formatOnDevice(start: Instant, timeZone: string, deviceOffset: number): string | null {
  if (offsetAt(start, timeZone) === deviceOffset) return null;
  const shifted = new Date(new Date(start).getTime() + deviceOffset * 60_000);
  return dayIn(shifted, 'UTC') === dayIn(start, timeZone)
    ? timeIn(shifted, 'UTC')
    : formatWhen(shifted, 'UTC');
}

export function explainObstacle(
  obstacle: Obstacle,
  session: { status: AppointmentStatus; cancelWindowHours: number },
): string {
  if (obstacle === 'status') return t(`schedule.errors.status.${session.status}`);
  return obstacle === 'role'
    ? t('schedule.errors.role')
    : t('schedule.errors.window', { count: session.cancelWindowHours });
}
