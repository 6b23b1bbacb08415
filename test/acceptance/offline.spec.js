import { URLS } from '../../dev/thisCopy.js';
import { DAY_MS, HOUR_MS } from '../../functions/shared/time.js';
import { expect, test } from '../support/fixtures.js';
import { appQueries } from '../support/indexes.js';
import { addActivePin, opens, revoke, savePin } from '../support/lockSteps.js';
import { readPhoneStorage, untilSaved } from '../support/phoneStorage.js';

const LAST_UPDATED = /Offline, last updated .*\d\d:\d\d/;
// Well short of the 20 s after which a call that was sent is given up.
const PROMPTLY = { timeout: 15000 };

const clockTimeShown = async (app) => (await app.text(LAST_UPDATED).innerText()).slice(-5);
const isServer = (url) => url.origin !== URLS.app;

test('12. Offline lock', async ({ app, addDevice }) => {
    const lock = await addDevice({ kind: 'lock', name: 'Back door', pinLength: 6 });
    await app.tap(/Back door/);
    await savePin(app, 'Chidi', '048213');
    await app.sees('Active');
    expect(await lock.change({ keypad: '048213' })).toMatchObject({ opened: true });
    await untilSaved(app.page, 'guestName');

    await app.goOffline();
    await app.page.reload();
    const lastUpdated = await clockTimeShown(app);

    // Two hours on, the sign-in token has expired.
    await app.page.addInitScript((aheadMs) => {
        const { now } = Date;
        Date.now = () => now() + aheadMs;
    }, 2 * HOUR_MS);
    await app.open('/');
    await app.tap(/Back door/);
    await app.sees(/^(Locked|Unlocked)$/);
    expect(await clockTimeShown(app)).toBe(lastUpdated);
    await app.tap('Access log', 'tab');
    await app.sees(/Chidi/);
    await app.tap('Overview', 'tab');
    await app.sees('Chidi');
    await app.look('lock-phone-offline');

    await savePin(app, 'Tunde', '739104');
    await app.sees('No connection');
    await expect(app.field('Guest name')).toHaveValue('Tunde');

    // Back online nothing is sent by itself, and a phone whose clock is wrong can still save.
    await app.goOnline();
    await expect(app.page.getByText('last updated')).toHaveCount(0);
    await app.type('Guest name', 'Bisi');
    await app.type('PIN', '582047');
    await app.tap('Save');
    await app.tap('Done');
    await app.sees('Bisi');
    await app.seesNo('Tunde');
    for (const name of ['Back', 'Settings', /^Notification defaults/]) await app.tap(name);
    await app.tap('SMS', 'switch');
    await expect(app.button('SMS', 'switch')).toBeChecked();
});

test('a slow link says so and carries a revoke, and a wrong clock changes no age', async ({ app, addDevice }) => {
    const lock = await addDevice({ kind: 'lock', name: 'Back door', pinLength: 6 });
    await app.tap(/Back door/);
    await addActivePin(app, 'Chidi', '048213');
    await untilSaved(app.page, 'Chidi');

    await app.page.addInitScript((aheadMs) => {
        const { now } = Date;
        Date.now = () => now() + aheadMs;
    }, 400 * DAY_MS);
    await app.page.route(`${URLS.firestore}/**`, () => {});
    await app.page.route(/sos\?time/, (route) => setTimeout(() => route.continue().catch(() => {}), 1500));
    await app.page.reload();
    await app.sees(/^Slow connection, last updated \d\d:\d\d$/);
    await app.look('lock-slow-connection');
    await revoke(app, 'Chidi');
    await expect.poll(() => opens(lock, '048213')).toBe(false);

    await app.goOffline();
    await app.page.reload();
    await app.sees(/^Offline, last updated \d\d:\d\d$/);
});

test('a link that dies without closing gets no write', async ({ app }) => {
    // Until the first load ends the link may count as slow, and a slow link is trusted with a write.
    await app.sees('Add your first device');
    await app.seesNo('last updated');
    for (const name of ['Settings', /^Notification defaults/]) await app.tap(name);
    await app.sees('Power cuts');
    const swallowed = [];
    await app.page.route(isServer, (route) => void swallowed.push(route.request().url()));
    await app.tap('SMS', 'switch');
    await app.sees('No connection', PROMPTLY);
    expect(swallowed.filter((url) => url.includes(':commit'))).toEqual([]);
});

test('Wi-Fi with no internet refuses writes, and keeps the cache and the alarm banner', async ({ app, addDevice }) => {
    const detector = await addDevice({ kind: 'gasDetector', name: 'Kitchen gas' });
    await detector.change({ alarm: true });
    await app.tap('Dismiss alert');
    await app.sees(/Gas alarm/i);
    await app.page.waitForFunction(() => globalThis.localStorage['persist:alarms'].includes('dismissed\\":true'));

    const swallowed = [];
    await app.page.route(isServer, (route) => void swallowed.push(route.request().url()));
    await app.page.reload();
    await app.sees('Kitchen gas');
    await app.sees(/last updated/);
    await app.look('home-connecting');
    for (const name of ['Settings', /^Notification defaults/]) await app.tap(name);
    await app.tap('SMS', 'switch');
    await app.sees('No connection', PROMPTLY);
    expect(swallowed.filter((url) => url.includes(':commit'))).toEqual([]);

    await detector.change({ alarm: false });
    for (const name of ['Back', 'Home']) await app.tap(name);
    await app.sees(LAST_UPDATED);
    await app.sees(/Gas alarm/i);
    await app.seesNo('Add your first device');

    // This also proves that the index check of every flow can read the app's queries.
    const asksForDevices = (request) => appQueries(request).some(({ collection }) => collection === 'devices');
    const listensAgain = app.page.waitForRequest(asksForDevices, { timeout: 60000 });
    await app.page.unrouteAll({ behavior: 'ignoreErrors' });
    await listensAgain;
    await app.seesNo(/last updated/);
    await app.seesNo(/Gas alarm/i);
    for (const name of ['Settings', /^Notification defaults/]) await app.tap(name);
    await expect(app.button('SMS', 'switch')).not.toBeChecked();
});

test('failing storage and a lost sign-in erase nothing that was saved', async ({ app, phone, addDevice }) => {
    await addDevice({ kind: 'smokeDetector', name: 'Landing smoke' });
    await untilSaved(app.page, 'Landing smoke');
    const savedDevices = async () =>
        Object.entries((await readPhoneStorage(app.page)).values)
            .filter(([key]) => key.startsWith('persist:devices:'))
            .join();

    await app.page.addInitScript(() => {
        const { location, Storage } = globalThis;
        if (!location.search.includes('broken')) return;
        const { getItem } = Storage.prototype;
        Storage.prototype.getItem = function (key) {
            if (key === 'persist:devices') throw new Error('Disk error');
            return getItem.call(this, key);
        };
    });
    await app.goOffline();
    await app.open('/?broken');
    await app.sees('This phone’s storage is not working');
    await expect(app.button('SOS')).toBeVisible();
    await app.look('home-storage-failing');
    expect(await savedDevices()).toContain('Landing smoke');
    await app.open('/');
    await app.sees('Landing smoke');

    // Firebase drops its user when Auth answers with a fault.
    await app.goOnline();
    const outage = { status: 503, json: { error: { message: 'UNAVAILABLE' } } };
    await app.page.route('**/accounts:lookup*', (route) => route.fulfill(outage));
    await app.page.reload();
    await app.sees('This phone was signed out');
    await app.seesNo('Landing smoke');
    await app.look('sign-in-lost');
    await app.tap('Erase what is saved');
    await app.look('sign-in-erase');
    await app.tap('Cancel');
    expect(await savedDevices()).toContain('Landing smoke');

    await app.page.unrouteAll();
    await app.page.route(`${URLS.firestore}/**`, (route) => route.abort());
    await app.signIn(phone);
    await app.sees('Landing smoke');
});
