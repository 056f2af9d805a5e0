import { api, asApiError } from '../api';
import { readSecret, removeSecret, writeSecret } from './secret-store';

const KEY = 'ended-sign-in';

/**
 * Ends a sign-in on the server, and its device registration with it. After a sign-out made offline, the
 * token is kept for that alone, and a call with no token tries again. Never rejects.
 */
export async function endOnServer(token?: string | null): Promise<void> {
  try {
    if (token) await writeSecret(KEY, token);
    const ended = await readSecret(KEY);
    if (!ended) return;
    await api.signOut(ended).catch((error: unknown) => {
      if (asApiError(error).status !== 401) throw error;
    });
    await removeSecret(KEY);
  } catch {
    // Tried again at the next launch or reconnection.
  }
}
