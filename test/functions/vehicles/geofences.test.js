import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { crossingsOf, replayDrive, vehicleInMemory } from '../../../dev/drives/replayDrive.js';
import { placeAt, radiusSchema } from '../../../functions/shared/geofences.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { at, drive, fenceAt, fixAt, HOME, north, secondOf, START } from '../../support/drives.js';
import { check } from '../../support/properties.js';

/** "30s@800" is a fix at 30 s, 800 m from the centre. It may add a speed as "v40" and an accuracy as "±60". */
const read = (timeline) =>
    timeline.split(' ').map((step) => {
        const [second, metres, speedKmh, accuracyM] = /(.+)s@(\d+)(?:v(\d+))?(?:±(\d+))?/
            .exec(step)
            .slice(1)
            .map(Number);
        return { ...fixAt([second, metres]), speedKmh, accuracyM };
    });

/** Each alert with the second at which it was told, like "exit 15". */
async function alertsOf(fixes, fields) {
    const { events } = await replayDrive(fixes, { fences: [fenceAt(HOME, fields)] });
    return crossingsOf(events).map((alert) => `${alert.type} ${secondOf(alert.at)}`);
}

const inTurn = (everySec, places, count = 61) =>
    Array.from({ length: count }, (_, turn) => `${turn * everySec}s@${places[turn % places.length]}`).join(' ');

const SMALL = { radiusM: 150 };

const CASES = [
    ['inside, one fix at 800 m, then silence', '-60s@0 0s@800', ['exit 15']],
    ['driven out', '-10s@450v40 0s@560v40', ['exit 0']],
    ['driven out with no speed', '-10s@450 0s@560 10s@670 20s@780 30s@890', ['exit 25']],
    ['490 m and 510 m in turn for ten minutes', inTurn(10, [490, 510]), []],
    ['on the edge, with made-up speeds', inTurn(120, ['490v12', '560v12']), ['exit 180']],
    ['on the edge of the smallest fence', inTurn(120, ['30v0', '115v0']), ['exit 180'], { radiusM: 100 }],
    ['far away, by a rough fix', '0s@0v0±8 300s@5000v0±150', ['exit 315']],
    ['510 m held for 60 s', '-10s@490 0s@510 30s@510 60s@510', ['exit 60']],
    ['clear entry, 800 m at 30 s, then silence', '-60s@800 0s@100 30s@800', ['enter 15', 'exit 75']],
    ['clear exit, back at 20 s, out at 40 s', '-60s@0 0s@800 20s@100 40s@800', ['exit 15']],
    ['drawn while the car is elsewhere', '0s@3000 60s@3100', []],
    ['510 m, then silence', '-10s@490 0s@510', ['exit 60']],
    ['510 m for 59 s', '-10s@490 0s@510 59s@490', []],
    ['a jump out that nothing contradicts', '-1s@0 0s@800', ['exit 15']],
    ['a jump out that the next fix agrees with', '-1s@0v30 0s@800v30 1s@810v30', ['exit 1']],
    ['a jump out that the next fix contradicts', '-1s@0 0s@800 1s@5', []],
    ['a parked phone 400 m away, and home 2 s later', '-300s@0v0 0s@400v0 2s@0v0', [], SMALL],
    ['the same with no speed, and home 45 s later', '-30s@0 0s@400 45s@0', [], SMALL],
    ['the same with a wild speed too', '-300s@0v0 0s@400v42 2s@0v0', [], SMALL],
    ['two stray fixes, and then home', '-300s@0v0 0s@400v0 20s@405v0 40s@0v0', [], SMALL],
    ['a parked phone 900 m away, and home 10 s later', '-300s@0v0 0s@900v0 10s@0v0', []],
    ['400 m away, then silence', '-300s@0v0 0s@400v0', ['exit 60'], SMALL],
    ['outside by less than its accuracy, for ten minutes', '0s@0v0±8 300s@580v0±90 600s@580v0±90 900s@0v0±8', []],
    ['outside by more than its accuracy', '0s@0v0±8 300s@700v0±90', ['exit 315']],
    ['inside by less than its accuracy', '0s@900v0±8 300s@440v0±90', []],
    ['an entry whose alert is off starts no wait', '-60s@800 0s@100 20s@800', ['exit 35'], { onEnter: false }],
    [
        'an entry whose alert is off counts as told',
        '-60s@0 0s@800 20s@100 40s@800',
        ['exit 15', 'exit 75'],
        { onEnter: false },
    ],
];
for (const [name, timeline, alerts, fields] of CASES) {
    test(`a geofence: ${name}`, async () => assert.deepEqual(await alertsOf(read(timeline), fields), alerts));
}

describe('a car that is parked on the edge', () => {
    test('alerts at most once, at any interval and however it wanders', async () => {
        const gap = fc.oneof(fc.integer({ min: 20, max: 130 }), fc.constantFrom(70, 300, 3600));
        const step = fc.tuple(gap, fc.integer({ min: 410, max: 590 }), fc.nat(5));
        const holds = async (steps) => {
            let second = 0;
            const timeline = steps.map(([gapSec, metres, kmh]) => `${(second += gapSec)}s@${metres}v${kmh}`);
            assert.ok((await alertsOf(read(timeline.join(' ')))).length <= 1);
        };
        await check(fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 30, size: 'max' }), holds), {
            numRuns: 100,
        });
        assert.deepEqual(await alertsOf(read(inTurn(70, [495, 505]))), ['exit 130']);
    });

    test('still alerts when it really leaves, or really comes in', async () => {
        const night = inTurn(300, ['495v0', '505v0'], 10);
        assert.deepEqual(await alertsOf(read(`${night} 3000s@700v40 3010s@810v40`)), ['exit 360', 'exit 3010']);
        assert.deepEqual(await alertsOf(read(`${night} 3000s@300v40 3010s@190v40`)), ['exit 360', 'enter 3010']);
    });
});

/** Sends each `[second, fixes]` as one report, and gives the events and each crossing with its real second. */
async function upload(reports, fields) {
    const car = vehicleInMemory({ fences: [fenceAt(HOME, fields)] });
    for (const [second, positions] of reports) await car.report({ positions }, at(second));
    await car.waitUntil(Infinity);
    return {
        types: car.events.map(({ type }) => type).filter((type) => type.startsWith('geofence')),
        crossings: crossingsOf(car.events).map(({ type, crossedAt }) => `${type} ${secondOf(crossedAt)}`),
    };
}

describe('an outing with no data is told as one, with its real times', () => {
    const outAndBack = [0, 180].flatMap((heading) => [
        { kmh: 43.2, seconds: 300, heading },
        { kmh: 0, seconds: 600 },
    ]);
    const [atHome, ...outing] = drive(START, outAndBack);
    const oneByOne = (fixes) => fixes.map((fix, index) => [1800 + index / 10, [fix]]);
    const UPLOADS = {
        'in one report': [[1800, outing]],
        'one fix at a time': oneByOne(outing),
        'newest first': oneByOne(outing.toReversed()),
        'after where it is now': [
            [1800, outing.slice(-1)],
            [1805, outing.slice(0, -1)],
        ],
        'twice over': [
            [1800, outing],
            [1900, outing],
            [2500, outing.slice(20)],
        ],
    };
    for (const [how, reports] of Object.entries(UPLOADS)) {
        test(`when it is uploaded ${how}`, async () => {
            const told = await upload([[0, [atHome]], ...reports]);
            assert.deepEqual(told, { types: ['geofenceCrossings'], crossings: ['exit 50', 'enter 1160'] });
        });
    }

    test('even if it is only a few late fixes, which have no track yet', async () => {
        const reports = [
            [0, read('0s@0v0')],
            [900, read('900s@0v0')],
            [905, read('300s@2000v40 600s@2100v40')],
        ];
        assert.deepEqual((await upload(reports)).crossings, ['exit 300', 'enter 900']);
    });

    test('even if only exits alert, but not if both are off', async () => {
        const reports = [
            [0, [atHome]],
            [1800, outing],
        ];
        assert.deepEqual((await upload(reports, { onEnter: false })).crossings, ['exit 50', 'enter 1160']);
        assert.deepEqual((await upload(reports, { onEnter: false, onExit: false })).crossings, []);
    });

    test('but one impossible fix in an upload is no outing', async () => {
        assert.deepEqual((await upload([[900, read('0s@0v0 300s@90000v0 600s@0v0 900s@0v0')]])).crossings, []);
    });
});

describe('the same crossings are told, or summed up,', () => {
    const sizes = fc.infiniteStream(fc.constantFrom(1, 2, 7, 40));

    function batchesOf(fixes, sizeStream) {
        const [rest, batches] = [[...fixes], []];
        while (rest.length > 0) batches.push(rest.splice(0, sizeStream.next().value));
        return batches;
    }
    const whenWhole = (batch) => [secondOf(batch.at(-1).at), batch];
    const live = async (fixes) => (await upload(fixes.map((fix) => whenWhole([fix])))).crossings;

    test('whether any fixes at all come live or in one upload', async () => {
        const step = fc.tuple(
            fc.integer({ min: 1, max: 130 }),
            fc.constantFrom(0, 440, 490, 510, 560, 800, 1500),
            fc.constantFrom('', 'v0', 'v40', 'v40±70'),
        );
        async function holds(steps) {
            let second = 0;
            const fixes = read(steps.map(([gap, metres, rest]) => `${(second += gap)}s@${metres}${rest}`).join(' '));
            assert.deepEqual((await upload([whenWhole(fixes)])).crossings, await live(fixes));
        }
        await check(fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 30, size: 'max' }), holds));
    });

    // Each visit lasts over a minute. A shorter one that a pause in the upload splits is rightly taken for a silence.
    const outings = fc
        .array(fc.tuple(fc.constantFrom(30, 90), fc.constantFrom(90, 400)), { minLength: 1, maxLength: 6 })
        .map((legs) =>
            drive(
                START,
                legs.flatMap(([kmh, restSec], index) => [
                    { kmh, seconds: 5400 / kmh, heading: index % 2 ? 180 : 0 },
                    { kmh: 0, seconds: restSec },
                ]),
                { everySec: 15, from: north(40) },
            ),
        );

    test('however a day’s fixes are batched', async () => {
        async function holds(fixes, sizeStream) {
            const expected = await live(fixes);
            assert.notDeepEqual(expected, []);
            assert.deepEqual((await upload(batchesOf(fixes, sizeStream).map(whenWhole))).crossings, expected);
        }
        await check(fc.asyncProperty(outings, sizes, holds), { numRuns: 60 });
    });

    test('in whatever order a backlog follows the newest fix', async () => {
        const countOf = (crossings) =>
            ['exit', 'enter'].map((type) => crossings.filter((told) => told.startsWith(type)).length);
        async function holds(fixes, sizeStream, ranks) {
            const ranked = batchesOf(fixes.slice(1, -1), sizeStream).map((batch) => ({
                batch,
                rank: ranks.next().value,
            }));
            const endSec = (fixes.at(-1).at - START) / SECOND_MS;
            const backlog = ranked
                .sort((one, other) => one.rank - other.rank)
                .map(({ batch }, index) => [endSec + index, batch]);
            const { crossings } = await upload([[0, fixes.slice(0, 1)], [endSec, fixes.slice(-1)], ...backlog]);
            assert.deepEqual(countOf(crossings), countOf(await live(fixes)));
        }
        await check(fc.asyncProperty(outings, sizes, fc.infiniteStream(fc.nat()), holds), { numRuns: 60 });
    });
});

test('alerts alternate, keep a minute apart, and end on the true side', async () => {
    const step = fc.tuple(fc.integer({ min: 1, max: 90 }), fc.constantFrom(0, 390, 610, 800));
    async function holds(steps) {
        let second = 0;
        const timeline = [[0, 0], ...steps.map(([gap, metres]) => [(second += gap), metres])];
        const alerts = (await alertsOf(timeline.map(fixAt))).map((alert) => alert.split(' '));
        alerts.forEach(([type, when], index) => {
            assert.equal(type, index % 2 ? 'enter' : 'exit');
            // Crossings that are told at the same moment are summed up in one alert.
            assert.ok(index === 0 || when === alerts[index - 1][1] || when - alerts[index - 1][1] >= 60);
        });
        assert.equal(alerts.length % 2 === 1, timeline.at(-1)[1] > 500);
    }
    await check(fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 40, size: 'max' }), holds));
});

test('a point is named for the smallest geofence round it, and a wide one is an area', () => {
    const fences = [fenceAt(HOME, { id: 'city', name: 'Lagos', radiusM: 30000 }), fenceAt(HOME, { id: 'home' })];
    assert.deepEqual(
        [100, 5000, 40000].map((metres) => placeAt(fences, north(metres))),
        [{ id: 'home', name: 'Home', isArea: false }, { id: 'city', name: 'Lagos', isArea: true }, null],
    );
});

test('a radius is read as people type it', () => {
    for (const typed of ['1500', ' 1,500 ', '1 500 m', '1.5km', '1,5 KM'])
        assert.equal(radiusSchema.parse(typed), 1500);
    for (const typed of ['', '99', '50001', '-500', 'far', '1.500'])
        assert.equal(radiusSchema.safeParse(typed).success, false);
});
