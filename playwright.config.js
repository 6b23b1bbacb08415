import { fileURLToPath } from 'node:url';

import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './test/support/chromium.js';

export default defineConfig({
    testDir: 'test/acceptance',
    // These exist to be pictured, and would slow an ordinary run.
    testIgnore: process.env.MAIGADI_SCREENS ? [] : '**/rareStates/**',
    outputDir: '.cache/acceptance',
    fullyParallel: true,
    // Most of a test's time goes on waiting for the product's own deadlines.
    workers: 4,
    timeout: 180_000,
    expect: { timeout: 20_000 },
    forbidOnly: Boolean(process.env.CI),
    // A busy machine can stall an emulator past a wait. `.ci/run` ends by naming each flow that needed its retry.
    retries: process.env.CI ? 1 : 0,
    reporter: [['list'], [fileURLToPath(new URL('test/support/RetryReporter.js', import.meta.url))]],
    use: {
        viewport: { width: 390, height: 844 },
        colorScheme: 'dark',
        timezoneId: 'Africa/Lagos',
        actionTimeout: 30_000,
        screenshot: 'only-on-failure',
        // A page does not live long enough to repay the optimising compilers.
        launchOptions: chromiumOptions('--js-flags=--no-maglev --no-turbofan'),
    },
});
