import type { Day } from '@shared/domain/calendar';
import { formatMonth } from '@shared/domain/date-format';
import { t } from '@shared/i18n';
import { payment, rejection, reversal, undoing } from './charge-effects';
import type { ChargeDetail } from './charge-overlay';
import type { ChargeCommand } from './command';
import type { ListedCharge } from './month-overlay';
import { submit, withdraw, type Submitted } from '.';

export interface Decided extends Submitted {
  /** Puts the charges back as they were, whether or not the decision has been sent. */
  undo: () => Promise<void>;
}

const seen = ({ id, version }: ListedCharge): { id: string; version: number } => ({ id, version });

function labelOf(
  action: 'markPaid' | 'reject' | 'approve' | 'revert',
  charges: readonly ListedCharge[],
): string {
  const [first] = charges;
  const subject =
    first && charges.length === 1
      ? [first.client.name, formatMonth(first.month)].filter(Boolean).join(', ')
      : t('offline.command.manyCharges', { count: charges.length });
  return t(`offline.command.${action}`, { subject });
}

async function decide(command: ChargeCommand, label: string): Promise<Decided> {
  const submitted = await submit({ ...command, label });
  async function undo(): Promise<void> {
    if (await withdraw(submitted.id)) return;
    await submit({
      procedure: 'charges.undo',
      input: { undoes: submitted.id },
      effects: command.effects.map(undoing),
      label: t('offline.command.undo', { subject: label }),
    });
  }
  return { ...submitted, undo };
}

/** Without an amount, the balance. A receipt that is waiting on the charge is approved with it. */
export function markPaid(
  charge: ListedCharge,
  { amountCents, paidOn }: { amountCents?: number; paidOn?: Day } = {},
): Promise<Decided> {
  const input = { ...seen(charge), receiptId: charge.pendingReceipt?.id, amountCents, paidOn };
  const effects = [payment(charge, amountCents, paidOn)];
  return decide({ procedure: 'charges.markPaid', input, effects }, labelOf('markPaid', [charge]));
}

export function markManyPaid(
  charges: readonly ListedCharge[],
  { paidOn }: { paidOn?: Day } = {},
): Promise<Decided> {
  const input = { charges: charges.map(seen), paidOn };
  const effects = charges.map((charge) => payment(charge, undefined, paidOn));
  return decide({ procedure: 'charges.markManyPaid', input, effects }, labelOf('markPaid', charges));
}

export function reject(charge: ListedCharge, reason: string): Promise<Decided> {
  const input = { ...seen(charge), receiptId: charge.pendingReceipt?.id, reason };
  return decide(
    { procedure: 'charges.reject', input, effects: [rejection(charge, reason)] },
    labelOf('reject', [charge]),
  );
}

/** Takes back the latest payment. */
export function revert(charge: ChargeDetail): Promise<Submitted> {
  return submit({
    procedure: 'charges.revert',
    input: seen(charge),
    effects: [reversal(charge)],
    label: labelOf('revert', [charge]),
  });
}

interface Reviewed {
  id: string;
  charges: readonly ListedCharge[];
}

/** A charge with no share named gets its balance, and a share of zero reopens it. */
export function approveReceipt(
  { id, charges }: Reviewed,
  { payments = [], paidOn }: { payments?: { chargeId: string; amountCents: number }[]; paidOn?: Day } = {},
): Promise<Decided> {
  const shareOf = (charge: ListedCharge): number | undefined =>
    payments.find(({ chargeId }) => chargeId === charge.id)?.amountCents;
  const shares = charges.map((charge) => ({ ...seen(charge), amountCents: shareOf(charge) }));
  const input = { receiptId: id, charges: shares, paidOn };
  const effects = charges.map((charge) => payment(charge, shareOf(charge), paidOn));
  return decide({ procedure: 'charges.approveReceipt', input, effects }, labelOf('approve', charges));
}

export function rejectReceipt({ id, charges }: Reviewed, reason: string): Promise<Decided> {
  const input = { receiptId: id, charges: charges.map(seen), reason };
  const effects = charges.map((charge) => rejection(charge, reason));
  return decide({ procedure: 'charges.rejectReceipt', input, effects }, labelOf('reject', charges));
}
