import { parseDay, type Day } from './calendar';
import { formatDay } from './date-format';
import type { Draft } from './draft';
import type { DraftLine } from './draft-lines';
import { formatMoney, parseAmount, sumCents } from './money';

/** What the user did to one draft. It is kept apart from the draft, so it outlives a refreshed preview. */
export interface DraftEdit {
  unticked?: boolean;
  /** As typed. */
  amount?: string;
  /** As typed. */
  dueDate?: string;
  proRata?: boolean;
  /** Keys of the ticked offers. */
  include?: string[];
}

/** A draft with its edit applied: what its row shows, and so what is sent. */
export interface EditedDraft {
  ticked: boolean;
  amountText: string;
  amountCents: number | undefined;
  amountError: string | undefined;
  dueDateText: string;
  dueDate: Day | undefined;
  dueDateError: string | undefined;
  included: DraftLine[];
  /** The lines and the ticked offers. Any difference from the amount becomes an adjustment. */
  linesCents: number;
}

export function applyEdit(draft: Draft, edit: DraftEdit = {}, dueDateForAll?: Day): EditedDraft {
  const included = draft.offers.filter((offer) => edit.include?.includes(offer.key));
  const offersCents = sumCents(included, (offer) => offer.amountCents);
  const ownCents = (edit.proRata ? draft.proRataCents : null) ?? draft.amountCents;
  const amountText = edit.amount ?? formatMoney(Math.max(0, ownCents + offersCents));
  const dueDateText = edit.dueDate ?? formatDay(dueDateForAll ?? draft.dueDate);
  const amount = parseAmount(amountText);
  const dueDate = parseDay(dueDateText);
  return {
    ticked: !edit.unticked && amount.value !== 0,
    amountText,
    amountCents: amount.value,
    amountError: amount.error,
    dueDateText,
    dueDate: dueDate.value,
    dueDateError: dueDate.error,
    included,
    linesCents: draft.amountCents + offersCents,
  };
}

/** A typed amount moves with a line that joins or leaves, so the user's own adjustment stays as it was. */
export function shiftAmount(edit: DraftEdit, cents: number): DraftEdit {
  const typed = edit.amount === undefined ? undefined : parseAmount(edit.amount).value;
  return typed === undefined ? edit : { ...edit, amount: formatMoney(Math.max(0, typed + cents)) };
}

export function toggleOffer(edit: DraftEdit, offer: DraftLine): DraftEdit {
  const { include = [] } = edit;
  return include.includes(offer.key)
    ? { ...shiftAmount(edit, -offer.amountCents), include: include.filter((key) => key !== offer.key) }
    : { ...shiftAmount(edit, offer.amountCents), include: [...include, offer.key] };
}

export interface DraftOrder {
  clientId: string;
  amountCents: number;
  dueDate: Day;
  include: string[];
}

/** The ticked drafts, each with the very amount and date on screen, and those whose text cannot be read. */
export function ordersOf(
  drafts: readonly Draft[],
  edits: Partial<Record<string, DraftEdit>>,
  dueDateForAll?: Day,
): { orders: DraftOrder[]; faulty: Draft[] } {
  const orders: DraftOrder[] = [];
  const faulty: Draft[] = [];
  for (const draft of drafts) {
    const { clientId } = draft;
    const { ticked, amountCents, dueDate, included } = applyEdit(draft, edits[clientId], dueDateForAll);
    if (!ticked) continue;
    if (amountCents === undefined || dueDate === undefined) faulty.push(draft);
    else orders.push({ clientId, amountCents, dueDate, include: included.map((offer) => offer.key) });
  }
  return { orders, faulty };
}

/** The clients whose amount differs between two previews, each with the earlier one, or null if they are new. */
export function changedAmounts(
  before: readonly Draft[],
  after: readonly Draft[],
): Map<string, number | null> {
  const earlier = new Map(before.map((draft) => [draft.clientId, draft.amountCents]));
  return new Map(
    after
      .filter((draft) => earlier.get(draft.clientId) !== draft.amountCents)
      .map(({ clientId }) => [clientId, earlier.get(clientId) ?? null]),
  );
}
