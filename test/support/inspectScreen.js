import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { expect, test } from '@playwright/test';

const AXE_SOURCE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

const SIZES = {
    // A browser has no large-text setting. This has the room of a 360 by 760 phone on which everything is half as large again.
    magnified: { width: 240, height: 506 },
    small: { width: 320, height: 568 },
    tablet: { width: 820, height: 1180 },
    phone: { width: 390, height: 844 },
};
// The flows' own theme and size come last, so that a flow goes on as it was.
const SIZES_BY_THEME = { light: ['tablet', 'small', 'phone'], dark: ['magnified', 'small', 'phone'] };
const SETTLE_MS = 350;
const ALLOWANCE_MS = 30_000;

const AXE_OPTIONS = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    resultTypes: ['violations'],
    // The SOS link page must stay current in browsers that run no script.
    rules: { 'color-contrast-enhanced': { enabled: true }, 'meta-refresh': { enabled: false } },
};

async function findViolations(page) {
    if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE_SOURCE);
    const violations = await page.evaluate(
        async (options) => (await globalThis.axe.run(options)).violations,
        AXE_OPTIONS,
    );
    return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => ({
            what: `${id} at ${node.target}`,
            why: node.failureSummary,
            html: node.html.slice(0, 200),
        })),
    );
}

/** Text that is fading in or out has no contrast to measure, so a violation counts only if it outlasts a fade. */
async function lastingViolations(page) {
    const found = await findViolations(page);
    if (found.length === 0) return found;
    await page.waitForTimeout(SETTLE_MS);
    return (await findViolations(page)).filter(({ what }) => found.some((first) => first.what === what));
}

/** Runs axe-core on the page as it is, with text at 7:1. */
export async function checkAccess(page, name) {
    expect.soft(await lastingViolations(page), name).toEqual([]);
}

/** Pictures the page in each theme at three sizes, and checks each theme's access. */
export async function inspectScreen(page, name, inView) {
    test.setTimeout(test.info().timeout + ALLOWANCE_MS);
    for (const [colorScheme, sizes] of Object.entries(SIZES_BY_THEME)) {
        await page.emulateMedia({ colorScheme });
        for (const size of sizes) {
            await page.setViewportSize(SIZES[size]);
            await page.waitForTimeout(SETTLE_MS);
            await inView?.evaluate((element) => element.scrollIntoView({ block: 'center' }));
            await page.screenshot({ path: `.cache/screens/${name}.${size}.${colorScheme}.png` });
        }
        await checkAccess(page, `${name}, ${colorScheme}`);
    }
}
