import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { advanceVehicle, UNHEARD_VEHICLE } from '../../../functions/features/vehicles/rules/steps.js';
import { usableFixes } from '../../../functions/features/vehicles/rules/usableFixes.js';
import { packFixes, trackStart, unpackFixes } from '../../../functions/shared/tracks.js';
import { at, fixAt, START } from '../../support/drives.js';
import { check } from '../../support/properties.js';

/** Each step is `[second, report]`, or `[second]` for a timer. */
function alertsOf(...steps) {
    let vehicle = UNHEARD_VEHICLE;
    return steps.flatMap(([second, report]) => {
        const heard = report
            ? { fixes: usableFixes(report.positions ?? [], at(second)), state: report.state ?? {} }
            : {};
        const { state, effects } = advanceVehicle(vehicle, heard, at(second));
        vehicle = state;
        return effects.map(({ type }) => type);
    });
}

const going = (speedKmh) => ({ positions: [{ ...fixAt([0, 0]), speedKmh }] });

test('whatever a tracker sends is set aside or survives packing', () => {
    const near = (value, spread) => fc.oneof(fc.double({ min: value - spread, max: value + spread }), fc.jsonValue());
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
    assert.deepEqual(alertsOf([0, going(60)], [599]), []);
    assert.deepEqual(alertsOf([0, going(60)], [600], [1300]), ['silent']);
    assert.deepEqual(alertsOf([0, going(0)], [600]), []);
    assert.deepEqual(alertsOf([0, going(12)], [30, { state: { ignition: false } }], [900]), []);
});

test('lost power alerts once for each loss', () => {
    const power = (externalPower) => ({ state: { externalPower } });
    const types = alertsOf([0, power(false)], [9, power(false)], [20, power(true)], [30, power(false)]);
    assert.deepEqual(types, ['powerLost', 'powerLost']);
});
