/** Plays each of the workbench's stories to its end on a laptop's screen, doing on the phone what the story says. */
import { expect, test } from '@playwright/test';

import { DEMO } from '../../dev/demo/account.js';
import { URLS } from '../../dev/thisCopy.js';
import { AppDriver } from '../support/AppDriver.js';

const CALM = 'Nothing needs you';

let bench, amina, emeka;

const card = (name) => bench.page.getByRole('article', { name, exact: true });

async function picture(name, page = bench.page) {
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(1000);
        await page.screenshot({ path: `.cache/screens/workbench-${name}.${colorScheme}.png` });
    }
}

/** Waits for the step that has these words, and holds the story there. */
async function waitAt(words, options) {
    await bench.sees(words, options);
    await bench.tap('Wait here');
}

/** Goes back to Home, from however deep the story has led. */
async function expectCalmEnding() {
    await bench.sees('That is the end of the story.', { timeout: 60000 });
    await expect(async () => {
        if (await amina.button('Back').last().isVisible()) await amina.button('Back').last().click({ timeout: 3000 });
        await amina.sees(CALM, { timeout: 1000 });
    }).toPass({ timeout: 30000 });
}

test.beforeAll(async ({ browser }) => {
    const context = await browser.newContext({ viewport: { width: 1366, height: 768 } });
    bench = new AppDriver(await context.newPage());
    [amina, emeka] = ['#app', '#secondApp'].map((frame) => new AppDriver(bench.page.frameLocator(frame)));
    await bench.page.goto(URLS.workbench);
    await bench.tap('Sign in as Amina');
    await amina.sees('Kitchen gas', { timeout: 60000 });
});

test.afterAll(() => bench.page.context().close());

test('a gas leak rings both phones, which fit the screen', async () => {
    await picture('start');
    await bench.tap('Add Emeka’s phone');
    await emeka.sees(CALM, { timeout: 60000 });
    const overflow = ({ scrollWidth, scrollHeight }) => [scrollWidth, scrollHeight];
    expect(await bench.page.locator('html').evaluate(overflow)).toEqual([1366, 768]);

    await bench.tap('A gas leak');
    for (const phone of [amina, emeka]) await phone.sees('Get everyone out.');
    await waitAt('Emeka has tapped');
    await amina.sees('On the way since');
    await picture('gas');
    await bench.tap('Next');
    await bench.sees('He has closed the cylinder');
    await bench.tap('Finish');
    await expectCalmEnding();
    await emeka.sees(CALM);
    await bench.tap('Hide Emeka’s phone');
});

test('a visitor rings, and comes in with a PIN that works once', async () => {
    await bench.tap('A visitor');
    await waitAt('has rung the bell');
    await bench.page
        .getByRole('listitem')
        .filter({ hasText: /To Amina.*Doorbell/ })
        .getByRole('button')
        .first()
        .click();
    await amina.sees(/^Taken /, { timeout: 60000 });
    await bench.tap('Next');
    await bench.sees('has typed it');
    await expect(card('Front door')).toContainText('guestPin: opened');
    await bench.tap('Finish');
    await expectCalmEnding();
});

test('a night break-in sounds the siren until the PIN ends it', async () => {
    await bench.tap('A night break-in');
    await waitAt('No key was used', { timeout: 60000 });
    await expect(card('Roof siren')).toContainText('SOUNDING');
    await amina.tap('End this alarm for everybody');
    await amina.type('Safety PIN', DEMO.safetyPin);
    await expectCalmEnding();
    await expect(amina.button('Off', 'radio')).toBeChecked();
    await expect(card('Roof siren')).toContainText('quiet');
});

test('a stolen car is followed, cut once it stops, and driven home', async () => {
    await bench.tap('A stolen car');
    await bench.sees('Somebody has started it.');
    await amina.tap('See where it is');
    await amina.sees(/^Moving/);
    await amina.sees('Sketch: invented streets');
    await picture('theft');
    await bench.tap('Next');
    await waitAt('The thief has stopped');
    await amina.tap('See where it is');
    for (const name of ['Cut the engine', 'Cut engine']) await amina.tap(name);
    await amina.sees('Engine is cut');
    await amina.tap("It's me");
    await amina.type('Safety PIN', DEMO.safetyPin);
    await expectCalmEnding();
    await expect(card('Corolla')).toContainText('not cut');
});

test('an SOS texts a link with a map, and ends on the phone when its story is finished', async () => {
    await bench.tap('An SOS');
    await waitAt('Both contacts have been texted', { timeout: 60000 });
    const link = await bench.page.context().newPage();
    await link.goto(await bench.page.locator('#sms a').first().getAttribute('href'));
    await expect(link.getByRole('heading', { name: 'Amina Okafor needs help' })).toBeVisible();
    await expect(link.getByText('This map is a sketch.').first()).toBeVisible();
    await picture('sos-link', link);
    await link.close();
    await expect(amina.button('End SOS')).toBeVisible();
    await bench.tap('Finish');
    await bench.sees('That is the end of the story.');
    await amina.sees('SOS ended');
    await amina.tap('Done');
    await expectCalmEnding();
});

test('a power cut is one notice, and the lock tells afterwards who came in', async () => {
    await bench.tap('A power cut');
    await waitAt('The whole house is offline', { timeout: 90000 });
    await bench.sees('9 devices offline');
    await amina.seesNo(CALM);
    await picture('power-cut');
    await bench.tap('Next');
    await expect(bench.page.locator('#push')).toContainText('Zara');
    await bench.tap('Finish');
    await expectCalmEnding();
});
