import { addMonths, monthOf, type Day, type Month } from './calendar';
import {
  feeIn,
  feeLine,
  monthOfSession,
  sessionLine,
  type BillableEnrollment,
  type BillableSession,
  type DraftLine,
} from './draft-lines';
import { defaultDueDate } from './due-date';
import { coversMonth, termsIn } from './enrollment';
import { sumCents } from './money';

/** `skipped` is an unticked fee: still billable in its own month, never carried. */
export type FeeOutcome = 'billed' | 'waived' | 'skipped';

export interface LedgeredEnrollment extends BillableEnrollment {
  enteredMonth: Month;
  outcomes: Partial<Record<Month, FeeOutcome | null>>;
}

/** Everything unsettled about one client. */
export interface ClientAccount {
  id: string;
  name: string;
  dueDay: number;
  enrollments: LedgeredEnrollment[];
  sessions: BillableSession[];
  /** The amount of their latest live charge before the month. */
  previousCents: number | null;
  /** Need cover only the months that `openMonths` names. */
  charged: Partial<Record<Month, 'live' | 'voided'>>;
}

export interface BillingPeriod {
  month: Month;
  today: Day;
  /** The months for which "Cobrar todos" has issued. */
  bulkMonths: ReadonlySet<Month>;
  /** The first month that the business could have billed in the app. */
  firstMonth: Month;
}

export type DraftReason =
  'newClient' | 'amountChanged' | 'partMonth' | 'carried' | 'credit' | 'offers' | 'zero';

export interface Draft {
  clientId: string;
  clientName: string;
  /** The sum of the lines. At or below zero, the draft is not issued and its lines wait. */
  amountCents: number;
  dueDate: Day;
  dueDateMoved: boolean;
  lines: DraftLine[];
  /** Sessions with no enrollment, billed only when ticked. */
  offers: DraftLine[];
  /** Why it needs a look; empty when nothing changed. */
  reasons: DraftReason[];
  previousCents: number | null;
  /** The amount with every part-month fee prorated, when there is one. */
  proRataCents: number | null;
  perSession: boolean;
  enrolled: boolean;
}

function earlierMonths({ firstMonth, month }: BillingPeriod): Month[] {
  const months: Month[] = [];
  for (let earlier = firstMonth; earlier < month; earlier = addMonths(earlier, 1)) months.push(earlier);
  return months;
}

/** Builds one month's drafts, a client at a time. */
export function draftBuilder(period: BillingPeriod) {
  const { month, bulkMonths, firstMonth } = period;
  const earlier = earlierMonths(period);

  const missingFeeMonths = (enrollment: LedgeredEnrollment): Month[] =>
    earlier.filter((past) => !enrollment.outcomes[past] && feeIn(enrollment, past) > 0);

  function feeCarries({ charged }: ClientAccount, enrollment: LedgeredEnrollment, past: Month): boolean {
    if (charged[past] === 'live') return true;
    // A start date from before the app tells how long they have been a client, not what they owe.
    const owedSince = monthOf(enrollment.startDate) < firstMonth ? enrollment.enteredMonth : firstMonth;
    return bulkMonths.has(past) && (past >= owedSince || charged[past] === 'voided');
  }

  function includesSession({ charged }: ClientAccount, session: BillableSession): boolean {
    const own = monthOfSession(session);
    const carries = session.billedMonth !== null || bulkMonths.has(own) || charged[own] === 'live';
    return own === month || (own < month && carries);
  }

  const isOffer = (session: BillableSession): boolean => !session.enrollmentId && session.billedCents === 0;

  function feeLines(account: ClientAccount): DraftLine[] {
    return account.enrollments.flatMap((enrollment) => {
      const months = missingFeeMonths(enrollment).filter((past) => feeCarries(account, enrollment, past));
      const unsettled = (enrollment.outcomes[month] ?? 'skipped') === 'skipped';
      if (unsettled && feeIn(enrollment, month) > 0) months.push(month);
      return months.map((feeMonth) => feeLine(enrollment, feeMonth, month));
    });
  }

  function reasonsFor(draft: Omit<Draft, 'reasons'>): DraftReason[] {
    const { amountCents, previousCents, lines } = draft;
    const applies: Record<DraftReason, boolean> = {
      zero: amountCents <= 0,
      newClient: previousCents === null,
      partMonth: draft.proRataCents !== null,
      carried: lines.some((line) => line.month < month && line.amountCents > 0),
      credit: lines.some((line) => line.amountCents < 0),
      offers: draft.offers.length > 0,
      amountChanged: previousCents !== null && amountCents > 0 && previousCents !== amountCents,
    };
    return (Object.keys(applies) as DraftReason[]).filter((reason) => applies[reason]);
  }

  return {
    /** The earlier months in which the client has something unsettled. */
    openMonths(account: ClientAccount): Month[] {
      const sessionMonths = account.sessions.map(monthOfSession).filter((own) => own < month);
      return [...account.enrollments.flatMap(missingFeeMonths), ...sessionMonths];
    },

    /** The earlier months that hold something of the client's that will not carry, as nobody billed them. */
    neverBilledMonths(account: ClientAccount): Month[] {
      const sessions = account.sessions.filter((session) => !isOffer(session) && !session.billedMonth);
      return this.openMonths({ ...account, sessions }).filter(
        (past) => !bulkMonths.has(past) && account.charged[past] !== 'live',
      );
    },

    draft(account: ClientAccount): Draft {
      const sessions = account.sessions.filter((session) => includesSession(account, session));
      const toLine = (session: BillableSession): DraftLine => sessionLine(session, month);
      const lines = [...feeLines(account), ...sessions.filter((session) => !isOffer(session)).map(toLine)];
      const current = account.enrollments.filter((enrollment) => coversMonth(enrollment, month));
      const { dueDate, moved } = defaultDueDate(month, account.dueDay, period.today);
      const draft = {
        clientId: account.id,
        clientName: account.name,
        amountCents: sumCents(lines, (line) => line.amountCents),
        dueDate,
        dueDateMoved: moved,
        lines,
        offers: sessions.filter(isOffer).map(toLine),
        previousCents: account.previousCents,
        proRataCents: lines.some((line) => line.partMonth)
          ? sumCents(lines, (line) => line.partMonth?.proRataCents ?? line.amountCents)
          : null,
        perSession: current.some(({ terms }) => termsIn(terms, month).billingType === 'perSession'),
        enrolled: current.length > 0,
      };
      return { ...draft, reasons: reasonsFor(draft) };
    },
  };
}
