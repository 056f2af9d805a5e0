import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from './api-error';
import { createApiClient } from './client';

const answer = (status, body, headers = { 'content-type': 'application/json' }) => ({
  status,
  header: (name) => headers[name] ?? null,
  body: typeof body === 'string' || body instanceof ArrayBuffer ? body : JSON.stringify(body),
});

const untilAborted = ({ signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted'))));

function clientOver(reply) {
  const settings = {
    serverUrl: 'https://server.test',
    transport: vi.fn(async (request) => reply(request)),
    token: () => 'the-token',
    onUnauthorized: vi.fn(),
    onReachable: vi.fn(),
  };
  return { ...settings, api: createApiClient(settings) };
}

const failureOf = (call) => call.then(expect.unreachable, (error) => error);

async function settled(call) {
  await vi.advanceTimersByTimeAsync(1);
  return call;
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('calls made together share one request, with the token in a header', async () => {
  const { api, transport } = clientOver(() =>
    answer(200, [{ result: { data: 1 } }, { result: { data: 2 } }]),
  );
  const both = Promise.all([api.trpc.account.me.query(), api.trpc.clients.list.query({})]);
  expect(await settled(both)).toEqual([1, 2]);
  expect(transport).toHaveBeenCalledTimes(1);
  expect(transport.mock.calls[0][0].headers).toEqual({ authorization: 'Bearer the-token' });
  expect(transport.mock.calls[0][0].url).not.toContain('the-token');
});

test.each([
  ['a tRPC call', (api) => api.trpc.account.me.query()],
  ['an HTTP route', (api) => api.issueCharges({ month: '2027-01' })],
])('%s gives up after 15 silent seconds', async (_, call) => {
  const { api, onReachable } = clientOver(untilAborted);
  const failure = failureOf(call(api));
  await vi.advanceTimersByTimeAsync(14_990);
  expect(onReachable).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(20);
  expect(await failure).toMatchObject({ offline: true, reason: 'timedOut' });
  expect((await failure).message).toMatch(/^Sem conexão/);
  expect(onReachable).toHaveBeenCalledWith(false);
});

test('an upload is cut only when it stops making progress', async () => {
  const { api, transport, onReachable } = clientOver(untilAborted);
  const shares = [];
  const upload = { chargeIds: ['a', 'b'], file: new Blob(['x']), onProgress: (sent) => shares.push(sent) };
  const failure = failureOf(api.uploadReceipt(upload));
  const [request] = transport.mock.calls[0];
  for (const sent of [0.25, 0.5, 0.75]) {
    await vi.advanceTimersByTimeAsync(14_000);
    request.onProgress(sent);
  }
  expect(request.body.fields).toEqual([
    ['chargeId', 'a'],
    ['chargeId', 'b'],
  ]);
  expect(shares).toEqual([0.25, 0.5, 0.75]);
  expect(onReachable).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(15_000);
  expect((await failure).reason).toBe('timedOut');
});

test('cancelling an upload does not count as being offline', async () => {
  const { api, onReachable } = clientOver(untilAborted);
  const cancel = new AbortController();
  const failure = failureOf(
    api.uploadReceipt({ chargeIds: ['a'], file: new Blob([]), signal: cancel.signal }),
  );
  cancel.abort();
  await failure;
  expect(onReachable).not.toHaveBeenCalled();
});

test("both kinds of route fail with the server's message, reason and field", async () => {
  const details = { reason: 'clash', field: 'start' };
  const { api } = clientOver(({ url }) =>
    url.includes('/trpc')
      ? answer(409, [{ error: { message: 'Ocupado.', code: -32009, data: { httpStatus: 409, ...details } } }])
      : answer(409, { message: 'Ocupado.', ...details }),
  );
  for (const call of [() => api.trpc.account.me.query(), () => api.issueCharges({ month: '2027-01' })]) {
    const error = await settled(failureOf(call()));
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ message: 'Ocupado.', status: 409, offline: false, ...details });
  }
});

test('a 401 reports the token, except for a wrong sign-in code', async () => {
  const { api, onUnauthorized } = clientOver(() => answer(401, { message: 'Não.' }));
  await failureOf(api.verifyCode('+5511970000001', '000000'));
  expect(onUnauthorized).not.toHaveBeenCalled();
  await failureOf(api.deleteAccount());
  expect(onUnauthorized).toHaveBeenCalledWith('the-token');
});

test("a proxy's error page means no connection, and the server's own 503 keeps its message", async () => {
  const proxy = clientOver(() => answer(502, '<h1>Bad Gateway</h1>', { 'content-type': 'text/html' }));
  expect((await failureOf(proxy.api.requestCode('1'))).message).toBe('Sem conexão');
  const server = clientOver(() => answer(503, { message: 'O SMS não saiu.' }));
  expect(await failureOf(server.api.requestCode('1'))).toMatchObject({
    message: 'O SMS não saiu.',
    status: 503,
  });
});

test("a Wi-Fi portal's page is neither an answer nor a refusal", async () => {
  const { api } = clientOver(() => answer(200, '<h1>Aceite os termos</h1>', { 'content-type': 'text/html' }));
  const error = await settled(failureOf(api.trpc.account.me.query()));
  expect(error).toMatchObject({ status: 500, message: 'Algo deu errado. Tente de novo em instantes.' });
});

test('a download gives the bytes, type and proposed name', async () => {
  const headers = {
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="a b.csv"',
  };
  const { api } = clientOver(() => answer(200, Uint8Array.of(0xef, 0xbb, 0xbf).buffer, headers));
  expect(await api.download('/x')).toEqual({
    bytes: Uint8Array.of(0xef, 0xbb, 0xbf),
    mimeType: 'text/csv',
    fileName: 'a b.csv',
  });
});
