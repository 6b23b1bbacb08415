import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { beaconOf } from '../beacons.js';
import { findLink } from '../links.js';
import { pageModel } from './model.js';
import { drillPage, missingPage, sosPage } from './view.js';
import { settings } from '../../../services/settings.js';
import { unpackTrail } from '../../../shared/sosTrail.js';
import { sessionPath, trailPath } from '../session/records.js';

// Messaging apps often take the full stop or bracket after a link for part of it.
const TOKEN_IN_PATH = /^\/([\w-]{32})(?![\w-])/;

const compress = promisify(gzip);

const privateHeaders = (tileUrl) => ({
    'Content-Type': 'text/html; charset=utf-8',
    'Cache-Control': 'no-store',
    'Referrer-Policy': 'no-referrer',
    'X-Robots-Tag': 'noindex, nofollow, noarchive, nosnippet',
    'X-Content-Type-Options': 'nosniff',
    'Content-Security-Policy': [
        "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; frame-ancestors 'none'; img-src data:",
        ...(tileUrl ? [new URL(tileUrl).origin] : []),
    ].join(' '),
});

/** An SOS's own link points to its session. Any other holds what it shows, apart from where its vehicles are now. */
async function readShown(store, link) {
    const ids = { userId: link.ownerId, id: link.sessionId };
    const ofSession = link.kind === 'sos' ? [sessionPath(ids), trailPath(ids)] : [];
    const paths = [...link.vehicles.flatMap(({ path }) => [path, `${path}/vehicle/live`]), ...ofSession];
    const found = paths.length > 0 ? (await store.read(paths)).map(({ data }) => data) : [];

    const beacons = link.vehicles.flatMap(({ last }, index) => {
        const [device, live] = found.slice(2 * index);
        return device ? beaconOf(device, live) : (last ?? []);
    });
    const [session, trail] = link.kind === 'sos' ? found.slice(-2) : [link.session, link.trail];
    return link.kind === 'sos' && !session ? null : { link, session, trail: unpackTrail(trail?.points), beacons };
}

async function pageFor(server, request, tiles) {
    const [, shareToken] = TOKEN_IN_PATH.exec(request.path) ?? [];
    const link = shareToken && (await findLink(server, shareToken));
    const shown = link && (await readShown(server.store, link));
    if (!shown) return null;

    const draw = link.kind === 'drill' ? drillPage : sosPage;
    return draw(pageModel(shown, server.clock.now()), {
        tiles,
        wholeTrail: request.query.view === 'trail',
        onApple: /iPhone|iPad|Macintosh/.test(request.get('User-Agent')),
    });
}

/** Only reads, because chat apps open links on their own to make previews. */
export async function serveSosPage(server, request, response) {
    const { MAIGADI_TILE_URL: url, MAIGADI_TILE_CREDIT: credit } = settings();
    const page = await pageFor(server, request, url ? { url, credit } : null);
    const body = String(page ?? missingPage());

    response.status(page ? 200 : 404).set(privateHeaders(url));
    if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').end(await compress(body));
    else response.end(body);
}
