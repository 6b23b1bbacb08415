import { raw, Router } from 'express';
import { z } from 'zod';

import { listRecordings } from './memoryCard.js';
import { DIRECTIONS } from './Motor.js';
import { MAX_CLIP_MS, viewsOf } from '../../../functions/shared/cameras.js';
import { supports } from '../../../functions/shared/devices.js';
import { idSchema } from '../../../functions/shared/fields.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { clipOf, firstLiveSecond, fragmentOf, headerOf, playlistOf, secondOf, stillOf } from '../../footage/reel.js';

const whole = z.coerce.number().int().min(0);
const addressSchema = z.enum(['local', 'remote']);
const spanSchema = z.object({ from: whole, to: whole });
const clipSchema = spanSchema.refine(({ from, to }) => to > from && to - from <= MAX_CLIP_MS, 'At most 5 minutes.');
const moveSchema = z.object({ direction: z.enum(Object.keys(DIRECTIONS)) });
const talkSchema = z.object({ talkId: z.string().max(64), rate: whole.min(8000).max(48000) });

const sceneIn = (camera, view, second) => camera.sceneAt(view, (second + 1) * SECOND_MS);

const only = (allowed, status) => (request, response, next) =>
    allowed(request) ? next() : response.sendStatus(status);
// A viewer's token opens the live picture and nothing else.
const needs = (capability) => [
    only(({ camera }) => supports(camera, capability), 404),
    only(({ isViewer }) => !isViewer, 403),
];

function checkToken(request, response, next) {
    const { camera, params } = request;
    request.isViewer = camera.accepts(params.token, 'viewer');
    return request.isViewer || camera.accepts(params.token, 'phone') ? next() : response.sendStatus(401);
}

/** A frozen camera goes on offering its last seconds, as one does whose encoder has hung. */
const playlist = (camera) => playlistOf(camera.filmingSince, camera.frozenAt ?? Date.now());

function sendFile(request, response, type, bytes) {
    const [range] = Array.from(request.range(bytes.length) ?? []);
    const part = range ? bytes.subarray(range.start, range.end + 1) : bytes;
    response.type(type).set({ 'Accept-Ranges': 'bytes', 'Content-Length': part.length });
    if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${bytes.length}`);
    if (!request.camera.faults.breaksDownloads) return response.end(part);
    response.write(part.subarray(0, part.length / 2), () => response.destroy());
}

const viewRoutes = Router({ mergeParams: true })
    .use(only(({ camera, params }) => viewsOf(camera.kind).includes(params.view), 404))
    .get('/live.m3u8', ({ camera }, response) => response.type('application/vnd.apple.mpegurl').end(playlist(camera)))
    .get('/init.mp4', ({ camera, params }, response) =>
        response.type('mp4').end(headerOf(camera.sceneAt(params.view, Date.now()))),
    )
    .get('/:second.m4s', ({ camera, params }, response) => {
        const firstSecond = firstLiveSecond(camera.filmingSince);
        const second = whole.min(firstSecond).parse(params.second);
        Object.assign(camera.served, { seconds: camera.served.seconds + 1, view: params.view });
        response.type('mp4').end(fragmentOf(sceneIn(camera, params.view, second), second, firstSecond));
    })
    .get('/snapshot.jpg', (request, response) => {
        const at = request.isViewer ? Date.now() : whole.default(Date.now()).parse(request.query.at);
        sendFile(request, response, 'jpg', stillOf(request.camera.sceneAt(request.params.view, at)));
    })
    .get('/recordings', needs('localRecord'), ({ camera, query }, response) =>
        response.json(listRecordings(camera, spanSchema.parse(query), Date.now())),
    )
    .get('/clip.mp4', needs('localRecord'), (request, response) => {
        const { from, to } = clipSchema.parse(request.query);
        const sceneAt = (second) => sceneIn(request.camera, request.params.view, second);
        sendFile(request, response, 'mp4', clipOf(sceneAt, secondOf(from), Math.ceil((to - from) / SECOND_MS)));
    });

const command = (obey) => (request, response) => {
    obey(request);
    response.json({});
};

const tokenRoutes = Router({ mergeParams: true })
    .use(checkToken)
    .use(({ camera, params }, _response, next) => {
        camera.served.address = `${params.address} address`;
        next();
    })
    .post(
        '/move',
        needs('ptz'),
        command(({ camera, query }) => camera.motor.move(moveSchema.parse(query).direction, Date.now())),
    )
    .post(
        '/stop',
        needs('ptz'),
        command(({ camera }) => camera.faults.losesStops || camera.motor.stop(Date.now())),
    )
    .post(
        '/talk',
        needs('talk'),
        raw({ type: () => true, limit: '256kb' }),
        command(({ camera, query, body }) =>
            camera.speaker.hear(talkSchema.parse(query), z.instanceof(Buffer).parse(body)),
        ),
    )
    .use('/:view', viewRoutes);

function answerIfReachable({ camera, params }, response, next) {
    const outOfReach = params.address === 'local' && camera.faults.awayFromPhone;
    if (!camera.powered || !camera.cameraKey || outOfReach) return response.destroy();
    response.set('Cache-Control', 'no-store');
    next();
}

/** What each camera among the `fleet`'s devices serves to a phone, as `docs/device-protocol.md` describes. */
export const cameraRoutes = (fleet) =>
    Router()
        .param('serial', (request, response, next, serial) => {
            request.camera = [...fleet.values()].find((device) => device.serial === serial);
            return request.camera ? next() : response.sendStatus(404);
        })
        .get('/:serial/heard.wav', ({ camera }, response) => response.type('wav').send(camera.speaker.wav()))
        .use('/:serial/:address', answerIfReachable)
        .get('/:serial/:address/v1/proof', ({ camera, params, query }, response) => {
            const proof = camera.sign(`${addressSchema.parse(params.address)}:${idSchema.parse(query.challenge)}`);
            response.json({ proof, time: Date.now() });
        })
        .use('/:serial/:address/v1/:token', tokenRoutes);
