import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, test } from 'node:test';

import { postJson } from '../../../dev/postJson.js';
import { DAY_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { startTestServer } from '../../support/testServer.js';

// Well short of the hold, so that a test fails if it has to wait one out.
const SOON = { timeout: 40 * SECOND_MS };
const HELD = { waitSec: 120, state: { bolt: 'locked' } };
const WATCHES_A_LOCK = 2;

const world = await startTestServer();
after(world.stop);
const owner = await world.signIn();

/** Gives a function that resolves when the server has just that many watches open. */
function countWatches(t) {
    const { store } = world.server;
    const [{ watch }, changes] = [store, new EventEmitter()];
    let open = 0;
    t.mock.method(store, 'watch', (...inputs) => {
        const stop = watch(...inputs);
        changes.emit('change', ++open);
        return () => (stop(), changes.emit('change', --open));
    });
    return async (count) => {
        while (open !== count) await once(changes, 'change');
    };
}

function createPin({ id: deviceId }) {
    const validity = { validFrom: world.now(), validTo: world.now() + DAY_MS };
    return owner.call('locks.createPin', { deviceId, name: 'Chidi', pin: '0482139', ...validity });
}

test('a sync that the device abandons releases its watches', SOON, async (t) => {
    const [lock, watches, hangUp] = [await owner.addDevice({ kind: 'lock' }), countWatches(t), new AbortController()];
    const options = { token: lock.secret, signal: hangUp.signal };
    const held = postJson(`${world.url}/device/v1/sync`, { boot: 1, seq: 1, ...HELD }, options);
    await watches(WATCHES_A_LOCK);
    hangUp.abort();
    await assert.rejects(held, { name: 'AbortError' });
    await watches(0);
});

test('each new hold ends the one before it, and the last still hears of a PIN', SOON, async (t) => {
    const [lock, watches] = [await owner.addDevice({ kind: 'lock' }), countWatches(t)];
    let held = lock.sync(HELD);
    for (let count = 0; count < 5; count++) {
        await watches(WATCHES_A_LOCK);
        const earlier = held;
        held = lock.sync(HELD);
        assert.deepEqual((await earlier).desired, []);
    }
    await createPin(lock);
    assert.equal((await held).desired[0].value.pin, '0482139');
    await watches(0);
});

test('a report that does not wait leaves the hold standing', SOON, async (t) => {
    const [lock, watches] = [await owner.addDevice({ kind: 'lock' }), countWatches(t)];
    const held = lock.sync(HELD);
    await watches(WATCHES_A_LOCK);
    await lock.sync({ state: { bolt: 'unlocked' } });
    await createPin(lock);
    assert.equal((await held).desired[0].value.pin, '0482139');
});
