import { seedDemo } from '@/server/demo/seed';
import { billMonth, changeSessions, enroll, enrollPerSession, issueCharge } from './billing';
import { sendReceipt } from './receipts';
import { newPhone } from './server';

// A cast is a professional, a client, and the ids that the routes with a parameter open.

const LARGE_CENTS = 12_345_678;
const LONG_NAME = 'Maria Aparecida dos Santos Albuquerque de Vasconcelos Figueiredo';
const LONG_NOTE = 'Prefere receber os avisos à tarde, e a responsável pelo pagamento é a avó. '.repeat(3);
const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';

async function withIds(pro, client) {
  const [charge] = (await client.api.charges.mine.query({})).items;
  const [, session] = (await client.api.appointments.mine.query({})).items;
  const { clientId, serviceId, enrollmentId } = await pro.api.appointments.get.query({ id: session.id });
  return {
    pro,
    client,
    ids: {
      charge: charge.id,
      session: session.id,
      client: clientId,
      service: serviceId,
      enrollment: enrollmentId,
    },
  };
}

async function demo(world) {
  const [professional, debtor] = await seedDemo(world.runtime);
  return withIds(
    await world.signIn(professional.phone, 'Marina Duarte'),
    await world.signIn(debtor.phone, 'Diego Alves'),
  );
}

/** Long names and notes, and R$ 123.456,78 in a charge of each status. */
async function extremes(world) {
  const pro = await world.professional({
    name: 'Centro Integrado de Desenvolvimento e Acompanhamento Pedagógico Exemplo',
    paymentInstructions: LONG_NOTE,
  });
  await pro.api.account.update.mutate({ name: LONG_NAME });
  await pro.api.business.update.mutate({
    pix: {
      keyType: 'email',
      key: 'financeiro.centro.integrado.pedagogico@example.com',
      name: 'Centro Integrado Exemplo',
      city: 'Florianópolis',
    },
  });
  pro.service = await pro.api.services.create.mutate({
    name: 'Acompanhamento individual preparatório para vestibulares e concursos',
    durationMin: 60,
    priceCents: LARGE_CENTS,
  });
  const client = await world.signIn(newPhone(), LONG_NAME);
  const student = (name, time, phone = newPhone()) => ({
    name,
    phone,
    slots: [{ weekday: 3, time }],
    amountCents: LARGE_CENTS,
  });
  const owing = await enroll(pro, student(LONG_NAME, '14:00', client.user.phone));
  const sibling = await enroll(pro, student(LONG_NAME.replace('Maria', 'Joana'), '15:00', client.user.phone));
  const paid = await enroll(pro, student(LONG_NAME.replace('Maria', 'Teresa'), '16:00'));
  const { sessions } = await enrollPerSession(pro, student(LONG_NAME.replace('Maria', 'Rita'), '17:00'));
  await changeSessions(pro, sessions.slice(0, 1), 'confirm');
  await pro.api.clients.update.mutate({ id: owing.client.id, note: LONG_NOTE });
  const late = { clientId: owing.client.id, month: '2026-12', dueDate: '2026-12-10' };
  const rejected = await issueCharge(pro, { ...late, amountCents: LARGE_CENTS });
  await sendReceipt(client, rejected);
  await pro.api.charges.reject.mutate({ id: rejected.id, reason: LONG_NOTE });
  const charges = await billMonth(pro, '2027-01');
  const chargeOf = (enrolled) => charges.find(({ clientId }) => clientId === enrolled.client.id);
  await sendReceipt(client, chargeOf(sibling));
  await pro.api.charges.markPaid.mutate({ id: chargeOf(paid).id });
  return withIds(pro, client);
}

/** A business and a client with nothing in them, so every id is unknown. */
async function empty(world) {
  const pro = await world.signIn();
  await pro.api.business.create.mutate({
    name: 'Estúdio Exemplo',
    defaultDurationMin: 60,
    paymentInstructions: '',
  });
  return { pro, client: await world.signIn(), ids: new Proxy({}, { get: () => NO_SUCH_ID }) };
}

export const CASTS = { demo, extremes, empty };
