import { z } from 'zod';
import { isMonth, parseDay, parseWallTime } from '../domain/calendar';
import { LIMITS } from '../domain/limits';
import { formatMoney, MAX_AMOUNT_CENTS } from '../domain/money';
import type { Parser } from '../domain/parsed';
import { parseMobilePhone, parsePhone } from '../domain/phone';
import { parseLine, parseText } from '../domain/text';
import { isTimeZone } from '../domain/zone';
import { t } from '../i18n';

z.config(z.locales.pt());

/** A string field checked by the same parser that its form uses. */
export function parsedBy<T>(parse: Parser<T>): z.ZodType<T, string> {
  return z.string().transform((typed, context) => {
    const parsed = parse(typed);
    if (parsed.error === undefined) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.error });
    return z.NEVER;
  });
}

export function wholeNumber([min, max]: readonly [number, number]): z.ZodNumber {
  return z
    .int({ error: t('input.wholeNumber', { min, max }) })
    .min(min)
    .max(max);
}

export const text = (max: number): z.ZodType<string, string> => parsedBy((typed) => parseText(typed, max));
export const line = (max: number): z.ZodType<string, string> => parsedBy((typed) => parseLine(typed, max));

const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';

/** A malformed id names no record, so it answers 404 like any other unknown id. */
export const id = z
  .string()
  .max(64)
  .transform((value) => (z.regexes.guid.test(value) ? value.toLowerCase() : NO_SUCH_ID));

export const name = line(LIMITS.nameLength);
export const reason = line(LIMITS.reasonLength);
export const search = text(LIMITS.searchLength);
export const phone = parsedBy(parsePhone).transform((parsed) => parsed.e164);
export const mobilePhone = parsedBy(parseMobilePhone).transform((parsed) => parsed.e164);
export const day = parsedBy(parseDay);
export const month = z.string().refine(isMonth, t('input.month'));
export const wallTime = parsedBy(parseWallTime);
export const weekday = wholeNumber([0, 6]);
export const timeZone = z.string().max(64).refine(isTimeZone, t('input.timeZone'));

// ISO 8601 lets the seconds be left out, which zod takes as a format of its own.
export const instant = z
  .union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
    {
      error: t('input.instant'),
    },
  )
  .refine((iso) => iso.startsWith('20'), t('input.instant'))
  .transform((iso) => new Date(iso));

export const cents = z
  .int(t('input.amount.cents'))
  .min(0, t('input.amount.negative'))
  .max(MAX_AMOUNT_CENTS, t('input.amount.tooLarge', { max: formatMoney(MAX_AMOUNT_CENTS) }));

export const positiveCents = cents.min(1, t('input.amount.zero'));

/** The version of a record that the user saw. */
export const version = wholeNumber([0, 2_000_000_000]);

/** Chosen by the caller, so that a repeated request acts once. */
export const commandId = z.string().regex(/^[\w-]{8,64}$/);

export const command = { commandId: commandId.optional() };

export const byId = z.object({ id });
export const commandById = byId.extend(command);

export const paging = {
  cursor: z.string().max(1_000).nullish(),
  limit: wholeNumber([1, LIMITS.maxPageSize]).optional(),
  // tRPC's infinite queries always send it.
  direction: z.enum(['forward', 'backward']).optional(),
};

export const anyPage = z.object(paging).default({});
export type PageRequest = z.output<typeof anyPage>;
