import { t } from '../i18n';
import type { Parsed } from './parsed';
import { stripInvisible } from './text';

export const MAX_AMOUNT_CENTS = 100_000_000;

const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const DOTTED_THOUSANDS = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
// An English keyboard or spreadsheet writes 1,250.50; with both marks present it has one reading.
const COMMA_THOUSANDS = /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/;
const SPACED_THOUSANDS = /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/;

/** Reads an amount as people type it, into cents. Zero is allowed: prices may be free. */
export function parseAmount(typed: string): Parsed<number> {
  const text = stripInvisible(typed)
    .replace(/r?\$|reais/gi, '')
    .trim();
  if (!text) return { error: t('input.amount.empty') };
  if (/^[-−–]/.test(text)) return { error: t('input.amount.negative') };
  if (/[^\d.,\s]/.test(text) || !/\d/.test(text)) return { error: t('input.amount.notANumber') };

  const match =
    PLAIN.exec(text) ??
    DOTTED_THOUSANDS.exec(text) ??
    COMMA_THOUSANDS.exec(text) ??
    SPACED_THOUSANDS.exec(text);
  if (!match) {
    return { error: t(/^[\d.]*,\d{3,}$/.test(text) ? 'input.amount.decimals' : 'input.amount.separators') };
  }

  const [, reais = '', cents = ''] = match;
  const value = Number(reais.replace(/\D/g, '') + cents.padEnd(2, '0'));
  if (value > MAX_AMOUNT_CENTS) {
    return { error: t('input.amount.tooLarge', { max: formatMoney(MAX_AMOUNT_CENTS) }) };
  }
  return { value };
}

/** An amount to charge or to receive, which must be above zero. */
export function parsePositiveAmount(typed: string): Parsed<number> {
  const parsed = parseAmount(typed);
  return parsed.value === 0 ? { error: t('input.amount.zero') } : parsed;
}

/** 125050 gives "1250,50", as spreadsheets read it. */
export function formatDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)},${digits.slice(-2)}`;
}

/** 125050 gives "R$ 1.250,50". The space does not break, so an amount never wraps. */
export function formatMoney(cents: number): string {
  const grouped = formatDecimal(Math.abs(cents)).replace(/\B(?=(\d{3})+,)/g, '.');
  return `${cents < 0 ? '-' : ''}R$\u00a0${grouped}`;
}

/** Drops ",00" for tiles, and never rounds cents away. */
export function formatMoneyShort(cents: number): string {
  return formatMoney(cents).replace(/,00$/, '');
}

export function sumCents<T>(items: readonly T[], cents: (item: T) => number): number {
  return items.reduce((total, item) => total + cents(item), 0);
}

/** `part / whole` of an amount, rounded half up in integers. */
export function shareOf(cents: number, part: number, whole: number): number {
  return Math.floor((2 * cents * part + whole) / (2 * whole));
}
