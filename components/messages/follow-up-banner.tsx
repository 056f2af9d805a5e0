import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { useFollowUpCount } from '@/hooks/use-reminders';
import { router } from '@/lib/navigation';

export function FollowUpBanner(): ReactElement | null {
  const { t } = useTranslation();
  const count = useFollowUpCount();
  if (count === 0) return null;
  return (
    <Notice
      icon="chatbubble-ellipses-outline"
      title={t('messages.followUp.banner', { count })}
      onPress={() => router.push('/follow-up')}
    />
  );
}
