import type { Month } from './calendar';
import type { ReceiptDecision } from './charge-state';
import type { ReceiptReading } from './receipt-reading';

/** Another receipt of the same business with the same file or Pix id, and a charge that it was sent for. */
export interface EarlierUse {
  by: 'file' | 'pixId';
  uploadedAt: Date | string;
  chargeId: string;
  clientName: string;
  month: Month;
  decision: ReceiptDecision | null;
}

/** What the review points out. Hints only inform: they never decide a charge. */
export interface ReceiptHints {
  /** `reading` until the server has finished with the file. */
  amount: 'reading' | 'matches' | 'differs' | 'unread';
  scheduled: boolean;
  seenBefore: EarlierUse | null;
}

function amountHint(reading: ReceiptReading | null, expectedCents: number): ReceiptHints['amount'] {
  if (!reading) return 'reading';
  if (reading.amountCents === null) return 'unread';
  return reading.amountCents === expectedCents ? 'matches' : 'differs';
}

/** The use that matters most: one already counted as a payment, and then the identical file. */
function weight(use: EarlierUse): number {
  return (use.decision === 'approved' ? 2 : 0) + (use.by === 'file' ? 1 : 0);
}

export function receiptHints(
  reading: ReceiptReading | null,
  expectedCents: number,
  earlierUses: readonly EarlierUse[],
): ReceiptHints {
  return {
    amount: amountHint(reading, expectedCents),
    scheduled: reading?.scheduled === true,
    seenBefore: [...earlierUses].sort((a, b) => weight(b) - weight(a))[0] ?? null,
  };
}
