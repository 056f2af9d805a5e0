/** Runs in the page: the words in sight that are split across lines, or that end past the screen's edge. */
function findDamagedWords() {
  const damaged = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const isCutOnPurpose = (element) =>
    element !== null &&
    (getComputedStyle(element).textOverflow === 'ellipsis' ||
      getComputedStyle(element).overflowX === 'auto' ||
      isCutOnPurpose(element.parentElement));
  while (texts.nextNode()) {
    const { data, parentElement } = texts.currentNode;
    for (const { 0: word, index } of data.matchAll(/[^ \n/-]+/g)) {
      const range = document.createRange();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const boxes = [...range.getClientRects()];
      // A Pix code, or a very long word in large text, has to break somewhere.
      const couldFit = boxes.reduce((sum, { width }) => sum + width, 0) < Math.min(innerWidth, 320) * 0.72;
      const split = couldFit && boxes.some(({ top }) => top !== boxes[0].top);
      const outside = boxes.some(({ left, right }) => left < 0 || right > innerWidth);
      if (split || (outside && !isCutOnPurpose(parentElement))) damaged.push(word);
    }
  }
  return [...new Set(damaged)];
}

export const damagedWords = (page) => page.evaluate(findDamagedWords);

/** As a browser's font size setting does. */
export async function setTextSize(page, percent) {
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), `${percent}%`);
  await page.evaluate('document.fonts.ready');
  await page.evaluate('new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)))');
}
