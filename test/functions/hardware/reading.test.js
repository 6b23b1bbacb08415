import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { readOsmand } from '../../../functions/features/hardware/osmand.js';
import { readForwarded } from '../../../functions/features/hardware/traccar/forwarding.js';
import { readReply } from '../../../functions/features/hardware/traccar/replies.js';
import { trackerReport } from '../../../functions/features/hardware/trackerReport.js';
import { NEW_VEHICLE } from '../../../functions/features/vehicles/records.js';
import { usableFixes } from '../../../functions/features/vehicles/rules/usableFixes.js';
import { ownDeviceSchema, traccarLinkSchema } from '../../../functions/shared/hardware.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { HOME } from '../../support/drives.js';
import { forwarded } from '../../support/ownHardware.js';
import { check } from '../../support/properties.js';

const AT = Date.UTC(2027, 0, 8, 10, 15);
const NOW = AT + 5 * SECOND_MS;

const reportOf = (message, vehicle = NEW_VEHICLE) => trackerReport(message, { lastReport: null, vehicle }, NOW);
const sifted = (message) => usableFixes(reportOf(message).positions, NEW_VEHICLE.clock, NOW);
const fixOf = (message) => sifted(message).fixes[0];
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
        ['2027-01-08 10:15:00.000', AT],
        ['2027-01-08 10:15:00,250', AT + 250],
        ['2027-01-08 10:15:00.250000', AT + 250],
        ['2027-01-08T10:15:00', AT],
        ['2027-01-08 10:15', AT],
        ['2027/01/08 10:15:00', AT],
        ['2027-01-08 10:15:00Z', AT],
        ['2027-01-08 10:15:00 UTC', AT],
        ['2027-01-08 11:15:00 +0100', AT],
        ['2027-01-08 11:15:00  0100', AT],
        ['2027-01-08 11:15:00 GMT+01:00', AT],
        ['20270108T101500Z', AT],
        ['20270108101500', AT],
        ['1799403300000000', AT],
        ['1799403300000000000', AT],
        ['08/01/2027 10:15:00', undefined],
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

test('invalid, poor and missing fixes are set aside with their reason, and a heartbeat needs none', () => {
    const neverFixed = readForwarded(forwarded({ at: Date.UTC(1980, 0, 6), lat: 0, lng: 0, speedKmh: 0 }).position);
    const FAULTS = [
        [query({ valid: 'false' }), 'noSignal'],
        [query({ valid: '0' }), 'noSignal'],
        [neverFixed, 'noSignal'],
        [query({ accuracy: '1400' }), 'inaccurate'],
        [query({ lat: '' }), 'unreadablePlace'],
        [query({ timestamp: 'yesterday' }), 'unreadableTime'],
        [query({ lat: undefined, lon: undefined }), null],
        [json({ timestamp: AT }), null],
    ];
    for (const [message, fault] of FAULTS)
        assert.deepEqual([fixOf(message), sifted(message).fault], [undefined, fault]);
});

describe('the vehicle’s power', () => {
    const wired = ({ lateSec = 0, protocol = 'gt06', ...attributes }) =>
        readForwarded({
            ...forwarded({ ...HOME, at: AT - lateSec * SECOND_MS }, { heardAt: AT, attributes }).position,
            protocol,
        });
    const [CUT, CHARGING, DRAINING] = [{ alarm: 'sos,powerCut' }, { charge: true }, { charge: false }];
    const STORIES = [
        ['stays lost through a position with the ignition on', wired, [CUT, { ignition: true }], false],
        ['stays lost through an older, buffered message', wired, [CUT, { ...CHARGING, lateSec: 60 }], false],
        ['is lost if an alarm comes beside "charging"', wired, [{ ...CUT, ...CHARGING }], false],
        ['is lost when the charging stops', wired, [CHARGING, DRAINING], false],
        ['is lost when the voltage goes', wired, [{ power: 12.6 }, { power: 0 }], false],
        ['is not lost when a full cell stops charging', wired, [CHARGING, { ...DRAINING, batteryLevel: 100 }], true],
        ['is unknown for a tracker that never charges', wired, [DRAINING, DRAINING], undefined],
        ['returns with the charging', wired, [CUT, CHARGING], true],
        ['returns with its own alarm', wired, [CUT, { alarm: 'powerRestored' }], true],
        ['returns with the voltage', wired, [CUT, { power: 12.6 }], true],
        ['returns with a SinoTrack’s status', wired, [CUT, { protocol: 'h02', status: 0xfffffbff }], true],
        [
            'stays lost with a SinoTrack’s status that a second alarm hides',
            wired,
            [CUT, { protocol: 'h02', status: 0xfff7fbfe }],
            false,
        ],
        ['is not lost when a spare phone stops charging', query, [CHARGING, DRAINING], true],
        ['stays lost on OsmAnd too', query, [CUT, { ignition: 'true' }], false],
    ];
    for (const [name, toMessage, reports, expected] of STORIES) {
        test(name, () => {
            let [adapterNotes, hasPower] = [{}];
            for (const attributes of reports) {
                const report = reportOf(toMessage(attributes), { ...NEW_VEHICLE, adapterNotes });
                [adapterNotes, hasPower] = [
                    { ...adapterNotes, ...report.adapterNotes },
                    report.state.externalPower ?? hasPower,
                ];
            }
            assert.equal(hasPower, expected);
        });
    }
});

test('an unknown battery is not an empty one', () => {
    const battery = (level) => reportOf(json({ timestamp: AT, battery: { level } })).state.batteryPct;
    assert.deepEqual([0.57, -1, null].map(battery), [57, undefined, undefined]);
});

test('whatever is sent makes a well-formed report', () => {
    const anyOf = (names, more) => {
        const fields = Object.fromEntries(names.split(' ').map((name) => [name, fc.jsonValue()]));
        return fc.record({ ...fields, ...more }, { requiredKeys: [] });
    };
    const attributes = fc.oneof(
        anyOf('ignition blocked charge power status alarm batteryLevel result event'),
        fc.jsonValue(),
    );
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
            assert.equal(readReply(read.attributes)?.ok, undefined);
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
