import { expect, test } from '../support/fixtures.js';
import { addActivePin, GUEST, openLock, opens, pushTitles } from '../support/lockSteps.js';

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
    await app.look('lock-jammed');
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

test('removing a lock names its PINs before anything changes, and can revoke them first', async ({
    app,
    addDevice,
}) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, GUEST, '048213');
    await lock.change({ internet: false });
    await app.tap('Device settings');
    await app.tap('Remove device');
    await app.sees('It erases them when another account adds it');
    await app.look('remove-lock-keys');
    await app.tap('Remove');
    await expect(app.page.getByRole('alert').filter({ hasText: 'may still open the door' }).last()).toContainText(
        GUEST,
    );
    await app.look('remove-lock');
    await app.tap('Keep it');
    await lock.change({ internet: true });
    expect(await opens(lock, '048213')).toBe(true);

    await lock.change({ internet: false });
    for (const name of ['Remove device', 'Remove', 'Revoke PINs, then remove']) await app.tap(name);
    await app.sees('You have revoked its guest PINs.');
    await lock.change({ internet: true });
    await app.sees('Add your first device');
    expect(await opens(lock, '048213')).toBe(false);
    await expect.poll(lock.facts).toMatchObject({ Link: 'removed' });
});
