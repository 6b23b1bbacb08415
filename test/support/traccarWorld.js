/** Gives each test of the file that imports it a fresh mock `traccar`, and a parked `car` that is linked to it. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, beforeEach } from 'node:test';

import express from 'express';

import { HOME } from './drives.js';
import { newHousehold } from './household.js';
import { addOwn, forwarded, sendJson } from './ownHardware.js';
import { startTestServer } from './testServer.js';
import { HOST } from '../../dev/addresses.js';
import { createMockTraccar, MOCK_TOKEN, outboundToPort } from '../../dev/hardware/mockTraccar.js';
import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

export let traccar, car;

const listener = express()
    .use((...request) => traccar.routes(...request))
    .listen(0, HOST);
await once(listener, 'listening');
export const world = await startTestServer({ outbound: outboundToPort(listener.address().port) });
export const owner = await newHousehold(world);
after(() => listener.close() && world.stop());

export const sentTypes = () => traccar.commands.map(({ type }) => type);
export const answerWith = (status) => (traccar.answerCommand = (response) => response.sendStatus(status));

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

export async function driveEachMinute(minutes) {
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
