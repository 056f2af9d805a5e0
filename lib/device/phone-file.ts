import { File } from 'expo-file-system';
import type { LocalFile } from './local-file';

export function phoneFile(uri: string): LocalFile {
  const file = new File(uri);
  return {
    uri,
    size: file.size,
    readBytes: () => file.bytes(),
    // React Native's FormData streams a part described like this straight from the disk.
    formPart: (name, type) => ({ uri, name, type }) as unknown as Blob,
  };
}
