import { readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

export const server = {
  name: 'server',
  label: 'the server',
  sources: ['server', 'shared', 'drizzle/schema', 'scripts/build', 'package.json'],
  output: 'dist/cli.mjs',

  async build() {
    const workers = readdirSync('server', { recursive: true }).filter((file) => /[.-]worker\.ts$/.test(file));
    for (const file of readdirSync('dist')) if (file.endsWith('.mjs')) rmSync(join('dist', file));
    await build({
      entryPoints: ['cli.ts', ...workers].map((file) => join('server', file)),
      outdir: 'dist',
      // All in one folder, one level below package.json, where the code looks for its workers and files.
      entryNames: '[name]',
      outExtension: { '.js': '.mjs' },
      bundle: true,
      // Lets --help and a bad setting answer without loading the server.
      splitting: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
      charset: 'utf8',
    });
  },
};
