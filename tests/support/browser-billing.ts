import { press, see } from './browser';

/** Text as the app writes it, where "R$" never parts from its digits. */
export const money = (text) => text.replaceAll('R$ ', 'R$\u00a0');

export const amountField = (page, name) => page.getByRole('textbox', { name: `Valor de ${name}` });

/** From Cobranças to the loaded preview. */
export async function openPreview(page) {
  await press(page, /Cobrar todos/);
  await page.getByRole('heading', { name: /^Cobrar / }).waitFor();
}

export async function issueAndSee(page, report) {
  await press(page, 'Emitir cobranças');
  await see(page, report);
  await page.getByRole('heading', { name: 'Cobranças', exact: true }).waitFor();
}

/** A month's charges on the server, as `[client, cents, ...the other fields asked for]` by name. */
export async function chargesIn(pro, month, ...fields) {
  const { items } = await pro.api.charges.month.query({ month });
  return items
    .map((charge) => [charge.client.name, charge.amountCents, ...fields.map((field) => charge[field])])
    .sort();
}
