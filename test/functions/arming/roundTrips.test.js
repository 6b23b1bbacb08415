import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { armedHome } from '../../support/armedHome.js';
import { countTrips } from '../../support/fakeWorld.js';
import { startTestServer } from '../../support/testServer.js';

// On the emulator's store, because calls to one in memory are too quick to overlap.
const world = await startTestServer();
after(world.stop);

test('in Night a door rings every member after one read and one commit, in a second home too', async (context) => {
    const home = await armedHome(world);
    const { homeId } = await home.call('homes.add', { name: 'Shop' });
    await home.call('homes.moveDevice', { deviceId: home.door.id, homeId });
    const members = [await home.addMember('family', { homeId }), await home.addMember('staff', { homeId })];
    await home.add('siren', 'Siren', { sounding: false });
    await members[0].call('arming.setMode', { homeId, mode: 'night' });

    const tripsBeforePush = [];
    const trips = countTrips(context, world.server.store);
    world.push.behaviour = () => void tripsBeforePush.push(trips());
    await home.door.open();
    assert.deepEqual(tripsBeforePush, [2, 2, 2]);
    for (const { pushes } of [home, ...members]) {
        assert.equal(pushes().at(-1).urgent, true);
        assert.match(pushes().at(-1).body, /^Break-in alarm: Front door \(Porch\) was opened at .* Do not confront/);
    }
});
