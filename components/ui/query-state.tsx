import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asApiError } from '@/lib/api';
import { router } from '@/lib/navigation';
import { EmptyState } from './empty-state';
import { FailedState } from './failed-state';
import { OfflineState } from './offline-state';
import { Spinner } from './spinner';
import { Text } from './text';

/** The part of a TanStack query that a screen needs to draw its states. */
export interface QueryLike<Data> {
  data: Data | undefined;
  error: { message: string } | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryLike<Data>;
  /** For one part of a page: a failure takes a line instead of the screen. */
  inline?: boolean;
  children?: (data: Data) => ReactNode;
}

/** Cached data wins over a failure, unless its record is gone. Without it: a spinner, or what went wrong. */
export function QueryState<Data>({ query, inline, children }: QueryStateProps<Data>): ReactNode {
  const { t } = useTranslation();
  const error = query.error && asApiError(query.error);
  if (error?.status === 404 && !inline) {
    const action = { label: t('common.notFound.home'), onPress: () => router.replace('/') };
    return (
      <EmptyState
        icon="compass-outline"
        title={t('common.gone.title')}
        detail={t('common.gone.hint')}
        action={action}
      />
    );
  }
  if (query.data !== undefined) return children?.(query.data);
  if (error?.offline)
    return inline ? <Text tone="muted">{t('common.loadsWhenOnline')}</Text> : <OfflineState />;
  if (!query.error || query.fetchStatus === 'fetching') return <Spinner />;
  return <FailedState inline={inline} reason={query.error.message} onRetry={query.refetch} />;
}
