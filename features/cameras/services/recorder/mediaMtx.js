import { basicAuth, wrongLogin } from './httpAuth.js';
import { SECOND_MS } from '../../../../functions/shared/time.js';
import { Problem } from '../../../../utils/problemWords.js';
import { inMinutes, stretchesSchema } from '../../utils/stretches.js';
import { readJson, request, unreachable } from '../request.js';

// The first request for a stream waits for its first segments.
const ANSWER_LIMIT_MS = 14 * SECOND_MS;
const RECENT_MS = 10 * SECOND_MS;

const silent = () => unreachable('The recorder did not answer. Is it on, and is this phone on its Wi-Fi?');
const noStream = () => new Problem('noStream', { message: 'The recorder gets no video from the camera.' });
const stranger = () => new Problem('badAnswer', { message: 'What answers at that address is not the recorder.' });

const isMediaMtx = ({ headers, text }) =>
    /mediamtx/i.test(headers.get('www-authenticate')) || readJson(text)?.error === 'authentication error';

const isoOf = (at) => new Date(at).toISOString();

/** One stream of a MediaMTX server. */
export function createMediaMtx({ liveUrl, playbackUrl, stream }, getLogin) {
    let aheadMs = 0;
    const now = () => Date.now() + aheadMs;

    async function get(url, sentHeaders) {
        const options = { headers: sentHeaders, limitMs: ANSWER_LIMIT_MS };
        const answer = await request(url, options).catch(() => Promise.reject(silent()));
        aheadMs = Date.parse(answer.headers.get('date')) - Date.now() || 0;
        return { ...answer, sentHeaders };
    }

    /** On another Wi-Fi something else may hold the same local address, so the password waits to be asked for. */
    async function ask(url) {
        const unsigned = await get(url);
        if (unsigned.status !== 401) return unsigned;
        if (!/^https:/i.test(url) && !isMediaMtx(unsigned)) throw stranger();
        const login = await getLogin();
        const signed = login && (await get(url, { Authorization: basicAuth(login) }));
        if (!signed || signed.status === 401) throw wrongLogin('recorder');
        return signed;
    }

    /** The unbroken stretches within a span, oldest first and cut to fit it. */
    async function list({ from, to }) {
        const query = new URLSearchParams({ path: stream, ...(from && { start: isoOf(from) }), end: isoOf(to) });
        const { status, text, sentHeaders } = await ask(`${playbackUrl}/list?${query}`);
        const neverRecorded = status === 400 && /no such file|cannot find/.test(text);
        const stretches = status === 404 || neverRecorded ? [] : stretchesSchema.safeParse(readJson(text)).data;
        if (!stretches) throw stranger();
        return { stretches, sentHeaders };
    }

    return {
        now,

        async live() {
            const folder = `${liveUrl}/${stream}`;
            // MediaMTX lets this playlist be cached, which would hide a camera that has just gone off.
            const { status, text, sentHeaders } = await ask(`${folder}/index.m3u8?at=${Date.now()}`);
            if (status === 404) throw noStream();
            const [, variant] = /^#EXT-X-STREAM-INF.*\s+(\S+)/m.exec(text) ?? [];
            if (!variant) throw stranger();
            return {
                source: { uri: `${folder}/index.m3u8`, headers: sentHeaders, contentType: 'hls' },
                playlist: { uri: `${folder}/${variant}`, headers: sentHeaders },
            };
        },

        isRecording: async () => (await list({ from: now() - RECENT_MS, to: now() })).stretches.length > 0,

        async recordings(span) {
            const { stretches } = await list({ to: span.to });
            return { oldestAt: stretches[0]?.from ?? null, recordings: inMinutes(stretches, span) };
        },

        /** A clip ends at the first break in the recording, so it takes the span's longest stretch. */
        async clip(span) {
            const { stretches, sentHeaders } = await list(span);
            const [longest] = stretches.sort((one, other) => other.duration - one.duration);
            if (!longest) throw new Problem('notRecorded', { message: 'The recorder holds nothing from that time.' });
            const { start, duration, from, to } = longest;
            const query = new URLSearchParams({ path: stream, start, duration, format: 'mp4' });
            return { source: { uri: `${playbackUrl}/get?${query}`, headers: sentHeaders }, span: { from, to } };
        },
    };
}
