import { signInOwner } from '../../bench/support/owner.js';
import { URLS } from '../../dev/thisCopy.js';
import { pageModel } from '../../functions/features/sos/page/model.js';
import { missingPage, sosPage } from '../../functions/features/sos/page/view.js';
import { REPORT_EVERY_MS } from '../../functions/shared/sos.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/time.js';
import { expect, test } from '../support/fixtures.js';
import { checkAccess } from '../support/inspectScreen.js';
import { addContacts, sosIdentity, windingDrive } from '../support/sosClient.js';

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

test('the link page can be read on a small phone, in the states that take hours to reach', async ({
    visitor,
    page,
}) => {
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
        for (const colorScheme of ['light', 'dark']) {
            await page.emulateMedia({ colorScheme });
            await checkAccess(page, `${name}, ${colorScheme}`);
        }
        await visitor.look(name);
    }
});

test('through a gap in the signal the page keeps the position and its age, and then goes on', async ({
    visitor,
    page,
}) => {
    const owner = await signInOwner();
    await owner.close();
    await addContacts(owner, 1);
    await owner.call('contacts.save', { id: 'contact-abroad', name: 'Ngozi', phone: '+447911123456' });
    const session = sosIdentity(Date.now());
    const report = (status, lat) =>
        owner.sos('sos.report', { ...session, status, fixes: [{ lat, lng: 3.3947, at: Date.now() }] });
    await report('active', 6.4541);
    await page.clock.install();
    await page.goto(`${URLS.functions}/s/${session.shareToken}`);
    await visitor.tap("I've called 112");
    await visitor.sees('Who are you?');
    await visitor.look('link-who');
    await visitor.tap('Ngozi');
    await visitor.sees('Ngozi has called 112.');

    await page.context().setOffline(true);
    await page.clock.fastForward(3 * MINUTE_MS);
    for (const words of ['This page cannot update.', '6.45410, 3.39470', /[34] min ago/]) await visitor.sees(words);
    await visitor.look('link-no-signal');

    await page.context().setOffline(false);
    for (const [status, words] of Object.entries({ active: '6.46000, 3.39470', ended: 'SOS ended' })) {
        await report(status, 6.46);
        await page.clock.fastForward(REPORT_EVERY_MS);
        await visitor.sees(words);
        await visitor.seesNo('This page cannot update.');
    }
});
