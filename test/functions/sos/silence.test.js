import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { armedHome } from '../../support/armedHome.js';
import { homeWithDetector, HOUSEHOLD_PIN } from '../../support/household.js';
import { addContacts, sosIdentity } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer({ store: createMemoryStore() });
after(world.stop);

/** Starts an SOS on `phone`, and gives the function that ends it. */
async function startSos(home, { discreet = true, phone = home } = {}) {
    await addContacts(home, 1);
    const report = { ...sosIdentity(world.now()), discreet };
    await phone.sos('sos.report', { ...report, status: 'active' });
    return () => phone.sos('sos.report', { ...report, status: 'ended', endedAt: world.now() });
}

async function signInAgain(home) {
    await world.pass(MINUTE_MS);
    return world.signIn(home.phone);
}

async function assertBreakInIsHeard(home) {
    await home.door.open();
    await world.pass(MINUTE_MS - 1);
    assert.equal(home.rings().length, 1);
    assert.match(home.texts().at(-1), /Break-in alarm/);
}

test('a break-in makes no sound on the phone whose discreet SOS is on, reaches everybody else, and is texted after the end', async () => {
    const home = await armedHome(world, 'night');
    const [spouse, neighbour] = [await home.addMember('family'), await home.addNeighbour()];
    const end = await startSos(home);
    await home.door.open();
    await world.pass(12 * MINUTE_MS);
    assert.deepEqual([home.pushes(), home.texts()], [[], []]);
    assert.equal(spouse.pushes()[0].urgent, true);
    assert.match(neighbour.texts()[0], /^BURGLAR/);

    await end();
    await world.pass(MINUTE_MS);
    assert.match(home.texts()[0], /Break-in alarm/);
});

test('a detector’s alarm rings and is texted even during a discreet SOS', async () => {
    for (const kind of ['gasDetector', 'smokeDetector']) {
        const { home, gas: detector } = await homeWithDetector(world, { kind });
        await startSos(home);
        await detector.report('alarm');
        await world.pass(MINUTE_MS - 1);
        assert.deepEqual([home.pushes().length, home.texts().length], [1, 1], kind);
    }
});

test('an ordinary SOS silences nothing', async () => {
    const home = await armedHome(world, 'night');
    await startSos(home, { discreet: false });
    await assertBreakInIsHeard(home);
});

test('the account’s other phones still ring', async () => {
    const home = await armedHome(world, 'night');
    const tablet = await signInAgain(home);
    await tablet.sos('sos.confirmPin', { pin: HOUSEHOLD_PIN });
    await tablet.call('notifications.registerPush', { pushToken: 'tablet' });
    await startSos(home);
    await home.door.open();
    assert.deepEqual(home.rings()[0].tokens, ['tablet']);
});

test('an SOS that is never ended silences nothing after two hours', async () => {
    const home = await armedHome(world, 'night');
    await startSos(home);
    await world.pass(2 * HOUR_MS);
    await assertBreakInIsHeard(home);
});

test('an SOS from a phone that has not given the PIN silences nothing', async () => {
    const home = await armedHome(world, 'night');
    await startSos(home, { phone: await signInAgain(home) });
    await assertBreakInIsHeard(home);
});
