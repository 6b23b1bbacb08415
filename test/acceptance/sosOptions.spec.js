import { AppDriver } from '../support/AppDriver.js';
import { expect } from '../support/fixtures.js';
import { ringing } from '../support/phoneNotifications.js';
import { readPhoneStorage } from '../support/phoneStorage.js';
import { COROLLA, enterPin, IN_LAGOS, showCorolla, test } from '../support/sosFixtures.js';

test.use(IN_LAGOS);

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
    await app.look('sos-pin-only');
    await enterPin(app, '2580');
    await app.sees('Only your PIN can end an SOS.');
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
    await app.tap(/^Remove the duress PIN/);
    await app.look('duress-remove');
    await app.tap('Close');

    await app.tap('SOS');
    const first = new AppDriver(await sos.openLink());
    await app.sees('Text sent to 1 of 1 contact');
    await app.goOffline();
    await app.open('/');
    await app.tap('End SOS');
    await app.sees('Type your safety PIN');
    await app.seesNo('Use fingerprint or face');
    await enterPin(app, '7391');
    await app.sees('SOS ended');
    await expect.poll(() => sos.stored('sos', 'finished')).toMatchObject([{ status: 'ended' }]);
    expect(Object.entries((await readPhoneStorage(app.page)).values).join()).not.toMatch(
        /duress|threat|"(7391|2580)\b/i,
    );

    await app.open('/sos');
    await app.goOnline();
    await app.sees('Your contacts have been texted. The link stops working in 24 hours.');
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
    await app.tap(/^Contacts and SOS/);
    await app.tap(/^SOS options/);
    await showCorolla(app);
    await app.tap('SOS');
    const link = new AppDriver(await sos.openLink());
    await link.sees('Their vehicle: Corolla');
    await link.seesNo('Hilux');
    await corolla.change({ fix: { lat: 6.60185, lng: 3.35155, speedKmh: 40 } });
    await link.sees('6.60185, 3.35155', { timeout: 40000 });
    await link.look('link-car');

    await app.tap('Hide this screen. The SOS goes on');
    await app.sees('They cannot be changed during an SOS.');
    await app.look('sos-options-shut');
    await app.tap('Your SOS is on');

    await app.tap('End SOS');
    await enterPin(app, '2580');
    await expect.poll(sos.texts).toHaveLength(2);
    await link.page.reload();
    await link.sees('SOS ended');
    await link.seesNo('Corolla');
});

test('the widget starts a discreet SOS that records at once, and only tapping SOS shows it', async ({
    app,
    sos,
    addDevice,
}) => {
    const seesNoSign = () => app.seesNo(/SOS (active|is on|is unsent)|during an SOS|Not safe|Still active/);
    await sos.getReady();
    await app.tap(/^SOS options/);
    for (const name of ['Record audio', 'Take photos', 'Discreet mode']) {
        await expect(app.button(name, 'switch')).toBeInViewport();
        await app.tap(name, 'switch');
        await expect(app.button(name, 'switch')).toBeChecked();
    }
    await app.look('sos-options-chosen');
    await expect.poll(() => sos.stored('sos', 'options')).toMatchObject({ discreet: true });

    await app.open('/sos');
    await app.sees('No SOS is on');
    await app.open('/settings');
    await app.tap('Sign out');
    await sos.setPhone({ permission: 'approximate' });
    await sos.tapWidget();
    await app.sees('Sending SOS in');
    await app.sees('Add your first device');
    await seesNoSign();
    await app.look('sos-discreet');
    await expect.poll(sos.texts).toEqual([expect.stringMatching(/ about 6\.46,3\.40 /)]);

    await app.open('/contacts');
    await app.sees('Trusted contacts · 1 of 5');
    await seesNoSign();
    await app.tap(/^SOS options/);
    await app.sees('This is not available right now.');
    await app.tap('SOS');
    await app.sees('Text sent to 1 of 1 contact');
    await app.sees('Location is only approximate');
    for (const name of ['Record audio', 'Take photos']) {
        await expect(app.button(name, 'switch')).toBeInViewport({ ratio: 1 });
        await expect(app.button(name, 'switch')).toBeChecked();
    }
    await app.sees(/\d uploaded/);
    await app.look('sos-approximate');
    await app.tap('Hide this screen. The SOS goes on');
    await seesNoSign();

    await (await addDevice({ kind: 'gasDetector', name: 'Kitchen gas' })).change({ alarm: true });
    await app.button('Dismiss alert').waitFor();
    await expect.poll(() => ringing(app)).toEqual(['Gas alarm']);
    expect(await sos.sessions()).toMatchObject([{ status: 'active', discreet: true }]);
});
