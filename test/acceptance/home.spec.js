import { expect, test } from '../support/fixtures.js';

test('Home groups its cards, and paints them from the cache on an offline start', async ({ app, addDevice }) => {
    await addDevice({ kind: 'tracker', name: 'Corolla' });
    await addDevice({ kind: 'gasDetector', name: 'Ilé ìdáná Olúwafúnmiláyọ̀', place: 'Kitchen' });
    await addDevice({ kind: 'smokeDetector', name: 'Landing smoke', place: 'Upstairs', batteryPct: 12 });
    await app.sees('Landing smoke');
    await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Detectors', 'Vehicles']);
    await app.look('home');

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
});
