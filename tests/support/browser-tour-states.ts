import { expect } from 'vitest';
import { untilReadyForOffline } from './browser';

const SERVER = /\/(trpc|health|live|receipts)\b/;

/** Screens that open offline even if they were never opened before. */
const ALWAYS_SAVED = /-(pro|client)-(today|billing|debtors|review|owed|sessions|charge)$/;

const retry = (page) => page.getByRole('button', { name: 'Tentar de novo' });

/** Fails the test without ending the tour. */
async function isShown(locator, name) {
  const visible = locator.filter({ visible: true });
  await visible
    .first()
    .waitFor({ timeout: 8_000 })
    .catch(() => undefined);
  expect.soft(await visible.count(), `${name} shows ${locator}`).toBeGreaterThan(0);
}

/** From now on every launch knows the account and nothing else. */
async function forgetData(page) {
  await page.waitForFunction(() => localStorage.getItem('cache:account.me'));
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage))
      if (key.startsWith('cache:') && key !== 'cache:account.me') localStorage.removeItem(key);
  });
}

export function failEveryCall(route) {
  const error = {
    message: 'Algo deu errado. Tente de novo em instantes.',
    code: -32603,
    data: { code: 'INTERNAL_SERVER_ERROR', httpStatus: 500 },
  };
  const calls = new URL(route.request().url()).pathname.split(',');
  return route.fulfill({ status: 503, json: calls.map(() => ({ error })) });
}

const showsNoFailure = async (page, { name }) => expect.soft(await retry(page).count(), name).toBe(0);
const needsData = (visit) => visit.needsData;

/**
 * `cast` names whose account it is, `includes` picks the routes, `arrange` breaks the device once it has
 * signed in, and `check` is what the state owes its user beyond what every screen does.
 */
export const STATES = {
  filled: { cast: 'demo', includes: () => true, check: showsNoFailure },
  extremes: { cast: 'extremes', includes: (visit) => visit.signedIn, check: showsNoFailure },
  empty: { cast: 'empty', includes: (visit) => visit.signedIn && !visit.opensRecord, check: showsNoFailure },
  missing: {
    cast: 'empty',
    includes: (visit) => visit.opensRecord,
    check: (page, { name }) => isShown(page.getByText('Não encontramos este registro'), name),
  },
  loading: {
    cast: 'demo',
    includes: needsData,
    spins: true,
    async arrange(page) {
      await forgetData(page);
      await page.route(SERVER, () => undefined);
    },
    check: (page, { name }) => isShown(page.getByRole('progressbar', { name: 'Carregando' }), name),
  },
  error: {
    cast: 'demo',
    includes: (visit) => visit.signedIn,
    async arrange(page) {
      await forgetData(page);
      await page.route(/\/trpc\//, failEveryCall);
    },
    check: (page, visit) => visit.needsData && isShown(retry(page), visit.name),
  },
  offline: {
    cast: 'demo',
    includes: (visit) => visit.signedIn,
    async arrange(page) {
      await untilReadyForOffline(page);
      await page.route(SERVER, (route) => route.abort());
    },
    check: (page, { name }) =>
      isShown(page.getByText(ALWAYS_SAVED.test(name) ? 'Mostrando dados salvos' : 'Sem conexão'), name),
  },
  unsaved: {
    cast: 'demo',
    includes: (visit) => visit.signedIn,
    async arrange(page) {
      await forgetData(page);
      await page.route(SERVER, (route) => route.abort());
    },
    async check(page, { name, needsData }) {
      await isShown(page.getByText('Sem conexão', { exact: needsData }), name);
      if (needsData) expect.soft(await page.getByText('dados salvos').count(), name).toBe(0);
    },
  },
};
