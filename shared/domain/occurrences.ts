import { addDays, firstDayOf, monthOf, weekdayOf, type Day } from './calendar';
import type { EnrollmentDates, WeeklySlot } from './enrollment';
import { instantAt } from './zone';

export const MAX_WEEKLY_SLOTS = 28;
const DAYS_AHEAD = 8 * 7;

/** One weekly slot on one day, as `YYYY-MM-DD HH:mm`. It names a session for good, wherever that is moved. */
export type Occurrence = string;

export interface Recurrence extends EnrollmentDates {
  slots: WeeklySlot[];
}

export function dayOfOccurrence(occurrence: Occurrence): Day {
  return occurrence.slice(0, 10);
}

export function startOfOccurrence(occurrence: Occurrence, timeZone: string): Date {
  return instantAt(dayOfOccurrence(occurrence), occurrence.slice(11), timeZone);
}

/** The last day for which sessions are kept generated. */
export function horizonFrom(today: Day): Day {
  return addDays(today, DAYS_AHEAD - 1);
}

export function weekStartOf(day: Day): Day {
  return addDays(day, -weekdayOf(day));
}

/** In week order, each once. */
export function tidySlots(slots: WeeklySlot[]): WeeklySlot[] {
  const keyOf = (slot: WeeklySlot): string => `${slot.weekday} ${slot.time}`;
  const distinct = new Map(slots.map((slot) => [keyOf(slot), slot]));
  return [...distinct.values()].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

/** In order, with both days included, and only within the enrollment's own dates. */
export function occurrencesBetween(
  { slots, startDate, endDate }: Recurrence,
  from: Day,
  to: Day,
): Occurrence[] {
  const last = endDate !== null && endDate < to ? endDate : to;
  const week = tidySlots(slots);
  const occurrences: Occurrence[] = [];
  for (let day = from > startDate ? from : startDate; day <= last; day = addDays(day, 1)) {
    const weekday = weekdayOf(day);
    for (const slot of week) if (slot.weekday === weekday) occurrences.push(`${day} ${slot.time}`);
  }
  return occurrences;
}

/** What an enrollment that began before today may add for the days of this month already gone. */
export function pastOccurrences(recurrence: Recurrence, today: Day): Occurrence[] {
  return occurrencesBetween(recurrence, firstDayOf(monthOf(today)), addDays(today, -1));
}

/**
 * After a change of slots, each session that stays takes the place of a new occurrence of its day or,
 * failing that, of its week. A cancelled Tuesday at 9 thus does not return as a Tuesday at 10.
 */
export function pairStandIns(staying: Occurrence[], wanted: Occurrence[]): Map<Occurrence, Occurrence> {
  const open = new Set(wanted.filter((occurrence) => !staying.includes(occurrence)));
  const displaced = staying.filter((occurrence) => !wanted.includes(occurrence));
  const pairs = new Map<Occurrence, Occurrence>();
  for (const periodOf of [dayOfOccurrence, (each: Occurrence) => weekStartOf(dayOfOccurrence(each))]) {
    for (const old of displaced.filter((occurrence) => !pairs.has(occurrence))) {
      const match = [...open].find((occurrence) => periodOf(occurrence) === periodOf(old));
      if (match === undefined) continue;
      pairs.set(old, match);
      open.delete(match);
    }
  }
  return pairs;
}
