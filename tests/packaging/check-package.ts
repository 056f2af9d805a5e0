// Installs the package outside the checkout, from a tarball and from git, and runs the billing loop on each.
// Usage: tsx tests/packaging/check-package.ts [tarball] [git]
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { packageRoot } from '@/server/package-root';
import { billMonth, enroll } from '@/tests/support/billing';
import { pdfFile, receiptLines } from '@/tests/support/receipt-files';
import { sendReceipt } from '@/tests/support/receipts';
import { eventually, scratchFolder, startServerProcess } from '@/tests/support/server-process';

const folder = scratchFolder();

const npm = (args, cwd) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  tarball: () =>
    join(
      folder,
      npm(['pack', '--silent', '--pack-destination', folder], packageRoot).trim().split('\n').at(-1),
    ),
  git: () => `git+${pathToFileURL(packageRoot)}`,
};

async function runLoop(command, dataDir) {
  const server = await startServerProcess({ DATA_DIR: dataDir }, { command: [command] });
  try {
    const script = /src="([^"]+\.js)"/.exec(await (await fetch(`${server.url}/billing`)).text())[1];
    assert.match((await fetch(server.url + script)).headers.get('content-type'), /javascript/);

    const [pro, payer] = [await server.professional(), await server.signIn()];
    await enroll(pro, { phone: payer.user.phone });
    const [charge] = await billMonth(pro, '2027-01');
    await sendReceipt(payer, charge, pdfFile(receiptLines({ amount: '300,00' })));
    const reading = await eventually(
      async () => (await pro.api.charges.get.query({ id: charge.id })).receipts[0].reading,
    );
    assert.equal(reading.amountCents, 30_000);
    assert.equal((await pro.api.charges.markPaid.mutate({ id: charge.id })).status, 'paid');
  } finally {
    await server.stop();
  }
}

async function main() {
  const chosen = process.argv.slice(2);
  for (const name of chosen.length > 0 ? chosen : Object.keys(SOURCES)) {
    const home = join(folder, name);
    mkdirSync(home);
    npm(['install', '--prefix', home, '--no-audit', '--no-fund', SOURCES[name]()], home);
    for (const toolchain of ['expo', 'react-native', 'metro'])
      assert.ok(!existsSync(join(home, 'node_modules', toolchain)));
    await runLoop(join(home, 'node_modules/.bin/mescerto'), join(home, 'data'));
    console.log(`Installed from ${name}: the web app is served and the billing loop runs.`);
  }
}

void main().finally(() => rmSync(folder, { recursive: true, force: true }));
