import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '@/tests/support/server';

test('answers carry a strict content policy and allow no other origin', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const { headers } = await fetch(`${server.url}/health`, { headers: { origin: 'https://example.com' } });
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect([headers.get('x-content-type-options'), headers.get('access-control-allow-origin')]).toEqual([
    'nosniff',
    null,
  ]);
});
