import { expect, test } from 'vitest';
import { enroll } from '../support/billing';
import { describeInBrowser, press, see } from '../support/browser';
import { field } from '../support/browser-forms';

const pathOf = (page) => new URL(page.url()).pathname;
const arrivesAt = (page, path) => expect.poll(() => pathOf(page)).toBe(path);
const focusedName = (page) => page.evaluate(() => document.activeElement.getAttribute('aria-label'));

describeInBrowser('the browser’s own controls', (world) => {
  test('Back and reload ask before typed text is lost, and staying keeps the address', async () => {
    const page = await world.open('/clients', { as: await world.professional() });
    await press(page, 'Adicionar cliente');
    await field(page, 'Nome').pressSequentially('Bia');
    expect(await page.title()).toBe('Novo cliente · Mês Certo');

    const asked = page.waitForEvent('dialog');
    await page.evaluate('setTimeout(() => location.reload())');
    await (await asked).dismiss();

    await page.goBack();
    await press(page, 'Continuar editando');
    await arrivesAt(page, '/client-form');
    expect(await field(page, 'Nome').inputValue()).toBe('Bia');

    await page.goBack();
    await press(page, 'Descartar');
    await see(page, 'Nenhum cliente ainda');
    expect([pathOf(page), await page.title()]).toEqual(['/clients', 'Clientes · Mês Certo']);
  });

  test('Back takes a question away with its screen, and works after a reload', async () => {
    const pro = await world.professional();
    const { client } = await enroll(pro);
    const page = await world.open('/today', { as: pro });
    await press(page, 'Clientes', 'tab');
    await press(page, /Ana Lima/);
    await press(page, 'Mais opções');
    await press(page, 'Excluir');
    await see(page, 'Excluir Ana Lima?');
    await page.goBack();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });

    await page.goForward();
    await arrivesAt(page, `/client/${client.id}`);
    await page.reload();
    await see(page, 'Matrículas');
    await page.goBack();
    await page.getByRole('searchbox').waitFor();
    await page.goBack();
    await page.getByRole('heading', { name: 'Hoje' }).waitFor();
  });

  test('the keyboard enters a sheet, stays in it, chooses with Space and returns to the field', async () => {
    const page = await world.open('/business-settings/pix-form', { as: await world.professional() });
    await page.getByRole('button', { name: 'Tipo de chave: CPF' }).press('Enter');
    await expect.poll(() => focusedName(page)).toBe('Fechar');
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Space');
    await expect.poll(() => focusedName(page)).toBe('Tipo de chave: Aleatória');

    await page.keyboard.press('Enter');
    await page.getByRole('dialog').waitFor();
    await page.mouse.click(20, 20);
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  });
});
