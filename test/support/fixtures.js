import { expect, test as base } from '@playwright/test';

import { AppDriver } from './AppDriver.js';
import { refuseUngrantedCapture } from './chromium.js';
import { appQueries, missingIndex } from './indexes.js';
import { newNumber } from './numbers.js';
import { workbench } from '../../dev/workbench/client.js';

export { expect, workbench };

export const test = base.extend({
    /** The number of an account that nobody has used. */
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    phone: ({}, give) => give(newNumber()),

    /** The app on a fresh install. An uncaught error fails the test, and so does a query that has no index. */
    async visitor({ page }, give) {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack || error.message));
        page.on('request', (request) =>
            errors.push(...appQueries(request).flatMap((query) => missingIndex(query) ?? [])),
        );
        await page.addInitScript(refuseUngrantedCapture);
        await give(new AppDriver(page));
        await page.unrouteAll({ behavior: 'ignoreErrors' });
        expect(errors).toEqual([]);
    },

    /** The app on Home, signed in as `phone`. */
    async app({ visitor, phone }, give) {
        await visitor.signIn(phone);
        await give(visitor);
    },

    /** Starts a simulated device on `phone`'s account, or on none with `ownerPhone: undefined`. */
    async addDevice({ phone }, give) {
        const started = [];
        await give(async (options) => {
            const device = await workbench.startDevice({ ownerPhone: phone, ...options });
            started.push(device);
            return device;
        });
        await Promise.all(started.map((device) => device.stop()));
    },
});
