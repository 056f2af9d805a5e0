import { addMonths, firstDayOf, monthOf, type Day, type Month, type WallTime } from './calendar';

export const DEFAULT_TIME_ZONE = 'America/Sao_Paulo';

/** A Date, or its ISO string as the API sends it. */
export type Instant = Date | string;

const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

const formatters = new Map<string, Intl.DateTimeFormat>();

// Numeric fields only: Hermes formats these natively, while @date-fns/tz would need Intl polyfills.
function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

export function isTimeZone(name: string): boolean {
  // Newer runtimes also accept offsets such as "+03:00", which phones do not.
  if (!/^[A-Za-z][\w/+-]*$/.test(name)) return false;
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

/** The zone's wall clock at an instant, written as if it were UTC. */
function wallClockMs(epochMs: number, timeZone: string): number {
  const fields = formatterFor(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields.map(Number);
  // With hour12 off, some runtimes write midnight as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Minutes east of UTC. */
export function offsetAt(instant: Instant, timeZone: string): number {
  const epochMs = new Date(instant).getTime();
  return wallClockMs(epochMs, timeZone) / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

export function wallClockIn(instant: Instant, timeZone: string): { day: Day; time: WallTime } {
  const iso = new Date(wallClockMs(new Date(instant).getTime(), timeZone)).toISOString();
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function dayIn(instant: Instant, timeZone: string): Day {
  return wallClockIn(instant, timeZone).day;
}

export function timeIn(instant: Instant, timeZone: string): WallTime {
  return wallClockIn(instant, timeZone).time;
}

export function monthIn(instant: Instant, timeZone: string): Month {
  return monthOf(dayIn(instant, timeZone));
}

/** At a clock change, a repeated time is its first occurrence and a skipped time moves forward. */
export function instantAt(day: Day, time: WallTime, timeZone: string): Date {
  const wall = Date.parse(`${day}T${time}:00Z`);
  const underOffsetAt = (epochMs: number): number => wall - (wallClockMs(epochMs, timeZone) - epochMs);
  const before = underOffsetAt(wall - DAY_MS);
  if (wallClockMs(before, timeZone) === wall) return new Date(before);
  const after = underOffsetAt(wall + DAY_MS);
  return new Date(wallClockMs(after, timeZone) === wall ? after : before);
}

export function startOfDay(day: Day, timeZone: string): Date {
  return instantAt(day, '00:00', timeZone);
}

/** From the month's first instant up to, and not including, the next month's. */
export function monthSpan(month: Month, timeZone: string): { from: Date; until: Date } {
  return {
    from: startOfDay(firstDayOf(month), timeZone),
    until: startOfDay(firstDayOf(addMonths(month, 1)), timeZone),
  };
}
