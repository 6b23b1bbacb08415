import { expect, test } from '../support/fixtures.js';
import {
    addActivePin,
    GUEST,
    LOCK,
    openLock,
    opens,
    pushTitles,
    revoke,
    savePin,
    startsWith,
} from '../support/lockSteps.js';

const PLUMBER = 'Babátúndé Akínwándé the plumber';
const NOT_SAVED = 'Not saved to the lock. Bring your phone near the lock and retry.';
const PAST_THE_LIMIT = { timeout: 60_000 };

test.describe('on a phone set to another time zone', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('2. Seven-digit PIN', async ({ app, addDevice }) => {
        const lock = await openLock({ app, addDevice }, { pinLength: 7 });
        await savePin(app, GUEST, '048213');
        await app.sees('This lock takes a PIN of 7 digits.');
        await app.look('guest-pin-invalid');
        await app.type('PIN', '1234567');
        await app.sees('A straight run is too easy to guess.');
        await app.tap('Close');
        await app.sees('No guest PINs');
        expect((await lock.facts())['Guest PINs']).toBe('0 of 20');

        await app.tap('New guest PIN');
        await app.tap('Restore my changes');
        await expect(app.field('Guest name')).toHaveValue(GUEST);
        await app.tap('Generate another');
        const pin = await app.field('PIN').inputValue();
        await app.tap(/^Start day/);
        await app.look('guest-pin-calendar');
        await app.tap('Next month');
        await app.tap(/day 15 /, 'radio');
        await expect(app.button(/^End day, .*16 /)).toBeVisible();
        await app.type('Start time', '2:30 pm');
        await app.tap('3 hours', 'radio');
        await app.tap('Save');
        await app.sees(/^Starts 15 /);
        await app.sees('14:30 to 17:30, Lagos time');
        expect(await opens(lock, pin)).toBe(false);
    });
});

test('3. Six-digit PIN', async ({ app, addDevice }) => {
    await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    const lock = await openLock({ app, addDevice });
    await lock.change({ ackDelaySec: null });
    await savePin(app, GUEST, '048 213');
    await app.sees('Pending sync');
    await expect(app.button('Share')).toHaveCount(0);
    await app.look('guest-pin-pending');
    expect(await opens(lock, '048213')).toBe(false);

    await lock.change({ ackDelaySec: 0 });
    await app.sees(/^Active$/);
    await app.look('guest-pin-shown');
    await app.tap('Share');
    await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toContain('PIN is 048213');
    await app.tap('Done');
    await app.seesNo(/048213|Show PIN/);
    expect(await opens(lock, '048213')).toBe(true);
    await app.tap('Access log', 'tab');
    await app.sees('Accepted');
    const stored = () => app.page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain('guestPin');
    expect(await stored()).not.toMatch(/\b048 ?213\b/);

    await app.goOffline();
    await app.page.reload();
    await app.sees('last updated');
    await app.sees(GUEST);
    await savePin(app, 'Ngozi', '905172');
    await app.sees('No connection');
    await app.look('guest-pin-offline');
    await app.tap('Close');
    await app.tap('Access log', 'tab');
    await app.sees('Accepted');
    await app.look('access-log-offline');
});

test('4. Sync failure', async ({ app, addDevice, phone }) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, PLUMBER, '905172');
    await lock.change({ ackDelaySec: null });
    await revoke(app, PLUMBER);
    await app.tap('Back');
    await app.sees(`${LOCK} has not yet removed a PIN`);
    const gate = await addDevice({ kind: 'lock', name: 'Gate', heartbeatSec: 5 });
    await gate.change({ powered: false });
    await app.tap(startsWith(LOCK));

    const askedAt = Date.now();
    await savePin(app, GUEST, '048213');
    await app.sees('Pending sync');
    await app.tap('Done');
    await app.sees('Sync failed', PAST_THE_LIMIT);
    expect(Date.now() - askedAt).toBeGreaterThanOrEqual(30_000);
    await expect(app.text(NOT_SAVED)).toHaveCount(2);
    await app.sees('This PIN may not open the door yet');
    await app.text('Sync failed').scrollIntoViewIfNeeded();
    await app.look('lock-sync-failed');

    await app.tap('Back');
    await expect(app.button(startsWith(LOCK))).toContainText('This PIN may still open the door');
    await app.look('home-lock-doubt');
    await app.tap(/^Gate.*Offline, was locked/);
    await app.sees('Was locked');
    await app.look('lock-silent');
    await app.tap('Access log', 'tab');
    await app.sees('Newer entries will arrive');
    await app.look('access-log-empty');
    await app.tap('Back');
    expect(await opens(lock, '905172')).toBe(true);
    await expect.poll(() => pushTitles(phone)).toContain('A revoked PIN was used');

    await app.page.reload();
    await lock.change({ ackDelaySec: 0 });
    await expect(app.button(startsWith(LOCK))).toContainText('A guest PIN is ready to share');
    await expect(app.button(startsWith(LOCK))).not.toContainText('may still open');
    await expect.poll(() => pushTitles(phone)).toContain('The guest PIN is ready');
    await app.tap(startsWith(LOCK));
    await app.sees(/^Active$/);
    await app.tap('Show PIN once');
    await app.sees('048213');
    expect([await opens(lock, '905172'), await opens(lock, '048213')]).toEqual([false, true]);
});

test('a revoke shows before the server answers, and is taken back if it never arrives', async ({ app, addDevice }) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, GUEST, '048213');
    const held = [];
    await app.page.route('**/owner', (route) => void held.push(route));
    await revoke(app, GUEST);
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await Promise.all(held.map((route) => route.abort()));
    await app.sees('This PIN may still open the door');
    await app.sees(/^Active$/);
    await app.look('revoke-unsent');

    await app.page.unroute('**/owner');
    await app.tap('Back');
    await app.sees(`${LOCK} has not yet removed a PIN`);
    await app.tap(startsWith(LOCK));
    await app.tap('Retry');
    await app.sees(/^Revoked$/);
    await app.look('guest-pin-revoked');
    expect(await opens(lock, '048213')).toBe(false);
});

test('5. Freeze', async ({ app, addDevice }) => {
    const lock = await openLock({ app, addDevice }, { pinSlots: 1 });
    await addActivePin(app, GUEST, '048213');
    await app.tap(startsWith(GUEST));
    await app.look('password-actions');
    await app.tap('Freeze');
    await app.sees(/^Frozen$/);
    expect(await opens(lock, '048213')).toBe(false);

    await app.tap(startsWith(GUEST));
    await app.tap('Rename');
    await app.type('Guest name', 'Ọlá the driver');
    await app.look('guest-pin-rename');
    await app.tap('Save');
    await savePin(app, 'Ngozi', '905172');
    await app.sees('The lock is full.');
    await app.look('guest-pin-refused');
    await app.tap('Done');
    await lock.change({ pinSlots: 2 });
    await app.tap('Retry');
    await app.tap('Show PIN once');
    await app.sees('905172');
    await app.tap('Done');
    await app.look('lock-passwords');

    await app.tap(/^Ọlá/);
    await app.tap('Unfreeze');
    await expect(app.button(/^Ọlá/)).toContainText('Active');
    expect(await opens(lock, '048213')).toBe(true);
});
