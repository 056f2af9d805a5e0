import { QueryObserver } from '@tanstack/react-query';
import { getQueryKey } from '@trpc/react-query';
import { LIMITS } from '@shared/domain/limits';
import { api, queryClient, trpc } from '../api';
import { scheduleLocalReminders } from './notification-center';

const input = { limit: LIMITS.maxPageSize };

const owedQuery = {
  queryKey: getQueryKey(trpc.charges.mine, input, 'query'),
  queryFn: () => api.trpc.charges.mine.query(input),
};

/** Fetches what the user owes and rebuilds the phone's own reminders from it. */
export async function rebuildLocalReminders(): Promise<void> {
  await scheduleLocalReminders((await owedQuery.queryFn()).items);
}

/** Rebuilds them whenever the app refreshes its data: after an upload, a live change or a return to the app. */
export function followKnownCharges(): () => void {
  let builtFrom = 0;
  return new QueryObserver(queryClient, { ...owedQuery, refetchOnMount: 'always' }).subscribe((result) => {
    if (!result.data || result.isFetching || result.dataUpdatedAt === builtFrom) return;
    builtFrom = result.dataUpdatedAt;
    scheduleLocalReminders(result.data.items).catch(console.warn);
  });
}
