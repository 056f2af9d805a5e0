import { test } from 'vitest';
import { enroll } from '../support/billing';
import { describeInBrowser, press, see } from '../support/browser';
import { failEveryCall } from '../support/browser-tour-states';

describeInBrowser('a failing server', (world) => {
  test('a first launch offers a retry, and data that could not be refreshed says so', async () => {
    const pro = await world.professional();
    await enroll(pro);
    const page = await world.open('/health', { as: pro });
    await page.route(/\/trpc\//, failEveryCall);
    await page.goto('/clients');
    await see(page, 'Não foi possível carregar');
    await page.unrouteAll();
    await press(page, 'Tentar de novo');
    await see(page, 'Ana Lima');

    await page.waitForFunction(() => localStorage.getItem('cache:screens')?.includes('Ana Lima'));
    await page.route(/\/trpc\//, failEveryCall);
    await page.reload();
    await see(page, 'Os dados na tela podem ser antigos');
  });
});
