import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { activityOf } from '../../support/household.js';
import { addLock } from '../../support/lockClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();

const NIGHTS = { days: [1, 2, 3, 4, 5], startMin: 19 * 60, endMin: 6 * 60 };

const newLock = (capabilities = ['oneTimePins', 'weeklyPins']) => addLock(world, owner, { capabilities });
const offered = async (lock) => (await lock.sync()).desired.map(({ value }) => value);

test('a limit reaches a lock that enforces it, and is refused for one that would ignore it', async () => {
    const dates = { state: 'active', validFrom: world.now(), validTo: world.now() + DAY_MS };
    const lock = await newLock();
    await lock.createPin({ once: true });
    await lock.createPin({ pin: '905172', weekly: { ...NIGHTS, days: [5, 1, 5] } });
    assert.deepEqual(await offered(lock), [
        { ...dates, pin: '048213', once: true },
        { ...dates, pin: '905172', weekly: { ...NIGHTS, days: [1, 5], utcOffsetMin: 60 } },
    ]);

    const older = await newLock([]);
    await assert.rejects(older.createPin({ once: true }), { field: 'once' });
    await assert.rejects(older.createPin({ weekly: NIGHTS }), { field: 'weekly' });
    await older.createPin();
    assert.deepEqual(await offered(older), [{ ...dates, pin: '048213' }]);
});

test('a used one-time PIN gives up its place without a warning, and cannot be brought back', async () => {
    const lock = await newLock();
    const [plumber, cook] = [await lock.createPin({ once: true }), await lock.createPin({ pin: '905172' })];
    await lock.confirm();
    const entry = (pin, result) => lock.event({ method: 'guestPin', passwordId: pin.id, result });
    await lock.sync({ events: [entry(plumber, 'fail'), entry(cook, 'success')] });
    assert.deepEqual([(await plumber.read()).status, (await cook.read()).status], ['active', 'active']);

    const use = entry(plumber, 'success');
    await world.pass(MINUTE_MS);
    await lock.sync({ events: [use] });
    await world.pass(MINUTE_MS);
    const { status, used, usedAt } = await plumber.read();
    assert.deepEqual([status, used, usedAt], ['revoked', true, use.at]);
    assert.deepEqual([await offered(lock), await lock.doubts(), await lock.alerts()], [[{ state: 'revoked' }], [], []]);
    for (const verb of ['unfreeze', 'extend']) {
        await assert.rejects(plumber.ask(verb, { validTo: world.now() + 2 * DAY_MS }), { reason: 'pinRevoked' });
    }
});

test('a use whose entry was lost still counts, even before the PIN was confirmed, and ends a doubt', async () => {
    const lock = await newLock();
    const pin = await lock.createPin({ once: true });
    await pin.ask('freeze');
    await world.pass(MINUTE_MS);
    assert.deepEqual(await lock.doubts(), ['Chidi']);
    await lock.sync({ state: { bolt: 'locked', usedPins: [pin.id] } });
    const { used, usedAt } = await pin.read();
    assert.deepEqual([used, usedAt, await lock.doubts()], [true, null, []]);
});

test('an extension keeps the digits, revives an expired PIN, and never passes 365 days', async () => {
    const lock = await newLock();
    const pin = await lock.createPin();
    const { validFrom, validTo: firstEnd } = await pin.read();
    await lock.confirm();
    await world.pass(3 * DAY_MS);
    for (const validTo of [firstEnd, world.now(), world.now() + 366 * DAY_MS]) {
        await assert.rejects(pin.ask('extend', { validTo }), { field: 'validTo' });
    }

    await pin.ask('extend', { validTo: world.now() + DAY_MS });
    assert.deepEqual(await offered(lock), [{ state: 'active', validFrom, validTo: world.now() + DAY_MS }]);
    const aYear = { validFrom: world.now(), validTo: world.now() + 365 * DAY_MS };
    await pin.ask('extend', aYear);
    assert.deepEqual(await offered(lock), [{ state: 'active', ...aYear }]);
    const shown = async () => [(await pin.read()).status, (await pin.read()).extendedFrom];
    assert.deepEqual(await shown(), ['pendingSync', firstEnd]);

    await lock.confirm();
    await world.pass(8 * DAY_MS);
    assert.deepEqual(await shown(), ['active', null]);
});

test('an unanswered change to a frozen PIN warns only if the lock may have unfrozen it', async () => {
    const lock = await newLock();
    const [kept, thawed] = [await lock.createPin(), await lock.createPin({ name: 'Ngozi', pin: '905172' })];
    for (const pin of [kept, thawed]) await pin.ask('freeze');
    await lock.confirm();
    await kept.ask('extend', { validTo: world.now() + 2 * DAY_MS });
    assert.equal((await offered(lock))[0].state, 'frozen');
    await thawed.ask('unfreeze');
    for (const pin of [kept, thawed]) await pin.ask('revoke');
    await world.pass(MINUTE_MS);
    assert.deepEqual(await lock.doubts(), ['Ngozi']);
});

test('several PINs are frozen and unfrozen at once, with one warning, and a revoked one is passed over', async () => {
    const lock = await newLock();
    const pins = [];
    for (const pin of ['048213', '905172', '771204', '590417']) pins.push(await lock.createPin({ pin }));
    await pins[2].ask('revoke');
    await lock.confirm();
    const several = { deviceId: lock.id, passwordIds: pins.slice(0, 3).map(({ id }) => id) };
    const statuses = () => Promise.all(pins.map(async (pin) => (await pin.read()).status));

    await owner.call('locks.freezePins', several);
    await world.pass(MINUTE_MS);
    assert.equal((await lock.alerts()).length, 1);
    await lock.confirm();
    assert.deepEqual(await statuses(), ['frozen', 'frozen', 'revoked', 'active']);
    await owner.call('locks.unfreezePins', several);
    await lock.confirm();
    assert.deepEqual(await statuses(), ['active', 'active', 'revoked', 'active']);
});

test('the owner is told when the lock takes a new PIN late, and of no other answer', async () => {
    const lock = await newLock();
    const prompt = await lock.createPin();
    await lock.confirm();
    await lock.createPin({ name: 'Ngozi', pin: '905172' });
    await prompt.ask('extend', { validTo: world.now() + 2 * DAY_MS });
    await world.pass(MINUTE_MS);
    await lock.confirm();
    const told = (await activityOf(world, owner.uid, lock.id)).map(({ body }) => body);
    assert.deepEqual(told, ['Back door now has the PIN for Ngozi.']);
});
