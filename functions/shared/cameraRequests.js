/** What a phone may ask of a camera. The camera and the relay both read a request here, so they allow the same things. */
import { z } from 'zod';

import { MAX_CLIP_MS, viewsOf } from './cameras.js';
import { supports } from './devices.js';
import { timeSchema } from './fields.js';
import { MINUTE_MS } from './time.js';

/** Every camera can give a snapshot from this far back, so that Snapshot saves what was on the screen. */
export const RECENT_MS = MINUTE_MS;

const time = z.coerce.number().pipe(timeSchema);
const nameSchema = z.string().regex(/^[\w-]{1,64}$/);
const spanSchema = z.object({ from: time, to: time });

/** A request that `needs` a capability is also closed to a viewer, who may only watch. */
const REQUESTS = {
    playlist: {
        path: /^(?<view>\w+)\/live\.m3u8$/,
        type: 'application/vnd.apple.mpegurl',
        schema: z.object({ player: nameSchema.optional() }),
    },
    header: { path: /^(?<view>\w+)\/init\.mp4$/, type: 'video/mp4' },
    segment: { path: /^(?<view>\w+)\/(?<seq>\d{1,15})\.m4s$/, type: 'video/mp4' },
    leadIn: { path: /^(?<view>\w+)\/(?<seq>\d{1,15})-lead-in\.m4s$/, type: 'video/mp4' },
    snapshot: { path: /^(?<view>\w+)\/snapshot\.jpg$/, type: 'image/jpeg', schema: z.object({ at: time.optional() }) },
    recordings: { path: /^(?<view>\w+)\/recordings$/, needs: 'localRecord', schema: spanSchema },
    clip: {
        path: /^(?<view>\w+)\/clip\.mp4$/,
        type: 'video/mp4',
        needs: 'localRecord',
        schema: spanSchema.refine(({ from, to }) => to > from && to - from <= MAX_CLIP_MS, {
            error: 'A clip ends after it begins, and lasts at most 5 minutes.',
        }),
    },
    move: {
        method: 'POST',
        path: /^move$/,
        needs: 'ptz',
        schema: z.object({ direction: z.enum(['left', 'right', 'up', 'down']) }),
    },
    stop: { method: 'POST', path: /^stop$/, needs: 'ptz' },
    talk: {
        method: 'POST',
        path: /^talk$/,
        needs: 'talk',
        schema: z.object({
            talkId: nameSchema,
            rate: z.coerce.number().int().min(8000).max(48000),
        }),
    },
};

const refused = (httpStatus, reason, message) => ({ refusal: { httpStatus, reason, message } });

/**
 * Reads a request to `camera` from a token's `holder`, which is "phone" or "viewer". Gives a `refusal`, or else the
 * request's `name`, `view`, `seq` and parsed `query`, and the media `type` of its answer.
 */
export function readCameraRequest(camera, { method, path, query }, { holder, now }) {
    const [name, { path: pattern, needs, type = 'application/json', schema = z.object({}) } = {}] =
        Object.entries(REQUESTS).find(([, known]) => known.path.test(path) && (known.method ?? 'GET') === method) ?? [];
    const { view, seq } = pattern?.exec(path).groups ?? {};
    if (!name || (view && !viewsOf(camera.kind).includes(view)) || (needs && !supports(camera, needs))) {
        return refused(404, 'noSuchPath', 'This camera has nothing at that address.');
    }

    const { data, error } = schema.safeParse(query);
    if (holder === 'viewer' && (needs || data?.at < now - RECENT_MS)) {
        return refused(403, 'notAllowed', 'Only the owner and family can do that.');
    }
    if (error) return refused(400, 'invalid', error.issues[0].message);
    return { name, view, seq: Number(seq), query: data, type };
}
