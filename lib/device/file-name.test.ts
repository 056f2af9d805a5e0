import { expect, it } from 'vitest';
import { safeFileName } from './file-name';

it.each([
  ['cobrancas-2027-01.csv', 'cobrancas-2027-01.csv'],
  ['Extrato João Conceição.pdf', 'Extrato João Conceição.pdf'],
  ['Extrato Ana/Bia #2 100%?.pdf', 'Extrato Ana Bia 2 100.pdf'],
  ['../../dados.json', 'dados.json'],
  ['🌸.pdf', '_.pdf'],
  [`${'a'.repeat(300)}.pdf`, `${'a'.repeat(100)}.pdf`],
])('names %s as %s', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
