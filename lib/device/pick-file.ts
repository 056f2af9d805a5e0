import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { FileSource, Picked } from './local-file';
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
