import type { Day } from '@shared/domain/calendar';
import type { ChargeEventDetail } from '@shared/domain/charge-event';
import { balanceOf, statusAfterPayment, statusAfterRevert } from '@shared/domain/charge-state';
import { dayIn } from '@shared/domain/zone';
import { livePayments, type ChargeDetail } from './charge-overlay';
import type { ChargeEffect, ChargeFacts } from './command';
import type { ListedCharge } from './month-overlay';

// What each decision will do to a charge once the server has it, which the screens show until then.

function factsOf(charge: ChargeFacts): ChargeFacts {
  const { id, month, version, status, amountCents, paidCents, balanceCents } = charge;
  const { paidAt, lastPaidOn, rejectReason, voidedAt, pendingReceipt } = charge;
  return {
    id,
    month,
    version,
    status,
    amountCents,
    paidCents,
    balanceCents,
    paidAt,
    lastPaidOn,
    rejectReason,
    voidedAt,
    pendingReceipt,
  };
}

function effectOf(
  charge: ChargeFacts & Pick<ChargeEffect, 'clientId'>,
  change: Partial<ChargeFacts>,
  event: ChargeEventDetail,
): ChargeEffect {
  const after = { ...factsOf(charge), ...change, version: charge.version + 1 };
  const at = new Date().toISOString();
  return {
    clientId: charge.clientId,
    before: factsOf(charge),
    after: { ...after, balanceCents: balanceOf(after) },
    event,
    at,
  };
}

const todayFor = ({ business }: ListedCharge): Day => dayIn(new Date(), business.timeZone);

export function payment(
  charge: ListedCharge,
  amountCents = balanceOf(charge),
  paidOn = todayFor(charge),
): ChargeEffect {
  const status = statusAfterPayment(charge, amountCents);
  const reopened = { status, rejectReason: null, pendingReceipt: null };
  if (amountCents === 0) return effectOf(charge, reopened, { kind: 'receiptUnused' });
  return effectOf(
    charge,
    {
      ...reopened,
      paidCents: charge.paidCents + amountCents,
      paidAt: status === 'paid' ? new Date().toISOString() : null,
      lastPaidOn: paidOn > (charge.lastPaidOn ?? '') ? paidOn : charge.lastPaidOn,
    },
    { kind: 'paid', amountCents, paidOn, withReceipt: charge.pendingReceipt !== null },
  );
}

export const rejection = (charge: ListedCharge, reason: string): ChargeEffect =>
  effectOf(
    charge,
    { status: 'rejected', rejectReason: reason, pendingReceipt: null },
    { kind: 'rejected', reason },
  );

export function reversal(charge: ChargeDetail): ChargeEffect {
  const kept = livePayments(charge);
  const amountCents = kept.pop()?.amountCents ?? 0;
  const change = {
    status: statusAfterRevert(charge),
    paidCents: charge.paidCents - amountCents,
    paidAt: null,
    lastPaidOn:
      kept
        .map(({ paidOn }) => paidOn)
        .sort()
        .at(-1) ?? null,
    rejectReason: null,
  };
  return effectOf(charge, change, { kind: 'reverted', amountCents });
}

export const undoing = ({ clientId, before, after }: ChargeEffect): ChargeEffect =>
  effectOf({ ...after, clientId }, before, { kind: 'undone' });
