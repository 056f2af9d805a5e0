import { Share } from 'react-native';

/** Opens the system's share sheet. */
export async function shareText(message: string): Promise<'offered' | 'copied' | 'failed'> {
  await Share.share({ message });
  return 'offered';
}
