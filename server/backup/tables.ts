import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import * as schema from '@/drizzle/schema';

/** Every table of the schema, each after the tables that it refers to. */
export function tablesParentsFirst(): PgTable[] {
  const ordered = new Set<PgTable>();
  function visit(table: PgTable): void {
    for (const key of getTableConfig(table).foreignKeys) {
      const parent = key.reference().foreignTable;
      if (parent !== table && !ordered.has(parent)) visit(parent);
    }
    ordered.add(table);
  }
  for (const value of Object.values(schema)) if (is(value, PgTable)) visit(value);
  return [...ordered];
}
