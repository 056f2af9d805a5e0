import { useMemo } from 'react';
import { useOutbox, type Entry } from '@/lib/outbox';
import { overlayAppointment, type Session } from '@/lib/outbox/appointment-overlay';
import { isUnsent } from '@/lib/outbox/command';

export type Pending<Item> = Item & { pending: boolean };

export interface Overlay {
  unsent: Entry[];
  appointment: <Item extends Session>(item: Item) => Pending<Item>;
}

/** Lays the unsent changes over what the server said. Its identity changes only with the outbox. */
export function useOverlay(): Overlay {
  const entries = useOutbox((outbox) => outbox.entries);
  return useMemo(() => {
    const unsent = entries.filter(isUnsent);
    return { unsent, appointment: (item) => overlayAppointment(item, unsent) };
  }, [entries]);
}
