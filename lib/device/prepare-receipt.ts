import { LIMITS } from '@shared/domain/limits';
import type { Parsed } from '@shared/domain/parsed';
import { t } from '@shared/i18n';
import { Platform } from 'react-native';
import { encodeImage } from './encode-image';
import { inspectFile } from './inspect-file';
import type { ImageType, LocalFile } from './local-file';

export interface PreparedReceipt extends LocalFile {
  mimeType: ImageType | 'application/pdf';
}

// A camera's photo may be over the upload limit, since it shrinks before it is sent.
const MAX_SOURCE_BYTES = 6 * LIMITS.receiptBytes;

const STATED_LIMITS = { megabytes: LIMITS.receiptBytes / 2 ** 20, megapixels: LIMITS.receiptPixels / 1e6 };

function refused(cause: 'empty' | 'tooLarge' | 'tooManyPixels' | 'format' | 'broken'): { error: string } {
  return { error: t(`receiptErrors.file.${cause}`, STATED_LIMITS) };
}

function withinLimit(receipt: PreparedReceipt): Parsed<PreparedReceipt> {
  return receipt.size > LIMITS.receiptBytes ? refused('tooLarge') : { value: receipt };
}

/** Turns a picked file into what the server takes, or says why it cannot be sent. */
export async function prepareReceipt(source: LocalFile): Promise<Parsed<PreparedReceipt>> {
  if (source.size === 0) return refused('empty');
  if (source.size > MAX_SOURCE_BYTES) return refused('tooLarge');

  const found = inspectFile(await source.readBytes());
  if (found.kind === 'pdf') return withinLimit({ ...source, mimeType: 'application/pdf' });
  if (found.kind !== 'image') return refused(found.kind === 'other' ? 'format' : 'broken');
  if (found.pixels > LIMITS.receiptPixels) return refused('tooManyPixels');

  // JPEG would turn transparency black, so only a camera's formats become one.
  const mimeType = found.format === 'jpeg' || found.format === 'heic' ? 'image/jpeg' : 'image/png';
  try {
    return withinLimit({ ...(await encodeImage(source, mimeType)), mimeType });
  } catch {
    if (found.format === 'jpeg' || found.format === 'png') return refused('broken');
    const format = found.format.toUpperCase();
    return {
      error: t(`receipts.file.cannotConvert.${Platform.OS === 'web' ? 'browser' : 'phone'}`, { format }),
    };
  }
}
