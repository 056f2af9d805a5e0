import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { untilSaved } from '../support/fake-device';
import { fakeBackend, network, renderApp, restartApp } from '../support/render-app';

const backend = fakeBackend();
const { scheduleFixture } = globalThis.requireOutsideJest('./schedule.ts');

const BANNER = 'Sem conexão. Mostrando dados salvos.';
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const pendingMarks = () => screen.queryAllByLabelText('Aguardando envio');

test('check 12: in airplane mode a confirmation is pending, across a restart and a week, and then syncs', async () => {
  const { pro, book, agenda } = await scheduleFixture(backend);
  const today = await book('2027-01-06 10:00');
  await book('2027-01-13 15:00');
  await renderApp('/today', { as: pro });
  await untilSaved();

  act(network.cut);
  await screen.findByText(BANNER);
  await press(/10:00 – 11:00/);
  await press('Confirmar');
  await waitFor(() => expect(pendingMarks()).toHaveLength(1));

  backend.setTime('2027-01-13T12:00:00Z');
  await restartApp('/today');
  await screen.findByText('15:00 – 16:00');
  await screen.findByText('1 alteração aguarda envio.');
  await restartApp(`/appointment/${today.id}`);
  await screen.findByText('Confirmado');
  expect(pendingMarks()).toHaveLength(1);
  expect((await agenda())[0].status).toBe('scheduled');

  act(network.restore);
  await waitFor(() => expect(pendingMarks()).toHaveLength(0));
  expect(screen.getByText('Confirmado')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
  expect((await agenda())[0].status).toBe('confirmed');
});

test('a note written offline on a finished session tops the next one', async () => {
  const { pro, book, change } = await scheduleFixture(backend);
  const finished = await change(await book('2027-01-06 08:00'), 'done');
  const next = await book('2027-01-08 08:00');
  await renderApp(`/appointment/${finished.id}`, { as: pro });
  await untilSaved();

  act(network.cut);
  fireEvent.changeText(await screen.findByLabelText('Anotação deste atendimento'), 'Parou nos verbos');
  await screen.findByText(/Salva neste aparelho/);
  await restartApp(`/appointment/${next.id}`);
  expect(await screen.findByText('Parou nos verbos')).toBeOnTheScreen();
});

test('a sign-in that the server ended returns to the sign-in screen', async () => {
  const pro = await backend.professional();
  await pro.http('POST', '/auth/sign-out');
  await renderApp('/today', { as: pro });
  expect(await screen.findByLabelText(/celular/i)).toBeOnTheScreen();
});
