import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { crossingsOf, vehicleInMemory } from '../../../dev/drives/replayDrive.js';
import { TRUE_CLOCK } from '../../../functions/features/vehicles/rules/clock.js';
import { usableFixes } from '../../../functions/features/vehicles/rules/usableFixes.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { packFixes, trackStart, unpackFixes } from '../../../functions/shared/tracks.js';
import { at, drive, fenceAt, fixAt, HOME, secondOf, START } from '../../support/drives.js';
import { check } from '../../support/properties.js';

const ROLLOVER_MS = 1024 * 7 * DAY_MS;

const carAtHome = () => vehicleInMemory({ fences: [fenceAt(HOME, { id: 'home' })] });

/** Each step is `[second, report]`, or `[second]` to wait until then. */
async function after(...steps) {
    const car = carAtHome();
    for (const [second, report] of steps) await (report ? car.report(report, at(second)) : car.waitUntil(at(second)));
    return car;
}

const seen = (second, metres, speedKmh, fields) => [
    second,
    { positions: [{ ...fixAt([second, metres]), speedKmh, ...fields }] },
];
const beat = (second, state) => [second, { state }];
const alertsOf = async (...steps) => (await after(...steps)).events.map(({ type }) => type);

test('whatever a tracker sends is set aside or survives packing', () => {
    const near = (value, spread) => fc.oneof(fc.double({ min: value - spread, max: value + spread }), fc.jsonValue());
    const fix = fc.record({
        at: near(START, 1e5),
        lat: near(0, 95),
        lng: near(20, 10),
        speedKmh: near(0, 500),
        heading: near(0, 400),
        accuracyM: near(0, 150),
    });
    check(
        fc.property(fc.array(fc.oneof(fix, fc.jsonValue())), (positions) => {
            const { fixes, fault } = usableFixes(positions, TRUE_CLOCK, START);
            assert.equal(Boolean(fault), fixes.length === 0 && positions.length > 0);
            for (const kept of fixes) {
                assert.deepEqual(unpackFixes({ startAt: trackStart(kept.at), points: packFixes([kept]) }), [kept]);
            }
        }),
    );
});

test('when all of a tracker’s fixes are set aside it says why, until one is good', async () => {
    const FAULTS = [
        [{ valid: false }, 'noSignal'],
        [{ lat: 0, lng: 0 }, 'noSignal'],
        [{ accuracyM: 1400 }, 'inaccurate'],
        [{ lat: '6°27' }, 'unreadablePlace'],
        [{ at: undefined }, 'unreadableTime'],
        [{ at: at(900) }, 'inFuture'],
        [{ at: Date.UTC(2000, 0) }, 'tooOld'],
    ];
    for (const [fields, fault] of FAULTS) {
        const { vehicle } = await after(seen(0, 0, 0, fields), beat(10));
        assert.deepEqual([vehicle.setAside.fault, vehicle.whereabouts.fault], [fault, fault]);
        assert.equal((await after(seen(0, 0, 0, fields), seen(10, 0, 0))).vehicle.setAside, null);
    }
});

describe('a tracker’s clock', () => {
    const OUTING = [
        { kmh: 40, seconds: 1200 },
        { kmh: 0, seconds: 900 },
    ];
    const dated = (fix, errorMs) => ({ ...fix, at: fix.at + errorMs });

    async function live(fixes, errorMsOf, car = carAtHome()) {
        // Each takes a second or two to arrive.
        for (const [index, fix] of fixes.entries()) {
            await car.report({ positions: [dated(fix, errorMsOf(index))] }, fix.at + 800 + (index % 3) * 600);
        }
        return car;
    }
    const outcomeOf = async (car) => ({
        times: (await car.fixes()).map((fix) => fix.at),
        trips: await car.trips(),
        crossings: crossingsOf(car.events).map(({ type, crossedAt }) => [type, crossedAt]),
    });

    const ERRORS = {
        'on Lagos time': HOUR_MS,
        'on China’s': 8 * HOUR_MS,
        'on India’s': 5.5 * HOUR_MS,
        'a day ahead': DAY_MS,
        'rolled over': -ROLLOVER_MS,
        'rolled over and on Lagos time': HOUR_MS - ROLLOVER_MS,
    };
    for (const [name, errorMs] of Object.entries(ERRORS)) {
        test(`that is ${name} gives the same fixes, trips and alerts as a right one`, async () => {
            for (const everySec of [10, 300]) {
                const fixes = drive(START, OUTING, { everySec });
                const [wrong, right] = [await live(fixes, () => errorMs), await live(fixes, () => 0)];
                assert.deepEqual(await outcomeOf(wrong), await outcomeOf(right));
                const { aheadMs, rolledOver } = wrong.vehicle.clock;
                assert.equal(aheadMs - (rolledOver ? ROLLOVER_MS : 0), errorMs);
            }
        });
    }

    test('that is seven minutes fast is corrected to within the time that a report takes', async () => {
        const fixes = drive(START, OUTING);
        const car = await live(fixes, () => 7 * MINUTE_MS);
        assert.equal((await car.fixes()).length, fixes.length);
        assert.equal(car.vehicle.position.at - fixes.at(-1).at, 800);
    });

    test('loses no fix when it is put right, or goes wrong, in mid-trip', async () => {
        const fixes = drive(START, OUTING);
        const expected = await outcomeOf(await live(fixes, () => 0));
        for (const [firstMs, thenMs] of [
            [HOUR_MS, 0],
            [0, HOUR_MS],
            [8 * HOUR_MS, HOUR_MS],
        ]) {
            const car = await live(fixes, (index) => (index < 50 ? firstMs : thenMs));
            assert.deepEqual([await outcomeOf(car), car.vehicle.clock.aheadMs], [expected, thenMs]);
        }
    });

    test('is not corrected for one wild date, or for a stuck one', async () => {
        const fixes = drive(START, OUTING).slice(0, 20);
        const wild = await live(fixes, (index) => (index === 9 ? HOUR_MS : 0));
        assert.deepEqual([wild.vehicle.clock, (await wild.fixes()).length], [TRUE_CLOCK, 19]);
        const stuck = await live(fixes, (index) => at(3600) - fixes[index].at);
        assert.deepEqual([stuck.vehicle.position, stuck.vehicle.setAside.fault], [null, 'inFuture']);
    });

    for (const errorMs of [0, HOUR_MS]) {
        test(`that is ${errorMs / HOUR_MS} h ahead is not misjudged from two hours of buffered fixes`, async () => {
            const fixes = drive(START, [{ kmh: 40, seconds: 7200 }], { everySec: 30 });
            const car = await live(fixes.slice(0, 3), () => errorMs);
            for (const [index, fix] of fixes.slice(3).entries()) {
                await car.report({ positions: [dated(fix, errorMs)] }, at(7200 + index));
            }
            assert.equal(car.vehicle.clock.aheadMs, errorMs);
            assert.deepEqual(
                (await outcomeOf(car)).times,
                fixes.map((fix) => fix.at),
            );
        });
    }

    test('that is an hour behind looks like a buffer, and is left alone', async () => {
        const fixes = drive(START, OUTING);
        assert.equal((await live(fixes, () => -HOUR_MS)).vehicle.position.at, fixes.at(-1).at - HOUR_MS);
    });
});

describe('a vehicle is', () => {
    const COMING_HOME = [seen(0, 2000, 50), seen(60, 1200, 50), seen(120, 400, 50)];
    const heartbeats = (state) => [600, 1200, 7200].map((second) => beat(second, state));
    const noSignal = (second, state) => [second, { positions: [{ valid: false }], state }];
    const STORIES = [
        ['driving since 0', 'on its way', COMING_HOME],
        ['driving since 0', 'at a red light', [...COMING_HOME, seen(150, 0, 0), seen(200, 0, 0)]],
        ['stopped at Home since 150', 'at rest for a while', [...COMING_HOME, seen(150, 0, 0), beat(300)]],
        ['parked at Home since 150', 'switched off', [...COMING_HOME, seen(150, 0, 0), beat(160, { ignition: false })]],
        ['parked at Home since 150', 'sending only heartbeats', [...COMING_HOME, seen(150, 0, 0), ...heartbeats()]],
        ['parked at Home since 150', 'last seen pulling in', [...COMING_HOME, seen(150, 20, 12), ...heartbeats()]],
        ['parked at Home since 0', 'drifting', [seen(0, 0, 0), seen(300, 40, 1), seen(600, 10, 0)]],
        ['parked at Home since 0', 'back from a stray fix', [seen(0, 0), seen(60, 400), seen(120, 0), seen(180, 5)]],
        ['parked at Home since 0', 'silent after a made-up speed', [seen(0, 0, 0), seen(300, 3, 42), [1800]]],
        ['parked at Home since 0', 'under a roof', [seen(0, 0, 0), noSignal(300), noSignal(900)]],
        [
            'parked since 120',
            'switched off some way past its last fix',
            [...COMING_HOME, ...heartbeats({ ignition: false })],
        ],
        [
            'lost since 0',
            'placed far off by masts',
            [seen(0, 0, 0), ...[300, 900].map((second) => seen(second, 20000, null, { accuracyM: 600 }))],
        ],
        ['lost since 120', 'last seen at speed', [...COMING_HOME, ...heartbeats()]],
        ['lost since 150', 'silent after a slow fix', [...COMING_HOME, seen(150, 20, 12), [900]]],
        [
            'lost since 0',
            'running with its GPS jammed',
            [seen(0, 0, 0), ...[300, 900].map((second) => noSignal(second, { ignition: true }))],
        ],
        [
            'lost since 0',
            'sending times that cannot be read',
            [seen(0, 0, 0), ...[300, 900].map((second) => seen(second, 0, 0, { at: null }))],
        ],
    ];
    for (const [expected, when, steps] of STORIES) {
        test(`${expected} when it is ${when}`, async () => {
            const { state, place, since } = (await after(...steps)).vehicle.whereabouts;
            assert.equal(`${state}${place ? ` at ${place.name}` : ''} since ${secondOf(since)}`, expected);
        });
    }
});

test('a vehicle that is started and then sends no position says so, unless its ignition always reads on', async () => {
    const running = [3600, 4500].map((second) => beat(second, { ignition: true }));
    const faultAfter = async (...steps) => (await after(seen(0, 0, 0), ...steps)).vehicle.whereabouts.fault;
    assert.equal(await faultAfter(...running), 'runsUnseen');
    assert.equal(await faultAfter(beat(10, { ignition: true }), ...running), null);
    assert.equal(await faultAfter(...running, seen(4510, 0, 0)), null);
});

test('only a moving tracker’s silence alerts, once, after ten minutes', async () => {
    assert.deepEqual(await alertsOf(seen(0, 0, 60), [599]), []);
    assert.deepEqual(await alertsOf(seen(0, 0, 60), [1300]), ['trackerSilent']);
    assert.deepEqual(await alertsOf(seen(0, 0, 0), [600]), []);
    assert.deepEqual(await alertsOf(seen(0, 0, 12), beat(30, { ignition: false }), [900]), []);
});

test('a tracker that sleeps as it pulls in is given until its next heartbeat', async () => {
    const [second, report] = seen(0, 0, 12);
    const pullingIn = [second, { ...report, nextReportDueAt: at(1815) }];
    assert.deepEqual([await alertsOf(pullingIn, [1814]), await alertsOf(pullingIn, [1815])], [[], ['trackerSilent']]);
});

test('lost power alerts once for each loss', async () => {
    const steps = [false, false, true, false].map((externalPower, index) => beat(10 * index, { externalPower }));
    assert.deepEqual(await alertsOf(...steps), ['trackerPowerLost', 'trackerPowerLost']);
});
