import { reminderKey } from './message';
import { upcomingReminderDays, type RemindableCharge, type ReminderPolicy } from './reminder-dates';
import { instantAt } from './zone';

/** iOS keeps only 64 scheduled notifications an app. */
export const MAX_LOCAL_REMINDERS = 50;

/** After the server's first run of the day, so that its message, which states the balance, can come first. */
export const LOCAL_REMINDER_TIME = '09:30';

export interface KnownCharge extends RemindableCharge {
  id: string;
  business: ReminderPolicy & { id: string; name: string };
}

export interface PlannedReminder {
  key: string;
  at: Date;
  businessName: string;
  chargeIds: string[];
}

/** The reminders that a phone can show by itself: the soonest ones, one a business a day. */
export function planLocalReminders(charges: readonly KnownCharge[], now: Date): PlannedReminder[] {
  const plan = new Map<string, PlannedReminder>();
  for (const charge of charges) {
    const { business } = charge;
    for (const day of upcomingReminderDays(charge, business, now)) {
      const key = reminderKey(business.id, day);
      const at = instantAt(day, LOCAL_REMINDER_TIME, business.timeZone);
      const chargeIds = [...(plan.get(key)?.chargeIds ?? []), charge.id];
      if (at > now) plan.set(key, { key, at, businessName: business.name, chargeIds });
    }
  }
  return [...plan.values()].sort((a, b) => a.at.getTime() - b.at.getTime()).slice(0, MAX_LOCAL_REMINDERS);
}
