import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '@/components/business/time-zones';
import { StackScreen } from '@/components/shell/stack-screen';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useInbox } from '@/hooks/use-messages';
import { useIsFocused } from '@/lib/navigation';
import { MessageCard } from './message-card';
import { NotificationHint } from './notification-hint';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, isNew, open } = useInbox(useIsFocused());
  const [timeZone] = useState(deviceTimeZone);
  return (
    <StackScreen title={t('common.inbox')} scroll={false}>
      <PagedList
        query={query}
        items={query.data?.items ?? []}
        keyOf={(message) => message.id}
        header={<NotificationHint />}
        renderItem={(message) => (
          <MessageCard
            message={message}
            isNew={isNew(message)}
            timeZone={timeZone}
            onPress={() => open(message)}
          />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('messages.inbox.empty')}
            detail={t('messages.inbox.emptyHint')}
          />
        }
      />
    </StackScreen>
  );
}
