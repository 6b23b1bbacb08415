/** Signs in as the README says, and saves pictures of the demo's week as `.cache/screens/demo-*.png`. */
import { readFileSync } from 'node:fs';

import { DEMO } from '../../dev/demo/account.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { IN_LAGOS } from '../support/sosFixtures.js';

const IN_THE_README = ['home.dark', 'gas-alarm.dark', 'activity.light', 'drivers-day.dark', 'lock.light'];
const FIRST_OF_EACH_GROUP = [/^Gate camera/, /^Front door/, /^Kitchen gas/, /^Veranda door/, /^Corolla(?! dash)/];

const pathOf = (name) => `.cache/screens/demo-${name}.png`;

/** Puts five of the pictures side by side, as `docs/screens.png` shows them. */
async function pictureForReadme(browser) {
    const page = await browser.newPage({ viewport: { width: 2094, height: 892 }, deviceScaleFactor: 1 });
    const phones = IN_THE_README.map((name) => readFileSync(pathOf(name), 'base64')).map(
        (png) => `<img src="data:image/png;base64,${png}" width="390" height="844" style="border-radius: 24px">`,
    );
    await page.setContent(
        `<body style="display: flex; gap: 24px; margin: 24px; background: #1b1733">${phones.join('')}`,
    );
    await page.screenshot({ path: pathOf('readme') });
    await page.close();
}

test.use({ ...IN_LAGOS, deviceScaleFactor: 2 });

test('the demo opens calm, with its week on every screen', async ({ visitor: app, page, browser, viewport }) => {
    test.slow();
    async function picture(name) {
        for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(1000);
            await page.screenshot({ path: pathOf(`${name}.${colorScheme}`) });
        }
    }

    await app.signIn(DEMO.phone, DEMO.safetyPin);
    await app.sees('Nothing needs you');
    await page.setViewportSize({ width: 360, height: 760 });
    await picture('home-small');
    const dock = await app.button('Settings').boundingBox();
    for (const name of FIRST_OF_EACH_GROUP) {
        const { y, height } = await app.button(name).last().boundingBox();
        expect.soft(y + height, `${name} is clear of the dock`).toBeLessThanOrEqual(dock.y);
    }
    await page.setViewportSize(viewport);
    await picture('home');

    await app.tap(/^Corolla(?! dash)/);
    await app.sees('Sketch: invented streets');
    await picture('vehicle');
    await app.tap(/: 5 trips/, 'radio');
    await app.sees('School to Market');
    await app.button(/: 5 trips/, 'radio').evaluate((day) => day.scrollIntoView({ block: 'start' }));
    await picture('drivers-day');
    await app.tap('Geofences', 'tab');
    await app.button('New geofence').scrollIntoViewIfNeeded();
    await picture('geofences');
    await app.tap('Back');

    await app.tap(/^Front door.*Locked/);
    for (const words of ['Blessing (house help)', 'Zara']) await app.sees(words);
    await picture('lock');
    await app.tap('Access log', 'tab');
    await app.sees('Emeka');
    await picture('access-log');
    await app.tap('Back');

    await app.tap(/^Gate camera/);
    await app.sees('Direct, on this Wi-Fi');
    await picture('camera');
    await app.tap('Back');

    await app.tap(/^Activity/);
    await app.sees('Doorbell');
    await picture('activity');
    await app
        .button(/Somebody rang/)
        .first()
        .click();
    await app.sees(/^Taken /);
    await picture('doorbell');

    await workbench.post('demo/story', { id: 'gasLeak' });
    await app.sees('Get everyone out.');
    await app.sees('On the way since', { timeout: 40000 });
    await picture('gas-alarm');
    await workbench.post('demo/story/stop', {});
    await expect
        .poll(async () => (await workbench.get('demo')).playing)
        .toMatchObject({ phase: 'over', problem: null });
    await pictureForReadme(browser);
});
