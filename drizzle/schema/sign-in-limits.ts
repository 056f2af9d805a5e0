import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The shape that rate-limiter-flexible's Drizzle store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: instant(),
});
