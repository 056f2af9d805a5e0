import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { signedOutSnapshot, type WidgetSnapshot } from '@shared/domain/widget-snapshot';
import { dayIn } from '@shared/domain/zone';
import { queryClient } from '../api';
import { cached, FIRST_PAGES, KEPT, savedAgenda } from '../api/saved-copies';
import { reportError } from '../crash-reports';
import { useOutbox } from '../outbox';
import { restoreSession, useSessionStore } from '../session';
import { currentSnapshot, snapshotSources } from './current-snapshot';

/** Fetches the lists behind the widgets if they changed or are older than `staleTime`. Never rejects. */
async function fetchSources(staleTime: number): Promise<void> {
  const { status, me } = useSessionStore.getState();
  if (status !== 'signedIn' || !me) return;
  await Promise.all([
    cached.appointments.mine.prefetchInfinite({}, { ...FIRST_PAGES, staleTime }),
    me.business &&
      queryClient.prefetchQuery({ ...savedAgenda(dayIn(new Date(), me.business.timeZone)), staleTime }),
  ]);
}

export interface WidgetKeeper {
  /** For the background task: resolves once the widgets hold what the server says. */
  refresh: () => Promise<void>;
  stop: () => void;
}

/** Publishes a snapshot whenever the session, the cached sessions or the outbox change. */
export function keepWidgetsFresh(publish: (snapshot: WidgetSnapshot) => Promise<void>): WidgetKeeper {
  let published: unknown[] | undefined;
  let writing = Promise.resolve();

  function update(): void {
    const { status, me } = useSessionStore.getState();
    if (status === 'loading') return;
    const account = status === 'signedIn' ? me : null;
    const sources = account ? snapshotSources(account, new Date()) : [];
    if (shallow(sources, published)) return;
    published = sources;
    // In order, so that a slow write never lands on top of a sign-out.
    writing = writing
      .then(async () => {
        if (published !== sources) return;
        await publish(account ? currentSnapshot(account, new Date()) : signedOutSnapshot());
      })
      .catch(reportError);
  }

  const refresh = (): Promise<void> =>
    restoreSession()
      .then(() => fetchSources(0))
      .then(() => writing);
  // Leaving the app is when the widgets come into view.
  const leaving = AppState.addEventListener(
    'change',
    (state) => state === 'background' && void fetchSources(KEPT.staleTime),
  );
  const stops = [
    useSessionStore.subscribe(update),
    useOutbox.subscribe(update),
    queryClient.getQueryCache().subscribe((event) => event.type === 'updated' && update()),
    () => leaving.remove(),
  ];
  update();
  return { refresh, stop: () => stops.forEach((stop) => stop()) };
}
