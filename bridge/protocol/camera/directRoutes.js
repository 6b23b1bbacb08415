/** What a camera serves to a phone that can reach it, on Node's own request and response. */
import { pipeline } from 'node:stream/promises';

import { answerRequest, jsonAnswer, refusalAnswer } from './answers.js';
import { holderOf, proofsOf } from './tokens.js';
import { PIECE_BYTES } from '../../../functions/shared/cameras.js';
import { idSchema } from '../../../functions/shared/fields.js';

const refusal = (httpStatus, reason, message) => refusalAnswer({ httpStatus, reason, message });

/** Gives null for a body that is too large. */
async function bodyOf(request) {
    const chunks = [];
    let size = 0;
    for await (const chunk of request) if ((size += chunk.length) <= PIECE_BYTES) chunks.push(chunk);
    return size <= PIECE_BYTES ? Buffer.concat(chunks) : null;
}

async function answerDirectly(camera, request, address) {
    const [, token, path = '', search] = /^\/v1\/([^/?]+)(?:\/([^?]*))?(\?.*)?$/.exec(request.url) ?? [];
    const query = Object.fromEntries(new URLSearchParams(search));
    if (!camera.key) return refusal(503, 'cameraNotReady', 'The camera has not finished setting up.');

    if (token === 'proof') {
        if (!idSchema.safeParse(query.challenge).success) return refusal(400, 'invalid', 'Send a challenge.');
        return jsonAnswer(200, { ...proofsOf(camera.key.key, { ...query, address }), time: camera.now() });
    }

    const holder = holderOf(camera.key.key, token, { address, now: camera.now() });
    if (!holder) return refusal(401, 'badToken', 'The token is wrong or has expired.');
    const body = await bodyOf(request);
    if (!body) return refusal(413, 'tooLarge', `A request holds at most ${PIECE_BYTES / 1024} KB.`);
    camera.lastReachedBy = address;
    return answerRequest(camera, { method: request.method, path, query, body }, holder);
}

/** The `[start, end)` that a Range header asks for, or null if it is absent or cannot be met. */
function rangeOf(header, size) {
    const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
    if (!first && !last) return null;
    const [start, end] = first ? [Number(first), last ? Number(last) + 1 : size] : [size - Number(last), size];
    return start < Math.min(end, size) ? [Math.max(0, start), Math.min(end, size)] : null;
}

export async function serveDirectly(camera, request, response, address) {
    const { status, type, body } = await answerDirectly(camera, request, address);
    // An iPhone plays an MP4 only from a server that takes byte ranges.
    const range = type === 'video/mp4' && rangeOf(request.headers.range, body.size);
    const part = range ? body.slice(...range) : body;
    response.writeHead(range ? 206 : status, {
        'Content-Type': type,
        'Content-Length': part.size,
        'Cache-Control': 'no-store',
        ...(type === 'video/mp4' && { 'Accept-Ranges': 'bytes' }),
        ...(range && { 'Content-Range': `bytes ${range[0]}-${range[1] - 1}/${body.size}` }),
    });
    await pipeline(part.stream(), response);
}
