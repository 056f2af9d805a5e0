import { procedureOf, queryClient } from '../api/query-client';
import { applyToAppointment, type Session } from './appointment-overlay';
import type { Command } from './command';

/** Maps an answer, or each page of a paged one. */
function mapPages<Page>(data: unknown, change: (page: Page) => Page): unknown {
  const { pages } = data as { pages?: Page[] };
  return pages ? { ...(data as object), pages: pages.map(change) } : change(data as Page);
}

/** Maps one record, or each of a list's. */
function mapRecords<Item>(data: unknown, change: (item: Item) => Item): unknown {
  return mapPages<{ items?: Item[] }>(data, (page) =>
    page.items ? { ...page, items: page.items.map(change) } : (change(page as Item) as typeof page),
  );
}

function rewrite(procedures: string[], change: (data: unknown) => unknown): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { data } = query.state;
    // `setState` keeps the answer's age, by which the screens choose between copies.
    if (data !== undefined && procedures.includes(procedureOf(query.queryKey) ?? ''))
      query.setState({ data: change(data) });
  }
}

/**
 * Writes an accepted command into every cached answer. Without this, the old state would show until each
 * was fetched again, which offline may be days.
 */
export function settleInCache(command: Command, answer: unknown): void {
  if ('session' in command) {
    const { id, note } = answer as Session;
    rewrite(['appointments.list', 'appointments.get', 'appointments.mine', 'saved.agenda'], (data) =>
      mapRecords<Session>(data, (item) => {
        const settled = applyToAppointment(item, command);
        // The server may have merged the note with another device's.
        return item.id === id && item.note !== undefined && note !== undefined
          ? { ...settled, note }
          : settled;
      }),
    );
  }
}
