import { expect, test } from '../support/fixtures.js';
import { cardOf, expectPlaying, GATE, LIVE } from '../support/video.js';

const A_TRY = { timeout: 30_000 };

/** Runs in the page: notes if it says LIVE, however briefly. */
function watchForLive() {
    globalThis.saidLive = false;
    const note = () => (globalThis.saidLive ||= document.body.textContent.includes('LIVE'));
    new MutationObserver(note).observe(document.body, { subtree: true, childList: true, characterData: true });
}

test('a dead stream ends in "Camera offline", and an offline phone says "No connection"', async ({
    app,
    addDevice,
}) => {
    const camera = await addDevice(GATE);
    await expect(cardOf(app, GATE).locator('img')).toBeVisible();
    await camera.change({ powered: false });
    await cardOf(app, GATE).click();
    await app.sees('Try 1 of 3 failed');
    await app.look('camera-no-picture');
    await app.tap('Retry');
    await app.sees('Camera offline', { timeout: 2 * A_TRY.timeout });
    await app.seesNo(LIVE);
    await app.look('camera-offline');
    await expect(app.button('Snapshot')).toBeVisible();
    for (const control of ['Hold to talk', 'Record', 'Pan/tilt']) await expect(app.button(control)).toHaveCount(0);

    await camera.change({ powered: true });
    await app.sees(LIVE);
    await camera.change({ powered: false });
    await app.sees('Try 1 of 3 failed', A_TRY);

    await camera.change({ powered: true });
    await app.goOffline();
    await app.sees('No connection');
    await app.seesNo('Camera offline');
    await app.look('camera-no-connection');
    await app.goOnline();
    await app.sees(LIVE, A_TRY);
});

test('a stalled stream ends in "Camera offline", and its last seconds are never called live', async ({
    app,
    addDevice,
}) => {
    const camera = await addDevice(GATE);
    await camera.change({ frozen: true });
    await app.page.evaluate(watchForLive);
    await cardOf(app, GATE).click();
    for (const outcome of ['Try 1 of 3 failed', 'Try 2 of 3 failed', 'Camera offline']) await app.sees(outcome, A_TRY);
    expect(await app.page.evaluate('saidLive')).toBe(false);

    await camera.change({ frozen: false });
    await app.tap('Retry');
    await expect.poll(() => app.page.evaluate('saidLive')).toBe(true);
});

test('LIVE waits for proof, and both it and "Recording" go when the camera hangs', async ({ app, addDevice }) => {
    const camera = await addDevice(GATE);
    const held = { media: [], fetch: [] };
    await app.page.route(
        /live\.m3u8/,
        (route) => held[route.request().resourceType()]?.push(route) ?? route.continue(),
    );
    function release(type) {
        for (const route of held[type]) route.continue();
        delete held[type];
    }
    await cardOf(app, GATE).click();
    await app.sees('Connecting');
    await expect(app.button('Snapshot')).toHaveCount(0);
    await app.look('camera-connecting');
    release('media');
    await expectPlaying(app);
    await app.sees('Checking if live');
    await app.look('camera-checking');
    release('fetch');
    await app.sees(LIVE);

    await app.tap('Record');
    await app.sees(/Recording 0:/);
    await camera.change({ frozen: true });
    await app.sees('Waiting for picture');
    await app.sees('May not be recording');
    await app.seesNo(/^LIVE$|Recording 0:/);
    await app.look('camera-waiting');
});

test('Playback says when a day is empty, or the camera does not answer, and recovers', async ({ app, addDevice }) => {
    const camera = await addDevice(GATE);
    await cardOf(app, GATE).click();
    await app.sees(LIVE);
    await camera.change({ powered: false });
    await app.tap('Playback', 'tab');
    await app.sees('Cannot load recordings');
    await app.look('camera-playback-failed');

    await camera.change({ powered: true, recordsNothing: true });
    await app.tap('Retry');
    await app.sees('Nothing recorded');
    await app.look('camera-playback-empty');

    await camera.change({ recordsNothing: false });
    await app.tap('Day before');
    await app.sees('24 recordings');
    await camera.change({ powered: false });
    await app.tap('Play');
    await app.sees('Cannot play this');
    await app.look('camera-playback-broken');
    await camera.change({ powered: true });
    await app.tap('Retry');
    await expectPlaying(app);
});

test('after a hop to another Wi-Fi, a stranger at the local address is not sent the token', async ({
    app,
    addDevice,
}) => {
    await addDevice(GATE);
    await expect(cardOf(app, GATE).locator('img')).toBeVisible();
    // The phone is told nothing of the hop.
    await app.page.waitForTimeout(1000);
    const asked = [];
    await app.page.context().route('**/local/v1/**', (route) => {
        asked.push(new URL(route.request().url()).pathname.split('/v1/')[1]);
        return route.abort();
    });
    await cardOf(app, GATE).click();
    await app.sees(LIVE, A_TRY);

    await app.tap('Playback', 'tab');
    await app.tap('Day before');
    await app.sees('24 recordings');
    await app.tap('Play');
    await expectPlaying(app);
    expect([...new Set(asked)]).toEqual(['proof']);
});
