import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lagosDrive } from '../../../dev/drives/lagosDrive.js';
import { replayDrive } from '../../../dev/drives/replayDrive.js';
import { distanceM } from '../../../functions/shared/geo.js';
import { at, drive, north, secondOf, START } from '../../support/drives.js';

const summary = (fixes) =>
    replayDrive(fixes).trips.map((trip) => [secondOf(trip.startAt), secondOf(trip.endAt), trip.distanceKm]);
const tripsOn = (...stretches) => summary(drive(START, stretches));
const KILOMETRE = { kmh: 36, seconds: 100 };

test('trips start above 5 km/h', () => {
    assert.deepEqual(tripsOn({ kmh: 5, seconds: 600 }), []);
    assert.deepEqual(tripsOn({ kmh: 5.1, seconds: 600 }), [[10, 600, 0.85]]);
});

test('trips end five minutes after the last fast fix, dated from the stop', () => {
    assert.deepEqual(tripsOn(KILOMETRE, { kmh: 0, seconds: 280 }, KILOMETRE), [[10, 480, 2]]);
    assert.deepEqual(tripsOn(KILOMETRE, { kmh: 0, seconds: 290 }, KILOMETRE), [
        [10, 110, 1],
        [400, 490, 1],
    ]);
});

test('trips are dated from the stop when the parked tracker is slow to report', () => {
    const asleep = { kmh: 0, seconds: 270, silent: true };
    assert.deepEqual(tripsOn(KILOMETRE, asleep, { kmh: 0, seconds: 60 }), [[10, 100, 1]]);
});

test('trips do not start from a false first fix', () => {
    const fixes = drive(START, [{ kmh: 0, seconds: 60 }, KILOMETRE]);
    assert.deepEqual(summary(fixes.with(0, { ...fixes[0], ...north(9000), speedKmh: 30 })), [[70, 160, 1]]);
});

test('trips survive a row that is dated decades ahead', () => {
    const fixes = drive(START, [KILOMETRE]);
    assert.deepEqual(summary(fixes.with(4, { ...fixes[4], at: Date.UTC(2099, 0) })), [[10, 100, 1]]);
});

test('trips count the legs of a go-slow', () => {
    assert.deepEqual(tripsOn(KILOMETRE, { kmh: 3.6, seconds: 200 }, KILOMETRE), [[10, 400, 2.2]]);
});

test('trips leave out drift that never got 100 m from its start', () => {
    const toAndFro = [0, 180, 0, 180].map((heading) => ({ kmh: 32, seconds: 10, heading }));
    assert.deepEqual(tripsOn(...toAndFro), []);
});

test('trips derive a missing speed', () => {
    assert.deepEqual(summary(drive(START, [KILOMETRE]).map(({ speedKmh, ...fix }) => fix)), [[0, 100, 1]]);
});

test('trips ignore a spike, and count the leap after a frozen position', () => {
    const fixes = drive(START, [KILOMETRE], { everySec: 1 });
    assert.deepEqual(summary(fixes.with(50, { ...fixes[50], ...north(9000) })), [[1, 100, 1]]);
    assert.deepEqual(summary(fixes.map((fix, index) => (index > 20 && index < 70 ? { ...fix, ...north(200) } : fix))), [
        [1, 100, 1],
    ]);
});

test('trips add no distance for false fixes that agree with each other', () => {
    const fixes = drive(START, [KILOMETRE], { everySec: 1 });
    const astray = fixes.map((fix, index) => (index === 50 || index === 51 ? { ...fix, lat: fix.lat + 0.1 } : fix));
    assert.deepEqual(summary(astray), [[1, 100, 0.98]]);
});

test('trips never count a jump to another country as driving', () => {
    const abroad = drive(at(101), [KILOMETRE], { from: { lat: 53, lng: 9 } });
    assert.deepEqual(summary([...drive(START, [KILOMETRE]), ...abroad]), [
        [10, 100, 1],
        [111, 201, 1],
    ]);
});

test('the Lagos drive is one round trip', () => {
    const fixes = lagosDrive().map((fix) => ({ ...fix, at: START + fix.at }));
    assert.equal(summary(fixes).length, 1);
    assert.ok(distanceM(fixes[0], fixes.at(-1)) < 1);
});
