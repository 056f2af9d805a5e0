import type { Size } from './image-fit';
import { MAX_ZOOM } from './viewer-props';

/** A scale about the frame's centre, then a shift. */
export interface Placement {
  scale: number;
  x: number;
  y: number;
}

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

/** Moves the content, never so far that it leaves a gap at the frame's edge. */
export function panned({ scale, x, y }: Placement, dx: number, dy: number, frame: Size): Placement {
  const [spareX, spareY] = [(frame.width * (scale - 1)) / 2, (frame.height * (scale - 1)) / 2];
  return { scale, x: clamp(x + dx, -spareX, spareX), y: clamp(y + dy, -spareY, spareY) };
}

/** Zooms so that what is under `focus`, measured from the frame's corner, stays under it. */
export function zoomed(
  from: Placement,
  wanted: number,
  focus: { x: number; y: number },
  frame: Size,
): Placement {
  const scale = clamp(wanted, 1, MAX_ZOOM);
  const growth = scale / from.scale - 1;
  const dx = (from.x - (focus.x - frame.width / 2)) * growth;
  const dy = (from.y - (focus.y - frame.height / 2)) * growth;
  return panned({ ...from, scale }, dx, dy, frame);
}
