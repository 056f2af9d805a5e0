import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { Fragment } from './layout';

const DATA_PACKAGE = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/por'));

const LAYOUTS = { block: PSM.SINGLE_BLOCK, sparse: PSM.SPARSE_TEXT, line: PSM.SINGLE_LINE };

let engine: Promise<Worker> | undefined;

/** The words of an image. The engine stays loaded until the worker process ends. */
export async function recogniseWords(image: Buffer, layout: keyof typeof LAYOUTS): Promise<Fragment[]> {
  // Without `langPath` it downloads the data, and without `cacheMethod` it writes a copy to the working folder.
  const tesseract = await (engine ??= createWorker('por', OEM.LSTM_ONLY, {
    langPath: join(DATA_PACKAGE, '4.0.0_best_int'),
    cacheMethod: 'none',
  }));
  await tesseract.setParameters({
    tessedit_pageseg_mode: LAYOUTS[layout],
    user_defined_dpi: '300',
  });
  const { data } = await tesseract.recognize(image, {}, { text: false, blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words)
    .map(({ text, bbox }) => ({
      text: `${text} `,
      left: bbox.x0,
      right: bbox.x1,
      top: bbox.y0,
      bottom: bbox.y1,
    }));
}
