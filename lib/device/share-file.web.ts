import { safeFileName } from './file-name';
import type { TextFile } from './share-types';

// Safari reads the address only after its "download?" question is answered.
const RELEASE_MS = 60_000;

export async function shareFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = safeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_MS);
}
