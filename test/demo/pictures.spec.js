/** Signs in as the README says, and saves pictures of the demo's week as `.cache/screens/demo-*.png`. */
import { DEMO } from '../../dev/demo/account.js';
import { expect, test, workbench } from '../support/fixtures.js';
import { IN_LAGOS } from '../support/sosFixtures.js';

test.use({ ...IN_LAGOS, deviceScaleFactor: 2 });

test('the demo opens calm, with its week on every screen', async ({ visitor: app, page }) => {
    test.slow();
    async function picture(name) {
        for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(1200);
            await page.screenshot({ path: `.cache/screens/demo-${name}.${colorScheme}.png` });
        }
    }

    await app.signIn(DEMO.phone, DEMO.safetyPin);
    await app.sees('Nothing needs you');
    await picture('home');

    await app.tap(/^Corolla(?! dash)/);
    await app.sees('Sketch: invented streets');
    await picture('vehicle');
    await app.tap(/: 5 trips/, 'radio');
    await app.sees('School to Market');
    await app.button(/: 5 trips/, 'radio').evaluate((day) => day.scrollIntoView({ block: 'start' }));
    await picture('drivers-day');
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
    await app.sees('On the way since', { timeout: 40000 });
    await picture('gas-alarm');
    await workbench.post('demo/story/stop', {});
    await expect
        .poll(async () => (await workbench.get('demo')).playing)
        .toMatchObject({ phase: 'over', problem: null });
});
