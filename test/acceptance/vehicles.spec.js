import { URLS } from '../../dev/thisCopy.js';
import { DAY_MS, HOUR_MS, lagosDayStart } from '../../functions/shared/time.js';
import { drive, HOME, north } from '../support/drives.js';
import { expect, test, workbench } from '../support/fixtures.js';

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

    const choose = (text) =>
        card
            .getByLabel('Play a recorded drive')
            .setInputFiles({ name: 'drive.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
    await choose('at,lat\n2020-01-01T10:00:00Z,51.5');
    await expect(card.getByRole('status')).toContainText('no column named lng');
    await choose('at;lat;lng;speedKmh\n2020-01-01T10:00:00Z;51,5;-0,1;31\n2020-01-01T10:00:02Z;51,5;-0,1003;42');
    await app.sees('42 km/h');
    await expect(app.page.getByRole('img', { name: `${CAR}: 51.50000, -0.10030` })).toBeVisible();

    await app.tap('Back');
    await app.tap(/^Hilux.*Offline since/);
    await app.sees('The vehicle may have moved');
    await app.look('vehicle-silent');
});

test('trips from a dead zone are listed by Lagos day, drawn, and kept for offline', async ({ app, addDevice }) => {
    const tracker = await addDevice({ kind: 'tracker', name: CAR });
    const yesterday = lagosDayStart(Date.now()) - DAY_MS;
    const legs = (...headings) => headings.map((heading) => ({ kmh: 30, seconds: 240, heading }));
    const early = drive(yesterday + HOUR_MS / 4, legs(10, 80, 30), { everySec: 120 });
    const late = drive(yesterday + 18 * HOUR_MS, legs(170, 260), { everySec: 120, from: early.at(-1) });
    await tracker.change({ internet: false });
    for (const fix of [...early, ...late]) await tracker.change({ fix });
    await tracker.change({ internet: true, gps: false, externalPower: false });

    await app.tap(new RegExp(`^${CAR}.*Last seen`));
    await app.sees('Last known position');
    await app.sees('Tracker lost power');
    await app.sees('Yesterday · 10 km');
    await app.look('vehicle-trips');
    await app.tap(/^00:17 – 00:27\s*6 km · 10 min/);
    await expect(app.page.getByRole('img', { name: 'Start: 6.45410, 3.39470' })).toBeVisible();
    await app.sees('Top speed');
    await app.look('vehicle-route');
    await app.tap('Close');

    await app.tap('Geofences', 'tab');
    await app.goOffline();
    await app.tap('Trips', 'tab');
    await app.look('vehicle-offline');
    await app.tap(/^18:02 – 18:08/);
    await app.sees('A rough outline');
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
    await app.look('geofence-new');
    await app.tap('Save');
    await app.sees('Vehicle inside');
    expect(await alerts()).toEqual([]);

    await tracker.change({ fix: { ...north(800), speedKmh: 30 } });
    await app.sees('Vehicle outside', JUMP_BELIEVED);
    await tracker.change({ fix: { ...north(801), speedKmh: 0 } });
    await expect.poll(alerts).toEqual([expect.stringContaining(`${CAR} left ${FENCE}`)]);
    await app.look('geofences');

    await app.tap(/500 m · Enter and exit/);
    await app.page.getByRole('group', { name: 'Map of the geofence' }).click({ position: { x: 150, y: 60 } });
    await expect(app.page.getByRole('img', { name: /^Centre/ })).not.toHaveAccessibleName(/6\.45410/);
    await app.tap('Centre on the vehicle');
    await app.tap('Larger');
    await app.tap('Alert on enter', 'switch');
    await app.tap('Save');
    await app.tap(/750 m · Exit alerts\s*Vehicle inside/);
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
    await app.sees('The tracker has not answered the restore');
    await app.seesNo('Engine is cut');
    await app.look('engine-waiting');
    await app.tap('Back');
    await expect(app.button(CAR_CARD)).toContainText('Engine state unknown');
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
