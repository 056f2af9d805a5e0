import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { useOnline } from '@/hooks/use-online';

/** Shown while the session is being restored. */
export function Starting(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 justify-center bg-page px-gutter">
      {useOnline() ? (
        <Spinner />
      ) : (
        <EmptyState icon="cloud-offline-outline" title={t('common.offline')} detail={t('auth.starting')} />
      )}
    </View>
  );
}
