import { pipeline } from 'node:stream/promises';

import { HttpsError, onCall } from 'firebase-functions/https';

import { logFailure, withSafeLog } from './log.js';
import { Refusal } from './refusal.js';
import { isTrustedProxy } from './settings.js';
import { SECOND_MS } from '../shared/time.js';

export const MAX_BODY_BYTES = 256 * 1024;
const MAX_BODY_DEPTH = 20;
// This is above the limit on a body, so that a caller who is only a little over it is still told why it was refused.
const MAX_CHUNKED_BYTES = 2 * MAX_BODY_BYTES;
// Cloud Run refuses a reply over 32 MiB unless it is sent in chunks, with no length.
const MAX_SIZED_REPLY_BYTES = 30e6;

export const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export const forwardedFor = ({ headers }) => headers['x-forwarded-for']?.split(',').map((each) => each.trim()) ?? [];

/**
 * The caller's IP address. Each proxy appends the address that it heard from, so the last one that is not a trusted
 * proxy is the caller's. The caller could have forged any before that.
 */
export const addressOf = (request) => forwardedFor(request).findLast((each) => !isTrustedProxy(each)) ?? 'direct';

/** Resolves once the request has been answered, or its caller has hung up. */
export const whenClosed = (request) => new Promise((resolve) => request.res?.once('close', resolve));

const malformed = (reason, message, details) =>
    new Refusal(reason, message, { status: 'invalid-argument', ...details });

const isObject = (value) => typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

/** Whether `test(object, depth)` holds for `value` or for any object or list inside it. */
const someObject = (value, test, depth = 1) =>
    isObject(value) &&
    (test(value, depth) || Object.values(value).some((member) => someObject(member, test, depth + 1)));

const tooLarge = () =>
    malformed('tooLarge', `A request holds at most ${MAX_BODY_BYTES / 1024} KB.`, { httpStatus: 413 });

function headerRefusal({ 'content-length': length, 'content-encoding': encoding }) {
    if (length > MAX_BODY_BYTES) return tooLarge();
    if (encoding && encoding.toLowerCase() !== 'identity') {
        return malformed('compressed', 'Send the body uncompressed.', { httpStatus: 415 });
    }
}

const refusedUnread = new WeakMap();

/**
 * Google's framework inflates and parses up to 1 GB before any handler runs, and has no setting for less. This runs
 * ahead of it. It hides an unwanted body from the parser, which leaves the handler to refuse it and Node to discard it.
 */
export function hideUnwantedBody(request) {
    const { headers } = request;
    const refusal = headerRefusal(headers);
    if (refusal) {
        refusedUnread.set(request, refusal);
        delete headers['content-length'];
        delete headers['transfer-encoding'];
    } else if (headers['transfer-encoding']) {
        let bytes = 0;
        const count = (chunk) => (bytes += chunk.length) > MAX_CHUNKED_BYTES && request.destroy();
        // Listening any sooner would start the body flowing before the parser was there to read it.
        request.once('resume', () => request.on('data', count));
    }
}

function bodyRefusal(request) {
    if (refusedUnread.has(request)) return refusedUnread.get(request);
    if (request.rawBody?.length > MAX_BODY_BYTES) return tooLarge();
    if (someObject(request.body, (_object, depth) => depth > MAX_BODY_DEPTH)) {
        return malformed('tooDeep', `A request is nested at most ${MAX_BODY_DEPTH} deep.`);
    }
}

const typeTagRefusal = ({ body }) =>
    someObject(body, (object) => '@type' in object) &&
    malformed('invalid', 'A call holds plain JSON, with no "@type".');

const toHttpsError = ({ status, message, reason, details }) => new HttpsError(status, message, { reason, ...details });

/**
 * Makes a callable from `handle(data, request, claims)`. `claims` are those of the caller's ID token, if there is one.
 *
 * The body is checked ahead of Firebase's decoder, which answers 500 to deep nesting or an unknown "@type", and logs
 * the data. The proxy keeps the properties that a deploy reads.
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

/**
 * Lets a callable also answer `GET ?time`, with no sign-in and no read. The app uses that to test its connection and to
 * set its clock.
 */
export const withTimeRoute = (clock, handler) =>
    new Proxy(handler, {
        apply(_target, _this, [request, response]) {
            if (request.method !== 'GET' || request.query.time === undefined) return handler(request, response);
            response.set({ 'Cache-Control': 'no-store', 'Access-Control-Allow-Origin': '*' });
            response.json({ time: clock.now() });
        },
    });

/** What a handler gives in place of JSON: a file of `size` bytes, whose `pieces` may be an async iterable. */
export class FileReply {
    constructor(type, { size, pieces }) {
        Object.assign(this, { type, size, pieces });
    }

    /** Once the headers have gone, a failure can only break the connection, which tells the caller that it is cut short. */
    async sendTo(response) {
        response.set({ 'Content-Type': this.type, 'X-Content-Type-Options': 'nosniff' });
        if (this.size < MAX_SIZED_REPLY_BYTES) response.set('Content-Length', this.size);
        await pipeline(this.pieces, response).catch((error) => {
            if (!(error instanceof Refusal) && !/^ERR_STREAM_/.test(error.code)) logFailure('sending a file')(error);
        });
    }
}

/** Makes an HTTPS handler that answers with what `handle(request)` gives, or with `{ error }`, as JSON or as a file. */
export const jsonHandler = (handle) => async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
        const refusal = bodyRefusal(request);
        if (refusal) throw refusal;
        const reply = await withSafeLog('request', handle)(request);
        if (reply instanceof FileReply) await reply.sendTo(response);
        else response.json(reply);
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { httpStatus = toHttpsError(error).httpErrorCode.status, ...details } = error.details;
        if (details.retryInMs) response.set('Retry-After', Math.ceil(details.retryInMs / SECOND_MS));
        response.status(httpStatus).json({ error: { reason: error.reason, message: error.message, ...details } });
    }
};

/** A function's own address drops its name from the path, but Firebase Hosting and load balancers keep it. */
export const withOrWithoutName = (name, handler) => (request, response) => {
    if (request.url.startsWith(`/${name}/`)) request.url = request.url.slice(`/${name}`.length);
    return handler(request, response);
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
