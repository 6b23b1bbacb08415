import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, beforeEach, describe, mock, test } from 'node:test';

import express from 'express';

import { HOST } from '../../../dev/addresses.js';
import { createMockTraccar, MOCK_TOKEN, outboundToPort } from '../../../dev/hardware/mockTraccar.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { HOME } from '../../support/drives.js';
import { newHousehold } from '../../support/household.js';
import { addOwn, forwarded, sendJson } from '../../support/ownHardware.js';
import { startTestServer } from '../../support/testServer.js';

let traccar, car;

const listener = express()
    .use((...request) => traccar.routes(...request))
    .listen(0, HOST);
await once(listener, 'listening');
const world = await startTestServer({ outbound: outboundToPort(listener.address().port) });
const owner = await newHousehold(world);
after(() => listener.close() && world.stop());

const sentTypes = () => traccar.commands.map(({ type }) => type);
const answerWith = (status) => (traccar.answerCommand = (response) => response.sendStatus(status));

async function addCar() {
    const { deviceId, address, path } = await addOwn(owner, 'wiredTracker', { url: world.url });
    let fix;
    async function post(attributes, times) {
        const body = forwarded(fix, { heardAt: world.now(), madeAt: world.now(), attributes, ...times });
        assert.equal(await sendJson(address, body), 200);
        await world.pass(SECOND_MS);
        return body;
    }
    return {
        address,
        says: post,
        read: () => world.read(path),
        call: (action, input) => owner.call(action, { deviceId, ...input }),
        link: (fields) => car.call('hardware.linkTraccar', { url: 'gps.example/login', token: MOCK_TOKEN, ...fields }),
        command: (action) => car.call('vehicles.commandEngine', { action }),
        drives(speedKmh) {
            fix = { ...HOME, at: world.now(), speedKmh };
            return post({});
        },
        /** Like "acknowledged, cut". */
        async outcome() {
            const { cut, inDoubt, command } = (await car.read()).vehicle.engine;
            return `${command.reason ?? command.status}, ${(cut && 'cut') || (inDoubt ? 'in doubt' : 'running')}`;
        },
    };
}

async function driveEachMinute(minutes) {
    for (let minute = 0; minute < minutes; minute++) await world.pass(MINUTE_MS).then(() => car.drives(0));
}

beforeEach(async () => {
    traccar = createMockTraccar();
    await car?.call('devices.remove');
    // Keeps under the limit on tries at linking.
    await world.pass(MINUTE_MS);
    car = await addCar();
    await car.drives(0);
    await car.link();
});

describe('linking', () => {
    test('shows engine control, and keeps the token where the owner cannot read it', async () => {
        const device = await car.read();
        assert.deepEqual([device.capabilities, device.traccar.host], [['engineControl'], 'gps.example']);
        assert.ok(!JSON.stringify(device).includes(MOCK_TOKEN));
        await car.command('cut');
        await assert.rejects(car.call('hardware.unlinkTraccar'), { reason: 'engineCut' });
    });

    test('names what is wrong, and hides engine control on a server too old for noQueue', async () => {
        await car.call('hardware.unlinkTraccar');
        await assert.rejects(car.link({ token: 'expired' }), { reason: 'wrongToken', field: 'token' });
        for (traccar.version of ['5.12', '6.6', 'unknown']) await assert.rejects(car.link(), { reason: 'oldTraccar' });
        await assert.rejects(car.command('cut'), { reason: 'unsupported' });
        for (traccar.version of ['6.7.0', '6.10', '7.0']) await car.link();
        traccar.types = ['custom'];
        await assert.rejects(car.link(), { reason: 'noEngineCommands' });
        traccar.routes = (_request, response) => response.send('<html>');
        await assert.rejects(car.link(), { reason: 'notTraccar', field: 'url' });
    });
});

describe('forwarding', () => {
    test('keeps nothing of the installer’s other customers', async () => {
        const before = await car.read();
        const other = forwarded({ lat: 9, lng: 7, at: world.now() }, { device: { id: 18, uniqueId: '42' } });
        assert.equal(await sendJson(car.address, other), 200);
        assert.deepEqual({ ...(await car.read()), traccar: null }, { ...before, traccar: null });
    });

    test('tells of a power cut that a later post overtook', async () => {
        await car.says({ alarm: 'vibration,powerCut' }, { heardAt: world.now() - MINUTE_MS });
        assert.equal(owner.pushes().at(-1).title, 'Tracker lost power');
    });
});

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

describe('the reply', () => {
    const [CUT, RESTORED] = ['acknowledged, cut', 'acknowledged, running'];
    const REPLIES = [
        ['cut', { result: 'DYD=Success!\0\0' }, CUT],
        ['cut', { result: 'DYD=Unvalued Fix' }, 'declined, running'],
        ['cut', { result: 'DYD=Speed Limit, Speed 40km/h' }, 'declined, running'],
        ['cut', { result: 'S20,DONE,101500' }, CUT],
        ['cut', { result: 'S20,ERROR,101500' }, 'declined, running'],
        ['cut', { event: 'jt' }, CUT],
        ['cut', { blocked: true }, CUT],
        ['cut', { blocked: 1, result: 'Relay OK' }, CUT],
        ['cut', { blocked: false, result: 'Relay OK' }, 'sent, in doubt'],
        ['cut', { result: 'HFYD=Success!' }, 'sent, in doubt'],
        ['restore', { result: 'HFYD=Success!' }, RESTORED],
        ['restore', { result: 'HFYD=Fail!' }, 'declined, cut'],
        ['restore', { result: 'S20,DONE,101500' }, RESTORED],
        ['restore', { event: 'kt' }, RESTORED],
        ['restore', { blocked: false }, RESTORED],
        ['restore', { blocked: 0 }, RESTORED],
        ['restore', { event: 'jt' }, 'sent, cut'],
    ];
    for (const [action, attributes, outcome] of REPLIES) {
        test(`${JSON.stringify(attributes)} leaves a ${action} ${outcome}`, async () => {
            if (action === 'restore') await car.says({ blocked: true });
            await car.command(action);
            await car.says(attributes);
            assert.equal(await car.outcome(), outcome);
        });
    }

    test('of an unchanged relay confirms no restore that Traccar never took', async () => {
        await car.command('cut');
        answerWith(502);
        await car.command('restore');
        await car.says({ blocked: false });
        assert.equal(await car.outcome(), 'sent, in doubt');
    });

    test('to a restore, if spent on a lost cut, is asked for again', async () => {
        await car.command('cut');
        await world.pass(20 * MINUTE_MS);
        await car.command('restore');
        await car.says({ result: 'S20,DONE' });
        await driveEachMinute(1);
        assert.deepEqual(sentTypes(), ['engineStop', 'engineResume', 'engineResume']);
        await car.says({ result: 'S20,DONE' });
        assert.equal(await car.outcome(), RESTORED);
    });

    test('to one command never confirms the next, even when it is repeated', async () => {
        await car.command('restore');
        await car.command('cut');
        await sendJson(car.address, await car.says({ result: 'S20,DONE' }));
        assert.equal(await car.outcome(), 'sent, in doubt');
        await car.says({ result: 'S20,DONE' });
        assert.equal(await car.outcome(), CUT);
    });
});
