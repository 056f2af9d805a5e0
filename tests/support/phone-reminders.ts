import { waitFor } from '@testing-library/react-native';
import { phone } from './fake-notifications';

export const { march, marchCharge, owingClient, runJobsAt, remindersOf } =
  globalThis.requireOutsideJest('./reminders.ts');

export const eventually = (check) => waitFor(check, { timeout: 20_000 });

export const scheduledTimes = () => [...phone.schedule.values()].map(({ trigger }) => trigger.date.getTime());

/** Waits until the phone holds a reminder at 09:30 on just these days of March. */
export const untilScheduled = (...days) =>
  eventually(() => expect(scheduledTimes()).toEqual(days.map((day) => Date.parse(march(day, '09:30')))));

export const trayBodies = () => phone.tray.map(({ content }) => content.body);
