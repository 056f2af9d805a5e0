import { randomUUID } from 'node:crypto';
import { messages } from '@/drizzle/schema';
import type { Mode } from '@shared/domain/business';
import type { MessageKind } from '@shared/domain/message';
import type { BusinessWrite } from '../business-write';
import { insertMany } from '../db/rows';
import { announceChange } from './announce';

export interface Outgoing {
  /** Only for a caller that refers to the message afterwards. */
  id?: string;
  /** Null for a client who is not linked; nothing is stored for them. */
  userId: string | null;
  kind: MessageKind;
  mode: Mode;
  /** Shown on lock screens: name no service and no note. */
  title: string;
  body: string;
  chargeIds?: string[];
  appointmentId?: string;
  clientId?: string;
}

/** Stores messages in the transaction that causes them. */
export async function sendMessages(
  { tx, business, now }: BusinessWrite,
  outgoing: Outgoing[],
): Promise<void> {
  const rows = outgoing.flatMap(
    ({ id = randomUUID(), userId, chargeIds = [], appointmentId = null, clientId = null, ...text }) =>
      userId
        ? [
            {
              ...text,
              id,
              userId,
              chargeIds,
              appointmentId,
              clientId,
              businessId: business.id,
              createdAt: now,
            },
          ]
        : [],
  );
  await insertMany(tx, messages, rows);
  await announceChange(
    tx,
    rows.map((row) => row.userId),
  );
}
