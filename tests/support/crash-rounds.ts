import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { addMonths } from '@shared/domain/calendar';
import { enroll } from './billing';
import { pngFile } from './receipt-files';
import { startServerProcess } from './server-process';

const CLIENTS = 30;

/** Bills a month, uploads two receipts and approves them, again and again, noting each acknowledgement. */
async function work(pro, books, file) {
  for (;;) {
    const month = addMonths('2030-01', books.months.length);
    books.months.push(month);
    const bulk = await pro.bulk({ month });
    assert.equal(bulk.status, 200);
    books.issued.add(month);
    for (const { id } of bulk.body.created.slice(0, 2)) {
      const upload = await pro.upload(id, file);
      assert.equal(upload.status, 200);
      books.receipts.set(id, upload.body.fileUrl);
      await pro.api.charges.markPaid.mutate({ id, receiptId: upload.body.id });
      books.paid.add(id);
    }
  }
}

export async function verifyBooks(pro, books) {
  for (const month of books.months) {
    const { counts, billedCents, items } = await pro.api.charges.month.query({ month });
    assert.ok(
      counts.all === CLIENTS || (counts.all === 0 && !books.issued.has(month)),
      `${month} is half issued or lost`,
    );
    assert.equal(billedCents, counts.all * 30_000);
    for (const charge of items) {
      assert.equal(charge.status === 'underReview', charge.pendingReceipt !== null);
      if (books.paid.has(charge.id)) assert.equal(charge.status, 'paid');
      if (books.receipts.has(charge.id))
        assert.equal((await pro.http('GET', books.receipts.get(charge.id))).status, 200);
    }
  }
}

export async function openBooks(server) {
  const pro = await server.professional();
  for (let index = 0; index < CLIENTS; index++) await enroll(pro, { startDate: '2030-01-01' });
  const books = { months: [], issued: new Set(), receipts: new Map(), paid: new Set() };
  return { pro, books, work: async (session, file = pngFile()) => work(session, books, await file) };
}

/** Kills the server at seeded moments of that work. After each restart, all that was acknowledged must be there. */
export async function crashRounds(settings, rounds, report = () => {}) {
  let server = await startServerProcess(settings);
  try {
    const { pro, books, work: keepWorking } = await openBooks(server);
    const delays = fc.sample(fc.integer({ min: 20, max: 1_500 }), {
      seed: 20270106,
      numRuns: rounds,
      unbiased: true,
    });
    for (const [round, delay] of delays.entries()) {
      const interrupted = keepWorking(server.as(pro)).catch((error) => error);
      await sleep(delay);
      await server.stop('SIGKILL');
      const error = await interrupted;
      if (error instanceof assert.AssertionError || error.data) throw error;
      server = await startServerProcess(settings);
      await verifyBooks(server.as(pro), books);
      report(
        `Kill ${round + 1}: ${books.issued.size} months, ${books.receipts.size} receipts and ${books.paid.size} approvals are whole`,
      );
    }
    return books;
  } finally {
    await server.stop('SIGKILL');
  }
}
