import { expect, onTestFinished, test } from 'vitest';
import { addMonths } from '@shared/domain/calendar';
import { startTestServer } from '@/tests/support/server';
import { seedDemo } from './seed';

test.each([
  ['2027-03-01T03:10:00Z', '2027-03'],
  ['2027-01-31T22:00:00Z', '2027-01'],
])('at %s the demo has three months of history and charges in every state', async (time, month) => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  server.setTime(time);
  const people = await seedDemo(server.runtime);
  expect(await seedDemo(server.runtime)).toEqual(people);

  const { api } = await server.signIn(people[0].phone);
  const { items, arrearsCents } = await api.charges.month.query({ month });
  expect(new Set(items.map((charge) => charge.status))).toEqual(
    new Set(['open', 'underReview', 'paid', 'rejected']),
  );
  expect(arrearsCents).toBe(35_000);
  expect((await api.charges.month.query({ month: addMonths(month, -3) })).totals.paidCents).toBeGreaterThan(
    0,
  );
  expect((await api.charges.mine.query({})).items).toMatchObject([{ amountCents: 22_000 }]);
  expect(server.texts).toEqual([]);
});
