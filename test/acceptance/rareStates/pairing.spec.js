import { signInOwner } from '../../../bench/support/owner.js';
import { URLS } from '../../../dev/thisCopy.js';
import { expect, test, workbench } from '../../support/fixtures.js';
import { holdPosts } from '../../support/holdPosts.js';
import { announceDevice } from '../../support/ownerClient.js';
import { givePinBeforehand } from '../../support/phoneCredentials.js';

const NAME = 'Gáàsì ilé ìdáná Ìyá Olúwaṣeun';
const CAR = 'Ọkọ̀ Bàbá Olúwadámilọ́lá';

const RADAR_FAILURES = {
    bluetoothOff: 'Bluetooth is off',
    locationOff: 'Location is off',
    noBluetooth: 'This phone cannot set up a lock',
    nothingFound: 'Nothing found',
};

const JOIN_FAILURES = {
    joinFailed: 'The device did not join the network',
    noSuchNetwork: 'No 2.4 GHz network has that name',
};

/** Has the stand-in radio give `failure` for each request that `fails`. */
const failRadio = ({ page }, failure, fails = () => true) =>
    page.route('**/api/radios/*', (route) =>
        route.fulfill({ json: fails(route.request().postDataJSON()) ? { failure } : {} }),
    );

async function save(app, fields) {
    for (const [label, text] of Object.entries(fields)) await app.type(label, text);
    await app.tap('Save');
}

test.beforeEach(givePinBeforehand);

test('each reason why the radar finds no lock', async ({ app }) => {
    await app.tap('Add your first device');
    for (const [failure, words] of Object.entries(RADAR_FAILURES)) {
        await failRadio(app, failure);
        await app.tap('Lock');
        await app.sees(words);
        if (failure === 'nothingFound') await app.look('radar-nothing-found');
        await app.tap('Back');
    }
});

test('a form with nothing in it, and each reason why a device stays off the internet', async ({ app }) => {
    await app.tap('Add your first device');
    await app.tap('Gas detector');
    await app.tap('Save');
    await expect(app.field('Pairing code')).toHaveAttribute('aria-invalid', 'true');
    await app.look('pairing-invalid');

    const details = { 'Network name': 'Ilé Adébáyọ̀', 'Pairing code': 'AAAA-BBBB-CCCC', Name: NAME };
    for (const [failure, words] of Object.entries(JOIN_FAILURES)) {
        await failRadio(app, failure, ({ network }) => network);
        await save(app, details);
        await app.sees(words);
        if (failure === 'noSuchNetwork') await app.look('pairing-no-network');
        await app.tap('Edit details');
    }
    await failRadio(app, null);
    await app.tap('Save');
    await app.sees('That network has no internet', { timeout: 60_000 });
    await app.look('pairing-no-internet');
});

test('a tracker that is slow to register, has yet to report and has no Wi-Fi', async ({ app }) => {
    const { pairingCode } = await announceDevice(URLS.functions, { kind: 'tracker' });
    await app.tap('Add your first device');
    await app.tap('Tracker');
    const release = await holdPosts(app.page, '**/owner');
    await save(app, { 'Pairing code': pairingCode, Name: CAR });
    await app.sees('Waiting for it to reach Maigadi');
    await app.look('pairing-tracker-progress');
    // The held call may have timed out by now, so start again from the form.
    await app.tap('Back');
    release();
    await app.tap('Save');
    await app.sees('It has not reported yet.');
    await app.look('pairing-done-unheard');

    await app.tap('Done');
    await app.tap(new RegExp(`^${CAR}`));
    await app.tap('Device settings');
    await app.tap('Remove device');
    await app.sees('You can add it again with the code on its label.');
    await app.look('remove-device');
    const id = app.page.url().split('/').at(-1);
    for (const [screen, words] of Object.entries({ lock: 'No position yet', 'change-wifi': 'Remove device' })) {
        await app.open(`/${screen}/${id}`);
        await app.sees(words);
    }
});

test('the scanner, a label on the workbench, and a detector that another account has taken', async ({
    app,
    addDevice,
    context,
}) => {
    const detector = await addDevice({ kind: 'gasDetector', name: NAME });
    await app.tap('Add device');
    await app.look('add-device-scan');
    await app.tap('Scan the label');
    await app.sees('The camera is not allowed');
    await app.look('scanner-denied');

    // Without its decoder the scanner stays open, so that it can be pictured.
    await app.page.route('**/qr-reader/*', () => {});
    const labelInView = `${URLS.workbench}/api/devices/${detector.id}/label.svg`;
    await app.page.evaluate((message) => globalThis.postMessage(message), { labelInView });
    await app.tap('Try again');
    await app.sees('Point the camera');
    await app.look('scanner');
    for (const name of ['Type the code instead', 'Back']) await app.tap(name);

    await detector.change({ factoryReset: true });
    const bench = await context.newPage();
    await bench.setViewportSize({ width: 1440, height: 900 });
    await bench.goto(URLS.workbench);
    const card = bench.locator(`[id="${detector.id}"]`);
    await card.getByRole('button', { name: 'Hold label up to the phone' }).click();
    await card.screenshot({ path: '.cache/screens/workbench-label.png' });
    await bench.close();

    const pairingCode = detector.pairingCode.replaceAll('-', '');
    const network = { ssid: 'Okafor Home', password: 'jollof rice 24' };
    await workbench.post('radios/session', { transport: 'softap', name: 'Maigadi-Detector', pairingCode, network });
    await detector.change({});
    const buyer = await signInOwner();
    await buyer.call('devices.claim', { pairingCode, name: 'Mine now' });
    await buyer.close();
    await app.sees('Now on another account');
    await app.look('home-claimed-elsewhere');
    await app.tap(new RegExp(`^${NAME}`));
    await app.look('detector-claimed-elsewhere');
});
