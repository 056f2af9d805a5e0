import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { MODES } from '../../shared/domain/business';
import type { ChargeEventDetail } from '../../shared/domain/charge-event';
import { CHARGE_LINE_KINDS, type ChargeStatus } from '../../shared/domain/charge-state';
import type { FeeOutcomes } from '../../shared/domain/draft';
import { businessRef } from './accounts';
import { chargeRef } from './charges';
import { day, instant, primaryId } from './columns';
import { receipts } from './receipts';
import { appointments, enrollments } from './schedule';

export const chargeLines = pgTable(
  'charge_lines',
  {
    id: primaryId(),
    chargeId: chargeRef(),
    position: integer().notNull(),
    kind: text({ enum: CHARGE_LINE_KINDS }).notNull(),
    description: text().notNull(),
    /** An adjustment can offset many lines, so it may exceed any one price. */
    amountCents: bigint({ mode: 'number' }).notNull(),
    /** The month that the fee or session belongs to, which a carried line keeps. */
    month: text().notNull(),
    enrollmentId: uuid().references(() => enrollments.id, { onDelete: 'set null' }),
    appointmentId: uuid().references(() => appointments.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.chargeId), index().on(table.appointmentId), index().on(table.enrollmentId)],
);

export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    chargeId: chargeRef(),
    /** The version that this payment gave its charge, which orders the payments. */
    chargeVersion: integer().notNull(),
    amountCents: integer().notNull(),
    paidOn: day().notNull(),
    receiptId: uuid().references(() => receipts.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    revertedAt: instant(),
  },
  (table) => [index().on(table.chargeId), index().on(table.receiptId)],
);

/** What "undo" puts back. */
export interface UndoPoint {
  status: ChargeStatus;
  rejectReason: string | null;
  receiptId: string | null;
}

export const chargeEvents = pgTable(
  'charge_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    chargeId: chargeRef(),
    /** The charge's version after the event. */
    chargeVersion: integer().notNull(),
    actor: text({ enum: MODES }).notNull(),
    at: instant().notNull(),
    detail: jsonb().$type<ChargeEventDetail>().notNull(),
    /** Both are set on a decision that can be undone. */
    commandId: text(),
    undo: jsonb().$type<UndoPoint>(),
  },
  (table) => [index().on(table.chargeId), index().on(table.commandId)],
);

/** Every month in which a business has issued a charge. */
export const billingMonths = pgTable(
  'billing_months',
  {
    businessId: businessRef(),
    month: text().notNull(),
    /** "Cobrar todos" has issued for it, so what is left of it carries for every client. */
    bulkIssued: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.month] })],
);

/** What became of each monthly fee. One row an enrollment, so drafts never read old charges. */
export const feeLedgers = pgTable('fee_ledgers', {
  enrollmentId: uuid()
    .primaryKey()
    .references(() => enrollments.id, { onDelete: 'cascade' }),
  outcomes: jsonb().$type<FeeOutcomes>().notNull(),
});

export type ChargeLine = typeof chargeLines.$inferSelect;
export type Payment = typeof payments.$inferSelect;
