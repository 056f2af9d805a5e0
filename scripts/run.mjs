import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Runs a dependency's command with this Node, which needs no shell on any system. Throws if it fails. */
export async function run(name, args, { env, stdio = 'inherit' } = {}) {
  const folder = join('node_modules', name);
  const { bin } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  const child = spawn(process.execPath, [join(folder, bin[name] ?? bin), ...args], {
    env: { ...process.env, ...env },
    stdio,
  });
  const [status, signal] = await once(child, 'exit');
  if (status !== 0) throw new Error(`${name} ${args.join(' ')} failed (${signal ?? `exit ${status}`})`);
}

/** Expo with no network call, and its progress on standard error. */
export function expo(args, env) {
  return run('expo', args, {
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...env },
    stdio: ['ignore', process.stderr, process.stderr],
  });
}
