import { getRandomValues } from 'expo-crypto';

/** Names one intended change, so that sending it again acts once. Keep the id across retries. */
export function newCommandId(): string {
  // Browsers lack `randomUUID` on plain HTTP, which is how a server on the home network is opened.
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
