/** What a bridge that has just started decides by itself. Its links and the server are stood in for, so no socket opens. */
import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { Bridge } from '../../../bridge/Bridge.js';
import { alarmChoiceOf } from '../../../functions/shared/arming.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';

const STARTED_AT = Date.UTC(2027, 0, 9, 2);
const SETTLE_MS = 100;

/** Starts a bridge in a home that is in Night. It has one device for each role in `outsides`, last heard 3 hours ago. */
async function startBridge(t, outsides, { hasInternet }) {
    let uptimeMs = 0;
    const reports = [];
    t.mock.method(globalThis, 'fetch', async (url, { body }) => {
        if (!hasInternet) throw new Error('There is no internet.');
        if (url.endsWith('/v1/sync')) reports.push(JSON.parse(body));
        return { ok: true, json: async () => ({ time: STARTED_AT + uptimeMs, desired: [] }) };
    });

    const link = Object.assign(new EventEmitter(), { isReady: true, start: async () => {}, stop: async () => {} });
    link.devices = Object.entries(outsides).map(([role, outside]) => ({
        ...{ id: role, roles: [role], isReachable: true, heartbeatSec: 1500 },
        ...outside,
    }));
    const recordOf = (id) => ({
        ...{ id, foundId: `link:${id}:${id}`, homeId: 'home', alarmChoice: alarmChoiceOf({}) },
        ...{ reading: { open: false, bolt: 'locked' }, triggers: [], memory: {} },
        heard: { boot: 0, uptimeMs: 0, at: STARTED_AT - 3 * HOUR_MS },
    });
    const data = {
        devices: Object.fromEntries(Object.keys(outsides).map((id) => [id, recordOf(id)])),
        arming: { home: { mode: 'night', since: 0 } },
    };
    const file = { data, save: async () => {} };
    const bridge = new Bridge({
        ...{ serverUrl: 'http://127.0.0.1', file, links: { link } },
        ...{ log: () => {}, uptimeMs: () => uptimeMs },
    });
    t.after(() => bridge.stop());
    await bridge.start();

    async function pass(spanMs) {
        await sleep(SETTLE_MS);
        uptimeMs += spanMs;
        bridge.review();
        await sleep(SETTLE_MS);
    }
    return { link, file, reports, pass };
}

test('with no internet, an opened door sounds the siren, and somebody who passes a camera does not', async (t) => {
    const sound = t.mock.fn(async () => {});
    const camera = {
        ...{ open() {}, close() {}, checkClock() {}, now: () => STARTED_AT },
        ...{ network: { addressFor: () => null }, store: { picture: async () => null } },
    };
    const { link, pass } = await startBridge(t, { camera, contact: {}, siren: { sound } }, { hasInternet: false });

    link.emit('sensed', 'camera', 'motion');
    await pass(10 * SECOND_MS);
    assert.equal(sound.mock.callCount(), 0);

    link.emit('heard', 'contact', { open: true });
    await pass(10 * SECOND_MS);
    assert.equal(sound.mock.callCount(), 1);
});

test('an alarm does not wait for a slow disk, but news that a power cut could undo does', async (t) => {
    const { link, file, reports, pass } = await startBridge(t, { contact: {} }, { hasInternet: true });
    let finishWrite;
    const written = new Promise((resolve) => (finishWrite = resolve));
    file.save = () => written;
    const told = () => reports.map(({ state }) => state.open);
    await pass(0);
    for (const open of [true, false]) {
        link.emit('heard', 'contact', { open });
        await sleep(SETTLE_MS);
    }
    const toldBeforeTheWrite = told();
    finishWrite();
    await pass(0);
    assert.deepEqual([toldBeforeTheWrite, told()], [[true], [true, false]]);
});

test('a lock has two minutes to answer before it is called silent, and is not vouched for meanwhile', async (t) => {
    const { reports, pass } = await startBridge(t, { lock: {} }, { hasInternet: true });
    await pass(MINUTE_MS);
    assert.deepEqual(reports, []);

    await pass(MINUTE_MS);
    assert.deepEqual(
        reports.map(({ silent, heardAgoMs }) => ({ silent, heardAgoMs })),
        [{ silent: true, heardAgoMs: 3 * HOUR_MS + 2 * MINUTE_MS }],
    );
});
