import parseInternational from 'libphonenumber-js/core';
import mobileRanges from 'libphonenumber-js/mobile/metadata';
import { t } from '../i18n';
import type { Parsed } from './parsed';
import { stripInvisible } from './text';

export interface Phone {
  e164: string;
  mobile: boolean;
  /** The number was saved before Brazil's ninth digit, so the user should see the result. */
  ninthDigitAdded: boolean;
}

const MAX_TYPED_LENGTH = 60;
const ANY_CARRIER = /0\W*xx/i;
// Words before or after the number, as in "Tel: …", "wa.me/…" or "… (mãe)".
const LABEL = /^[^\d+]*[a-z]{2}[^\d+]*|[\s(]\D*[a-zà-ú]{2}\D*$/gi;
// "98765-432" is a mobile cut short, not an eight-digit number from before the ninth digit.
const LAST_DIGIT_MISSING = /\d{4}\D+\d{3}$/;
// A trunk zero, with or without the two digits of a long-distance carrier.
const TRUNK_PREFIX = /^0(?:\d\d)?(?=[1-9]{2}\d{8,9}$)/;

/** A valid mobile number of any country, in E.164. */
function asMobile(international: string): string | undefined {
  const number = parseInternational(international, mobileRanges);
  return number?.isValid() ? number.number : undefined;
}

function readBrazilian(digits: string): Parsed<Phone> {
  // Eleven digits after the zero are an area code and a mobile, never a carrier and nine more.
  const national = digits.length <= 12 ? digits.replace(/^0/, '') : digits.replace(TRUNK_PREFIX, '');
  if (/^\d{8,9}$/.test(national)) return { error: t('input.phone.areaCode') };

  const [area, subscriber] = [national.slice(0, 2), national.slice(2)];
  const ninthDigitAdded = /^[6-9]\d{7}$/.test(subscriber);
  const landline = /^[2-5]\d{7}$/.test(subscriber);
  if (landline && asMobile(`+55${area}999999999`)) {
    return { value: { e164: `+55${national}`, mobile: false, ninthDigitAdded } };
  }
  const mobile = ninthDigitAdded ? `9${subscriber}` : subscriber;
  const e164 = /^9\d{8}$/.test(mobile) && asMobile(`+55${area}${mobile}`);
  return e164 ? { value: { e164, mobile: true, ninthDigitAdded } } : { error: t('input.phone.invalid') };
}

function readDialled(text: string): Parsed<Phone> {
  const dialled = text.replace(/[^\d+]/g, '');
  const digits = dialled.replace(/\+/g, '').replace(/^00/, '');
  // 55 is also an area code, so only the length tells a country code typed without its plus.
  if (!/^(\+|00|550?\d{10,11}$)/.test(dialled)) return readBrazilian(digits);

  // From Brazil, 00 is followed by two digits for the carrier and only then by the country code.
  const readings = dialled.startsWith('00') ? [digits, digits.slice(2)] : [digits];
  for (const international of readings) {
    if (international.startsWith('55')) return readBrazilian(international.slice(2));
    const e164 = asMobile(`+${international}`);
    if (e164) return { value: { e164, mobile: true, ninthDigitAdded: false } };
  }
  return { error: t('input.phone.invalid') };
}

/** Reads a number as typed, dialled or pasted. Brazilian landlines and any country's mobiles pass. */
export function parsePhone(typed: string): Parsed<Phone> {
  const pasted = stripInvisible(typed).trim();
  if (!pasted) return { error: t('input.phone.empty') };
  if (pasted.length > MAX_TYPED_LENGTH) return { error: t('input.phone.invalid') };

  const text = pasted.normalize('NFKC').replace(ANY_CARRIER, '0').replace(LABEL, '');
  // A letter among the digits is a typo, and dropping it could leave someone else's number.
  if (/[a-z]/i.test(text)) return { error: t('input.phone.invalid') };
  const parsed = readDialled(text);
  return parsed.value?.ninthDigitAdded && LAST_DIGIT_MISSING.test(text)
    ? { error: t('input.phone.invalid') }
    : parsed;
}

/** For sign-in, where the number must receive an SMS. */
export function parseMobilePhone(typed: string): Parsed<Phone> {
  const parsed = parsePhone(typed);
  return parsed.value?.mobile === false ? { error: t('input.phone.mobile') } : parsed;
}

/** "(11) 98765-4321" in Brazil, "+351 912 345 678" elsewhere. */
export function formatPhone(e164: string): string {
  const brazilian = /^\+55(\d\d)(\d{4,5})(\d{4})$/.exec(e164);
  if (brazilian) return `(${brazilian[1]}) ${brazilian[2]}-${brazilian[3]}`;
  return parseInternational(e164, mobileRanges)?.formatInternational() ?? e164;
}
