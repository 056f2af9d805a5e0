import { basename, extname } from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

// Expo puts a hash of a file's content in its name.
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** The exported web app: files with their precompressed twins, and index.html for every screen's address. */
export function webApp(root: string): Router {
  const routes = Router();
  routes.use((request, _response, next) => {
    if (!extname(request.path)) request.url = '/index.html';
    next();
  });
  routes.use(
    expressStaticGzip(root, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        cacheControl: false,
        setHeaders(response, file) {
          const lasting = HASHED_NAME.test(basename(file));
          response.setHeader('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
      },
    }),
  );
  return routes;
}
