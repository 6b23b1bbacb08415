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
async function startSos(home, { discreet = false, phone = home } = {}) {
    await addContacts(home, 1);
    const report = { ...sosIdentity(world.now()), discreet };
    await phone.sos('sos.report', { ...report, status: 'active' });
    return () => phone.sos('sos.report', { ...report, status: 'ended', endedAt: world.now() });
}

async function signInAgain(home) {
    await world.pass(MINUTE_MS);
    return world.signIn(home.phone);
}

test('a break-in makes no sound on the phone whose SOS is on, reaches everybody else, and is texted after the end', async () => {
    const home = await armedHome(world, 'night');
    const [spouse, neighbour] = [await home.addMember('family'), await home.addNeighbour()];
    const end = await startSos(home);
    await home.door.open();
    await world.pass(3 * MINUTE_MS);
    assert.deepEqual([home.pushes(), home.texts()], [[], []]);
    assert.equal(spouse.pushes()[0].urgent, true);
    assert.match(neighbour.texts()[0], /^BURGLAR/);

    await end();
    await world.pass(10 * MINUTE_MS);
    assert.match(home.texts()[0], /Break-in alarm/);
});

test('a gas alarm rings and is texted during an ordinary SOS, and after the end of a discreet one', async () => {
    for (const discreet of [false, true]) {
        const { home, gas } = await homeWithDetector(world);
        const end = await startSos(home, { discreet });
        await gas.report('alarm');
        await world.pass(MINUTE_MS - 1);
        assert.deepEqual([home.pushes().length, home.texts().length], discreet ? [0, 0] : [1, 1]);

        await world.pass(20 * MINUTE_MS);
        await end();
        await world.pass(10 * MINUTE_MS);
        assert.deepEqual([home.pushes()[0].urgent, home.texts().length], [true, 1]);
    }
});

test('the account’s other phones still ring', async () => {
    const home = await armedHome(world, 'night');
    const tablet = await signInAgain(home);
    await tablet.sos('sos.confirmPin', { pin: HOUSEHOLD_PIN });
    await tablet.call('notifications.registerPush', { pushToken: 'tablet' });
    await startSos(home, { discreet: true });
    await home.door.open();
    assert.deepEqual(home.rings()[0].tokens, ['tablet']);
});

test('an SOS that is never ended silences nothing after two hours', async () => {
    const { home, gas } = await homeWithDetector(world);
    await startSos(home, { discreet: true });
    await world.pass(2 * HOUR_MS);
    await gas.report('alarm');
    await world.pass(MINUTE_MS - 1);
    assert.deepEqual([home.pushes().length, home.texts().length], [1, 1]);
});

test('an SOS from a phone that has not given the PIN silences nothing', async () => {
    const home = await armedHome(world, 'night');
    await startSos(home, { discreet: true, phone: await signInAgain(home) });
    await home.door.open();
    await world.pass(MINUTE_MS - 1);
    assert.equal(home.rings().length, 1);
    assert.match(home.texts().at(-1), /Break-in alarm/);
});
