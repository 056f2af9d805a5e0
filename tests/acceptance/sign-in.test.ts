import { expect, test } from 'vitest';
import { signIns } from '@/drizzle/schema';
import { issueCharge } from '../support/billing';
import { describeInBrowser, newPhone, press, see } from '../support/browser';

describeInBrowser('signing in', (world) => {
  test('check 1: a new number gets the name prompt, then an empty client view with the mode switch', async () => {
    const page = await world.open('/');
    await world.signInByCode(page, '(11) 98765-4321');
    await page.getByLabel('Seu nome').fill('Ana Lima');
    await press(page, 'Continuar');
    await page.getByRole('heading', { name: 'Minhas aulas' }).waitFor();
    await see(page, /Nenhuma aula/);
    expect(await page.getByRole('radio', { name: 'Sou cliente' }).isChecked()).toBe(true);

    await page.getByRole('radio', { name: 'Meu negócio' }).click();
    await page.getByLabel('Nome do negócio').fill('Estúdio da Ana');
    await press(page, 'Criar meu negócio');
    await page.getByRole('heading', { name: 'Cobranças' }).waitFor();

    await page.goto(world.url);
    await page.getByRole('heading', { name: 'Hoje' }).waitFor();
    await page.getByRole('radio', { name: 'Sou cliente' }).click();
    await page.getByRole('heading', { name: 'Minhas aulas' }).waitFor();
    await page.goto(world.url);
    await page.getByRole('heading', { name: 'Minhas aulas' }).waitFor();
  });

  test('check 2: three wrong codes each show an error and create no session', async () => {
    const page = await world.open('/');
    const before = await world.db.select().from(signIns);
    await page.getByLabel('Celular com DDD').fill(newPhone());
    await press(page, 'Receber código');
    await see(page, 'Digite o código');
    const code = /\d{6}/.exec(world.texts.at(-1).text)[0];

    const errors = new Set();
    for (let attempt = 1; attempt <= 3; attempt++) {
      await page.getByLabel('Código de 6 dígitos').fill(code === '000000' ? '111111' : '000000');
      await expect.poll(async () => errors.add(await page.getByRole('alert').innerText()).size).toBe(attempt);
    }
    expect(await world.db.select().from(signIns)).toHaveLength(before.length);
  });

  test('a link to a charge opens it after sign-in', async () => {
    const phone = newPhone();
    const { id } = await issueCharge(await world.professional(), { phone });
    const page = await world.open(`/charge/${id}`);
    await world.signInByCode(page, phone);
    await page.getByLabel('Seu nome').fill('Ana Lima');
    await press(page, 'Continuar');
    await page.waitForURL(`**/charge/${id}`);
    await see(page, 'Estúdio Exemplo');
  });
});
