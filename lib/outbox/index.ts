import { t } from '@shared/i18n';
import { ApiError, newCommandId } from '../api';
import { useConnection } from '../api/connection';
import { dependentsOf, ENTRY_FORMAT, isUnsent, noteIn, type Command, type Entry } from './command';
import { tryFlush, waiting } from './flush';
import { editOutbox, useOutbox, type Edit } from './outbox-store';

export type { Entry } from './command';
export { flush, tryFlush } from './flush';
export { useOutbox } from './outbox-store';

export interface Submitted {
  id: string;
  /** Still on the device, to be sent when the server can be reached. */
  queued: boolean;
}

async function edit(decide: (entries: Entry[]) => Edit): Promise<void> {
  const { userId } = useOutbox.getState();
  if (!userId) throw new ApiError(t('operations.signedOut'), { status: 401 });
  await editOutbox(userId, decide).catch((cause: Error) => {
    throw new ApiError(t('offline.notStored'), { status: 507 }, cause);
  });
}

/** Autosaves of one note that never left the device become one command. */
function append(entry: Entry, entries: Entry[]): Edit {
  const last = entries.at(-1);
  const placed = { ...entry, order: (last?.order ?? 0) + 1 };
  if (
    placed.procedure === 'appointments.setNote' &&
    last?.procedure === 'appointments.setNote' &&
    !last.tried &&
    last.input.id === placed.input.id &&
    last.input.note === placed.input.base
  )
    return { put: [{ ...placed, input: { ...placed.input, base: last.input.base } }], remove: [last] };
  return { put: [placed] };
}

/** Stores a command, and waits for the server's answer if it can be reached. Rejects if it refuses. */
export async function submit(command: Command): Promise<Submitted> {
  const id = newCommandId();
  let refusal: ApiError | undefined;
  waiting.set(id, (error) => (refusal = error));
  try {
    await edit((entries) =>
      append({ ...command, format: ENTRY_FORMAT, id, order: 0, tried: false }, entries),
    );
    if (useConnection.getState().online) await tryFlush();
  } finally {
    waiting.delete(id);
  }
  if (refusal) throw refusal;
  return { id, queued: useOutbox.getState().entries.some((entry) => entry.id === id) };
}

/** Takes a command back if the server cannot have seen it and nothing later builds on it. */
export async function withdraw(id: string): Promise<boolean> {
  let withdrawn = false;
  await edit((entries) => {
    const entry = entries.find((each) => each.id === id);
    if (!entry) return {};
    withdrawn = !isUnsent(entry) || (!entry.tried && dependentsOf(entry, entries).length === 0);
    return { remove: withdrawn ? [entry] : [] };
  });
  return withdrawn;
}

/** Drops a refused entry, or gives up on one that the server keeps failing on, with what builds on it. */
export function dismiss(id: string): Promise<void> {
  return edit((entries) => {
    const entry = entries.find((each) => each.id === id);
    if (!entry) return {};
    return { remove: [entry], put: isUnsent(entry) ? dependentsOf(entry, entries) : [] };
  });
}

/** What still exists only on this device after a last try to send it. */
export async function countLostOnSignOut(): Promise<number> {
  if (useConnection.getState().online) await tryFlush();
  return useOutbox.getState().entries.filter((entry) => isUnsent(entry) || noteIn(entry)).length;
}
