import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { useAppointment } from '@/hooks/use-agenda';
import { useCharge } from '@/hooks/use-charge';
import { queryClient, refreshAll } from '@/lib/api';
import { savedCharges } from '@/lib/api/saved-copies';
import { markPaid } from '@/lib/outbox/charge-commands';
import { billClients, bookSession, untilSaved } from '../support/fake-device';
import { fakeBackend, network, renderScreen } from '../support/render-app';

jest.mock('@/constants/network', () => ({
  ...jest.requireActual('@/constants/network'),
  SAVE_FOR_OFFLINE: { quietMs: 200, restFactor: 0 },
}));

const backend = fakeBackend();
let pro, shown;
beforeEach(async () => void (pro = await backend.professional()));

function Screen({ useData, onRender }) {
  onRender(useData().data);
  return null;
}
const showing = (useData) => <Screen useData={useData} onRender={(data) => (shown = data)} />;

/** The server answers the next such call at once, and the answer stays on the wire until it is released. */
function holdAnswer(procedure) {
  return new Promise((onHeld) => {
    network.intercept = async (request, deliver) => {
      if (!request.url.includes(procedure)) return deliver();
      network.intercept = undefined;
      const answer = await deliver();
      await new Promise(onHeld);
      return answer;
    };
  });
}

test('after the clock is set back, new answers are still shown and stored', async () => {
  const { id } = await bookSession(pro, backend.newPhone());
  await renderScreen(
    showing(() => useAppointment(id)),
    { as: pro },
  );
  await untilSaved();

  backend.setTime(Date.now() - 3_600_000);
  await pro.api.appointments.setNote.mutate({ id, note: 'Trazer o livro' });
  await act(refreshAll);
  await waitFor(() => expect(shown.note).toBe('Trazer o livro'), { timeout: 1_000 });
  await waitFor(async () => expect(await AsyncStorage.getItem('cache:screens')).toContain('Trazer o livro'));
});

test("a screen's first answer is fetched again if a change came while it was on its way", async () => {
  const [{ id }] = await billClients(pro, backend.newPhone, [20_000]);
  const held = holdAnswer('charges.get');
  await renderScreen(
    showing(() => useCharge(id)),
    { as: pro },
  );
  const release = await held;
  await pro.api.charges.markPaid.mutate({ id });
  void refreshAll();
  release();
  await waitFor(() => expect(shown?.status).toBe('paid'));
});

test("a download that another device's note outran neither hides it nor stays as the saved copy", async () => {
  const { id } = await bookSession(pro, backend.newPhone());
  const held = holdAnswer('appointments.list');
  await renderScreen(
    showing(() => useAppointment(id)),
    { as: pro },
  );
  const release = await held;
  await pro.api.appointments.setNote.mutate({ id, note: 'Trazer o livro' });
  await act(refreshAll);
  release();
  await untilSaved();
  expect(shown.note).toBe('Trazer o livro');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('cache:saved.agenda')).toContain('Trazer o livro'),
  );
});

test('a download that began before a payment does not bring the debt back', async () => {
  const [charge] = await billClients(pro, backend.newPhone, [20_000]);
  const app = await renderScreen(<></>, { as: pro });
  await untilSaved();
  const held = holdAnswer('charges.details');
  const download = queryClient.prefetchQuery({ ...savedCharges('2027-01-06'), staleTime: 0 });
  const release = await held;
  await act(() => markPaid(charge));
  release();
  await download;

  act(network.cut);
  app.rerender(showing(() => useCharge(charge.id)));
  expect(shown.status).toBe('paid');
});
