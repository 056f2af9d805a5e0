import { and, eq, gte, sql } from 'drizzle-orm';
import { appointments, enrollments, type Appointment, type Enrollment } from '@/drizzle/schema';
import { sessionPrice } from '@shared/domain/enrollment';
import {
  horizonFrom,
  occurrencesBetween,
  pairStandIns,
  startOfOccurrence,
  type Occurrence,
} from '@shared/domain/occurrences';
import { monthIn } from '@shared/domain/zone';
import type { BusinessWrite } from '../business-write';
import { insertMany, isAnyOf } from '../db/rows';

export type GeneratedSession = typeof appointments.$inferInsert & { id: string; occurrence: Occurrence };

export function sessionsFor(
  { business }: BusinessWrite,
  enrollment: Enrollment,
  durationMin: number,
  occurrences: Occurrence[],
): GeneratedSession[] {
  return occurrences.map((occurrence) => {
    const start = startOfOccurrence(occurrence, business.timeZone);
    return {
      id: crypto.randomUUID(),
      businessId: business.id,
      clientId: enrollment.clientId,
      serviceId: enrollment.serviceId,
      enrollmentId: enrollment.id,
      occurrence,
      start,
      durationMin,
      priceCents: sessionPrice(enrollment.terms, monthIn(start, business.timeZone)),
    };
  });
}

export function insertSessions({ tx }: BusinessWrite, sessions: GeneratedSession[]): Promise<void> {
  return insertMany(tx, appointments, sessions, sql`on conflict (enrollment_id, occurrence) do nothing`);
}

/** Still to come, and nobody has confirmed, moved, cancelled, annotated or billed it. */
export function isReplaceable(session: Appointment, now: Date): boolean {
  const { start, status, note, billedMonth, waived } = session;
  return start > now && status === 'scheduled' && note === '' && billedMonth === null && !waived;
}

export async function deleteSessions({ tx }: BusinessWrite, sessions: Appointment[]): Promise<void> {
  const ids = sessions.map((session) => session.id);
  await tx.delete(appointments).where(isAnyOf(appointments.id, ids));
}

export interface Regenerated {
  added: GeneratedSession[];
  removed: Appointment[];
  /** Coming sessions that the new slots or dates no longer call for, left as they were. */
  keptCount: number;
}

/** Brings the sessions from today on in line with an enrollment that has just been edited. */
export async function regenerate(
  write: BusinessWrite,
  enrollment: Enrollment,
  durationMin: number,
): Promise<Regenerated> {
  const { tx, now, today } = write;
  const horizon = horizonFrom(today);
  const wanted = sessionsFor(write, enrollment, durationMin, occurrencesBetween(enrollment, today, horizon));
  const existing = await tx
    .select()
    .from(appointments)
    .where(and(eq(appointments.enrollmentId, enrollment.id), gte(appointments.occurrence, today)))
    .orderBy(appointments.occurrence);

  const isAsWanted = (session: Appointment): boolean =>
    wanted.some(
      (each) =>
        each.start.getTime() === session.start.getTime() &&
        each.serviceId === session.serviceId &&
        each.durationMin === session.durationMin,
    );
  const removed = existing.filter((session) => isReplaceable(session, now) && !isAsWanted(session));
  const staying = existing.filter((session) => !removed.includes(session));
  await deleteSessions(write, removed);

  const held = staying.flatMap((session) => session.occurrence ?? []);
  const standIns = pairStandIns(
    held,
    wanted.map((session) => session.occurrence),
  );
  if (standIns.size > 0) {
    const renamed = JSON.stringify(Object.fromEntries(standIns));
    await tx
      .update(appointments)
      .set({ occurrence: sql`${renamed}::text::json ->> ${appointments.occurrence}` })
      .where(
        and(
          eq(appointments.enrollmentId, enrollment.id),
          isAnyOf(appointments.occurrence, [...standIns.keys()]),
        ),
      );
  }

  const taken = new Set([...held, ...standIns.values()]);
  const added = wanted.filter((session) => !taken.has(session.occurrence) && session.start > now);
  await insertSessions(write, added);
  await tx.update(enrollments).set({ generatedThrough: horizon }).where(eq(enrollments.id, enrollment.id));

  const kept = staying.filter(
    ({ start, status, occurrence }) =>
      start > now && status !== 'cancelled' && !wanted.some((session) => session.occurrence === occurrence),
  );
  return { added, removed, keptCount: kept.length };
}
