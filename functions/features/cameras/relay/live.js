/**
 * Live video through the relay. A view's document holds:
 * - `header`: the video's codec settings, in base64. They hold no picture;
 * - `segments`: the last few, as `writePlaylist` takes them. Each also has the camera's own number for it, `cameraSeq`,
 *   and the `spans` of stored pieces, each `{ piece, from, to }`, that make it up. They are stored as JSON text, because
 *   every viewer reads them twice a second, and Firestore's client is slow to decode many small values;
 * - `partial`: a segment whose last chunk has yet to come, or null;
 * - `nextSeq` and `breaks`: the number of the next segment, and the count of gaps so far;
 * - `first` and `next`: the numbers that its pieces have used.
 */
import { z } from 'zod';

import { relayRefusal } from './allowance.js';
import { startPlayer } from './leadIns.js';
import {
    addAsk,
    awaitChange,
    cameraSilent,
    isListening,
    keepOpen,
    livePath,
    newCounter,
    piecePath,
    readAsWatcher,
    relayPath,
    videoGone,
} from './session.js';
import { invalid, Refusal } from '../../../services/refusal.js';
import { transact } from '../../../services/transact.js';
import { Transaction } from '../../../services/Transaction.js';
import { MAX_RELAYED_SEGMENT_BYTES } from '../../../shared/cameras.js';
import { timeSchema } from '../../../shared/fields.js';
import { isEnoughToStart, usesLeadIns, writePlaylist } from '../../../shared/playlists.js';
import { SECOND_MS } from '../../../shared/time.js';
import { readAsCamera } from '../callingCamera.js';
import { getBytes, putBytes } from '../storedBytes.js';

/** A camera stops sending this long after the last fetch of a playlist, or after two segments if that is longer. */
export const LEASE_MS = 10 * SECOND_MS;
// Android's player gives up on a request after 8 s.
const FIRST_PICTURE_WAIT_MS = 7 * SECOND_MS;
// A lead-in takes a while to fetch, and what follows it must still be listed by then.
const LISTED_SEGMENTS = { usually: 6, withLeadIns: 10 };
const MAX_HEADER_BYTES = 16 * 1024;
const PIECES = { atOnce: 50, eachSecond: 5 };

const lengthSchema = z.int().min(1);
const headerChunk = z.object({ header: z.literal(true), length: lengthSchema.max(MAX_HEADER_BYTES) });
const segmentChunk = z.object({
    header: z.undefined().optional(),
    seq: z.int().min(0),
    at: timeSchema,
    durationMs: lengthSchema.max(15 * SECOND_MS, 'A segment lasts at most 15 s.'),
    size: lengthSchema.max(MAX_RELAYED_SEGMENT_BYTES, 'A segment holds at most 2 MB.'),
    offset: z.int().min(0),
    length: lengthSchema,
    leadInBytes: z.int().min(0).default(0),
    hasLeadIn: z.boolean().default(false),
});

export const chunksSchema = z
    .array(z.discriminatedUnion('header', [headerChunk, segmentChunk]))
    .min(1)
    .max(20);

const packed = (live) => ({ ...live, segments: JSON.stringify(live.segments) });
const unpacked = (stored) => stored && { ...stored, segments: JSON.parse(stored.segments) };

function withSegment(live, segment) {
    const isRepeat = live.segments.some(({ cameraSeq, at }) => cameraSeq === segment.cameraSeq && at === segment.at);
    if (isRepeat) return live;
    const last = live.segments.at(-1);
    const breaks = live.breaks + (last && segment.cameraSeq !== last.cameraSeq + 1 ? 1 : 0);
    const segments = [...live.segments, { ...segment, seq: live.nextSeq, breaks }];
    const listed = usesLeadIns(segments) ? LISTED_SEGMENTS.withLeadIns : LISTED_SEGMENTS.usually;
    return { ...live, segments: segments.slice(-listed), breaks, nextSeq: live.nextSeq + 1 };
}

/** The view's document once the `chunks` that make up `body` have been stored as its next piece. */
export function withUpload(before, chunks, body) {
    let live = { ...before, next: before.next + 1 };
    let to = 0;
    for (const { header, seq: cameraSeq, size, offset, length, ...facts } of chunks) {
        const span = { piece: before.next, from: to, to: (to += length) };
        const { partial } = live;
        live = { ...live, partial: null };
        if (header) {
            const text = body.toString('base64', span.from, span.to);
            if (text !== live.header) live = { ...live, header: text, segments: [] };
        } else if (live.header && (offset === 0 || (partial?.cameraSeq === cameraSeq && partial.size === offset))) {
            const spans = [...(offset === 0 ? [] : partial.spans), span];
            const segment = { ...facts, cameraSeq, size: offset + length, spans };
            live = segment.size < size ? { ...live, partial: segment } : withSegment(live, segment);
        }
    }
    return live;
}

/** Takes one upload from a camera, and says whether more is `wanted`. */
export async function takeLive(server, key, { view, chunks, body }) {
    if (chunks.reduce((sum, { length }) => sum + length, 0) !== body.length) {
        throw invalid({ path: ['chunks'], message: 'The lengths of the chunks must add up to that of the body.' });
    }
    const camera = { id: key.deviceId };
    const tx = new Transaction(server);
    const [device, relay, live] = await readAsCamera(tx, key, relayPath(camera), livePath(camera, view));
    if (relayRefusal(server, device) || !live || !(tx.now < relay?.views[view].until)) return { wanted: false };
    if (live.next - live.first > PIECES.atOnce + (PIECES.eachSecond * (tx.now - live.first)) / SECOND_MS) {
        const limit = { status: 'resource-exhausted', retryInMs: SECOND_MS };
        throw new Refusal('tooMany', 'This camera is sending video too often.', limit);
    }

    await putBytes(server, piecePath(camera, view, live.next), body);
    const { header } = tx.set(livePath(camera, view), packed(withUpload(unpacked(live), chunks, body)));
    // This is not tried again here, because its bytes lie under a number that another upload may have taken.
    if (!(await server.store.commit(tx.writes()))) throw new Refusal('busy', 'Send it again.', { status: 'aborted' });
    return { wanted: true, ...(!header && { needsHeader: true }) };
}

/** Starts or renews the lease on a view, and gives its document. Time is counted only while video is arriving. */
async function wantView(tx, watcher, view) {
    const [device, relay, stored] = await readAsWatcher(tx, watcher, relayPath(watcher), livePath(watcher, view));
    const live = unpacked(stored);
    const lease = isListening(device, relay, tx.now) && tx.now < relay.views[view]?.until && relay.views[view];
    const leaseMs = Math.max(LEASE_MS, 2 * (live?.segments.at(-1)?.durationMs ?? 0));
    if (lease && lease.until - tx.now > leaseMs / 2) return live;

    const spentMs = lease && live.next > lease.pieces ? tx.now - lease.renewedAt : 0;
    const { views } = await keepOpen(tx, device, { view, spentMs });
    const begun = live ?? { ...newCounter(tx.now), header: null, nextSeq: Math.floor(tx.now / SECOND_MS), breaks: 0 };
    const renewed = { until: tx.now + leaseMs, renewedAt: tx.now, pieces: begun.next };
    tx.update(relayPath(device), { views: { ...views, [view]: renewed } });
    if (lease) return live;

    addAsk(tx, device, { live: view }, leaseMs);
    // Any video that is left from an earlier viewer is cleared, or this viewer would take it for live.
    const cleared = { ...begun, segments: [], partial: null };
    tx.set(livePath(device, view), packed(cleared));
    return cleared;
}

/** The first fetch of a playlist wakes the camera and waits for its video. Each later one keeps it sending. */
export async function relayedPlaylist(server, watcher, { view, query: { player } }) {
    const { live, known } = await transact(server, async (tx) => ({
        live: await wantView(tx, watcher, view),
        known: tx.current(relayPath(watcher)).starts,
    }));
    // A watch can lag, and so show the segments that were just cleared.
    const enough = ({ segments, nextSeq }) =>
        (segments === live.segments || nextSeq > live.nextSeq) && isEnoughToStart(segments) && segments;
    const enoughIn = (stored) => enough(unpacked(stored));
    const segments =
        enough(live) || (await awaitChange(server, livePath(watcher, view), FIRST_PICTURE_WAIT_MS, enoughIn));
    if (!segments) throw cameraSilent();

    const starts = await startPlayer(server, watcher, { view, player, starts: known, segments });
    return Buffer.from(writePlaylist(segments, { player, starts }));
}

async function readLive(server, watcher, view) {
    const [, live] = await readAsWatcher(new Transaction(server), watcher, livePath(watcher, view));
    if (!live?.header) throw videoGone();
    return unpacked(live);
}

export const relayedHeader = async (server, watcher, { view }) =>
    Buffer.from((await readLive(server, watcher, view)).header, 'base64');

export async function relayedSegment(server, watcher, { view, seq }) {
    const segment = (await readLive(server, watcher, view)).segments.find((each) => each.seq === seq);
    if (!segment) throw videoGone();
    const parts = segment.spans.map(async ({ piece, from, to }) => {
        const bytes = await getBytes(server, piecePath(watcher, view, piece));
        if (!bytes) throw videoGone();
        return bytes.subarray(from, to);
    });
    return Buffer.concat(await Promise.all(parts));
}
