import { getDocumentAsync } from 'expo-document-picker';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { FileSource, LocalFile, Picked } from './local-file';
import { phoneFile } from './phone-file';

export async function pickFile(source: FileSource): Promise<Picked> {
  if (source === 'file') {
    const [document] = (await getDocumentAsync({ type: ['application/pdf', 'image/*'] })).assets ?? [];
    return document ? phoneFile(document.uri) : 'cancelled';
  }

  // The gallery is the system's own picker, which hands over one photo and needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [photo] = (await launch({ mediaTypes: ['images'], quality: 1 })).assets ?? [];
  return photo ? phoneFile(photo.uri) : 'cancelled';
}

/** The photo that the camera or the gallery handed to an app that Android had closed. It is given once. */
export async function pendingPhoto(): Promise<LocalFile | undefined> {
  const result = await getPendingResultAsync();
  const [photo] = (result && 'assets' in result && result.assets) || [];
  return photo && phoneFile(photo.uri);
}
