import { randomUUID } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import { charges, remindedCharges, reminders } from '@/drizzle/schema';
import { balanceOf } from '@shared/domain/charge-state';
import { reminderText, type OwedCharge } from '@shared/domain/reminder-text';
import type { BusinessWrite } from '../business-write';
import { groupBy, insertMany, isAnyOf, only } from '../db/rows';
import type { Candidate } from './reminder-candidates';
import { sendMessages } from './send';

export interface LoggedReminder {
  id: string;
  /** The charges as they were before it. */
  covered: Candidate[];
}

export function owedIn(covered: readonly Candidate[]): OwedCharge[] {
  return covered.map(({ charge }) => ({ ...charge, balanceCents: balanceOf(charge) }));
}

/** Logs one reminder a person, covering all their charges, and stores the message of those with the app. */
export async function logReminders(
  write: BusinessWrite,
  candidates: Candidate[],
  { automatic }: { automatic: boolean },
): Promise<LoggedReminder[]> {
  if (candidates.length === 0) return [];
  const { tx, business, now, today } = write;
  const logged = [...groupBy(candidates, (candidate) => candidate.phone).values()].map((covered) => {
    const { userId, charge } = only(covered);
    return { id: randomUUID(), covered, userId, clientId: charge.clientId };
  });

  await sendMessages(
    write,
    logged.map(({ id, userId, clientId, covered }) => ({
      id,
      userId,
      clientId: covered.every(({ charge }) => charge.clientId === clientId) ? clientId : undefined,
      kind: 'reminder',
      mode: 'client',
      chargeIds: covered.map(({ charge }) => charge.id),
      ...reminderText(business.name, owedIn(covered), today),
    })),
  );
  await insertMany(
    tx,
    reminders,
    logged.map(({ id, userId, clientId }) => ({
      id,
      clientId,
      automatic,
      businessId: business.id,
      day: today,
      sentAt: now,
      messageId: userId ? id : null,
    })),
  );
  await insertMany(
    tx,
    remindedCharges,
    logged.flatMap(({ id, covered }) =>
      covered.map(({ charge }) => ({
        chargeId: charge.id,
        day: today,
        reminderId: id,
        dueDate: charge.dueDate,
      })),
    ),
  );
  const chargeIds = candidates.map(({ charge }) => charge.id);
  await tx
    .update(charges)
    .set({ lastReminderAt: now, remindersSent: sql`${charges.remindersSent} + ${automatic ? 1 : 0}` })
    .where(isAnyOf(charges.id, chargeIds));
  return logged;
}

/** Takes back a reminder that found no channel after all, so that it uses up none of the three. */
export async function unlogReminder({ tx }: BusinessWrite, { id, covered }: LoggedReminder): Promise<void> {
  await tx.delete(reminders).where(eq(reminders.id, id));
  for (const { charge } of covered) {
    // A due date changed meanwhile has already restarted the count.
    await tx
      .update(charges)
      .set({ lastReminderAt: charge.lastReminderAt, remindersSent: charge.remindersSent })
      .where(and(eq(charges.id, charge.id), eq(charges.dueDate, charge.dueDate)));
  }
}
