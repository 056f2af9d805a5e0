import { readdirSync, rmSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { version } from '@/package.json';
import { issueCharge } from '../support/billing';
import { createPostgresDatabase, postgresUrl } from '../support/database';
import { sendReceipt } from '../support/receipts';
import { eventually, mescerto, scratchFolder, startServerProcess } from '../support/server-process';

const folder = scratchFolder();
afterAll(() => rmSync(folder, { recursive: true, force: true }));

async function started(settings, options) {
  const server = await startServerProcess(settings, options);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('--help and --version answer', async () => {
  expect(await mescerto(['--version'])).toEqual({ status: 0, output: `${version}\n` });
  expect((await mescerto(['--help'])).output).toMatch(/serve.*backup.*restore.*DATA_DIR/s);
});

test.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://db'],
  ['SMS_URL', 'gateway'],
  ['SMS_BODY', '{}'],
  ['TRUST_PROXY', 'yes'],
])('a bad %s stops the start by name', async (name, value) => {
  expect(await mescerto(['serve'], { DATA_DIR: join(folder, 'unused'), [name]: value })).toEqual({
    status: 1,
    output: expect.stringContaining(name),
  });
});

test('the embedded server is private and alone, finishes requests at SIGTERM, and its backup restores', async () => {
  const settings = { DATA_DIR: join(folder, 'data') };
  const server = await started(settings);
  const pro = await server.professional();
  const charge = await issueCharge(pro);
  const receipt = await sendReceipt(pro, charge);
  const { body: file } = await pro.http('GET', receipt.fileUrl);
  expect(await mescerto(['serve'], settings)).toEqual({
    status: 1,
    output: expect.stringContaining('Another Mês Certo'),
  });

  const headers = {
    authorization: `Bearer ${pro.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const underWay = request(`${server.url}/trpc/charges.markPaid`, { method: 'POST', headers });
  await new Promise((resolve) => underWay.on('continue', resolve));
  const stopped = server.stop();
  await eventually(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );
  const answer = await new Promise((resolve) =>
    underWay.end(JSON.stringify({ id: charge.id })).on('response', resolve),
  );
  expect([answer.resume().statusCode, await stopped]).toEqual([200, 0]);
  expect(server.output()).not.toContain(pro.token);

  let backup = join(folder, 'embedded.backup');
  expect(await mescerto(['backup', backup], settings)).toMatchObject({
    status: 0,
    output: expect.stringContaining('receipt_files'),
  });
  expect([settings.DATA_DIR, backup].map((path) => statSync(path).mode & 0o077)).toEqual([0, 0]);
  expect(await mescerto(['restore', backup], settings)).toMatchObject({
    status: 1,
    output: expect.stringContaining('empty'),
  });

  if (postgresUrl) {
    const database = await createPostgresDatabase();
    onTestFinished(database.drop);
    expect((await mescerto(['restore', backup], { DATABASE_URL: database.url })).status).toBe(0);
    backup = join(folder, 'postgres.backup');
    expect((await mescerto(['backup', backup], { DATABASE_URL: database.url })).status).toBe(0);
  }
  const moved = { DATA_DIR: join(folder, 'moved') };
  expect((await mescerto(['restore', backup], moved)).status).toBe(0);
  const restored = (await started(moved)).as(pro);
  expect(await restored.api.charges.get.query({ id: charge.id })).toMatchObject({ status: 'paid' });
  expect((await restored.http('GET', receipt.fileUrl)).body).toEqual(file);
  expect((await restored.api.charges.revert.mutate({ id: charge.id })).status).toBe('open');
  await eventually(() =>
    readdirSync(moved.DATA_DIR, { recursive: true }).some((name) => /daily-.*backup$/.test(name)),
  );
}, 300_000);

test('--demo has a folder of its own, names who to sign in as, and ignores the database and the gateway', async () => {
  const settings = {
    DATA_DIR: join(folder, 'real'),
    DATABASE_URL: 'not a database',
    SMS_URL: 'not a gateway',
  };
  const server = await started(settings, { args: ['--demo'] });
  expect(server.output()).toContain('Sign in with (11) 90000-0001');
  expect(readdirSync(settings.DATA_DIR)).toEqual(['demo']);
  const { api } = await server.signIn('+5511900000001');
  expect((await api.charges.attention.query()).toReviewCount).toBe(3);
});
