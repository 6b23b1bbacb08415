import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';

import { postJson } from '../../../dev/postJson.js';
import { URLS } from '../../../dev/thisCopy.js';
import { HOME } from '../../support/drives.js';
import { addOwn, osmandFields, sendForm, sendJson, sendQuery } from '../../support/ownHardware.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const add = (owner, hardware, callId) => addOwn(owner, hardware, { url: world.url, callId });
const here = () => ({ ...HOME, at: world.now(), speedKmh: 0, heading: 0 });

test('a secret address answers 200 to a point that is discarded, and 401 to a stranger', async () => {
    const { address, path } = await add(await world.signIn(), 'sparePhone');
    assert.equal(await sendQuery(address), 200);
    assert.equal((await world.read(path)).lastSeenAt, null, 'a link preview is no report');
    assert.equal(await sendForm(address, { id: '1', timestamp: 'soon', lat: 'x' }), 200);
    assert.equal(await sendJson(address, []), 200);
    assert.equal(await sendQuery(`${address}0`, osmandFields(here())), 401);
    assert.equal(await sendQuery(`${address.replace('osmand', 'hook')}/alarm`), 401);
    const token = address.split('/').at(-1);
    await assert.rejects(postJson(`${world.url}/device/v1/sync`, { boot: 1, seq: 1 }, { token }), { status: 401 });
    assert.equal((await world.read(path)).vehicle.position, null);

    await sendForm(`${address}?speedUnit=kmh`, { ...osmandFields(here()), speed: 50 });
    assert.equal((await world.read(path)).vehicle.position.speedKmh, 50);
});

test('it is the same on a retry, is never stored, and stops when replaced or removed', async () => {
    const owner = await world.signIn();
    const commit = mock.method(world.server.store, 'commit');
    const first = await add(owner, 'sparePhone', 'call-to-add');
    assert.deepEqual(await add(owner, 'sparePhone', 'call-to-add'), first);
    await sendQuery(first.address, { id: '1' });
    assert.equal((await world.read(first.path)).online, true);

    const { deviceId } = first;
    const replace = async () =>
        (await owner.call('hardware.replaceAddress', { deviceId }, 'call-to-swap')).address.replace(
            URLS.functions,
            world.url,
        );
    const second = await replace();
    assert.equal(await replace(), second);
    assert.equal((await world.read(first.path)).online, false);
    assert.deepEqual([await sendQuery(first.address), await sendQuery(second)], [410, 200]);

    const written = JSON.stringify(commit.mock.calls.map((call) => call.arguments));
    commit.mock.restore();
    assert.ok(written.includes(deviceId));
    for (const secret of [first.address.slice(-32), second.slice(-32), 'call-to']) {
        assert.ok(!written.includes(secret));
    }
    await owner.call('devices.remove', { deviceId });
    assert.equal(await sendQuery(second), 410);
});

test('it and a Traccar link are changed only by their owner', async () => {
    const [{ deviceId }, stranger] = [await add(await world.signIn(), 'wiredTracker'), await world.signIn()];
    for (const action of ['replaceAddress', 'linkTraccar', 'unlinkTraccar']) {
        const call = stranger.call(`hardware.${action}`, { deviceId, url: 'gps.example', token: 'token' });
        await assert.rejects(call, { reason: 'noSuchDevice' });
    }
});
