import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { readOsmand } from '../../../functions/features/hardware/osmand.js';
import { readForwarded } from '../../../functions/features/hardware/traccar/forwarding.js';
import { readReply } from '../../../functions/features/hardware/traccar/replies.js';
import { trackerReport } from '../../../functions/features/hardware/trackerReport.js';
import { usableFixes } from '../../../functions/features/vehicles/rules/usableFixes.js';
import { ownDeviceSchema, traccarLinkSchema } from '../../../functions/shared/hardware.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { HOME } from '../../support/drives.js';
import { forwarded } from '../../support/ownHardware.js';
import { check } from '../../support/properties.js';

const AT = Date.UTC(2027, 0, 8, 10, 15);
const NOW = AT + 5 * SECOND_MS;

const reportOf = (message) => trackerReport(message, null, NOW);
const fixOf = (message) => usableFixes(reportOf(message).positions, NOW)[0];
const query = (fields) => readOsmand({ headers: {}, query: { lat: '6.4541', lon: '3.3947', ...fields } }, NOW);
const json = (location) => readOsmand({ headers: { 'content-type': 'application/json' }, body: { location } }, NOW);

describe('a timestamp', () => {
    const SPELLINGS = [
        ['1799403300', AT],
        ['1799403300000', AT],
        ['2147483646', 2147483646000],
        ['2147483647', 2147483647],
        ['1799403300.25', AT + 250],
        ['2027-01-08T10:15:00Z', AT],
        ['2027-01-08T10:15:00.000Z', AT],
        ['2027-01-08T10:15:00.000+00:00', AT],
        ['2027-01-08T11:15:00+0100', AT],
        ['2027-01-08T11:15:00 01:00', AT],
        ['2027-01-08T05:15:00-05:00', AT],
        ['2027-01-08 10:15:00', AT],
        [undefined, NOW],
        ['2027-01-08T10:15:00', undefined],
        ['2027-02-30 10:15:00', undefined],
        ['yesterday', undefined],
        ['', undefined],
    ];
    for (const [timestamp, at] of SPELLINGS) {
        test(`of ${JSON.stringify(timestamp)}`, () => assert.equal(query({ timestamp }).fix.at, at));
    }
});

test('each sender’s speed is read in its own unit, and an unknown one is no speed', () => {
    const coords = (speed) => json({ timestamp: AT, coords: { latitude: 6, longitude: 3, speed, heading: -1 } });
    const { position } = forwarded({ ...HOME, at: AT });
    const messages = [
        ...[query({ speed: '20' }), readForwarded({ ...position, speed: 20 }), coords(10)],
        ...['kmh', 'mps', 'mph', 'furlongs'].map((speedUnit) => query({ speed: '10', speedUnit })),
        ...[coords(-1), query({ speed: '' }), query({})],
    ];
    const speeds = messages.map((message) => fixOf(message).speedKmh);
    assert.deepEqual(speeds, [37.04, 37.04, 36, 10, 36, 16.09, null, null, null, null]);
    assert.equal(fixOf(coords(10)).heading, null);
});

test('a place and a heading may each have either name', () => {
    const other = query({ lat: undefined, lon: undefined, location: '6.4541,3.3947', heading: '90' });
    assert.deepEqual(fixOf(other), { ...HOME, at: NOW, speedKmh: null, heading: 90 });
    assert.deepEqual(fixOf(query({ bearing: '90', valid: '1' })), fixOf(other));
});

test('invalid, poor and missing fixes are set aside', () => {
    const neverFixed = readForwarded(forwarded({ at: Date.UTC(1980, 0, 6), lat: 0, lng: 0, speedKmh: 0 }).position);
    const messages = [{ valid: 'false' }, { valid: '0' }, { accuracy: '1400' }, { lat: '' }].map(query);
    for (const message of [...messages, neverFixed, json({ timestamp: AT })]) assert.equal(fixOf(message), undefined);
});

test('only an alarm is a loss of power, and an unknown battery is not an empty one', () => {
    const power = (fields) => reportOf(query(fields)).state.externalPower;
    assert.deepEqual([{ alarm: 'sos,powerCut' }, { charge: 'false' }, { charge: 'true' }].map(power), [
        false,
        undefined,
        true,
    ]);
    const battery = (level) => reportOf(json({ timestamp: AT, battery: { level } })).state.batteryPct;
    assert.deepEqual([0.57, -1, null].map(battery), [57, undefined, undefined]);
});

test('whatever is sent makes a well-formed report', () => {
    const anyOf = (names, more) => {
        const fields = Object.fromEntries(names.split(' ').map((name) => [name, fc.jsonValue()]));
        return fc.record({ ...fields, ...more }, { requiredKeys: [] });
    };
    const attributes = fc.oneof(anyOf('ignition blocked charge alarm batteryLevel result event'), fc.jsonValue());
    const message = fc.oneof(
        anyOf('timestamp location lat speed speedUnit batt ignition alarm valid').map(query),
        anyOf('timestamp coords battery alarm extras').map(json),
        anyOf('fixTime deviceTime serverTime latitude speed', { attributes }).map(readForwarded),
    );
    check(
        fc.property(message, (read) => {
            const { seq, state } = reportOf(read);
            const { batteryPct = 0, ...flags } = state;
            assert.ok(Number.isFinite(seq) && seq <= NOW && Number.isInteger(batteryPct));
            assert.ok(Object.values(flags).every((flag) => [true, false, undefined].includes(flag)));
            assert.equal(readReply(read.attributes), undefined);
        }),
    );
});

test('an address, a token and an ID are read as people paste them', () => {
    const pasted = traccarLinkSchema.parse({ url: ' gps.example.com ', token: 'Bearer abc_DEF=\n' });
    assert.deepEqual(pasted, { url: 'https://gps.example.com', token: 'abc_DEF=' });
    assert.throws(() => traccarLinkSchema.parse({ url: 'http://gps.example.com', token: 'abc' }), /must start with/);
    const wired = { hardware: 'wiredTracker', name: 'Corolla' };
    assert.equal(ownDeviceSchema.parse({ ...wired, uniqueId: '86 000000 000000 1' }).uniqueId, '860000000000001');
    assert.equal(ownDeviceSchema.safeParse({ ...wired, uniqueId: '1&all=true' }).success, false);
});
