import { eq, inArray } from 'drizzle-orm';
import { charges, clients, receiptCharges, receipts, type Receipt } from '@/drizzle/schema';
import type { Mode } from '@shared/domain/business';
import type { ReceiptDecision } from '@shared/domain/charge-state';
import type { ReceiptReading } from '@shared/domain/receipt-reading';
import { groupBy } from '../db/rows';
import type { Database } from '../db/store';

export interface Viewer {
  userId: string;
  side: Mode;
}

export interface ReceiptView {
  id: string;
  mimeType: Receipt['mimeType'];
  uploadedAt: Date;
  /** Null once that account is deleted, and for a client who did not send it. */
  uploadedBy: string | null;
  sentBy: Mode;
  /** Null for a client who did not send it. */
  fileUrl: string | null;
  /** The charges that it covers and that the viewer may see. */
  chargeIds: string[];
  canWithdraw: boolean;
  /** For the professional only. Null until it has been read. */
  reading?: ReceiptReading | null;
}

export interface ChargeReceiptView extends ReceiptView {
  chargeId: string;
  /** Null while it waits for review. */
  decision: ReceiptDecision | null;
}

/** One of the charges that a receipt covers. */
export interface Coverage {
  chargeId: string;
  decision: ReceiptDecision | null;
  linkedUserId: string | null;
}

export const fileUrlOf = (receiptId: string): string => `/receipts/${receiptId}/file`;

export function receiptView(receipt: Receipt, covered: readonly Coverage[], viewer: Viewer): ReceiptView {
  const isPro = viewer.side === 'pro';
  const isSender = receipt.uploadedBy === viewer.userId;
  const visible = covered.filter((charge) => isPro || charge.linkedUserId === viewer.userId);
  return {
    id: receipt.id,
    mimeType: receipt.mimeType,
    uploadedAt: receipt.uploadedAt,
    uploadedBy: isPro || isSender ? receipt.uploadedBy : null,
    sentBy: receipt.sentBy,
    fileUrl: isPro || isSender ? fileUrlOf(receipt.id) : null,
    chargeIds: visible.map((charge) => charge.chargeId),
    canWithdraw: isSender && covered.every((charge) => charge.decision === null),
    ...(isPro && { reading: receipt.reading }),
  };
}

/** A charge's receipts, newest last. The caller has checked that the viewer may see the charge. */
export async function receiptsOfCharge(
  db: Database,
  chargeId: string,
  viewer: Viewer,
): Promise<ChargeReceiptView[]> {
  const ofCharge = db
    .select({ id: receiptCharges.receiptId })
    .from(receiptCharges)
    .where(eq(receiptCharges.chargeId, chargeId));
  const rows = await db
    .select({
      receipt: receipts,
      chargeId: receiptCharges.chargeId,
      decision: receiptCharges.decision,
      linkedUserId: clients.linkedUserId,
    })
    .from(receipts)
    .innerJoin(receiptCharges, eq(receiptCharges.receiptId, receipts.id))
    .innerJoin(charges, eq(charges.id, receiptCharges.chargeId))
    .innerJoin(clients, eq(clients.id, charges.clientId))
    .where(inArray(receipts.id, ofCharge))
    .orderBy(receipts.sequence, charges.month, charges.id);

  const coverage = groupBy(rows, (row) => row.receipt.id);
  return rows
    .filter((row) => row.chargeId === chargeId)
    .map(({ receipt, decision }) => ({
      ...receiptView(receipt, coverage.get(receipt.id) ?? [], viewer),
      chargeId,
      decision,
    }));
}
