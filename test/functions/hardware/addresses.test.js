import assert from 'node:assert/strict';
import { after, describe, mock, test } from 'node:test';

import { postJson } from '../../../dev/postJson.js';
import { URLS } from '../../../dev/thisCopy.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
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

const add = (owner, hardware, callId) => addOwn(owner, hardware, { url: world.url, callId });
const here = () => ({ ...HOME, at: world.now(), speedKmh: 0, heading: 0 });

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
        const car = await (hardware ? add(home, hardware) : home.addDevice({ kind: 'tracker', name: 'Corolla' }));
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
        ['Geofence exit', 'Geofence entry', 'Tracker silent'],
    );
    for (const car of cars.slice(1)) assert.deepEqual(await told(car), ours, car.route);
});

describe('a secret address', () => {
    test('answers 200 to a point that is discarded, and 401 to a stranger', async () => {
        const { address, path } = await add(await world.signIn(), 'sparePhone');
        assert.equal(await sendQuery(address), 200);
        assert.equal((await world.read(path)).lastSeenAt, null, 'a link preview is no report');
        assert.equal(await sendForm(address, { id: '1', timestamp: 'soon', lat: 'x' }), 200);
        assert.equal(await sendJson(address, []), 200);
        assert.equal(await sendQuery(`${address}0`, osmandFields(here())), 401);
        assert.equal(await sendQuery(`${address.replace('osmand', 'hook')}/alarm`), 401);
        const token = address.split('/').at(-1);
        await assert.rejects(postJson(`${world.url}/device/v1/sync`, { boot: 1, seq: 1 }, { token }), { status: 401 });
        assert.equal((await world.read(path)).vehicle.position, null);

        await sendForm(`${address}?speedUnit=kmh`, { ...osmandFields(here()), speed: 50 });
        assert.equal((await world.read(path)).vehicle.position.speedKmh, 50);
    });

    test('is the same on a retry, is never stored, and stops when replaced or removed', async () => {
        const owner = await world.signIn();
        const commit = mock.method(world.server.store, 'commit');
        const first = await add(owner, 'sparePhone', 'call-to-add');
        assert.deepEqual(await add(owner, 'sparePhone', 'call-to-add'), first);
        await sendQuery(first.address, { id: '1' });
        assert.equal((await world.read(first.path)).online, true);

        const { deviceId } = first;
        const replace = async () =>
            (await owner.call('hardware.replaceAddress', { deviceId }, 'call-to-swap')).address.replace(
                URLS.functions,
                world.url,
            );
        const second = await replace();
        assert.equal(await replace(), second);
        assert.equal((await world.read(first.path)).online, false);
        assert.deepEqual([await sendQuery(first.address), await sendQuery(second)], [410, 200]);

        const written = JSON.stringify(commit.mock.calls.map((call) => call.arguments));
        commit.mock.restore();
        assert.ok(written.includes(deviceId));
        for (const secret of [first.address.slice(-32), second.slice(-32), 'call-to'])
            assert.ok(!written.includes(secret));
        await owner.call('devices.remove', { deviceId });
        assert.equal(await sendQuery(second), 410);
    });

    test('and a Traccar link are changed only by their owner', async () => {
        const [{ deviceId }, stranger] = [await add(await world.signIn(), 'wiredTracker'), await world.signIn()];
        for (const action of ['replaceAddress', 'linkTraccar', 'unlinkTraccar']) {
            const call = stranger.call(`hardware.${action}`, { deviceId, url: 'gps.example', token: 'token' });
            await assert.rejects(call, { reason: 'noSuchDevice' });
        }
    });
});

describe('an alarm that calls addresses', () => {
    async function smokeAlarm() {
        const home = await newHousehold(world);
        const { deviceId, address, path } = await add(home, 'smokeAlarm');
        return {
            ...{ home, deviceId, address, read: () => world.read(path) },
            titles: () => home.pushes().map(({ title }) => title),
            async calls(...events) {
                for (const event of events) assert.equal(await sendQuery(`${address}/${event}`), 200);
            },
        };
    }

    test('counts in order of arrival, and a test ends no alarm', async () => {
        const alarm = await smokeAlarm();
        await alarm.calls('clear', 'alarm', 'alarm', 'test');
        assert.equal((await alarm.read()).detector.status, 'alarm');
        await alarm.calls('clear', 'alarm');
        assert.deepEqual(alarm.titles(), ['Smoke alarm', 'Smoke alarm']);
    });

    test('is raised afresh when the last "clear" was lost', async () => {
        const alarm = await smokeAlarm();
        await alarm.calls('alarm');
        await world.pass(DAY_MS);
        await alarm.calls('alarm');
        assert.deepEqual(alarm.titles(), ['Smoke alarm', 'Smoke alarm']);
        assert.equal((await alarm.read()).detector.alarmSince, world.now());
    });

    test('is never online or found silent, and tells of each test and a low battery', async () => {
        const alarm = await smokeAlarm();
        await sendQuery(`${alarm.address}/test`, { battery: '${not filled in}' });
        assert.equal((await alarm.read()).online, false);
        await world.pass(7 * DAY_MS);
        await sendQuery(`${alarm.address}/test`, { battery: 12 });
        assert.deepEqual(alarm.titles().sort(), ['Low battery', 'TEST: Smoke alarm', 'TEST: Smoke alarm']);
        await assert.rejects(alarm.home.call('detectors.test', { deviceId: alarm.deviceId }), {
            reason: 'unsupported',
        });
    });
});
