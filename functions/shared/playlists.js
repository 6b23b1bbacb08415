/** The HLS playlist of a camera's live video, which cameras and the relay write and the app reads. */
import { SECOND_MS } from './time.js';

// HLS has a player start this many segments from the end of a live playlist.
const START_SEGMENTS = 3;
const BITS_A_BYTE = 8;

const sumOf = (segments, field) => segments.reduce((sum, segment) => sum + segment[field], 0);

export const durationOf = (segments) => sumOf(segments, 'durationMs');

/**
 * Each segment is `{ seq, at, durationMs, size }`, oldest first, with `seq` counting up by one. Its `breaks` may count
 * the gaps in the video before it.
 */
export function writePlaylist(segments) {
    const [first] = segments;
    const longestMs = Math.max(...segments.map(({ durationMs }) => durationMs));
    const linesOf = ({ seq, at, durationMs, breaks }, index) => [
        ...(index > 0 && breaks !== segments[index - 1].breaks ? ['#EXT-X-DISCONTINUITY'] : []),
        `#EXT-X-PROGRAM-DATE-TIME:${new Date(at).toISOString()}`,
        `#EXTINF:${(durationMs / SECOND_MS).toFixed(3)},`,
        `${seq}.m4s`,
    ];
    return [
        '#EXTM3U',
        '#EXT-X-VERSION:7',
        `#EXT-X-TARGETDURATION:${Math.max(1, Math.round(longestMs / SECOND_MS))}`,
        `#EXT-X-MEDIA-SEQUENCE:${first.seq}`,
        ...(first.breaks ? [`#EXT-X-DISCONTINUITY-SEQUENCE:${first.breaks}`] : []),
        '#EXT-X-MAP:URI="init.mp4"',
        `#EXT-X-BITRATE:${Math.ceil((sumOf(segments, 'size') * BITS_A_BYTE) / durationOf(segments))}`,
        ...segments.flatMap(linesOf),
        '',
    ].join('\n');
}

/**
 * Gives null for text that lists no segment. Otherwise it gives the `count` of segments ever listed and, where the
 * playlist tells them, its `bytesPerMs` and the moment that a player which opens it now `startsAt`.
 */
export function readPlaylist(text) {
    const valuesOf = (tag) => [...text.matchAll(new RegExp(`^#${tag}:(.*)`, 'gm'))].map(([, value]) => value);
    const durations = valuesOf('EXTINF').map((value) => Math.round(parseFloat(value) * SECOND_MS));
    if (durations.length === 0) return null;
    const offsetOf = (index) => durations.slice(0, index).reduce((sum, spanMs) => sum + spanMs, 0);
    // Some cameras date only their newest segments.
    const undated = text.split('#EXT-X-PROGRAM-DATE-TIME')[0].split('#EXTINF').length - 1;
    const firstAt = Date.parse(valuesOf('EXT-X-PROGRAM-DATE-TIME')[0]) - offsetOf(undated);
    return {
        count: Number(valuesOf('EXT-X-MEDIA-SEQUENCE')[0] ?? 0) + durations.length,
        bytesPerMs: valuesOf('EXT-X-BITRATE')[0] / BITS_A_BYTE || null,
        startsAt: firstAt + offsetOf(-START_SEGMENTS) || null,
    };
}
