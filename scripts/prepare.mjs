// Package managers run this before packing and when installing from git, where the build must be included.
// They also run it after an install in a checkout, where `start` and `test` build only when they need to.
const installingInCheckout =
  ['install', 'add', 'remove', 'update'].includes(process.env.npm_command) &&
  process.env.INIT_CWD === process.cwd();

if (!installingInCheckout) await import('./build.mjs');
