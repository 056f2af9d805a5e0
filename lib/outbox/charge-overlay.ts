import { sumCents } from '@shared/domain/money';
import type { RouterOutputs } from '../api';
import { effectsOf, type ChargeEffect, type ChargeFacts, type Command } from './command';

export type ChargeDetail = RouterOutputs['charges']['get'];
export type QueueItem = RouterOutputs['receipts']['queue']['items'][number];

export interface QueuePage {
  items: QueueItem[];
  total: number;
}

/** Effects by charge id, each charge's in order. */
export type Effects = ReadonlyMap<string, readonly ChargeEffect[]>;

export function groupEffects(commands: readonly Command[]): Effects {
  const effects = new Map<string, ChargeEffect[]>();
  for (const effect of commands.flatMap(effectsOf))
    effects.set(effect.before.id, [...(effects.get(effect.before.id) ?? []), effect]);
  return effects;
}

/** A later version already holds the decision, or holds the change for which it will be refused. */
const isStillAhead = (charge: ChargeFacts, { before }: ChargeEffect): boolean =>
  charge.version <= before.version;

/** What a decision does to the parts that only a charge's own page has. */
function pageAfter(page: ChargeDetail, { before, after, event, at }: ChargeEffect): Partial<ChargeDetail> {
  const id = `${after.id}:${after.version}`;
  const takenBack = after.paidCents < before.paidCents && livePayments(page).at(-1);
  const payments = page.payments.map((each) => (each === takenBack ? { ...each, revertedAt: at } : each));
  if (event.kind === 'paid') {
    const { amountCents, paidOn } = event;
    payments.push({
      id,
      chargeId: page.id,
      amountCents,
      paidOn,
      receiptId: before.pendingReceipt?.id ?? null,
      revertedAt: null,
    });
  }
  const decision = event.kind === 'paid' ? 'approved' : event.kind === 'rejected' ? 'rejected' : 'unused';
  return {
    payments,
    receipts: page.receipts.map((receipt) => {
      if (receipt.id === after.pendingReceipt?.id) return { ...receipt, decision: null };
      return receipt.id === before.pendingReceipt?.id
        ? { ...receipt, decision, canWithdraw: false }
        : receipt;
    }),
    history: [...page.history, { id: -after.version, chargeId: page.id, actor: 'pro', at, detail: event }],
    // The code carries the balance, so an old one would ask for the wrong amount.
    pixCode: after.balanceCents === page.balanceCents ? page.pixCode : null,
  };
}

export const livePayments = ({ payments }: ChargeDetail): ChargeDetail['payments'] =>
  payments.filter(({ revertedAt }) => !revertedAt);

const isPage = (charge: object): charge is ChargeDetail => 'payments' in charge;

export function applyToCharge<Item extends ChargeFacts>(item: Item, effects: Effects): Item {
  return (effects.get(item.id) ?? []).reduce(
    (charge, effect) =>
      isStillAhead(charge, effect)
        ? { ...charge, ...(isPage(charge) && pageAfter(charge, effect)), ...effect.after }
        : charge,
    item,
  );
}

/** A charge as it will be once the unsent decisions have reached the server. */
export function overlayCharge<Item extends ChargeFacts>(
  item: Item,
  effects: Effects,
): Item & { pending: boolean } {
  return { ...applyToCharge(item, effects), pending: effects.has(item.id) };
}

/** The review queue without what has been decided. */
export function applyToQueue(page: QueuePage, effects: Effects): QueuePage {
  const items = page.items.flatMap((item) => {
    const charges = item.charges
      .map((charge) => applyToCharge(charge, effects))
      .filter(({ pendingReceipt }) => pendingReceipt?.id === item.id);
    const expectedCents = sumCents(charges, (charge) => charge.balanceCents);
    return charges.length > 0 ? [{ ...item, charges, expectedCents }] : [];
  });
  return { ...page, items, total: page.total - (page.items.length - items.length) };
}
