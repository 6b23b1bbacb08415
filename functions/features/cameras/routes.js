/** The cameras' part of the `device` function: what a camera uploads, and what a phone fetches with a watch token. */
import { z } from 'zod';

import { readWatchToken } from './access.js';
import { callingCamera } from './callingCamera.js';
import { awaitAsks, relayCommand, relayFile, takeAnswer } from './relay/asks.js';
import { relayedLeadIn } from './relay/leadIns.js';
import { chunksSchema, relayedHeader, relayedPlaylist, relayedSegment, takeLive } from './relay/live.js';
import { inSpareTime } from './relay/spareTime.js';
import { serveStill, takeStill, wantsStill } from './stills.js';
import { FileReply } from '../../services/http.js';
import { parseOrRefuse, Refusal } from '../../services/refusal.js';
import { readCameraRequest } from '../../shared/cameraRequests.js';
import { PIECE_BYTES } from '../../shared/cameras.js';

// The token is in the path and no cookie is used, so a page on any origin gains nothing that its token does not give.
const FOR_BROWSERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': 'Content-Type' };

const whole = z.coerce.number().int().min(0);

function parsedJson(text) {
    try {
        return JSON.parse(text);
    } catch {
        return text;
    }
}

const liveSchema = z.object({ chunks: z.preprocess(parsedJson, chunksSchema) });
const answerSchema = z.object({ status: whole.min(200).max(599), size: whole });
const asksSchema = z.object({ after: z.int().min(0).default(0) });

function bytesOf({ body }) {
    if (Buffer.isBuffer(body) && body.length <= PIECE_BYTES) return body;
    const message = `Send at most ${PIECE_BYTES / 1024} KB, as application/octet-stream.`;
    throw new Refusal('invalid', message, { status: 'invalid-argument', field: 'body' });
}

const wholeFile = (type, bytes) => new FileReply(type, { size: bytes.length, pieces: [bytes] });

const LIVE_PARTS = { playlist: relayedPlaylist, header: relayedHeader, segment: relayedSegment, leadIn: relayedLeadIn };

/** The relay takes the same requests as the camera itself. */
async function watch(server, request, { token, path }) {
    const { method } = request;
    request.res?.set(FOR_BROWSERS);
    if (method === 'OPTIONS') return {};
    const now = server.clock.now();
    const watcher = readWatchToken(token, now);

    const [, stillId] = /^stills\/([0-9a-f]{12})\.jpg$/.exec(path) ?? [];
    if (stillId) return wholeFile('image/jpeg', await serveStill(server, watcher, stillId));

    const asked = readCameraRequest(watcher, { method, path, query: request.query }, { ...watcher, now });
    const { refusal, name, query, type } = asked;
    if (refusal) throw new Refusal(refusal.reason, refusal.message, { httpStatus: refusal.httpStatus });
    if (name in LIVE_PARTS) return wholeFile(type, await inSpareTime(() => LIVE_PARTS[name](server, watcher, asked)));
    if (method === 'GET') return new FileReply(type, await relayFile(server, watcher, { method, path, query }));
    await relayCommand(server, watcher, { method, path, query }, name === 'talk' && bytesOf(request));
    return {};
}

const fromCamera = (path, handle, methods = ['POST']) => ({
    methods,
    path,
    handle: async (server, request, params) => handle(server, await callingCamera(server, request), request, params),
});

export const cameraRoutes = [
    { methods: ['GET', 'POST', 'OPTIONS'], path: /^\/v1\/watch\/(?<token>[\w.-]+)\/(?<path>.+)$/, handle: watch },
    fromCamera(/^\/v1\/relay\/asks$/, (server, key, { body }) =>
        awaitAsks(server, key, parseOrRefuse(asksSchema, body)),
    ),
    fromCamera(/^\/v1\/relay\/live\/(?<view>main|front|cabin)$/, (server, key, request, { view }) => {
        const upload = { ...parseOrRefuse(liveSchema, request.query), view, body: bytesOf(request) };
        return inSpareTime(() => takeLive(server, key, upload));
    }),
    fromCamera(/^\/v1\/relay\/answers\/(?<n>\d{1,15})$/, (server, key, request, { n }) =>
        takeAnswer(server, key, {
            ...parseOrRefuse(answerSchema, request.query),
            n: Number(n),
            body: bytesOf(request),
        }),
    ),
    fromCamera(
        /^\/v1\/stills\/(?<eventId>[\w-]{1,32})$/,
        (server, key, request, { eventId }) =>
            request.method === 'GET'
                ? wantsStill(server, key, eventId)
                : takeStill(server, key, eventId, bytesOf(request)),
        ['GET', 'POST'],
    ),
];
