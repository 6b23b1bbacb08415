import { AppDriver } from '../support/AppDriver.js';
import { expect, workbench } from '../support/fixtures.js';
import { readPhoneStorage } from '../support/phoneStorage.js';
import { enterPin, test } from '../support/sosFixtures.js';

test.use({
    permissions: ['geolocation', 'camera', 'microphone'],
    geolocation: { latitude: 6.4541, longitude: 3.3947, accuracy: 40 },
});

const COROLLA = { kind: 'tracker', name: 'Corolla', fix: { lat: 6.6018, lng: 3.3515, speedKmh: 0 } };

async function showCorolla(app) {
    await expect(app.button('Show Corolla to contacts', 'switch')).not.toBeChecked();
    await app.tap('Show Corolla to contacts', 'switch');
    await app.sees('Shown in an emergency');
}

async function chooseDuressPin(app, pin) {
    await app.sees('Choose four digits');
    await app.type('Duress PIN', pin);
    await app.sees('Type it once more');
    await app.type('Duress PIN', pin);
}

test('a duress PIN ends an SOS offline like any other, and only the contacts know', async ({ app, sos, addDevice }) => {
    await addDevice(COROLLA);
    await sos.getReady();
    await sos.setPhone({ lock: 'biometric' });
    await app.tap(/^SOS options/);
    await showCorolla(app);
    await app.tap('Fingerprint or face', 'switch');
    await enterPin(app, '2580');
    await app.sees('Off: only a PIN ends it');
    await app.look('sos-options');
    const screen = app.page.getByRole('main').last();
    const beforeSetting = await screen.textContent();

    await app.tap(/^Set a duress PIN/);
    await enterPin(app, '2580');
    await chooseDuressPin(app, '2580');
    await app.sees('Choose different digits from your safety PIN.');
    await app.look('duress-pin');
    await chooseDuressPin(app, '7391');
    await app.sees('Duress PIN saved');
    await expect(screen).toHaveText(beforeSetting);

    await app.tap('SOS');
    const first = new AppDriver(await sos.openLink());
    await app.sees('Text sent to 1 of 1 contact');
    await app.goOffline();
    await app.open('/');
    await app.tap('End SOS');
    await app.sees('Your four-digit safety PIN');
    await app.seesNo('Use fingerprint or face');
    await enterPin(app, '7391');
    await app.sees('SOS ended');
    await expect.poll(() => sos.stored('sos', 'finished')).toMatchObject([{ status: 'ended' }]);
    expect(Object.entries((await readPhoneStorage(app.page)).values).join()).not.toMatch(
        /duress|threat|"(7391|2580)\b/i,
    );

    await app.open('/sos');
    await app.goOnline();
    await app.sees('Your contacts are being texted. The link stops working in 24 hours.');
    const second = new AppDriver(await sos.openLink('ended under threat; do not call them'));
    await second.sees('Do not call or text them.');
    await second.sees('6.60180, 3.35150');
    await second.look('link-threat');
    await first.page.reload();
    await first.sees('SOS ended');
    await first.seesNo(/threat|Corolla/);
    expect(await sos.texts()).toHaveLength(2);
});

test('by consent, the link follows the car until the SOS ends', async ({ app, sos, addDevice }) => {
    const [corolla] = await Promise.all([addDevice(COROLLA), sos.getReady()]);
    await addDevice({ ...COROLLA, name: 'Hilux' });
    await app.tap('Settings');
    await app.tap(/^SOS options/);
    await showCorolla(app);
    await app.tap('SOS');
    const link = new AppDriver(await sos.openLink());
    await link.sees('Their vehicle: Corolla');
    await link.seesNo('Hilux');
    await corolla.change({ fix: { lat: 6.60185, lng: 3.35155, speedKmh: 40 } });
    await link.sees('6.60185, 3.35155', { timeout: 40000 });
    await link.look('link-car');

    await app.tap('End SOS');
    await enterPin(app, '2580');
    await expect.poll(sos.texts).toHaveLength(2);
    await link.page.reload();
    await link.sees('SOS ended');
    await link.seesNo('Corolla');
});

test('a check-in runs with the phone off: a reminder, then the contacts', async ({ app, sos, phone, addDevice }) => {
    await addDevice(COROLLA);
    await sos.getReady();
    await app.tap(/^Check-in/);
    await app.tap('2 hours', 'radio');
    await app.sees(/in (2 h|1 h 59 min)/);
    await app.look('check-in-new');
    await app.type('Check in by', 'soon');
    await app.type('Note (optional)', 'Bolt from Ikeja to Yaba, grey Camry KJA 482 XY');
    await showCorolla(app);
    await app.tap('Start check-in');
    await app.sees('Enter a time like 21:00.');
    await app.tap('30 min', 'radio');
    await app.tap('Start check-in');
    await app.tap('30 more minutes');
    await enterPin(app, '2580');
    await app.sees(/^Due \w+, in (1 h|5\d min)/);
    await app.look('check-in-waiting');

    await app.goOffline();
    await app.open('/');
    await app.button(/^Check in by/).waitFor();
    await app.look('check-in-banner');
    await app.tap(/^Check in by/);
    await app.sees('The timer is still running.');
    await sos.hurryCheckIn();
    await expect.poll(async () => (await workbench.smsTo(phone)).at(-1).body).toContain('Time to check in');
    expect(await sos.texts()).toEqual([]);
    await sos.hurryCheckIn();
    const link = new AppDriver(await sos.openLink('missed'));
    await link.sees('grey Camry KJA 482 XY');
    await link.sees('6.60180, 3.35150');
    await link.look('link-check-in');

    await app.goOnline();
    await app.sees('Text sent');
    await app.look('check-in-missed');
    await app.tap('Back');
    await app.tap(/^Protection: You have not checked in/);
    await app.look('protection-check-in');
    await app.tap(/^You missed your .* may think that you need help/);
    await app.tap('Check in now');
    await enterPin(app, '2580');
    await app.sees('Checked in');
    await expect.poll(sos.texts).toContainEqual(expect.stringContaining('was confirmed at'));
    expect(sos.reports).toEqual([]);
});

test('a drill sends a TEST with a working link, three times a day', async ({ app, sos }) => {
    await sos.getReady();
    await app.look('contacts-tools');
    for (const count of [1, 2, 3]) {
        await app.tap(/^Send a test/);
        await app.sees(count === 1 ? 'Not tested yet' : /^Text sent /);
        await app.tap('Send test');
        await app.sees('Now ask each of them if it came');
        if (count === 1) await app.look('drill-sent');
        await app.tap('Done');
    }
    await app.tap(/^Send a test/);
    await app.tap('Send test');
    await app.sees('You can send 3 tests a day.');
    await app.look('drill-limit');

    expect(await sos.texts()).toEqual(Array(3).fill(expect.stringMatching(/^TEST/)));
    const link = new AppDriver(await sos.openLink());
    await link.sees('This is only a test');
    await link.look('link-drill');
});
