import { expect, test } from 'vitest';
import { issueCharge } from '../support/billing';
import { describeInBrowser, see } from '../support/browser';
import { damagedWords, setTextSize } from '../support/browser-layout';

describeInBrowser('200% text on a narrow phone', (world) => {
  test('the mode switch, titles and a six-figure amount stay whole', async () => {
    const pro = await world.professional();
    const { id } = await issueCharge(pro, { amountCents: 12_345_678 });
    const page = await world.open('/', { as: pro, viewport: { width: 320, height: 640 } });
    for (const path of ['/clients', `/charge/${id}`, '/debtors']) {
      await page.goto(path);
      await see(page, /123\.456,78/);
      await setTextSize(page, 200);
      expect.soft(await damagedWords(page), path).toEqual([]);
    }
  });
});
