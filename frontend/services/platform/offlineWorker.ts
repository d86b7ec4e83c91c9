// The web build's service worker. It keeps the app's own files, so that the page opens offline. It never touches the API.

/** Each is named by its content. The build fills them in. */
declare const BUILD_FILES: string[];

interface WorkerEvent {
  request: Request;
  waitUntil(work: Promise<unknown>): void;
  respondWith(reply: Promise<Response>): void;
}
declare const self: {
  addEventListener(type: 'install' | 'activate' | 'fetch', listener: (event: WorkerEvent) => void): void;
  skipWaiting(): Promise<void>;
  clients: { claim(): Promise<void> };
};

const CACHE = 'app';
const KEPT = ['/', ...BUILD_FILES];
const PAGE_TIMEOUT = 3000;
/** The server's own pages, for which the app's page is no substitute. */
const SERVER_PAGES = ['/privacy', '/health', '/ready'];

const pathOf = (request: Request) => new URL(request.url).pathname;

async function dropOlderBuilds() {
  const cache = await caches.open(CACHE);
  for (const request of await cache.keys()) if (!KEPT.includes(pathOf(request))) await cache.delete(request);
}

/** The server's page when it answers, so that a new release is never held back; else the kept one. */
async function page(request: Request): Promise<Response> {
  const answer = fetch(request);
  const inTime = await Promise.race([
    answer.catch(() => null),
    new Promise<null>((resolve) => setTimeout(resolve, PAGE_TIMEOUT, null)),
  ]);
  return inTime && inTime.status < 500 ? inTime : ((await caches.match('/', { ignoreVary: true })) ?? answer);
}

self.addEventListener('install', (event) =>
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.addAll(KEPT))
      .then(() => self.skipWaiting()),
  ),
);
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds().then(() => self.clients.claim())));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (SERVER_PAGES.includes(pathOf(request))) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (BUILD_FILES.includes(pathOf(request)))
    event.respondWith(caches.match(pathOf(request), { ignoreVary: true }).then((kept) => kept ?? fetch(request)));
});

export {};
