import { safeFileName } from './file-name';
import type { SharedFile } from './share-types';

// Safari reads the address only after its "download?" question is answered.
const RELEASE_MS = 60_000;

export async function shareFile(file: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.bytes], { type: file.mimeType }));
  link.download = safeFileName(file.fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), RELEASE_MS);
}
