import { safeFileName } from './file-name';
import type { HtmlDocument } from './share-types';

/** Opens the print dialog, which offers "Save as PDF". On the web expo-print would print the app itself. */
export async function sharePdf({ html, fileName }: HtmlDocument): Promise<void> {
  const frame = document.createElement('iframe');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', border: '0' });
  // An inline document inherits the app's content policy, so no script in it can run.
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Browsers name the saved file after the page's title.
  const appTitle = document.title;
  document.title = safeFileName(fileName).replace(/\.pdf$/, '');
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = appTitle;
    setTimeout(() => frame.remove());
  });
  frame.contentWindow?.print();
}
