import { generatePixPayload } from '@brazilian-utils/brazilian-utils/generate-pix-payload';
import type { PixAccount } from './business';

/** The static BR Code behind "Pix copia e cola" and its QR code, for an amount above zero. */
export function pixCode(account: PixAccount, amountCents: number): string {
  const code = generatePixPayload({
    key: account.key,
    merchantName: account.name,
    merchantCity: account.city,
    amount: amountCents / 100,
  });
  if (code === null) throw new RangeError('A Pix code needs a parsed account and whole cents above zero');
  return code;
}
