import { expect, test } from '../support/fixtures.js';

test('the pin and speed follow a recorded drive', async ({ app, addDevice }) => {
    const tracker = await addDevice({ kind: 'tracker', name: 'Corolla' });
    await app.tap(/^Corolla/);
    const drive =
        'at,lat,lng,speedKmh,heading\n2020-01-01T10:00:00Z,6.4541,3.3947,31,90\n2020-01-01T10:00:03Z,6.4541,3.395,42,90';
    await tracker.change({ driveFile: btoa(drive) });
    await app.sees('42 km/h');
    await expect(app.page.getByRole('img', { name: 'Corolla: 6.45410, 3.39500' })).toBeVisible();
    await app.look('vehicle');
});
