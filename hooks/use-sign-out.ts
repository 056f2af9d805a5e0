import { signOut } from '@/lib/session';

/** Signs out, after a warning if changes are still unsent. */
export function useSignOut(): () => Promise<void> {
  return signOut;
}
