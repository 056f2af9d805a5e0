import { expect, test } from 'vitest';
import { importCandidates, searchCandidates } from './contacts';

const candidates = importCandidates([
  { name: 'Zé', numbers: ['(11) 3456-7890', '015 11 98765-4321', '+55 11 98765-4321'] },
  { name: '', numbers: ['31 8876-5432'] },
  { name: 'Sem número', numbers: [] },
  { name: 'Só texto', numbers: ['', 'privado'] },
  { name: 'Érica Lima', numbers: ['98765-0000'] },
  { name: 'Ana', numbers: ['21 99999-0001'] },
  { name: 'Ana', numbers: ['+5521999990001'] },
]);

test('contacts are listed once, by name, with each readable number and mobiles first', () => {
  expect(candidates.map(({ name, phones }) => [name, ...phones.map((phone) => phone.e164)])).toEqual([
    ['Ana', '+5521999990001'],
    ['Érica Lima'],
    ['Zé', '+5511987654321', '+551134567890'],
    ['(31) 98876-5432', '+5531988765432'],
  ]);
});

test('an overlong name is cut to one that can be saved', () => {
  const [{ name }] = importCandidates([{ name: `a${'🎻'.repeat(100)}`, numbers: ['11987654321'] }]);
  expect(name).toBe(`a${'🎻'.repeat(59)}`);
});

test.each([
  ['lima ERICA', ['Érica Lima']],
  ['(11) 3456-7', ['Zé']],
  ['98765', ['Érica Lima', 'Zé']],
  ['%', []],
])('searching %j finds %j', (typed, names) => {
  expect(searchCandidates(candidates, typed).map((candidate) => candidate.name)).toEqual(names);
});
