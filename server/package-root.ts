import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The folder that holds package.json. This file and the bundle in dist/ are both one level below it. */
export const packageRoot = join(fileURLToPath(import.meta.url), '../..');
