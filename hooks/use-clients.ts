import { keepPreviousData } from '@tanstack/react-query';
import { trpc, type RouterOutputs } from '@/lib/api';

export type Client = RouterOutputs['clients']['get'];
export type ListedClient = RouterOutputs['clients']['list']['items'][number];

/** Paged by name. `data.items` holds every page loaded so far. */
export function useClientList({ search = '', archived = false } = {}) {
  return trpc.clients.list.useInfiniteQuery(
    { search: search.trim(), archived },
    {
      getNextPageParam: (page) => page.nextCursor,
      placeholderData: keepPreviousData,
      select: (data) => ({
        ...data,
        items: data.pages.flatMap((page) => page.items),
        counts: data.pages[0]?.counts,
      }),
    },
  );
}

export function useClient(id: string | undefined) {
  return trpc.clients.get.useQuery({ id: id ?? '' }, { enabled: Boolean(id) });
}
