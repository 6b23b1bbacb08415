import { LAGOS_HOME } from '../../dev/drives/lagosDrive.js';
import { expect, test } from '../support/fixtures.js';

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
