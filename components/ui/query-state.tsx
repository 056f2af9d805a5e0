import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asApiError } from '@/lib/api';
import { EmptyState } from './empty-state';
import { Spinner } from './spinner';

/** The part of a TanStack query that a screen needs to draw its states. */
export interface QueryLike<Data> {
  data: Data | undefined;
  error: { message: string } | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  children?: (data: Data) => ReactNode;
}

/** Cached data wins over any error. Without it: a spinner, the offline state, or the error with a retry. */
export function QueryState<Data>({ query, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children?.(query.data);
  if (query.error && asApiError(query.error).offline) {
    return (
      <EmptyState icon="cloud-offline-outline" title={t('common.offline')} detail={t('common.offlineHint')} />
    );
  }
  if (!query.error || query.fetchStatus === 'fetching') return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.loadFailed')}
      detail={query.error.message}
      action={{ label: t('common.retry'), variant: 'secondary', onPress: query.refetch }}
    />
  );
}
