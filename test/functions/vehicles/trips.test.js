import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { lagosDrive } from '../../../dev/drives/lagosDrive.js';
import { replayDrive, vehicleInMemory } from '../../../dev/drives/replayDrive.js';
import { distanceM, travel } from '../../../functions/shared/geo.js';
import { at, drive, fixAt, HOME, north, secondOf, START } from '../../support/drives.js';
import { check } from '../../support/properties.js';

const summary = async (fixes) =>
    (await replayDrive(fixes)).trips.map((trip) => [secondOf(trip.startAt), secondOf(trip.endAt), trip.distanceKm]);
const tripsOn = (...stretches) => summary(drive(START, stretches));
const KILOMETRE = { kmh: 36, seconds: 100 };

test('trips start above 5 km/h', async () => {
    assert.deepEqual(await tripsOn({ kmh: 5, seconds: 600 }), []);
    assert.deepEqual(await tripsOn({ kmh: 5.1, seconds: 600 }), [[10, 600, 0.85]]);
});

test('trips end five minutes after the last fast fix, dated from the stop', async () => {
    assert.deepEqual(await tripsOn(KILOMETRE, { kmh: 0, seconds: 280 }, KILOMETRE), [[10, 480, 2]]);
    assert.deepEqual(await tripsOn(KILOMETRE, { kmh: 0, seconds: 290 }, KILOMETRE), [
        [10, 110, 1],
        [400, 490, 1],
    ]);
});

test('trips are dated from the stop when the parked tracker is slow to report', async () => {
    const asleep = { kmh: 0, seconds: 270, silent: true };
    assert.deepEqual(await tripsOn(KILOMETRE, asleep, { kmh: 0, seconds: 60 }), [[10, 100, 1]]);
});

test('trips do not start from a false first fix', async () => {
    const fixes = drive(START, [{ kmh: 0, seconds: 60 }, KILOMETRE]);
    assert.deepEqual(await summary(fixes.with(0, { ...fixes[0], ...north(9000), speedKmh: 30 })), [[70, 160, 1]]);
});

test('trips survive a row that is dated decades ahead', async () => {
    const fixes = drive(START, [KILOMETRE]);
    assert.deepEqual(await summary(fixes.with(4, { ...fixes[4], at: Date.UTC(2099, 0) })), [[10, 100, 1]]);
});

test('trips count the legs of a go-slow', async () => {
    assert.deepEqual(await tripsOn(KILOMETRE, { kmh: 3.6, seconds: 200 }, KILOMETRE), [[10, 400, 2.2]]);
});

test('trips leave out drift that never got 100 m from its start', async () => {
    const toAndFro = [0, 180, 0, 180].map((heading) => ({ kmh: 32, seconds: 10, heading }));
    assert.deepEqual(await tripsOn(...toAndFro), []);
});

test('trips are not made by a false speed that one wild fix follows', async () => {
    const timeline = [
        [0, 0, 0],
        [60, 5, 42],
        [120, 400, 0],
        [180, 0, 0],
        [900, 5, 0],
    ];
    assert.deepEqual(await summary(timeline.map((step) => ({ ...fixAt(step), speedKmh: step[2] }))), []);
});

test('trips are not made by any mix of drift, false speeds and lone wild fixes', () => {
    const noise = fc.record({
        heading: fc.nat(359),
        driftM: fc.nat(45),
        wildM: fc.integer({ min: 150, max: 450 }),
        speedKmh: fc.constantFrom(0, 0, 8, 42, null),
    });
    async function holds(noises, everySec, wildEvery) {
        const isWild = (index) => index % wildEvery === wildEvery - 1 && index < noises.length - 1;
        const fixes = noises.map(({ heading, driftM, wildM, speedKmh }, index) => ({
            ...travel(HOME, heading, isWild(index) ? wildM : driftM),
            at: at(index * everySec),
            speedKmh,
        }));
        assert.deepEqual(await summary(fixes), []);
    }
    const noises = fc.array(noise, { minLength: 8, maxLength: 20 });
    return check(fc.asyncProperty(noises, fc.constantFrom(1, 10, 60, 300, 900), fc.constantFrom(2, 3, 7), holds));
});

test('trips derive a missing speed', async () => {
    assert.deepEqual(await summary(drive(START, [KILOMETRE]).map(({ speedKmh, ...fix }) => fix)), [[0, 100, 1]]);
});

test('trips ignore a spike, and count the leap after a frozen position', async () => {
    const fixes = drive(START, [KILOMETRE], { everySec: 1 });
    assert.deepEqual(await summary(fixes.with(50, { ...fixes[50], ...north(9000) })), [[1, 100, 1]]);
    assert.deepEqual(
        await summary(fixes.map((fix, index) => (index > 20 && index < 70 ? { ...fix, ...north(200) } : fix))),
        [[1, 100, 1]],
    );
});

test('trips add no distance for false fixes that agree with each other', async () => {
    const fixes = drive(START, [KILOMETRE], { everySec: 1 });
    const astray = fixes.map((fix, index) => (index === 50 || index === 51 ? { ...fix, lat: fix.lat + 0.1 } : fix));
    assert.deepEqual(await summary(astray), [[1, 100, 0.98]]);
});

test('trips never count a jump to another country as driving', async () => {
    const abroad = drive(at(101), [KILOMETRE], { from: { lat: 53, lng: 9 } });
    assert.deepEqual(await summary([...drive(START, [KILOMETRE]), ...abroad]), [
        [10, 100, 1],
        [111, 201, 1],
    ]);
});

test('the Lagos drive is one round trip', async () => {
    const fixes = lagosDrive().map((fix) => ({ ...fix, at: START + fix.at }));
    assert.equal((await summary(fixes)).length, 1);
    assert.ok(distanceM(fixes[0], fixes.at(-1)) < 1);
});

describe('a tracker that reports every few minutes', () => {
    const HOUR_AT_60 = [
        { kmh: 60, seconds: 3600 },
        { kmh: 0, seconds: 1200 },
    ];
    const outline = async (fixes) =>
        (await replayDrive(fixes)).trips.map((trip) => [Math.round(trip.distanceKm), trip.approximate]);
    const timeline = (...steps) =>
        steps.map(([second, metres, speedKmh]) => ({ ...fixAt([second, metres]), speedKmh }));

    for (const everySec of [120, 300, 360, 600, 900]) {
        test(`gives one approximate trip at ${everySec} s, whatever speeds its fixes catch`, async () => {
            const fixes = drive(START, HOUR_AT_60, { everySec });
            const atRedLights = fixes.map((fix, index) => (index % 4 === 1 ? fix : { ...fix, speedKmh: 0 }));
            for (const variant of [fixes, atRedLights, fixes.map(({ speedKmh, ...fix }) => fix)]) {
                assert.deepEqual(await outline(variant), [[60, true]]);
            }
        });
    }

    test('stays on its trip, and raises no alert, between two fixes that come a little late', async () => {
        const car = vehicleInMemory();
        for (const [index, fix] of drive(START, HOUR_AT_60.slice(0, 1), { everySec: 610 }).entries()) {
            await car.waitUntil(fix.at);
            if (index > 1) assert.deepEqual([car.vehicle.whereabouts.state, await car.trips()], ['driving', []]);
            await car.report({ positions: [fix] }, fix.at);
        }
        assert.deepEqual(car.events, []);
    });

    test('has the first and last legs even if it is silent while parked', async () => {
        const fixes = timeline([-36000, 0, 0], [300, 4000, 50], [600, 8000, 50], [900, 12000, 50], [4500, 14000, 0]);
        assert.deepEqual((await summary(fixes)).flat().map(Math.round), [300, 1188, 14]);
    });

    test('still ends a trip at a stop, and lists an errand that fell between two reports', async () => {
        const twoTrips = timeline(
            [0, 0, 0],
            [300, 4000, 50],
            [600, 6000, 0],
            [900, 6000, 0],
            [1200, 9000, 40],
            [1500, 10000, 0],
        );
        assert.deepEqual(await outline(twoTrips), [
            [6, true],
            [4, true],
        ]);
        assert.deepEqual(await outline(timeline([0, 0, 0], [300, 2000, 0], [600, 2000, 0])), [[2, true]]);
    });

    test('makes no trip of one stray fix, with or without a speed', async () => {
        for (const [speedKmh, metres, backSec] of [
            [0, 1500, 600],
            [null, 1500, 600],
            [null, 400, 62],
            [42, 400, 62],
        ]) {
            const fixes = timeline(
                [0, 0, speedKmh && 0],
                [Math.min(300, backSec - 2), metres, speedKmh],
                [backSec, 0, speedKmh && 0],
            );
            assert.deepEqual(await outline([...fixes, { ...fixes[2], at: at(900) }]), []);
        }
    });

    test('is not mistaken for one that reports often and crosses a short dead zone', async () => {
        const deadZone = { kmh: 60, seconds: 420, silent: true };
        assert.deepEqual(await outline(drive(START, [HOUR_AT_60[0], deadZone, KILOMETRE])), [[68, false]]);
    });
});

test('a top speed needs a second reading or the distance to agree with it', async () => {
    const topOf = async (fixes) =>
        (await replayDrive(fixes)).trips.map((trip) => [trip.topSpeedKmh, secondOf(trip.topSpeedAt)]);
    const steady = drive(START, [{ kmh: 60, seconds: 200 }]);
    assert.deepEqual(await topOf(steady.with(9, { ...steady[9], speedKmh: 190 })), [[60, 10]]);
    assert.deepEqual(await topOf(drive(START, [KILOMETRE, { kmh: 128, seconds: 10 }, KILOMETRE])), [[128, 110]]);
});
