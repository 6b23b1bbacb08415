import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { userPath } from '../../../functions/shared/paths.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { allDocuments, signInRecordsOf } from '../../support/emulatorData.js';
import {
    addDrivenTracker,
    addLockWithGuest,
    cutEngine,
    exerciseEveryFeature,
    obey,
    SAFETY_PIN,
    startSos,
} from '../../support/everyFeature.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const { mediaStore } = world.server;
const PROJECT = process.env.GCLOUD_PROJECT;

const tracesOf = async ({ uid }) => (await allDocuments(PROJECT)).filter((each) => JSON.stringify(each).includes(uid));
const linkStatus = async ({ shareToken }) => (await fetch(`${world.url}/s/${shareToken}`)).status;

async function passSecondErasure() {
    await world.pass(HOUR_MS);
    await world.sweep();
}

async function fullAccount() {
    const owner = await world.signIn();
    const used = await exerciseEveryFeature(owner, { now: world.now, mediaStore });
    // Jobs that are due at once, such as a camera's new key, run now, so that the account is at rest.
    await world.pass(SECOND_MS);
    // As if its SOS had ended a day ago, so that the evidence is no longer held, but with its link still working.
    const [seen] = await world.server.store.read([used.sessionPath]);
    await world.server.store.commit([{ ...seen, data: { ...seen.data, deleteAt: seen.data.deleteAt - DAY_MS }, seen }]);
    const close = () => owner.call('account.delete', { pin: SAFETY_PIN, accepted: [used.lock.id] });
    return { ...used, owner, close };
}

test('an account that used every feature leaves nothing but unnamed hashes', async (t) => {
    const actions = Object.entries({ ...world.server.actions, ...world.server.sosActions });
    const spies = actions.map(([name, action]) => [name.split('.')[0], t.mock.method(action, 'run').mock]);
    const account = await fullAccount();
    const featuresOf = (list) => new Set(list.map(([feature]) => feature));
    assert.deepEqual(featuresOf(spies.filter(([, spy]) => spy.callCount() > 0)), featuresOf(spies));
    assert.equal(await linkStatus(account), 200);
    assert.ok(await mediaStore.get(account.storagePath));
    assert.equal((await signInRecordsOf(PROJECT, account.owner.phone)).length, 1);

    const deviceCount = (await world.list(userPath(account.owner.uid, 'devices'))).length;
    assert.equal((await account.close()).deleted, true);
    for (const device of account.devices) {
        await assert.rejects(device.sync({ state: { status: 'normal', bolt: 'locked' } }), { status: 410 });
    }
    await assert.rejects(account.owner.addDevice({ kind: 'lock' }), { reason: 'signedOut' });
    await world.pass(SECOND_MS);

    assert.equal(await linkStatus(account), 404);
    assert.ok(!mediaStore.files.has(account.storagePath));
    assert.deepEqual(await signInRecordsOf(PROJECT, account.owner.phone), []);
    for (const { path } of await tracesOf(account.owner)) assert.match(path, /^jobs\//);
    await passSecondErasure();
    assert.deepEqual(await tracesOf(account.owner), []);

    // What remains by then is only rate counters, filed under hashes.
    await world.pass(DAY_MS);
    await world.sweep();
    const left = (await allDocuments(PROJECT)).map(({ path, fields }) => [path.split('/')[0], fields]);
    const tombstone = ['deviceKeys', { removed: { booleanValue: true } }];
    assert.deepEqual(
        left.filter(([collection]) => collection !== 'upgrades'),
        Array(deviceCount).fill(tombstone),
    );
});

test('a deletion that is cut short resumes, and touches no other account', async (t) => {
    const [account, neighbour] = [await fullAccount(), await fullAccount()];
    const before = await tracesOf(neighbour.owner);
    await account.owner.call('account.delete', { pin: SAFETY_PIN, accepted: [account.lock.id, neighbour.lock.id] });
    world.loseTimers();
    await world.pass(SECOND_MS);

    const { auth, store } = world.server;
    const steps = [
        [auth, 'deleteUser'],
        [mediaStore, 'delete'],
        [store, 'removeTree'],
    ];
    for (const [service, method] of steps) {
        const outage = t.mock.method(service, method, () => Promise.reject(new Error('Outage')));
        await world.sweep();
        outage.mock.restore();
        assert.notDeepEqual(await tracesOf(account.owner), [], method);
        world.loseTimers();
        await world.pass(4 * SECOND_MS);
    }
    await world.sweep();

    assert.ok(!mediaStore.files.has(account.storagePath));
    assert.deepEqual(await tracesOf(neighbour.owner), before);
    assert.ok(await mediaStore.get(neighbour.storagePath));
    await passSecondErasure();
    assert.deepEqual(await tracesOf(account.owner), []);
});

test('an upload or a stalled change that lands after the erasure is erased too', async () => {
    const account = await fullAccount();
    await account.close();
    await world.pass(SECOND_MS);
    await mediaStore.put(account.storagePath, Buffer.from('a slow photo'));
    await world.server.store.commit([{ path: userPath(account.owner.uid, 'activity', 'late'), data: { id: 'late' } }]);

    await passSecondErasure();
    assert.deepEqual([await tracesOf(account.owner), mediaStore.files.has(account.storagePath)], [[], false]);
});

test('a number that signs in while its account is being erased gets a new, empty one', async () => {
    const old = await world.signIn();
    await old.addDevice({ kind: 'tracker' });
    await old.call('account.delete');
    const fresh = await world.signIn(old.phone);
    await passSecondErasure();

    assert.deepEqual(await tracesOf(old), []);
    assert.deepEqual(await world.list(userPath(fresh.uid, 'devices')), []);
    await assert.doesNotReject(fresh.addDevice({ kind: 'tracker' }));
});

test('deletion needs the PIN, changes nothing while it warns of guest PINs, and goes ahead once they are off the lock', async () => {
    const owner = await world.signIn();
    await owner.call('account.setSafetyPin', { pin: SAFETY_PIN });
    const lock = await addLockWithGuest(owner, world.now());
    const pinStatus = async () => (await world.list(`${lock.path}/passwords`))[0].status;

    await assert.rejects(owner.call('account.delete', { accepted: [lock.id] }), { reason: 'pinNeeded' });
    await assert.rejects(owner.call('account.delete', { pin: '0000' }), { reason: 'wrongPin' });
    assert.equal(await pinStatus(), 'active');

    const risks = [{ deviceId: lock.id, name: 'Back door', unconfirmedPins: ['Chidi'], engineCut: false }];
    assert.deepEqual(await owner.call('account.delete', { pin: SAFETY_PIN }), { deleted: false, risks });
    assert.equal(await pinStatus(), 'active');

    await owner.call('locks.revokeAllPins', { deviceId: lock.id });
    assert.deepEqual(await owner.call('account.delete', { pin: SAFETY_PIN }), { deleted: false, risks });
    await obey(lock, { bolt: 'locked' });
    assert.deepEqual(await owner.call('account.delete', { pin: SAFETY_PIN }), { deleted: true, risks: [] });
});

test('a cut engine holds deletion back until the owner accepts it', async () => {
    const owner = await world.signIn();
    const tracker = await addDrivenTracker(owner, world.now());
    await cutEngine(owner, tracker);

    const risks = [{ deviceId: tracker.id, name: 'Corolla', unconfirmedPins: [], engineCut: true }];
    assert.deepEqual(await owner.call('account.delete'), { deleted: false, risks });
    assert.deepEqual(await owner.call('account.delete', { accepted: [tracker.id] }), { deleted: true, risks });
});

test('neither sign-out nor deletion is allowed during an SOS', async () => {
    const owner = await world.signIn();
    await startSos(owner, world.now());
    for (const action of ['account.signOut', 'account.delete']) {
        await assert.rejects(owner.call(action), { reason: 'sosActive' });
    }
});

test('sign-out ends one phone’s sign-in and push registration, and leaves the other phone', async () => {
    const leaving = await world.signIn();
    const staying = await world.signIn(leaving.phone);
    await leaving.call('notifications.registerPush', { pushToken: 'leaving' });
    await staying.call('notifications.registerPush', { pushToken: 'staying' });
    await leaving.call('account.signOut');

    await assert.rejects(leaving.call('account.delete'), { reason: 'signedOut' });
    assert.deepEqual(await tracesOf({ uid: leaving.phoneId }), []);
    await (await staying.addDevice({ kind: 'gasDetector' })).sync({ state: { status: 'alarm' } });
    assert.deepEqual(world.push.to(staying.phone)[0].tokens, ['staying']);
});
