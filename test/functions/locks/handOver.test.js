/** The workbench's own lock, against the real server. */
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { Lock } from '../../../dev/devices/Lock.js';
import { devicePath } from '../../../functions/shared/paths.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const [seller, buyer] = [await world.signIn(), await world.signIn()];

const HOME_NETWORK = { ssid: 'Okafor Home', password: 'jollof rice 24' };
const GUEST_PIN = '0482137';

function unbox(t, options) {
    const lock = new Lock({ kind: 'lock', serverUrl: world.url, listens: false, heartbeatSec: 3600, ...options });
    t.after(() => lock.unplug());

    // The lock obeys on the next tick, and then acknowledges.
    async function settle() {
        await lock.reportNow();
        await sleep(5);
        await lock.reportNow();
    }

    async function addTo(owner) {
        lock.joinWifi(HOME_NETWORK);
        await settle();
        const { deviceId } = await owner.call('devices.claim', { pairingCode: lock.pairingCode, name: 'Front door' });
        await settle();
        const call = (action, input) => owner.call(action, { deviceId, ...input }).finally(settle);
        const path = devicePath({ ownerId: owner.uid, id: deviceId });
        const guest = { name: 'Chidi', pin: GUEST_PIN, validFrom: world.now(), validTo: world.now() + DAY_MS };
        return {
            ...{ deviceId, call, path },
            invite: () => call('locks.createPin', guest),
            remove: () => call('devices.remove', { anyway: true }),
        };
    }

    async function whatOpens() {
        const keys = {
            guest: { keypad: GUEST_PIN },
            pin: { keypad: '7391582' },
            card: { card: true },
            finger: { fingerprint: true },
        };
        const opening = [];
        for (const [name, key] of Object.entries(keys)) {
            if ((await lock.change({ ...key, clock: world.now() + 1000 })).opened) opening.push(name);
        }
        return opening;
    }

    return { addTo, whatOpens, change: (change) => lock.change(change) };
}

test('a removed lock keeps its household’s keys until another account adds it', async (t) => {
    const lock = unbox(t);
    const first = await lock.addTo(seller);
    await first.invite();
    assert.deepEqual(await lock.whatOpens(), ['guest', 'pin', 'card', 'finger']);
    await first.remove();
    await (await lock.addTo(seller)).remove();
    assert.deepEqual(await lock.whatOpens(), ['pin', 'card', 'finger']);

    const sold = await lock.addTo(buyer);
    assert.deepEqual([await lock.whatOpens(), (await world.read(sold.path)).lock.householdKeys], [[], 0]);
});

test('a lock that cannot erase its keys is not asked to, and its new owner is asked to check them', async (t) => {
    const { path } = await unbox(t, { capabilities: ['battery'] }).addTo(buyer);
    const { requests, lock } = await world.read(path);
    assert.deepEqual([requests, lock.keysUnchecked, lock.householdKeys], [{}, true, null]);
});

test('a lock that is reset and added again says that its PINs are gone, and its log goes on', async (t) => {
    const lock = unbox(t);
    const before = await lock.addTo(seller);
    const { passwordId } = await before.invite();
    await before.call('locks.saveKeyHolder', { method: 'fingerprint', credentialId: '1-1', name: 'Ada' });
    await lock.whatOpens();
    await lock.change({ factoryReset: true });

    const { deviceId, path, invite } = await lock.addTo(seller);
    const { status, erased, live } = await world.read(`${path}/passwords/${passwordId}`);
    const { pinsErased, pinCount } = (await world.read(path)).lock;
    assert.deepEqual(
        [deviceId, status, erased, live, pinsErased, pinCount],
        [before.deviceId, 'revoked', true, false, true, 0],
    );
    assert.equal(await world.read(`users/${seller.uid}/keyHolders/all`), null);

    await invite();
    assert.deepEqual(await lock.whatOpens(), ['guest']);
    assert.equal((await world.list(`${path}/accessEvents`)).length, 8);
});
