import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { LIMITS } from '@shared/domain/limits';
import { refusal } from '@/tests/support/api-user';
import { at, scheduleFixture } from '@/tests/support/schedule';
import { startTestServer } from '@/tests/support/server';

let server, pro, ana, addClient, book, enroll, change;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => void ({ pro, ana, addClient, book, enroll, change } = await scheduleFixture(server)));

const setNote = ({ id }, note, base) => pro.api.appointments.setNote.mutate({ id, note, base });

test('the previous note is of the latest earlier done session of that client and service', async () => {
  const piano = await pro.api.services.create.mutate({ name: 'Piano', durationMin: 30, priceCents: 0 });
  const bia = await addClient('Bia Souza');
  const noted = async (wallClock, note, action, more) =>
    setNote(await change(await book(wallClock, more), action), note);
  const oldest = await noted('2027-01-01 08:00', 'mais antiga', 'done');
  await noted('2027-01-02 08:00', 'a certa', 'done');
  await noted('2027-01-03 08:00', 'só confirmada', 'confirm');
  await noted('2027-01-04 08:00', 'outro serviço', 'done', { serviceId: piano.id });
  await noted('2027-01-05 08:00', 'outra cliente', 'done', { clientId: bia.id });
  await noted('2027-01-09 08:00', 'posterior', 'done');

  expect(oldest.previousNote).toBeNull();
  const { id } = await book('2027-01-07 08:00');
  expect(await pro.api.appointments.get.query({ id })).toMatchObject({
    previousNote: 'a certa',
    previousStart: at('2027-01-02 08:00'),
  });
});

test('a note edited on two devices keeps both texts through a chain of autosaves', async () => {
  const session = await setNote(await book('2027-01-07 08:00'), 'Lição 3');
  await setNote(session, 'Lição 3 e leitura', 'Lição 3');
  await setNote(session, 'Lição 3, ver', 'Lição 3');
  await setNote(session, 'Lição 3, verbos', 'Lição 3, ver');
  expect((await setNote(session, 'Lição 3, verbos!', 'Lição 3, verbos')).note).toBe(
    'Lição 3 e leitura\n\nLição 3, verbos!',
  );
});

test('two notes of the greatest length both stay, and a third is refused whole', async () => {
  const session = await book('2027-01-07 08:00');
  const [a, b, c] = [...'abc'].map((letter) => letter.repeat(LIMITS.noteLength));
  await setNote(session, a, '');
  expect((await setNote(session, b, '')).note).toBe(`${a}\n\n${b}`);
  expect(await refusal(setNote(session, c, ''))).toMatchObject({ status: 409, reason: 'noteFull' });
});

test('no answer sent to a client holds a note', async () => {
  await pro.api.clients.update.mutate({ id: ana.id, note: 'SIGILO da cliente' });
  await setNote(await change(await book('2027-01-05 08:00'), 'done'), 'SIGILO anterior');
  const { id } = await setNote(await book('2027-01-08 08:00'), 'SIGILO atual');
  await pro.api.appointments.reschedule.mutate({ id, start: at('2027-01-08 09:00') });
  const other = await setNote(await book('2027-01-12 08:00'), 'SIGILO seguinte');
  const { appointments, messages } = ana.api;

  const answers = JSON.stringify([
    await appointments.mine.query({}),
    await appointments.suggest.query({ id }),
    await appointments.change.mutate({ id: other.id, action: 'confirm' }),
    await appointments.reschedule.mutate({ id, start: at('2027-01-11 08:00') }),
    await appointments.change.mutate({ id, action: 'cancel', commandId: 'cancel-0001' }),
    await appointments.change.mutate({ id, action: 'cancel', commandId: 'cancel-0001' }),
    await messages.list.query({}),
    await refusal(appointments.get.query({ id })),
    await refusal(appointments.list.query({ from: '2027-01-01', to: '2027-01-31' })),
    await refusal(appointments.setNote.mutate({ id, note: '' })),
  ]);
  expect(answers).toContain(id);
  expect(answers).not.toMatch(/SIGILO|note"/i);
});

test("a client sees every professional's coming sessions, and cannot mark one done", async () => {
  const other = await server.professional({ name: 'Pilates Vila', timeZone: 'America/Manaus' });
  const { id: clientId } = await other.api.clients.create.mutate({ name: 'Ana', phone: ana.user.phone });
  await other.api.appointments.create.mutate({
    clientId,
    serviceId: other.service.id,
    start: at('2027-01-07 08:00'),
  });
  await book('2027-01-06 07:30');
  const { id } = await book('2027-01-06 08:30');

  expect((await ana.api.appointments.mine.query({})).items).toMatchObject([
    { id, businessName: 'Estúdio Exemplo', professionalPhone: pro.user.phone },
    { businessName: 'Pilates Vila', timeZone: 'America/Manaus' },
  ]);
  expect(await refusal(ana.api.appointments.change.mutate({ id, action: 'done' }))).toMatchObject({
    status: 409,
  });
});

test("someone else's records answer 404", async () => {
  const [{ id }, enrollment] = [await book('2027-01-08 08:00'), await enroll()];
  const stranger = await scheduleFixture(server);
  const { appointments, enrollments } = stranger.pro.api;
  const classmate = await addClient('Bia Souza');
  const calls = [
    () => appointments.get.query({ id }),
    () => appointments.suggest.query({ id }),
    () => appointments.setNote.mutate({ id, note: 'x' }),
    () => appointments.change.mutate({ id, action: 'cancel' }),
    () => appointments.reschedule.mutate({ id, start: at('2027-01-11 08:00') }),
    () => appointments.list.query({ from: '2027-01-01', to: '2027-01-31', clientId: ana.id }),
    () => appointments.freeTimes.query({ serviceId: pro.service.id, from: '2027-01-07' }),
    () => stranger.book('2027-01-11 08:00', { clientId: ana.id }),
    () => stranger.book('2027-01-11 08:00', { serviceId: pro.service.id }),
    () => stranger.enroll({ clientId: ana.id }),
    () => stranger.enroll({ serviceId: pro.service.id }),
    () => enrollments.get.query({ id: enrollment.id }),
    () => enrollments.list.query({ clientId: ana.id }),
    () => enrollments.update.mutate({ id: enrollment.id, amountCents: 1 }),
    () => enrollments.end.mutate({ id: enrollment.id }),
    () => pro.api.enrollments.update.mutate({ id: enrollment.id, serviceId: stranger.pro.service.id }),
    () => classmate.api.appointments.suggest.query({ id }),
    () => classmate.api.appointments.change.mutate({ id, action: 'cancel' }),
  ];
  for (const call of calls) expect(await refusal(call()), String(call)).toMatchObject({ status: 404 });
});
