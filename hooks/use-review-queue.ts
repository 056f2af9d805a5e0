import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsOf } from '@/lib/api/paging';
import { reviewQueue } from '@/lib/api/saved-copies';
import { applyToQueue, type QueueItem } from '@/lib/outbox/charge-overlay';
import { usePaged, type Paged } from './use-loaded';
import { useOverlay } from './use-overlay';

export type { QueueItem };

/** The receipts that wait for a decision, or only the one on `chargeId`. Decided ones leave at once. */
export function useReviewQueue(chargeId?: string): Paged<{ items: QueueItem[]; total: number }> {
  const { effects } = useOverlay();
  const own = useInfiniteQuery(reviewQueue(chargeId));
  const data = useMemo(
    () =>
      own.data && applyToQueue({ items: itemsOf(own.data), total: own.data.pages[0]?.total ?? 0 }, effects),
    [own.data, effects],
  );
  return usePaged(own, data);
}
