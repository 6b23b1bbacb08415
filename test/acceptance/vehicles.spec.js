import { dayOfErrands, ERRANDS, SCHOOL_RUN_PLACES } from '../../dev/drives/schoolRun.js';
import { URLS } from '../../dev/thisCopy.js';
import { DAY_MS, lagosDayStart } from '../../functions/shared/time.js';
import { HOME, north } from '../support/drives.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { credentialsOf } from '../support/phoneCredentials.js';

const CAR = 'Ọkọ̀ Bàbá Olúwadámilọ́lá';
const CAR_CARD = new RegExp(`^${CAR}`);
const FENCE = 'Ilé-ìwé àwọn ọmọ ní Ìkẹjà';
const PARKED = { ...HOME, speedKmh: 0 };
const JUMP_BELIEVED = { timeout: 30000 };

test('the pin and speed follow the Lagos drive, then a recorded one from abroad', async ({
    app,
    addDevice,
    context,
}) => {
    const tracker = await addDevice({ kind: 'tracker', name: CAR, capabilities: [] });
    const unplugged = await addDevice({ kind: 'tracker', name: 'Hilux', fix: PARKED, heartbeatSec: 5 });
    await unplugged.change({ powered: false });
    await app.tap(CAR_CARD);
    await app.sees('No position yet');
    await app.sees('No trips yet');
    await expect(app.page.getByRole('tablist', { name: 'Vehicle' }).getByRole('tab')).toHaveText([
        'Trips',
        'Geofences',
    ]);
    await app.look('vehicle-empty');
    await app.tap('Geofences', 'tab');
    await app.tap('New geofence');
    await app.tap('Save');
    await expect(app.page.getByRole('alert').filter({ hasText: 'place the centre' })).toBeVisible();
    await app.look('geofence-unplaced');
    await app.tap('Close');
    await app.tap('Trips', 'tab');

    const bench = await context.newPage();
    await bench.route(`${URLS.app}/**`, (route) => route.abort());
    await bench.goto(URLS.workbench);
    const card = bench.getByRole('article').filter({ hasText: tracker.pairingCode });
    await card.getByRole('button', { name: 'Play Lagos drive' }).click();
    await app.sees(/^Moving/);
    await app.sees('In progress', JUMP_BELIEVED);
    await app.look('vehicle');
    await app.page
        .getByRole('group', { name: `Map of ${CAR}` })
        .getByRole('button', { name: 'Fullscreen map' })
        .click();
    await expect(app.page.getByRole('dialog').getByRole('button', { name: 'SOS' })).toBeInViewport();
    await app.look('vehicle-fullscreen');
    await app.tap('Exit fullscreen');

    const choose = (text) =>
        card
            .getByLabel('Play a recorded drive')
            .setInputFiles({ name: 'drive.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await choose('at,lat\n2020-01-01T10:00:00Z,51.5');
    await expect(card.getByRole('status')).toContainText('no column named lng');
    await choose('at;lat;lng;speedKmh\n2020-01-01T10:00:00Z;51,5;-0,1;31\n2020-01-01T10:00:02Z;51,5;-0,1003;42');
    await app.sees('42 km/h');
    await expect(app.page.getByRole('img', { name: `${CAR}: 51.50000, -0.10030` }).first()).toBeVisible();

    await app.tap('Back');
    await app.tap(/^Hilux.*Offline since/);
    await app.sees('The vehicle may have moved');
    await app.look('vehicle-silent');
});

test('a week reads as days of named trips and stops, which are kept for offline', async ({ app }) => {
    const owner = await credentialsOf(app);
    const tracker = await owner.addDevice({ kind: 'tracker', name: 'Corolla' });
    const { toSchool, backFromSchool, dashToMarket, backFromMarket, nightOut } = ERRANDS;
    const dayOf = (daysAgo, ...errands) =>
        dayOfErrands(lagosDayStart(Date.now()) - daysAgo * DAY_MS, [toSchool, ...errands]);
    const schoolDays = [20, 6, 3, 2].flatMap((daysAgo) => dayOf(daysAgo, backFromSchool));
    const positions = [
        ...schoolDays,
        ...dayOf(5, dashToMarket, backFromMarket),
        ...dayOf(1, dashToMarket, backFromMarket, nightOut),
    ];
    await tracker.sync({ positions });
    for (const place of SCHOOL_RUN_PLACES) {
        const fence = { ...place, id: `fence-${place.name}`, onEnter: false, onExit: true };
        await owner.call('vehicles.saveGeofence', { deviceId: tracker.id, ...fence });
    }

    await app.tap(/^Corolla.*Parked at Home since 23:4\d yesterday/);
    await expect(app.button(/: 4 trips · 30\.\d km/, 'radio')).toBeChecked();
    await app.look('vehicle-parked');
    await app.look('vehicle-week', app.button('Yesterday', 'heading'));
    await expect(app.button(/\d\d:\d\d – \d\d:\d\d/)).toHaveText([
        /^Home to School07:10/,
        /^School to Stop 107:45.*Top speed 128 km\/h/,
        /^Stop 1 to Home10:40/,
        /^Round trip from Home23:30.*Night driving/,
    ]);
    await app.look('vehicle-day', app.text(/Parked for 2 h 4\d min/));

    await app.tap('Save as a place');
    await app.tap('Name this place');
    await app.type('Name', 'Market');
    await app.tap('Save');
    await app.tap(/^School to Market/);
    await expect(app.page.getByRole('img', { name: /^Fastest point/ })).toBeVisible();
    await app.look('vehicle-route');
    await app.tap('Close');

    await app.tap(/^Driving alerts/);
    await app.tap('Alert me when it is speeding', 'switch');
    await app.type('Speed limit in km/h', '80');
    await app.tap('Alert me when it is driven outside allowed hours', 'switch');
    await app.type('Allowed until', '9:30 pm');
    await app.look('driving-alerts');
    await app.tap('Save');
    await app.sees('You are told of speeds over 80 km/h and use outside 06:00 to 21:30.');
    await app.look('vehicle-day-end', app.text('Outside allowed hours'));

    await app.tap('Earlier trips');
    await app.sees('School to Home');
    await expect(app.button('Earlier trips')).toHaveCount(0);
    await app.tap('Geofences', 'tab');
    await app.goOffline();
    await app.tap('Trips', 'tab');
    await app.sees('Parked at Home since');
    await app.tap(/^School to Market/);
    await app.sees('This is a rough outline');
    await app.look('vehicle-route-offline');
});

test('10. Geofence exit', async ({ app, addDevice, phone }) => {
    const tracker = await addDevice({ kind: 'tracker', name: CAR, fix: PARKED });
    const alerts = async () => (await workbench.pushTo(phone)).map(({ body }) => body);
    await app.tap(CAR_CARD);
    await app.tap('Geofences', 'tab');
    await app.tap('New geofence');
    await app.type('Name', FENCE);
    await app.type('Radius in metres', '50');
    await app.tap('Save');
    await app.sees('Enter a radius from 100 m to 50 km');
    await app.type('Radius in metres', '500');
    await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
    await app.look('geofence-new');
    await app.tap('Save');
    await app.sees('The vehicle is inside');
    expect(await alerts()).toEqual([]);

    await tracker.change({ fix: { ...north(800), speedKmh: 30 } });
    await app.sees('The vehicle is outside', JUMP_BELIEVED);
    await tracker.change({ fix: { ...north(801), speedKmh: 0 } });
    await expect.poll(alerts).toEqual([expect.stringContaining(`${CAR} left ${FENCE}`)]);
    await app.look('geofences');

    await app.tap(/500 m · Alerts when it enters or exits/);
    await app.page.getByRole('group', { name: 'Map of the geofence' }).click({ position: { x: 150, y: 60 } });
    await expect(app.page.getByRole('img', { name: /^Centre/ })).not.toHaveAccessibleName(/6\.45410/);
    await app.tap('Centre on the vehicle');
    await app.tap('Larger');
    await app.tap('Alert me when it enters', 'switch');
    await app.tap('Save');
    await app.tap(/750 m · Alerts when it exits\s*The vehicle is inside/);
    await app.tap('Delete geofence');
    await app.look('geofence-delete');
    await app.tap('Delete');
    await app.sees('No geofences yet');
    await app.look('geofences-empty');
    expect(await alerts()).toHaveLength(1);
});

test('11. Engine cut at speed', async ({ app, addDevice }) => {
    const tracker = await addDevice({ kind: 'tracker', name: CAR });
    await app.tap(CAR_CARD);
    await app.tap('Controls', 'tab');
    await app.sees('Engine can run');
    await expect(app.button('Restore engine')).toHaveCount(0);
    await tracker.change({ fix: { ...HOME, speedKmh: 40 } });
    await app.tap('Cut engine');
    await app.sees('people aboard');
    await app.tap('Cut engine');
    await app.sees('moving at 40 km/h. Cutting the engine above 20 km/h could cause a crash');
    expect((await tracker.facts()).Engine).toBe('not cut');
    await app.look('engine-refused');

    await tracker.change({ fix: PARKED });
    await app.tap('Cut engine');
    await app.sees('Engine is cut');
    expect((await tracker.facts()).Engine).toBe('cut');
    await app.look('engine-cut');

    await app.tap('Device settings');
    await app.tap('Remove device');
    await app.sees('The engine may still be cut');
    await app.look('remove-tracker');
    await app.tap('Keep it');
    await app.tap('Back');

    await tracker.change({ ackDelaySec: null });
    await app.tap('Restore engine');
    await app.sees('Whoever has the key');
    await app.look('engine-restore');
    await app.tap('Restore engine');
    await app.sees('The tracker has not confirmed the restore');
    await app.seesNo('Engine is cut');
    await app.look('engine-waiting');
    await app.tap('Back');
    await expect(app.button(CAR_CARD)).toContainText('Engine may be cut');
    await app.look('home-engine-unknown');
    await app.tap(CAR_CARD);
    await app.tap('Controls', 'tab');

    await tracker.change({ ackDelaySec: 0 });
    await app.sees('Engine can run');

    await tracker.change({ ackDelaySec: null, fix: PARKED });
    await app.tap('Cut engine');
    await app.sees('people aboard');
    await app.tap('Cut engine');
    await app.sees('Waiting for the tracker');
    await tracker.change({ fix: { ...HOME, speedKmh: 40 } });
    await app.sees('The vehicle passed 20 km/h before the tracker answered');
    await app.look('engine-unconfirmed');
});
