import { readdirSync, renameSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo } from '../run.mjs';

const FOLDERS = [
  'app',
  'assets',
  'components',
  'constants',
  'hooks',
  'lib',
  'public',
  'shared',
  'scripts/build',
];
const ROOT_FILES =
  /^(index\.ts|global\.css|package\.json|pnpm-lock\.yaml|(app|babel|metro|tailwind|theme)\.config\..+)$/;
const COMPRESSIBLE = /\.(html|css|m?js|json|svg|ttf|wasm)$/;
const COMPRESSORS = {
  // The top qualities take twenty times as long.
  br: (bytes) => promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
  gz: (bytes) => promisify(gzip)(bytes, { level: 9 }),
};

async function precompress(file) {
  const bytes = await readFile(file);
  for (const [extension, compress] of Object.entries(COMPRESSORS)) {
    await writeFile(`${file}.${extension}`, await compress(bytes));
  }
}

export const web = {
  name: 'web',
  label: 'the web app',
  sources: [...FOLDERS, ...readdirSync('.').filter((name) => ROOT_FILES.test(name))],
  settings: Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  output: 'dist/web/index.html',

  async build() {
    // Built aside, so that a failed build leaves the last one in place.
    const draft = 'dist/web-draft';
    // Without a team, the widget's plugin warns about iOS builds even here.
    const settings = { NODE_ENV: 'production', APPLE_TEAM_ID: 'unused' };
    await expo(['export', '--platform', 'web', '--output-dir', draft], settings);
    const files = readdirSync(draft, { recursive: true }).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(files.map((file) => precompress(join(draft, file))));
    rmSync('dist/web', { recursive: true, force: true });
    renameSync(draft, 'dist/web');
  },
};
