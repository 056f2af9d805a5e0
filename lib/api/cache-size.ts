import type { DehydratedState } from '@tanstack/react-query';

export interface StoredRow {
  /** The format and the user. A row with any other is not loaded. */
  buster: string;
  clientState: DehydratedState;
}

type StoredQuery = DehydratedState['queries'][number];

/** Never less than the text's size in UTF-8. */
const bytesOf = (text: string): number => text.length + 2 * (text.match(/[^\0-\x7f]/g)?.length ?? 0);

/** As many of the first items as fit in a row of `maxBytes`, with room left for what surrounds them. */
export function firstThatFit<Item>(items: Item[], maxBytes: number): Item[] {
  let room = maxBytes * 0.98;
  return items.filter((item) => (room -= bytesOf(JSON.stringify(item)) + 1) >= 0);
}

const isEssential = (query: StoredQuery): number => Number(query.meta?.offline === true);

/** The cache as JSON of at most `maxBytes`: what offline use needs comes first, then the most recent. */
export function serializeWithin(maxBytes: number, cache: StoredRow): string {
  const frame = JSON.stringify({ ...cache, clientState: { mutations: [], queries: [] } });
  const byPriority = [...cache.clientState.queries].sort(
    (a, b) => isEssential(b) - isEssential(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let room = maxBytes - bytesOf(frame);
  const kept: string[] = [];
  for (const query of byPriority) {
    // A refresh that failed is no reason to open the next launch on an error.
    const state = { ...query.state, status: 'success', error: null, fetchFailureReason: null };
    const json = JSON.stringify({ ...query, state });
    const size = bytesOf(json) + 1;
    if (size > room) continue;
    room -= size;
    kept.push(json);
  }
  return frame.replace('"queries":[]', () => `"queries":[${kept.join()}]`);
}
