import { DEMO } from '../../dev/demo/account.js';
import { LAGOS_HOME } from '../../dev/drives/lagosDrive.js';
import { AppDriver } from '../support/AppDriver.js';
import { expect, test } from '../support/fixtures.js';
import { newNumber } from '../support/numbers.js';
import { credentialsOf } from '../support/phoneCredentials.js';
import { untilSaved } from '../support/phoneStorage.js';
import { IN_LAGOS } from '../support/sosFixtures.js';

test('Home groups its cards, and paints them from the cache on an offline start', async ({ app, addDevice }) => {
    for (const name of ['Settings', /^Add your name/]) await app.tap(name);
    await app.type('Your name', 'Olúwafúnmiláyọ̀ Adébáyọ̀');
    await app.tap('Save');
    await app.tap('Home');
    await addDevice({ kind: 'tracker', name: 'Ọkọ̀ Bàbá Olúwadámilọ́lá', fix: LAGOS_HOME });
    await addDevice({ kind: 'dashCam', name: 'Corolla dash cam' });
    await addDevice({ kind: 'camera', name: 'Ẹnu ọ̀nà Ọláṣùbọ̀mí', place: 'Front gate' });
    await addDevice({ kind: 'camera', name: 'Àgbàlá', place: 'Yard' });
    await addDevice({ kind: 'videoLock', name: 'Ilẹ̀kùn Olúwatóbilọ́ba Adéyẹmí', place: 'Ọ̀dẹ̀dẹ̀ ilé Mọ́remí' });
    await addDevice({ kind: 'lock', name: 'Back door', place: 'Yard' });
    await addDevice({ kind: 'gasDetector', name: 'Ilé ìdáná Olúwafúnmiláyọ̀', place: 'Kitchen' });
    await addDevice({ kind: 'smokeDetector', name: 'Landing smoke', place: 'Upstairs', batteryPct: 12 });
    await app.sees('Landing smoke');
    await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Cameras', 'Locks', 'Detectors', 'Vehicles']);
    for (const name of [/^Ẹnu/, /^Àgbàlá/]) await expect(app.button(name).locator('img')).toBeVisible();
    await app.look('home');
    await app.tap(/^Ilẹ̀kùn/);
    await app.sees('No guest PINs');
    await app.look('lock-long-name');
    await app.tap('Back');

    await app.goOffline();
    await app.page.reload();
    await app.sees('Landing smoke');
    await app.sees(/Offline, last updated \d\d:\d\d/);
    await app.look('home-offline');

    await app.goOnline();
    await app.seesNo('last updated');
});

test('Back goes to Home when there is no previous screen', async ({ app }) => {
    await app.sees('Add your first device');
    await app.open('/detector/unknown-device');
    await app.sees('Not on your account');
    await app.look('device-missing');
    await app.tap('Back');
    await app.sees('Add your first device');

    await app.open('/through-bridge?kind=camera');
    await app.sees('You need a bridge first');
    await app.tap('Back');
    await app.sees('Add your first device');
});

test.describe('on a 360 by 760 phone with its system bars', () => {
    test.use({ ...IN_LAGOS, viewport: { width: 360, height: 760 } });

    test('the status, the mode and a whole card of each group show above the dock', async ({
        visitor: app,
        phone,
        addDevice,
    }) => {
        const session = await app.page.context().newCDPSession(app.page);
        await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 28, bottom: 16 } });
        await app.signIn(phone);
        const owner = await credentialsOf(app);
        await owner.call('contacts.save', { id: 'contact-1', name: 'Ngozi', phone: newNumber() });
        await owner.call('account.setSafetyPin', { pin: '2580' });
        for (const { kind, name, place } of DEMO.devices.filter((device) => device.kind !== 'dashCam')) {
            await addDevice({ kind, name, place, ...(kind === 'tracker' && { fix: LAGOS_HOME }) });
        }
        await app.sees('Nothing needs you');
        await app.sees('Generator fumes');
        await expect(app.button(/^Gate camera/).locator('img')).toBeVisible();
        if (process.env.MAIGADI_SCREENS) await app.page.screenshot({ path: '.cache/screens/home-full.360.dark.png' });

        const dock = await app.button('SOS').boundingBox();
        const cards = [/^Gate camera/, /^Front door/, /^Kitchen gas/, /^Veranda door/, /^Corolla/];
        for (const name of [/^Protection: /, 'Modes and schedule', ...cards]) {
            await expect(app.button(name)).toBeInViewport({ ratio: 1 });
            const { y, height } = await app.button(name).boundingBox();
            expect.soft(y + height, String(name)).toBeLessThanOrEqual(dock.y);
        }
        const [short, long] = await Promise.all(
            ['Kitchen gas', 'Generator fumes'].map((name) => app.text(name).boundingBox()),
        );
        expect(long.height).toBe(short.height);
        await app.look('home-full');
    });
});

test('a theme chosen offline applies at once, outlasts a restart, and reaches the account later', async ({
    app,
    browser,
    phone,
}) => {
    await app.tap('Settings');
    await expect(app.button('System', 'radio')).toBeChecked();
    await app.goOffline();
    await app.tap('Light', 'radio');
    await untilSaved(app.page, 'light');
    await app.page.reload();
    await expect(app.button('Light', 'radio')).toBeChecked();
    await expect(app.page.getByRole('main')).toHaveCSS('background-color', 'rgb(245, 244, 251)');

    await app.goOnline();
    const otherPhone = new AppDriver(await browser.newPage());
    await otherPhone.signIn(phone);
    await otherPhone.tap('Settings');
    await expect(otherPhone.button('Light', 'radio')).toBeChecked();
    await otherPhone.tap('Dark', 'radio');
    await expect(app.button('Dark', 'radio')).toBeChecked();
    await otherPhone.page.close();
});
