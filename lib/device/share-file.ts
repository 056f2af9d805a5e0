import { safeFileName } from './file-name';
import { keepFile } from './private-files';
import { openShareSheet } from './share-sheet';
import type { SharedFile } from './share-types';

export async function shareFile(file: SharedFile): Promise<void> {
  const bytes = 'bytes' in file ? file.bytes : new TextEncoder().encode(file.text);
  const uri = keepFile(safeFileName(file.fileName), { bytes, mimeType: file.mimeType });
  await openShareSheet(uri, file.mimeType);
}
