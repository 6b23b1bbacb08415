import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import fc from 'fast-check';

import { readDrive } from '../../../dev/drives/readDrive.js';
import { replayDrive } from '../../../dev/drives/replayDrive.js';
import { drive, START } from '../../support/drives.js';
import { check } from '../../support/properties.js';

const HEADER = 'at,lat,lng,speedKmh,heading';
const ROW = '2027-01-18T14:30:05Z,6.4541,-3.3947,36,90';
const FIX = { at: Date.UTC(2027, 0, 18, 14, 30, 5), lat: 6.4541, lng: -3.3947, speedKmh: 36, heading: 90 };

const read = (text) => readDrive(Buffer.from(text));
const timed = (time) => `${HEADER}\n"${time}",6.4541,-3.3947,36,90`;

test('a drive reads the same however it was saved', () => {
    const files = [
        `\ufeff${HEADER}\r\n${ROW}\r\n`,
        `My drive\n\n${HEADER}\n,,,,\n# parked\n${ROW}\n${HEADER}\nTotal,,,36,\n`,
        '```csv\nat,lat,lng,speed,heading\nUTC,deg,deg,m/s,deg\n1800282605,6.4541,(3.3947),10,90\n```',
        `${HEADER}\n${ROW.replace('-3.3947', '3.3947-')}`,
        'sep=;\nat;lat;lng;speedKmh;heading\n2027-01-18T14:30:05Z;6,4541;−3,3947;36;90',
        ' Longitude \tLATITUDE\tTime\tSpeed (m/s)\tCourse\tNote\n3.3947° W\t6.4541 N\t1800282605\t10\t90\tx',
    ];
    for (const file of files) assert.deepEqual(read(file), [FIX], file);
});

test('a time reads the same however it is written', () => {
    const times = [
        '2027-01-18 14:30:05',
        '2027-01-18T15:30:05.000+01:00',
        '18/01/2027 15:30:05 WAT',
        '1/18/27 2:30:05 PM',
        '18-Jan-2027 14:30:05',
        'Monday, January 18th, 2027 14:30:05',
        '1800282605000',
    ];
    for (const time of times) assert.deepEqual(read(timed(time)), [FIX], time);
});

test('a missing speed or heading is none, never zero', () => {
    const bare = { ...FIX, speedKmh: null, heading: null };
    assert.deepEqual(read(`${HEADER}\n2027-01-18T14:30:05Z,6.4541,-3.3947,,N/A`), [bare]);
    assert.deepEqual(read('at,lat,lng\n2027-01-18T14:30:05Z,6.4541,-3.3947'), [bare]);
});

test('a speed is read in its stated unit, and an unknown unit is never taken for km/h', () => {
    const row = '2027-01-18T14:30:05Z,6,3,10';
    const inHeading = (unit) => read(`at,lat,lng,Speed (${unit})\n${row}`)[0].speedKmh;
    const underHeading = (unit) => read(`at,lat,lng,speed\nUTC,deg,deg,${unit}\n${row}`)[0].speedKmh;
    for (const speedWith of [inHeading, underHeading]) {
        assert.deepEqual(['km/hr', 'kts', 'm/s'].map(speedWith), [10, 18.52, 36]);
        assert.throws(() => speedWith('ft/s'), /unit of speed in ".*ft\/s.*" is not known/);
    }
});

test('a speed with no unit is read in the one that fits the distances, and one that does not fit is named', () => {
    const fixes = drive(
        START,
        [15, 50, 0, 30].map((kmh) => ({ kmh, seconds: 60 })),
    );
    function readAs(column, kmhPerUnit) {
        const rows = fixes.map(({ at, lat, lng, speedKmh }) => [at, lat, lng, speedKmh / kmhPerUnit].join());
        const warnings = [];
        const found = readDrive(Buffer.from([`at,lat,lng,${column}`, ...rows].join('\n')), (words) =>
            warnings.push(words),
        );
        return { topKmh: Math.round(Math.max(...found.map(({ speedKmh }) => speedKmh))), said: warnings.join() };
    }
    assert.deepEqual(readAs('speed', 1), { topKmh: 50, said: '' });
    for (const [unit, kmhPerUnit] of Object.entries({ 'm/s': 3.6, knots: 1.852, mph: 1.609 })) {
        const { topKmh, said } = readAs('speed', kmhPerUnit);
        assert.equal(topKmh, 50);
        assert.ok(said.includes(`read as ${unit}`), said);
    }
    assert.match(readAs('speedKmh', 3.6).said, /do not fit the distances.*3\.6 times.*"speed \(m\/s\)"/);
    assert.match(readAs('speed (mph)', 1).said, /do not fit the distances.*look like km\/h/);
    assert.match(readAs('speed', 0.036).said, /do not fit the distances.*Check their unit/);
});

test('a row with no time is counted as set aside', async () => {
    assert.equal((await replayDrive(read(`${HEADER}\n,6,3,40,0\n${ROW}`))).setAside, 1);
});

test('what cannot be read is named', () => {
    assert.throws(() => read(' \n'), /is empty/);
    assert.throws(() => read(`${HEADER}\n"${ROW}`), /Line 2: a quotation mark/);
    assert.throws(() => read('at,lat\n1,2'), /no column named lng/);
    assert.throws(() => read(HEADER), /no rows/);
    assert.throws(() => read(timed('01/02/2027 10:00')), /Line 2: at "01\/02\/2027 10:00" could be day\/month/);
    assert.throws(() => read(timed('2027-02-30 10:00')), /Line 2: .* is not a date/);
    assert.throws(
        () => read(`${HEADER}\n${ROW}\n${ROW.replace('6.4541', 'six')}`),
        /Line 3: lat "six" is not a number/,
    );
    assert.throws(() => read(`${HEADER}\n${ROW.replaceAll('.', ',')}`), /Line 2 has 7 cells/);
    assert.throws(() => readDrive(Buffer.from(`${HEADER}\n${ROW}`, 'utf16le')), /UTF-8/);
});

test('any fix survives being written and read', () => {
    const degrees = (limit) => fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((whole) => whole / 1e7);
    const fix = fc.record({ at: fc.integer({ min: 1e12, max: 2e12 }), lat: degrees(90), lng: degrees(180) });
    check(
        fc.property(fix, fc.constantFrom(',', ';', '\t', '|'), ({ at, lat, lng }, mark) => {
            const file = `at,lat,lng\n${new Date(at).toISOString()},${lat},${lng}`.replaceAll(',', mark);
            assert.deepEqual(read(file), [{ at, lat, lng, speedKmh: null, heading: null }]);
        }),
    );
});

test('the replay command prints trips and alerts, also for a southern fence', (context) => {
    const folder = mkdtempSync(join(tmpdir(), 'drive-'));
    context.after(() => rmSync(folder, { recursive: true }));
    const file = join(folder, 'drive.csv');
    writeFileSync(file, `${HEADER}\n2027-01-08T09:00:00Z,-6,3,40,0\n2027-01-08T09:01:00Z,-6.01,3,40,0`);
    const replay = (fence) =>
        spawnSync(process.execPath, ['dev/drives/replay.js', file, '--fence', fence], { encoding: 'utf8' });

    assert.deepEqual(JSON.parse(replay('-6,3,500').stdout), {
        trips: [{ startAt: '2027-01-08T09:00:00.000Z', endAt: '2027-01-08T09:01:00.000Z', distanceKm: 1.112 }],
        alerts: [{ type: 'exit', at: '2027-01-08T09:01:00.000Z' }],
    });
    const refused = replay('6,3,50');
    assert.equal(refused.status, 1);
    assert.match(refused.stderr, /radius from 100 to 50000 m/);
});
