import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { router } from '@/lib/navigation';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 bg-page px-gutter">
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        detail={t('common.notFound.hint')}
        action={{ label: t('common.notFound.home'), onPress: () => router.replace('/') }}
      />
    </View>
  );
}
