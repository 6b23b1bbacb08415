import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { addLock } from '../../support/lockClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
const stranger = await world.signIn();

const newLock = () => addLock(world, owner);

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
