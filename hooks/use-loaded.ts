import type { FetchStatus } from '@tanstack/react-query';
import { useMemo } from 'react';
import { asApiError, type ApiError } from '@/lib/api';

interface OwnQuery {
  dataUpdatedAt: number;
  error: unknown;
  fetchStatus: FetchStatus;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** What a screen needs of a query. Offline it has both data and an error: show the data. */
export interface Loaded<Data> {
  data: Data | undefined;
  error: ApiError | null;
  isPending: boolean;
  fetchStatus: FetchStatus;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

/** The copy saved for offline use stands in, if it is newer, only until the screen's own query has answered. */
export function prefersSaved(
  own: OwnQuery & { data: unknown; isFetchedAfterMount: boolean },
  saved: { dataUpdatedAt: number },
): boolean {
  const unanswered = own.error !== null || (own.isFetching && !own.isFetchedAfterMount);
  return own.data === undefined || (unanswered && saved.dataUpdatedAt > own.dataUpdatedAt);
}

export function useLoaded<Data>(own: OwnQuery, found: Data | undefined): Loaded<Data> {
  const error = useMemo(() => (own.error ? asApiError(own.error) : null), [own.error]);
  // A record that the server no longer has is not shown from an old copy.
  const data = error?.status === 404 ? undefined : found;
  return {
    data,
    error,
    isPending: data === undefined && !error,
    fetchStatus: own.fetchStatus,
    isFetching: own.isFetching,
    refetch: own.refetch,
  };
}

interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

export type Paged<Data> = Loaded<Data> & Paging;

/** Whether the pages still to load cannot be had, so the saved copy has to supply their rows. */
export const lacksPages = (own: OwnQuery & Paging): boolean => own.hasNextPage && own.error !== null;

/** `whole` says that `found` needs no further page, since the saved copy gave the rest. */
export function usePaged<Data>(own: OwnQuery & Paging, found: Data | undefined, whole = false): Paged<Data> {
  return {
    ...useLoaded(own, found),
    hasNextPage: own.hasNextPage && !whole,
    isFetchingNextPage: own.isFetchingNextPage,
    isFetchNextPageError: own.isFetchNextPageError && !whole,
    fetchNextPage: own.fetchNextPage,
  };
}
