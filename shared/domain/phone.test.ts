import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPhone, parseMobilePhone, parsePhone } from './phone';

test.each([
  '(11) 98765-4321',
  '011 98765-4321',
  '015 11 98765-4321',
  '(0xx11) 98765-4321',
  '0 XX 11 98765 4321',
  '005511987654321',
  '00 21 55 11 98765-4321',
  '\u200e+55 11\u202f98765\u20114321',
  '\u202a+55\u00a011 98765-4321\u202c',
  '11987654321',
  '5511987654321',
  '55 011 98765-4321',
  '+55 (011) 98765-4321',
  '+55 015 11 98765-4321',
  '(+55) 11 9 8765.4321',
  '11 987 654 321',
  '＋５５ １１ ９８７６５－４３２１',
  'tel:+5511987654321',
  'Cel.: (11) 98765-4321',
  'https://wa.me/5511987654321',
  '(11) 98765-4321 (mãe)',
  ' 11 98765-4321\n',
])('%j is +5511987654321', (typed) => {
  expect(parsePhone(typed).value).toEqual({ e164: '+5511987654321', mobile: true, ninthDigitAdded: false });
});

test.each([
  ['55991234567', '+5555991234567'],
  ['5555991234567', '+5555991234567'],
  ['055 99123-4567', '+5555991234567'],
  ['015 99123-4567', '+5515991234567'],
  ['+351 912 345 678', '+351912345678'],
  ['00351912345678', '+351912345678'],
  ['00 21 351 912 345 678', '+351912345678'],
  ['+44 (0)7400 123456', '+447400123456'],
  ['+1 (213) 373-4253', '+12133734253'],
])('%j is %s', (typed, e164) => {
  expect(parseMobilePhone(typed).value).toEqual({ e164, mobile: true, ninthDigitAdded: false });
});

test.each(['(31) 8876-5432', '031 8876-5432', '041 31 8876-5432', '+55 31 8876-5432', '553188765432'])(
  '%j gains the ninth digit and says so',
  (typed) => {
    expect(parsePhone(typed).value).toEqual({ e164: '+5531988765432', mobile: true, ninthDigitAdded: true });
  },
);

test.each(['98765-4321', '8765-4321', '3456-7890', '+55 98765-4321'])(
  '%j asks for the area code',
  (typed) => {
    expect(parsePhone(typed).error).toContain('Falta o DDD');
  },
);

test('a landline can belong to a client and cannot sign in', () => {
  expect(parsePhone('(11) 3456-7890').value).toMatchObject({ e164: '+551134567890', mobile: false });
  expect(parseMobilePhone('(11) 3456-7890').error).toContain('celular');
});

test.each([
  '(11) 98765-432',
  '(11) 9 8765-432',
  '(11) 98765-432O',
  '(11) 9876-5432 x1',
  '(11) 98765-43210',
  '(20) 98765-4321',
  '(11) 88765-4321',
  '0800 123 4567',
  '*144',
  '5,51199E+12',
  '11 98765-4321 / 11 91234-5678',
  'Maria',
  '9'.repeat(100_000),
])('refuses what is no one number (%#)', (typed) => {
  expect(parsePhone(typed).error).toContain('não parece certo');
});

test('an empty field asks for the number', () => {
  expect(parsePhone(' \u200e').error).toContain('Digite o número');
});

test('a number shown by the app reads back as itself', () => {
  const area = fc.constantFrom('11', '21', '31', '55', '61', '99');
  const subscriber = fc.stringMatching(/^(9[1-9]\d{7}|[2-5]\d{7})$/);
  fc.assert(
    fc.property(area, subscriber, (ddd, number) => {
      const e164 = `+55${ddd}${number}`;
      for (const shown of [e164, formatPhone(e164)]) expect(parsePhone(shown).value?.e164).toBe(e164);
    }),
    { seed: 55 },
  );
  expect(formatPhone('+351912345678')).toBe('+351 912 345 678');
});
