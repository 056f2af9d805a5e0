import { LIMITS } from './limits';

const BETWEEN_TEXTS = '\n\n';

/** Room for two notes of the greatest length. */
export const MAX_MERGED_NOTE_LENGTH = 2 * LIMITS.noteLength + BETWEEN_TEXTS.length;

/** Where `lines` last stand in `text` as whole lines, or -1. */
const placeOf = (lines: string, text: string): number =>
  lines.trim() === '' ? -1 : `\n${text}\n`.lastIndexOf(`\n${lines}\n`);

/**
 * The note to store when a device changed `base` into `edited` while the server came to hold `stored`.
 * If `base` still stands in `stored` as whole lines, the edit replaces just those; otherwise both texts
 * are kept. The kept text is whole lines too, so that device's next autosave finds and replaces it.
 */
export function mergeNote(stored: string, base: string, edited: string): string {
  if (stored === base || stored === edited || stored.trim() === '') return edited;

  const at = placeOf(base, stored);
  // A repeat of an edit that lines were added to since. An edit that only removes lines is no repeat.
  if (placeOf(edited, stored) >= 0 && (at < 0 || edited.includes(base))) return stored;
  if (at >= 0) return stored.slice(0, at) + edited + stored.slice(at + base.length);
  return edited.trim() === '' ? stored : stored + BETWEEN_TEXTS + edited;
}
