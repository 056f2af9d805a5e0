import { account } from './account';
import { auth } from './auth';
import { billing } from './billing';
import { chargePage } from './charge-page';
import { charges } from './charges';
import { clients } from './clients';
import { common } from './common';
import { dates } from './dates';
import { input } from './input';
import { messages } from './messages';
import { offline } from './offline';
import { operations } from './operations';
import { receiptErrors } from './receipt-errors';
import { receipts } from './receipts';
import { schedule } from './schedule';
import { signIn } from './sign-in';
import { widgets } from './widgets';
import { zones } from './zones';

export const ptBR = {
  account,
  auth,
  billing,
  chargePage,
  charges,
  clients,
  common,
  dates,
  input,
  messages,
  offline,
  operations,
  receiptErrors,
  receipts,
  schedule,
  signIn,
  widgets,
  zones,
} as const;
