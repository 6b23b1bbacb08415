import { URLS } from '../../dev/thisCopy.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { newNumber } from '../support/numbers.js';
import { givePinBeforehand } from '../support/phoneCredentials.js';

const UNBOXED = { ownerPhone: undefined };
const SHOP_DOOR = 'Ilẹ̀kùn ṣọ́ọ̀bù Ìyá Olúwaṣeun';
const SHOP_GAS = 'Gáàsì ilé ìdáná Ìyá Olúwaṣeun';

const setRadios = (phone, condition) => workbench.post('radios/condition', { phone, condition });

async function fill(app, fields) {
    for (const [label, text] of Object.entries(fields)) await app.type(label, text);
}

/** Holds the label that the workbench prints for a device in front of the phone's camera. */
const holdUpLabel = (app, { id }) =>
    app.page.evaluate(
        (labelInView) => globalThis.postMessage({ labelInView }),
        `${URLS.workbench}/api/devices/${id}/label.svg`,
    );

test.beforeEach(givePinBeforehand);

test('two devices are added from their labels, and the Wi-Fi password is typed once', async ({ app, addDevice }) => {
    const detector = await addDevice({ kind: 'gasDetector', ...UNBOXED });
    const lock = await addDevice({ kind: 'lock', ...UNBOXED });
    await holdUpLabel(app, detector);
    await app.tap('Add your first device');
    await app.tap('Smoke detector');
    await app.tap('Choose a network');
    await app.sees('Scan or type the whole pairing code first.');
    await app.tap('Scan the label');
    await app.sees('This is a gas detector');
    await expect(app.field('Pairing code')).toHaveValue(detector.pairingCode);
    await app.look('pairing-scanned');
    await app.tap('Choose a network');
    await expect(app.button(/signal/)).toHaveText([/Okafor Home/, /Shop MiFi/, /No Data/]);
    await app.look('pairing-networks');
    await app.tap(/^Okafor Home/);
    await fill(app, { 'Wi-Fi password': 'jollof rice 24', Name: 'Cooker' });

    // The device gets the first network, but the phone is kept from hearing so until the try is cancelled.
    await app.page.route('**/api/radios/session', (route) =>
        route.request().postData()?.includes('jollof') ? route.fetch() : route.fallback(),
    );
    await app.doubleTap('Save');
    await expect.poll(detector.facts).toMatchObject({ 'Wi-Fi': 'Okafor Home' });
    await app.tap('Cancel');
    await fill(app, { 'Network name': 'Shop MiFi ', 'Wi-Fi password': ' spaces count ' });
    await app.tap('Save');
    await app.sees('Cooker was added', { timeout: 40_000 });
    expect((await detector.facts())['Wi-Fi']).toBe('Shop MiFi ');

    await holdUpLabel(app, lock);
    await app.tap('Add another device');
    await app.tap('Scan the label');
    await app.type('Name', 'Shop door');
    await app.look('pairing-remembered');
    await app.tap('Save');
    await app.sees('Shop door was added');
    expect((await lock.facts())['Wi-Fi']).toBe('Shop MiFi ');
});

test('a second-hand detector is added once it is reset, and keeps one card', async ({ app, addDevice }) => {
    const detector = await addDevice({ kind: 'gasDetector', ownerPhone: newNumber() });
    const code = { 'Pairing code': detector.pairingCode };
    await detector.change({ setUp: true });
    await app.tap('Add your first device');
    await app.tap('Smoke detector');
    await fill(app, { ...code, 'Network name': 'Okafor Home', 'Wi-Fi password': 'jollof rice 24', Name: 'Bedroom' });
    await app.tap('Save');
    await app.sees('Already owned');
    await detector.change({ factoryReset: true });
    await app.tap('Retry');
    await app.sees('You chose a smoke detector, but this code belongs to a gas detector.');
    await app.look('pairing-wrong-kind');
    await app.type('Name', 'Cooker');
    await app.tap('Add it as a gas detector');
    await app.sees('It is online and reporting.');

    await detector.change({ factoryReset: true });
    await app.tap('Add another device');
    await app.tap('Gas detector');
    await fill(app, { ...code, Name: 'Cooker' });
    await app.tap('Save');
    await app.sees('Cooker was added again');
    await app.look('pairing-restored');
    await app.tap('Done');
    await app.sees(/^Normal$/);
    await expect(app.button(/^Cooker/)).toHaveCount(1);
});

test('a lock is found on the radar, and each slip on the way has its own words', async ({ app, addDevice, phone }) => {
    const neighbours = await addDevice({ kind: 'lock', rssi: -42, ...UNBOXED });
    const lock = await addDevice({ kind: 'lock', rssi: -70, ...UNBOXED });
    const [theirs, ours] = await Promise.all(
        [neighbours, lock].map(async (one) => (await one.facts())['In set-up as']),
    );
    const sent = [];
    app.page.on('request', (request) => request.url().startsWith(URLS.workbench) || sent.push(request.postData()));

    await setRadios(phone, 'bluetoothDenied');
    await app.tap('Add your first device');
    await app.look('add-device');
    await app.tap('Lock');
    await app.sees('Bluetooth is not allowed');
    await expect(app.button('Open settings')).toBeVisible();
    await app.look('pairing-denied');
    const retryWith = (condition) => setRadios(phone, condition).then(() => app.tap('Retry'));
    await retryWith('bluetoothOff');
    await app.sees('Bluetooth is off');
    await retryWith('outOfRange');
    await app.look('radar-empty');
    await app.sees('Nothing found', { timeout: 40_000 });
    await retryWith('working');
    await expect(app.text(new RegExp(`${theirs}|${ours}`))).toHaveText([theirs, ours]);
    await app.look('radar');

    await app.tap(new RegExp(theirs));
    await fill(app, {
        'Network name': 'Shop MiFi',
        'Wi-Fi password': 'spaces count',
        'Pairing code': ` ${lock.pairingCode.toLowerCase().replaceAll('-', ' ')}`,
        Name: SHOP_DOOR,
        Place: 'Balogun',
    });
    await app.look('pairing-form');
    await app.tap('Save');
    await app.sees('Wrong pairing code');
    await app.tap('Back');
    await app.sees('Stay beside');
    await app.tap('Back');
    await app.tap(new RegExp(ours));
    await app.tap('Save');
    await app.sees('No 2.4 GHz network has that name');
    await app.type('Network name', 'Shop MiFi ');
    await app.tap('Retry');
    await app.sees('Wrong Wi-Fi password');
    await app.look('pairing-failed');
    await app.type('Wi-Fi password', ' spaces count ');
    await app.tap('Retry');
    await app.sees(`${SHOP_DOOR} was added`);
    await app.sees('It is online and reporting.');
    await app.sees('6 fingerprints, cards and PINs already open this lock');
    await app.look('pairing-done');
    await app.tap('Done');

    await expect(app.button(new RegExp(`^${SHOP_DOOR}`))).toHaveCount(1);
    await app.sees(/^Locked$/);
    expect(sent.join()).toContain('Balogun');
    expect(sent.join() + (await app.page.evaluate(() => JSON.stringify(localStorage)))).not.toMatch(
        /spaces.{1,3}count/,
    );
});

test('a detector joins through its hotspot, and can be renamed, moved and removed', async ({
    app,
    addDevice,
    phone,
}) => {
    const detector = await addDevice({ kind: 'gasDetector', ...UNBOXED });
    const code = { 'Pairing code': detector.pairingCode };
    await setRadios(phone, 'localNetworkDenied');
    await app.tap('Add your first device');
    await app.tap('Gas detector');
    await fill(app, { 'Network name': 'No Data', 'Wi-Fi password': 'recharge me', ...code, Name: 'Cooker' });
    await app.tap('Save');
    await app.sees('Local network access is not allowed');
    await app.look('pairing-network-denied');
    await app.tap('Open settings');
    await setRadios(phone, 'working');
    await app.tap('Retry');
    await app.sees('Waiting for it to reach Maigadi');
    await app.look('pairing-progress');
    await app.sees('That network has no internet', { timeout: 60_000 });
    await app.tap('Edit details');
    await fill(app, { 'Network name': 'Okafor Home', 'Wi-Fi password': 'jollof rice 24' });
    await app.tap('Save');
    await app.tap('Done');

    await app.tap(/^Cooker/);
    await app.sees(/^Normal$/);
    await app.tap('Device settings');
    await app.tap(/^Name/);
    await fill(app, { Name: SHOP_GAS, Place: 'Store room' });
    await app.look('device-details');
    await app.tap('Save');
    await expect(app.button(/^Place/)).toContainText('Store room');
    await app.look('device-settings');

    await app.tap(/^Wi-Fi network/);
    await fill(app, { 'Network name': 'Shop MiFi ', 'Wi-Fi password': ' spaces count ', ...code });
    await app.look('change-wifi');
    await app.tap('Back');
    await app.sees('Leave without changing its Wi-Fi?');
    await app.look('pairing-leave');
    await app.tap('Stay');
    await detector.change({ setUp: true });
    await app.tap('Save');
    await app.sees(`${SHOP_GAS} is on the new network`);
    expect((await detector.facts())['Wi-Fi']).toBe('Shop MiFi ');
    await app.tap('Done');

    await app.tap('Remove device');
    await app.tap('Remove');
    await app.sees('Add your first device');
});

test('a tracker needs only its code, which must be right and nobody else’s', async ({ app, addDevice }) => {
    const owned = await addDevice({ kind: 'tracker', ownerPhone: newNumber() });
    const tracker = await addDevice({ kind: 'tracker', ...UNBOXED });
    await app.tap('Add your first device');
    await app.tap('Tracker');
    await fill(app, { 'Pairing code': 'AAAA-BBBB-CCCC', Name: 'Hilux' });
    await expect(app.field('Network name')).toHaveCount(0);
    await app.look('pairing-tracker');
    await app.tap('Back');
    await app.sees('What are you adding?');
    await app.tap('Back');
    await app.sees('Leave without adding it?');
    await app.tap('Stay');
    await app.tap('Tracker');
    await app.tap('Save');
    await app.sees('No device is waiting with that code.');
    await app.type('Pairing code', owned.pairingCode);
    await app.tap('Retry');
    await app.sees('Already owned');
    await app.look('pairing-owned');
    await app.tap('Edit details');
    await app.type('Pairing code', tracker.pairingCode);
    await app.tap('Save');
    await app.tap('Done');
    await expect(app.button(/^Hilux/)).toHaveCount(1);

    await app.tap('Add device');
    await app.tap('Dash cam');
    await app.type('Name', 'Unfinished');
    await app.tap('Back');
    await app.sees('What are you adding?');
    await app.tap('Back');
    await app.tap('Leave');
    await app.sees('Hilux');
});
