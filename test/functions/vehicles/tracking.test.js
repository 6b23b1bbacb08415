import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { replayDrive } from '../../../dev/drives/replayDrive.js';
import { NO_DRIVING_ALERTS } from '../../../functions/shared/driving.js';
import { MAX_GEOFENCES } from '../../../functions/shared/geofences.js';
import { DAY_MS, HOUR_MS, lagosClock, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { unpackFixes } from '../../../functions/shared/tracks.js';
import { drive, fenceAt, HOME, north } from '../../support/drives.js';
import { newHousehold } from '../../support/household.js';
import { check } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await newHousehold(world);
const addTracker = (traits) => owner.addDevice({ kind: 'tracker', name: 'Corolla', ...traits });
const fixNow = (metres, speedKmh = 36) => ({ ...north(metres), at: world.now(), speedKmh });
const report = (tracker, ...fix) => tracker.sync({ positions: [fixNow(...fix)] });
const liveOf = (tracker) => world.read(`${tracker.path}/vehicle/live`);
const fixTimesOf = async (tracker) =>
    [...(await world.list(`${tracker.path}/tracks`)), (await liveOf(tracker)).unfiled]
        .flatMap(unpackFixes)
        .map(({ at }) => at);
const tripsOf = async (tracker) =>
    (await world.list(`${tracker.path}/trips`)).map(({ deviceId, expiresAt, ...trip }) => trip);
const saveFence = (tracker, fields, who = owner) =>
    who.call('vehicles.saveGeofence', fenceAt(HOME, { deviceId: tracker.id, id: 'fence-home', ...fields }));

const pushesOf = (tracker) => owner.pushes().filter(({ data }) => data.deviceId === tracker.id);
const alertsOf = (tracker) => pushesOf(tracker).map(({ title }) => title);

test('rubbish is set aside without failing the report, and a repeat changes nothing', async () => {
    const tracker = await addTracker();
    const good = { ...fixNow(0), at: world.now() - MINUTE_MS };
    const rubbish = [
        { lat: 0, lng: 0 },
        { lat: 91 },
        { lng: '3' },
        { valid: false },
        { at: world.now() + HOUR_MS },
        { at: Date.UTC(2007, 4) },
    ];
    const positions = [...rubbish.map((fault) => ({ ...fixNow(50), ...fault })), null, good];
    await tracker.sync({ positions });
    assert.deepEqual(await fixTimesOf(tracker), [good.at]);

    await tracker.sync({ positions });
    await world.pass(MINUTE_MS);
    await tracker.sync({});
    assert.deepEqual(await fixTimesOf(tracker), [good.at]);
    assert.equal((await liveOf(tracker)).position.at, good.at);
    await assert.rejects(tracker.sync({ positions: Array(1001).fill(good) }), { status: 400 });
});

test('silence ends a trip and alerts, and fixes from the dead zone then carry the same trip on', async () => {
    const tracker = await addTracker();
    const fixes = drive(world.now() - 100 * SECOND_MS, [{ kmh: 36, seconds: 1000 }]);
    const distances = async () => (await tripsOf(tracker)).map(({ distanceKm }) => distanceKm);
    await tracker.sync({ positions: fixes.slice(0, 11) });
    await world.pass(5 * MINUTE_MS - 1);
    assert.deepEqual(await distances(), []);
    await world.pass(1);
    assert.deepEqual(await distances(), [1]);
    await world.pass(10 * MINUTE_MS);
    assert.deepEqual(alertsOf(tracker), ['Tracker went silent on the road']);

    await tracker.sync({ positions: fixes.slice(-3) });
    await tracker.sync({ positions: fixes.slice(11, -3) });
    assert.deepEqual(await distances(), []);
    assert.equal((await liveOf(tracker)).underway.distanceKm, 10);
    await world.pass(5 * MINUTE_MS);
    assert.deepEqual(await distances(), [10]);
});

test('the same fixes give the same trips in any order and any batching', async () => {
    const stretch = fc.record({
        kmh: fc.constantFrom(0, 3, 30, 80),
        seconds: fc.constantFrom(100, 300, 1200, 4000),
        heading: fc.nat(359),
        silent: fc.constantFrom(false, false, false, true),
    });
    const fate = fc.record({ batches: fc.array(fc.nat(5), { minLength: 1, maxLength: 2 }), fault: fc.nat(20) });
    const FAULTS = { 7: { lat: 9 }, 8: { speedKmh: null }, 9: { lat: 0, lng: 0 } };
    const stretches = fc.array(stretch, { minLength: 4, maxLength: 12 });

    async function holds(plan, fates, runLength, atOnce) {
        const clean = drive(0, plan, { everySec: 100 });
        const drawn = clean.map(() => fates.next().value);
        const fixes = clean.map((fix, index) => ({
            ...fix,
            at: world.now() - clean.at(-1).at + fix.at,
            ...FAULTS[drawn[index].fault],
        }));
        const tracker = await addTracker();
        const sends = [0, 1, 2, 3, 4, 5].map(
            (batch) => () =>
                tracker.sync({
                    positions: fixes
                        .filter((_fix, index) => drawn[Math.floor(index / runLength)].batches.includes(batch))
                        .reverse(),
                }),
        );
        if (atOnce) await Promise.all(sends.map((send) => send()));
        else for (const send of sends) await send().then(() => world.pass(2 * MINUTE_MS));
        await world.pass(20 * MINUTE_MS);
        assert.deepEqual(await tripsOf(tracker), (await replayDrive(fixes)).trips);
    }
    const cases = [stretches, fc.infiniteStream(fate), fc.constantFrom(1, 7, 30), fc.boolean()];
    await check(fc.asyncProperty(...cases, holds), { numRuns: 20, endOnFailure: true });
});

test('a fence is set silently when saved, alerts on a crossing, and stops once deleted', async () => {
    const tracker = await addTracker();
    const inside = async () =>
        (await world.read(`${tracker.path}/vehicle/limits`)).geofences.map((fence) => fence.inside);
    await saveFence(tracker);
    assert.deepEqual(await inside(), [null]);
    await report(tracker, 800);
    await saveFence(tracker, { radiusM: 1000 });
    assert.deepEqual(await inside(), [true]);
    await saveFence(tracker);
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual([await inside(), alertsOf(tracker)], [[false], []]);

    await report(tracker, 100);
    await world.pass(30 * SECOND_MS);
    await report(tracker, 800);
    await world.pass(29 * SECOND_MS);
    assert.deepEqual(alertsOf(tracker), ['Corolla entered Home']);
    await world.pass(SECOND_MS);
    await owner.call('vehicles.deleteGeofence', { deviceId: tracker.id, id: 'fence-home' });
    await report(tracker, 0);
    await world.pass(2 * MINUTE_MS);
    assert.deepEqual(alertsOf(tracker), ['Corolla entered Home', 'Corolla left Home']);
});

test('in mid-trip a report writes at most two documents, and none that Home hears', async (context) => {
    const tracker = await addTracker();
    for (let count = 0; count < MAX_GEOFENCES; count++)
        await saveFence(tracker, { id: `fence-no-${count}`, radiusM: 9000 });
    await assert.rejects(saveFence(tracker), { reason: 'tooManyGeofences' });
    await tracker.sync({ positions: drive(world.now() - 100 * SECOND_MS, [{ kmh: 36, seconds: 100 }]) });

    const { mock } = context.mock.method(world.server.store, 'commit');
    for (let metres = 1100; metres <= 2200; metres += 100)
        await world.pass(10 * SECOND_MS).then(() => report(tracker, metres));
    const commits = mock.calls.map((call) =>
        call.arguments[0]
            .map(({ path }) => path.split('/').at(-2))
            .sort()
            .join(),
    );
    assert.deepEqual(new Set(commits), new Set(['vehicle', 'tracks,vehicle']));
    assert.equal((await liveOf(tracker)).position.at, world.now());
    // The device's own document now has old counters, and the reply must not take that for an ignored state.
    assert.deepEqual(await tracker.sync({}), { time: world.now(), desired: [] });
});

test('staff get each position, and nothing of the trip that it belongs to', async () => {
    const tracker = await addTracker();
    await owner.call('homes.shareDevice', { deviceId: tracker.id, shownTo: 'everybody' });
    await tracker.sync({ positions: drive(world.now() - 100 * SECOND_MS, [{ kmh: 36, seconds: 100 }]) });
    await world.pass(10 * SECOND_MS).then(() => report(tracker, 1100));
    const { position, ...rest } = await world.read(`${tracker.path}/vehicle/position`);
    assert.equal(position.at, world.now());
    assert.deepEqual(rest, { id: 'position', deviceId: tracker.id, reportGapMs: 0, setAside: null, clockError: null });
});

test('a moving tracker stays online, keeps the order of its reports, and goes offline from its last', async () => {
    const tracker = await addTracker({ heartbeatSec: 20 });
    for (let metres = 0; metres < 1800; metres += 100)
        await world.pass(10 * SECOND_MS).then(() => report(tracker, metres));
    await tracker.sync({ seq: 17, state: { externalPower: false } });
    const lastSeenAt = world.now();
    const statusAfter = async (waitMs) => {
        const device = await world.pass(waitMs).then(tracker.read);
        return [device.online, device.vehicle.powerLost];
    };
    assert.deepEqual(await statusAfter(40 * SECOND_MS), [true, false]);
    assert.deepEqual(await statusAfter(15 * SECOND_MS), [false, false]);
    assert.equal((await tracker.read()).lastSeenAt, lastSeenAt);
});

test('an outing with no data, at speed and out of hours, is told in three pushes with its real times', async () => {
    const tracker = await addTracker();
    const leftAt = world.now();
    const clock = (seconds) => lagosClock(leftAt + seconds * SECOND_MS);
    const hours = { onHours: true, from: clock(7200), to: clock(-3600) };
    await owner.call('vehicles.setDrivingAlerts', {
        ...NO_DRIVING_ALERTS,
        deviceId: tracker.id,
        onSpeed: true,
        ...hours,
    });
    await report(tracker, 0, 0);
    await saveFence(tracker);

    await world.pass(30 * MINUTE_MS);
    const outAndBack = [0, 180].map((heading) => ({ kmh: 128, seconds: 600, heading }));
    await tracker.sync({ positions: drive(leftAt, [...outAndBack, { kmh: 0, seconds: 600 }]) });
    assert.deepEqual(
        pushesOf(tracker)
            .map(({ body }) => body)
            .sort(),
        [
            `Corolla reached 128 km/h at ${clock(10)}. Its limit is set to 100 km/h.`,
            `Corolla was driven at ${clock(10)}. Its allowed hours are ${hours.from} to ${hours.to}.`,
            `It left at ${clock(20)} and was back at ${clock(1190)}.`,
        ],
    );
});

test('another user’s tracker, and a device that is no tracker, are refused', async () => {
    const [tracker, stranger] = [await addTracker(), await world.signIn()];
    const refused = { reason: 'noSuchDevice' };
    await assert.rejects(saveFence(tracker, {}, stranger), refused);
    await assert.rejects(stranger.call('vehicles.deleteGeofence', { deviceId: tracker.id, id: 'fence-home' }), refused);
    await assert.rejects(stranger.call('vehicles.commandEngine', { deviceId: tracker.id, action: 'cut' }), refused);
    await assert.rejects(saveFence(await owner.addDevice({ kind: 'gasDetector' })), refused);
});

test('trips and tracks are deleted after a year', async () => {
    const tracker = await addTracker();
    await tracker.sync({ positions: drive(world.now() - 365 * DAY_MS + HOUR_MS, [{ kmh: 36, seconds: 100 }]) });
    assert.equal((await tripsOf(tracker)).length, 1);
    await world.pass(DAY_MS + 2 * HOUR_MS);
    await world.sweep();
    assert.deepEqual([await tripsOf(tracker), await world.list(`${tracker.path}/tracks`)], [[], []]);
});

test('an exit does not wait for an upkeep timer that is late', async () => {
    const tracker = await addTracker({ heartbeatSec: 900 });
    await saveFence(tracker);
    await report(tracker, 0);
    world.loseTimers();
    await world.pass(6 * MINUTE_MS);
    await report(tracker, 800, 0);
    await world.pass(MINUTE_MS);
    assert.deepEqual(alertsOf(tracker), ['Corolla left Home']);
});
