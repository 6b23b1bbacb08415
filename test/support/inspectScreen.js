import { expect, test } from '@playwright/test';
import axe from 'axe-core';

const SIZES = {
    small: { width: 320, height: 568 },
    tablet: { width: 820, height: 1180 },
    phone: { width: 390, height: 844 },
};
const SETTLE_MS = 350;
const ALLOWANCE_MS = 30_000;

const AXE_OPTIONS = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    // The SOS link page must stay current in browsers that run no script.
    rules: { 'color-contrast-enhanced': { enabled: true }, 'meta-refresh': { enabled: false } },
};

async function findViolations(page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate((options) => globalThis.axe.run(options), AXE_OPTIONS);
    return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
}

/** Text that is fading in or out has no contrast to measure, so a violation counts only if it outlasts a fade. */
async function lastingViolations(page) {
    const found = await findViolations(page);
    if (found.length === 0) return found;
    await page.waitForTimeout(SETTLE_MS);
    return (await findViolations(page)).filter((violation) => found.includes(violation));
}

/** Pictures the page in both themes at three sizes, and runs axe-core on each theme, with text at 7:1. */
export async function inspectScreen(page, name) {
    test.setTimeout(test.info().timeout + ALLOWANCE_MS);
    for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        for (const [size, viewport] of Object.entries(SIZES)) {
            await page.setViewportSize(viewport);
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: `.cache/screens/${name}.${size}.${colorScheme}.png` });
        }
        expect.soft(await lastingViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
}
