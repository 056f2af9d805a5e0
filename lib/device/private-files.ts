import { Directory, File, Paths } from 'expo-file-system';

const FOLDER = 'private';

/** A place in the app's cache for a receipt or an export, emptied at sign-out. */
export function privateFile(name: string): File {
  const folder = new Directory(Paths.cache, FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

// The pickers and the converters leave their own copies in these.
const LIBRARY_FOLDERS = ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print'];

export function clearPrivateFiles(): void {
  for (const name of [FOLDER, ...LIBRARY_FOLDERS]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
