import { once } from 'node:events';

import express from 'express';

import { HOST } from '../../dev/addresses.js';
import { clipOf, firstLiveSecond, fragmentOf, headerOf, liveSegmentsOf, secondOf } from '../../dev/footage/reel.js';
import { writePlaylist } from '../../functions/shared/playlists.js';
import { DAY_MS, SECOND_MS } from '../../functions/shared/time.js';

const SCENE = 'gate-1-1';
const HLS = 'application/vnd.apple.mpegurl';
const CODECS = { 'H.264': 'avc1.4d401e', 'H.265': 'hvc1.1.6.L93.B0' };
const CROSS_ORIGIN = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': 'Authorization' };

/**
 * What the app asks of MediaMTX, for one stream named "camera" that has been recorded for a day. It wants its
 * `password`, if it has one, and says that its video is in `codec`. `test/interop` has the real one.
 */
export async function startMockRecorder() {
    const recorder = { password: null, codec: 'H.264' };
    const startedAt = Date.now();

    function admit(request, response, next) {
        response.set({ ...CROSS_ORIGIN, 'Cache-Control': 'no-store' });
        const signed = request.get('Authorization') === `Basic ${btoa(`maigadi:${recorder.password}`)}`;
        if (signed || !recorder.password || request.method === 'OPTIONS') return next();
        response.status(401).json({ error: 'authentication error' });
    }

    function list({ query }, response) {
        const from = query.start ? Date.parse(query.start) : startedAt - DAY_MS;
        const duration = (Math.min(Date.now(), Date.parse(query.end)) - from) / SECOND_MS;
        response.json([{ start: new Date(from), duration }]);
    }

    const index = () =>
        `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=300000,CODECS="${CODECS[recorder.codec]},mp4a.40.2"\nlive.m3u8\n`;
    const playlist = () => writePlaylist(liveSegmentsOf(() => SCENE, Date.now()));
    const segment = (second) => fragmentOf(SCENE, Number(second), firstLiveSecond(startedAt));
    const clip = ({ start, duration }) => clipOf(() => SCENE, secondOf(Date.parse(start)), Math.ceil(duration));

    const listener = express()
        .use(admit)
        .get('/camera/index.m3u8', (_request, response) => response.type(HLS).end(index()))
        .get('/camera/live.m3u8', (_request, response) => response.type(HLS).end(playlist()))
        .get('/camera/init.mp4', (_request, response) => response.type('mp4').end(headerOf(SCENE)))
        .get('/camera/:second.m4s', ({ params }, response) => response.type('mp4').end(segment(params.second)))
        .get('/list', list)
        .get('/get', ({ query }, response) => response.type('mp4').end(clip(query)))
        .listen(0, HOST);
    await once(listener, 'listening');

    const stop = () => listener.close().closeAllConnections();
    return Object.assign(recorder, { address: `${HOST}:${listener.address().port}`, stop });
}
