import { URLS } from '../../dev/thisCopy.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { tapFromColdStart } from '../support/phoneNotifications.js';
import { cardOf, expectFact, expectPlaying, GATE, holdDown, LIVE } from '../support/video.js';

const DOOR = { kind: 'videoLock', name: 'Front door', place: 'Porch' };

const blockDirectAddresses = (context) => context.route(`${URLS.workbench}/cameras/**`, (route) => route.abort());

const storedFor = async ({ id }) =>
    (await workbench.get('media')).map(({ path }) => path).filter((path) => path.includes(id));

test('with no way in: a doorbell’s push, its picture, its recording, live video, talk and a saved clip', async ({
    app,
    addDevice,
    context,
    phone,
}) => {
    await blockDirectAddresses(context);
    await context.grantPermissions(['microphone']);
    const door = await addDevice(DOOR);
    await expect(cardOf(app, DOOR)).toBeVisible();

    await door.change({ ring: true });
    const [push] = (await workbench.pushTo(phone)).filter(({ title }) => title === 'Doorbell');
    expect(push).toMatchObject({ body: expect.stringContaining('Somebody rang Front door'), urgent: false });
    await tapFromColdStart(app, push);
    const picture = app.page.getByAltText('Picture from Front door').filter({ visible: true }).last();
    await expect(picture).toHaveJSProperty('naturalWidth', 640);
    await app.sees(/^Taken /);
    await app.look('doorbell');
    expect(await storedFor(door)).toEqual([expect.stringMatching(/^stills\//)]);

    await app.tap('Play the recording');
    await app.sees(/^Doorbell at /);
    await expectPlaying(app);
    await app.look('doorbell-recording');
    await app.tap('Back');

    await app.tap('Live');
    await app.sees(LIVE);
    await expectPlaying(app);
    await app.sees(/^Through Maigadi · \d+ s behind$/);
    await app.sees(/^About 0\.\d MB of data used$/);
    await app.look('camera-relayed');
    await app.tap('Record');
    await holdDown(app, 'Hold to talk');
    await app.sees('Speak now');
    await expect.poll(async () => parseFloat((await door.facts())['Talk heard'])).toBeGreaterThan(1);
    await app.page.mouse.up();
    await app.tap('Stop');
    await app.sees('Clip saved to Media');
    expect((await door.facts())['Reached by']).toBe('relay');

    await app.open('/activity');
    await expect(picture).toHaveJSProperty('naturalWidth', 640);
    await app.look('activity-pictures');
    await app.open('/media');
    await app.tap(/^Clip, /);
    await expectPlaying(app);
});

test('the owner turns the relay off, and at home the camera plays with no internet, after a restart too', async ({
    app,
    addDevice,
    context,
}) => {
    await blockDirectAddresses(context);
    const camera = await addDevice(GATE);
    await cardOf(app, GATE).click();
    await app.tap('Pan/tilt');
    await app.tap('Pan left');
    await expectFact(camera, 'Motor').toBe('stopped after left');
    await app.tap('Close');

    await app.tap('Settings', 'tab');
    await app.tap('Always', 'radio');
    await app.tap('Watch through Maigadi', 'switch');
    await app.sees('You can watch only on the same Wi-Fi as the camera');
    await app.look('camera-privacy', app.button('Watch through Maigadi', 'switch'));
    await app.tap('Live', 'tab');
    await app.sees('Watching when you are out is turned off');
    await app.seesNo('Camera offline');
    await expect(app.button('Snapshot')).toHaveCount(0);
    await app.look('camera-relay-off');

    await camera.change({ internet: false });
    await context.unrouteAll();
    for (const url of [URLS.functions, URLS.firestore, URLS.auth])
        await context.route(`${url}/**`, (route) => route.abort());
    await app.page.reload();
    await app.sees(LIVE);
    await app.sees('Direct, on this Wi-Fi');
    await app.sees(/last updated/i);
    await expectPlaying(app);
    await app.look('camera-no-internet');
    await app.tap('Playback', 'tab');
    await app.tap('Day before');
    await app.tap('Play');
    await expectPlaying(app);
});
