import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serializeWithin } from './cache-size';

const query = (name, data, dataUpdatedAt, meta) => ({
  queryKey: [name],
  state: { data, dataUpdatedAt },
  meta,
});
const cacheOf = (queries) => ({ buster: '1:user', clientState: { mutations: [], queries } });
const keptIn = (json) => JSON.parse(json).clientState.queries;

test('the copies for offline use come first, then the most recent answers', () => {
  const text = 'x'.repeat(1_000);
  const cache = cacheOf([
    query('old', text, 2),
    query('new', text, 3),
    query('saved', text, 1, { offline: true }),
  ]);
  expect(keptIn(serializeWithin(2_600, cache)).map(({ queryKey }) => queryKey[0])).toEqual(['saved', 'new']);
});

test('any text is stored unchanged or not at all, within the limit in bytes', () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme', maxLength: 200 }), fc.constant('$& "queries":[]'));
  fc.assert(
    fc.property(fc.array(text), fc.integer({ min: 200, max: 3_000 }), (texts, limit) => {
      const json = serializeWithin(limit, cacheOf(texts.map((data, index) => query(index, data, index))));
      expect(Buffer.byteLength(json)).toBeLessThanOrEqual(limit);
      for (const { queryKey, state } of keptIn(json)) expect(state.data).toBe(texts[queryKey[0]]);
    }),
    { seed: 7 },
  );
});
