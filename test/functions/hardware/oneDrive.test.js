import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { drive, fenceAt, HOME, north } from '../../support/drives.js';
import { newHousehold } from '../../support/household.js';
import {
    addOwn,
    forwarded,
    osmandFields,
    osmandJson,
    sendForm,
    sendJson,
    sendQuery,
} from '../../support/ownHardware.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

test('one drive gives the same trips and alerts through all five routes', async () => {
    const ROUTES = {
        protocol: [null, (car, fix) => car.sync({ positions: [fix] })],
        query: ['sparePhone', ({ address }, fix) => sendQuery(address, osmandFields(fix))],
        form: ['sparePhone', ({ address }, fix) => sendForm(address, osmandFields(fix))],
        json: ['sparePhone', ({ address }, fix) => sendJson(address, osmandJson(fix))],
        traccar: ['wiredTracker', ({ address }, fix) => sendJson(address, forwarded(fix, { heardAt: world.now() }))],
    };
    const cars = [];
    for (const [route, [hardware, send]] of Object.entries(ROUTES)) {
        const home = await newHousehold(world);
        const car = await (hardware
            ? addOwn(home, hardware, world)
            : home.addDevice({ kind: 'tracker', name: 'Corolla' }));
        await home.call('vehicles.saveGeofence', fenceAt(HOME, { deviceId: car.deviceId ?? car.id, id: 'home-fence' }));
        cars.push({ route, home, path: car.path, send: (fix) => send(car, fix) });
    }

    const out = [
        { kmh: 40, seconds: 90 },
        { kmh: 4, seconds: 60 },
        { kmh: 8, seconds: 60 },
        { kmh: 0, seconds: 30 },
    ];
    const back = [
        { kmh: 0, seconds: 360, silent: true },
        { kmh: 36, seconds: 120, heading: 180 },
    ];
    const fixes = drive(world.now(), [...out, ...back], { everySec: 30 });
    const rubbish = (index, place) => ({ ...fixes[index], ...place, at: fixes[index].at + SECOND_MS });
    // With a teleport, a 0,0, a repeat and two fixes that a dead zone held up.
    const arrivals = [
        fixes[0],
        rubbish(0, { lat: 0, lng: 0 }),
        ...fixes.slice(1, 3),
        fixes[2],
        fixes[5],
        fixes[3],
        rubbish(3, north(90000)),
        fixes[4],
        ...fixes.slice(6),
    ];
    for (const fix of arrivals) {
        await world.pass(Math.max(0, fix.at - world.now()));
        await Promise.all(cars.map(({ send }) => send(fix)));
    }
    await world.pass(11 * MINUTE_MS);

    const told = async ({ home, path }) => ({
        trips: (await world.list(`${path}/trips`)).map(({ deviceId, ...trip }) => trip),
        alerts: (await home.activity()).map(({ title, body, at }) => ({ title, body, at })),
    });
    const ours = await told(cars[0]);
    assert.deepEqual(
        ours.trips.map(({ distanceKm }) => distanceKm),
        [1.2, 0.9],
    );
    assert.deepEqual(
        ours.alerts.map(({ title }) => title),
        ['Corolla left Home', 'Corolla entered Home', 'Tracker went silent on the road'],
    );
    for (const car of cars.slice(1)) assert.deepEqual(await told(car), ours, car.route);
});
