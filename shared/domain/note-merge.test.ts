import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeNote } from './note-merge';

test.each([
  ['an edit of the stored text replaces it', 'a', 'a', 'ab', 'ab'],
  ['clearing the stored text clears it', 'a', 'a', '', ''],
  ['a repeat changes nothing', 'ab', 'a', 'ab', 'ab'],
  ['a late repeat of an added line changes nothing', 'a\nb\nx', 'a', 'a\nb', 'a\nb\nx'],
  ['a late repeat of a first note changes nothing', 'x\n\ny', '', 'y', 'x\n\ny'],
  ['removing a line is not mistaken for a repeat', 'a\nb\nx', 'a\nb', 'a', 'a\nx'],
  ['two first notes are both kept', 'x', '', 'y', 'x\n\ny'],
  ['a line added elsewhere survives an edit', 'a\nx', 'a', 'b', 'b\nx'],
  ['part of a line is not mistaken for the base', 'ok, faltou', 'ok', 'certo', 'ok, faltou\n\ncerto'],
  ['clearing does not take text that was never seen', 'ax', 'a', '', 'ax'],
  ['an edit outlives a clearing elsewhere', '', 'a', 'ab', 'ab'],
])('%s', (_, stored, base, edited, merged) => {
  expect(mergeNote(stored, base, edited)).toBe(merged);
});

test('however two devices interleave their autosaves, every word typed on either is kept', () => {
  const keystroke = fc.record({
    device: fc.nat(1),
    gap: fc.constantFrom(' ', '\n', '\n\n'),
    refresh: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.constantFrom('', 'início'), fc.array(keystroke, { maxLength: 14 }), (first, strokes) => {
      let stored = first;
      const onScreen = [first, first];
      strokes.forEach(({ device, gap, refresh }, index) => {
        const edited = `${onScreen[device]}${gap}<${index}>`;
        stored = mergeNote(stored, onScreen[device], edited);
        onScreen[device] = refresh ? stored : edited;
      });
      strokes.forEach((_, index) => expect(stored).toContain(`<${index}>`));
    }),
    { seed: 20270106, numRuns: 2_000 },
  );
});
