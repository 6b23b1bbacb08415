import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { lagosDrive } from '../../../dev/drives/lagosDrive.js';
import { replayDrive } from '../../../dev/drives/replayDrive.js';
import { advanceVehicle, UNHEARD_VEHICLE } from '../../../functions/features/vehicles/rules/steps.js';
import { usableFixes } from '../../../functions/features/vehicles/rules/usableFixes.js';
import { distanceM } from '../../../functions/shared/geo.js';
import { radiusSchema } from '../../../functions/shared/geofences.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { packFixes, trackStart, unpackFixes } from '../../../functions/shared/tracks.js';
import { drive, fenceAt, HOME, north } from '../../support/drives.js';
import { check } from '../../support/properties.js';

const START = Date.UTC(2027, 0, 8, 9);

const at = (second) => START + second * SECOND_MS;
const secondOf = (time) => (time - START) / SECOND_MS;
const fixAt = ([second, metres]) => ({ ...north(metres), at: at(second) });

describe('a 500 m fence', () => {
    const alertsOf = (timeline, fields) =>
        replayDrive(timeline.map(fixAt), [fenceAt(HOME, fields)]).alerts.map(
            (alert) => `${alert.type} ${secondOf(alert.at)}`,
        );
    const read = (timeline) => timeline.split(' ').map((step) => step.split('s@').map(Number));
    const wavering = Array.from({ length: 61 }, (_, turn) => `${turn * 10}s@${turn % 2 ? 510 : 490}`).join(' ');

    const CASES = [
        ['inside, one fix at 800 m, then silence', '-60s@0 0s@800', ['exit 0']],
        ['490 m and 510 m in turn for ten minutes', wavering, []],
        ['510 m held for 60 s', '-10s@490 0s@510 30s@510 60s@510', ['exit 60']],
        ['clear entry, 800 m at 30 s, then silence', '-60s@800 0s@100 30s@800', ['enter 0', 'exit 60']],
        ['clear exit, back at 20 s, out at 40 s', '-60s@0 0s@800 20s@100 40s@800', ['exit 0']],
        ['drawn while the car is elsewhere', '0s@3000 60s@3100', []],
        ['510 m, then silence', '-10s@490 0s@510', ['exit 60']],
        ['510 m for 59 s', '-10s@490 0s@510 59s@490', []],
        ['a jump out that nothing contradicts', '-1s@0 0s@800', ['exit 15']],
        ['a jump out that the next fix agrees with', '-1s@0 0s@800 1s@810', ['exit 1']],
        ['a jump out that the next fix contradicts', '-1s@0 0s@800 1s@5', []],
        ['a late fix from outside', '0s@0 120s@0 60s@800', []],
        ['an entry whose alert is off starts no wait', '-60s@800 0s@100 20s@800', ['exit 20'], { onEnter: false }],
        [
            'an entry whose alert is off counts as told',
            '-60s@0 0s@800 20s@100 40s@800',
            ['exit 0', 'exit 60'],
            { onEnter: false },
        ],
    ];
    for (const [name, timeline, alerts, fields] of CASES) {
        test(name, () => assert.deepEqual(alertsOf(read(timeline), fields), alerts));
    }

    test('alerts alternate, keep a minute apart, and end on the true side', () => {
        const step = fc.tuple(fc.integer({ min: 1, max: 90 }), fc.constantFrom(0, 440, 490, 510, 560, 800));
        check(
            fc.property(fc.array(step, { minLength: 1, maxLength: 40, size: 'max' }), (steps) => {
                let second = 0;
                const timeline = [[0, 0], ...steps.map(([gap, metres]) => [(second += gap), metres])];
                const alerts = alertsOf(timeline).map((alert) => alert.split(' '));
                alerts.forEach(([type, when], index) => {
                    assert.equal(type, index % 2 ? 'enter' : 'exit');
                    assert.ok(index === 0 || when - alerts[index - 1][1] >= 60);
                });
                assert.equal(alerts.length % 2 === 1, timeline.at(-1)[1] > 500);
            }),
        );
    });

    test('a radius is read as people type it', () => {
        for (const typed of ['1500', ' 1,500 ', '1 500 m', '1.5km', '1,5 KM'])
            assert.equal(radiusSchema.parse(typed), 1500);
        for (const typed of ['', '99', '50001', '-500', 'far', '1.500'])
            assert.equal(radiusSchema.safeParse(typed).success, false);
    });
});

describe('trips', () => {
    const summary = (fixes) =>
        replayDrive(fixes).trips.map((trip) => [secondOf(trip.startAt), secondOf(trip.endAt), trip.distanceKm]);
    const tripsOn = (...stretches) => summary(drive(START, stretches));
    const KILOMETRE = { kmh: 36, seconds: 100 };

    test('start above 5 km/h', () => {
        assert.deepEqual(tripsOn({ kmh: 5, seconds: 600 }), []);
        assert.deepEqual(tripsOn({ kmh: 5.1, seconds: 600 }), [[10, 600, 0.85]]);
    });

    test('end five minutes after the last fast fix, dated from the stop', () => {
        assert.deepEqual(tripsOn(KILOMETRE, { kmh: 0, seconds: 280 }, KILOMETRE), [[10, 480, 2]]);
        assert.deepEqual(tripsOn(KILOMETRE, { kmh: 0, seconds: 290 }, KILOMETRE), [
            [10, 110, 1],
            [400, 490, 1],
        ]);
    });

    test('are dated from the stop when the parked tracker is slow to report', () => {
        const asleep = { kmh: 0, seconds: 270, silent: true };
        assert.deepEqual(tripsOn(KILOMETRE, asleep, { kmh: 0, seconds: 60 }), [[10, 100, 1]]);
    });

    test('do not start from a false first fix', () => {
        const fixes = drive(START, [{ kmh: 0, seconds: 60 }, KILOMETRE]);
        assert.deepEqual(summary(fixes.with(0, { ...fixes[0], ...north(9000), speedKmh: 30 })), [[70, 160, 1]]);
    });

    test('survive a row that is dated decades ahead', () => {
        const fixes = drive(START, [KILOMETRE]);
        assert.deepEqual(summary(fixes.with(4, { ...fixes[4], at: Date.UTC(2099, 0) })), [[10, 100, 1]]);
    });

    test('count the legs of a go-slow', () => {
        assert.deepEqual(tripsOn(KILOMETRE, { kmh: 3.6, seconds: 200 }, KILOMETRE), [[10, 400, 2.2]]);
    });

    test('leave out drift that never got 100 m from its start', () => {
        const toAndFro = [0, 180, 0, 180].map((heading) => ({ kmh: 32, seconds: 10, heading }));
        assert.deepEqual(tripsOn(...toAndFro), []);
    });

    test('derive a missing speed', () => {
        assert.deepEqual(summary(drive(START, [KILOMETRE]).map(({ speedKmh, ...fix }) => fix)), [[0, 100, 1]]);
    });

    test('ignore a spike, and count the leap after a frozen position', () => {
        const fixes = drive(START, [KILOMETRE], { everySec: 1 });
        assert.deepEqual(summary(fixes.with(50, { ...fixes[50], ...north(9000) })), [[1, 100, 1]]);
        assert.deepEqual(
            summary(fixes.map((fix, index) => (index > 20 && index < 70 ? { ...fix, ...north(200) } : fix))),
            [[1, 100, 1]],
        );
    });

    test('add no distance for false fixes that agree with each other', () => {
        const fixes = drive(START, [KILOMETRE], { everySec: 1 });
        const astray = fixes.map((fix, index) => (index === 50 || index === 51 ? { ...fix, lat: fix.lat + 0.1 } : fix));
        assert.deepEqual(summary(astray), [[1, 100, 0.98]]);
    });

    test('never count a jump to another country as driving', () => {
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
});

describe('positions', () => {
    const play = (...reports) =>
        reports.reduce(
            (before, [second, { positions = [], state = {} } = { state: null }]) => {
                const after = advanceVehicle(
                    before.state,
                    { fixes: usableFixes(positions, at(second)), state },
                    at(second),
                );
                return { state: after.state, types: [...before.types, ...after.effects.map(({ type }) => type)] };
            },
            { state: UNHEARD_VEHICLE, types: [] },
        );
    const going = (speedKmh) => ({ positions: [{ ...fixAt([0, 0]), speedKmh }] });

    test('whatever a tracker sends is set aside or survives packing', () => {
        const near = (value, spread) =>
            fc.oneof(fc.double({ min: value - spread, max: value + spread }), fc.jsonValue());
        const fix = fc.record({
            at: near(START, 1e5),
            lat: near(0, 95),
            lng: near(20, 10),
            speedKmh: near(0, 500),
            heading: near(0, 400),
        });
        check(
            fc.property(fc.array(fc.oneof(fix, fc.jsonValue())), (positions) => {
                for (const kept of usableFixes(positions, START)) {
                    assert.deepEqual(unpackFixes({ startAt: trackStart(kept.at), points: packFixes([kept]) }), [kept]);
                }
            }),
        );
    });

    test('only a moving tracker’s silence alerts, once, after ten minutes', () => {
        assert.deepEqual(play([0, going(60)], [599]).types, []);
        assert.deepEqual(play([0, going(60)], [600], [1300]).types, ['silent']);
        assert.deepEqual(play([0, going(0)], [600]).types, []);
        assert.deepEqual(play([0, going(12)], [30, { state: { ignition: false } }], [900]).types, []);
    });

    test('lost power alerts once for each loss', () => {
        const power = (externalPower) => ({ state: { externalPower } });
        const { types } = play([0, power(false)], [9, power(false)], [20, power(true)], [30, power(false)]);
        assert.deepEqual(types, ['powerLost', 'powerLost']);
    });
});
