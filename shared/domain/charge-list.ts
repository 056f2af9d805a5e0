import { CHARGE_STATUSES, type ChargeStatus } from './charge-state';

export const FILTER_STATUSES: Record<ChargeFilter, readonly ChargeStatus[]> = {
  all: CHARGE_STATUSES,
  owed: ['open', 'rejected'],
  underReview: ['underReview'],
  paid: ['paid'],
};

export type ChargeFilter = 'all' | 'owed' | 'underReview' | 'paid';

/** In a month's list, what needs the professional comes first. */
export const STATUS_RANKS: Record<ChargeStatus, number> = { underReview: 0, rejected: 1, open: 1, paid: 2 };
