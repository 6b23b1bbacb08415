import { devicePath } from '../../functions/shared/paths.js';
import { bringForward } from '../support/bringForward.js';
import { changeField } from '../support/emulatorData.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { credentialsOf } from '../support/phoneCredentials.js';
import { ringing, tapFromColdStart } from '../support/phoneNotifications.js';

const COOKER = { kind: 'gasDetector', name: 'Cooker', place: 'Kitchen' };

/** Switches off a detector that still has its first timer. A negative heartbeat makes it overdue at once. */
async function cutPower(uid, detector) {
    await detector.change({ powered: false });
    const heartbeatSec = { integerValue: -60 };
    await changeField(devicePath({ ownerId: uid, id: detector.id }), 'heartbeatSec', { heartbeatSec });
    await bringForward('devices.heartbeatDue', `${detector.id}:`);
}

test('7. Gas alarm', async ({ app, addDevice, phone }) => {
    const detector = await addDevice(COOKER);
    await app.tap(/^Cooker/);
    await app.sees('Normal');
    await app.tap('Push', 'switch');
    await app.seesNo('Saving…');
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
    await app.look('alarm-dismissed');
    await app.tap('See who was told');
    await app.sees(/Saw it at \d\d:\d\d/);
    await app.look('incident-active');
    await app.tap('Back');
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
    const smoke = await addDevice({ kind: 'smokeDetector', name: 'Yàrá Olúwafúnmiláyọ̀', place: 'Òkè ilé Mọ́remí' });
    await expect(app.text('Normal')).toHaveCount(2);
    await app.page.goto('about:blank');
    await gas.change({ alarm: true });
    await app.goOffline();
    await tapFromColdStart(app, (await workbench.pushTo(phone)).at(-1));
    await app.sees('Do not touch any switch.');
    await app.look('alarm-offline');
    await app.tap('Dismiss alert');
    await app.sees('Gas alarm: Cooker');

    await app.page.goto('about:blank');
    await app.goOnline();
    await gas.change({ alarm: false });
    await Promise.all([gas, smoke].map((detector) => detector.change({ alarm: true })));
    await app.open('/');
    for (const words of ['2 alarms', 'Do not touch any switch.', 'Stay low, under the smoke.']) await app.sees(words);
    await app.look('alarm-two');
    await app.tap('Dismiss alert: Cooker');
    await expect.poll(() => ringing(app)).toEqual(['Smoke alarm']);
    await app.tap('Dismiss alert');
    await app.page.setViewportSize({ width: 320, height: 568 });
    expect((await app.button(/^2 alarms: gas, smoke\s*Cooker, Yàrá/).boundingBox()).height).toBeLessThan(80);
    await app.look('alarm-banner-two');
});

test('sensitivity and test wait for the detector, and a test gives way to a real alarm', async ({ app, addDevice }) => {
    const detector = await addDevice({ ...COOKER, testSec: 600 });
    await detector.change({ ackDelaySec: null });
    await app.tap(/^Cooker/);
    await app.tap('High', 'radio');
    await app.sees('Waiting for Cooker to confirm high sensitivity');
    await expect(app.button('Medium', 'radio')).toBeChecked();
    await app.look('detector');
    await detector.change({ ackDelaySec: 0 });
    await expect(app.button('High', 'radio')).toBeChecked();

    await detector.change({ ackDelaySec: null, fault: true });
    await app.tap('Test alarm');
    await app.sees('Waiting for Cooker to confirm the test');
    await detector.change({ ackDelaySec: 0 });
    await app.sees('Cooker refused the test');
    await app.look('detector-fault');

    await detector.change({ ackDelaySec: null, fault: false });
    await app.tap('Test alarm');
    await app.sees('Waiting for Cooker to confirm the test');
    await detector.change({ ackDelaySec: 0 });
    await expect(app.button('TEST', 'heading')).toBeVisible();
    await expect(app.button('Call emergency 112')).toBeHidden();
    await app.look('alarm-test');
    await detector.change({ alarm: true });
    await expect(app.button('Call emergency 112')).toBeVisible();
    await app.seesNo(/TEST/);
});

test('a power cut is said with its time, and clears no alarm', async ({ app, addDevice }) => {
    const gas = await addDevice({ ...COOKER, name: 'Ilé ìdáná Olúwafúnmiláyọ̀', heartbeatSec: 120 });
    const smoke = await addDevice({ kind: 'smokeDetector', name: 'Landing', heartbeatSec: 120 });
    await gas.change({ alarm: true });
    await app.sees('Do not touch any switch.');
    const { uid } = await credentialsOf(app);
    for (const detector of [gas, smoke]) await cutPower(uid, detector);
    await app.sees(/Alarm at .*, contact lost .*\d\d:\d\d/);
    await app.look('alarm-contact-lost');

    await app.tap('Dismiss alert');
    await app.sees(/Not monitored since .*\d\d:\d\d/);
    await app.look('home-power-cut');
    await app.tap(/^Landing/);
    await app.sees('An alarm there will not reach your phone.');
    await app.look('detector-silent');
    await app.tap('Back');
    await app.tap(/^Ilé ìdáná/);
    await app.sees('Treat the danger as real.');
    await app.look('detector-alarm');
});
