import { and, eq, gte, sql } from 'drizzle-orm';
import { appointments, enrollments, type Appointment, type Enrollment } from '@/drizzle/schema';
import { addDays } from '@shared/domain/calendar';
import {
  horizonFrom,
  occurrencesBetween,
  pairStandIns,
  weekStartOf,
  type Occurrence,
} from '@shared/domain/occurrences';
import type { BusinessWrite } from '../business-write';
import { isAnyOf } from '../db/rows';
import {
  deleteSessions,
  insertSessions,
  isReplaceable,
  sessionsFor,
  type GeneratedSession,
} from './generation';

export interface Regenerated {
  added: GeneratedSession[];
  removed: Appointment[];
  keptCount: number;
}

function isSameSession(planned: GeneratedSession, session: Appointment): boolean {
  return (
    planned.occurrence === session.occurrence &&
    planned.start.getTime() === session.start.getTime() &&
    planned.serviceId === session.serviceId &&
    planned.durationMin === session.durationMin
  );
}

async function renameOccurrences(
  { tx }: BusinessWrite,
  enrollmentId: string,
  renames: Map<Occurrence, Occurrence>,
): Promise<void> {
  const newNames = JSON.stringify(Object.fromEntries(renames));
  await tx
    .update(appointments)
    .set({ occurrence: sql`${newNames}::text::json ->> ${appointments.occurrence}` })
    .where(
      and(eq(appointments.enrollmentId, enrollmentId), isAnyOf(appointments.occurrence, [...renames.keys()])),
    );
}

/** Brings the sessions from today on in line with an enrollment that has just been edited. */
export async function regenerate(
  write: BusinessWrite,
  enrollment: Enrollment,
  durationMin: number,
): Promise<Regenerated> {
  const { tx, now, today } = write;
  const horizon = horizonFrom(today);
  const planned = sessionsFor(write, enrollment, durationMin, occurrencesBetween(enrollment, today, horizon));
  const existing = await tx
    .select()
    .from(appointments)
    .where(and(eq(appointments.enrollmentId, enrollment.id), gte(appointments.occurrence, today)))
    .orderBy(appointments.occurrence);

  const removed = existing.filter(
    (session) => isReplaceable(session, now) && !planned.some((each) => isSameSession(each, session)),
  );
  await deleteSessions(write, removed);

  const staying = existing.filter((session) => !removed.includes(session));
  const held = staying.flatMap((session) => session.occurrence ?? []);
  // To the end of the last week, so that a stand-in also holds a place that the top-up has yet to reach.
  const wanted = occurrencesBetween(enrollment, today, addDays(weekStartOf(horizon), 6));
  const standIns = pairStandIns(held, wanted);
  await renameOccurrences(write, enrollment.id, standIns);

  const taken = new Set([...held, ...standIns.values()]);
  const added = planned.filter((session) => !taken.has(session.occurrence) && session.start > now);
  await insertSessions(write, added);
  await tx.update(enrollments).set({ generatedThrough: horizon }).where(eq(enrollments.id, enrollment.id));

  const kept = staying.filter(
    ({ start, status, occurrence }) =>
      start > now && status !== 'cancelled' && !wanted.includes(occurrence ?? ''),
  );
  return { added, removed, keptCount: kept.length };
}
