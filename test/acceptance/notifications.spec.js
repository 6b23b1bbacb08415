import { expect, test, workbench } from '../support/fixtures.js';
import { ringing, tapFromColdStart } from '../support/phoneNotifications.js';
import { untilSaved } from '../support/phoneStorage.js';

const COOKER = { kind: 'gasDetector', name: 'Ilé ìdáná Olúwafúnmiláyọ̀', place: 'Kitchen' };

test('a tapped notice opens its device, and Activity counts it until it is read', async ({ app, addDevice, phone }) => {
    const detector = await addDevice({ ...COOKER, batteryPct: 12 });
    await untilSaved(app.page, 'gasDetector');
    await app.page.goto('about:blank');
    for (const alarm of [true, false]) await detector.change({ alarm });
    await tapFromColdStart(app, (await workbench.pushTo(phone))[0]);
    await app.sees('Change the battery soon');
    await app.tap('Back');
    await app.tap('Activity, 1 unread');
    await app.sees(`${COOKER.name} is at 12%`);
    await app.look('activity');
    await app.tap(/^Low battery/);
    await app.sees('Change the battery soon');
    await app.open('/');
    await expect(app.button('Activity')).toBeVisible();
});

test('Home warns while notifications are off, and the locked-screen test rings', async ({ app, addDevice }) => {
    await app.sees('Add your first device');
    await app.page.evaluate(() => localStorage.setItem('tray:blocked', 'yes'));
    await app.page.reload();
    await expect(app.text('Notifications are off')).toHaveCount(1);
    await app.look('home-notifications-off');
    const registered = app.page.waitForResponse((response) =>
        response.request().postData()?.includes('"allowed":true'),
    );
    await app.tap(/^Protection: Notifications are off/);
    await app.tap(/Turn on notifications/);
    await registered;
    await app.seesNo('Notifications are off');
    await app.tap('Close');

    await app.tap('Activity');
    await app.sees('No alerts yet');
    await app.look('activity-empty');
    await app.tap('Test this phone');
    await app.tap('SMS', 'switch');
    await expect(app.button('SMS', 'switch')).toBeChecked();
    await app.tap('Over 1 h', 'radio');
    await app.sees('have been offline for an hour');
    await app.look('notifications');
    await app.tap('Test locked screen');
    await app.sees('Lock your phone now');
    await app.tap('Infinix', 'radio');
    await app.sees('Power Marathon');
    await app.look('notifications-battery-saver');
    await app.sees('Test sent. Did it ring?');
    await expect.poll(() => ringing(app)).toEqual(['TEST: Locked screen']);

    await app.open(`/detector/${(await addDevice(COOKER)).id}`);
    await expect(app.button('SMS', 'switch')).toBeChecked();
});
