import { TRPCClientError } from '@trpc/client';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { appointments, chargeLines, charges, payments } from '@/drizzle/schema';
import { enroll } from '@/tests/support/billing';
import { startTestServer } from '@/tests/support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
  server.setTime('2027-01-01T12:00:00Z');
});
afterAll(() => server.close());

const MONTHS = ['2027-01', '2027-02', '2027-03'];
const sum = (rows) => rows.reduce((total, row) => total + row.amountCents, 0);
const pick = (list, index) => list[index % list.length];

/** One business, and what the test itself knows to be owed in it. */
async function openBooks() {
  const pro = await server.professional();
  const rowsOf = (table) => server.db.select().from(table).where(eq(table.businessId, pro.business.id));
  return {
    pro,
    enrollments: [],
    waived: new Set(),
    sessions: async () =>
      (await rowsOf(appointments)).sort((a, b) => a.occurrence.localeCompare(b.occurrence)),
    async charges() {
      const live = (await rowsOf(charges)).filter((charge) => !charge.voidedAt);
      const order = (charge) =>
        `${charge.month} ${this.enrollments.findIndex((each) => each.clientId === charge.clientId)}`;
      live.sort((a, b) => order(a).localeCompare(order(b)));
      return Promise.all(
        live.map(async (charge) => ({
          ...charge,
          lines: await server.db
            .select()
            .from(chargeLines)
            .where(eq(chargeLines.chargeId, charge.id))
            .orderBy(chargeLines.position),
          payments: await server.db.select().from(payments).where(eq(payments.chargeId, charge.id)),
        })),
      );
    },
  };
}

const keyOf = (line) => line.appointmentId ?? `${line.enrollmentId} ${line.month}`;

const onSession = (act) => async (books, index, size) =>
  act(books, pick(await books.sessions(), index), size);
const onCharge = (act) => async (books, index, size) => {
  const charge = pick(await books.charges(), index);
  if (charge) await act(books, charge, size);
};

const STEPS = {
  async enroll(books, index, size) {
    const { enrollment } = await enroll(books.pro, {
      billingType: index % 3 === 2 ? 'monthly' : 'perSession',
      amountCents: size,
      endDate: '2027-03-31',
      slots: [{ weekday: 2, time: `${10 + books.enrollments.length}:00` }],
    });
    books.enrollments.push(enrollment);
  },
  confirm: onSession(({ pro }, { id }) => pro.api.appointments.change.mutate({ id, action: 'confirm' })),
  cancel: onSession(({ pro }, { id }) => pro.api.appointments.change.mutate({ id, action: 'cancel' })),
  move: onSession(({ pro }, { id }, size) =>
    pro.api.appointments.reschedule.mutate({
      id,
      start: `${pick(MONTHS, size)}-20T15:00:00Z`,
      together: true,
    }),
  ),
  bill: async ({ pro }, index) =>
    expect([200, 409]).toContain((await pro.bulk({ month: pick(MONTHS, index) })).status),
  edit: onCharge(({ pro }, { id }, size) => pro.api.charges.edit.mutate({ id, amountCents: size })),
  waive: onCharge(async (books, { id, lines }, size) => {
    const line = pick(lines, size);
    await books.pro.api.charges.edit.mutate({ id, waiveLineIds: [line.id] });
    books.waived.add(keyOf(line));
  }),
  payPart: onCharge(({ pro }, { id }, size) => pro.api.charges.markPaid.mutate({ id, amountCents: size })),
  pay: onCharge(({ pro }, { id }) => pro.api.charges.markPaid.mutate({ id })),
  revert: onCharge(({ pro }, { id }) => pro.api.charges.revert.mutate({ id })),
  void: onCharge(({ pro }, { id }) => pro.api.charges.void.mutate({ id, reason: 'Engano' })),
};

async function expectBalancedBooks(books) {
  const live = await books.charges();
  expect(new Set(live.map((charge) => `${charge.clientId} ${charge.month}`)).size).toBe(live.length);
  for (const charge of live) {
    expect(sum(charge.lines)).toBe(charge.amountCents);
    expect(sum(charge.payments.filter((payment) => !payment.revertedAt))).toBe(charge.paidCents);
  }
  for (const month of MONTHS) {
    const { totals } = await books.pro.api.charges.month.query({ month });
    expect(totals.owedCents + totals.underReviewCents + totals.paidCents).toBe(
      sum(live.filter((charge) => charge.month === month)),
    );
  }
}

/** Every fee and session is on a live charge or in the next draft, for exactly its cost. */
async function expectNothingLostOrDoubled(books) {
  const { pro, enrollments, waived } = books;
  // A new monthly client makes sure that each month counts as billed.
  await enroll(pro);
  for (const month of MONTHS) expect((await pro.bulk({ month })).status).toBe(200);
  const { drafts } = await pro.api.charges.preview.query({ month: '2027-04' });
  const lines = [...(await books.charges()), ...drafts].flatMap((each) => each.lines);

  const sessions = await books.sessions();
  const costs = enrollments.flatMap(({ id, billingType, amountCents }) => [
    ...MONTHS.map((month) => [`${id} ${month}`, billingType === 'monthly' ? amountCents : 0]),
    ...sessions
      .filter((session) => session.enrollmentId === id)
      .map((session) => [
        session.id,
        billingType === 'perSession' && session.status === 'confirmed' ? amountCents : 0,
      ]),
  ]);
  for (const [key, cost] of costs) {
    if (waived.has(key)) expect(drafts.flatMap((draft) => draft.lines).map(keyOf)).not.toContain(key);
    else expect(sum(lines.filter((line) => keyOf(line) === key))).toBe(cost);
  }
}

test('any sequence of enrolling, sessions, billing and payments keeps the books right', async () => {
  const names = [...Object.keys(STEPS), 'confirm', 'confirm', 'confirm', 'bill', 'bill'];
  const step = fc.tuple(fc.constantFrom(...names), fc.nat(11), fc.integer({ min: 1, max: 40_000 }));
  const fewEnrollments = (steps) => steps.filter(([name]) => name === 'enroll').length < 8;

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 45 }).filter(fewEnrollments),
      async (steps) => {
        const books = await openBooks();
        for (const [name, index, size] of [['enroll', 0, 18_000], ['enroll', 2, 30_000], ...steps]) {
          await STEPS[name](books, index, size).catch((error) => {
            if (!(error instanceof TRPCClientError && error.data?.httpStatus === 409)) throw error;
          });
        }
        await expectBalancedBooks(books);
        await expectNothingLostOrDoubled(books);
        await expectBalancedBooks(books);
      },
    ),
    { seed: 20270106, numRuns: Number(process.env.PROPERTY_RUNS ?? 15), unbiased: true, endOnFailure: true },
  );
});
