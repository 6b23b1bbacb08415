/** Turns a camera's minutes of video and its marks of motion into the recordings that Playback lists. */
import { MAX_CLIP_MS } from '../../functions/shared/cameras.js';
import { SECOND_MS } from '../../functions/shared/time.js';

/** While something keeps moving, it is marked and reported this often. */
export const MOTION_EVERY_MS = 30 * SECOND_MS;

const BEFORE_MOTION_MS = 5 * SECOND_MS;
// A shorter break in the video is only a correction of the clock, and a shorter recording is not worth a line.
const LEAST_MS = 2 * SECOND_MS;

function joined(spans) {
    const whole = [];
    for (const { from, to } of spans.toSorted((one, other) => one.from - other.from)) {
        if (from - whole.at(-1)?.to < LEAST_MS) whole.at(-1).to = Math.max(whole.at(-1).to, to);
        else whole.push({ from, to });
    }
    return whole;
}

/** Motion is cut only when it is too long for a clip, and the quiet between is cut by the clock. */
function* recordingsIn(stretch, motions) {
    for (let [from, next] = [stretch.from, 0]; from < stretch.to;) {
        while (motions[next]?.to <= from) next++;
        const motion = motions[next] ?? { from: Infinity };
        const isMotion = motion.from <= from;
        const ends = isMotion
            ? [motion.to, from + MAX_CLIP_MS]
            : [motion.from, from - (from % MAX_CLIP_MS) + MAX_CLIP_MS];
        const to = Math.min(stretch.to, ...ends);
        if (to - from >= LEAST_MS) yield { from, to, trigger: isMotion ? 'motion' : 'loop' };
        from = to;
    }
}

/** The recordings that begin within `span`. They never overlap, and never cover a time when there was no video. */
export function timelineOf({ files, marks }, span) {
    const motions = joined(marks.map((at) => ({ from: at - BEFORE_MOTION_MS, to: at + MOTION_EVERY_MS })));
    const stretches = joined(files);
    const within = ({ from, to }) => ({ from: Math.max(from, span.from), to: Math.min(to, span.to + MAX_CLIP_MS) });
    const recordings = stretches.flatMap((stretch) => [...recordingsIn(within(stretch), motions)]);
    return { oldestAt: stretches[0]?.from ?? null, recordings: recordings.filter(({ from }) => from < span.to) };
}
