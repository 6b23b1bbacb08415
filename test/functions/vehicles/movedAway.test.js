import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { ARMED, replayDrive } from '../../../dev/drives/replayDrive.js';
import { followFixes } from '../../../functions/features/vehicles/rules/movedAway.js';
import { distanceM, travel } from '../../../functions/shared/geo.js';
import { at, drive, HOME } from '../../support/drives.js';
import { fixOf, signsIn } from '../../support/parkedCar.js';
import { check } from '../../support/properties.js';

describe('whether an armed vehicle has left', () => {
    // Each fix is [second, metres from home, km/h, accuracy]. The last number is the second at which it rings.
    const CASES = {
        'a drive': ['10,100,36 20,210,36 30,320,36', 30],
        'a drive with no speeds': ['10,130,x 20,260,x 30,390,x', 30],
        'a push at walking pace': ['60,70,4 120,140,4 180,210,4 240,280,4', 240],
        'a tracker that reports every five minutes': ['300,3000,50 600,6000,0', 600],
        'a tow that ends before the next fix': ['300,2000 600,2005', 600],
        'a short tow': ['300,300 600,300 900,300', 900],
        'speeds with no distance': ['10,5,42 20,10,40 30,5,38'],
        'drift from one side to the other': ['60,90 120,190,8 180,180 240,195'],
        'one wild fix, and then silence': ['10,5000,90'],
        'one wild fix at a time': ['10,400,40 20,0 30,420,40 40,5 50,900'],
        'an earlier wild fix that is sent again': ['10,400,40 20,0 30,450,40 10,400,40'],
        'a wild fix that is given twice': ['10,400,40 12,400 14,0'],
        'wild fixes on either side': ['10,900 11,-900 12,900 13,0'],
        'fixes that admit to being rough': ['60,230,0,100 120,240,0,100 180,235,0,100'],
    };
    for (const [name, [written, ringsAt]] of Object.entries(CASES)) {
        test(`${name} ${ringsAt ? 'rings' : 'does not ring'}`, async () => {
            const fixes = `0,0 1,0 ${written}`.split(' ').map((fix) => fixOf(fix.split(',').map(Number)));
            assert.deepEqual(signsIn(await replayDrive(fixes, ARMED)), ringsAt ? [`moved ${ringsAt}`] : []);
        });
    }

    test('a first fix that was wild is not taken for its place', async () => {
        const fixes = [[0, 700], ...[1, 2, 3, 200].map((second) => [second, 0])].map(fixOf);
        assert.deepEqual(signsIn(await replayDrive(fixes, ARMED)), []);
    });

    test('the way there may come after the one fix of where it is now, even one fix at a time', async () => {
        const way = drive(at(0), [
            { kmh: 36, seconds: 200 },
            { kmh: 0, seconds: 10 },
        ]);
        assert.deepEqual(signsIn(await replayDrive([way[0], way.at(-1), ...way.slice(1, -1)], ARMED)), ['moved 210']);
    });

    const hasLeft = (fixes) => followFixes(ARMED.armedPeriod, null, fixes).hasLeft;

    test('any drive rings by its third fix beyond 250 m', () => {
        const stretch = fc.record({ kmh: fc.nat(120), seconds: fc.constantFrom(30, 120, 600), heading: fc.nat(120) });
        function holds(stretches, everySec, hasSpeed) {
            const driven = drive(at(0), stretches, { everySec }).slice(0, 300);
            const fixes = driven.map((fix) => ({ ...fix, speedKmh: hasSpeed ? fix.speedKmh : null }));
            const isFar = (fix) => distanceM(HOME, fix) >= 250;
            const third = fixes.findIndex((_fix, index) => index > 2 && fixes.slice(index - 2, index + 1).every(isFar));
            fc.pre(third > 0);
            assert.ok(hasLeft(fixes.slice(0, third + 1)));
        }
        const [stretches, gaps] = [fc.array(stretch, { minLength: 2, maxLength: 5 }), fc.constantFrom(1, 5, 30, 300)];
        return check(fc.property(stretches, gaps, fc.boolean(), holds));
    });

    test('no mix of drift, made-up speeds and lone wild fixes rings', () => {
        const noise = fc.record({ heading: fc.nat(359), driftM: fc.nat(99), wildM: fc.nat(5000), kmh: fc.nat(45) });
        function holds(noises, everySec, wildEvery) {
            const fixes = noises.map(({ heading, driftM, wildM, kmh }, index) => ({
                ...travel(HOME, heading, index % wildEvery === wildEvery - 1 ? wildM : driftM),
                at: at(index * everySec),
                speedKmh: kmh,
            }));
            assert.ok(!hasLeft(fixes));
        }
        const noises = fc.array(noise, { minLength: 20, maxLength: 40 });
        return check(fc.property(noises, fc.constantFrom(1, 10, 60, 600), fc.constantFrom(3, 7, 99), holds));
    });
});
