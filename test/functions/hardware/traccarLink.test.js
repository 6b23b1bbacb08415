import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MOCK_TOKEN } from '../../../dev/hardware/mockTraccar.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { forwarded, sendJson } from '../../support/ownHardware.js';
import { car, owner, traccar, world } from '../../support/traccarWorld.js';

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

    test('logs why a website could not be reached, without its name or the token', async (t) => {
        const written = t.mock.method(process.stderr, 'write', () => true).mock;
        const failQuoting = (...call) =>
            Promise.reject(new Error(`certificate expired on gps.example ${JSON.stringify(call)}`));
        t.mock.method(world.server, 'outbound', failQuoting);
        await assert.rejects(car.link(), { reason: 'unreachable', field: 'url' });
        const log = written.calls.map((call) => call.arguments[0]).join('');
        assert.match(log, /certificate expired/);
        assert.doesNotMatch(log, new RegExp(`gps.example|${MOCK_TOKEN}`));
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
