import { prepareHome } from './homeRecorder.js';
import { expect, test as base } from '../support/fixtures.js';
import { expectPlaying, LIVE, readVideo } from '../support/video.js';

const test = base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async home({}, give, { outputDir }) {
        const home = await prepareHome(outputDir);
        await give(home);
        home.stop();
    },
});

/** Starts the recorder on the settings that the app copies, and adds its camera. */
async function addCamera(app, home) {
    await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await app.tap('Add your first device');
    await app.tap(/IP camera/);
    await app.tap('Copy settings');
    await app.sees('Copied');
    await home.powerCamera();
    await home.startRecorder(await app.page.evaluate(() => navigator.clipboard.readText()));
    await app.tap('Next');

    await app.type('Recorder address', home.live);
    await app.type('Playback address', home.playback);
    const mistakes = {
        'Recorder password': 'The recorder refused this user name or password',
        'Stream name': 'The recorder has no video under that name',
    };
    for (const [field, words] of Object.entries(mistakes)) {
        const right = await app.field(field).inputValue();
        await app.type(field, 'wrong');
        await app.tap('Next');
        await app.sees(words);
        await app.type(field, right);
    }
    await app.tap('Next');
    await app.tap('Skip');

    await app.sees('Live view works');
    await app.sees('It is being recorded');
    await app.type('Name', 'Back gate');
    await app.tap('Save');
    await app.choosePin();
}

test('a real MediaMTX gives live video, a timeline and clips, and keeps them through the camera’s power cut', async ({
    app,
    home,
}) => {
    await addCamera(app, home);
    await app.tap(/Back gate.*Not monitored/);
    await app.sees(LIVE);
    await expectPlaying(app);
    for (const lacking of ['Snapshot', 'Pan/tilt', 'Hold to talk']) await expect(app.button(lacking)).toHaveCount(0);

    await app.tap('Record');
    await app.sees(/Recording 0:[1-5]\d/);
    await app.tap('Stop');
    await app.sees('Clip saved to Media');

    home.cutPower('camera', 'lens');
    await app.sees('Camera offline', { timeout: 60_000 });
    await app.sees('The recorder gets no video from the camera');
    await app.tap('Record');
    await app.sees('The recorder is not recording this camera now');

    await app.tap('Playback', 'tab');
    const longEnough = app.button(/^Routine at .*, ([6-9]|\d\d) seconds/, 'radio');
    await longEnough.first().click();
    await app.tap('Play');
    await expectPlaying(app);
    await app.tap('Save clip');
    await app.sees('Open in Media');

    await home.powerCamera();
    await app.tap('Live', 'tab');
    await app.sees(LIVE, { timeout: 40_000 });
    await app.tap('Back');
    await app.seesNo('reporting');

    home.stop();
    await app.tap('Media');
    const clips = app.button(/^Clip, /);
    await expect(clips).toHaveCount(2);
    const [, minutes, seconds] = /(\d+):(\d\d)/.exec(await clips.first().getAttribute('aria-label'));
    await clips.first().click();
    await expectPlaying(app);
    expect(Math.abs((await readVideo(app, 'duration')) - 60 * minutes - seconds)).toBeLessThan(1.5);
    expect(await app.page.evaluate(async () => (await (await caches.open('maigadi-files')).keys()).length)).toBe(2);
});
