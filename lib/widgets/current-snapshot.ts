import type { InfiniteData } from '@tanstack/react-query';
import { getQueryKey } from '@trpc/react-query';
import { addDays } from '@shared/domain/calendar';
import {
  messagePanel,
  sessionsPanel,
  type KnownSessions,
  type WidgetKind,
  type WidgetSnapshot,
} from '@shared/domain/widget-snapshot';
import { dayIn, startOfDay } from '@shared/domain/zone';
import { t } from '@shared/i18n';
import { queryClient, trpc, type Business, type Me, type RouterOutputs } from '../api';
import { itemsOf } from '../api/paging';
import { savedAgenda } from '../api/saved-copies';
import { useOutbox } from '../outbox';
import { overlayAppointment, type Session } from '../outbox/appointment-overlay';
import { isUnsent } from '../outbox/command';

const MY_SESSIONS_KEY = getQueryKey(trpc.appointments.mine, {}, 'infinite');

// Enrollments are topped up daily, so an empty list says little about the weeks after it was fetched.
const EMPTY_HOLDS_MS = 14 * 86_400_000;

function overlaid<Item extends Session>(items: Item[]): Item[] {
  const unsent = useOutbox.getState().entries.filter(isUnsent);
  return items.map((item) => overlayAppointment(item, unsent));
}

const agendaCopy = ({ timeZone }: Business, now: Date) =>
  queryClient.getQueryData(savedAgenda(dayIn(now, timeZone)).queryKey);

const sessionsCopy = () =>
  queryClient.getQueryState<InfiniteData<RouterOutputs['appointments']['mine']>>(MY_SESSIONS_KEY);

function knownAgenda(business: Business, now: Date): KnownSessions | undefined {
  const copy = agendaCopy(business, now);
  const { timeZone } = business;
  return (
    copy && {
      knownUntil: copy.cutAt ? 0 : startOfDay(addDays(copy.to, 1), timeZone).getTime(),
      items: overlaid(copy.items).map(({ id, start, durationMin, status, clientName, serviceName }) => ({
        start,
        durationMin,
        status,
        timeZone,
        title: `${clientName} · ${serviceName}`,
        path: `appointment/${id}`,
      })),
    }
  );
}

function knownSessions(): KnownSessions | undefined {
  const { data, dataUpdatedAt = 0 } = sessionsCopy() ?? {};
  return (
    data && {
      knownUntil: data.pages.at(-1)?.nextCursor ? 0 : dataUpdatedAt + EMPTY_HOLDS_MS,
      items: overlaid(itemsOf(data)).map((session) => ({
        ...session,
        title: `${session.serviceName} · ${session.businessName}`,
        path: 'sessions',
      })),
    }
  );
}

/** While each of these keeps its identity, the snapshot would come out the same. */
export function snapshotSources(me: Me, now: Date): unknown[] {
  const agenda = me.business && agendaCopy(me.business, now);
  const sessions = sessionsCopy();
  return [me, agenda, sessions?.data, sessions?.dataUpdatedAt, useOutbox.getState().entries];
}

/** Made from the copies kept for offline use, with unsent changes laid over them as on the screens. */
export function currentSnapshot({ business }: Me, now: Date): WidgetSnapshot {
  const panel = (kind: WidgetKind, known: KnownSessions | undefined) =>
    known ? sessionsPanel(kind, known, now) : messagePanel(kind, t('widgets.outdated'));
  return {
    schedule: business
      ? panel('schedule', knownAgenda(business, now))
      : messagePanel('schedule', t('widgets.noBusiness')),
    sessions: panel('sessions', knownSessions()),
  };
}
