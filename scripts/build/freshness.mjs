import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

function filesIn(path) {
  if (!existsSync(path)) return [];
  if (!statSync(path).isDirectory()) return /\.test\.tsx?$/.test(path) ? [] : [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

/** By content, since a checkout or a copy changes every file's time. */
function fingerprint({ sources, settings = [] }) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds a target unless its output already comes from today's sources. Progress goes to standard error. */
export async function buildIfStale(target) {
  const stamp = `dist/.${target.name}-stamp`;
  const current = fingerprint(target);
  if (existsSync(target.output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  console.error(`Building ${target.label}…`);
  const start = performance.now();
  mkdirSync('dist', { recursive: true });
  rmSync(stamp, { force: true });
  await target.build();
  writeFileSync(stamp, current);
  console.error(`Built ${target.label} in ${((performance.now() - start) / 1000).toFixed(1)} s.`);
}
