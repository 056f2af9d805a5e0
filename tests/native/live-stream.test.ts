import { fetch } from 'expo/fetch';
import { openLiveStream } from '@/lib/push/live-stream';
import { LIVE_HEARTBEAT_MS } from '@shared/domain/message';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const [onChange, onSignedOut] = [jest.fn(), jest.fn()];
let close;

/** After its chunks the body neither ends nor fails, even when aborted, as the library's can. */
function open(chunks, status = 200) {
  const read = async () =>
    chunks.length > 0 ? { value: Buffer.from(chunks.shift()) } : new Promise(() => {});
  fetch.mockResolvedValue({ status, ok: status === 200, body: { getReader: () => ({ read }) } });
  close = openLiveStream({ uri: 'http://server.test/live', headers: {}, onChange, onSignedOut });
}

beforeEach(() => jest.useFakeTimers().clearAllMocks());
afterEach(() => close());

test('an event split between chunks, after an empty one, is heard once', async () => {
  open(['', ': still here\n\nevent: cha', 'nge\ndata: {}\n\n']);
  await jest.advanceTimersByTimeAsync(1);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('a connection that goes silent is replaced', async () => {
  open([]);
  await jest.advanceTimersByTimeAsync(3 * LIVE_HEARTBEAT_MS);
  expect(fetch.mock.calls.map(([, { signal }]) => signal.aborted)).toEqual([true, false]);
});

test.each([
  [[], 401],
  [['event: signedOut\ndata: {}\n\n'], 200],
])('%j with status %i signs out, and nothing is tried again', async (chunks, status) => {
  open(chunks, status);
  await jest.advanceTimersByTimeAsync(10 * LIVE_HEARTBEAT_MS);
  expect([onSignedOut.mock.calls.length, fetch.mock.calls.length]).toEqual([1, 1]);
});
