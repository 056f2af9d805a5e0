import { expect, it } from 'vitest';
import { receiptHints } from './receipt-hints';
import { likelyReceivedDay, parseReceivedDay } from './received-day';

it.each([
  [{ paidOn: '2026-12-30' }, '2026-12-30'],
  [{ paidOn: null }, '2027-01-06'],
  [{ paidOn: '2027-01-10' }, '2027-01-06'],
  [{ paidOn: '2021-01-05' }, '2027-01-06'],
  [{ paidOn: '2027-01-05', scheduled: true }, '2027-01-06'],
  [{ paidOn: '2027-01-05', amountCents: 100 }, '2027-01-06'],
])('dates a receipt sent on 6 January and read as %j', (read, day) => {
  const reading = { amountCents: 20_000, endToEndId: null, scheduled: false, ...read };
  expect(likelyReceivedDay('2027-01-06', reading, receiptHints(reading, 20_000, []))).toBe(day);
});

it('takes today and refuses tomorrow', () => {
  expect(parseReceivedDay('6/1/27', '2027-01-06')).toEqual({ value: '2027-01-06' });
  expect(parseReceivedDay('07/01/2027', '2027-01-06').error).toMatch(/futuro/);
});
