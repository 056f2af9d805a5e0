import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_AMOUNT_CENTS, formatDecimal } from './money';
import { pixCode } from './pix-code';
import { formatPixKey, parsePixKey, parsePixLabel } from './pix-key';

const ana = { keyType: 'email', key: 'ana@example.com', name: 'Ana Lima', city: 'Maceió' } as const;
const RANDOM_KEY = '123e4567-e89b-42d3-a456-426614174000';

describe('pixCode', () => {
  it.each([
    [
      ['phone', '(11) 98765-4321', 'João Conceição', 'São Paulo', 13_000],
      '00020126360014br.gov.bcb.pix0114+55119876543215204000053039865406130.005802BR5914Joao Conceicao6009Sao Paulo62070503***630498C6',
    ],
    [
      ['cnpj', '12ABC34501DE35', 'Estúdio Exemplo', 'São José dos Campos', 123_450],
      '00020126360014br.gov.bcb.pix011412ABC34501DE3552040000530398654071234.505802BR5915Estudio Exemplo6015Sao Jose dos Ca62070503***6304EA1D',
    ],
    [
      ['email', 'ana@example.com', 'Ana Lima', 'Maceió', 17_000],
      '00020126370014br.gov.bcb.pix0115ana@example.com5204000053039865406170.005802BR5908Ana Lima6006Maceio62070503***630405F7',
    ],
  ] as const)('writes %j', ([keyType, typed, name, city, cents], code) => {
    expect(pixCode({ keyType, key: parsePixKey(keyType, typed).value!, name, city }, cents)).toBe(code);
  });

  it('carries every amount to the cent', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 24 * MAX_AMOUNT_CENTS }), (cents) => {
        const code = pixCode(ana, cents);
        expect(code).toContain(`${formatDecimal(cents).replace(',', '.')}5802BR`);
        expect(Math.round(getPixPayloadInfo(code)!.amount! * 100)).toBe(cents);
      }),
      { seed: 1, numRuns: 2_000, examples: [[1], [1_999], [5_997], [MAX_AMOUNT_CENTS - 1]] },
    );
  });

  it('gives a valid code for any name and city that can be saved', () => {
    fc.assert(
      fc.property(
        fc.string({
          unit: fc.oneof(fc.constantFrom(...'aÉ .'), fc.string({ unit: 'binary', maxLength: 1 })),
        }),
        (typed) => {
          const { value } = parsePixLabel(typed);
          fc.pre(value !== undefined);
          const code = pixCode({ ...ana, name: value, city: value }, 100);
          expect(code).toMatch(/^[ -~]+$/);
          expect(getPixPayloadInfo(code)).toMatchObject({ key: ana.key, amount: 1 });
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([0, -100, 0.5])('refuses %d cents', (cents) => {
    expect(() => pixCode(ana, cents)).toThrow(RangeError);
  });
});

describe('parsePixKey', () => {
  it.each([
    ['cpf', '51998259765', '51998259765', '519.982.597-65'],
    ['phone', '51998259765', '+5551998259765', '(51) 99825-9765'],
    ['cpf', ' \u200e519.982.597–65 ', '51998259765', '519.982.597-65'],
    ['cnpj', '12.abc.345/01de-35', '12ABC34501DE35', '12.ABC.345/01DE-35'],
    ['phone', '015 11 98765-4321', '+5511987654321', '(11) 98765-4321'],
    ['email', ' Ana@Example.com ', 'ana@example.com', 'ana@example.com'],
    ['random', RANDOM_KEY.toUpperCase(), RANDOM_KEY, RANDOM_KEY],
    ['random', RANDOM_KEY.replaceAll('-', ''), RANDOM_KEY, RANDOM_KEY],
  ] as const)('reads the %s %j', (keyType, typed, key, shown) => {
    expect(parsePixKey(keyType, typed)).toEqual({ value: key });
    expect(parsePixKey(keyType, key)).toEqual({ value: key });
    expect(formatPixKey({ keyType, key })).toBe(shown);
    expect(getPixPayloadInfo(pixCode({ ...ana, keyType, key }, 100))?.key).toBe(key);
  });

  it.each([
    ['cpf', '', /Digite a chave/],
    ['cpf', '11987654321', /CPF/],
    ['cpf', '111.111.111-11', /CPF/],
    ['cnpj', '51998259765', /CNPJ/],
    ['cnpj', '12ABC34501DE36', /CNPJ/],
    ['phone', '98765-4321', /DDD/],
    ['phone', '(11) 3456-7890', /celular/],
    ['phone', '+351 912 345 678', /Brasil/],
    ['email', 'ana@example', /e-mail/],
    ['email', `${'a'.repeat(70)}@example.com`, /77/],
    ['random', RANDOM_KEY.slice(1), /32/],
  ] as const)('refuses the %s %j', (keyType, typed, cause) => {
    expect(parsePixKey(keyType, typed).error).toMatch(cause);
  });
});

describe('parsePixLabel', () => {
  it.each([
    ['Ana 🌸 Pilates', 'Ana Pilates'],
    ['𝓐𝓷𝓪', 'Ana'],
  ])('writes %s as %s in the code', (typed, written) => {
    const code = pixCode({ ...ana, name: parsePixLabel(typed).value! }, 100);
    expect(getPixPayloadInfo(code)?.merchantName).toBe(written);
  });

  it.each(['🌸🌸', '東京', 'Москва', '...'])('refuses %s', (typed) => {
    expect(parsePixLabel(typed).error).toMatch(/A a Z/);
  });
});
