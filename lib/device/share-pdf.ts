import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { safeFileName } from './file-name';
import { privateFile } from './private-files';
import { openShareSheet } from './share-sheet';
import type { HtmlDocument } from './share-types';

const A4_POINTS = { width: 595, height: 842 };
// iOS takes margins from here, Android from the document's own @page rule.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

export async function sharePdf({ html, fileName }: HtmlDocument): Promise<void> {
  const printed = await printToFileAsync({ html, ...A4_POINTS, margins: MARGINS });
  const file = privateFile(safeFileName(fileName));
  if (file.exists) file.delete();
  new File(printed.uri).move(file);
  await openShareSheet(file.uri, 'application/pdf');
}
