import { HttpsError, onCall } from 'firebase-functions/https';

import { withSafeLog } from './log.js';
import { Refusal } from './refusal.js';

export const MAX_BODY_BYTES = 256 * 1024;
const MAX_BODY_DEPTH = 20;

export const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Google's front end appends the true address last; the caller can forge the ones before it. */
export const addressOf = (request) => request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'direct';

/** Resolves once the request has been answered, or its caller has hung up. */
export const whenClosed = (request) => new Promise((resolve) => request.res?.once('close', resolve));

const malformed = (reason, message, details) =>
    new Refusal(reason, message, { status: 'invalid-argument', ...details });

const isObject = (value) => typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

/** Whether `test(object, depth)` holds for `value` or for any object or list inside it. */
const someObject = (value, test, depth = 1) =>
    isObject(value) &&
    (test(value, depth) || Object.values(value).some((member) => someObject(member, test, depth + 1)));

function bodyRefusal({ rawBody, body }) {
    if (rawBody?.length > MAX_BODY_BYTES) {
        return malformed('tooLarge', `A request holds at most ${MAX_BODY_BYTES / 1024} KB.`, { httpStatus: 413 });
    }
    if (someObject(body, (_object, depth) => depth > MAX_BODY_DEPTH)) {
        return malformed('tooDeep', `A request is nested at most ${MAX_BODY_DEPTH} deep.`);
    }
}

const typeTagRefusal = ({ body }) =>
    someObject(body, (object) => '@type' in object) &&
    malformed('invalid', 'A call holds plain JSON, with no "@type".');

const toHttpsError = ({ status, message, reason, details }) => new HttpsError(status, message, { reason, ...details });

/**
 * Makes a callable from `handle(data, request)`. The body is checked ahead of Firebase's decoder, which answers 500 to
 * deep nesting or an unknown "@type", and logs the data. The proxy keeps the properties that a deploy reads.
 */
export function callable(options, handle) {
    const unchecked = onCall(options, async ({ data, rawRequest, auth }) => {
        try {
            return await withSafeLog('call', handle)(data, rawRequest, auth?.token);
        } catch (error) {
            throw error instanceof Refusal ? toHttpsError(error) : error;
        }
    });
    return new Proxy(unchecked, {
        apply(_target, _this, [request, response]) {
            const refusal = bodyRefusal(request) ?? typeTagRefusal(request);
            if (!refusal) return unchecked(request, response);
            response.status(400).json({ error: toHttpsError(refusal) });
        },
    });
}

/** Makes an HTTPS handler that answers with what `handle(request)` gives, or with `{ error }`, as JSON. */
export const jsonHandler = (handle) => async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
        const refusal = bodyRefusal(request);
        if (refusal) throw refusal;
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
