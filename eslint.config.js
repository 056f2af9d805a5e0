const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const APP_LAYERS = ['app', 'components', 'hooks', 'lib', 'shared'];
const SERVER_LAYERS = ['server', 'drizzle', 'shared'];

/** Each layer may import only the layers after it. */
const oneWay = (layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: layers.slice(0, index + 1).map((above) => `./${above}`),
  }));

const appFolders = APP_LAYERS.slice(0, -1).map((layer) => `./${layer}`);

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'ios/', 'android/', 'coverage/'] },
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: './tsconfig.json',
          extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.d.ts', '.js', '.mjs', '.json'],
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(APP_LAYERS),
            ...oneWay(SERVER_LAYERS),
            { target: appFolders, from: './server', except: ['./router.ts'] },
            { target: appFolders, from: './drizzle' },
            { target: ['./server', './drizzle'], from: appFolders },
          ],
        },
      ],
    },
  },
  {
    files: ['*.js', '**/*.{cjs,mjs}', '{server,scripts,bench,plugins,targets,tests}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['tests/{screens,native,support}/**'],
    languageOptions: { globals: globals.jest },
  },
]);
