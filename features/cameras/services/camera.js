import { forgetLink, isStillLocal, linkTo } from './cameraLink.js';
import { countData } from './dataMeter.js';
import { fetchFromCamera } from './request.js';
import { RECENT_MS } from '../../../functions/shared/cameraRequests.js';
import { recordingsSchema, viewsOf } from '../../../functions/shared/cameras.js';
import { supports } from '../../../functions/shared/devices.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { newId } from '../../../services/ids.js';
import { Problem } from '../../../utils/problemWords.js';

const RENEW_EARLY_MS = 20 * SECOND_MS;
// The relay may have to wake the camera, and says so itself if that fails.
const RELAY_LIMIT_MS = 22 * SECOND_MS;
const AS_BYTES = { 'Content-Type': 'application/octet-stream' };

/**
 * How screens use a camera, which speaks `docs/device-protocol.md`. A source is a `{ uri }`, and one that has `onFetched`
 * is told how many bytes it took. Every camera has:
 *
 * - `can`: which of the operations below it offers. Screens hide the rest and never call for them
 * - `views`: `['main']`, or `['front', 'cabin']`
 * - `lagMs`: how far behind its live picture starts, for when its playlist gives no times
 * - `reconnect()`: makes the next call find the camera afresh
 * - `now()`: the time by the clock that dates its recordings
 * - `live(view)`: the `source` to play, that of the `playlist` that lists its segments, and how far its clock is
 *   `aheadMs`. It also gives `renewInMs`, and the `route` and `direct` of its link (see `cameraLink.js`)
 * - `connect()`, which finds the route ahead of time and gives it, and `isStillLocal()`
 *
 * | With `can` | It also has |
 * | --- | --- |
 * | `snapshot` | `snapshot(view, at)`: the source of a picture of that moment, or of the present |
 * | `replay` | `recordings(view, span)`, and `thumbnail(view, at)`: the source of a picture from one |
 * | | `clip(view, span)`: a `source`, the part of the `span` that it holds, and whether it `streams` as it arrives |
 * | `move` | `move(direction)`, which must end by itself within a second, and `stop()` |
 * | `talk` | `talk({ talkId, rate, bytes })` |
 *
 * All calls but `reconnect` are async, and fail with a `Problem`. Staff `onlyWatch`, so they can only take a snapshot.
 */
export function cameraFor(device, { onlyWatch = false } = {}) {
    const reconnect = () => forgetLink(device);
    const now = () => linkTo(device, { asItIs: true }).then(({ aheadMs }) => Date.now() + aheadMs);
    // Firmware from before the relay can give an earlier moment only from a recording.
    const remembers = supports(device, 'localRecord') || device.camera.relays;

    const sourceOn = ({ base, route }, path, query) => ({
        uri: query ? `${base}/${path}?${new URLSearchParams(query)}` : `${base}/${path}`,
        onFetched: (bytes) => route !== 'local' && countData(device.id, bytes),
    });

    const sourceOf = async (path, query) => sourceOn(await linkTo(device), path, query);

    async function ask(path, query, options = {}) {
        const link = await linkTo(device, { asItIs: options.method === 'POST' });
        const { uri, onFetched } = sourceOn(link, path, query);
        onFetched(options.body?.length ?? 0);
        const limit = link.route === 'relay' && { limitMs: RELAY_LIMIT_MS };
        return fetchFromCamera(uri, { ...options, ...limit }).catch((error) => {
            reconnect();
            throw error;
        });
    }

    const tell = (path, query, body) => ask(path, query, { method: 'POST', ...(body && { body, headers: AS_BYTES }) });

    return {
        can: {
            snapshot: true,
            replay: !onlyWatch && supports(device, 'localRecord'),
            move: !onlyWatch && supports(device, 'ptz'),
            talk: !onlyWatch && supports(device, 'talk'),
        },
        views: viewsOf(device.kind),
        lagMs: 4 * SECOND_MS,
        async connect() {
            const link = await linkTo(device);
            return (await link.direct)?.route ?? link.route;
        },
        isStillLocal: () => isStillLocal(device),
        reconnect,
        now,

        async live(view) {
            const { base, route, aheadMs, endsAt, direct } = await linkTo(device);
            const uri = `${base}/${view}/live.m3u8`;
            // A player that has a name can be started between key frames. Firmware from before the relay expects none.
            const playerUri = device.camera.relays ? `${uri}?player=${newId()}` : uri;
            return {
                source: { uri: playerUri, contentType: 'hls' },
                playlist: { uri },
                route,
                aheadMs,
                direct,
                renewInMs: endsAt - RENEW_EARLY_MS - Date.now(),
            };
        },

        async snapshot(view, at) {
            if (onlyWatch && at && at < (await now()) - RECENT_MS) {
                throw new Problem('notAllowed', { message: 'You can save only a picture from the last minute.' });
            }
            return sourceOf(`${view}/snapshot.jpg`, at && remembers ? { at } : null);
        },
        thumbnail: (view, at) => sourceOf(`${view}/snapshot.jpg`, { at }),

        async clip(view, { from, to }) {
            const link = await linkTo(device);
            const span = { from, to };
            // The relay takes no byte ranges, which a player needs.
            return {
                source: sourceOn(link, `${view}/clip.mp4`, span),
                span,
                route: link.route,
                streams: link.route !== 'relay',
            };
        },

        async recordings(view, { from, to }) {
            const { data } = recordingsSchema.safeParse(await ask(`${view}/recordings`, { from, to }));
            if (!data) throw new Problem('badAnswer', { message: 'The camera sent a list that the app cannot read.' });
            return data;
        },

        move: (direction) => tell('move', { direction }),
        stop: () => tell('stop'),
        talk: ({ talkId, rate, bytes }) => tell('talk', { talkId, rate }, bytes),
    };
}
