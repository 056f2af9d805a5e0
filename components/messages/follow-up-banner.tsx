import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useFollowUpCounts } from '@/hooks/use-reminders';
import { router } from '@/lib/navigation';

export function FollowUpBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { lateCount, newCount } = useFollowUpCounts();
  if (lateCount + newCount === 0) return null;
  const wording =
    newCount > 0
      ? {
          title: t('messages.followUp.bannerNew', { count: newCount }),
          detail: t('messages.followUp.bannerNewHint'),
        }
      : { title: t('messages.followUp.banner', { count: lateCount }) };
  return <Notice icon="chatbubble-ellipses-outline" {...wording} onPress={() => router.push('/follow-up')} />;
}
