import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { refreshAll } from '@/lib/api';
import { defineBackgroundSync } from '@/lib/device/background-task';
import { syncMessagesInBackground } from '@/lib/push/background-sync';
import { startDelivery } from '@/lib/push/delivery';
import { createLocalGateway } from '@/lib/push/local-gateway';
import { serverGateway } from '@/lib/push/server-gateway';
import { signOut } from '@/lib/session';
import { fakeBackend, forgetMemory, storeSignIn } from '../support/fake-backend';
import { launch } from '../support/fake-device';
import { network } from '../support/fake-network';
import { phone } from '../support/fake-notifications';
import {
  eventually,
  march,
  marchCharge,
  owingClient,
  remindersOf,
  runJobsAt,
  scheduledTimes,
  trayBodies,
  untilScheduled,
} from '../support/phone-reminders';

const backend = fakeBackend();
const { pngFile } = globalThis.requireOutsideJest('./receipt-files.ts');
const FROM_SERVER = expect.stringMatching(/R\$\s300,00/);
const FROM_PHONE = expect.stringMatching(/^Olá! Se ainda não pagou\D*$/);
let pro, client, charge, stopDelivery;

async function openApp(gateway = serverGateway) {
  await launch(client);
  stopDelivery = startDelivery(gateway, client.user.id);
}

function closeApp() {
  stopDelivery?.();
  forgetMemory();
}

/** The app learns of the charge on 1 March and is then closed. */
async function visit() {
  await openApp();
  await untilScheduled(12, 15, 18);
  closeApp();
}

/** As the system does it: a fresh process with no screen runs the defined task. */
function wakeInBackground() {
  forgetMemory();
  defineBackgroundSync(syncMessagesInBackground);
  return defineTask.mock.lastCall[1]();
}

const firstFate = async () =>
  (await pro.api.reminders.ofCharge.query({ chargeId: charge.id })).history[0].app;

beforeEach(async () => {
  ({ pro, client, charge } = await owingClient(backend));
  phone.permission = 'granted';
});
afterEach(closeApp);

describe("the phone's own reminders", () => {
  test('follow the due date at each sync', async () => {
    await openApp();
    await untilScheduled(12, 15, 18);
    await pro.api.charges.edit.mutate({ id: charge.id, dueDate: '2027-03-20' });
    await untilScheduled(22, 25, 28);
    await pro.api.reminders.pause.mutate({ chargeId: charge.id, until: '2027-03-23' });
    await untilScheduled(24, 27, 30);
  });

  test('are the soonest 50', async () => {
    const { issueCharge } = globalThis.requireOutsideJest('./billing.ts');
    // Due every ninth day, these fill 57 different days.
    for (let n = 1; n < 19; n++) {
      const dueDate = new Date(Date.UTC(2027, 2, 10 + 9 * n)).toISOString().slice(0, 10);
      await issueCharge(pro, {
        phone: client.user.phone,
        name: `Aluno ${n}`,
        month: dueDate.slice(0, 7),
        dueDate,
      });
    }
    await storeSignIn(client);
    await wakeInBackground();
    const first = Date.parse(march(12, '09:30'));
    expect(scheduledTimes()).toEqual(Array.from({ length: 50 }, (_, n) => first + n * 3 * 86_400_000));
  });

  test.each([
    ['an upload', async () => client.upload(charge.id, await pngFile())],
    ['a payment', () => pro.api.charges.markPaid.mutate({ id: charge.id })],
    ['signing out, even offline', () => (network.cut(), signOut())],
  ])('are cancelled by %s', async (_name, change) => {
    await openApp();
    await untilScheduled(12, 15, 18);
    await change();
    await untilScheduled();
  });

  test('leave out one whose time passes while they are being scheduled, which iOS would refuse', async () => {
    await storeSignIn(client);
    backend.setTime(Date.parse(march(12, '09:30')) - 9_000);
    phone.onSchedule = () => backend.setTime(march(12, '09:30'));
    expect(await wakeInBackground()).toBe(BackgroundTaskResult.Success);
    await untilScheduled(15, 18);
  });

  test('stay when a sync fails', async () => {
    await visit();
    network.cut();
    expect(await wakeInBackground()).toBe(BackgroundTaskResult.Failed);
    await untilScheduled(12, 15, 18);
  });

  test('begin once permission is given', async () => {
    phone.permission = 'undetermined';
    await openApp();
    await refreshAll();
    expect(scheduledTimes()).toEqual([]);
    phone.permission = 'granted';
    await refreshAll();
    await untilScheduled(12, 15, 18);
  });
});

describe('once, by whichever route comes first', () => {
  test("an open app shows the server's reminder and drops its own for that day", async () => {
    await openApp();
    await untilScheduled(12, 15, 18);
    await runJobsAt(backend, march(12));
    await eventually(async () => expect(await firstFate()).toBe('delivered'));
    await untilScheduled(15, 18);
    expect(trayBodies()).toEqual([FROM_SERVER]);
  });

  test("a closed app shows its own, and the server's then only goes to the inbox", async () => {
    await visit();
    await runJobsAt(backend, march(12), march(12, '09:30'));
    phone.fireDue();
    expect(await firstFate()).toBe('waiting');
    await openApp();
    await eventually(async () => expect(await firstFate()).toBe('delivered'));
    expect(trayBodies()).toEqual([FROM_PHONE]);
    expect(await remindersOf(client)).toMatchObject([{ readAt: null }]);
  });

  test("when the system is late with the phone's own, the server's replaces it", async () => {
    await visit();
    await runJobsAt(backend, march(12), march(12, '10:00'));
    await wakeInBackground();
    phone.fireDue();
    expect(trayBodies()).toEqual([FROM_SERVER]);
  });

  test('a lost acknowledgement shows nothing again', async () => {
    await visit();
    await runJobsAt(backend, march(12));
    network.intercept = (request, deliver) =>
      request.url.includes('acknowledge') ? Promise.reject(new Error('Lost')) : deliver();
    await wakeInBackground();
    expect(await firstFate()).toBe('waiting');
    network.intercept = undefined;
    await wakeInBackground();
    expect([await firstFate(), trayBodies()]).toEqual(['delivered', [FROM_SERVER]]);
  });

  test('queued at 09:00, receipt uploaded at 09:01, device connects at 09:02: nothing shown, and no schedule', async () => {
    await visit();
    await runJobsAt(backend, march(12));
    backend.setTime(march(12, '09:01'));
    await client.upload(charge.id, await pngFile());
    backend.setTime(march(12, '09:02'));
    await openApp();
    await untilScheduled();
    await syncMessagesInBackground();
    expect(phone.tray).toEqual([]);
  });
});

describe('the background task', () => {
  test('is registered for every 15 minutes, and delivers with no screen', async () => {
    await visit();
    await runJobsAt(backend, march(12));
    expect(await wakeInBackground()).toBe(BackgroundTaskResult.Success);
    expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
    expect([await firstFate(), trayBodies()]).toEqual(['delivered', [FROM_SERVER]]);
    await untilScheduled(15, 18);
  });

  test('does not call a message delivered when notifications are denied', async () => {
    await visit();
    phone.permission = 'denied';
    await runJobsAt(backend, march(12));
    await wakeInBackground();
    expect([await firstFate(), phone.tray]).toEqual(['waiting', []]);
  });

  test('calls nobody when signed out', async () => {
    expect(await wakeInBackground()).toBe(BackgroundTaskResult.Success);
    expect(network.requests).toEqual([]);
  });
});

test('what was sent while the network was down comes on reconnecting', async () => {
  await openApp();
  await untilScheduled(12, 15, 18);
  network.cut();
  await marchCharge(pro, client.user.phone, { name: 'Bia Lima' });
  expect(phone.tray).toEqual([]);
  network.restore();
  await eventually(() => expect(trayBodies()).toEqual([FROM_SERVER]));
});

test('the local gateway records one installation across launches, and its messages are shown', async () => {
  const gateway = createLocalGateway();
  for (const launches of [1, 2]) {
    closeApp();
    await openApp(gateway);
    await eventually(() => expect(gateway.registrations).toHaveLength(launches));
  }
  const [{ installationId }] = gateway.registrations;
  expect(gateway.registrations).toEqual(
    Array(2).fill({ userId: client.user.id, installationId, platform: Platform.OS }),
  );

  await gateway.emit({
    id: 'a',
    key: 'a',
    kind: 'chargeIssued',
    mode: 'client',
    chargeIds: [],
    title: 'Teste',
    body: 'Olá',
  });
  expect(trayBodies()).toEqual(['Olá']);
  await signOut();
  expect(phone.tray).toEqual([]);
});
