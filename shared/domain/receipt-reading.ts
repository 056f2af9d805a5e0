import type { Day } from './calendar';

/** What the server read on a receipt. Each field is null where it is unknown. */
export interface ReceiptReading {
  amountCents: number | null;
  paidOn: Day | null;
  endToEndId: string | null;
  scheduled: boolean | null;
}
