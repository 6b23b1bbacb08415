import { URLS } from '../../../dev/thisCopy.js';
import { expect, workbench } from '../../support/fixtures.js';
import { enterPin, IN_LAGOS, test } from '../../support/sosFixtures.js';

test.use(IN_LAGOS);

test('an SOS with no PIN, whose text is refused and whose microphone is busy', async ({ app, sos }) => {
    await sos.addContact();
    await app.tap('Close');
    await workbench.post('sms/refuse', { to: sos.contact, refuse: true });
    await app.tap('SOS');
    await app.sees('Not sent yet, trying again');
    await app.sees('Nobody has been texted');
    await app.look('sos-text-failed');

    await app.page.evaluate(() => void (globalThis.MediaRecorder.prototype.start = null));
    await app.tap('Record audio', 'switch');
    await expect(app.text(/^Paused$/)).toBeInViewport();
    await app.tap('Take photos', 'switch');
    await expect(app.button('Take photos', 'switch')).toBeChecked();
    await app.look('sos-capture-failed', app.text('Audio is paused.'));

    await app.tap('End SOS');
    await app.sees('Keep sharing');
    await app.look('sos-end-no-pin');
    await app.tap('End SOS');
    await expect(app.text('Some texts failed')).toBeInViewport();
    await app.look('sos-ended-text-failed');
});

test('evidence that is slow to come, or does not, and a history that goes offline', async ({ app, sos }) => {
    await sos.getReady();
    await app.tap('SOS');
    await app.tap('Take photos', 'switch');
    await app.sees(/\d uploaded/, { timeout: 60000 });
    await app.tap('End SOS');
    await enterPin(app, '2580');
    await app.tap('See trail and evidence');

    await app.page.evaluate(() => globalThis.caches.delete('maigadi-files'));
    const held = [];
    await app.page.route(/evidence.*\.jpg/, (route) => held.push(route));
    await app
        .button(/^Photo at/)
        .first()
        .click();
    await app.button('Loading', 'progressbar').waitFor();
    await app.look('sos-photo-loading');
    await Promise.all(held.map((route) => route.abort()));
    await app.sees('It did not load.');
    await app.look('sos-photo-failed');
    await app.page.unrouteAll();
    await app.tap('Retry');
    await app.button(/^Photo at/, 'img').waitFor();

    await app.open('/sos-history');
    await app.sees(/^Ended after/);
    await app.goOffline();
    await app.sees('Things may have changed.');
    await app.look('sos-history-stale');
});

test('an SOS history that is still loading, and links to an SOS that is over or deleted', async ({ app, sos }) => {
    await sos.getReady();
    const asksForHistory = (route) => route.request().postData()?.includes('sosSessions');
    await app.page.route(`${URLS.firestore}/**`, (route) => asksForHistory(route) || route.fallback());
    await app.tap(/^SOS history/);
    await app.sees('Loading your history');
    await app.look('sos-history-loading');
    await app.page.unrouteAll();

    for (const [path, words, name] of [
        ['/sos', 'No SOS is on', 'sos-none'],
        ['/sos-history/deleted', 'This SOS is gone', 'sos-gone'],
    ]) {
        await app.open(path);
        await app.sees(words);
        await app.look(name);
    }
});

test('a Cancel that is stuck and then too late, and a phone that may silence alarms', async ({ app, sos }) => {
    const setVisibility = (value) =>
        app.page.evaluate((state) => {
            Object.defineProperty(globalThis.document, 'visibilityState', { value: state, configurable: true });
            globalThis.document.dispatchEvent(new Event('visibilitychange'));
        }, value);
    await sos.getReady();
    await app.look('contacts-and-sos');
    await app.page.evaluate(() => localStorage.setItem('tray:silencer', 'doNotDisturb'));
    await sos.holdClock();
    await app.open('/notifications');
    await app.sees('Do Not Disturb can silence alarms');
    await app.look('notifications-do-not-disturb');

    await app.tap('SOS');
    for (const state of ['hidden', 'visible']) await setVisibility(state);
    await expect.poll(sos.texts).toHaveLength(1);
    await app.goOffline();
    await app.tap('Cancel');
    await app.sees(/^Unsent$/);
    await app.look('sos-cancel-stuck');
    await app.goOnline();
    await app.sees('Cancel arrived too late');
    await app.look('sos-cancel-late');
});
