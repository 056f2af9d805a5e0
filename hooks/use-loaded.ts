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

/** Whether the copy saved for offline use is a better source than the screen's own query. */
export function prefersSaved(own: OwnQuery & { data: unknown }, saved: { dataUpdatedAt: number }): boolean {
  return own.data === undefined || saved.dataUpdatedAt > own.dataUpdatedAt;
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
