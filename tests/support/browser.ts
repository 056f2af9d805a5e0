import { mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect } from 'vitest';
import { chromiumPath, launchChromium } from './browser-launch';
import { DEFAULT_TIME, startTestServer } from './server';

export { newPhone } from './server';

/** Chromium logs every refusal and lost request, and those are what many tests are about. */
const EXPECTED_LOG = /^Failed to load resource: (net::ERR_|.* status of (4\d\d|503))/;

function watch(context, origin, problems) {
  context.on('weberror', (failure) => problems.push(`Uncaught: ${failure.error().stack}`));
  context.on('console', (message) => {
    if (message.type() === 'error' && !EXPECTED_LOG.test(message.text()))
      problems.push(`Console: ${message.text()}`);
  });
  context.on('request', (request) => {
    const url = request.url();
    if (/^(http|ws)/.test(url) && new URL(url).origin !== origin) problems.push(`Another host: ${url}`);
  });
}

/**
 * A suite against the real server and the built web app. `define` gets `startTestServer`'s helpers plus
 * `open`, `signInByCode` and `setTime`, filled in before the first test. A test fails on a console error
 * or a request to another host.
 */
export function describeInBrowser(name, define, serverOptions) {
  describe.skipIf(!chromiumPath)(name, () => {
    const world = {};
    let browser, server, problems;

    async function setTime(instant) {
      server.setTime(instant);
      await Promise.all(browser.contexts().map((context) => context.clock.setSystemTime(instant)));
    }

    /** A page on a device of its own, signed in as `as` if given. Other options go to `newContext`. */
    async function open(path = '/', { as, ...options } = {}) {
      const signIn = as && {
        name: 'sign-in',
        value: JSON.stringify({ token: as.token, userId: as.user.id }),
      };
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: { width: 390, height: 844 },
        locale: 'pt-BR',
        timezoneId: 'America/Sao_Paulo',
        colorScheme: 'light',
        storageState: {
          cookies: [],
          origins: signIn ? [{ origin: server.url, localStorage: [signIn] }] : [],
        },
        ...options,
      });
      watch(context, server.url, problems);
      await context.clock.setSystemTime(server.runtime.clock());
      const page = await context.newPage();
      await page.goto(path);
      return page;
    }

    /** Goes through the sign-in screen with the code that the server texted. */
    async function signInByCode(page, phone) {
      const sentBefore = server.texts.length;
      await page.getByRole('textbox').fill(phone);
      await page.keyboard.press('Enter');
      await expect.poll(() => server.texts.length).toBeGreaterThan(sentBefore);
      await page.getByRole('textbox', { name: /código/i }).fill(/\d{6}/.exec(server.texts.at(-1).text)[0]);
    }

    beforeAll(async () => {
      [browser, server] = await Promise.all([launchChromium(), startTestServer(serverOptions)]);
      Object.assign(world, server, { open, signInByCode, setTime });
    });
    beforeEach(() => {
      problems = [];
      server.setTime(DEFAULT_TIME);
    });
    afterEach(async ({ task }) => {
      if (task.result?.state === 'fail') {
        for (const [index, page] of browser
          .contexts()
          .flatMap((context) => context.pages())
          .entries())
          console.log(`At the failure: ${await screenshot(page, `failed-${task.id}-${index}`)}`);
      }
      await Promise.all(browser.contexts().map((context) => context.close()));
      expect(problems).toEqual([]);
    });
    afterAll(() => Promise.all([browser?.close(), server?.close()]));

    define(world);
  });
}

/** Waits for visible text. Screens under the current one stay in the page, hidden. */
export const see = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true }).first().waitFor();

/** Presses the visible button with this name; of several, the topmost. */
export const press = (page, name, role = 'button') => page.getByRole(role, { name }).last().click();

/** axe's serious and critical findings on the page as it is now. */
export async function accessibilityFindings(page) {
  if (!(await page.evaluate('"axe" in window')))
    await page.evaluate(createRequire(import.meta.url)('axe-core').source);
  const violations = await page.evaluate(
    'axe.run({ resultTypes: ["violations"] }).then((results) => results.violations)',
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html) }));
}

/** Saves a picture in SCREENSHOT_DIR, or else among the temporary files, and gives its path. */
export async function screenshot(page, name) {
  const folder = process.env.SCREENSHOT_DIR ?? join(tmpdir(), 'mescerto-screenshots');
  mkdirSync(folder, { recursive: true });
  const path = join(folder, `${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
  return path;
}

/** Waits until the app has saved its screens and its copies of the data, as it does once it is idle. */
export async function untilReadyForOffline(page) {
  await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
}
