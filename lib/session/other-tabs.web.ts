import { OUTBOX_PREFIX, reloadOutbox } from '../outbox/outbox-store';
import { SIGN_IN_KEY } from './stored-sign-in';

/** Tabs share one sign-in and one outbox, so each follows what the others store. */
export function watchOtherTabs(): () => void {
  const follow = ({ key }: StorageEvent): void => {
    if (key === SIGN_IN_KEY) location.reload();
    else if (key?.startsWith(OUTBOX_PREFIX)) void reloadOutbox();
  };
  addEventListener('storage', follow);
  return () => removeEventListener('storage', follow);
}
