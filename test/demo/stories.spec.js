/** Plays each of the workbench's stories to its end on a laptop's screen, doing on the phone what the story says. */
import { expect, test } from '@playwright/test';

import { DEMO } from '../../dev/demo/account.js';
import { URLS } from '../../dev/thisCopy.js';
import { AppDriver } from '../support/AppDriver.js';

const CALM = 'Nothing needs you';
const LAPTOP = { width: 1366, height: 768 };
const SMALL_LAPTOP = { width: 1280, height: 720 };

let bench, amina, emeka;

const card = (name) => bench.page.getByRole('article', { name, exact: true });

const expectInView = (words, options) => expect(amina.text(words).first()).toBeInViewport(options);

async function picture(name, page = bench.page) {
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(1000);
        await page.screenshot({ path: `.cache/screens/workbench-${name}.${colorScheme}.png` });
    }
}

/** The page never scrolls, and the phones, the stories and both inboxes are wholly on it. */
async function expectFit(name) {
    const sizeOf = ({ scrollWidth, scrollHeight }) => ({ width: scrollWidth, height: scrollHeight });
    for (const screen of [SMALL_LAPTOP, LAPTOP]) {
        await bench.page.setViewportSize(screen);
        await picture(`${name}-${screen.width}`);
        expect.soft(await bench.page.locator('html').evaluate(sizeOf)).toEqual(screen);
        for (const part of await bench.page.locator('iframe, #stories, #sms, #push').all()) {
            await expect.soft(part).toBeInViewport({ ratio: 0.99, timeout: 2000 });
        }
    }
}

/** Waits for the step that has these words, and holds the story there. */
async function waitAt(words, options) {
    await bench.sees(words, options);
    await bench.tap('Wait here');
}

/** Goes back to Home, from however deep the story has led. */
const goHome = () =>
    expect(async () => {
        if (await amina.button('Back').last().isVisible()) await amina.button('Back').last().click({ timeout: 3000 });
        await expect(amina.button(/^Protection: /)).toBeVisible({ timeout: 1000 });
    }).toPass({ timeout: 30000 });

async function expectCalmEnding() {
    await bench.sees('That is the end of the story.', { timeout: 60000 });
    await goHome();
    await amina.sees(CALM);
}

test.beforeAll(async ({ browser }) => {
    const context = await browser.newContext({ viewport: LAPTOP });
    bench = new AppDriver(await context.newPage());
    [amina, emeka] = ['#app', '#secondApp'].map((frame) => new AppDriver(bench.page.frameLocator(frame)));
    await bench.page.goto(URLS.workbench);
    await bench.tap('Sign in as Amina');
    await amina.sees('Kitchen gas', { timeout: 60000 });
});

test.afterAll(() => bench.page.context().close());

test('one click signs Amina in, with clips and snapshots in her Media', async () => {
    await amina.sees(CALM);
    await expectFit('start');
    await amina.tap('Media');
    await expect(amina.button(/^(Clip|Snapshot), /)).toHaveCount(5);
    await picture('media');
    await amina.tap('Back');
});

test('a gas leak rings both phones, which fit the screen', async () => {
    await bench.tap('Add Emeka’s phone');
    await emeka.sees(CALM, { timeout: 60000 });
    await bench.tap('A gas leak');
    for (const phone of [amina, emeka]) await phone.sees('Get everyone out.');
    await waitAt('Emeka has tapped');
    await expectInView('On the way since');
    await expectFit('gas');
    await bench.tap('Next');
    await waitAt('He has closed the cylinder');
    for (const name of [/^Protection: .*went off/, /See what happened/]) await amina.tap(name);
    await amina.sees('Who was told');
    await picture('gas-over');
    for (const name of ['I have seen this', 'Mark as checked', 'Yes, it is safe']) await amina.tap(name);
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
    await amina.tap('Live');
    await amina.sees('Direct, on this Wi-Fi');
    await picture('visitor');
    await bench.tap('Next');
    await waitAt('has typed it');
    await expect(card('Front door')).toContainText('guestPin: opened');
    await goHome();
    await amina.tap(/^Front door.*ocked/);
    await expect(amina.text(/^Used$/), 'The plumber’s PIN and Uncle Bayo’s').toHaveCount(2);
    await amina.tap('Access log', 'tab');
    await amina.sees('Uncle Bayo');
    await bench.tap('Finish');
    await expectCalmEnding();
});

test('a night break-in sounds the siren until the PIN ends it', async () => {
    await bench.tap('A night break-in');
    await expect(amina.button('Night', 'radio')).toBeChecked();
    await expectInView(/^Armed/);
    await waitAt('No PIN, card or fingerprint was used', { timeout: 60000 });
    await expect(card('Roof siren')).toContainText('SOUNDING');
    await picture('break-in');
    await amina.tap('End this alarm for everybody');
    await amina.type('Safety PIN', DEMO.safetyPin);
    await expectCalmEnding();
    await expect(amina.button('Off', 'radio')).toBeChecked();
    await expect(card('Roof siren')).toContainText('quiet');
});

test('a stolen car is followed, cut once it stops, and driven home', async () => {
    await bench.tap('A stolen car');
    await expectInView(/^Armed/);
    await bench.sees('Somebody has started it.');
    await amina.tap('See where it is');
    await amina.sees(/^Moving/);
    await amina.sees('Sketch: invented streets');
    await expect(amina.button('Report stolen')).toBeVisible();
    await picture('theft');
    await bench.tap('Next');
    await waitAt('The thief has stopped');
    await amina.tap('Go to the engine cut');
    for (const name of ['Cut the engine', 'Cut engine']) await amina.tap(name);
    await amina.sees('Engine is cut');
    await amina.tap("It's me");
    await amina.type('Safety PIN', DEMO.safetyPin);
    await expectCalmEnding();
    await expect(card('Corolla')).toContainText('not cut');
});

test('an SOS texts a link with a map, a contact answers, and the PIN ends it', async () => {
    await bench.tap('An SOS');
    await waitAt('Both contacts have been texted', { timeout: 60000 });
    const link = await bench.page.context().newPage();
    await link.goto(await bench.page.locator('#sms a').first().getAttribute('href'));
    await expect(link.getByRole('heading', { name: 'Amina Okafor needs help' })).toBeVisible();
    await expect(link.getByText('This map is a sketch.').first()).toBeVisible();
    await picture('sos-link', link);
    const [{ name }] = DEMO.contacts;
    for (const answer of ["I'm on my way", name]) await link.getByRole('button', { name: answer }).click();
    await bench.page.bringToFront();
    await amina.sees(`${name} is on the way.`);
    await picture('sos');
    await amina.tap('End SOS');
    await amina.type('Safety PIN', DEMO.safetyPin);
    await amina.sees('SOS ended');
    await amina.tap('Done');
    await expectCalmEnding();
    await link.reload();
    await expect(link.getByText('SOS ended').first()).toBeVisible();
    await link.close();
});

test('an SOS that is left on ends on the phone when its story is finished', async () => {
    await bench.tap('An SOS');
    await waitAt('Both contacts have been texted', { timeout: 60000 });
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
    await amina.sees(/^Lekki has been offline since/);
    await amina.seesNo(/more things? to check/);
    await picture('power-cut');
    await bench.tap('Next');
    await waitAt('The light is back');
    await expect(bench.page.locator('#push')).toContainText('Zara');
    await amina.tap(/^Activity/);
    // Last week's cut has the same words, far down the list.
    await expectInView(/returned at \d\d:\d\d, after/, { timeout: 40000 });
    await picture('power-back');
    await amina.tap('Home');
    await bench.tap('Finish');
    await expectCalmEnding();
});
