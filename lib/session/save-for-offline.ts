import { SAVE_FOR_OFFLINE } from '@/constants/network';
import { dayIn } from '@shared/domain/zone';
import { queryClient, type Me } from '../api';
import { useConnection } from '../api/connection';
import { reviewQueue, savedAgenda, savedCharges } from '../api/saved-copies';
import { useSessionStore } from './session-store';

/** Each copy is fetched only if it is stale. */
async function saveCopies({ business }: Me): Promise<void> {
  if (!business) return;
  const today = dayIn(new Date(), business.timeZone);
  await Promise.all([
    queryClient.prefetchQuery(savedAgenda(today)),
    queryClient.prefetchQuery(savedCharges(today)),
    queryClient.prefetchInfiniteQuery(reviewQueue()),
  ]);
}

/**
 * Keeps the copies for offline use fresh. It waits until the screens have had their answers and gone quiet,
 * so it never delays the first one, and a burst of changes costs one download.
 */
export function saveForOffline(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let saving = false;
  let changedWhileSaving = false;
  let notBefore = 0;

  function schedule(): void {
    clearTimeout(timer);
    timer = setTimeout(save, Math.max(SAVE_FOR_OFFLINE.quietMs, notBefore - performance.now()));
  }

  async function save(): Promise<void> {
    const { status, me } = useSessionStore.getState();
    // The end of a fetch, a sign-in and a reconnection each schedule another try.
    if (status !== 'signedIn' || !me || !useConnection.getState().online || queryClient.isFetching()) return;
    saving = true;
    const started = performance.now();
    await saveCopies(me);
    notBefore = performance.now() + (performance.now() - started) * SAVE_FOR_OFFLINE.restFactor;
    saving = false;
    if (changedWhileSaving) void queryClient.invalidateQueries({ queryKey: [['saved']] });
    changedWhileSaving = false;
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    if (!saving) schedule();
    else if (event.action.type === 'invalidate') changedWhileSaving = true;
  });
  schedule();
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
