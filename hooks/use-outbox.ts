import { useShallow } from 'zustand/react/shallow';
import { dismiss, useOutbox } from '@/lib/outbox';
import { isUnsent, noteIn } from '@/lib/outbox/command';

export function useUnsentCount(): number {
  return useOutbox(({ entries }) => entries.filter(isUnsent).length);
}

/** A queued change that the server refused, or keeps failing on. */
export interface Problem {
  id: string;
  label: string;
  reason: string;
  willRetry: boolean;
  /** The text of a note, which may exist nowhere else. */
  note: string | undefined;
  dismiss: () => Promise<void>;
}

export function useProblems(): Problem[] {
  const entries = useOutbox(
    useShallow(({ entries }) => entries.filter((entry) => entry.refusal ?? entry.failure)),
  );
  return entries.map((entry) => ({
    id: entry.id,
    label: entry.label,
    reason: entry.refusal ?? entry.failure ?? '',
    willRetry: isUnsent(entry),
    note: noteIn(entry),
    dismiss: () => dismiss(entry.id),
  }));
}
