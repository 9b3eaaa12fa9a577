/* global RELEASE */
// `addServiceWorker.ts` prepends `RELEASE`: this export's id, files and top-level route segments.

const CACHE_PREFIX = 'riffle-release-';
const CACHE_NAME = CACHE_PREFIX + RELEASE.id;

/** Caches every file or none. An integrity mismatch, as during a deployment, leaves the previous release in use. */
async function cacheRelease() {
  const cache = await caches.open(CACHE_NAME);
  await cache.addAll(
    Object.entries(RELEASE.integrityByPath).map(([path, integrity]) => new Request(path, { integrity })),
  );
}

async function activateRelease() {
  const staleNames = (await caches.keys()).filter(
    (name) => name.startsWith(CACHE_PREFIX) && name !== CACHE_NAME,
  );
  await Promise.all(staleNames.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** Another tab may still need the previous release's lazy chunks. */
async function skipWaitingIfSingleTab() {
  const tabs = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (tabs.filter((tab) => tab.frameType !== 'nested').length <= 1) await self.skipWaiting();
}

/** Returns the cached path that answers `request`, or `null` for anything else, such as an API call. */
function findCachedPath(request) {
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== self.location.origin) return null;
  if (pathname in RELEASE.integrityByPath) return pathname;
  const isAppRoute = request.mode === 'navigate' && RELEASE.routeSegments.includes(pathname.split('/')[1]);
  return isAppRoute ? '/index.html' : null;
}

async function readFile(path, request) {
  return (await caches.match(path, { cacheName: CACHE_NAME, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(cacheRelease()));
self.addEventListener('activate', (event) => event.waitUntil(activateRelease()));
self.addEventListener('message', (event) => event.waitUntil(skipWaitingIfSingleTab()));
self.addEventListener('fetch', (event) => {
  const path = findCachedPath(event.request);
  if (path) event.respondWith(readFile(path, event.request));
});
