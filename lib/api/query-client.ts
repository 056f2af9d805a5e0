import { MutationCache, QueryClient } from '@tanstack/react-query';
import { getQueryKey } from '@trpc/react-query';
import { FRESH_FOR_MS } from '@/constants/network';
import { trpc } from './trpc';
import type { Business, Me, User } from './types';

declare module '@tanstack/react-query' {
  interface Register {
    /** `refresh: false` is for a mutation that changes nothing on screen. */
    mutationMeta: { refresh?: boolean };
  }
}

export const ME_KEY = getQueryKey(trpc.account.me, undefined, 'query');

/** The procedure behind a tRPC query or mutation key, such as `charges.month`. */
export function procedureOf(key: readonly unknown[] | undefined): string | undefined {
  return Array.isArray(key?.[0]) ? key[0].join('.') : undefined;
}

function changeMe(change: Partial<Me>): void {
  queryClient.setQueryData<Me>(ME_KEY, (me) => me && { ...me, ...change });
}

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    // A query that paused offline would spin for ever; one that fails keeps its data and says why.
    queries: { networkMode: 'always', retry: false, staleTime: FRESH_FOR_MS, gcTime: 3_600_000 },
    // A paused mutation would bill people later, unasked. What may wait goes through the outbox.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onSuccess(answer, _input, _context, { meta, options }) {
      // The layouts route by these two, so they must be current before the caller navigates.
      const procedure = procedureOf(options.mutationKey);
      if (procedure === 'account.update') changeMe({ user: answer as User });
      if (procedure === 'business.create' || procedure === 'business.update')
        changeMe({ business: answer as Business });
      if (meta?.refresh !== false) void refreshAll();
    },
  }),
});

/** Refetches what is on screen and marks the rest as stale. Never rejects. */
export function refreshAll(): Promise<void> {
  // Queries of other kinds hold files, which never change.
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => procedureOf(queryKey) !== undefined });
}
