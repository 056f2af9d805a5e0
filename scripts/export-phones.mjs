// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expo } from './run.mjs';

// Hermes's compiler ships no build for Linux on Arm.
const noCompiler = process.platform === 'linux' && process.arch === 'arm64';

await expo(
  [
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    'dist/phones',
    ...(noCompiler ? ['--no-bytecode'] : []),
  ],
  { NODE_ENV: 'production' },
);
