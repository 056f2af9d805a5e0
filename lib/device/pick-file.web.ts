import { browserFile } from './browser-file';
import type { FileSource, LocalFile, Picked } from './local-file';

// expo-image-picker would refuse a file by its name's ending, before its bytes can be judged.
export function pickFile(source: FileSource): Promise<Picked> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = source === 'file' ? 'application/pdf,image/*' : 'image/*';
  if (source === 'camera') input.setAttribute('capture', 'environment');

  return new Promise((resolve) => {
    const finish = (): void => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? browserFile(file) : 'cancelled');
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });
}

export async function pendingPhoto(_since: number): Promise<LocalFile | undefined> {
  return undefined;
}
