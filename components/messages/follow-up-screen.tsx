import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/shell/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useFollowUps } from '@/hooks/use-reminders';
import { FollowUpCard } from './follow-up-card';

export function FollowUpScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFollowUps();
  const [openedIds, setOpenedIds] = useState<string[]>([]);
  const items = query.data?.items ?? [];
  return (
    <StackScreen title={t('messages.followUp.title')} backTo="/billing" scroll={false}>
      <PagedList
        query={query}
        items={items}
        keyOf={(item) => item.id}
        header={items.length > 0 && <Text tone="muted">{t('messages.followUp.intro')}</Text>}
        renderItem={(item) => (
          <FollowUpCard
            item={item}
            opened={openedIds.includes(item.id)}
            onOpened={() => setOpenedIds((ids) => [...ids, item.id])}
          />
        )}
        empty={
          <EmptyState
            icon="chatbubble-ellipses-outline"
            title={t('messages.followUp.empty')}
            detail={t('messages.followUp.emptyHint')}
          />
        }
      />
    </StackScreen>
  );
}
