import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';

import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { answerWith, car, driveEachMinute, sentTypes, traccar, world } from '../../support/traccarWorld.js';

describe('a cut', () => {
    test('is refused at 11 knots, and sent once with noQueue at 10.7, even if its commit runs twice', async () => {
        await car.drives(11 * 1.852);
        await assert.rejects(car.command('cut'), { reason: 'tooFast' });
        await car.drives(10.7 * 1.852);
        mock.method(world.server.store, 'commit', async () => false, { times: 1 });
        await car.command('cut');
        await car.drives(0);
        assert.deepEqual(traccar.commands, [{ deviceId: 17, type: 'engineStop', attributes: { noQueue: true } }]);
        assert.equal(await car.outcome(), 'sent, in doubt');
    });

    test('waits through a heartbeat’s old speed and a buffered ignition, and goes on a present one', async () => {
        await car.drives(35);
        await world.pass(5 * MINUTE_MS);
        await car.says({ ignition: true });
        await car.command('cut');
        await car.says({ ignition: false }, { madeAt: world.now() - MINUTE_MS });
        assert.deepEqual(sentTypes(), ['positionSingle']);
        await car.says({ ignition: false });
        assert.deepEqual(sentTypes(), ['positionSingle', 'engineStop']);
    });

    test('takes no "ignition off" from a car that has driven with it off, until it has read on again', async () => {
        await car.says({ ignition: false });
        await car.drives(100);
        await world.pass(40 * SECOND_MS);
        await car.says({ ignition: false });
        await car.command('cut');
        assert.deepEqual(sentTypes(), ['positionSingle']);
        await car.says({ ignition: true });
        await car.says({ ignition: false });
        assert.deepEqual(sentTypes(), ['positionSingle', 'engineStop']);
    });

    test('is not sent if it expires while its commit is under way', async () => {
        const { commit } = world.server.store;
        const slowly = (writes) => commit(writes).finally(() => world.pass(MINUTE_MS));
        mock.method(world.server.store, 'commit', slowly, { times: 1 });
        await car.command('cut');
        assert.deepEqual(sentTypes(), []);
    });

    const ANSWERS = { 400: 'notConnected, running', 401: 'badToken, running', 502: 'noAnswer, in doubt' };
    for (const [status, outcome] of Object.entries(ANSWERS)) {
        test(`that gets ${status} is not sent again`, async () => {
            answerWith(Number(status));
            await car.command('cut');
            await car.drives(0);
            await world.pass(MINUTE_MS);
            await car.drives(0);
            assert.deepEqual([sentTypes(), await car.outcome()], [['engineStop'], outcome]);
        });
    }

    test('that is queued gets a restore behind it, and is the last', async () => {
        answerWith(202);
        await car.command('cut');
        assert.deepEqual([sentTypes(), await car.outcome()], [['engineStop', 'engineResume'], 'queued, in doubt']);
        await assert.rejects(car.command('cut'), { reason: 'unsupported' });
        await car.command('restore');
    });

    test('that is queued is owed its restore until Traccar takes one', async () => {
        const statuses = [202, 502, 202];
        traccar.answerCommand = (response) => response.sendStatus(statuses.shift());
        await car.command('cut');
        await driveEachMinute(3);
        assert.deepEqual(sentTypes(), ['engineStop', 'engineResume', 'engineResume']);
    });

    test('that a restore overtakes gets another behind it', async () => {
        traccar.answerCommand = (response) => {
            answerWith(200);
            car.command('restore').then(() => response.json({}));
        };
        await car.command('cut');
        assert.deepEqual(sentTypes(), ['engineStop', 'engineResume', 'engineResume']);
    });
});

test('a restore goes at any speed, may be queued, and is sent until Traccar takes it', async () => {
    await car.drives(90);
    traccar.answerCommand = (response) => response.destroy();
    await car.command('restore');
    answerWith(202);
    for (const waitMs of [0, MINUTE_MS, MINUTE_MS]) await world.pass(waitMs).then(() => car.drives(90));
    assert.deepEqual(traccar.commands, Array(2).fill({ deviceId: 17, type: 'engineResume', attributes: {} }));
});

test('a restore that went into a dead socket goes again once the tracker is back, but not for ever', async () => {
    await car.command('restore');
    await world.pass(10 * MINUTE_MS);
    assert.equal(sentTypes().length, 1);
    await driveEachMinute(4);
    assert.deepEqual(sentTypes(), Array(3).fill('engineResume'));
});
