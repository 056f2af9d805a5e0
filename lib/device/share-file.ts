import { safeFileName } from './file-name';
import { keepFile } from './private-files';
import { openShareSheet } from './share-sheet';
import type { SharedFile } from './share-types';

export async function shareFile(file: SharedFile): Promise<void> {
  await openShareSheet(keepFile(safeFileName(file.fileName), file), file.mimeType);
}
