import { expect, test, workbench } from '../support/fixtures.js';

const NOT_SAVED = 'Not saved to the lock. Bring your phone near the lock and retry.';
const PAST_THE_LIMIT = { timeout: 60_000 };

const opens = async (lock, keypad) => (await lock.change({ keypad })).opened;
const pushTitles = async (phone) => (await workbench.pushTo(phone)).map(({ title }) => title);

async function openLock({ app, addDevice }, options) {
    const lock = await addDevice({ kind: 'lock', name: 'Back door', place: 'Yard', pinLength: 6, ...options });
    await app.tap(/^Back door/);
    return lock;
}

async function savePin(app, name, pin) {
    await app.tap('New guest PIN');
    await app.type('Guest name', name);
    await app.type('PIN', pin);
    await app.tap('Save');
}

async function addActivePin(app, name, pin) {
    await savePin(app, name, pin);
    await expect(app.button('Share')).toBeVisible();
    await app.tap('Done');
}

async function revoke(app, guest) {
    await app.tap(guest);
    await app.tap('Revoke');
    await app.sees('You cannot bring it back.');
    await app.tap('Revoke');
    await app.sees(/^Revoked/);
}

test.describe('on a phone set to another time zone', () => {
    test.use({ timezoneId: 'America/Los_Angeles' });

    test('2. Seven-digit PIN', async ({ app, addDevice }) => {
        const lock = await openLock({ app, addDevice }, { pinLength: 7 });
        await savePin(app, 'Chidi', '048213');
        await app.sees('This lock takes a PIN of 7 digits.');
        await app.look('guest-pin-invalid');
        await app.type('PIN', '1234567');
        await app.sees('A straight run is too easy to guess.');
        await app.tap('Close');
        await app.sees('No guest PINs');
        expect((await lock.facts())['Guest PINs']).toBe('0 of 20');

        await app.tap('New guest PIN');
        await expect(app.field('Guest name')).toHaveValue('Chidi');
        await app.tap('Generate another');
        const pin = await app.field('PIN').inputValue();
        await app.tap(/^Start day/);
        await app.look('guest-pin-calendar');
        await app.tap('Next month');
        await app.tap(/day 15 /, 'radio');
        await app.sees('The end must be after the start.');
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
    await savePin(app, 'Chidi', '048 213');
    await app.sees('Pending sync');
    await expect(app.button('Share')).toHaveCount(0);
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
    await app.sees('Chidi');
    await savePin(app, 'Ngozi', '905172');
    await app.sees('No connection');
    await app.tap('Close');
    await app.tap('Access log', 'tab');
    await app.sees('Accepted');
    await app.look('lock-offline');
});

test('4. Sync failure', async ({ app, addDevice, phone }) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, 'Plumber', '905172');
    await lock.change({ ackDelaySec: null });
    await revoke(app, /^Plumber/);

    const askedAt = Date.now();
    await savePin(app, 'Chidi', '048213');
    await app.sees('Pending sync');
    await app.tap('Done');
    await app.sees('Sync failed', PAST_THE_LIMIT);
    expect(Date.now() - askedAt).toBeGreaterThanOrEqual(30_000);
    await expect(app.text(NOT_SAVED)).toHaveCount(2);
    await app.sees('This PIN may not open the door yet');
    await app.text('Sync failed').scrollIntoViewIfNeeded();
    await app.look('lock-sync-failed');

    await app.tap('Back');
    await expect(app.button(/^Back door/)).toContainText('This PIN may still open the door');
    await app.look('home-lock-doubt');
    expect(await opens(lock, '905172')).toBe(true);
    await expect.poll(() => pushTitles(phone)).toContain('A revoked PIN was used');

    await lock.change({ ackDelaySec: 0 });
    await expect(app.button(/^Back door/)).not.toContainText('may still open');
    await app.tap(/^Back door/);
    await app.sees(/^Active$/);
    expect([await opens(lock, '905172'), await opens(lock, '048213')]).toEqual([false, true]);
});

test('a revoke shows before the server answers, and is taken back if it never arrives', async ({ app, addDevice }) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, 'Chidi', '048213');
    const held = [];
    await app.page.route('**/owner', (route) => void held.push(route));
    await revoke(app, /^Chidi/);
    await expect.poll(() => held.length).toBeGreaterThan(0);
    await Promise.all(held.map((route) => route.abort()));
    await app.sees('This PIN may still open the door');
    await app.sees(/^Active$/);
    await app.look('revoke-unsent');

    await app.page.unroute('**/owner');
    await revoke(app, /^Chidi/);
    await app.sees(/^Revoked$/);
    expect(await opens(lock, '048213')).toBe(false);
});

test('5. Freeze', async ({ app, addDevice }) => {
    const lock = await openLock({ app, addDevice }, { pinSlots: 1 });
    await addActivePin(app, 'Chidi', '048213');
    await app.tap(/^Chidi/);
    await app.look('password-actions');
    await app.tap('Freeze');
    await app.sees(/^Frozen$/);
    expect(await opens(lock, '048213')).toBe(false);

    await app.tap(/^Chidi/);
    await app.tap('Rename');
    await app.type('Guest name', 'Ọlá the driver');
    await app.tap('Save');
    await savePin(app, 'Ngozi', '905172');
    await app.sees('The lock is full.');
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

test('6. No unlock', async ({ app, addDevice, phone }) => {
    const lock = await addDevice({ kind: 'videoLock', name: 'Front door', place: 'Porch' });
    await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Locks']);
    await app.tap(/^Front door/);
    await app.sees('Unlocking happens at the door');
    await app.sees(/^Locked$/);
    for (const role of ['button', 'switch', 'slider']) await expect(app.button(/unlock|open/i, role)).toHaveCount(0);
    await app.look('lock');

    await lock.change({ askUnlock: true });
    await app.sees(/Unlock request refused at/);
    await app.sees('Maigadi never unlocks a door remotely');
    await expect.poll(lock.facts).toMatchObject({ Bolt: 'locked', 'Last try': 'remote unlock: refused' });

    for (const world of [{ fingerprint: true }, { card: true }, { keypad: '0000001' }, { jammed: true }]) {
        await lock.change(world);
    }
    await app.sees(/^Jammed$/);
    await app.tap('Access log', 'tab');
    const results = app.text(/^(Accepted|Refused)$/);
    await expect(results).toHaveText(['Refused', 'Accepted', 'Accepted']);
    await app.look('access-log');
    await app.tap('Card', 'radio');
    await expect(results).toHaveText(['Accepted']);
    await app.tap('Guest PIN', 'radio');
    await app.sees('No entries of this kind');

    await lock.change({ internet: false });
    for (let count = 0; count < 32; count++) await lock.change({ card: true });
    await lock.change({ internet: true });
    await app.tap('All', 'radio');
    await expect(results).toHaveCount(30);
    await app.tap('Show older');
    await expect(results).toHaveCount(35);
    await lock.change({ fingerprint: false });
    await expect(results).toHaveCount(36);
    await expect(results.first()).toHaveText('Refused');
    await expect(app.button('Show older')).toHaveCount(0);

    await lock.change({ batteryPct: 12 });
    await expect.poll(async () => (await pushTitles(phone)).join()).toMatch(/Lock jammed.*battery/i);
});

test('removing a lock revokes its PINs first, and names one that is unconfirmed', async ({ app, addDevice }) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, 'Chidi', '048213');
    await lock.change({ internet: false });
    await app.tap('Device settings');
    await app.tap('Remove device');
    await app.tap('Remove');
    await expect(app.page.getByRole('alert').filter({ hasText: 'may still open the door' }).last()).toContainText(
        'Chidi',
    );
    await app.look('remove-lock');

    await lock.change({ internet: true });
    await app.sees('Add your first device');
    expect(await opens(lock, '048213')).toBe(false);
    await expect.poll(lock.facts).toMatchObject({ Link: 'removed' });
});
