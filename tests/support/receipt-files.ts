import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

let made = 0;

/** A plain picture to draw on or encode. No two have the same colour, so no two are the same file. */
export function picture({ width = 360, height = 640 } = {}) {
  const shade = ++made * 8;
  const background = { r: 255 - (shade % 128), g: 255 - ((8 * Math.floor(shade / 128)) % 128), b: 240 };
  return sharp({ create: { width, height, channels: 3, background } });
}

export const pngFile = (size) => picture(size).png().toBuffer();

export const jpegFile = (size) => picture(size).jpeg().toBuffer();

/** The lines of a made-up Pix receipt. */
export function receiptLines({
  amount = '200,00',
  day = '06/01/2027',
  endToEndId = 'E12345678202701061200aB3dE5gH7jK',
  title = 'Comprovante de transferência Pix',
} = {}) {
  return [
    title,
    `Valor: R$ ${amount}`,
    `Data: ${day}`,
    'Para: Estúdio Exemplo',
    'ID da transação',
    endToEndId,
  ];
}

/** A PDF with real text: one list of lines a page. */
export async function pdfFile(...pages) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const lines of pages.length > 0 ? pages : [receiptLines()]) {
    const page = document.addPage([420, 595]);
    lines.forEach((line, index) => page.drawText(line, { x: 40, y: 540 - index * 28, size: 14, font }));
  }
  return Buffer.from(await document.save());
}
