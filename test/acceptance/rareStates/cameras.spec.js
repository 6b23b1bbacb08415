import { PROJECT_ID } from '../../../dev/addresses.js';
import { changeField, DOCUMENTS, documentsIn, signInRecordsOf } from '../../support/emulatorData.js';
import { expect, test } from '../../support/fixtures.js';
import { cardOf, GATE, holdDown, LIVE } from '../../support/video.js';

const neverAnswer = (app, url) => app.page.route(url, () => {});

async function watch(app) {
    await expect(cardOf(app, GATE).locator('img')).toBeVisible();
    await cardOf(app, GATE).click();
    await app.sees(LIVE);
}

test('recordings that are slow to come', async ({ app, addDevice }) => {
    await addDevice(GATE);
    await watch(app);
    await app.tap('Playback', 'tab');
    await app.tap('Day before');
    await app.sees('24 recordings');
    await neverAnswer(app, '**/clip.mp4?*');
    await app.tap('Play');
    await app.sees(/^Loading$/);
    await app.look('camera-clip-loading');

    await neverAnswer(app, '**/recordings?*');
    await app.tap('Day before');
    await app.sees('Loading recordings');
    await app.look('camera-recordings-loading');
});

test('a recording that waits for the camera to be found again', async ({ app, addDevice }) => {
    await addDevice(GATE);
    await watch(app);
    await app.tap('Playback', 'tab');
    await app.tap('Day before');
    await app.sees('24 recordings');
    await app.page.route('**/clip.mp4?*', (route) => route.abort());
    await app.tap('Play');
    await neverAnswer(app, '**/proof?*');
    await neverAnswer(app, '**/clip.mp4?*');
    await app.tap('Retry');
    await app.sees('Loading the recording');
    await app.look('camera-recording-loading');
});

test('a slow save, and talk that has not yet reached the camera', async ({ app, addDevice, context }) => {
    await addDevice(GATE);
    await watch(app);
    for (let taken = 0; taken < 3; taken++) await app.tap('Snapshot');
    await expect(app.button('Snapshot')).toBeEnabled();
    await app.sees('Snapshot saved to Media');
    await app.look('camera-saved');

    await context.grantPermissions(['microphone']);
    await neverAnswer(app, '**/snapshot.jpg?*');
    await neverAnswer(app, '**/talk?*');
    await app.tap('Snapshot');
    await app.sees('Saving');
    await holdDown(app, 'Hold to talk');
    await app.sees('Wait to speak');
    await app.look('camera-saving');
});

test('an alert whose picture never comes', async ({ app, addDevice }) => {
    const { id } = await addDevice(GATE);
    await app.open(`/camera-event/${id}?type=motionAlert&stillId=000000000000&at=${Date.now()}`);
    await app.sees('Waiting for the picture');
    await app.look('camera-event-waiting');
    await app.sees('The camera has not sent its picture', { timeout: 45_000 });
    await app.look('camera-event-no-picture');
});

test('a full phone', async ({ app, addDevice, context }) => {
    await addDevice(GATE);
    await watch(app);
    const browser = await context.newCDPSession(app.page);
    await browser.send('Storage.overrideQuotaForOrigin', { origin: new URL(app.page.url()).origin, quotaSize: 1 });
    await app.tap('Snapshot');
    await app.sees('This phone is full');
    await app.look('camera-phone-full');
});

test('a camera that tells neither its battery nor that it took a setting', async ({ app, addDevice, phone }) => {
    const camera = await addDevice(GATE);
    await watch(app);
    await app.tap('Settings', 'tab');
    await camera.change({ powered: false });
    await app.tap('High', 'radio');
    await app.sees('did not confirm high sensitivity', { timeout: 45_000 });

    const [{ localId }] = await signInRecordsOf(PROJECT_ID, phone);
    const [{ name }] = await documentsIn(`users/${localId}`, 'devices');
    await changeField(name.replace(`${DOCUMENTS}/`, ''), 'batteryPct', { batteryPct: { nullValue: null } });
    await app.sees('Battery unknown');
    await app.look('camera-not-confirmed');
});
