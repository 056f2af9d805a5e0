import { Directory, File, Paths } from 'expo-file-system';
import type { FileContent } from './local-file';

const FOLDER = 'private';

/** A place in the app's cache for a receipt or an export, emptied at sign-out. */
export function privateFile(name: string): File {
  const folder = new Directory(Paths.cache, FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

/** The local URI of a file that `keepFile` stored, while the system has not reclaimed it. */
export function keptFile(name: string): string | undefined {
  const file = privateFile(name);
  return file.exists ? file.uri : undefined;
}

export function keepFile(name: string, { bytes }: FileContent): string {
  const file = privateFile(name);
  file.create({ overwrite: true });
  file.write(bytes);
  return file.uri;
}

// The pickers and the converters leave their own copies in these.
const LIBRARY_FOLDERS = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print'];

export function clearPrivateFiles(): void {
  for (const name of [FOLDER, ...LIBRARY_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
