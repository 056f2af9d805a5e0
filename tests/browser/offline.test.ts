import { expect, test } from 'vitest';
import { issueCharge } from '../support/billing';
import {
  accessibilityFindings,
  describeInBrowser,
  press,
  screenshot,
  see,
  untilReadyForOffline,
} from '../support/browser';
import { scheduleFixture } from '../support/schedule';

const BANNER = 'Sem conexão. Mostrando dados salvos.';
const NOTE = 'Anotação deste atendimento';

async function cutNetwork(page) {
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await see(page, BANNER);
}

describeInBrowser('offline', (world) => {
  test('a week offline, a reload opens days and charges never seen, and keeps the queue', async () => {
    const { pro, book, change, agenda } = await scheduleFixture(world);
    const earlier = await change(await book('2027-01-05 10:00'), 'done');
    await pro.api.appointments.setNote.mutate({ id: earlier.id, note: 'Parou nos verbos' });
    await book('2027-01-13 10:00');
    const charge = await issueCharge(pro, { name: 'Bruno Reis' });
    const page = await world.open('/today', { as: pro });
    await cutNetwork(page);
    const [worker] = page.context().serviceWorkers();
    await expect(worker.evaluate(() => fetch('/health'))).rejects.toThrow('Failed to fetch');

    await world.setTime('2027-01-13T11:00:00Z');
    await page.reload();
    await press(page, /10:00 – 11:00/);
    await see(page, 'Parou nos verbos');
    await press(page, 'Confirmar');
    await see(page, '1 alteração aguarda envio.');
    await screenshot(page, 'offline-appointment');
    expect(await accessibilityFindings(page)).toEqual([]);

    await page.goto('/billing');
    await see(page, 'Bruno Reis');
    await see(page, '1 alteração aguarda envio.');
    await screenshot(page, 'offline-billing');
    await page.goto(`/charge/${charge.id}`);
    await see(page, 'Bruno Reis');

    await page.context().setOffline(false);
    await expect
      .poll(async () => (await agenda()).map(({ status }) => status))
      .toEqual(['done', 'confirmed']);
  });

  test('two tabs keep each other’s changes', async () => {
    const { pro, book, agenda } = await scheduleFixture(world);
    const [first, second] = [await book('2027-01-06 10:00'), await book('2027-01-06 14:00')];
    const one = await world.open(`/appointment/${first.id}`, { as: pro });
    const other = await one.context().newPage();
    await other.goto(`/appointment/${second.id}`);
    await see(other, 'Confirmar');
    await cutNetwork(one);

    await Promise.all([press(one, 'Confirmar'), press(other, 'Confirmar')]);
    await Promise.all([one, other].map((tab) => see(tab, '2 alterações aguardam envio.')));
    await one.close();
    await other.context().setOffline(false);
    await expect
      .poll(async () => (await agenda()).map(({ status }) => status))
      .toEqual(['confirmed', 'confirmed']);
  });

  test('refused changes stay in sight, a note with its text, until they are dismissed', async () => {
    const { pro, ana, book } = await scheduleFixture(world);
    const page = await world.open(`/appointment/${(await book('2027-01-06 10:00')).id}`, {
      as: pro,
      colorScheme: 'dark',
    });
    await cutNetwork(page);
    await page.getByLabel(NOTE).fill('Trouxe a redação; falta revisar a conclusão.');
    await see(page, 'Salva neste aparelho');
    await press(page, 'Confirmar');
    await see(page, '2 alterações aguardam envio.');
    await pro.api.clients.delete.mutate({ id: ana.id });

    await page.context().setOffline(false);
    await see(page, '2 alterações não foram aplicadas');
    await page.goto('/today');
    await press(page, /2 alterações não foram aplicadas/);
    await see(page, 'falta revisar a conclusão');
    await screenshot(page, 'offline-refused');
    expect(await accessibilityFindings(page)).toEqual([]);
    await press(page, 'Entendi');
    await press(page, 'Descartar esta anotação');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    expect(await page.getByText(/não fo(i|ram) aplicada/).count()).toBe(0);
  });

  test('with a network and no server, the banner shows and sign-out warns of unsent changes', async () => {
    const { pro, book } = await scheduleFixture(world);
    await book('2027-01-06 10:00');
    const page = await world.open('/today', { as: pro });
    await untilReadyForOffline(page);
    await page.route(/\/(trpc|health|auth|live)/, (route) => route.abort());

    await press(page, /10:00 – 11:00/);
    await see(page, BANNER);
    await press(page, 'Confirmar');
    await see(page, '1 alteração aguarda envio.');
    await page.goto('/settings');
    await press(page, /^Sair/);
    await see(page, 'Há 1 alteração ainda não enviada');
    await press(page, 'Sair mesmo assim');
    await page.waitForURL('**/sign-in');
    await expect
      .poll(() =>
        page.evaluate(() => Object.keys(localStorage).filter((key) => /^(cache|outbox|sign-in)/.test(key))),
      )
      .toEqual([]);
  });

  test("a client's debts open offline though the tab was never visited", async () => {
    const { pro, ana } = await scheduleFixture(world);
    await issueCharge(pro, { clientId: ana.id, amountCents: 12_345 });
    await ana.api.messages.read.mutate({});
    const page = await world.open('/sessions', { as: ana });
    await cutNetwork(page);
    await page.getByText('O que devo').click();
    await see(page, /123,45/);
  });
});
