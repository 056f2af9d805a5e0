import { setStringAsync } from 'expo-clipboard';

/** False when a browser refused to copy. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
