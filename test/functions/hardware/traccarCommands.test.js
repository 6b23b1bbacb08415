import assert from 'node:assert/strict';
import { describe, mock, test } from 'node:test';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { HOME } from '../../support/drives.js';
import { forwarded, sendJson } from '../../support/ownHardware.js';
import { answerWith, car, driveEachMinute, owner, sentTypes, traccar, world } from '../../support/traccarWorld.js';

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

    test('that is queued stays in doubt while the relay reads "not cut", until a restore is confirmed', async () => {
        answerWith(202);
        await car.command('cut');
        await world.pass(MINUTE_MS);
        await car.says({ blocked: false });
        assert.equal(await car.outcome(), 'queued, in doubt');
        answerWith(200);
        await car.command('restore');
        await world.pass(MINUTE_MS);
        await car.says({ blocked: false });
        assert.match(await car.outcome(), /, running$/);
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

describe('when the vehicle speeds up', () => {
    const toldCount = () => owner.pushes().filter(({ title }) => title === 'Engine cut called off').length;
    const UNCONFIRMED = {
        'at once': () => car.drives(45),
        'ten minutes later': () => driveEachMinute(10).then(() => car.drives(45)),
        'after its relay read "not cut"': () => world.pass(MINUTE_MS).then(() => car.says({ blocked: false })),
        'after a reply in unknown words': () => car.says({ result: 'Operation delay execution!' }),
        'while a second cut waits for the speed': () => world.pass(MINUTE_MS).then(() => car.command('cut')),
        'after "not cut" and then a second cut': async () => {
            await world.pass(MINUTE_MS);
            await car.says({ blocked: false });
            await car.command('cut');
        },
    };
    for (const [when, happen] of Object.entries(UNCONFIRMED)) {
        test(`${when}, an unconfirmed cut gets one restore behind it, and the owner is told`, async () => {
            const toldBefore = toldCount();
            await car.command('cut');
            await happen();
            await car.drives(50);
            await car.drives(60);
            assert.deepEqual(
                sentTypes().filter((type) => type !== 'positionSingle'),
                ['engineStop', 'engineResume'],
            );
            assert.equal(toldCount() - toldBefore, 1);
            for (const result of ['S20,DONE', 'S20,OK']) await car.says({ result });
            assert.equal(await car.outcome(), 'acknowledged, running');
        });
    }

    for (const result of ['DYD=Success!', 'DYD=Unvalued Fix']) {
        test(`a cut that was answered "${result}" gets none`, async () => {
            await car.command('cut');
            await car.says({ result });
            await car.drives(45);
            assert.deepEqual(sentTypes(), ['engineStop']);
        });
    }
});

test('"Limit commands" is named as the cause, and a restore is not sent into it for ever', async () => {
    traccar.limitCommands = true;
    for (const action of ['cut', 'restore']) {
        await car.command(action);
        assert.equal(await car.outcome(), 'restricted, running');
    }
    await assert.rejects(car.link(), { reason: 'restricted', message: /Limit commands/ });
    traccar.limitCommands = false;
    await driveEachMinute(2);
    assert.deepEqual(sentTypes(), []);
});

test('a tracker on Lagos time can be cut on its ignition, but not on one that it buffered an hour ago', async () => {
    async function reports(speedKmh, aheadMs) {
        const fix = { ...HOME, at: world.now() + aheadMs, speedKmh };
        await sendJson(car.address, forwarded(fix, { heardAt: world.now() + 300, attributes: { ignition: false } }));
    }
    for (let count = 0; count < 2; count++) await reports(0, HOUR_MS).then(() => world.pass(MINUTE_MS));
    await car.command('cut');
    await reports(NaN, 0);
    assert.deepEqual(sentTypes(), ['positionSingle']);
    await world.pass(SECOND_MS);
    await reports(NaN, HOUR_MS);
    assert.deepEqual(sentTypes(), ['positionSingle', 'engineStop']);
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

test('a power warning that the owner has cleared returns if the tracker still has no power, but is no theft', async () => {
    for (const charge of [true, false]) await car.says({ charge });
    await car.call('vehicles.clearPowerWarning');
    await owner.setPin();
    await car.call('vehicles.arm');
    await car.says({ charge: false });
    const { powerLost, arming, theft } = (await car.read()).vehicle;
    assert.deepEqual([powerLost, Boolean(arming.armedAt), theft], [true, true, null]);
});
