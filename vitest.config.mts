import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const root = fileURLToPath(new URL('.', import.meta.url));

export default defineConfig({
  resolve: {
    alias: [
      { find: /^@shared\//, replacement: `${root}shared/` },
      { find: /^@\//, replacement: root },
    ],
  },
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: 'logic', include: ['{shared,lib,scripts}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'tests/server/**/*.test.ts'],
          globalSetup: 'tests/support/database-template.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['tests/{browser,acceptance}/**/*.test.ts'],
          globalSetup: 'tests/support/browser-setup.ts',
        },
      },
    ],
  },
});
