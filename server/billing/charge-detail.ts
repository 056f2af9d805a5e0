import { and, eq, or } from 'drizzle-orm';
import { businesses, chargeEvents, charges, clients, payments } from '@/drizzle/schema';
import type { Mode } from '@shared/domain/business';
import { only } from '../db/rows';
import { found } from '../errors';
import { receiptsOfCharge } from '../receipts/receipt-view';
import type { Caller } from '../runtime';
import { selectCharges } from './charge-view';
import { payableViews } from './payable-view';

/** A charge's page, for its professional or its linked client. */
export async function chargeDetail({ db, user }: Caller, id: string) {
  const [row] = await selectCharges(db).where(
    and(eq(charges.id, id), or(eq(businesses.ownerUserId, user.id), eq(clients.linkedUserId, user.id))),
  );
  const charge = found(row);
  const side: Mode = charge.business.ownerUserId === user.id ? 'pro' : 'client';
  return {
    ...only(await payableViews(db, [charge])),
    side,
    clientPhone: side === 'pro' ? charge.client.phone : null,
    receipts: await receiptsOfCharge(db, id, { userId: user.id, side }),
    payments: await db
      .select({
        id: payments.id,
        amountCents: payments.amountCents,
        paidOn: payments.paidOn,
        receiptId: payments.receiptId,
        revertedAt: payments.revertedAt,
      })
      .from(payments)
      .where(eq(payments.chargeId, id))
      .orderBy(payments.chargeVersion),
    history: await db
      .select({
        id: chargeEvents.id,
        actor: chargeEvents.actor,
        at: chargeEvents.at,
        detail: chargeEvents.detail,
      })
      .from(chargeEvents)
      .where(eq(chargeEvents.chargeId, id))
      .orderBy(chargeEvents.id),
  };
}
