import { HttpsError } from 'firebase-functions/https';

import { withSafeLog } from './log.js';
import { Refusal } from './refusal.js';

export const MAX_BODY_BYTES = 256 * 1024;

export const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Google's front end appends the true address last; the caller can forge the ones before it. */
export const addressOf = (request) => request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'direct';

function refuseLargeBody(request) {
    if (request.rawBody?.length > MAX_BODY_BYTES) {
        const message = `A request holds at most ${MAX_BODY_BYTES / 1024} KB.`;
        throw new Refusal('tooLarge', message, { status: 'invalid-argument', httpStatus: 413 });
    }
}

const toHttpsError = ({ status, message, reason, details }) => new HttpsError(status, message, { reason, ...details });

/** Makes a callable's handler from `handle(data, request)`. */
export const callableHandler = (handle) => async (call) => {
    try {
        refuseLargeBody(call.rawRequest);
        return await withSafeLog('call', handle)(call.data, call.rawRequest);
    } catch (error) {
        throw error instanceof Refusal ? toHttpsError(error) : error;
    }
};

/** Makes an HTTPS handler that answers with what `handle(request)` gives, or with `{ error }`, as JSON. */
export const jsonHandler = (handle) => async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
        refuseLargeBody(request);
        response.json(await withSafeLog('request', handle)(request));
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { httpStatus = toHttpsError(error).httpErrorCode.status, ...details } = error.details;
        response.status(httpStatus).json({ error: { reason: error.reason, message: error.message, ...details } });
    }
};

/** Hands a request to the first `{ methods, path, handle(server, request, params) }` whose `path` pattern matches. */
export function route(server, routes, request) {
    for (const { methods, path, handle } of routes) {
        const match = path.exec(request.path);
        if (!match) continue;
        if (methods.includes(request.method)) return handle(server, request, match.groups);
        throw new Refusal('wrongMethod', `Use ${methods.join(' or ')}.`, { httpStatus: 405 });
    }
    throw new Refusal('noSuchPath', 'There is nothing at this address.', { status: 'not-found' });
}
