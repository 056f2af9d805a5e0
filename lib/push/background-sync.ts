import { notifier } from '../device/notifier';
import { restoreSession } from '../session';
import { currentToken } from '../session/session-store';
import { rebuildLocalReminders } from './known-charges';
import { showMessage } from './notification-center';
import { collectMessages } from './server-gateway';

/** What a closed app does when the system wakes it. */
export async function syncMessagesInBackground(): Promise<void> {
  await restoreSession();
  // Without permission nobody would see a message, so it stays undelivered and an SMS can follow.
  if (!currentToken() || (await notifier.permission()) !== 'granted') return;
  await collectMessages(showMessage);
  await rebuildLocalReminders();
}
