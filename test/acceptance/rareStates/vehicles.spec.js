import { URLS } from '../../../dev/thisCopy.js';
import { DAY_MS, HOUR_MS, lagosDayStart } from '../../../functions/shared/time.js';
import { drive, fenceAt, HOME } from '../../support/drives.js';
import { changeField } from '../../support/emulatorData.js';
import { expect, test } from '../../support/fixtures.js';
import { holdPosts } from '../../support/holdPosts.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

const CAR = 'Ọkọ̀ Bàbá Olúwadámilọ́lá';
const FENCE = 'Ilé-ìwé àwọn ọmọ ní Ìkẹjà';
const COMMAND_LAPSED = { timeout: 60_000 };

// What the server stores when Traccar queues a cut, which the workbench's Traccar never does.
const QUEUED_BY_TRACCAR = {
    'vehicle.engine.command.reason': { stringValue: 'queued' },
    'traccar.host': { stringValue: 'gps.example' },
    capabilities: { arrayValue: {} },
};

/** A tracker that has one geofence, and says only what the flow has it say. */
async function addBareTracker(app, positions = []) {
    const owner = await credentialsOf(app);
    const tracker = await owner.addDevice({ kind: 'tracker', name: CAR, capabilities: ['engineControl'] });
    await tracker.sync({ positions });
    await owner.call('vehicles.saveGeofence', fenceAt(HOME, { deviceId: tracker.id, id: 'school-fence', name: FENCE }));
    await expect(app.button(new RegExp(`^${CAR}`))).toBeVisible();
    return { ...tracker, open: () => app.tap(new RegExp(`^${CAR}`)) };
}

/** Trips that all start from the same place and end far from it, from a tracker that reports every five minutes. */
function pastTrips(count) {
    const legs = [10, 80].map((heading) => ({ kmh: 90, seconds: 600, heading }));
    const dayStart = lagosDayStart(Date.now()) - 5 * DAY_MS;
    return Array.from({ length: count }, (_, index) =>
        drive(dayStart + (8 + 3 * index) * HOUR_MS, legs, { everySec: 300 }),
    ).flat();
}

test('trips that are slow to load, approximate and with a gap, from a tracker with faults', async ({ app }) => {
    const tracker = await addBareTracker(app, pastTrips(2));
    const release = await holdPosts(app.page, `${URLS.firestore}/**`);
    await tracker.open();
    await app.sees('Loading trips');
    await app.look('trips-loading');
    release();
    await app.sees('Approximate');
    await app.look('trips-gap', app.text('its tracker recorded no trip'));

    await tracker.sync({ positions: [{ ...HOME, at: 'noon' }], state: { externalPower: false } });
    await app.sees('The tracker’s times cannot be read');
    await app.look('vehicle-faults', app.text('Tracker lost power').first());

    await app.tap('Geofences', 'tab');
    await app.tap(new RegExp(`${FENCE}.*Last seen outside`));
    await app.sees('Edit geofence');
    await app.look('geofence-edit');
});

test('a phone with no maps key', async ({ app }) => {
    await app.page.evaluate(() => localStorage.setItem('dev:phone', JSON.stringify({ drawsMaps: false })));
    await app.page.reload();
    await (await addBareTracker(app, pastTrips(1))).open();
    await app.sees('cannot show a map');
    await app.look('vehicle-no-map');
    await app.tap(/\d\d:\d\d – /);
    await app.sees('Duration');
    await app.look('vehicle-route-no-map');
    await app.tap('Close');
    await app.tap('Geofences', 'tab');
    await app.tap(new RegExp(FENCE));
    await app.sees('Without a map, the centre can only be where the vehicle is.');
    await app.look('geofence-no-map');
});

async function openControls(app) {
    const tracker = await addBareTracker(app, [{ ...HOME, speedKmh: 0, at: Date.now() - HOUR_MS }]);
    await tracker.open();
    await app.tap('Controls', 'tab');
    await app.tap('Cut engine');
    await app.sees('people aboard');
    return tracker;
}

test('a cut with no report of the speed', async ({ app }) => {
    await openControls(app);
    await app.look('engine-confirm');
    await app.tap('Cut engine');
    await app.sees('Checking the speed');
    await app.look('engine-checking', app.text('A cut was requested'));
    await app.sees('The tracker did not report its speed', COMMAND_LAPSED);
    await app.look('engine-no-report', app.text('A cut was requested'));
});

test('a cut that the tracker declines, one that it never answers, and one that Traccar queues', async ({ app }) => {
    const tracker = await openControls(app);
    const reportParked = () => tracker.sync({ positions: [{ ...HOME, speedKmh: 0, at: Date.now() }] });
    await app.tap('Cut engine');
    await app.sees('Checking the speed');
    const { desired } = await reportParked();
    await tracker.sync({ acks: desired.map(({ item, rev }) => ({ item, rev, ok: item !== 'engine' })) });
    await app.sees('The tracker would not do it.');

    await app.tap('Cut engine');
    await app.sees('people aboard');
    await reportParked();
    await app.tap('Cut engine');
    await app.sees('The tracker did not answer in 30 seconds.', COMMAND_LAPSED);
    await app.look('engine-no-answer', app.button('Retry'));

    for (const [field, value] of Object.entries(QUEUED_BY_TRACCAR)) {
        const nest = (inner, name) => ({ mapValue: { fields: { [name]: inner } } });
        await changeField(tracker.path, field, field.split('.').reduceRight(nest, value).mapValue.fields);
    }
    await app.sees('The tracking website kept the cut for later');
    await expect(app.button('Cut engine')).toHaveCount(0);
    await app.look('engine-queued', app.text('A cut was requested'));
});
