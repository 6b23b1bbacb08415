import { framesIn, spanOf, VIDEO, writeFragment } from './mp4.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const SEGMENT_MS = 0.9 * SECOND_MS;
// With key frames further apart than this, segments are cut between them.
const LONGEST_SEGMENT_MS = 2.5 * SECOND_MS;
const CUT_AT_BYTES = 1024 * 1024;
// A camera that stops sending key frames must not fill the memory.
const MOST_BYTES_SINCE_KEY = 16 * CUT_AT_BYTES;
const KEPT_SEGMENTS = 10;
// Video that has been this late for this long shows that the camera's clock is slow, and not that the Wi-Fi stalled.
const DRIFT = { lateMs: SECOND_MS, segments: 30 };

const sizeOf = (samples) => samples.reduce((sum, { bytes }) => sum + bytes.length, 0);

/** Squeezes the `earlier` frames, which a decoder needs, into the time of the first frame of `samples`. */
function squeezedBefore(samples, earlier) {
    const [first] = framesIn(samples);
    const squeezed = [...earlier, first];
    const step = Math.max(1, Math.floor(first.duration / squeezed.length));
    const squeeze = (frame, index) => ({
        ...frame,
        time: first.time + index * step,
        duration: step,
        delay: Math.round((frame.delay * step) / Math.max(1, first.duration)),
    });
    return [...squeezed.map(squeeze), ...samples.filter((sample) => sample !== first)];
}

/**
 * Cuts one connection's video into segments, and keeps the last few. A segment is
 * `{ seq, at, durationMs, size, leadInBytes, bytes, fromMs, toMs, isKey }`, where `at` is by `now()`, never by the
 * camera's clock.
 *
 * A player starts three segments from the end, so cutting only at key frames would put a camera whose key frames are 10 s
 * apart 40 s behind. Such video is cut every second instead, and a new viewer's first segment is given a lead-in.
 */
export class LiveVideo {
    segments = [];

    #options;
    #nextSeq;
    #pending = [];
    #sinceKey = [];
    #keysAreSparse = false;
    // The time at which the stream's own time was zero.
    #startedAt = Infinity;
    #recentLateMs = [];

    constructor({ header, firstSeq, ...options }) {
        this.header = header;
        this.#nextSeq = firstSeq;
        this.#options = options;
    }

    /** The frames that make up the present picture, or none if there has been no key frame. */
    get latest() {
        return this.#sinceKey;
    }

    /** Takes the next `samples`, in which only the first frame may be a key frame. */
    add(samples) {
        const span = spanOf(samples);
        if (span) {
            const sinceKeyMs = span.fromMs - spanOf(this.#sinceKey)?.fromMs;
            this.#keysAreSparse = sinceKeyMs > LONGEST_SEGMENT_MS || (this.#keysAreSparse && !span.isKey);
            if (this.#isDue(span)) this.#cut();
            this.#startedAt = Math.min(this.#startedAt, this.#options.now() - span.toMs);
            const canDecode = this.#sinceKey.length > 0 && sizeOf(this.#sinceKey) < MOST_BYTES_SINCE_KEY;
            if (span.isKey) this.#sinceKey = framesIn(samples);
            else this.#sinceKey = canDecode ? [...this.#sinceKey, ...framesIn(samples)] : [];
        }
        if (this.#sinceKey.length > 0) this.#pending.push(...samples);
    }

    /** `now()` has jumped by `shiftMs`. */
    redate(shiftMs) {
        this.#startedAt += shiftMs;
        for (const segment of this.segments) segment.at += shiftMs;
    }

    segmentAt(seq) {
        return this.segments.find((segment) => segment.seq === seq);
    }

    /** `{ header, samples }` that end with the frame shown `at` that time, or null if no kept segment holds it. */
    momentAt(at) {
        const segment = this.segments.findLast((each) => each.at <= at);
        if (!segment || at > segment.at + segment.durationMs) return null;
        const isShownBy = ({ time }) => time / VIDEO.ticksPerMs <= segment.fromMs + (at - segment.at);
        return { header: this.header, samples: [...segment.earlier, ...framesIn(segment.samples).filter(isShownBy)] };
    }

    /** The bytes of a segment for a player that starts with it, and so lacks the frames since the last key frame. */
    withLeadIn(seq) {
        const segment = this.segmentAt(seq);
        return segment && writeFragment(squeezedBefore(segment.samples, segment.earlier), seq);
    }

    #isDue(next) {
        const pending = spanOf(this.#pending);
        if (!pending) return false;
        const isLongEnough = next.fromMs - pending.fromMs >= SEGMENT_MS;
        if (next.isKey) return isLongEnough || !pending.isKey;
        return (isLongEnough && this.#keysAreSparse) || sizeOf(this.#pending) >= CUT_AT_BYTES;
    }

    #cut() {
        const [samples, seq] = [this.#pending.splice(0), this.#nextSeq++];
        const [span, bytes] = [spanOf(samples), writeFragment(samples, seq)];
        const [{ time: firstTime }] = framesIn(samples);
        const earlier = this.#sinceKey.filter(({ time }) => time < firstTime);
        this.#followDrift(span);
        const segment = {
            ...{ ...span, seq, bytes, size: bytes.length, samples, earlier },
            at: Math.round(this.#startedAt + span.fromMs),
            durationMs: Math.max(1, Math.round(span.toMs - span.fromMs)),
            leadInBytes: sizeOf(earlier),
        };
        this.segments = [...this.segments, segment].slice(-KEPT_SEGMENTS);
        this.#options.onSegment(segment);
    }

    #followDrift({ toMs }) {
        this.#recentLateMs.push(this.#options.now() - this.#startedAt - toMs);
        if (this.#recentLateMs.length < DRIFT.segments) return;
        const leastLateMs = Math.min(...this.#recentLateMs.splice(0));
        if (leastLateMs > DRIFT.lateMs) this.#startedAt += leastLateMs;
    }
}
