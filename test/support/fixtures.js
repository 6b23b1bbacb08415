import { expect, test as base } from '@playwright/test';

import { AppDriver } from './AppDriver.js';
import { refuseUngrantedCapture } from './chromium.js';
import { appQueries, missingIndex } from './indexes.js';
import { newNumber } from './numbers.js';
import { workbench } from '../../dev/workbench/client.js';
import { lagosDayStart, MINUTE_MS, pause, SECOND_MS } from '../../functions/shared/time.js';

export { expect, workbench };

const LONGEST_FLOW_MS = 3 * MINUTE_MS;

export const test = base.extend({
    /** A time is worded differently once the day has changed, so a flow that could cross midnight waits for it. */
    withinOneDay: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
        async ({}, give) => {
            const startsAt = lagosDayStart(Date.now() + LONGEST_FLOW_MS) + 5 * SECOND_MS;
            await pause(Math.max(0, startsAt - Date.now()));
            await give();
        },
        { auto: true, timeout: 2 * LONGEST_FLOW_MS },
    ],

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
