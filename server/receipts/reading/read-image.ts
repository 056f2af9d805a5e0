import sharp from 'sharp';
import { pixFingerprint, type ReceiptReading } from '@shared/domain/receipt-reading';
import { interpret } from './interpret';
import { unanimous } from './layout';
import { recogniseWords } from './ocr';

/** Each pass sees the page differently, so that two rarely make the same mistake. */
const PASSES = [
  { megapixels: 2.6, layout: 'block' },
  { megapixels: 4, layout: 'sparse' },
  { megapixels: 1.5, layout: 'sparse' },
] as const;
const MAX_ENLARGEMENT = 3;
const SMALLEST_SIDE = 48;
const BACKGROUND_SIDE = 160;

/**
 * Dark ink on white, whatever the page's colours: each pixel's distance from the background around it.
 * That evens out dark mode, coloured headers and the shadows of a photo.
 */
async function liftInk(image: Buffer, width: number, height: number): Promise<Buffer> {
  const grey = await sharp(image).greyscale().png({ compressionLevel: 0 }).toBuffer();
  const smooth = await sharp(grey)
    .resize(BACKGROUND_SIDE, BACKGROUND_SIDE, { fit: 'outside' })
    .png()
    .toBuffer();
  const median = await sharp(smooth).median(21).png().toBuffer();
  const background = await sharp(median)
    .resize(width, height, { fit: 'fill' })
    .png({ compressionLevel: 0 })
    .toBuffer();
  const difference = await sharp(grey)
    .composite([{ input: background, blend: 'difference' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(difference)
    .removeAlpha()
    .negate()
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
}

/** A value counts when two passes read it and none read another. */
function confirmed<Value>(values: (Value | null)[]): Value | null {
  const read = values.filter((value) => value !== null);
  return read.length >= 2 ? unanimous(read) : null;
}

function commonest(ids: string[]): string | null {
  const votes = (id: string): number =>
    ids.filter((other) => pixFingerprint(other) === pixFingerprint(id)).length;
  return [...ids].sort((a, b) => votes(b) - votes(a))[0] ?? null;
}

function combine(readings: ReceiptReading[]): ReceiptReading {
  const scheduled = readings.map((reading) => reading.scheduled);
  return {
    amountCents: confirmed(readings.map((reading) => reading.amountCents)),
    paidOn: confirmed(readings.map((reading) => reading.paidOn)),
    // A misread id matches no other, so one pass is enough.
    endToEndId: commonest(readings.flatMap((reading) => reading.endToEndId ?? [])),
    // OCR can miss the word, but does not invent it.
    scheduled: scheduled.includes(true) || confirmed(scheduled),
  };
}

export async function readImage(image: Buffer): Promise<ReceiptReading> {
  const { width, height } = await sharp(image).metadata();
  const readings: ReceiptReading[] = [];
  if (Math.min(width, height) < SMALLEST_SIDE) return combine(readings);

  const ink = await liftInk(image, width, height);
  for (const { megapixels, layout } of PASSES) {
    const scale = Math.sqrt(megapixels) * Math.min(1_000 / Math.sqrt(width * height), MAX_ENLARGEMENT / 2);
    const page = await sharp(ink)
      .resize(Math.round(width * scale))
      .toColourspace('b-w')
      .png({ compressionLevel: 1 })
      .toBuffer();
    readings.push(interpret(await recogniseWords(page, layout), false));
    if (!Object.values(combine(readings)).includes(null)) break;
  }
  return combine(readings);
}
