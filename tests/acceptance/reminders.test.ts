import { expect, test } from 'vitest';
import { describeInBrowser, press, see } from '../support/browser';
import { march, owingClient, remindersOf, runJobsAt } from '../support/reminders';

describeInBrowser('reminders', (world) => {
  test('check 7: at due date + 2 days the job sends the linked client one push and sets lastReminderAt', async () => {
    const { pro, client, charge } = await owingClient(world);
    const lastReminderAt = async () => (await pro.api.charges.get.query({ id: charge.id })).lastReminderAt;
    await runJobsAt(world, march(11));
    const page = await world.open('/owed', { as: client });
    await see(page, /R\$\s300,00/);
    expect(await lastReminderAt()).toBeNull();

    await runJobsAt(world, march(12), march(12));
    await page.getByRole('alert').getByText('Lembrete de Estúdio Exemplo').waitFor();
    await see(page, /tem R\$\s300,00 em aberto/);
    await press(page, /^Abrir$/);
    await page.waitForURL(`/charge/${charge.id}`);

    await runJobsAt(world, march(12, '15:00'));
    expect(await remindersOf(client)).toMatchObject([{ chargeIds: [charge.id] }]);
    expect(await lastReminderAt()).toBe(new Date(march(12)).toISOString());
  });
});
