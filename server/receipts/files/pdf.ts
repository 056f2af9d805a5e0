import { getDocumentProxy } from 'unpdf';
import { LIMITS } from '@shared/domain/limits';
import type { FileProblem } from './file-problem';

export type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

/** PDF.js parses on the calling thread and without bounds, so only the worker process may call this. */
export async function withPdf<Result>(content: Buffer, work: (pdf: Pdf) => Promise<Result>): Promise<Result> {
  const pdf = await getDocumentProxy(new Uint8Array(content), {
    verbosity: 0,
    maxImageSize: LIMITS.receiptPixels,
  });
  return work(pdf).finally(() => pdf.loadingTask.destroy());
}

/**
 * PDF.js rebuilds what it can of a cut-off file, so the end is checked here. Padding may follow the last
 * end marker, but no object: then the marker only closed an earlier part.
 */
function isCutOff(content: Buffer): boolean {
  const end = content.lastIndexOf('%%EOF');
  return end < 0 || /\d\s\d{1,5}\sobj\b/.test(content.toString('latin1', end));
}

/** Null for a PDF that opens without a password and whose first and last pages are there. */
export async function findPdfProblem(content: Buffer): Promise<FileProblem | null> {
  if (isCutOff(content)) return 'broken';
  try {
    await withPdf(content, async (pdf) => {
      await (await pdf.getPage(1)).getTextContent();
      await pdf.getPage(pdf.numPages);
    });
    return null;
  } catch (error) {
    return error instanceof Error && error.name === 'PasswordException' ? 'password' : 'broken';
  }
}
