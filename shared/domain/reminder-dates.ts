import { addDays, type Day } from './calendar';
import { chargeAllows, type ChargeState } from './charge-state';
import { dayIn, wallClockIn, type Instant } from './zone';

export const REMINDER_COUNT = 3;
export const REMINDER_INTERVAL_DAYS = 3;
/** In the business's zone, from the first up to and not including the second. */
export const REMINDER_HOURS = { from: '09:00', until: '19:00' } as const;

export interface ReminderPolicy {
  timeZone: string;
  reminderDaysAfterDue: number;
}

export interface RemindableCharge extends ChargeState {
  dueDate: Day;
  lastReminderAt: Instant | null;
  remindersSent: number;
  /** The last day of the pause. */
  remindersPausedUntil: Day | null;
}

const latest = (...days: Day[]): Day => days.reduce((a, b) => (a > b ? a : b));

const everyInterval = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index * REMINDER_INTERVAL_DAYS));

export function isReminderHour(now: Instant, timeZone: string): boolean {
  const { time } = wallClockIn(now, timeZone);
  return time >= REMINDER_HOURS.from && time < REMINDER_HOURS.until;
}

export function isPaused(charge: Pick<RemindableCharge, 'remindersPausedUntil'>, today: Day): boolean {
  return charge.remindersPausedUntil !== null && charge.remindersPausedUntil >= today;
}

/** The three days when nothing delays them. */
export function plannedReminderDays(dueDate: Day, daysAfterDue: number): Day[] {
  return everyInterval(addDays(dueDate, daysAfterDue), REMINDER_COUNT);
}

/** The days of the automatic reminders still to come, if the charge stays as it is. */
export function upcomingReminderDays(charge: RemindableCharge, policy: ReminderPolicy, now: Instant): Day[] {
  const { remindersSent, lastReminderAt, remindersPausedUntil } = charge;
  if (!chargeAllows(charge, 'remind') || remindersSent >= REMINDER_COUNT) return [];

  const { day: today, time } = wallClockIn(now, policy.timeZone);
  // Before the first, the last reminder was a manual one or belongs to an earlier due date.
  const gap = remindersSent > 0 ? REMINDER_INTERVAL_DAYS : 1;
  const next = latest(
    addDays(charge.dueDate, policy.reminderDaysAfterDue + remindersSent * REMINDER_INTERVAL_DAYS),
    time < REMINDER_HOURS.until ? today : addDays(today, 1),
    lastReminderAt ? addDays(dayIn(lastReminderAt, policy.timeZone), gap) : today,
    remindersPausedUntil ? addDays(remindersPausedUntil, 1) : today,
  );
  return everyInterval(next, REMINDER_COUNT - remindersSent);
}
