import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween } from './calendar';
import { isReminderHour, plannedReminderDays, upcomingReminderDays } from './reminder-dates';
import { MAX_LOCAL_REMINDERS, planLocalReminders } from './reminder-plan';
import { reminderSms } from './reminder-text';

const business = { id: 'b', name: 'Estúdio', timeZone: 'America/Sao_Paulo', reminderDaysAfterDue: 2 };
const day = (number) => addDays('2027-02-28', number);
const march = (number, time = '09:00') => new Date(`${day(number)}T${time}:00-03:00`);
const owed = (more) => ({
  id: 'c',
  business,
  status: 'open',
  amountCents: 30_000,
  paidCents: 0,
  voidedAt: null,
  dueDate: day(10),
  lastReminderAt: null,
  remindersSent: 0,
  remindersPausedUntil: null,
  ...more,
});

test.each([
  ['on time', {}, march(1), [12, 15, 18]],
  ['after a rejection', { status: 'rejected' }, march(1), [12, 15, 18]],
  ['after downtime', {}, march(16), [16, 19, 22]],
  ['three days after a late one', { remindersSent: 1, lastReminderAt: march(16) }, march(16), [19, 22]],
  ['at 19:00', {}, march(12, '19:00'), [13, 16, 19]],
  ['after one sent by hand', { lastReminderAt: march(12, '08:00') }, march(12), [13, 16, 19]],
  ['after a pause', { remindersPausedUntil: day(14) }, march(1), [15, 18, 21]],
  ['used up', { remindersSent: 3 }, march(1), []],
  ['under review', { status: 'underReview' }, march(1), []],
  ['paid', { status: 'paid', paidCents: 30_000 }, march(1), []],
  ['voided', { voidedAt: march(1) }, march(1), []],
])('the days to come: %s', (_, more, now, days) => {
  expect(upcomingReminderDays(owed(more), business, now)).toEqual(days.map(day));
});

test("the hours are 09:00 up to 19:00 in the business's zone", () => {
  const times = ['08:59', '09:00', '18:59', '19:00'].map((time) => march(12, time));
  expect(times.map((now) => isReminderHour(now, 'America/Sao_Paulo'))).toEqual([false, true, true, false]);
  expect(times.map((now) => isReminderHour(now, 'America/Manaus'))).toEqual([false, false, true, true]);
});

test('whichever days the job runs on, at most three go out, three days apart and never early', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 40, maxLength: 40 }), fc.nat(10), (running, offset) => {
      const policy = { ...business, reminderDaysAfterDue: offset };
      const sent = [];
      let charge = owed();
      for (const [number, runs] of running.entries()) {
        if (!runs || upcomingReminderDays(charge, policy, march(number))[0] !== day(number)) continue;
        sent.push(day(number));
        charge = owed({ remindersSent: sent.length, lastReminderAt: march(number) });
      }
      const planned = plannedReminderDays(day(10), offset);
      expect(sent.length).toBeLessThanOrEqual(3);
      expect(sent[0]).toBe(
        running.map((runs, number) => runs && day(number)).find((each) => each && each >= planned[0]),
      );
      for (const [index, each] of sent.entries()) {
        expect(each >= planned[index]).toBe(true);
        if (index > 0) expect(daysBetween(sent[index - 1], each)).toBeGreaterThanOrEqual(3);
      }
    }),
    { seed: 5 },
  );
});

test('a phone plans one reminder a business a day, and none in the past', () => {
  const plan = planLocalReminders([owed(), owed({ id: 'sibling' })], march(12, '10:00'));
  expect(plan.map(({ at, chargeIds }) => [at, chargeIds])).toEqual(
    [15, 18].map((number) => [march(number, '09:30'), ['c', 'sibling']]),
  );
});

test('a phone plans only the soonest ones', () => {
  const charges = Array.from({ length: 30 }, (_, index) =>
    owed({ business: { ...business, id: `b${index}` } }),
  );
  const plan = planLocalReminders(charges, march(1));
  expect(plan).toHaveLength(MAX_LOCAL_REMINDERS);
  expect(plan.at(-1).at).toEqual(march(15, '09:30'));
});

test('an SMS is one unaccented segment whatever the name, amount and number of charges', () => {
  const name = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 120 }), fc.constant('Ação'.repeat(30)));
  fc.assert(
    fc.property(
      name,
      fc.integer({ min: 1, max: 100_000_000 }),
      fc.integer({ min: 1, max: 120 }),
      (business, balanceCents, count) => {
        const charges = Array(count).fill({ month: '2026-12', dueDate: '2026-12-10', balanceCents });
        expect(reminderSms(business, charges, day(12))).toMatch(/^[A-Za-z0-9 &:!$.,/]{1,160}$/);
      },
    ),
    { seed: 5 },
  );
});
