import { LIMITS } from '@shared/domain/limits';

export interface Size {
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.85;

/** The size at which an image is sent. A small one keeps its own. */
export function fitForUpload({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.receiptLongEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
