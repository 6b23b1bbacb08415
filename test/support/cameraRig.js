import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { CameraEndpoint } from '../../bridge/protocol/camera/CameraEndpoint.js';
import { postJson } from '../../dev/postJson.js';
import { SECOND_MS } from '../../functions/shared/time.js';

const CAPABILITIES = ['ptz', 'talk', 'localRecord'];

/** Bytes that differ for each `label`, and from one place in them to the next. */
export const bytesOf = (label, size) => Buffer.alloc(size, `${label};`.padEnd(251, '-'));

export const jpegOf = (label) => Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), bytesOf(label, 500)]);

export async function until(holds) {
    for (let tries = 0; !(await holds()); tries++) {
        assert.ok(tries < 400, `This never became true: ${holds}`);
        await sleep(25);
    }
}

/**
 * A camera of `home` on the test server `world`: the real `CameraEndpoint` over a source whose bytes a test can predict.
 * It films by the fake clock, and `did` lists the commands that it has carried out.
 */
export async function addRiggedCamera(world, home, options = {}) {
    const { kind = 'camera', segmentBytes = 2000, keyFramesApartSec = 1, ...traits } = options;
    const device = await home.addDevice({ kind, name: 'Gate', capabilities: CAPABILITIES, ...traits });
    const [did, calls, errors] = [[], [], []];
    const segmentAt = (seq) => ({
        seq,
        at: seq * SECOND_MS,
        durationMs: SECOND_MS,
        size: segmentBytes,
        leadInBytes: (seq % keyFramesApartSec) * segmentBytes,
    });
    const source = {
        ...{ kind, capabilities: CAPABILITIES },
        segments: () => [4, 3, 2, 1].map((ago) => segmentAt(Math.floor(world.now() / SECOND_MS) - ago)),
        header: (view) => bytesOf(`header ${view}`, 800),
        segment: (view, seq) => bytesOf(`${view} ${seq}`, segmentBytes),
        withLeadIn: (view, seq) => bytesOf(`lead-in ${view} ${seq}`, segmentAt(seq).leadInBytes + segmentBytes),
        snapshot: (view, at = world.now()) => jpegOf(`${view} ${at}`),
        recordings: (_view, { from }) => ({ oldestAt: from, recordings: [] }),
        clip: (view, { from, to }) => (from === 0 ? null : bytesOf(`clip ${view}`, 25 * (to - from))),
        move: (direction) => did.push(direction),
        stop: () => did.push('stop'),
        talk: ({ rate }, bytes) => did.push({ rate, bytes }),
    };
    function callServer(path, { body, ...options }) {
        calls.push(`${options.method ?? 'POST'} ${path.split('?')[0]}`);
        return postJson(`${world.url}/device/v1/${path}`, body, { ...options, token: device.secret });
    }
    const endpoint = new CameraEndpoint({ source, callServer, now: world.now, onError: (error) => errors.push(error) });

    /** One sync, and then one more to acknowledge whatever it brought. */
    async function sync(fields) {
        const report = endpoint.report();
        const state = { bolt: 'locked', camera: endpoint.state };
        const { desired } = await device.sync({ ...report, state, ...fields });
        await endpoint.delivered(report);
        const acks = desired.map((each) => ({ item: each.item, rev: each.rev, ok: true, ...endpoint.obey(each) }));
        if (acks.length > 0) await sync({ acks });
    }
    await sync();

    /** Opens the camera as `person`, and gives their access with `get` and `post` for the server's routes. */
    async function watchAs(person) {
        const access = await person.call('cameras.open', { deviceId: device.id, challenge: 'a-challenge' });
        async function send(path, options) {
            const response = await fetch(`${world.url}/device/v1/watch/${access.watchToken}/${path}`, options);
            const bytes = Buffer.from(await response.arrayBuffer());
            return { status: response.status, bytes, reason: response.ok ? null : JSON.parse(bytes).error.reason };
        }
        const headers = { 'Content-Type': 'application/octet-stream' };
        return {
            access,
            get: send,
            post: (path, body) => send(path, { method: 'POST', headers, body }),
            /** As `get`, while the camera holds the sync that the request ends. */
            wake: async (path) => (await Promise.all([send(path), sync({ waitSec: 20 })]))[0],
        };
    }

    return { ...device, endpoint, source, did, calls, errors, sync, rawSync: device.sync, watchAs, callServer };
}
