import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { charges, clients, isUnpaid } from '@/drizzle/schema';
import { FILTER_STATUSES, STATUS_RANKS } from '@shared/domain/charge-list';
import { fold } from '@shared/domain/text';
import type { monthList } from '@shared/schemas/charges';
import type { Owner } from '../accounts/ownership';
import { pager } from '../db/paging';
import { only } from '../db/rows';
import { chargeView, isLive, selectCharges } from './charge-view';
import { balanceCents, billedCents, countOf, isOwed, isPaid, isUnderReview, totalsColumns } from './totals';

const rank: SQL = sql`(case ${charges.status} ${sql.raw(
  Object.entries(STATUS_RANKS)
    .map(([status, value]) => `when '${status}' then ${value}`)
    .join(' '),
)} end)`;

/** One page of a month's live charges. The totals and counts cover the whole month, whatever the filter. */
export async function listMonth({ db, business }: Owner, input: z.output<typeof monthList>) {
  const own = eq(charges.businessId, business.id);
  const inMonth = and(own, eq(charges.month, input.month), isLive);
  const name = fold(input.search ?? '');
  const paging = pager(input, [
    [rank, 'bigint'],
    [clients.foldedName, 'text'],
    [charges.id, 'uuid'],
  ]);

  const rows = await selectCharges(db)
    .where(
      and(
        inMonth,
        inArray(charges.status, [...FILTER_STATUSES[input.filter ?? 'all']]),
        name ? sql`strpos(${clients.foldedName}, ${name}) > 0` : undefined,
        paging.after,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const arrears = db
    .select({ cents: balanceCents })
    .from(charges)
    .where(and(own, lt(charges.month, input.month), isUnpaid(charges)));
  const summary = await db
    .select({
      totals: totalsColumns,
      billedCents,
      counts: {
        all: countOf(),
        owed: countOf(isOwed),
        underReview: countOf(isUnderReview),
        paid: countOf(isPaid),
      },
      arrearsCents: sql`${arrears}`.mapWith(Number),
    })
    .from(charges)
    .where(inMonth);

  const { items, nextCursor } = paging.page(rows, (row) => [
    STATUS_RANKS[row.status],
    row.client.foldedName,
    row.id,
  ]);
  return { items: items.map(chargeView), nextCursor, ...only(summary) };
}
