import { sql } from 'drizzle-orm';
import type { Database } from '../db/store';

/** Each notice's payload is one user id. */
export const CHANGES_CHANNEL = 'user_changes';

/** Tells these users' open apps to refresh, on any server, once the transaction commits. */
export async function announceChange(tx: Database, userIds: readonly (string | null)[]): Promise<void> {
  const recipients = [...new Set(userIds)].filter((id) => id !== null);
  if (recipients.length === 0) return;
  await tx.execute(
    sql`select pg_notify(${CHANGES_CHANNEL}, id) from unnest(${sql.param(recipients)}::text[]) as id`,
  );
}
