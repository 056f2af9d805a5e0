import { and, eq, gt, lt, ne, sql, type SQL } from 'drizzle-orm';
import { appointments, clients, enrollments, services, type Business } from '@/drizzle/schema';
import { RANGES } from '@shared/domain/business';
import { addDays } from '@shared/domain/calendar';
import { occurrencesBetween, startOfOccurrence } from '@shared/domain/occurrences';
import { endOf, freeStarts, suggestionLimit, type Booking } from '@shared/domain/slots';
import { dayIn, timeIn } from '@shared/domain/zone';
import { t } from '@shared/i18n';
import type { BusinessWrite } from '../business-write';
import type { Database } from '../db/store';
import { conflict } from '../errors';

const [, LONGEST_SESSION_MIN] = RANGES.durationMin;

export interface Busy {
  /** Null for a weekly slot that has not been generated yet. */
  id: string | null;
  start: Date;
  durationMin: number;
  clientName: string;
}

export function endsAfter(instant: Date): SQL | undefined {
  return and(
    // Implied by the next condition, but this one can use an index.
    gt(appointments.start, endOf({ start: instant, durationMin: -LONGEST_SESSION_MIN })),
    sql`${appointments.start} + make_interval(mins => ${appointments.durationMin}) > ${instant.toISOString()}::timestamptz`,
  );
}

async function slotsNotYetGenerated(
  db: Database,
  business: Business,
  from: Date,
  until: Date,
): Promise<Busy[]> {
  const [firstDay, lastDay] = [addDays(dayIn(from, business.timeZone), -1), dayIn(until, business.timeZone)];
  const rows = await db
    .select({ enrollment: enrollments, durationMin: services.durationMin, clientName: clients.name })
    .from(enrollments)
    .innerJoin(clients, eq(clients.id, enrollments.clientId))
    .innerJoin(services, eq(services.id, enrollments.serviceId))
    .where(
      and(
        eq(enrollments.businessId, business.id),
        eq(enrollments.active, true),
        lt(enrollments.generatedThrough, lastDay),
      ),
    );
  return rows.flatMap(({ enrollment, ...details }) => {
    const next = addDays(enrollment.generatedThrough, 1);
    return occurrencesBetween(enrollment, next > firstDay ? next : firstDay, lastDay)
      .map((occurrence) => ({
        id: null,
        start: startOfOccurrence(occurrence, business.timeZone),
        ...details,
      }))
      .filter((slot) => slot.start < until && endOf(slot) > from);
  });
}

/** Whatever takes up any of this time, weekly slots beyond the generated weeks included. */
export async function busyBetween(
  db: Database,
  business: Business,
  from: Date,
  until: Date,
): Promise<Busy[]> {
  const booked = await db
    .select({
      id: appointments.id,
      start: appointments.start,
      durationMin: appointments.durationMin,
      clientName: clients.name,
    })
    .from(appointments)
    .innerJoin(clients, eq(clients.id, appointments.clientId))
    .where(
      and(
        eq(appointments.businessId, business.id),
        ne(appointments.status, 'cancelled'),
        endsAfter(from),
        lt(appointments.start, until),
      ),
    )
    .orderBy(appointments.start);
  return [...booked, ...(await slotsNotYetGenerated(db, business, from, until))];
}

/** Refuses a time that is taken. `id` is the session being moved, which is never in its own way. */
export async function requireFree(
  { tx, business, actor }: BusinessWrite,
  wanted: Booking & { id?: string; start: Date },
): Promise<void> {
  const busy = await busyBetween(tx, business, wanted.start, endOf(wanted));
  const other = busy.find(({ id }) => id !== wanted.id);
  if (!other) return;
  if (actor === 'client') throw conflict(t('schedule.errors.taken'), 'taken');
  throw conflict(
    t('schedule.errors.clash', {
      name: other.clientName || t('schedule.errors.someone'),
      from: timeIn(other.start, business.timeZone),
      until: timeIn(endOf(other), business.timeZone),
    }),
    'clash',
  );
}

export async function suggestStarts(
  db: Database,
  business: Business,
  durationMin: number,
  after: Date,
): Promise<Date[]> {
  const busy = await busyBetween(db, business, after, endOf({ start: suggestionLimit(after), durationMin }));
  return freeStarts(business, busy, durationMin, after);
}
