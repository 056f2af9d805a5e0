import { and, eq, gte } from 'drizzle-orm';
import { appointments, enrollments, feeLedgers, type Enrollment } from '@/drizzle/schema';
import { formatMonth } from '@shared/domain/date-format';
import { sessionPrice, withTerms, type Terms } from '@shared/domain/enrollment';
import { monthSpan } from '@shared/domain/zone';
import { t } from '@shared/i18n';
import type { BusinessWrite } from '../business-write';
import { only } from '../db/rows';
import { conflict } from '../errors';

/** Pricing the sessions of a month whose fee is already on a charge would bill that month twice. */
async function assertNoFeeBilledSince(
  { tx }: BusinessWrite,
  enrollmentId: string,
  fromMonth: string,
): Promise<void> {
  const [ledger] = await tx.select().from(feeLedgers).where(eq(feeLedgers.enrollmentId, enrollmentId));
  const latest = Object.entries(ledger?.outcomes ?? {})
    .flatMap(([month, outcome]) => (outcome === 'billed' && month >= fromMonth ? month : []))
    .sort()
    .at(-1);
  if (latest)
    throw conflict(t('charges.error.feeAlreadyBilled', { month: formatMonth(latest) }), 'feeAlreadyBilled');
}

/** Applies a price or billing type from one month on. Earlier months and issued charges stay as they are. */
export async function changeTerms(
  write: BusinessWrite,
  enrollment: Enrollment,
  next: Terms,
): Promise<Enrollment> {
  const { tx, business } = write;
  if (next.billingType === 'perSession') await assertNoFeeBilledSince(write, enrollment.id, next.fromMonth);

  const terms = withTerms(enrollment.terms, next);
  await tx
    .update(appointments)
    .set({ priceCents: sessionPrice(terms, next.fromMonth) })
    .where(
      and(
        eq(appointments.enrollmentId, enrollment.id),
        gte(appointments.start, monthSpan(next.fromMonth, business.timeZone).from),
      ),
    );
  return only(
    await tx.update(enrollments).set({ terms }).where(eq(enrollments.id, enrollment.id)).returning(),
  );
}
