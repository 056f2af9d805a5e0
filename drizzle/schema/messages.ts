import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { MODES } from '../../shared/domain/business';
import { MESSAGE_KINDS } from '../../shared/domain/message';
import { businessRef, userRef } from './accounts';
import { instant, primaryId } from './columns';

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    businessId: businessRef(),
    kind: text({ enum: MESSAGE_KINDS }).notNull(),
    /** The side of the app that it opens. */
    mode: text({ enum: MODES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    chargeIds: uuid().array().notNull(),
    appointmentId: uuid(),
    clientId: uuid(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt), index().on(table.businessId)],
);

export type Message = typeof messages.$inferSelect;
