import { shareAsync } from 'expo-sharing';

const OPENING_MS = 1_000;

/**
 * Settles once the system's sheet is open. Its own promise cannot be awaited to the end: on iOS it
 * stays pending when someone picks an app and then backs out.
 */
export function openShareSheet(uri: string, mimeType: string): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, OPENING_MS);
    shareAsync(uri, { mimeType })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
