import { restoreSession, useSessionStore } from '@/lib/session';
import { waitFor } from '@testing-library/react-native';
import { forgetMemory, storeSignIn } from './fake-backend';

/** Starts the app's data layer with no screens, as after a kill, signed in as `user` if given. */
export async function launch(user) {
  forgetMemory();
  if (user) await storeSignIn(user);
  await restoreSession();
  await waitFor(() => expect(useSessionStore.getState().status).not.toBe('loading'), { timeout: 20_000 });
}

/** A new client of this professional with one appointment, in the shape that the screens hold. */
export async function bookSession(pro, phone, start = '2027-01-08T13:00:00Z') {
  const client = await pro.api.clients.create.mutate({ name: 'Ana Exemplo', phone });
  return pro.api.appointments.create.mutate({ clientId: client.id, serviceId: pro.service.id, start });
}
