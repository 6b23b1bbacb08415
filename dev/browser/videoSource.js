/** A video element sends no headers, so the service worker in `dev/public/` adds them. */
export async function videoSource(source) {
    await navigator.serviceWorker.register('/videoHeaders.js');
    const { active } = await navigator.serviceWorker.ready;
    const { port1, port2 } = new MessageChannel();
    active.postMessage({ folder: new URL('.', source.uri).href, headers: source.headers }, [port2]);
    await new Promise((resolve) => (port1.onmessage = resolve));
    return source;
}
