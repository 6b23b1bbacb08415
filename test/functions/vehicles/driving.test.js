import assert from 'node:assert/strict';
import { test } from 'node:test';

import { replayDrive } from '../../../dev/drives/replayDrive.js';
import { drivingAlertsSchema, isNightTrip, NO_DRIVING_ALERTS } from '../../../functions/shared/driving.js';
import { lagosClock } from '../../../functions/shared/time.js';
import { drive } from '../../support/drives.js';

const lagos = (time) => Date.parse(`2027-01-08T${time}+01:00`);
const [TOWN, FAST, PARKED] = [
    { kmh: 40, seconds: 300 },
    { kmh: 128, seconds: 60 },
    { kmh: 0, seconds: 600 },
];

async function alertsOf(fixes, chosen, batch) {
    const { events } = await replayDrive(fixes, { drivingAlerts: { ...NO_DRIVING_ALERTS, ...chosen }, batch });
    return events.map(({ type, data }) => `${type} ${lagosClock(data.seenAt)}`);
}

test('speeding alerts once in each trip, however its fixes arrive', async () => {
    const fixes = drive(lagos('10:00'), [TOWN, FAST, TOWN, FAST, PARKED, TOWN, PARKED, FAST, PARKED]);
    const startArrivesLast = [...fixes.slice(20), ...fixes.slice(0, 20)];
    for (const [rows, batch] of [
        [fixes, 1],
        [fixes, 1000],
        [[...fixes, ...fixes], 50],
        [startArrivesLast, 10],
    ]) {
        assert.deepEqual(await alertsOf(rows, { onSpeed: true }, batch), ['speeding 10:05', 'speeding 10:37']);
    }
    assert.deepEqual(await alertsOf(fixes, { onSpeed: true, speedLimitKmh: 128 }), []);
    assert.deepEqual(await alertsOf(fixes, {}), []);
});

test('a single wild speed is not speeding', async () => {
    const fixes = drive(lagos('10:00'), [TOWN, PARKED]);
    for (const index of [0, 1, 15, 30, 31]) {
        assert.deepEqual(await alertsOf(fixes.with(index, { ...fixes[index], speedKmh: 180 }), { onSpeed: true }), []);
    }
});

test('use outside the chosen hours alerts once in each trip, from the moment that it is outside them', async () => {
    const tripAt = (time) => drive(lagos(time), [TOWN, TOWN, PARKED]);
    const day = ['05:55', '12:00', '20:55', '23:30'].flatMap(tripAt);
    assert.deepEqual(
        await alertsOf(day, { onHours: true }),
        ['05:55', '21:00', '23:30'].map((time) => `outsideHours ${time}`),
    );
    const nightShift = { onHours: true, from: '20:00', to: '06:00' };
    assert.deepEqual(await alertsOf(day, nightShift), ['outsideHours 06:00', 'outsideHours 12:00']);
});

test('a parked tracker’s stray fix at night is no use of the vehicle', async () => {
    const parked = drive(lagos('02:00'), [{ kmh: 0, seconds: 3000 }], { everySec: 600 });
    assert.deepEqual(
        await alertsOf(parked.with(2, { ...parked[2], lat: parked[2].lat + 0.02 }), { onHours: true }),
        [],
    );
});

test('a trip is at night if any of it lies between 22:00 and 05:00', () => {
    const isNight = ([from, to]) => isNightTrip({ startAt: lagos(from), endAt: lagos(to) });
    const trips = [
        ['04:50', '05:30'],
        ['05:00', '22:00'],
        ['21:30', '22:01'],
        ['23:30', '23:50'],
    ];
    assert.deepEqual(trips.map(isNight), [true, false, true, true]);
});

test('a limit and hours are read as people type them', () => {
    const parse = (fields) => drivingAlertsSchema.safeParse({ ...NO_DRIVING_ALERTS, ...fields });
    const typed = parse({ speedLimitKmh: ' 80 km/h', from: '6.30', to: '9 pm' }).data;
    assert.deepEqual(typed, { ...NO_DRIVING_ALERTS, speedLimitKmh: 80, from: '06:30', to: '21:00' });
    for (const wrong of [{ speedLimitKmh: '' }, { speedLimitKmh: '500' }, { from: 'dawn' }, { to: '6 am' }]) {
        assert.deepEqual(parse(wrong).error.issues[0].path, Object.keys(wrong));
    }
});
