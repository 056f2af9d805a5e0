import { t } from '../i18n';
import { LIMITS } from './limits';
import type { Parsed } from './parsed';

// Direction marks and zero-width spaces ride along with text pasted from contacts and chats.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function stripInvisible(text: string): string {
  return text.replace(INVISIBLE, '');
}

/** Lower case without accents: the form in which names are searched and sorted. */
export function fold(text: string): string {
  return stripInvisible(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Free text, kept as typed. May be empty. */
export function parseText(typed: string, max: number): Parsed<string> {
  if (typed.length > max) return { error: t('input.tooLong', { max }) };
  if (UNSTORABLE.test(typed)) return { error: t('input.badCharacters') };
  return { value: typed };
}

/** One required line, such as a name or a reason. */
export function parseLine(typed: string, max: number = LIMITS.nameLength): Parsed<string> {
  const line = stripInvisible(typed).normalize('NFC').replace(/\s+/g, ' ').trim();
  return line ? parseText(line, max) : { error: t('input.required') };
}

export function parseWholeNumber(typed: string, min: number, max: number): Parsed<number> {
  const digits = stripInvisible(typed).trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= min && value <= max
    ? { value }
    : { error: t('input.wholeNumber', { min, max }) };
}
