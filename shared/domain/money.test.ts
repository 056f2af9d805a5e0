import fc from 'fast-check';
import { expect, test } from 'vitest';
import { spreadPayment } from './charge-state';
import {
  formatDecimal,
  formatMoney,
  formatMoneyShort,
  MAX_AMOUNT_CENTS,
  parseAmount,
  parsePositiveAmount,
  shareOf,
} from './money';

const seeded = { seed: 20270106, numRuns: 1_000 };
const cents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS });

test.each([
  ['150', 15_000],
  ['150,00', 15_000],
  ['R$ 150,00', 15_000],
  ['r$150', 15_000],
  ['150 reais', 15_000],
  [' 150, ', 15_000],
  ['150,5', 15_050],
  ['150.50', 15_050],
  [',5', 50],
  ['19,99', 1_999],
  ['1.250', 125_000],
  ['1.250,50', 125_050],
  ['1 250,50', 125_050],
  ['1,250.50', 125_050],
  ['\u200eR$\u00a01.000.000,00', 100_000_000],
])('reads %j as %i cents', (typed, value) => {
  expect(parseAmount(typed)).toEqual({ value });
});

test.each([
  ['1,2,3', /vírgula e os pontos/],
  ['12.34.56', /vírgula e os pontos/],
  ['0.500', /vírgula e os pontos/],
  ['-10', /negativo/],
  ['R$ -10', /negativo/],
  ['', /Digite um valor/],
  ['R$', /Digite um valor/],
  ['1,250', /dois dígitos/],
  ['cem', /só números/],
  ['1e3', /só números/],
  ['1.000.000,01', /máximo/],
  ['9'.repeat(400), /máximo/],
])('refuses %j, naming the cause', (typed, cause) => {
  expect(parseAmount(typed).error).toMatch(cause);
});

test('an amount to charge must be above zero', () => {
  expect(parsePositiveAmount('0,00').error).toMatch(/maior que zero/);
});

test('formats reais, and drops only whole cents from a tile', () => {
  expect([125_000, -5].map(formatMoney)).toEqual(['R$\u00a01.250,00', '-R$\u00a00,05']);
  expect([125_000, 125_050].map(formatMoneyShort)).toEqual(['R$\u00a01.250', 'R$\u00a01.250,50']);
});

test('every format reads back as the same cents', () => {
  fc.assert(
    fc.property(cents, (value) => {
      for (const format of [formatMoney, formatMoneyShort, formatDecimal])
        expect(parseAmount(format(value))).toEqual({ value });
    }),
    seeded,
  );
});

test('a share is the nearest cent, with halves rounded up', () => {
  expect(shareOf(101, 14, 28)).toBe(51);
  fc.assert(
    fc.property(
      cents,
      fc.integer({ min: 1, max: 28 }),
      fc.integer({ min: 28, max: 31 }),
      (fee, days, length) => {
        const error = 2 * (shareOf(fee, days, length) * length - fee * days);
        expect(error).toBeGreaterThan(-length);
        expect(error).toBeLessThanOrEqual(length);
      },
    ),
    seeded,
  );
});

test('a spread payment fills older balances first and loses no cent', () => {
  fc.assert(
    fc.property(cents, fc.array(cents, { maxLength: 6 }), (received, balances) => {
      const shares = spreadPayment(received, balances);
      const sum = (values) => values.reduce((total, value) => total + value, 0);
      expect(sum(shares)).toBe(Math.min(received, sum(balances)));
      const firstShort = shares.findIndex((share, index) => share !== balances[index]);
      if (firstShort >= 0) expect(sum(shares.slice(firstShort + 1))).toBe(0);
    }),
    seeded,
  );
});
