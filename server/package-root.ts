import { fileURLToPath } from 'node:url';

/** The folder that holds package.json. This file and the bundle in dist/ are both one level below it. */
export const packageRoot = fileURLToPath(new URL('..', import.meta.url));
