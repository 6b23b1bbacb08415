import { linkPath } from './links.js';
import { userPath } from '../../shared/paths.js';
import { lagosClock } from '../../shared/time.js';

const page = (body) =>
    `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">` +
    `<meta http-equiv="refresh" content="10"><title>Maigadi</title><main>${body}</main>`;

function describe({ status, lastLat, lastLng, lastFixAt }) {
    const place = lastFixAt ? `${lastLat.toFixed(5)}, ${lastLng.toFixed(5)} at ${lagosClock(lastFixAt)}` : null;
    return `<h1>SOS ${status}</h1><p>${place ?? 'No location yet'}</p>`;
}

export async function serveSosPage({ store, clock }, request, response) {
    response.set({ 'Cache-Control': 'no-store', 'Referrer-Policy': 'no-referrer', 'X-Robots-Tag': 'noindex' });
    const [{ data: link }] = await store.read([linkPath(request.path.slice(1))]);
    if (!link || (link.expiresAt && link.expiresAt <= clock.now())) {
        response.status(404).send(page('<h1>This link does not work</h1>'));
        return;
    }
    const [{ data: session }] = await store.read([userPath(link.ownerId, 'sosSessions', link.sessionId)]);
    response.send(page(describe(session)));
}
