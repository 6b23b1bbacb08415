import { expect } from '@playwright/test';

import { inspectScreen } from './inspectScreen.js';
import { URLS } from '../../dev/thisCopy.js';
import { workbench } from '../../dev/workbench/client.js';

/** One phone: drives the app in a page by the words and accessible names that a user meets. */
export class AppDriver {
    constructor(page) {
        this.page = page;
    }

    /** A string must be the whole name; use a pattern for a card or row, whose name is all of its text. */
    button(name, role = 'button') {
        return this.page.getByRole(role, { name, exact: true });
    }

    /** Taps the last match, which is the one on a sheet or dialog when one is open. */
    tap(name, role) {
        return this.button(name, role).last().click();
    }

    /** Two taps on one spot of a button, whatever is there by the second. It then waits for any sheet to slide. */
    async doubleTap(name, position) {
        await this.button(name).last().hover({ position });
        for (const pauseMs of [120, 600]) {
            await this.page.mouse.down();
            await this.page.mouse.up();
            await this.page.waitForTimeout(pauseMs);
        }
    }

    field(label) {
        return this.#onScreen(this.page.getByLabel(label, { exact: true }).and(this.page.locator('input, textarea')));
    }

    type(label, text) {
        return this.field(label).last().fill(text);
    }

    text(words) {
        return this.#onScreen(this.page.getByText(words));
    }

    sees(words, options) {
        return expect(this.text(words).first()).toBeVisible(options);
    }

    seesNo(words, options) {
        return expect(this.text(words)).toHaveCount(0, options);
    }

    open(path) {
        return this.page.goto(URLS.app + path);
    }

    async requestCode(phone) {
        await this.open('/');
        await this.type('Phone number', phone);
        await this.tap('Send code');
        await this.field('Sign-in code').waitFor();
        return (await workbench.smsTo(phone)).findLast(({ body }) => /^\d{6} /.test(body)).body.slice(0, 6);
    }

    /** On an account that has a safety PIN, the phone is untrusted unless it gives the `pin`. */
    async signIn(phone, pin) {
        await this.type('Sign-in code', await this.requestCode(phone));
        await this.button('SOS').waitFor();
        if (!pin) return;
        await this.type('Safety PIN', pin);
        await this.button('Settings').waitFor();
    }

    /** Types a new safety PIN twice, as the last step of adding a first device asks. */
    async choosePin(pin = '2580') {
        for (const prompt of ['Choose four digits', 'Type it once more']) {
            await this.sees(prompt);
            await expect(this.field('Safety PIN')).toHaveValue('');
            await this.type('Safety PIN', pin);
        }
    }

    /** Airplane mode. The app's own files still load, as they would on a phone, so a reload is a cold start. */
    async goOffline() {
        await this.page.route(`${URLS.app}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
        // Chromium takes a page served this way for a public site, which may not call loopback unasked.
        await this.page.context().grantPermissions(['local-network-access']);
        await this.page.context().setOffline(true);
    }

    async goOnline() {
        await this.page.context().setOffline(false);
        await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    }

    /** Names a state for `npm run screens` to picture, scrolled to the locator `inView`, and to check with axe-core. */
    async look(name, inView) {
        if (process.env.MAIGADI_SCREENS) await inspectScreen(this.page, name, inView);
    }

    // Screens behind the present one stay in the page.
    #onScreen(locator) {
        return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
    }
}
