/** Answers a phone's request from a camera's source, whether it came directly or through the relay. */
import { readCameraRequest } from '../../../functions/shared/cameraRequests.js';
import { newStartFor, usesLeadIns, withStart, writePlaylist } from '../../../functions/shared/playlists.js';

const LISTED_SEGMENTS = 4;

async function obeyed(work) {
    await work;
    return '{}';
}

const ANSWERS = {
    async playlist(camera, { view, query: { player } }) {
        const kept = (await camera.source.segments(view)) ?? [];
        if (kept.length === 0) return null;
        // With lead-ins every segment is listed, so that the next is still there after a player's slow first fetch.
        const segments = usesLeadIns(kept) ? kept : kept.slice(-LISTED_SEGMENTS);
        const first = newStartFor(player, camera.starts, segments);
        if (first) camera.starts = withStart(camera.starts, { player, seq: first.seq });
        return writePlaylist(segments, { player, starts: camera.starts });
    },
    header: ({ source }, { view }) => source.header(view),
    segment: ({ source }, { view, seq }) => source.segment(view, seq),
    leadIn: ({ source }, { view, seq }) => source.withLeadIn?.(view, seq),
    snapshot: ({ source }, { view, query }) => source.snapshot(view, query.at),
    recordings: async ({ source }, { view, query }) => JSON.stringify(await source.recordings(view, query)),
    clip: ({ source }, { view, query }) => source.clip(view, query),
    move: ({ source }, { query }) => obeyed(source.move(query.direction)),
    stop: ({ source }) => obeyed(source.stop()),
    talk: ({ source }, { query }, body) => obeyed(source.talk(query, body)),
};

export const jsonAnswer = (status, value) => ({
    status,
    type: 'application/json',
    body: new Blob([JSON.stringify(value)]),
});

export const refusalAnswer = ({ httpStatus, reason, message }) =>
    jsonAnswer(httpStatus, { error: { reason, message } });

/** Gives `{ status, type, body }` for a `{ method, path, query, body }`. The answer's body is a Blob. */
export async function answerRequest(camera, request, holder) {
    const { source, now, onError } = camera;
    const asked = readCameraRequest(source, request, { holder, now: now() });
    if (asked.refusal) return refusalAnswer(asked.refusal);
    try {
        const content = await ANSWERS[asked.name](camera, asked, request.body);
        if (content) return { status: 200, type: asked.type, body: new Blob([content]) };
        return refusalAnswer({ httpStatus: 404, reason: 'notRecorded', message: 'The camera has no such video.' });
    } catch (error) {
        onError(error);
        return refusalAnswer({ httpStatus: 502, reason: 'cameraFault', message: 'The camera could not do that.' });
    }
}
