import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
const stranger = await world.signIn();

async function newLock() {
    const device = await owner.addDevice({ kind: 'lock', model: 'MG-L6', name: 'Back door' });
    const sync = (report) => device.sync({ state: { bolt: 'locked' }, ...report });
    const answer = (desired, verdict = { ok: true }) =>
        sync({ acks: desired.map(({ item, rev }) => ({ item, rev, ...verdict })) });
    const guest = (fields) => ({
        deviceId: device.id,
        name: 'Chidi',
        pin: '048213',
        validFrom: world.now(),
        validTo: world.now() + DAY_MS,
        ...fields,
    });
    let seq = 0;

    async function createPin(fields) {
        const { passwordId } = await owner.call('locks.createPin', guest(fields));
        return {
            id: passwordId,
            read: () => world.read(`${device.path}/passwords/${passwordId}`),
            ask: (verb, input) => owner.call(`locks.${verb}Pin`, { deviceId: device.id, passwordId, ...input }),
        };
    }

    await sync();
    return {
        ...{ ...device, sync, answer, guest, createPin },
        confirm: async (verdict) => answer((await sync()).desired, verdict),
        event: (fields) => ({ boot: 1, seq: ++seq, at: world.now(), method: 'card', result: 'success', ...fields }),
        log: () => world.list(`${device.path}/accessEvents`, { orderBy: ['at', 'desc'] }),
        table: () => world.read(`vaults/${owner.uid}/devices/${device.id}/pinTables/guests`),
        doubts: async () => (await device.read()).lock.doubts.map(({ name }) => name),
        async alerts() {
            const entries = await world.list(`users/${owner.uid}/activity`, { where: [['deviceId', '==', device.id]] });
            return entries
                .filter(({ level }) => level === 'security')
                .map(({ title }) => title)
                .sort();
        },
    };
}

test('digits are kept encrypted until the lock confirms, and an answer at 45 s still counts', async () => {
    const lock = await newLock();
    const pin = await lock.createPin();
    assert.doesNotMatch(JSON.stringify([await lock.table(), await lock.read()]), /\b048213\b/);
    assert.doesNotMatch(JSON.stringify(await pin.read()), /\b048213\b|pinHash|sealedPin/);
    await world.pass(29 * SECOND_MS);
    assert.equal((await pin.read()).status, 'pendingSync');
    await world.pass(SECOND_MS);
    assert.equal((await pin.read()).status, 'syncFailed');

    await world.pass(15 * SECOND_MS);
    const { desired } = await lock.sync();
    assert.equal(desired[0].value.pin, '048213');
    assert.deepEqual((await lock.answer(desired)).desired, []);
    assert.equal((await pin.read()).status, 'active');
    assert.equal(JSON.parse((await lock.table()).pins)[0].sealedPin, null);
});

test('the server applies the PIN rule itself, and a retry or a race makes one PIN', async () => {
    const lock = await newLock();
    const faults = [
        { pin: '1234568' },
        { pin: '654321' },
        { pin: 48213 },
        { name: ' ' },
        { validTo: world.now() + 366 * DAY_MS },
    ];
    for (const fields of faults) await assert.rejects(lock.createPin(fields), { field: Object.keys(fields)[0] });

    const sameCall = () => owner.call('locks.createPin', lock.guest(), 'one-and-the-same');
    assert.deepEqual(await sameCall(), await sameCall());
    const race = await Promise.allSettled([1, 2, 3].map(() => lock.createPin({ pin: '905172' })));
    assert.deepEqual(
        race.flatMap(({ reason }) => reason?.reason ?? []),
        ['duplicatePin', 'duplicatePin'],
    );
    assert.equal(JSON.parse((await lock.table()).pins).length, 2);
});

test('an old answer undoes nothing, a rename needs no lock, and a lost timer still times out', async () => {
    const lock = await newLock();
    const pin = await lock.createPin();
    const created = (await lock.sync()).desired;
    await pin.ask('freeze');
    await lock.answer(created);
    assert.equal((await pin.read()).status, 'pendingSync');
    await lock.confirm();
    await lock.answer(created);
    await pin.ask('rename', { name: 'Ngozi' });
    const { status, name } = await pin.read();
    assert.deepEqual([status, name, (await lock.sync()).desired], ['frozen', 'Ngozi', []]);

    await pin.ask('unfreeze');
    world.loseTimers();
    await world.pass(MINUTE_MS);
    await world.sweep();
    assert.deepEqual([(await pin.read()).status, await lock.doubts()], ['syncFailed', []]);
});

test('an unconfirmed revoke warns until the lock confirms, and use meanwhile alerts once', async () => {
    const lock = await newLock();
    const pin = await lock.createPin();
    await lock.confirm();
    const earlierUse = lock.event({ method: 'guestPin', passwordId: pin.id });
    await world.pass(10 * SECOND_MS);
    await pin.ask('revoke');
    await lock.sync({ events: [earlierUse] });
    assert.deepEqual([(await pin.read()).status, await lock.doubts(), await lock.alerts()], ['revoked', [], []]);
    await assert.rejects(pin.ask('unfreeze'), { reason: 'pinRevoked' });
    await assert.rejects(lock.createPin(), { reason: 'duplicatePin' });

    await world.pass(30 * SECOND_MS);
    await pin.ask('retry');
    assert.deepEqual(await lock.doubts(), ['Chidi']);
    const events = [lock.event({ method: 'guestPin', passwordId: pin.id })];
    await lock.sync({ events });
    await lock.sync({ events });
    assert.deepEqual(await lock.alerts(), ['A revoked PIN was used', 'This PIN may still open the door']);

    await lock.confirm();
    assert.deepEqual([await lock.doubts(), JSON.parse((await lock.table()).pins)], [[], []]);
    await world.pass(8 * DAY_MS);
    await world.sweep();
    assert.equal(await pin.read(), null);
    assert.deepEqual(
        (await lock.log()).map(({ guestName }) => guestName),
        ['Chidi', 'Chidi'],
    );
});

test('a refused PIN waits for Retry, but a refused freeze is asked again', async () => {
    const lock = await newLock();
    const pin = await lock.createPin();
    assert.deepEqual((await lock.confirm({ ok: false, reason: 'full' })).desired, []);
    const { status, refusal } = await pin.read();
    assert.deepEqual([status, refusal], ['syncFailed', 'full']);
    await pin.ask('retry');
    assert.equal((await lock.sync()).desired[0].value.pin, '048213');
    await lock.confirm();

    await pin.ask('freeze');
    await lock.confirm({ ok: false, reason: 'lowBattery' });
    await world.pass(MINUTE_MS);
    assert.deepEqual(await lock.doubts(), ['Chidi']);
    await lock.confirm();
    assert.deepEqual([(await pin.read()).status, await lock.doubts()], ['frozen', []]);
});

test('an expired PIN gives up its slot after a week, without a warning', async () => {
    const lock = await newLock();
    await lock.createPin();
    await lock.confirm();
    await world.pass(8 * DAY_MS + MINUTE_MS);
    assert.deepEqual((await lock.sync()).desired[0].value, { state: 'revoked' });
    assert.ok(!(await lock.alerts()).includes('This PIN may still open the door'));
});

test('the log goes by the time at the door, drops repeats, and marks an impossible time', async () => {
    const lock = await newLock();
    const early = lock.event({ method: 'fingerprint' });
    await world.pass(MINUTE_MS);
    const late = lock.event();
    await lock.sync({ events: [late, late] });
    await world.pass(MINUTE_MS);
    await lock.sync({ events: [early, late, lock.event({ method: 'pin', at: 5000 })] });
    assert.deepEqual(
        (await lock.log()).map(({ method, clockWrong }) => `${method} ${clockWrong}`),
        ['pin true', 'card false', 'fingerprint false'],
    );
});

test('a jam, a run of wrong entries and an unlock request each alert once', async () => {
    const lock = await newLock();
    const wrong = (count) => lock.sync({ events: Array.from({ length: count }, () => lock.event({ result: 'fail' })) });
    await wrong(4);
    await world.pass(5 * MINUTE_MS);
    await wrong(4);
    assert.deepEqual(await lock.alerts(), []);
    await wrong(1);
    await wrong(7);

    const trouble = { state: { bolt: 'jammed' }, unlockRequest: { boot: 1, seq: 99 } };
    await lock.sync(trouble);
    assert.deepEqual(
        (await lock.sync(trouble)).desired.map(({ item }) => item),
        ['unlockRefused'],
    );
    await lock.sync({ seq: 1 });
    assert.equal((await lock.read()).lock.bolt, 'jammed');
    assert.deepEqual(await lock.alerts(), ['Lock jammed', 'Repeated wrong entries', 'Unlock request refused']);
});

test('another user’s ids are refused', async () => {
    const lock = await newLock();
    const pin = await lock.createPin();
    const verbs = ['create', 'freeze', 'unfreeze', 'revoke', 'retry', 'rename'];
    for (const action of [...verbs.map((verb) => `locks.${verb}Pin`), 'devices.remove']) {
        await assert.rejects(stranger.call(action, lock.guest({ passwordId: pin.id })), { reason: 'noSuchDevice' });
    }
    const lookUp = async (who) => (await who.call('devices.lookUp', { pairingCode: lock.pairingCode })).deviceId;
    assert.deepEqual([await lookUp(owner), await lookUp(stranger)], [lock.id, null]);
});

test('removal revokes first, names what is unconfirmed, and purges even if the job was lost', async () => {
    const count = async () => (await world.read(`users/${owner.uid}`)).deviceCount;
    const countBefore = await count();
    const lock = await newLock();
    const pin = await lock.createPin();
    await lock.confirm();
    const remove = (anyway) => owner.call('devices.remove', { deviceId: lock.id, anyway });
    assert.deepEqual(await remove(), { removed: false, unconfirmed: ['Chidi'] });
    assert.deepEqual((await lock.sync({ events: [lock.event()] })).desired[0].value, { state: 'revoked' });
    assert.deepEqual(await remove(true), { removed: true, unconfirmed: ['Chidi'] });
    await assert.rejects(lock.sync(), { status: 410 });
    await assert.rejects(lock.hello(), { status: 410 });

    world.loseTimers();
    await world.sweep();
    assert.deepEqual(
        [await lock.read(), await pin.read(), await lock.table(), await lock.log()],
        [null, null, null, []],
    );
    for (const collection of ['deviceKeys', 'pairings']) {
        assert.deepEqual(await world.list(collection, { where: [['deviceId', '==', lock.id]] }), []);
    }
    assert.equal(await count(), countBefore);
});

test('removing a device that was reset and sold leaves its new owner’s pairing alone', async () => {
    const { id: deviceId, pairingCode } = await owner.addDevice({ kind: 'tracker' });
    const sold = await stranger.addDevice({ kind: 'tracker', pairingCode });
    assert.deepEqual(await owner.call('devices.remove', { deviceId }), { removed: true, unconfirmed: [] });
    assert.equal((await stranger.call('devices.lookUp', { pairingCode })).deviceId, sold.id);
});
