// Lets the app start offline. It stores no user data: the app persists its own query cache.
const CACHE_NAME = 'app-files';
const APP_PAGE = '/';

async function replaceCachedFiles(assetPaths) {
  const cache = await caches.open(CACHE_NAME);
  const paths = new Set([APP_PAGE, ...assetPaths]);
  await cache.addAll(paths);
  for (const request of await cache.keys()) {
    if (!paths.has(new URL(request.url).pathname)) await cache.delete(request);
  }
}

async function fetchOrReadCache(request, cachedPath) {
  try {
    return await fetch(request);
  } catch {
    return (await caches.match(cachedPath, { ignoreVary: true })) ?? Response.error();
  }
}

self.addEventListener('message', (event) => event.waitUntil(replaceCachedFiles(event.data)));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (/^\/(_expo|assets)\//.test(pathname)) {
    event.respondWith(fetchOrReadCache(event.request, pathname));
  } else if (event.request.mode === 'navigate' && event.request.method === 'GET') {
    event.respondWith(fetchOrReadCache(event.request, APP_PAGE));
  }
});
