// Lets the web app open with no connection. The app fills the cache; while the server answers, it is not used.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const isPage = request.mode === 'navigate';
  if (!isPage && !/^\/(_expo|assets)\//.test(new URL(request.url).pathname)) return;

  const saved = () => caches.match(isPage ? '/' : request, { ignoreVary: true });
  event.respondWith(
    fetch(request).then(
      // A proxy answers 502 and up while the server behind it is down.
      async (response) => (response.status >= 502 && (await saved())) || response,
      async () => (await saved()) ?? Response.error(),
    ),
  );
});

self.addEventListener('install', () => self.skipWaiting());
