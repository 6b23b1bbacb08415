import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { KEY_WAIT_MS } from '../../../functions/features/arming/triggerRules.js';
import { ENTRY_MS, EXIT_MS, KEY_GRACE_MS } from '../../../functions/shared/arming.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { armedHome } from '../../support/armedHome.js';
import { HOUSEHOLD_PIN as pin } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer({ store: createMemoryStore() });
after(world.stop);

async function homeWithLock(mode, choices) {
    const home = await armedHome(world);
    const lock = await home.addLock();
    const finger = { deviceId: lock.id, method: 'fingerprint', credentialId: 1 };
    await home.call('locks.saveKeyHolder', { ...finger, name: 'Ada', tellsArrival: true, ...choices });
    await home.setMode(mode);
    await world.pass(EXIT_MS);
    return { ...home, lock };
}

test('a door opened with an accepted key is no break-in, whichever report comes first', async () => {
    for (const lockFirst of [true, false]) {
        const { lock, door, titles, arming } = await homeWithLock('night');
        const at = world.now();
        const [first, second] = lockFirst ? [() => lock.accept(), door.open] : [door.open, () => lock.accept({ at })];
        await first();
        await world.pass(KEY_WAIT_MS - SECOND_MS);
        await second();
        await world.pass(MINUTE_MS);
        assert.deepEqual([titles(), (await arming()).mode], [['Ada came in'], 'night']);
    }
});

test('with no key the door rings after the short wait, and a key that is told of later takes that back', async () => {
    const { lock, door, rings, pushes, breakIn } = await homeWithLock('night');
    const at = world.now();
    await door.open();
    await world.pass(KEY_WAIT_MS);
    assert.equal(rings().length, 1);
    await lock.accept({ at });
    assert.equal((await breakIn()).ending, 'keyUsed');
    assert.ok(pushes().some(({ title }) => title === 'All clear'));
});

test('a key that is used after a break-in does not end it', async () => {
    const { lock, door, breakIn } = await homeWithLock('away');
    await door.open();
    await world.pass(2 * MINUTE_MS);
    await lock.accept();
    assert.equal((await breakIn()).status, 'active');
});

test('a door that is not a way in rings at once, key or no key', async () => {
    const { call, lock, door, rings } = await homeWithLock('night');
    await call('arming.setChoice', { deviceId: door.id, armedFrom: 'night', wayIn: false, pin });
    await lock.accept();
    await door.open();
    assert.equal(rings().length, 1);
});

test('a household key turns Away off, and the household is told who came in', async () => {
    const { lock, pushes, arming } = await homeWithLock('away');
    await lock.accept();
    assert.match(
        pushes()
            .map(({ body }) => body)
            .join('\n'),
        /^Ada opened Front lock .* That turned Away off\.$/,
    );
    assert.equal((await arming()).mode, 'off');
});

test('a guest, or somebody whom the owner has not allowed, leaves Away on and has five minutes', async () => {
    for (const entry of [{ method: 'guestPin', passwordId: 'a-guest-pin' }, {}]) {
        const { lock, door, hall, rings, pushes } = await homeWithLock('away', { endsAway: false });
        await lock.accept(entry);
        await door.open();
        await world.pass(KEY_GRACE_MS.away);
        await hall.move();
        await world.pass(MINUTE_MS);
        assert.match(pushes().at(-1).body, /Away is still on, and can ring again from/);
        await hall.move();
        await world.pass(ENTRY_MS);
        assert.equal(rings().length, 1);
    }
});

test('a push that was held up does not say that Away is on once it has been turned off', async () => {
    const { lock, setMode, pushes } = await homeWithLock('away', { endsAway: false });
    world.push.behaviour = () => Promise.reject(new Error('Down'));
    await lock.accept();
    await setMode('off');
    world.push.behaviour = null;
    await world.pass(MINUTE_MS);
    assert.match(pushes().at(-1).body, /^Ada opened Front lock with a fingerprint at [^.]+\.$/);
});

test('coming home in a power cut is quiet, although the sensors reconnect two minutes before the lock', async () => {
    const { lock, door, hall, titles, arming } = await homeWithLock('away');
    await world.pass(HOUR_MS);
    const at = world.now();
    await world.pass(HOUR_MS);
    await door.open({ ageMs: HOUR_MS - 3 * SECOND_MS });
    await hall.move();
    await world.pass(2 * MINUTE_MS);
    await lock.accept({ at });
    await world.pass(5 * MINUTE_MS);
    assert.deepEqual([titles(), (await arming()).since], [['Ada came in'], at]);
});

test('a lock that never comes back holds up a late break-in for only three minutes', async () => {
    const { door, rings } = await homeWithLock('night');
    await world.pass(HOUR_MS);
    await door.open({ ageMs: 10 * MINUTE_MS });
    await world.pass(3 * MINUTE_MS);
    assert.equal(rings().length, 1);
});
