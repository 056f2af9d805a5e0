import { once } from 'node:events';
import { request as httpRequest } from 'node:http';

const BOUNDARY = 'fake-network-boundary';
const listeners = new Set();
const streams = new Set();
const delivered = [];

const onTestServer = (url) => url.replace(/^https?:\/\/[^/]+/, network.serverUrl);

/**
 * The wire between the app and the real routes, which run in this process over an in-memory database.
 * The API client on top of it is the app's own, so the fake holds no second copy of any rule.
 */
export const network = {
  serverUrl: undefined,
  connected: true,
  /** Every request that the app tried to send. */
  requests: [],
  /** The bytes behind each `uri` that a test hands to an upload. */
  files: new Map(),
  /** `(request, deliver) => answer`. Throw to lose a request or its answer; deliver twice to repeat it. */
  intercept: undefined,

  cut: () => setConnected(false),
  restore: () => setConnected(true),

  /** Cuts the network and waits for the server's last answers, so that it can close with no call under way. */
  async drain() {
    network.cut();
    await Promise.allSettled(delivered.splice(0));
  },

  reset() {
    Object.assign(network, { connected: true, requests: [], intercept: undefined });
    network.files.clear();
  },
};

const netInfoState = () => ({
  type: network.connected ? 'wifi' : 'none',
  isConnected: network.connected,
  isInternetReachable: network.connected,
  details: null,
});

function setConnected(connected) {
  network.connected = connected;
  if (!connected) streams.forEach((drop) => drop());
  listeners.forEach((listener) => listener(netInfoState()));
}

/** Stands in for NetInfo, which also tells a new listener the current state. */
export const fakeNetInfo = {
  configure() {},
  fetch: async () => netInfoState(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(netInfoState());
    return () => listeners.delete(listener);
  },
};

function multipart({ fields, file }) {
  const part = (disposition) => `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n`;
  return Buffer.concat([
    ...fields.map(([name, value]) => Buffer.from(`${part(`name="${name}"`)}\r\n${value}\r\n`)),
    Buffer.from(`${part(`name="file"; filename="${file.name}"`)}Content-Type: ${file.type}\r\n\r\n`),
    Buffer.from(network.files.get(file.uri)),
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

function deliver({ method, url, headers, body, binary, onProgress }) {
  const isUpload = typeof body === 'object';
  const contentType = isUpload && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
  return new Promise((resolve, reject) => {
    httpRequest(
      onTestServer(url),
      { method, headers: { ...headers, ...contentType }, agent: false },
      (response) => {
        if (isUpload) onProgress(1);
        response.toArray().then((chunks) => {
          const bytes = Buffer.concat(chunks);
          resolve({
            status: response.statusCode,
            header: (name) => response.headers[name] ?? null,
            body: binary ? new Uint8Array(bytes).buffer : bytes.toString(),
          });
        }, reject);
      },
    )
      .on('error', reject)
      .end(isUpload ? multipart(body) : body);
  });
}

export function transport(request) {
  network.requests.push(request);
  return new Promise((resolve, reject) => {
    if (!network.connected || !network.serverUrl) throw new Error('The network is cut');
    request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    function send() {
      delivered.push(deliver(request));
      return delivered.at(-1);
    }
    Promise.resolve(network.intercept ? network.intercept(request, send) : send()).then(resolve, reject);
  });
}

/** Stands in for `expo/fetch`, which carries the live stream. */
export function fetch(url, { headers, signal }) {
  return new Promise((resolve, reject) => {
    if (!network.connected || !network.serverUrl) throw new Error('The network is cut');
    const request = httpRequest(onTestServer(url), { headers, agent: false }).on('error', reject);
    const answered = once(request.end(), 'response');
    delivered.push(answered);
    // The connection is dropped only once the server has answered, so that `drain` can wait for that.
    function drop() {
      streams.delete(drop);
      reject(new Error('Aborted'));
      answered.then(() => request.destroy(), reject);
    }
    streams.add(drop);
    signal.addEventListener('abort', drop);
    answered.then(([response]) => {
      const chunks = response[Symbol.asyncIterator]();
      const status = response.statusCode;
      resolve({ status, ok: status === 200, body: { getReader: () => ({ read: () => chunks.next() }) } });
    }, reject);
  });
}
