import { createTRPCClient, httpLink } from '@trpc/client';

/** One signed-in user of the server at `url`, over real HTTP. */
export function apiUser(url, { token, user }) {
  const headers = { authorization: `Bearer ${token}` };

  /** Resolves with `{status, body}` whatever the status. */
  async function http(method, path, payload) {
    const json = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: json ? { ...headers, 'content-type': 'application/json' } : headers,
      body: json ? JSON.stringify(payload) : payload,
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  function upload(chargeIds, bytes, fileName = 'comprovante.png') {
    const form = new FormData();
    for (const chargeId of [chargeIds].flat()) form.append('chargeId', chargeId);
    form.append('file', new Blob([bytes]), fileName);
    return http('POST', '/receipts', form);
  }

  return {
    url,
    token,
    user,
    api: createTRPCClient({ links: [httpLink({ url: `${url}/trpc`, headers })] }),
    http,
    upload,
    bulk: (input) => http('POST', '/charges/bulk', input),
  };
}

/** The status and message with which a tRPC call was refused. Throws if it succeeds. */
export function refusal(call) {
  return call.then(
    (answer) => Promise.reject(new Error(`Expected a refusal, got ${JSON.stringify(answer)}`)),
    ({ data, message }) => ({ status: data?.httpStatus, reason: data?.reason, field: data?.field, message }),
  );
}
