import { randomBytes } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { jpegFile, lockedPdf, pdfFile, picture, pngFile } from '@/tests/support/receipt-files';
import { WorkerOverrun, WorkerProcess } from '../worker/worker-process';
import { inspectFile } from './inspect';

const stop = new AbortController();
const worker = new WorkerProcess(stop.signal);
afterAll(() => stop.abort());

const stored = async (file) => sharp((await inspectFile(worker, await file)).content);
const verdict = async (file, inspector = worker) =>
  inspectFile(inspector, await file).then(
    ({ mimeType }) => mimeType,
    ({ code, details }) => `${code} ${details?.reason}`,
  );
const noise = () => sharp(randomBytes(400 * 400 * 3), { raw: { width: 400, height: 400, channels: 3 } });

describe('images', () => {
  test('a sideways photo is stored upright, within 1600 px and without its tags', async () => {
    const photo = picture({ width: 1800, height: 1200 })
      .withExif({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 0/1' } })
      .withMetadata({ orientation: 6 });
    const { width, height, exif, orientation } = await (await stored(photo.jpeg().toBuffer())).metadata();
    expect({ width, height, exif, orientation }).toEqual({ width: 1067, height: 1600 });
  });

  test('a photo too large for the server process is shrunk in the worker', async () => {
    const image = await stored(jpegFile({ width: 6000, height: 4000 }));
    expect(await image.metadata()).toMatchObject({ width: 1600, height: 1067, format: 'jpeg' });
  });

  test.each([
    ['CMYK', (image) => image.toColourspace('cmyk').jpeg()],
    ['progressive', (image) => image.jpeg({ progressive: true })],
    ['16-bit', (image) => image.toColourspace('rgb16').png()],
    ['palette', (image) => image.png({ palette: true })],
    ['interlaced', (image) => image.png({ progressive: true })],
    ['grey with alpha', (image) => image.toColourspace('b-w').ensureAlpha().png()],
  ])('%s keeps its size and its shade, in plain RGB', async (_, encode) => {
    const grey = sharp({ create: { width: 40, height: 30, channels: 3, background: '#808080' } });
    const image = await stored(encode(grey).toBuffer());
    expect(await image.metadata()).toMatchObject({ width: 40, height: 30, channels: 3, depth: 'uchar' });
    expect(Math.abs((await image.stats()).channels[1].mean - 128)).toBeLessThan(20);
  });

  test.each(['black', 'white'])('%s ink on a transparent page stays visible', async (ink) => {
    const svg = `<svg width="60" height="60"><rect x="20" y="20" width="20" height="20" fill="${ink}"/></svg>`;
    const { isOpaque, channels } = await (await stored(sharp(Buffer.from(svg)).png().toBuffer())).stats();
    expect(isOpaque).toBe(true);
    expect(channels[0].max - channels[0].min).toBeGreaterThan(200);
  });

  test('more than 100 megapixels is refused from the header', async () => {
    const file = await pngFile();
    file.writeUInt32BE(10_001, 16);
    file.writeUInt32BE(10_000, 20);
    file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
    expect(await verdict(file)).toBe('PAYLOAD_TOO_LARGE tooManyPixels');
  });
});

test.each([
  ['JPEG', () => noise().jpeg().toBuffer()],
  ['progressive JPEG', () => noise().jpeg({ progressive: true }).toBuffer()],
  ['PNG', () => noise().png().toBuffer()],
  ['interlaced PNG', () => noise().png({ progressive: true }).toBuffer()],
  ['PDF', () => pdfFile()],
])('a %s is refused wherever it is cut off', async (_, make) => {
  const file = await make();
  for (const length of [8, 40, file.length * 0.3, file.length * 0.9, file.length - 100]) {
    expect(await verdict(file.subarray(0, length)), `${length} bytes`).toBe('BAD_REQUEST broken');
  }
});

test('other formats are refused by name, and an empty file as empty', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await expect(inspectFile(worker, heic)).rejects.toThrow(/HEIC/);
  expect(await verdict(picture().webp().toBuffer())).toBe('UNSUPPORTED_MEDIA_TYPE format');
  expect(await verdict(Buffer.from('<html>%PDF-1.4</html>'))).toBe('UNSUPPORTED_MEDIA_TYPE format');
  expect(await verdict(Buffer.alloc(0))).toBe('BAD_REQUEST empty');
});

describe('PDFs', () => {
  test('one is stored byte for byte, padding included', async () => {
    const file = Buffer.concat([Buffer.from('\r\n'), await pdfFile(['um'], ['dois']), Buffer.alloc(4_000)]);
    expect(await inspectFile(worker, file)).toEqual({ mimeType: 'application/pdf', content: file });
  });

  test('a password to open is refused, and an owner password is not', async () => {
    expect(await verdict(lockedPdf('12345'))).toBe('BAD_REQUEST password');
    expect(await verdict(lockedPdf(''))).toBe('application/pdf');
  });

  test('the right markers around nothing, or a cut after an earlier end marker, are broken', async () => {
    expect(await verdict(Buffer.from('%PDF-1.7\nnada\n%%EOF'))).toBe('BAD_REQUEST broken');
    expect(await verdict(Buffer.concat([await pdfFile(), Buffer.from('\n12 0 obj\n<<')]))).toBe(
      'BAD_REQUEST broken',
    );
  });

  test('one that inflates past the memory limit is refused, and the next one opens', async () => {
    const document = await PDFDocument.create();
    const stream = document.context.stream(deflateSync(Buffer.alloc(400 * 2 ** 20, ' '), { level: 1 }), {
      Filter: 'FlateDecode',
    });
    document.addPage().node.set(PDFName.of('Contents'), document.context.register(stream));
    const small = new WorkerProcess(stop.signal, { memoryBytes: 350 * 2 ** 20 });
    expect(await verdict(Buffer.from(await document.save()), small)).toBe('PAYLOAD_TOO_LARGE tooHeavy');
    expect(await verdict(pdfFile(), small)).toBe('application/pdf');
  });
});

test('the worker is ended at its time limit, and again when idle', async () => {
  const brief = new WorkerProcess(stop.signal, { idleMs: 50 });
  const file = await pdfFile();
  await expect(brief.run('findPdfProblem', [file], 1)).rejects.toBeInstanceOf(WorkerOverrun);
  expect(await brief.run('findPdfProblem', [file], 60_000)).toBeNull();
  const { pid } = brief;
  await vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow('ESRCH'), 30_000);
});
