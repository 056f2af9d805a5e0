import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** Marks a record whose change has not reached the server. With `labelled`, it also says so in words. */
export function PendingMark({ labelled }: { labelled?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('offline.pending')} className="flex-row items-center gap-1">
      <Icon name="cloud-upload-outline" size={16} tone="warning" />
      {labelled && (
        <Text variant="meta" tone="warning">
          {t('offline.pending')}
        </Text>
      )}
    </View>
  );
}
