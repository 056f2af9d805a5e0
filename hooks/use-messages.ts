import { useEffect, useState } from 'react';
import { trpc, type RouterOutputs } from '@/lib/api';
import { BY_CURSOR, withItems } from '@/lib/api/paging';
import { openTarget, targetOf } from '@/lib/push/message-target';

export type InboxMessage = RouterOutputs['messages']['list']['items'][number];

/** Counted up to 100. */
export function useUnreadCount(): number {
  return trpc.messages.unread.useQuery().data?.count ?? 0;
}

/** Newest first. Seeing the inbox reads it; `isNew` keeps what was unread marked for this visit. */
export function useInbox(inSight: boolean) {
  const query = trpc.messages.list.useInfiniteQuery(
    {},
    { ...BY_CURSOR, refetchOnMount: 'always', select: withItems },
  );
  const { mutate: markRead } = trpc.messages.read.useMutation();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unread = query.data?.items.filter((message) => !message.readAt).map((message) => message.id) ?? [];
  const arrived = unread.filter((id) => !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived]);

  const newestUnread = query.isFetchedAfterMount && !query.isError ? unread[0] : undefined;
  useEffect(() => {
    if (inSight && newestUnread) markRead({});
  }, [inSight, newestUnread, markRead]);

  return {
    query,
    isNew: (message: InboxMessage): boolean => newIds.includes(message.id),
    open: (message: InboxMessage): void => openTarget(targetOf(message)),
  };
}
