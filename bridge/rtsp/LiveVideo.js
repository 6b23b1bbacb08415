import { framesIn, spanOf, writeFragment } from './mp4.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const SEGMENT_MS = 0.9 * SECOND_MS;
// With key frames further apart than this, segments are cut between them.
const LONGEST_SEGMENT_MS = 2.5 * SECOND_MS;
const CUT_AT_BYTES = 1024 * 1024;
const MOST_SEGMENT_BYTES = 2 * CUT_AT_BYTES;
// A camera that stops sending key frames must not fill the memory.
const MOST_BYTES_SINCE_KEY = 16 * CUT_AT_BYTES;
const KEPT_SEGMENTS = 8;
// Video that has been this late for this long shows that the camera's clock is slow, and not that the Wi-Fi stalled.
const DRIFT = { lateMs: SECOND_MS, segments: 30 };

const sizeOf = (samples) => samples.reduce((sum, { bytes }) => sum + bytes.length, 0);

/** Squeezes the `earlier` frames, which a decoder needs, into the time of the first frame of `samples`. */
function withLeadIn(earlier, samples) {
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
 * `{ seq, at, durationMs, size, bytes, fromMs, toMs, isKey }`, where `at` is by `now()`, never by the camera's clock.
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

    /**
     * The bytes of a segment. Once it has been fetched by a `route` as often as the one before it, whoever asks now did
     * not get that one, and needs the lead-in. A wrong guess costs only data, or a wait for the next key frame.
     */
    fetch(seq, route) {
        const [before, segment] = [seq - 1, seq].map((wanted) => this.segments.find((each) => each.seq === wanted));
        if (!segment) return null;
        const [earlierCount, count] = [before, segment].map((each) => each?.fetches[route] ?? 0);
        const isNewViewer = count >= earlierCount;
        segment.fetches[route] = count + 1;
        if (segment.isKey || !isNewViewer) return segment.bytes;
        const whole = writeFragment(withLeadIn(segment.earlier, segment.samples), seq);
        return whole.length <= MOST_SEGMENT_BYTES ? whole : segment.bytes;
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
        this.#followDrift(span);
        const segment = {
            ...{ ...span, seq, bytes, size: bytes.length, samples, fetches: {} },
            at: Math.round(this.#startedAt + span.fromMs),
            durationMs: Math.max(1, Math.round(span.toMs - span.fromMs)),
            earlier: this.#sinceKey.filter(({ time }) => time < firstTime),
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
