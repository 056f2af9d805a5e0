import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';
import { t } from '../i18n';
import type { PixAccount, PixKeyType } from './business';
import { LIMITS } from './limits';
import type { Parsed } from './parsed';
import { formatPhone, parsePhone } from './phone';
import { parseLine, stripInvisible } from './text';

const withoutPunctuation = (text: string): string => text.replace(/[\s./\-\u2010-\u2015]/g, '');

/** Each type's text in a form that the library can only take for that type. */
const UNAMBIGUOUS: Record<PixKeyType, (text: string) => string> = {
  cpf: withoutPunctuation,
  cnpj: withoutPunctuation,
  phone: (text) => parsePhone(text).value?.e164 ?? '',
  email: (text) => text.replace(/^mailto:/i, ''),
  random: (text) => withoutPunctuation(text).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
};

/** Reads a key into the form that banks register. The type is asked, since 11 digits can be a CPF and a mobile. */
export function parsePixKey(keyType: PixKeyType, typed: string): Parsed<string> {
  const text = stripInvisible(typed).trim();
  if (!text) return { error: t('receipts.pixKey.empty') };

  const key = text.length <= LIMITS.nameLength ? getPixKeyInfo(UNAMBIGUOUS[keyType](text)) : null;
  return key?.type === (keyType === 'random' ? 'evp' : keyType)
    ? { value: key.value }
    : { error: t(`receipts.pixKey.invalid.${keyType}`) };
}

/** The receiver's name or city. A Pix code carries only ASCII, so some of the text must survive that. */
export function parsePixLabel(typed: string): Parsed<string> {
  const parsed = parseLine(typed);
  if (parsed.error !== undefined) return parsed;
  // NFKC turns the decorated alphabets of social profiles back into plain letters.
  const value = parsed.value.normalize('NFKC');
  return /[a-z0-9]/i.test(value.normalize('NFD')) ? { value } : { error: t('receipts.pixKey.latinLetters') };
}

const DISPLAY: Partial<Record<PixKeyType, (key: string) => string>> = {
  cpf: formatCpf,
  cnpj: (key) => formatCnpj(key, { version: 2 }),
  phone: formatPhone,
};

/** A parsed key with the punctuation that people read it by. */
export function formatPixKey({ keyType, key }: Pick<PixAccount, 'keyType' | 'key'>): string {
  return DISPLAY[keyType]?.(key) ?? key;
}
