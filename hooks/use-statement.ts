import { useMemo } from 'react';
import { trpc } from '@/lib/api';
import { BY_CURSOR } from '@/lib/api/paging';
import { applyToStatement, type StatementPage } from '@/lib/outbox/debt-overlay';
import { usePaged, type Paged } from './use-loaded';
import { useOverlay, type Pending } from './use-overlay';

export type Statement = Omit<StatementPage, 'items'> & { items: Pending<StatementPage['items'][number]>[] };

/** One client's charges, latest first, for either side. Each page has the totals of all, unsent decisions included. */
export function useStatement(clientId: string, limit?: number): Paged<{ pages: Statement[] }> {
  const overlay = useOverlay();
  const own = trpc.charges.statement.useInfiniteQuery({ clientId, limit }, BY_CURSOR);
  const data = useMemo(
    () =>
      own.data && {
        pages: applyToStatement(own.data.pages, overlay.effects).map((page) => ({
          ...page,
          items: page.items.map(overlay.charge),
        })),
      },
    [own.data, overlay],
  );
  return usePaged(own, data);
}
