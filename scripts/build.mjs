// Usage: node scripts/build.mjs [server] [web]. Builds what is stale; both parts by default.
import { buildIfStale } from './build/freshness.mjs';
import { server } from './build/server.mjs';
import { web } from './build/web.mjs';

const chosen = process.argv.slice(2);
for (const target of [server, web]) {
  if (chosen.length === 0 || chosen.includes(target.name)) await buildIfStale(target);
}
