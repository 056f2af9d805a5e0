import { press, see } from './browser';

export const field = (page, name) => page.getByRole('textbox', { name });

/** Saves, waits for this message, and gives the label of the one field marked as wrong. */
export async function refusedField(page, message) {
  await press(page, 'Salvar');
  await see(page, message);
  return page.locator('[aria-invalid="true"]').getAttribute('aria-label');
}
