import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

function withSpan({ start, duration }) {
    const from = Date.parse(start.replace(/(\.\d{3})\d+/, '$1'));
    return { start, duration, from, to: from + Math.round(duration * SECOND_MS) };
}

/** MediaMTX's list of unbroken stretches. `start` stays as text too, since a clip must quote its microseconds. */
export const stretchesSchema = z.array(
    z
        .object({ start: z.string(), duration: z.number() })
        .transform(withSpan)
        .refine(({ from }) => from >= 0),
);

const upToSecond = (at) => Math.ceil(at / SECOND_MS) * SECOND_MS;
const nextMinute = (at) => (Math.floor(at / MINUTE_MS) + 1) * MINUTE_MS;

/** What `stretches` hold of `span`, cut at each minute of the clock into recordings that are quick to download. */
export function inMinutes(stretches, span) {
    const recordings = [];
    for (const stretch of stretches) {
        const end = Math.min(span.to, upToSecond(stretch.to));
        const begin = Math.max(recordings.at(-1)?.to ?? span.from, upToSecond(stretch.from));
        for (let from = begin; from < end; from = nextMinute(from)) {
            recordings.push({ from, to: Math.min(end, nextMinute(from)), trigger: 'loop' });
        }
    }
    return recordings;
}
