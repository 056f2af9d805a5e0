import { expect, test } from 'vitest';
import { describeInBrowser, press, see, untilReadyForOffline } from '../support/browser';
import { scheduleFixture } from '../support/schedule';

describeInBrowser('offline', (world) => {
  test('check 12: offline, a confirmation shows with a pending icon and syncs after reconnecting', async () => {
    const { pro, book, agenda } = await scheduleFixture(world);
    await book('2027-01-06 10:00');
    const page = await world.open('/today', { as: pro });
    const pending = page.getByRole('img', { name: 'Aguardando envio' }).last();
    await untilReadyForOffline(page);

    await page.context().setOffline(true);
    await see(page, 'Sem conexão. Mostrando dados salvos.');
    await press(page, /10:00 – 11:00/);
    await press(page, 'Confirmar');
    await see(page, 'Confirmado');
    await pending.waitFor();
    expect((await agenda())[0].status).toBe('scheduled');

    await page.context().setOffline(false);
    await pending.waitFor({ state: 'hidden' });
    expect((await agenda())[0].status).toBe('confirmed');
    await see(page, 'Confirmado');
    expect(await page.getByText('Sem conexão').count()).toBe(0);
  });
});
