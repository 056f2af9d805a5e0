import { trpc } from '@/lib/api';

/** One client's charges, latest first, for either side. */
export function useStatement(clientId: string) {
  return trpc.charges.statement.useInfiniteQuery(
    { clientId },
    { getNextPageParam: (page) => page.nextCursor },
  );
}
