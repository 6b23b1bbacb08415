import { URLS } from '../../dev/thisCopy.js';
import { pageModel } from '../../functions/features/sos/page/model.js';
import { missingPage, sosPage } from '../../functions/features/sos/page/view.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/time.js';
import { expect, test } from '../support/fixtures.js';
import { windingDrive } from '../support/sosClient.js';

const OWNER = { name: 'Ọláṣùbọ̀mí Ògúnlẹ́yẹ-Akínwándé', phone: '+2348031234567' };
const STARTED_AT = Date.UTC(2027, 0, 8, 20, 14);
const TRAIL = windingDrive(STARTED_AT, HOUR_MS);
const { lat: lastLat, lng: lastLng, at: HEARD_AT } = TRAIL.at(-1);
const LAST_REPORT = { lastLat, lastLng, lastAccuracyM: 12, lastFixAt: HEARD_AT, lastHeardAt: HEARD_AT, batteryPct: 4 };

const sos = (status) => ({
    link: { kind: 'sos' },
    session: { ...OWNER, ...LAST_REPORT, status, startedAt: STARTED_AT },
    trail: TRAIL,
});
const CONFIRMED = {
    link: { ...OWNER, kind: 'checkIn', status: 'confirmed', dueAt: STARTED_AT, confirmedAt: HEARD_AT },
};

const drawnAfter = (spanMs, shown) => sosPage(pageModel(shown, HEARD_AT + spanMs), {});

test('the link page fits a small phone in the states that take hours or days to reach', async ({ visitor, page }) => {
    for (const [name, html, words] of [
        ['link-silent', drawnAfter(25 * MINUTE_MS, sos('active')), 'No signal since 22:13'],
        ['link-contact-lost', drawnAfter(7 * DAY_MS, sos('contactLost')), '7 days ago'],
        ['link-checked-in', drawnAfter(MINUTE_MS, CONFIRMED), 'Check-in confirmed'],
        ['link-missing', missingPage(), 'Nothing to show at this link'],
    ]) {
        const url = `${URLS.functions}/s/${name}`;
        await page.route(url, (route) => route.fulfill({ contentType: 'text/html', body: String(html) }));
        await page.setViewportSize({ width: 320, height: 568 });
        await page.goto(url);
        await visitor.sees(words);
        const overflows = (boxes) => boxes.some((box) => box.scrollWidth > box.clientWidth);
        expect(await page.locator('html, .top, .card').evaluateAll(overflows), name).toBe(false);
        await visitor.look(name);
    }
});
