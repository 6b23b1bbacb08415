import { expect, test, workbench } from '../support/fixtures.js';
import { untilSaved } from '../support/phoneStorage.js';

const COOKER = { kind: 'gasDetector', name: 'Cooker', place: 'Kitchen' };

const ringing = (app) =>
    app.page.evaluate(() =>
        JSON.parse(localStorage.getItem('tray:shown') ?? '[]').flatMap(({ urgent, title }) => (urgent ? title : [])),
    );
const tapFromColdStart = (app, { data }) => app.open(`/?tapped=${encodeURIComponent(JSON.stringify(data))}`);

test('7. Gas alarm', async ({ app, addDevice, phone }) => {
    const detector = await addDevice(COOKER);
    await app.tap(/^Cooker/);
    await app.sees('Normal');
    await app.tap('Push', 'switch');
    await expect(app.button('Push', 'switch')).not.toBeChecked();

    await detector.change({ alarm: true });
    await expect(app.button('Call emergency 112')).toBeVisible();
    for (const words of ['Gas detector · Kitchen', /Alarm at \d\d:\d\d/, 'Do not start the generator.'])
        await app.sees(words);
    expect(await workbench.pushTo(phone)).toMatchObject([
        { urgent: true, body: expect.stringContaining('Gas alarm: Cooker') },
    ]);
    expect(await ringing(app)).toEqual(['Gas alarm']);
    await expect(app.button('SOS')).toBeVisible();
    await app.look('alarm');

    await app.tap('Dismiss alert');
    await app.sees('Gas alarm: Cooker');
    expect(await ringing(app)).toEqual([]);
    await app.tap(/^Gas alarm: Cooker/);
    await app.tap('Dismiss alert');
    await app.tap('Back');
    await app.page.reload();
    await app.sees('Gas alarm: Cooker');
    await app.look('alarm-banner');
    await detector.change({ alarm: false });
    await app.seesNo('Gas alarm');

    await detector.change({ alarm: true });
    await expect(app.button('Call emergency 112')).toBeVisible();
    await detector.change({ alarm: false });
    await app.sees('Normal');
});

test('a tapped push opens the alarm with data off, and so does a start whose push was lost', async ({
    app,
    addDevice,
    phone,
}) => {
    const gas = await addDevice(COOKER);
    const smoke = await addDevice({ kind: 'smokeDetector', name: 'Landing smoke', place: 'Upstairs' });
    await expect(app.text('Normal')).toHaveCount(2);
    await app.page.goto('about:blank');
    await gas.change({ alarm: true });
    await app.goOffline();
    await tapFromColdStart(app, (await workbench.pushTo(phone)).at(-1));
    await app.sees('Touch no switch.');
    await app.tap('Dismiss alert');
    await app.sees('Gas alarm: Cooker');

    await app.page.goto('about:blank');
    await app.goOnline();
    await gas.change({ alarm: false });
    await Promise.all([gas, smoke].map((detector) => detector.change({ alarm: true })));
    await app.open('/');
    for (const words of ['2 alarms', 'Touch no switch.', 'Stay low, under the smoke.']) await app.sees(words);
    await app.look('alarm-two');
    await app.tap('Dismiss alert: Cooker');
    await expect.poll(() => ringing(app)).toEqual(['Smoke alarm']);
    await app.tap('Dismiss alert');
    await app.page.setViewportSize({ width: 320, height: 568 });
    expect((await app.button(/^2 alarms: gas, smoke/).boundingBox()).height).toBeLessThan(80);
    await app.look('alarm-banner-two');
});

test('sensitivity and test wait for the detector, and a test gives way to a real alarm', async ({ app, addDevice }) => {
    const detector = await addDevice({ ...COOKER, testSec: 600 });
    await detector.change({ ackDelaySec: null });
    await app.tap(/^Cooker/);
    await app.tap('High', 'radio');
    await app.sees('Pending: high sensitivity');
    await expect(app.button('Medium', 'radio')).toBeChecked();
    await app.look('detector');
    await detector.change({ ackDelaySec: 0 });
    await expect(app.button('High', 'radio')).toBeChecked();

    await detector.change({ ackDelaySec: null, fault: true });
    await app.tap('Test alarm');
    await app.sees('Pending: test alarm');
    await detector.change({ ackDelaySec: 0 });
    await app.sees('Refused: test alarm');
    await app.look('detector-fault');

    await detector.change({ ackDelaySec: null, fault: false });
    await app.tap('Retry');
    await app.sees('Pending: test alarm');
    await detector.change({ ackDelaySec: 0 });
    await expect(app.button('TEST', 'heading')).toBeVisible();
    await expect(app.button('Call emergency 112')).toBeHidden();
    await app.look('alarm-test');
    await detector.change({ alarm: true });
    await expect(app.button('Call emergency 112')).toBeVisible();
    await app.seesNo(/TEST/);
});

test('a tapped notice opens its device, and Activity counts it until it is read', async ({ app, addDevice, phone }) => {
    const detector = await addDevice({ ...COOKER, batteryPct: 12 });
    await untilSaved(app.page, 'gasDetector');
    await app.page.goto('about:blank');
    for (const alarm of [true, false]) await detector.change({ alarm });
    await tapFromColdStart(app, (await workbench.pushTo(phone))[0]);
    await app.sees('Change the battery soon');
    await app.tap('Back');
    await app.tap('Activity, 3 unread');
    await app.sees('Cooker is at 12%');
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
