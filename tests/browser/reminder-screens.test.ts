import { expect, test } from 'vitest';
import { issueCharge } from '../support/billing';
import { accessibilityFindings, describeInBrowser, press, screenshot, see } from '../support/browser';

const LONG_NAME = 'Maria Aparecida dos Santos Albuquerque de Oliveira';

async function inspect(page, name) {
  await screenshot(page, name);
  expect(await accessibilityFindings(page)).toEqual([]);
}

describeInBrowser(
  'reminder screens',
  (world) => {
    test('a reminder sent by hand reaches the inbox, and the professional sees it read and pauses the rest', async () => {
      const [pro, client] = [await world.professional(), await world.signIn()];
      const charge = await issueCharge(pro, { phone: client.user.phone });
      const page = await world.open(`/charge/${charge.id}`, { as: pro });
      await see(page, 'Próximo lembrete em 12/01');
      await press(page, 'Lembrar agora');
      await see(page, 'Enviado por você');

      const theirs = await world.open('/sessions', { as: client, colorScheme: 'dark' });
      await theirs.getByRole('alert').filter({ hasText: 'Lembrete de Estúdio Exemplo' }).waitFor();
      await screenshot(theirs, 'reminder-toast');
      await press(theirs, 'Avisos, 2 não lidos');
      await see(theirs, 'Novo', { exact: true });
      await inspect(theirs, 'inbox');
      await press(theirs, /Lembrete de Estúdio Exemplo/);
      await theirs.waitForURL(`**/charge/${charge.id}`);

      await see(page, 'Lido', { exact: true });
      await press(page, 'Pausar');
      await page.getByRole('textbox', { name: 'Pausar até' }).fill('20/01/2027');
      await press(page, 'Pausar lembretes');
      await see(page, 'Pausados até 20/01');
      await page.getByText('Enviado por você').scrollIntoViewIfNeeded();
      await inspect(page, 'charge-reminders');
      await press(page, 'Retomar');
      await see(page, 'Próximo lembrete em 12/01');
    });

    test('a message for the other side switches the mode', async () => {
      const [pro, both] = [await world.professional(), await world.professional()];
      const charge = await issueCharge(pro, { phone: both.user.phone });
      const page = await world.open('/today', { as: both });
      await press(page, 'Abrir');
      await page.waitForURL(`**/charge/${charge.id}`);
      await press(page, 'Voltar');
      await page.waitForURL('**/sessions');
    });

    test('a late client with no app is listed, with a ready WhatsApp message', async () => {
      const pro = await world.professional();
      const charge = await issueCharge(pro, {
        name: LONG_NAME,
        phone: '11987654321',
        amountCents: 12_345_678,
        dueDate: '2027-01-02',
      });
      const page = await world.open('/follow-up', { as: pro, viewport: { width: 320, height: 640 } });
      await see(page, 'Sem app');
      await inspect(page, 'follow-up');

      await page.evaluate(() => void (window.open = (url) => void (window.opened = String(url))));
      await press(page, `Enviar pelo WhatsApp a ${LONG_NAME}`);
      const link = new URL(await (await page.waitForFunction(() => window.opened)).jsonValue());
      expect(link.origin + link.pathname).toBe('https://wa.me/5511987654321');
      for (const part of [
        LONG_NAME,
        '123.456,78',
        '02/01',
        'pix@example.com',
        `${world.url}/charge/${charge.id}`,
      ])
        expect(link.searchParams.get('text')).toContain(part);
      await see(page, 'Conversa aberta');
    });

    test('the settings show the resulting dates and save', async () => {
      const pro = await world.professional();
      const page = await world.open('/reminder-settings', { as: pro });
      await page.getByLabel('Dias após o vencimento').fill('5');
      await see(page, 'Vencendo em 10/01, os lembretes saem em 15/01, 18/01 e 21/01.');
      await press(page, /Enviar também por SMS/, 'switch');
      await inspect(page, 'reminder-settings');
      await press(page, 'Salvar');
      await page.waitForURL('**/settings');
      expect((await pro.api.account.me.query()).business).toMatchObject({
        reminderDaysAfterDue: 5,
        smsReminders: true,
      });
    });
  },
  { smsGateway: true },
);
