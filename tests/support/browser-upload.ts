import { press } from './browser';

/** Answers the file dialog that the upload screen's "Arquivo" opens. */
export async function chooseFile(page, buffer, name = 'comprovante.png') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, /^Arquivo$/)]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** From the upload screen, through the preview, until the screen closes. */
export async function sendFile(page, buffer, button = 'Enviar comprovante') {
  await chooseFile(page, buffer);
  await page.getByText('Trocar por outro').waitFor();
  await press(page, button);
  await page.waitForURL((url) => url.pathname !== '/send-receipt');
}
