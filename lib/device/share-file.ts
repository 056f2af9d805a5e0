import { safeFileName } from './file-name';
import { privateFile } from './private-files';
import { openShareSheet } from './share-sheet';
import type { TextFile } from './share-types';

export async function shareFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = privateFile(safeFileName(fileName));
  file.create({ overwrite: true });
  // As bytes, so that a spreadsheet's byte order mark crosses to the native side intact.
  file.write(new TextEncoder().encode(text));
  await openShareSheet(file, mimeType);
}
