import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { emitForAccount } from '../../../functions/features/notifications/emit.js';
import { transact } from '../../../functions/services/transact.js';
import { userPath } from '../../../functions/shared/paths.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { newHousehold } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const tell = (uid) => transact(world.server, (tx) => emitForAccount(tx, uid, 'pinWasReset'));

test('a token that one account registers stops serving the last account on that phone', async () => {
    for (const allowed of [true, false]) {
        const seller = await newHousehold(world, { pushToken: 'one phone' });
        const buyer = await newHousehold(world, { pushToken: 'one phone', allowed });
        for (const { uid } of [seller, buyer]) await tell(uid);
        assert.deepEqual([seller.pushes().length, buyer.pushes().length], [0, 1]);
    }
});

test('signing in again on one phone does not double its pushes', async () => {
    const home = await newHousehold(world, { pushToken: 'same phone' });
    await world.pass(MINUTE_MS);
    await (await world.signIn(home.phone)).call('notifications.registerPush', { pushToken: 'same phone' });
    await tell(home.uid);
    assert.deepEqual(home.pushes().at(-1).tokens, ['same phone']);
});

test('the locked-screen test rings the asking phone after ten seconds, and says truly how it went', async () => {
    const home = await newHousehold(world, { pushToken: 'asking phone' });
    await world.pass(MINUTE_MS);
    const other = await world.signIn(home.phone);
    await assert.rejects(other.call('notifications.testPush'), { reason: 'notSetUp' });
    await other.call('notifications.registerPush', { pushToken: 'other phone' });

    for (const [outcome, behaviour] of [
        ['failed', () => Promise.reject(new Error('Down'))],
        ['sent', null],
    ]) {
        world.push.behaviour = behaviour;
        const { testId: id } = await home.call('notifications.testPush');
        await world.pass(10 * SECOND_MS);
        assert.deepEqual((await world.read(userPath(home.uid))).pushTest, { id, outcome });
    }
    assert.deepEqual(
        home
            .pushes()
            .filter(({ urgent }) => urgent)
            .map(({ tokens }) => tokens),
        [['asking phone']],
    );
});
