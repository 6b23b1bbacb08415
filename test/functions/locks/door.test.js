import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE_MS } from '../../../functions/shared/time.js';
import { addLock } from '../../support/lockClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();

const newLock = () => addLock(world, owner);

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
