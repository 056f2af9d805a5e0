import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';
import * as schema from '@/drizzle/schema';
import { migrationsFolder } from './migrations';
import type { Store } from './store';

export async function openPostgres(connectionString: string): Promise<Store> {
  const pool = new Pool({ connectionString });
  const db = drizzle({ client: pool, schema, casing: 'snake_case' });
  await migrate(db, { migrationsFolder });

  const listener = new Client({ connectionString });
  await listener.connect();
  return {
    db,
    async listen(channel, onNotice) {
      listener.on('notification', (notice) => {
        if (notice.channel === channel) onNotice(notice.payload ?? '');
      });
      await listener.query(`listen ${listener.escapeIdentifier(channel)}`);
    },
    async close() {
      await Promise.all([listener.end(), pool.end()]);
    },
  };
}
