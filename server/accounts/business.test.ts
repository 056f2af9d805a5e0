import { afterAll, beforeAll, expect, test } from 'vitest';
import { refusal } from '@/tests/support/api-user';
import { startTestServer } from '@/tests/support/server';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const pix = { keyType: 'phone', key: '(51) 99825-9765', name: 'Marina', city: 'São Paulo' };
const period = (weekday, start, end) => ({ weekday, start, end });

test('a business starts with the default rules, once', async () => {
  const { api, business } = await server.professional();
  expect(business).toMatchObject({
    timeZone: 'America/Sao_Paulo',
    dueDay: 10,
    reminderDaysAfterDue: 2,
    cancelWindowHours: 12,
    workingHours: [1, 2, 3, 4, 5].map((weekday) => period(weekday, '08:00', '18:00')),
  });
  expect(await refusal(api.business.create.mutate(business))).toMatchObject({ status: 409 });
});

test('every setting can be changed, and its identity cannot', async () => {
  const [{ api, business }, other] = [await server.professional(), await server.professional()];
  const change = {
    name: 'Ateliê',
    defaultDurationMin: 45,
    paymentInstructions: '',
    timeZone: 'America/Manaus',
    dueDay: 31,
    reminderDaysAfterDue: 0,
    cancelWindowHours: 0,
    workingHours: [],
  };
  const saved = await api.business.update.mutate({ ...other.business, ...change });
  expect(saved).toEqual({ ...business, ...change });
  expect(await api.business.update.mutate({})).toEqual(saved);
  expect((await other.api.account.me.query()).business).toEqual(other.business);
});

test('the same digits are stored as a phone or a CPF, as asked, and the key can be removed', async () => {
  const { api } = await server.professional();
  const stored = async (account) => (await api.business.update.mutate({ pix: account })).pix;
  expect(await stored(pix)).toEqual({ ...pix, key: '+5551998259765' });
  expect(await stored({ ...pix, keyType: 'cpf', key: '519.982.597-65' })).toMatchObject({
    key: '51998259765',
  });
  expect(await stored(null)).toBeNull();
});

test('working hours are put in order, and periods that meet become one', async () => {
  const { api } = await server.professional();
  const workingHours = [
    period(2, '14h', '18h'),
    period(1, '12:00', '14:00'),
    period(2, '8', '12'),
    period(1, '09:00', '12:00'),
    period(1, '10:00', '11:00'),
  ];
  expect((await api.business.update.mutate({ workingHours })).workingHours).toEqual([
    period(1, '09:00', '14:00'),
    period(2, '08:00', '12:00'),
    period(2, '14:00', '18:00'),
  ]);
});

test.each([
  ['pix.key', { pix: { ...pix, keyType: 'cpf', key: '519.982.597-66' } }],
  ['pix.city', { pix: { ...pix, city: ' ' } }],
  ['workingHours.0.end', { workingHours: [period(1, '12:00', '09:00')] }],
  ['workingHours.0.weekday', { workingHours: [period(7, '09:00', '12:00')] }],
  ['timeZone', { timeZone: 'Brasília' }],
  ['dueDay', { dueDay: 32 }],
  ['cancelWindowHours', { cancelWindowHours: -1 }],
  ['smsReminders', { smsReminders: true }],
])('a bad %s is named and nothing is saved', async (field, change) => {
  const { api, business } = await server.professional();
  expect(await refusal(api.business.update.mutate({ name: 'Outro', ...change }))).toMatchObject({
    status: 400,
    field,
  });
  expect((await api.account.me.query()).business).toEqual(business);
});

test('SMS reminders can be turned on where there is a gateway', async () => {
  const texting = await startTestServer({ store: server.runtime.store, smsGateway: true });
  const { api } = await texting.professional();
  expect(await api.business.update.mutate({ smsReminders: true })).toMatchObject({ smsReminders: true });
  await texting.close();
});
