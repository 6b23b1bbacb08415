import { fetchFromCamera, forgetLink, linkTo } from './cameraLink.js';
import { recordingsSchema, viewsOf } from '../../../functions/shared/cameras.js';
import { supports } from '../../../functions/shared/devices.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { Problem } from '../../../utils/problemWords.js';

const RENEW_EARLY_MS = 20 * SECOND_MS;

/** The camera interface (see `camera.js`) for a device that speaks `docs/device-protocol.md`. */
export function protocolCamera(device) {
    const reconnect = () => forgetLink(device);
    const now = () => linkTo(device).then(({ aheadMs }) => Date.now() + aheadMs);

    async function urlOf(path, query) {
        const { base } = await linkTo(device);
        return query ? `${base}/${path}?${new URLSearchParams(query)}` : `${base}/${path}`;
    }

    async function ask(path, query, options) {
        return fetchFromCamera(await urlOf(path, query), options).catch((error) => {
            reconnect();
            throw error;
        });
    }

    const tell = (path, query, body) => ask(path, query, { method: 'POST', body });

    return {
        can: {
            snapshot: true,
            replay: supports(device, 'localRecord'),
            thumbnail: true,
            streamClips: true,
            move: supports(device, 'ptz'),
            talk: supports(device, 'talk'),
        },
        views: viewsOf(device.kind),
        lagMs: 4 * SECOND_MS,
        connect: () => linkTo(device),
        reconnect,
        now,
        recordingNow: now,

        async live(view) {
            const { base, endsAt } = await linkTo(device);
            const source = { uri: `${base}/${view}/live.m3u8`, contentType: 'hls' };
            return { source, playlist: source, renewInMs: endsAt - RENEW_EARLY_MS - Date.now() };
        },

        snapshot: async (view) => ({ uri: await urlOf(`${view}/snapshot.jpg`) }),
        thumbnail: async (view, at) => ({ uri: await urlOf(`${view}/snapshot.jpg`, { at }) }),

        async clip(view, { from, to }) {
            return { source: { uri: await urlOf(`${view}/clip.mp4`, { from, to }) }, span: { from, to } };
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
