import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Segmented } from '@/components/ui/segmented';
import { useAttention } from '@/hooks/use-attention';
import { useUnreadCount } from '@/hooks/use-messages';
import { useSession } from '@/hooks/use-session';
import { haptics } from '@/lib/device/haptics';
import { router } from '@/lib/navigation';
import { MODES, type Mode } from '@shared/domain/business';
import { HOMES } from './home-redirect';

/** The mode switch and the bell, above every tab. */
export function ModeBar(): ReactElement {
  const { t } = useTranslation();
  const { mode, hasBusiness } = useSession();
  const unread = useUnreadCount();
  const { toReviewCount, owedCount } = useAttention();
  // The current side's count is on its tab.
  const waiting = mode === 'pro' ? { pro: 0, client: owedCount } : { pro: toReviewCount, client: 0 };

  function switchTo(next: Mode): void {
    if (next === mode) return;
    haptics.tap();
    if (next === 'pro' && !hasBusiness) router.push('/business-setup');
    else router.replace(HOMES[next]);
  }

  return (
    <View className="flex-row items-center justify-between gap-2">
      <Segmented
        label={t('common.mode.label')}
        options={MODES.map((value) => ({ value, label: t(`common.mode.${value}`), count: waiting[value] }))}
        value={mode}
        onChange={switchTo}
      />
      <IconButton
        icon="notifications-outline"
        label={unread > 0 ? t('common.inboxUnread', { count: unread }) : t('common.inbox')}
        count={unread}
        onPress={() => router.push('/inbox')}
      />
    </View>
  );
}
