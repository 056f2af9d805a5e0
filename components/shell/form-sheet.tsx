import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { confirmDiscard, useLeaveGuard } from './use-leave-guard';

type FormSheetProps = Omit<SheetProps, 'visible'> & { unsaved: boolean };

/** A sheet that asks before discarding what was typed in it. */
export function FormSheet({ unsaved, onClose, ...sheet }: FormSheetProps): ReactElement {
  useLeaveGuard(unsaved);

  async function close(): Promise<void> {
    if (!unsaved || (await confirmDiscard())) onClose();
  }
  return <Sheet {...sheet} onClose={close} />;
}
