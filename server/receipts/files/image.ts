import sharp, { type Sharp } from 'sharp';
import { LIMITS } from '@shared/domain/limits';
import type { Checked } from './file-problem';

export type ImageType = 'image/jpeg' | 'image/png';

const TIME_LIMIT_SECONDS = 15;
const DARK_PAPER = '#1c1c1e';
const LIGHT_INK = 170;

// Each file is opened once, so libvips's cache would only hold on to memory.
sharp.cache(false);

/** Reads the header only. Null when even that is broken. */
export async function countPixels(content: Buffer): Promise<number | null> {
  const header = await sharp(content, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(() => null);
  return header && header.width * header.height;
}

/** Whether what borders on the transparent parts is light, as white lettering is. */
function hasLightInk(rgba: Buffer): boolean {
  let edges = 0;
  let brightness = 0;
  for (let at = 4; at < rgba.length; at += 4) {
    if (rgba[at + 3]! < 128 || rgba[at - 1]! >= 128) continue;
    edges += 1;
    brightness += 0.3 * rgba[at]! + 0.59 * rgba[at + 1]! + 0.11 * rgba[at + 2]!;
  }
  return brightness > edges * LIGHT_INK;
}

/** Upright, within the long edge, in 8-bit sRGB and opaque, so that it looks the same on any background. */
async function decode(content: Buffer): Promise<Sharp> {
  // The stricter default also refuses sound photos from phones that write slightly odd markers.
  const { data, info } = await sharp(content, { failOn: 'error', limitInputPixels: LIMITS.receiptPixels })
    .timeout({ seconds: TIME_LIMIT_SECONDS })
    .autoOrient()
    .resize(LIMITS.receiptLongEdge, LIMITS.receiptLongEdge, { fit: 'inside', withoutEnlargement: true })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const background = channels === 4 && hasLightInk(data) ? DARK_PAPER : 'white';
  return sharp(data, { raw: { width, height, channels } }).flatten({ background });
}

/** Encodes the image afresh from its pixels, which proves that it opens and leaves all metadata behind. */
export async function normaliseImage(content: Buffer, type: ImageType): Promise<Checked> {
  try {
    const image = await decode(content);
    const encoded = type === 'image/png' ? image.png() : image.jpeg({ quality: 85 });
    return { content: await encoded.toBuffer() };
  } catch (error) {
    return { problem: String(error).includes('timeout') ? 'tooHeavy' : 'broken' };
  }
}
