import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  daysBetween,
  monthOf,
  parseDay,
  parseWallTime,
  wallTimeAt,
  weekdayOf,
} from './calendar';
import { daysLate } from './charge-state';
import { formatDay, formatDayShort } from './date-format';
import { defaultDueDate } from './due-date';
import { dayIn, instantAt, isTimeZone, monthIn, startOfDay, wallClockIn } from './zone';

const SAO_PAULO = 'America/Sao_Paulo';
const seeded = { seed: 20270106, numRuns: 500 };
const utcDay = (offset) => new Date(Date.UTC(2015, 0, 1 + offset)).toISOString().slice(0, 10);
const offsets = fc.integer({ min: 0, max: 9_000 });
const zones = fc.constantFrom(
  SAO_PAULO,
  'America/Manaus',
  'Europe/Lisbon',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
);

test.each(['10/01/2027', '10/1/27', '10-01-2027', '10.01.2027', '10012027', ' 2027-01-10 '])(
  'reads the day %j',
  (typed) => {
    expect(parseDay(typed)).toEqual({ value: '2027-01-10' });
  },
);

test.each([
  ['29/02/2027', /não existe/],
  ['01/13/2027', /não existe/],
  ['10/01', /como 10\/01\/2027/],
  ['10/01/1927', /entre 2000 e 2099/],
])('refuses the day %j, naming the cause', (typed, cause) => {
  expect(parseDay(typed).error).toMatch(cause);
});

test('reads times as people type them', () => {
  expect(
    ['14:30', '14h30', '1430', '9h', '9', '930', '14'].map((typed) => parseWallTime(typed).value),
  ).toEqual(['14:30', '14:30', '14:30', '09:00', '09:00', '09:30', '14:00']);
  for (const typed of ['24:00', '14:60', '9:5', '']) expect(parseWallTime(typed).error).toMatch(/14:30/);
});

test('day arithmetic agrees with counting in UTC', () => {
  fc.assert(
    fc.property(offsets, offsets, (from, to) => {
      expect(addDays(utcDay(from), to - from)).toBe(utcDay(to));
      expect(daysBetween(utcDay(from), utcDay(to))).toBe(to - from);
      expect(weekdayOf(utcDay(from))).toBe(new Date(utcDay(from)).getUTCDay());
      expect(parseDay(formatDay(utcDay(from)))).toEqual({ value: utcDay(from) });
    }),
    seeded,
  );
});

test('a wall time survives the trip through an instant', () => {
  // From 04:00, clear of the hour that a clock change skips.
  fc.assert(
    fc.property(offsets, fc.integer({ min: 240, max: 1_439 }), zones, (offset, minutes, zone) => {
      const wall = { day: utcDay(offset), time: wallTimeAt(minutes) };
      expect(wallClockIn(instantAt(wall.day, wall.time, zone), zone)).toEqual(wall);
    }),
    seeded,
  );
});

test('a day whose midnight was skipped starts at 01:00', () => {
  expect(startOfDay('2018-11-04', SAO_PAULO).toISOString()).toBe('2018-11-04T03:00:00.000Z');
});

test('days and months are those of the business', () => {
  const charge = { status: 'open', amountCents: 100, paidCents: 0, voidedAt: null, dueDate: '2027-03-10' };
  expect(formatDayShort(charge.dueDate)).toBe('10/03');
  expect(daysLate(charge, dayIn('2027-03-11T01:30Z', SAO_PAULO))).toBe(0);
  expect(daysLate(charge, dayIn('2027-03-11T03:00Z', SAO_PAULO))).toBe(1);
  expect(monthIn('2027-04-01T00:30Z', SAO_PAULO)).toBe('2027-03');
  expect(['America/Recife', 'America/Gotham', '+03:00'].map(isTimeZone)).toEqual([true, false, false]);
});

test('a default due date is the first due day that is neither past nor before its month', () => {
  fc.assert(
    fc.property(
      offsets,
      fc.integer({ min: -3, max: 3 }),
      fc.integer({ min: 1, max: 31 }),
      (offset, ahead, dueDay) => {
        const today = utcDay(offset);
        const month = addMonths(monthOf(today), ahead);
        const isDueDay = (day) =>
          Number(day.slice(8)) === dueDay ||
          (Number(day.slice(8)) < dueDay && addDays(day, 1).endsWith('-01'));
        let expected = `${month}-01`;
        while (expected < today || !isDueDay(expected)) expected = addDays(expected, 1);
        expect(defaultDueDate(month, dueDay, today)).toEqual({
          dueDate: expected,
          moved: monthOf(expected) !== month,
        });
      },
    ),
    seeded,
  );
});
