// A service worker. It adds headers to what a video element fetches from under a given address.
const headersUnder = new Map();

self.addEventListener('message', ({ data: { folder, headers }, ports: [reply] }) => {
    headersUnder.set(folder, headers);
    self.clients.claim().then(() => reply.postMessage('ready'));
});

self.addEventListener('fetch', (event) => {
    const { url, mode } = event.request;
    const headers = mode === 'no-cors' && headersUnder.get(new URL('.', url).href);
    if (headers) event.respondWith(fetch(url, { headers, cache: 'no-store' }));
});
