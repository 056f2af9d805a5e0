import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The option that every paged query takes. */
export const BY_CURSOR = { getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor };

/** The same for a query with its own `queryFn`, where tRPC does not supply the first cursor. */
export const BY_OWN_CURSOR = { ...BY_CURSOR, initialPageParam: undefined as string | undefined };

export function itemsOf<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** A `select` that adds `items`, with every page loaded so far. */
export function withItems<Data extends InfiniteData<Page<unknown>>>(
  data: Data,
): Data & { items: Data['pages'][number]['items'] } {
  return { ...data, items: itemsOf(data) };
}
