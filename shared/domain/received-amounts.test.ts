import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatMoney } from './money';
import { checkAmounts, expectedAmounts, withShare, withTotal } from './received-amounts';

const balances = [20_000, 15_000];

it('starts from the balances', () => {
  expect(checkAmounts(expectedAmounts(balances), balances).cents).toEqual(balances);
});

it.each([
  ['250', [20_000, 5_000]],
  ['R$ 199,99', [19_999, 0]],
])('spreads %s oldest first', (typed, cents) => {
  expect(checkAmounts(withTotal(balances, typed), balances).cents).toEqual(cents);
});

it('adds edited parts up into the total', () => {
  const amounts = withShare(expectedAmounts(balances), 0, '50,5');
  expect(amounts.total).toBe(formatMoney(20_050));
  expect(checkAmounts(amounts, balances).cents).toEqual([5_050, 15_000]);
});

it.each([
  ['', /Digite um valor/],
  ['0', /maior que zero/],
  ['1,2,3', /vírgula/],
  ['350,01', /350,00/],
])('refuses the total %j', (typed, cause) => {
  expect(checkAmounts(withTotal(balances, typed), balances)).toEqual({
    totalError: expect.stringMatching(cause),
    shareErrors: [undefined, undefined],
  });
});

it("refuses a part above its charge's balance, although the total fits", () => {
  const amounts = withShare(withTotal(balances, '10'), 1, '150,01');
  expect(checkAmounts(amounts, balances)).toEqual({
    shareErrors: [undefined, expect.stringMatching(/150,00/)],
  });
});

it('records exactly the typed total, or nothing', () => {
  const cents = fc.integer({ min: 1, max: 100_000 });
  fc.assert(
    fc.property(fc.array(cents, { minLength: 1, maxLength: 5 }), cents, (owed, total) => {
      const checked = checkAmounts(withTotal(owed, formatMoney(total)), owed);
      const sum = (amounts) => amounts?.reduce((a, b) => a + b);
      expect(sum(checked.cents)).toBe(total <= sum(owed) ? total : undefined);
    }),
    { seed: 1 },
  );
});
