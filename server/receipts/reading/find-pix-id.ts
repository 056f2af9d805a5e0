import { pixFingerprint } from '@shared/domain/receipt-reading';
import { unanimous, type Cell } from './layout';

const LENGTH = 32;
// E, the payer's institution, the UTC minute of the order, and a serial.
const END_TO_END_ID = /^E[0-9A-Z]{8}20\d\d(0[1-9]|1[0-2])[0-3]\d[0-2]\d[0-5]\d[A-Za-z0-9]{11}$/;
const DIGITS: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8', Z: '2' };

const asDigits = (text: string): string => text.replace(/[OoIlSBZ]/g, (letter) => DIGITS[letter]!);

/** Torn between two look-alikes, OCR may write both, as in "zZ" or "0O". */
function dropDoubles(guess: string): string {
  let extra = guess.length - LENGTH;
  const isDouble = (character: string, previous = ''): boolean =>
    character !== previous && pixFingerprint(character) === pixFingerprint(previous) && extra-- > 0;
  return [...guess].filter((character, at) => !isDouble(character, guess[at - 1])).join('');
}

/** Puts digits back where the format allows nothing else, and in the institution, which is numeric today. */
function repair(guess: string): string {
  const text = dropDoubles(guess.replace(/[|/!]/g, 'l'));
  return `E${asDigits(text.slice(1, 21))}${text.slice(21)}`;
}

const wordsOf = (cell: Cell | undefined): string[] => cell?.text.split(/[\s:]+/).filter(Boolean) ?? [];

/** An id may be broken by spaces, or wrapped onto the next line. */
function idsIn(cell: Cell, exact: boolean): string[] {
  const own = wordsOf(cell);
  const words = [...own, ...wordsOf(cell.below)];
  return own.flatMap((word, start) => {
    if (!/^[E£€]/.test(word)) return [];
    let text = '';
    for (let at = start; at < words.length && text.length < LENGTH; at++)
      text += words[at]!.replace(/[.,;]$/, '');
    const id = exact ? text : repair(text);
    return END_TO_END_ID.test(id) ? [id] : [];
  });
}

/** The page's one Pix end-to-end id. */
export function findPixId(cells: readonly Cell[], exact: boolean): string | null {
  return unanimous(cells.flatMap((cell) => idsIn(cell, exact)));
}
