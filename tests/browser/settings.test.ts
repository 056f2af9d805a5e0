import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { refusal } from '../support/api-user';
import { describeInBrowser, press, screenshot, see } from '../support/browser';
import { field, refusedField } from '../support/browser-forms';
import { billedClient } from '../support/people';

describeInBrowser('settings', (world) => {
  test('every form names its bad field, keeps the rest, and saves', async () => {
    const pro = await world.professional();
    const page = await world.open('/settings', { as: pro });

    await press(page, /Marina Exemplo/);
    await field(page, 'Seu nome').fill(' ');
    expect(await refusedField(page, 'Preencha este campo')).toBe('Seu nome');
    await field(page, 'Seu nome').fill('Marina Souza');
    await press(page, 'Salvar');

    await press(page, /Dados do negócio/);
    await field(page, 'Nome do negócio').fill('Ateliê');
    await press(page, /Fuso horário/);
    await press(page, /Manaus/, 'radio');
    await field(page, 'Duração padrão').fill('1h');
    expect(await refusedField(page, 'de 15 a 480')).toBe('Duração padrão (minutos)');
    await field(page, 'Duração padrão').fill('50');
    await press(page, 'Salvar');

    await press(page, /Chave Pix/);
    await field(page, 'Chave').fill('(11) 98765-4321');
    await field(page, 'Cidade').fill('São Paulo');
    expect(await refusedField(page, /CPF.+/)).toBe('Chave');
    await screenshot(page, 'pix-form');
    await press(page, /Tipo de chave/);
    await press(page, /Celular|Telefone/, 'radio');
    await press(page, 'Salvar');

    await press(page, /Horários de atendimento/);
    for (const day of ['Terça', 'Quarta', 'Quinta', 'Sexta']) await press(page, day, 'switch');
    await field(page, 'fim do 1º').fill('12h');
    await press(page, 'Adicionar período');
    await field(page, 'início do 2º').fill('14');
    await field(page, 'fim do 2º').fill('6');
    expect(await refusedField(page, 'O fim precisa ser depois')).toBe('Segunda-feira, fim do 2º período');
    await screenshot(page, 'hours-form');
    await field(page, 'fim do 2º').fill('1830');
    await press(page, 'Salvar');

    await press(page, /Vencimento e cancelamento/);
    await field(page, 'Prazo para cancelar').fill('24');
    await field(page, 'Dia de vencimento').fill('32');
    expect(await refusedField(page, 'de 1 a 31')).toBe('Dia de vencimento');
    await field(page, 'Dia de vencimento').fill('5');
    await press(page, 'Salvar');
    await see(page, 'Vence dia 5 · cancela até 24 h antes');

    expect(await pro.api.account.me.query()).toMatchObject({
      user: { name: 'Marina Souza' },
      business: {
        name: 'Ateliê',
        defaultDurationMin: 50,
        timeZone: 'America/Manaus',
        pix: { keyType: 'phone', key: '+5511987654321', name: 'Marina Souza', city: 'São Paulo' },
        workingHours: [
          { weekday: 1, start: '08:00', end: '12:00' },
          { weekday: 1, start: '14:00', end: '18:30' },
        ],
      },
    });
  });

  test('a save with no connection says so and keeps what was typed', async () => {
    const page = await world.open('/business-settings/rules-form', { as: await world.professional() });
    await field(page, 'Dia de vencimento').fill('20');
    await page.route('**/trpc/business.update*', (route) => route.abort());
    await press(page, 'Salvar');
    await page.getByRole('alert').filter({ hasText: 'Sem conexão' }).first().waitFor();
    await page.unrouteAll();
    await press(page, 'Salvar');
    await see(page, 'Vence dia 20');
  });

  test('deleting the account says what will go, offers the export, and ends at sign-in', async () => {
    const pro = await world.professional();
    await billedClient(world, pro);
    const page = await world.open('/settings', { as: pro });
    await press(page, 'Excluir conta');
    await see(page, /Você ainda tem R\$\s200,00 a receber/);
    await screenshot(page, 'delete-account');

    const [download] = await Promise.all([page.waitForEvent('download'), press(page, /Exportar meus dados/)]);
    expect(download.suggestedFilename()).toBe('mes-certo-2027-01-06.zip');
    const files = unzipSync(await readFile(await download.path()));
    expect(JSON.parse(strFromU8(files['negocio/clientes.json']))).toMatchObject([{ name: 'Ana Lima' }]);

    await press(page, 'Excluir minha conta');
    await see(page, 'Excluir a conta de');
    await press(page, 'Excluir minha conta');
    await see(page, 'Entre com seu celular');
    expect(await refusal(pro.api.account.me.query())).toMatchObject({ status: 401 });
  });
});
