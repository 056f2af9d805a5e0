import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The shape that rate-limiter-flexible's Drizzle store expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull(),
  expire: instant(),
});

/** A number's latest sign-in code. Number and code are kept only as keyed hashes. */
export const signInCodes = pgTable('sign_in_codes', {
  phoneHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});
