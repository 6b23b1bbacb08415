import { URLS } from '../../dev/thisCopy.js';
import { expect, test } from '../support/fixtures.js';

test('a screen says what it is loading, and stops spinning when the phone goes offline', async ({ app }) => {
    await app.sees('Add your first device');
    await app.page.route(`${URLS.firestore}/**`, () => {});
    for (const name of ['Contacts', /^SOS history/]) await app.tap(name);
    await app.sees(/^Loading .+…$/);
    await app.look('loading');

    await app.goOffline();
    await app.sees('Connect to see your history');
    await expect(app.page.getByRole('progressbar')).toHaveCount(0);
    await app.look('loading-offline');
});

test('a screen that fails to draw leaves Call 112, and Retry brings the app back', async ({ app }) => {
    await app.sees('Add your first device');
    // Every screen's header rounds up as it fits its title.
    const ceil = await app.page.evaluateHandle(() => Math.ceil);
    // It breaks only with the tap, or Home could fail first and take the button away.
    await app.page.evaluate(() =>
        globalThis.addEventListener('click', () => delete Math.ceil, { capture: true, once: true }),
    );
    await app.tap('Add device');
    await app.sees('Maigadi hit a problem');
    await ceil.evaluate((working) => void (Math.ceil = working));
    await expect(app.button('Call 112')).toBeVisible();
    await app.look('crash');

    await app.tap('Retry');
    await expect(app.button('SOS')).toBeVisible();
});

test('the second half of a double tap never lands on what has appeared beneath it', async ({ app, addDevice }) => {
    const detector = await addDevice({ kind: 'gasDetector', name: 'Cooker' });
    await app.sees('Cooker');
    const { x, y, width } = await app.button('SOS').boundingBox();
    await detector.change({ alarm: true });
    const dismiss = await app.button('Dismiss alert').boundingBox();
    await app.doubleTap('Dismiss alert', { x: x + width / 2 - dismiss.x, y: Math.max(y - dismiss.y, 0) + 20 });
    await app.tap('Settings');

    await app.doubleTap(/^Add your name/);
    await expect(app.field('Your name')).toBeFocused();
    await app.type('Your name', 'Amina');
    await app.tap('Close');
    await app.tap(/^Add your name/);
    await expect(app.field('Your name')).toHaveValue('');
    await app.look('form-reopened');
    await app.tap('Restore my changes');
    await app.doubleTap('Save');
    await app.button(/^Amina/).waitFor();

    await app.tap(/^Gas alarm: Cooker/);
    await app.tap('Dismiss alert');
    await app.tap('SOS');
    await expect(app.page).toHaveURL(/sos$/);
});

test('with safe-area insets, nothing invisible lies over the screen', async ({ visitor: app }) => {
    const session = await app.page.context().newCDPSession(app.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
    await app.open('/');
    await app.button('Send code').waitFor();
    const coveredRows = await app.page.getByRole('main').evaluate((main) => {
        const rows = Array.from({ length: globalThis.innerHeight }, (_, y) => y);
        return rows.filter((y) => !main.contains(globalThis.document.elementFromPoint(100, y)));
    });
    expect(coveredRows).toEqual([]);
});

test.describe('with reduced motion', () => {
    test.use({ contextOptions: { reducedMotion: 'reduce' } });

    test('a sheet appears without sliding, and still closes', async ({ app }) => {
        await app.tap('Settings');
        const tops = await app.page.evaluateHandle(() => {
            const seen = new Set();
            (function watch() {
                const close = globalThis.document.querySelector('[aria-label="Close"]');
                if (close) seen.add(close.getBoundingClientRect().top);
                globalThis.requestAnimationFrame(watch);
            })();
            return seen;
        });
        await app.tap(/^Add your name/);
        await app.tap('Close');
        await expect(app.page.getByRole('dialog')).toHaveCount(0);
        const inView = await tops.evaluate((seen) => [...seen].filter((top) => top < globalThis.innerHeight));
        // Its resting place, and perhaps one more as its field takes focus.
        expect(inView.length).toBeLessThanOrEqual(2);
    });
});
