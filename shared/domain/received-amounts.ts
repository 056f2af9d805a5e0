import { t } from '../i18n';
import { spreadPayment } from './charge-state';
import { formatMoney, parseAmount, parsePositiveAmount, sumCents } from './money';
import type { Parsed } from './parsed';

/** What the professional has typed for one receipt: the total, and each charge's part of it. */
export interface ReceivedAmounts {
  total: string;
  shares: string[];
}

export interface CheckedAmounts {
  /** One amount a charge, present only when nothing is wrong. */
  cents?: number[];
  totalError?: string;
  shareErrors: (string | undefined)[];
}

const sum = (amounts: readonly number[]): number => sumCents(amounts, (cents) => cents);

/** Balances are always given oldest first. */
export function expectedAmounts(balances: readonly number[]): ReceivedAmounts {
  return { total: formatMoney(sum(balances)), shares: balances.map(formatMoney) };
}

export function withTotal(balances: readonly number[], total: string): ReceivedAmounts {
  return { total, shares: spreadPayment(parseAmount(total).value ?? 0, balances).map(formatMoney) };
}

export function withShare(amounts: ReceivedAmounts, index: number, share: string): ReceivedAmounts {
  const shares = amounts.shares.map((typed, at) => (at === index ? share : typed));
  return { total: formatMoney(sumCents(shares, (typed) => parseAmount(typed).value ?? 0)), shares };
}

const aboveBalance = (cents: number, balance: number): string | undefined =>
  cents > balance ? t('charges.error.aboveBalance', { balance: formatMoney(balance) }) : undefined;

export function checkAmounts(amounts: ReceivedAmounts, balances: readonly number[]): CheckedAmounts {
  const shares = amounts.shares.map(parseAmount);
  const shareErrors = shares.map(
    (share, index) => share.error ?? aboveBalance(share.value ?? 0, balances[index] ?? 0),
  );
  if (shareErrors.some(Boolean)) return { shareErrors };

  const totalError = parsePayment(amounts.total, sum(balances)).error;
  return totalError
    ? { totalError, shareErrors }
    : { cents: shares.map((share) => share.value ?? 0), shareErrors };
}

/** An amount received against a balance, which it may not pass. */
export function parsePayment(typed: string, balance: number): Parsed<number> {
  const amount = parsePositiveAmount(typed);
  const error = aboveBalance(amount.value ?? 0, balance);
  return error ? { error } : amount;
}
