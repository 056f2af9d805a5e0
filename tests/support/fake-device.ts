import AsyncStorage from '@react-native-async-storage/async-storage';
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

/** One open charge for each amount, each for a new client, in the month's own order. */
export async function billClients(pro, newPhone, amounts, month = '2027-01') {
  const charges = [];
  for (const [index, amountCents] of amounts.entries()) {
    const client = await pro.api.clients.create.mutate({ name: `Cliente ${index + 1}`, phone: newPhone() });
    charges.push(await pro.api.charges.create.mutate({ clientId: client.id, month, amountCents }));
  }
  return charges;
}

/** Waits until the copies for offline use are in the device's storage. */
export function untilSaved() {
  return waitFor(
    async () => {
      const keys = await AsyncStorage.getAllKeys();
      expect(keys).toEqual(
        expect.arrayContaining(['cache:screens', 'cache:saved.agenda', 'cache:saved.charges']),
      );
    },
    { timeout: 30_000 },
  );
}
