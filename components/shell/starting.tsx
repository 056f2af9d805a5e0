import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { FailedState } from '@/components/ui/failed-state';
import { Spinner } from '@/components/ui/spinner';
import { useOnline } from '@/hooks/use-online';
import { useStartRetry } from '@/hooks/use-session';

/** Shown while the session is being restored. */
export function Starting(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const retry = useStartRetry();
  return (
    <View role="main" className="flex-1 justify-center bg-page px-gutter">
      {!online ? (
        <EmptyState icon="cloud-offline-outline" title={t('common.offline')} detail={t('auth.starting')} />
      ) : retry ? (
        <FailedState reason={t('offline.unexpected')} onRetry={retry} />
      ) : (
        <Spinner />
      )}
    </View>
  );
}
