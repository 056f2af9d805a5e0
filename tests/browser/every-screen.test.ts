import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { seedDemo } from '@/server/demo/seed';
import { packageRoot } from '@/server/package-root';
import { accessibilityFindings, describeInBrowser, screenshot } from '../support/browser';

// TOUR=320x640,1024x768 looks at other sizes, TOUR_TEXT=200 at larger text. SCREENSHOT_DIR keeps the pictures.
const SIZES = (process.env.TOUR ?? '390x844').split(',').map((size) => size.split('x').map(Number));
const ONLY = new RegExp(process.env.TOUR_ROUTES ?? '');

/** Found from the route files, so that a new screen cannot be missed. */
const ROUTES = readdirSync(join(packageRoot, 'app'), { recursive: true })
  .filter((file) => /\.tsx$/.test(file) && !/_layout|^index/.test(file))
  .map((file) => ({
    group: /^\((\w+)\)/.exec(file)?.[1],
    path: `/${file.replace(/\(\w+\)\/|(\/index)?\.tsx$/g, '')}`,
  }))
  .filter(({ path }) => ONLY.test(path));

describeInBrowser('every screen', (world) => {
  const visits = [];

  beforeAll(async () => {
    await world.setTime('2027-01-13T12:30:00Z');
    const [professional, debtor] = await seedDemo(world.runtime);
    const pro = await world.signIn(professional.phone, 'Marina Duarte');
    const client = await world.signIn(debtor.phone, 'Diego Alves');
    const charge = (await client.api.charges.mine.query({})).items[0];
    const [session] = (await client.api.appointments.mine.query({})).items.slice(1);
    const newcomer = await world.signIn();

    const filled = (path) =>
      ({ '/send-receipt': `${path}?chargeIds=${charge.id}`, '/bill-all': `${path}?month=2027-02` })[path] ??
      path.replace(
        /\[\w+\]/,
        /charge/.test(path) ? charge.id : /client|statement/.test(path) ? charge.clientId : session.id,
      );
    for (const { group, path } of ROUTES) {
      const sides = { pro: { pro }, client: { client }, account: { pro, client } }[group] ?? {
        visitor: undefined,
      };
      for (const [side, as] of Object.entries(path === '/business-setup' ? { newcomer } : sides)) {
        visits.push({
          side,
          as,
          path: filled(path),
          name: `${side}${path.replace(/\W+/g, '-').replace(/-$/, '')}`,
        });
      }
    }
  });

  const looks = SIZES.flatMap(([width, height]) =>
    ['light', 'dark'].map((colorScheme) => ({ width, height, colorScheme })),
  );

  test.each(looks)(
    'at $width wide, $colorScheme: opens by link, fits, and has no serious accessibility finding',
    async ({ width, height, colorScheme }) => {
      await world.setTime('2027-01-13T12:30:00Z');
      const pages = {};
      for (const { side, as, path, name } of visits) {
        const page = (pages[side] ??= await world.open('/', {
          as,
          colorScheme,
          viewport: { width, height },
        }));
        await page.goto(world.url + path);
        if (process.env.TOUR_TEXT)
          await page.addStyleTag({ content: `html { font-size: ${process.env.TOUR_TEXT}% }` });
        await page.getByRole('heading').or(page.getByText('Esta página não existe')).first().waitFor();
        await expect.poll(() => page.getByRole('progressbar').count(), { message: name }).toBe(0);
        await page.evaluate('document.fonts.ready');
        if (process.env.SCREENSHOT_DIR) await screenshot(page, `${name}-${width}-${colorScheme}`);
        expect.soft(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(width);
        expect.soft(await accessibilityFindings(page), name).toEqual([]);
      }
    },
    900_000,
  );
});
