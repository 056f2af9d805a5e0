import { customType, date, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Millisecond precision, so that a stored instant equals the JavaScript one. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

export const day = () => date({ mode: 'string' });

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
