import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { packageRoot } from '@/server/package-root';
import { apiUser } from './api-user';

export const builtCli = join(packageRoot, 'dist/cli.mjs');

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'mescerto-test-'));

/** Only what the caller sets, so that a developer's own DATABASE_URL or SMS_URL is never used. */
const environment = (settings) => ({ PATH: process.env.PATH, PORT: '0', ...settings });

/** Runs the built command to its end. */
export function mescerto(args, settings = {}) {
  return new Promise((resolve) =>
    execFile(process.execPath, [builtCli, ...args], { env: environment(settings) }, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, output: stdout + stderr }),
    ),
  );
}

export async function eventually(check, limitMs = 90_000) {
  for (const start = performance.now(); performance.now() - start < limitMs; await sleep(25)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Still not true: ${check}`);
}

let phones = 0;

/** The built server as a process of its own, with sign-in codes read from its terminal. */
export async function startServerProcess(
  settings,
  { args = [], command = [process.execPath, builtCli] } = {},
) {
  const child = spawn(command[0], [...command.slice(1), 'serve', ...args], { env: environment(settings) });
  const exited = once(child, 'exit').then(([status, signal]) => status ?? signal);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));

  const url = await eventually(() => {
    if (child.exitCode !== null) throw new Error(`The server exited:\n${output}`);
    return /ready at (\S+)/.exec(output)?.[1];
  });

  async function signIn(phone = `+55219${80_000_000 + ++phones}`) {
    const visitor = apiUser(url, {});
    await visitor.http('POST', '/auth/sms/request', { phone });
    const code = await eventually(() => new RegExp(`SMS \\${phone}: \\D*(\\d{6})`).exec(output)?.[1]);
    return apiUser(url, (await visitor.http('POST', '/auth/sms/verify', { phone, code })).body);
  }

  return {
    url,
    pid: child.pid,
    exited,
    signIn,
    output: () => output,
    /** The same sign-in, talking to this server. */
    as: (session) => ({ ...session, ...apiUser(url, session) }),

    async professional() {
      const session = await signIn();
      const { api } = session;
      const business = await api.business.create.mutate({
        name: 'Estúdio',
        defaultDurationMin: 60,
        paymentInstructions: 'Pix',
      });
      return {
        ...session,
        business,
        service: await api.services.create.mutate({ name: 'Inglês', durationMin: 60, priceCents: 9_000 }),
      };
    },

    /** Answers the exit status, or the signal that ended it. */
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
