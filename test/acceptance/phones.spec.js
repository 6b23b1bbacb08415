import { userPath } from '../../functions/shared/paths.js';
import { DAY_MS } from '../../functions/shared/time.js';
import { AppDriver } from '../support/AppDriver.js';
import { expect, workbench } from '../support/fixtures.js';
import { savePin } from '../support/lockSteps.js';
import { credentialsOf } from '../support/phoneCredentials.js';
import { readPhoneStorage } from '../support/phoneStorage.js';
import { sosIdentity } from '../support/sosClient.js';
import { enterPin, test as base } from '../support/sosFixtures.js';

const test = base.extend({
    async second({ browser }, give) {
        const page = await browser.newPage();
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack));
        await give(new AppDriver(page));
        await page.close();
        expect(errors).toEqual([]);
    },
});

test.use({ permissions: ['geolocation'], geolocation: { latitude: 6.4541, longitude: 3.3947, accuracy: 40 } });

const stored = async ({ page }) => JSON.stringify(await readPhoneStorage(page));

async function withContact(app, sos) {
    const owner = await credentialsOf(app);
    await owner.call('contacts.save', { id: 'contact-1', name: 'Ngozi', phone: sos.contact });
    return owner;
}

test('with only the SMS code, a second browser gets an SOS and nothing of the house', async ({
    app,
    second,
    phone,
    sos,
    addDevice,
}) => {
    const owner = await withContact(app, sos);
    await owner.call('account.setSafetyPin', { pin: '2580' });
    const lock = await addDevice({ kind: 'lock', name: 'Back door', pinLength: 6 });
    const car = await addDevice({ kind: 'tracker', name: 'Corolla' });
    const gas = await addDevice({ kind: 'gasDetector', name: 'Kitchen gas' });
    await car.change({ fix: { lat: 6.6018, lng: 3.3515, speedKmh: 0 } });
    await app.tap('Contacts');
    await owner.call('sos.setBeacon', { deviceId: car.id, shown: true });

    await second.signIn(phone);
    await second.sees('Enter your safety PIN to use this phone');
    await second.look('new-phone');
    await second.open(`/lock/${lock.id}`);
    await second.sees('PIN needed');
    await second.tap('Back');

    const thief = await credentialsOf(second);
    const logs = [`${lock.id}/passwords`, `${lock.id}/accessEvents`, `${car.id}/tracks`, `${car.id}/trips`, car.id];
    const lists = [
        'devices',
        'contacts',
        'activity',
        'incidents',
        'sosSessions',
        'phones',
        ...logs.map((log) => `devices/${log}`),
    ];
    for (const path of [userPath(owner.uid), ...lists.map((list) => userPath(owner.uid, list))]) {
        expect([await owner.readStatus(path), await thief.readStatus(path)], path).toEqual([200, 403]);
    }
    const guest = { deviceId: lock.id, name: 'Me', pin: '582047', validFrom: Date.now(), validTo: Date.now() + DAY_MS };
    await expect(thief.call('locks.createPin', guest)).rejects.toMatchObject({ reason: 'untrustedPhone' });
    expect((await lock.change({ keypad: guest.pin })).opened).toBe(false);

    await second.tap('SOS');
    await second.sees('Text sent to 1 of 1 contact');
    await second.seesNo('Ngozi');
    await second.look('new-phone-sos');
    expect(await (await sos.openLink('SOS')).content()).not.toContain('Corolla');
    await app.sees('Your SOS is on, from another phone');
    await app.seesNo('Contacts cannot be changed');
    for (const name of ['Settings', /^Phones/, 'Sign out the others']) await app.tap(name);
    await app.sees('An SOS is running on one of them');
    await app.look('phones-sign-out-sos');
    for (const name of ['Close', 'Back']) await app.tap(name);
    await second.tap('End SOS');
    await second.look('new-phone-end-sos');
    await second.tap('End without the PIN');
    await expect.poll(sos.texts).toContainEqual(expect.stringContaining('ended'));
    await second.tap('Done');
    for (const pin of ['1111', '2222', '3333']) await enterPin(second, pin);
    await second.sees('Too many wrong PINs.');
    await second.look('new-phone-locked');

    await gas.change({ alarm: true });
    await expect.poll(async () => (await workbench.smsTo(phone)).at(-1).body).toContain('Gas alarm');
    expect(await stored(second)).not.toMatch(new RegExp(`Back door|Corolla|Kitchen|Ngozi|${sos.contact.slice(1)}`));
    await app.tap('Dismiss alert');
    await gas.change({ alarm: false });

    expect((await workbench.pushTo(phone)).map(({ title }) => title)).toEqual([
        'A new phone signed in',
        'SOS from another of your phones',
        'Gas alarm',
    ]);
    for (const name of ['Home', /^Activity/, /^A new phone signed in/]) await app.tap(name);
    await app.sees('Your PIN has not been entered on it');
    for (const name of ['Back', 'Settings', /^Phones/]) await app.tap(name);
    await expect(app.text('Signed in:')).toHaveCount(2);
    await app.look('phones');
    await app.tap(/^Sign out (?!the others)/);
    await app.look('phones-sign-out');
    await enterPin(app, '2580');
    await app.sees('No other phone is signed in.');
    await app.look('phones-alone');
    await second.sees('Its alarms have stopped');
    await second.look('phone-signed-out');
    await expect(thief.sos('sos.confirmPin', { pin: '2580' })).rejects.toMatchObject({ reason: 'signedOut' });
});

test('the first device requires a PIN, which another phone gives once and then holds offline', async ({
    app,
    second,
    phone,
    sos,
    addDevice,
}) => {
    await second.signIn(phone);
    await withContact(app, sos);
    const { pairingCode } = await addDevice({ kind: 'tracker', ownerPhone: undefined });
    await app.tap('Add your first device');
    await app.tap(/^(GPS |Vehicle )?tracker$/i);
    await app.type('Pairing code', pairingCode);
    await app.type('Name', 'Corolla');
    await app.tap('Save');
    await app.sees('Last step');
    await enterPin(app, '1234');
    await app.sees('too easy to guess');
    await app.look('first-device-pin');
    await app.tap('Back');
    await app.sees('Choose your safety PIN to finish.');
    await second.tap(/Corolla/);

    await app.choosePin();
    await app.sees('Corolla was added');
    await second.sees('A safety PIN was set on another of your phones');
    await second.look('phone-lost-trust');
    await expect.poll(() => stored(second)).not.toMatch(/Corolla|Ngozi/);
    await second.tap('Back');
    await enterPin(second, '2580');
    await second.sees('Corolla');

    await second.goOffline();
    await second.page.reload();
    await second.sees('Corolla');
    await second.tap('SOS');
    await second.tap('End SOS');
    await enterPin(second, '2580');
    await second.sees('SOS ended');
});

test('a forgotten PIN is reset after the wait, unless the right one stops it', async ({ app, second, phone, sos }) => {
    await (await withContact(app, sos)).call('account.setSafetyPin', { pin: '2580' });
    await second.signIn(phone);
    await second.tap('Forgot your PIN?');
    await second.look('forgot-pin');
    await second.tap('Start the reset');
    await second.sees('Wait until');
    await second.look('forgot-pin-waiting');
    await expect.poll(sos.texts).toEqual([expect.stringContaining('reset the Maigadi safety PIN')]);

    await app.sees('Your safety PIN is being reset');
    await app.sees('A phone asked to reset your safety PIN');
    await app.look('home-pin-reset');
    await app.tap('Stop the reset');
    await app.look('stop-pin-reset');
    await enterPin(app, '2580');
    await app.seesNo('Your safety PIN is being reset');

    await second.tap('Start the reset');
    await second.sees('Wait until');
    await (await credentialsOf(second)).skipResetWait();
    await second.type('New safety PIN', '4826');
    await second.sees('Type it once more');
    await second.look('forgot-pin-ready');
    await second.type('New safety PIN', '4826');
    await second.sees('Add your first device');
});

test('during an SOS a door PIN takes the safety PIN, and nothing typed is lost', async ({ app, sos, addDevice }) => {
    const owner = await withContact(app, sos);
    await owner.call('account.setSafetyPin', { pin: '2580' });
    const lock = await addDevice({ kind: 'lock', name: 'Back door', pinLength: 6 });
    await owner.sos('sos.report', { ...sosIdentity(Date.now()), status: 'active' });

    await app.tap(/Back door/);
    await savePin(app, 'Bisi', '582047');
    await enterPin(app, '1111');
    await app.sees('Wrong PIN.');
    await app.look('pin-during-sos');
    await app.tap('Close');
    await app.sees('so nothing was changed');
    expect((await lock.change({ keypad: '582047' })).opened).toBe(false);

    await app.tap('Save');
    await enterPin(app, '2580');
    await expect.poll(async () => (await lock.change({ keypad: '582047' })).opened).toBe(true);
});
