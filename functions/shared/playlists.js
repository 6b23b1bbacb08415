/**
 * The HLS playlist of a camera's live video, which cameras and the relay write and the app reads.
 *
 * A segment is `{ seq, at, durationMs, size }`, with `seq` counting up by one. Its `breaks` may count the gaps in the video
 * before it. One that does not begin with a key frame can be a player's first only with its *lead-in*, which is the frames
 * back to the last key frame. It gives their size in `leadInBytes`, and `hasLeadIn` if it already holds them.
 */
import { SECOND_MS } from './time.js';

// HLS has a player start this many segments from the end of a live playlist.
const START_SEGMENTS = 3;
const START_MS = 2.5 * SECOND_MS;
const KEPT_STARTS = 30;
const MOST_RELAYED_START_BYTES = 2e6;
const BITS_A_BYTE = 8;

const durationOf = (segments) => segments.reduce((sum, { durationMs }) => sum + durationMs, 0);

const ownBytesOf = (segments) =>
    segments.reduce((sum, { size, hasLeadIn, leadInBytes }) => sum + size - (hasLeadIn ? leadInBytes : 0), 0);

const startOf = (segments) => segments.slice(-START_SEGMENTS)[0];

/** Whether a player can start on these `segments` without stalling. */
export const isEnoughToStart = (segments) => segments.length >= START_SEGMENTS || durationOf(segments) >= START_MS;

export const usesLeadIns = (segments) => segments.some(({ leadInBytes }) => leadInBytes > 0);

export const needsLeadIn = ({ leadInBytes, hasLeadIn }) => leadInBytes > 0 && !hasLeadIn;

/** Whether a segment has a lead-in that is small enough to relay. For a larger one, the next key frame comes sooner. */
export const isLeadInRelayed = ({ size, leadInBytes }) =>
    leadInBytes > 0 && size + leadInBytes <= MOST_RELAYED_START_BYTES;

export const leadInName = (seq) => `${seq}-lead-in.m4s`;

/**
 * What a player fetches does not show where it starts: Chromium fetches the first listed segment only to learn its
 * format. So each player names itself, and is told where to start. `starts` lists the `{ player, seq }` of the last few.
 * This gives the first segment for a `player` that is not among them, or null if it may start wherever it likes.
 */
export const newStartFor = (player, starts, segments) =>
    player && usesLeadIns(segments) && !starts.some((start) => start.player === player) ? startOf(segments) : null;

export const withStart = (starts, start) => [...starts, start].slice(-KEPT_STARTS);

/** Lists `segments`, oldest first. A `player` that is in `starts` is offered nothing from before its start. */
export function writePlaylist(all, { player, starts = [] } = {}) {
    const startSeq = starts.find((start) => start.player === player)?.seq;
    const segments = all.filter(({ seq }) => !(seq < startSeq));
    const [first] = segments;
    const longestMs = Math.max(...segments.map(({ durationMs }) => durationMs));
    const linesOf = ({ seq, at, durationMs, breaks }, index) => [
        ...(index > 0 && breaks !== segments[index - 1].breaks ? ['#EXT-X-DISCONTINUITY'] : []),
        `#EXT-X-PROGRAM-DATE-TIME:${new Date(at).toISOString()}`,
        `#EXTINF:${(durationMs / SECOND_MS).toFixed(3)},`,
        seq === startSeq && needsLeadIn(first) ? leadInName(seq) : `${seq}.m4s`,
    ];
    return [
        '#EXTM3U',
        '#EXT-X-VERSION:7',
        `#EXT-X-TARGETDURATION:${Math.max(1, Math.round(longestMs / SECOND_MS))}`,
        `#EXT-X-MEDIA-SEQUENCE:${first.seq}`,
        ...(first.breaks ? [`#EXT-X-DISCONTINUITY-SEQUENCE:${first.breaks}`] : []),
        // A player may fetch the playlist again before it starts, and find that it has grown.
        ...(first.seq === startSeq ? ['#EXT-X-START:TIME-OFFSET=0'] : []),
        // To a player this is a comment. The app adds it to the data used.
        ...(usesLeadIns(segments) ? [`#LEAD-IN-BYTES:${startOf(segments).leadInBytes}`] : []),
        '#EXT-X-MAP:URI="init.mp4"',
        `#EXT-X-BITRATE:${Math.ceil((ownBytesOf(segments) * BITS_A_BYTE) / durationOf(segments))}`,
        ...segments.flatMap(linesOf),
        '',
    ].join('\n');
}

/**
 * Gives null for text that lists no segment. Otherwise it gives the `count` of segments ever listed and, where the
 * playlist tells them, its `bytesPerMs`, the moment that a player which opens it now `startsAt`, and the `startBytes`
 * that such a player fetches before it shows anything.
 */
export function readPlaylist(text) {
    const valuesOf = (tag) => [...text.matchAll(new RegExp(`^#${tag}:(.*)`, 'gm'))].map(([, value]) => value);
    const durations = valuesOf('EXTINF').map((value) => Math.round(parseFloat(value) * SECOND_MS));
    if (durations.length === 0) return null;
    const offsetOf = (index) => durations.slice(0, index).reduce((sum, spanMs) => sum + spanMs, 0);
    // Some cameras date only their newest segments.
    const undated = text.split('#EXT-X-PROGRAM-DATE-TIME')[0].split('#EXTINF').length - 1;
    const firstAt = Date.parse(valuesOf('EXT-X-PROGRAM-DATE-TIME')[0]) - offsetOf(undated);
    const bytesPerMs = valuesOf('EXT-X-BITRATE')[0] / BITS_A_BYTE || null;
    return {
        count: Number(valuesOf('EXT-X-MEDIA-SEQUENCE')[0] ?? 0) + durations.length,
        bytesPerMs,
        startsAt: firstAt + offsetOf(-START_SEGMENTS) || null,
        startBytes:
            (Number(valuesOf('LEAD-IN-BYTES')[0]) || 0) + bytesPerMs * (offsetOf(Infinity) - offsetOf(-START_SEGMENTS)),
    };
}
