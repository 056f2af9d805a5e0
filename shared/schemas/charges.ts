import { z } from 'zod';
import { isMonth } from '../domain/calendar';
import { CHARGE_FILTERS } from '../domain/charge-list';
import { LIMITS } from '../domain/limits';
import { t } from '../i18n';
import * as fields from './fields';

const lineKeys = z.array(z.string().max(80)).max(LIMITS.batchSize);

function distinctList<Item extends z.ZodType>(
  item: Item,
  max: number,
  keyOf: (value: z.output<Item>) => string,
) {
  return z
    .array(item)
    .max(max)
    .refine((list) => new Set(list.map(keyOf)).size === list.length, t('charges.error.repeated'));
}

const draftChoice = z.object({
  clientId: fields.id,
  amountCents: fields.cents.optional(),
  dueDate: fields.day.optional(),
  /** Keys of the ticked offers. */
  include: lineKeys.optional(),
});
export type DraftChoice = z.output<typeof draftChoice>;

export const bulkIssue = z.object({
  ...fields.command,
  month: fields.month,
  fingerprint: z.string().max(100).optional(),
  drafts: distinctList(draftChoice, LIMITS.batchSize, (draft) => draft.clientId).optional(),
});

export const byMonth = z.object({ month: fields.month });
export const clientMonth = byMonth.extend({ clientId: fields.id });

export const chargeCreate = draftChoice.extend({
  ...fields.command,
  month: fields.month,
  amountCents: fields.positiveCents.optional(),
  fingerprint: z.string().max(100).optional(),
  /** Names the line that holds the part of the amount that the draft does not explain. */
  description: fields.name.optional(),
});

export const draftWaive = clientMonth.extend({ ...fields.command, keys: lineKeys.min(1) });

export const sessionsSettle = z.object({
  ...fields.command,
  ids: distinctList(fields.id, LIMITS.batchSize, (id) => id),
  /** They did not take place, so they are cancelled instead. */
  missed: z.boolean().optional(),
});

export const monthList = byMonth.extend({
  ...fields.paging,
  filter: z.enum(CHARGE_FILTERS).optional(),
  search: fields.search.optional(),
});

export const statement = z.object({ ...fields.paging, clientId: fields.id });

export const exportPeriod = z.object({
  period: z
    .string()
    .refine((period) => isMonth(period) || isMonth(`${period}-01`), t('charges.error.period')),
});

/** A charge as the user saw it. */
const seen = z.object({ id: fields.id, version: fields.version.optional() });
const seenList = <Item extends z.ZodType<{ id: string }>>(item: Item, max: number) =>
  distinctList(item, max, (charge) => charge.id).refine((list) => list.length > 0, t('input.required'));

export const chargeDecision = seen.extend({ ...fields.command, receiptId: fields.id.nullish() });

const paymentDay = {
  paidOn: fields.day.optional(),
  /** How long ago a queued payment was recorded. Without `paidOn`, that moment gives its day. */
  waitedSeconds: fields.wholeNumber([0, Number.MAX_SAFE_INTEGER]).optional(),
};

export const markPaid = chargeDecision.extend({
  amountCents: fields.positiveCents.optional(),
  ...paymentDay,
});

export const markManyPaid = z.object({
  ...fields.command,
  charges: seenList(seen, LIMITS.chargesAtOnce),
  ...paymentDay,
});

export const reject = chargeDecision.extend({ reason: fields.reason });

export const approveReceipt = z.object({
  ...fields.command,
  receiptId: fields.id,
  /** Zero returns that charge to open. Without an amount, its balance. */
  charges: seenList(seen.extend({ amountCents: fields.cents.optional() }), LIMITS.chargesPerReceipt),
  ...paymentDay,
});

export const rejectReceipt = z.object({
  ...fields.command,
  receiptId: fields.id,
  charges: seenList(seen, LIMITS.chargesPerReceipt),
  reason: fields.reason,
});

export const undo = z.object({ ...fields.command, undoes: fields.commandId });

export const chargeEdit = seen.extend({
  ...fields.command,
  waiveLineIds: z.array(fields.id).max(LIMITS.batchSize).optional(),
  /** The new total, after any waived lines. */
  amountCents: fields.positiveCents.optional(),
  description: fields.name.optional(),
  dueDate: fields.day.optional(),
});

export const chargeVoid = seen.extend({
  ...fields.command,
  reason: fields.reason,
  /** Forgives its fees and sessions instead of freeing them to be billed again. */
  waiveLines: z.boolean().optional(),
});
