import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useAttention } from '@/hooks/use-attention';
import { router } from '@/lib/navigation';
import type { Month } from '@shared/domain/calendar';
import { useRoomForIcons } from '../use-room-for-icons';

export function MonthActions({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { toReviewCount } = useAttention();
  const withIcons = useRoomForIcons();
  const next =
    toReviewCount > 0
      ? ({
          label: t('billing.list.review', { count: toReviewCount }),
          icon: 'receipt-outline',
          href: '/review',
        } as const)
      : ({ label: t('billing.debtors.title'), icon: 'people-outline', href: '/debtors' } as const);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="min-w-[45%] grow"
        icon={withIcons ? 'paper-plane' : undefined}
        label={t('billing.billAll')}
        onPress={() => router.push(`/bill-all?month=${month}`)}
      />
      <Button
        className="min-w-[45%] grow"
        variant="secondary"
        icon={withIcons ? next.icon : undefined}
        label={next.label}
        onPress={() => router.push(next.href)}
      />
    </View>
  );
}
