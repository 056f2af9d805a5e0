import { chromiumPath, NO_CHROMIUM } from './browser-launch';
import { setup as prepareDatabase } from './database-template';

export async function setup() {
  if (!chromiumPath && process.env.CI === 'true') throw new Error(NO_CHROMIUM);
  if (!chromiumPath) return console.warn(`Skipping the browser tests. ${NO_CHROMIUM}`);
  await prepareDatabase();
}
