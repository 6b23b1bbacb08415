import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MAY_STILL_OPEN, mayStillOpen } from '../../../functions/shared/locks.js';
import { HOUR_MS, lagosDayStart, MINUTE_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { bridgedHome, until } from '../../support/bridgedHome.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

async function homeWithLock(t) {
    const parts = await bridgedHome(t, world, ['lock']);
    const [lock] = await parts.add('lock');
    return { ...parts, lock, door: parts.radios.lock };
}

test('a guest PIN opens the door until it is frozen or revoked, and the bridge sends nothing but PINs', async (t) => {
    const { rig, lock, door, createPin, logOf } = await homeWithLock(t);
    door.pins.set(10, '258025');
    const guest = await createPin(lock);
    assert.equal((await guest.answered()).status, 'active');
    assert.equal(await door.tryPin('048213'), true);
    const [entry] = await until(async () => (await logOf(lock)).length > 0 && logOf(lock));
    assert.deepEqual([entry.method, entry.guestName, entry.at], ['guestPin', 'Chidi', world.now()]);

    for (const [verb, opens] of [
        ['freeze', false],
        ['unfreeze', true],
        ['revoke', false],
    ]) {
        await guest.change(verb);
        assert.equal(await door.tryPin('048213'), opens, verb);
    }
    assert.deepEqual([...door.pins], [[10, '258025']]);
    const changes = rig.zigbee.received.filter(({ name }) => name.endsWith('/set')).map(({ message }) => message);
    assert.equal(changes.length, 4);
    for (const change of changes) assert.deepEqual([Object.keys(change), change.pin_code.user], [['pin_code'], 11]);
});

for (const [what, traits] of Object.entries({
    'shows its digits': {},
    'shows stars': { mask: '******' },
    'shows zeros, and calls every change its keypad’s': { mask: '000000', radioSource: 'keypad' },
})) {
    test(`a lock that ${what} loses a revoked PIN, and keeps a slot that was taken over at the keypad`, async (t) => {
        const { lock, door, createPin } = await homeWithLock(t);
        Object.assign(door, traits);
        const [replaced, other] = [await createPin(lock), await createPin(lock, { pin: '915306' })];
        for (const guest of [replaced, other]) assert.equal((await guest.answered()).status, 'active');
        door.pins.set(10, '258025');
        await door.announce('pin_code_added', 10);
        await replaced.becomes(({ missing }) => missing);
        for (const guest of [replaced, other]) await guest.change('revoke');
        assert.deepEqual([...door.pins], [[10, '258025']]);
    });
}

test('a slot that was refilled unseen is left alone, and one refilled in a power cut is noticed', async (t) => {
    const { rig, lock, door, createPin } = await homeWithLock(t);
    const [first, second] = [await createPin(lock), await createPin(lock, { pin: '915306' })];
    await second.answered();
    door.pins.set(10, '111111');
    await first.change('revoke');

    await rig.powerOff();
    door.pins.set(11, '258025');
    await rig.powerOn();
    await second.becomes(({ missing }) => missing);
    await second.change('revoke');
    assert.deepEqual(Object.fromEntries(door.pins), { 10: '111111', 11: '258025' });
});

test('a revoked PIN comes off the lock even if its own digits were entered again at the keypad', async (t) => {
    const { lock, door, createPin } = await homeWithLock(t);
    const guest = await createPin(lock);
    await guest.answered();
    await door.announce('pin_code_changed', 10);
    await guest.change('revoke');
    assert.equal(door.pins.size, 0);
});

test('the household’s low slots are used last, and a PIN that the lock cuts short is taken off again', async (t) => {
    const { lock, door, createPin } = await homeWithLock(t);
    door.slotCount = 250;
    for (let user = 10; user < door.slotCount; user++) door.pins.set(user, `1${user}`);
    await (await createPin(lock)).answered();
    assert.equal(door.pins.get(3), '048213');

    door.pins.delete(10);
    t.mock.method(door.pins, 'set', (user, digits) => Map.prototype.set.call(door.pins, user, digits.slice(0, 4)));
    assert.equal((await (await createPin(lock, { pin: '915306' })).answered()).refusal, 'notTaken');
    assert.equal(door.pins.has(10), false);
});

test('a PIN that the lock does not take is never called active, and a one-time PIN is not offered', async (t) => {
    const { lock, door, createPin } = await homeWithLock(t);
    await assert.rejects(createPin(lock, { once: true }), { field: 'once' });
    t.mock.method(door.pins, 'set', () => {});
    const { status, refusal } = await (await createPin(lock)).answered();
    assert.deepEqual([status, refusal], ['syncFailed', 'notTaken']);
});

test('the bridge puts a PIN on and takes it off on time, also with the internet down', async (t) => {
    const { rig, lock, door, createPin, live, titles } = await homeWithLock(t);
    const guest = await createPin(lock, { validFrom: world.now() + MINUTE_MS, validTo: world.now() + 2 * MINUTE_MS });
    await guest.answered();
    assert.equal(door.pins.size, 0);

    rig.router.setUp(false);
    await live(MINUTE_MS);
    await until(() => door.pins.size === 1);
    await live(MINUTE_MS);
    await until(() => door.pins.size === 0);
    rig.router.setUp(true);
    await guest.becomes(({ removeAt }) => removeAt === null);
    await live(10 * MINUTE_MS);
    assert.deepEqual(titles(), []);

    await guest.change('extend', { validTo: world.now() + HOUR_MS });
    assert.equal(await door.tryPin('048213'), true);
});

test('if the bridge has no power when a PIN ends, the owner is told that it may still open the door', async (t) => {
    const { rig, lock, door, createPin, titles } = await homeWithLock(t);
    const guest = await createPin(lock, { validTo: world.now() + HOUR_MS });
    await guest.answered();
    await rig.powerOff();
    await world.pass(HOUR_MS + 3 * MINUTE_MS);
    assert.equal(await door.tryPin('048213'), true);
    assert.equal(mayStillOpen(await guest.read(), world.now()), true);
    assert.ok(titles().includes(MAY_STILL_OPEN));

    await rig.powerOn();
    await guest.becomes((password) => !mayStillOpen(password, world.now()));
    assert.equal(await door.tryPin('048213'), false);
    assert.deepEqual((await lock.read()).lock.doubts, []);
});

test('a bridge that starts with no way to learn the time takes timed PINs off until it has one', async (t) => {
    const { rig, lock, door, createPin, live, logOf } = await homeWithLock(t);
    await (await createPin(lock)).answered();
    rig.router.setUp(false);
    await rig.powerOff();
    await rig.powerOn();
    await until(() => rig.bridge.links.zigbee.isReady);
    const enteredAt = world.now();
    assert.equal(await door.tryPin('048213'), true);
    await until(() => rig.bridge.devices.get(lock.id).memory.entries.length > 0);

    await live(6 * MINUTE_MS);
    await until(() => door.pins.size === 0);
    rig.router.setUp(true);
    await until(() => door.pins.size === 1);
    assert.equal((await until(async () => (await logOf(lock))[0])).at, enteredAt);
});

test('nobody is called absent by a log that the bridge was not there to hear', async (t) => {
    const { home, rig, lock, live, titles } = await homeWithLock(t);
    const byMin = Math.ceil((world.now() - lagosDayStart(world.now())) / MINUTE_MS) + 30;
    const expected = { days: EVERY_DAY, byMin, windowMin: 20 };
    await home.call('locks.saveKeyHolder', {
        deviceId: lock.id,
        method: 'pin',
        credentialId: '1',
        name: 'Ada',
        expected,
    });
    await live(15 * MINUTE_MS);
    await rig.powerOff();
    await rig.powerOn();
    await until(() => rig.bridge.links.zigbee.isReady);
    await live(16 * MINUTE_MS);
    await live(MINUTE_MS);
    await until(() => titles().length > 0);
    assert.match(home.pushes()[0].body, /Ada was expected .* may have missed an entry/);
});
