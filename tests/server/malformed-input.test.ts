import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_BATCH_CALLS, MAX_BODY_BYTES } from '@/server/http/app';
import { CALLS, ENDS_OR_STREAMS, furnishedBusiness, makeCall } from '../support/every-call';
import { startTestServer } from '../support/server';

const MALFORMED = [
  'a\u0000b',
  '\ud800',
  'x'.repeat(11_000),
  '',
  ' ',
  "'; select 1; --",
  '%_\\',
  '{{name}} $t(common.save)',
  '2027-02-30',
  '2027-13',
  '0000-01-01',
  '9999-12-31',
  '2000-01-01',
  '2099-12-31',
  '2099-12',
  '2000-01',
  '2027-02-30T25:00:00Z',
  '2099-12-31T23:59:59-23:59',
  '24:00',
  'America/Gotham',
  '__proto__',
  1e308,
  2 ** 31,
  2 ** 53,
  -1,
  0,
  0.5,
  null,
  true,
  [],
  [[]],
  [null],
  {},
  { toString: 1 },
];
const EXTRA_FIELDS = ['cursor', 'limit', 'commandId', 'version', 'endDate', 'search', 'note', 'seenStart'];
const TRIES_PER_CALL = Number(process.env.PROPERTY_RUNS ?? 25);

let server;
let furnished;
beforeAll(async () => {
  server = await startTestServer();
  furnished = await furnishedBusiness(server);
});
afterAll(() => server.close());

const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((path) => [key, ...path])])
    : [];

function withValue(input, [key, ...rest], value) {
  return Object.assign(structuredClone(input), {
    [key]: rest.length > 0 ? withValue(input[key], rest, value) : value,
  });
}

test.each(Object.keys(CALLS).filter((name) => !ENDS_OR_STREAMS.includes(name)))(
  '%s survives malformed input',
  async (name) => {
    const valid = CALLS[name](furnished.ids);
    const own = pathsIn(valid);
    const path = fc.oneof(
      fc.constantFrom(...EXTRA_FIELDS.map((field) => [field])),
      ...own.map((each) => fc.constant(each)),
    );
    const tries = fc.sample(fc.tuple(path, fc.constantFrom(...MALFORMED)), {
      seed: 20270106 + name.length,
      numRuns: TRIES_PER_CALL,
      unbiased: true,
    });
    for (const [where, value] of tries) {
      const input = withValue(valid, where, value);
      const { status } = await makeCall(furnished.pro, name, input);
      expect.soft(status, `${where.join('.')} = ${JSON.stringify(value).slice(0, 40)}`).toBeLessThan(500);
    }
  },
);

test('broken JSON, an oversized body and an oversized batch are refused in Portuguese', async () => {
  const headers = { authorization: `Bearer ${furnished.pro.token}`, 'content-type': 'application/json' };
  const post = (path, body) => fetch(server.url + path, { method: 'POST', headers, body });
  for (const path of ['/charges/bulk', '/trpc/clients.create', '/auth/sms/request']) {
    const broken = await post(path, '{"month":');
    expect([broken.status, await broken.text()]).toEqual([400, expect.stringContaining('não entendeu')]);
  }
  expect((await post('/charges/bulk', JSON.stringify('x'.repeat(MAX_BODY_BYTES)))).status).toBe(413);
  const batch = Array(MAX_BATCH_CALLS + 1)
    .fill('account.me')
    .join();
  expect((await furnished.pro.http('GET', `/trpc/${batch}?batch=1`)).status).toBe(400);
});
