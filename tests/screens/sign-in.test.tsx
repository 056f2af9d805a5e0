import { fireEvent, screen } from '@testing-library/react-native';
import { fakeBackend, renderApp } from '../support/render-app';

const backend = fakeBackend();

test('a pasted SMS signs in, and a new user is asked for a name', async () => {
  await renderApp('/');
  const phone = await screen.findByLabelText('Celular com DDD');
  fireEvent.changeText(phone, '98765-4321');
  fireEvent.press(screen.getByLabelText('Receber código'));
  expect(await screen.findByText(/Falta o DDD/)).toBeTruthy();

  fireEvent.changeText(phone, '(11) 98765-4321');
  fireEvent.press(screen.getByLabelText('Receber código'));
  fireEvent.changeText(await screen.findByLabelText('Código de 6 dígitos'), backend.texts.at(-1).text);
  fireEvent.changeText(await screen.findByLabelText('Seu nome'), 'Ana Lima');
  fireEvent.press(screen.getByLabelText('Continuar'));
  expect(await screen.findByText('Sou cliente')).toBeTruthy();
});
