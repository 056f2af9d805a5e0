import { expect, test } from 'vitest';
import { issueCharge } from '../support/billing';
import { describeInBrowser, see } from '../support/browser';

/** Runs in the page: the words that are split across lines or end past the screen's edge. */
function damagedWords() {
  const damaged = [];
  const texts = document.createTreeWalker(document.querySelector('[role=main]'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/[^ \n-]+/g)) {
      const range = document.createRange();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.some(({ top, right }) => top !== boxes[0].top || right > innerWidth)) damaged.push(word);
    }
  }
  return damaged;
}

describeInBrowser('200% text on a narrow phone', (world) => {
  test('the mode switch, titles and a six-figure amount stay whole', async () => {
    const pro = await world.professional();
    const { id } = await issueCharge(pro, { amountCents: 12_345_678 });
    const page = await world.open('/', { as: pro, viewport: { width: 320, height: 640 } });
    for (const path of ['/clients', `/charge/${id}`, '/debtors']) {
      await page.goto(path);
      await see(page, /123\.456,78/);
      await page.addStyleTag({ content: 'html { font-size: 200% }' });
      await page.evaluate('document.fonts.ready');
      expect.soft(await page.evaluate(damagedWords), path).toEqual([]);
    }
  });
});
