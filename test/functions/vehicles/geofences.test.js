import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { replayDrive } from '../../../dev/drives/replayDrive.js';
import { radiusSchema } from '../../../functions/shared/geofences.js';
import { fenceAt, fixAt, HOME, secondOf } from '../../support/drives.js';
import { check } from '../../support/properties.js';

const alertsOf = (timeline, fields) =>
    replayDrive(timeline.map(fixAt), [fenceAt(HOME, fields)]).alerts.map(
        (alert) => `${alert.type} ${secondOf(alert.at)}`,
    );
const read = (timeline) => timeline.split(' ').map((step) => step.split('s@').map(Number));
const wavering = Array.from({ length: 61 }, (_, turn) => `${turn * 10}s@${turn % 2 ? 510 : 490}`).join(' ');

// "30s@800" is a fix at 30 s, 800 m from the centre.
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
    test(`a 500 m fence: ${name}`, () => assert.deepEqual(alertsOf(read(timeline), fields), alerts));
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
