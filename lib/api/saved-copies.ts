import { queryOptions } from '@tanstack/react-query';
import { addDays, type Day } from '@shared/domain/calendar';
import { LIMITS } from '@shared/domain/limits';
import { api } from '.';
import type { RouterOutputs } from './types';

export type Appointment = RouterOutputs['appointments']['get'];

const DAYS_AHEAD = 14;

/** Stored before anything else, and never dropped for being unused. */
const KEPT = { meta: { offline: true }, gcTime: Infinity };

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export async function allPages<Item>(
  fetchPage: (paging: { cursor: string | undefined; limit: number }) => Promise<Page<Item>>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchPage({ cursor, limit: LIMITS.maxPageSize });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** The coming two weeks. The key names no date, so that the copy is still found days later. */
export const savedAgenda = (today: Day) =>
  queryOptions({
    ...KEPT,
    queryKey: [['saved', 'agenda']],
    async queryFn() {
      const days = { from: today, to: addDays(today, DAYS_AHEAD) };
      return {
        ...days,
        items: await allPages((paging) => api.trpc.appointments.list.query({ ...days, ...paging })),
      };
    },
  });
