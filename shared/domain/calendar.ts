import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { t } from '../i18n';
import type { Parsed } from './parsed';
import { stripInvisible } from './text';

/** `YYYY-MM-DD`. Days, months and times compare correctly as strings. */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;
/** `HH:mm` */
export type WallTime = string;

const pad = (value: number | string): string => String(value).padStart(2, '0');

// Local noon keeps date-fns clear of the device's own clock changes.
function atNoon(day: Day): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10)), 12);
}

function toDay(date: Date): Day {
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

export function isMonth(text: string): boolean {
  return /^20\d\d-(0[1-9]|1[0-2])$/.test(text);
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addDays(day: Day, count: number): Day {
  return toDay(addDaysToDate(atNoon(day), count));
}

export function addMonths(month: Month, count: number): Month {
  return monthOf(toDay(addMonthsToDate(atNoon(firstDayOf(month)), count)));
}

/** Positive when `to` is later. */
export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(atNoon(to), atNoon(from));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return atNoon(day).getDay();
}

export function daysInMonth(month: Month): number {
  return getDaysInMonth(atNoon(firstDayOf(month)));
}

/** Days 29 to 31 fall back to a short month's last day. */
export function dayInMonth(month: Month, dayOfMonth: number): Day {
  return `${month}-${pad(Math.min(dayOfMonth, daysInMonth(month)))}`;
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function lastDayOf(month: Month): Day {
  return dayInMonth(month, 31);
}

export function minutesOf(time: WallTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function wallTimeAt(minutes: number): WallTime {
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

/** Reads 10/01/2027, 10-1-27, 10012027 or 2027-01-10. */
export function parseDay(typed: string): Parsed<Day> {
  const text = stripInvisible(typed).trim();
  const iso = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  const local =
    /^(\d{1,2})[/.\- ](\d{1,2})[/.\- ](\d{4}|\d{2})$/.exec(text) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text);
  const [day, month, typedYear] = iso ? iso.slice(1).reverse() : (local?.slice(1) ?? []);
  if (!day || !month || !typedYear) return { error: t('input.day.format') };

  const year = typedYear.padStart(4, '20');
  if (!year.startsWith('20')) return { error: t('input.day.range') };
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return { error: t('input.day.impossible') };
  return { value: `${year}-${pad(month)}-${pad(day)}` };
}

/** Reads 14:30, 14h30, 1430, 9h or 9. */
export function parseWallTime(typed: string): Parsed<WallTime> {
  const match = /^(\d{1,2}?)(?:[:h.]?([0-5]\d)|h)?$/i.exec(stripInvisible(typed).trim());
  const hours = Number(match?.[1]);
  return match && hours < 24 ? { value: `${pad(hours)}:${match[2] ?? '00'}` } : { error: t('input.time') };
}

/** The weekdays in the order of a working week. Sunday is 0. */
export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];
