import { useEffect, useState } from 'react';
import type { Loaded } from './use-loaded';
import { useReceiptFile } from './use-receipt-file';
import { useReviewQueue, type QueueItem } from './use-review-queue';

const PAGE_MARGIN = 3;

/** The receipt on screen is followed by its charge, so that a replacement takes its place. */
interface Focus {
  chargeId: string | undefined;
  receiptId?: string;
  /** Ask the server for it, since the pages at hand may not have it. */
  lookUp?: boolean;
}

export interface ReviewPosition {
  /** Its data is undefined until there is a receipt to show, or it is known that there is none. */
  queue: Loaded<unknown>;
  current: QueueItem | undefined;
  /** The sender swapped the file while it was on screen. */
  replaced: boolean;
  number: number;
  total: number;
  hasOthers: boolean;
  advance: () => void;
  returnTo: (item: QueueItem) => void;
}

const covers = (chargeId: string | undefined) => (item: QueueItem) =>
  item.charges.some(({ id }) => id === chargeId);

const focusOn = (item: QueueItem | undefined): Focus => ({
  chargeId: item?.charges[0]?.id,
  receiptId: item?.id,
});

/** Walks the review queue from `startChargeId`, or from the oldest receipt, with the next file already fetched. */
export function useReviewPosition(startChargeId: string | undefined): ReviewPosition {
  const [focus, setFocus] = useState<Focus>({ chargeId: startChargeId, lookUp: startChargeId !== undefined });
  const [visited, setVisited] = useState<string[]>([]);
  const queue = useReviewQueue();
  const lookedUp = useReviewQueue(focus.lookUp ? focus.chargeId : undefined);

  const items = queue.data?.items ?? [];
  const known = [...items, ...(lookedUp.data?.items ?? [])];
  const focused = known.find(covers(focus.chargeId));
  const searching = !focused && focus.lookUp && lookedUp.isFetching;
  const current = searching ? undefined : (focused ?? items[0]);
  if (current && !focused) setFocus(focusOn(current));
  else if (focused && !focus.receiptId) setFocus({ ...focus, receiptId: focused.id });

  const place = visited.findIndex((chargeId) => current && covers(chargeId)(current));
  if (focused && focus.chargeId && place < 0) setVisited([...visited, focus.chargeId]);

  const index = items.findIndex(({ id }) => id === current?.id);
  const next = [...items.slice(index + 1), ...items].find(({ id }) => id !== current?.id);
  useReceiptFile(next);

  const { fetchNextPage } = queue;
  const nearEnd =
    queue.hasNextPage && !queue.isFetching && !queue.error && items.length - index <= PAGE_MARGIN;
  useEffect(() => {
    if (nearEnd) void fetchNextPage();
  }, [nearEnd, fetchNextPage]);

  const decided = visited.filter((chargeId) => !known.some(covers(chargeId))).length;
  const unknown = !current && (searching || queue.hasNextPage);
  return {
    queue: unknown ? { ...queue, data: undefined } : queue,
    current,
    replaced: current !== undefined && current.id !== focus.receiptId,
    number: place + 1,
    total: Math.max(visited.length, decided + (queue.data?.total ?? 0)),
    hasOthers: next !== undefined,
    advance: () => setFocus(focusOn(next)),
    returnTo: (item) => setFocus({ ...focusOn(item), lookUp: true }),
  };
}
