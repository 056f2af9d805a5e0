import { sql, type SQL } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { CHARGE_STATUSES } from '../../shared/domain/charge-state';
import { businessRef } from './accounts';
import { clientRef } from './clients';
import { day, instant, primaryId } from './columns';

/** Live and not fully paid. Matches the partial indexes, so debts are found without reading history. */
export function isUnpaid(table: Record<'status' | 'voidedAt', PgColumn>): SQL {
  return sql`(${table.voidedAt} is null and ${table.status} <> 'paid')`;
}

export const charges = pgTable(
  'charges',
  {
    id: primaryId(),
    businessId: businessRef(),
    clientId: clientRef(),
    month: text().notNull(),
    amountCents: integer().notNull(),
    /** The sum of its payments that were not reverted. */
    paidCents: integer().notNull().default(0),
    dueDate: day().notNull(),
    status: text({ enum: CHARGE_STATUSES }).notNull().default('open'),
    issuedAt: instant().notNull(),
    paidAt: instant(),
    rejectReason: text(),
    voidedAt: instant(),
    voidReason: text(),
    /** Goes up by one with every change to its money, due date, status or receipt. Reminders leave it. */
    version: integer().notNull().default(1),
    lastReminderAt: instant(),
    /** Automatic reminders sent for the current due date. */
    remindersSent: integer().notNull().default(0),
    remindersPausedUntil: day(),
  },
  (table) => [
    uniqueIndex('charges_one_live_per_month')
      .on(table.clientId, table.month)
      .where(sql`${table.voidedAt} is null`),
    index().on(table.businessId, table.month),
    index().on(table.clientId, table.month),
    index('charges_unpaid_index').on(table.businessId, table.month).where(isUnpaid(table)),
    index('charges_remindable_index')
      .on(table.businessId, table.dueDate)
      .where(
        sql`${table.voidedAt} is null and ${table.status} in ('open', 'rejected') and ${table.remindersSent} < 3`,
      ),
    check('charges_amount_check', sql`${table.amountCents} between 1 and 100000000`),
    check('charges_paid_check', sql`${table.paidCents} between 0 and ${table.amountCents}`),
    check(
      'charges_status_check',
      sql`(${table.status} = 'paid') = (${table.paidCents} = ${table.amountCents})`,
    ),
  ],
);

export const chargeRef = () =>
  uuid()
    .notNull()
    .references(() => charges.id, { onDelete: 'cascade' });

export type Charge = typeof charges.$inferSelect;
