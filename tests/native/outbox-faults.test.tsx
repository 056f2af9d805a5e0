import { act, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { useAppointment } from '@/hooks/use-agenda';
import { useCharge } from '@/hooks/use-charge';
import { useMonthCharges } from '@/hooks/use-month-charges';
import { refreshAll } from '@/lib/api';
import { flush, tryFlush, useOutbox } from '@/lib/outbox';
import { changeAppointment, setAppointmentNote } from '@/lib/outbox/appointment-commands';
import { markPaid, revert } from '@/lib/outbox/charge-commands';
import { billClients, bookSession } from '../support/fake-device';
import { fakeBackend, network, renderScreen } from '../support/render-app';

const backend = fakeBackend();
const AMOUNT = 100_000;
const lost = () => Promise.reject(new Error('Lost'));
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

/** A delayed request gets no answer, and reaches the server after later ones. */
function faultyNetwork(seed) {
  const faults = fc.sample(fc.constantFrom('none', 'none', 'request', 'answer', 'repeat', 'delay'), {
    seed,
    numRuns: 499,
  });
  const delayed = [];
  let sent = 0;
  network.intercept = async (_request, deliver) => {
    const fault = faults[sent++ % faults.length];
    if (fault === 'delay') delayed.push(deliver);
    if (fault === 'request' || fault === 'delay') return lost();
    const [answer] = await Promise.all(fault === 'repeat' ? [deliver(), deliver()] : [deliver()]);
    if (sent % 3 === 0) await delayed.shift()?.();
    return fault === 'answer' ? lost() : answer;
  };
  return async function heal() {
    network.intercept = undefined;
    await flush();
    for (const deliver of delayed.splice(0)) await deliver();
  };
}

test.each([1, 2, 3])(
  'dropped, repeated and delayed requests lose no change and apply none twice (seed %i)',
  async (seed) => {
    const pro = await backend.professional();
    const session = await bookSession(pro, backend.newPhone());
    const [charge] = await billClients(pro, backend.newPhone, [AMOUNT]);
    const shown = { current: undefined };
    function Screens({ onRender }) {
      onRender({
        session: useAppointment(session.id).data,
        charge: useCharge(charge.id).data,
        // The charge is never on this page, so the totals cannot lean on its version.
        month: useMonthCharges({ month: '2027-01', filter: 'paid' }).data,
      });
      return null;
    }
    const element = <Screens onRender={(state) => (shown.current = state)} />;
    await renderScreen(element, { as: pro });
    await waitFor(() => expect(Object.values(shown.current)).not.toContain(undefined));

    const expected = { lines: [], payments: [], status: 'scheduled' };
    const actions = {
      async note(step) {
        expected.lines.push(`Linha ${step}`);
        await setAppointmentNote(shown.current.session, expected.lines.join('\n'));
      },
      async advance() {
        if (expected.status === 'done') return;
        expected.status = expected.status === 'scheduled' ? 'confirmed' : 'done';
        await changeAppointment(shown.current.session, expected.status === 'done' ? 'done' : 'confirm');
      },
      async pay(step) {
        expected.payments.push(100 + step);
        await markPaid(shown.current.charge, { amountCents: 100 + step });
      },
      payAndUndo: async () => (await markPaid(shown.current.charge, { amountCents: 7 })).undo(),
      revert: async () => expected.payments.pop() && revert(shown.current.charge),
      retry: tryFlush,
      refresh: refreshAll,
    };

    const heal = faultyNetwork(seed);
    const steps = fc.sample(fc.constantFrom('pay', 'retry', ...Object.keys(actions)), { seed, numRuns: 50 });
    for (const [step, name] of steps.entries()) {
      await act(() => actions[name](step));
      const paidCents = sum(expected.payments);
      await waitFor(() =>
        expect(shown.current).toMatchObject({
          session: { status: expected.status, note: expected.lines.join('\n') },
          charge: { paidCents },
          month: { totals: { paidCents, owedCents: AMOUNT - paidCents } },
        }),
      );
    }
    await act(heal);
    screen.unmount();

    expect(useOutbox.getState().entries).toEqual([]);
    const { payments } = await pro.api.charges.get.query({ id: charge.id });
    expect(payments.filter(({ revertedAt }) => !revertedAt).map(({ amountCents }) => amountCents)).toEqual(
      expected.payments,
    );
    expect(await pro.api.appointments.get.query({ id: session.id })).toMatchObject({
      status: expected.status,
      note: expected.lines.join('\n'),
    });
  },
);
