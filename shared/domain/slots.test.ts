import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wallTimeAt } from './calendar';
import { fitsWorkingHours, freeStarts } from './slots';

const MINUTE = 60_000;
const timeZone = 'America/Sao_Paulo';

test('hours 09:00 to 12:00 with a booking at 10:00 leave 09:00 and 11:00', () => {
  const week = { timeZone, workingHours: [{ weekday: 4, start: '09:00', end: '12:00' }] };
  const busy = [{ start: '2027-01-07T13:00:00Z', durationMin: 60 }];
  expect(freeStarts(week, busy, 60, new Date('2027-01-06T12:00:00Z')).slice(0, 3)).toEqual(
    ['2027-01-07T12:00:00Z', '2027-01-07T14:00:00Z', '2027-01-14T12:00:00Z'].map((iso) => new Date(iso)),
  );
});

test('a session may span two periods that touch, but not a break', () => {
  const periods = (...times) => ({
    timeZone,
    workingHours: times.map(([start, end]) => ({ weekday: 4, start, end })),
  });
  const session = { start: '2027-01-07T11:30:00-03:00', durationMin: 60 };
  expect(fitsWorkingHours(periods(['12:00', '14:00'], ['09:00', '12:00']), session)).toBe(true);
  expect(fitsWorkingHours(periods(['12:15', '14:00'], ['09:00', '12:00']), session)).toBe(false);
});

/** Looks at every minute of every quarter hour, with the zone's offsets written out by hand. */
function bruteForce({ offsetAt, periods, busy, durationMin, now }) {
  const isOpen = (minute) => {
    const wall = new Date((minute + offsetAt(minute)) * MINUTE);
    const ofDay = wall.getUTCHours() * 60 + wall.getUTCMinutes();
    return periods.some(
      ({ weekday, from, to }) => weekday === wall.getUTCDay() && from <= ofDay && ofDay < to,
    );
  };
  const isTaken = (minute) => busy.some(({ from, length }) => from <= minute && minute < from + length);
  const found = [];
  for (let start = now + 1; start <= now + 14 * 1440 && found.length < 6; start++) {
    if (start % 15 !== 0) continue;
    let end = start;
    while (end < start + durationMin && isOpen(end) && !isTaken(end)) end++;
    if (end === start + durationMin) found.push(new Date(start * MINUTE));
  }
  return found;
}

const CLOCK_CHANGE = Date.parse('2018-11-04T03:00:00Z') / MINUTE;
const ZONES = [
  { zone: 'America/Sao_Paulo', offsetAt: (minute) => (minute < CLOCK_CHANGE ? -180 : -120) },
  { zone: 'America/Rio_Branco', offsetAt: () => -300 },
  { zone: 'Asia/Kathmandu', offsetAt: () => 345 },
];

test('free slots equal a brute-force answer', () => {
  const period = fc
    .tuple(fc.nat(6), fc.integer({ min: 4, max: 90 }), fc.integer({ min: 1, max: 24 }))
    .map(([weekday, quarter, length]) => ({
      weekday,
      from: quarter * 15,
      to: Math.min(quarter + length, 95) * 15,
    }));
  const booking = fc.record({
    after: fc.integer({ min: -480, max: 7 * 1440 }),
    length: fc.integer({ min: 15, max: 480 }),
  });
  const scenario = fc.record({
    place: fc.constantFrom(...ZONES),
    periods: fc.array(period, { maxLength: 8 }),
    bookings: fc.array(booking, { maxLength: 30, size: 'max' }),
    durationMin: fc.integer({ min: 15, max: 200 }),
    now: fc.integer({ min: CLOCK_CHANGE - 10 * 1440, max: CLOCK_CHANGE + 1440 }),
  });

  fc.assert(
    fc.property(scenario, ({ place, periods, bookings, durationMin, now }) => {
      const busy = bookings.map(({ after, length }) => ({ from: now + after, length }));
      const starts = freeStarts(
        {
          timeZone: place.zone,
          workingHours: periods.map(({ weekday, from, to }) => ({
            weekday,
            start: wallTimeAt(from),
            end: wallTimeAt(to),
          })),
        },
        busy.map(({ from, length }) => ({ start: new Date(from * MINUTE), durationMin: length })),
        durationMin,
        new Date(now * MINUTE),
      );
      expect(starts).toEqual(bruteForce({ ...place, periods, busy, durationMin, now }));
    }),
    { seed: 20270106, numRuns: 500 },
  );
});
