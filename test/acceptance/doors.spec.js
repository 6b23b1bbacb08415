import { DAY_MS, HOUR_MS, lagosDayStart } from '../../functions/shared/time.js';
import { expect, test } from '../support/fixtures.js';
import { addActivePin, GUEST, openLock, opens, pushTitles, startPin, startsWith } from '../support/lockSteps.js';

test('a one-time PIN, a night shift, an extension and a trip', async ({ app, addDevice }) => {
    await app.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    const lock = await openLock({ app, addDevice });
    await startPin(app, 'Musa the guard', '771204');
    await app.tap('Weekly', 'radio');
    for (const day of ['Saturday', 'Sunday']) await app.tap(day, 'checkbox');
    await app.type('End time', '6');
    await app.tap('Save');
    await app.look('guest-pin-unclear-hours', app.text('Add am or pm to both times.'));
    await app.type('Start time', '7pm');
    await app.tap('1 week', 'radio');
    const nights = 'every day from 19:00 to 06:00 the next day';
    await app.look('guest-pin-weekly', app.text(nights));
    await app.tap('Save');
    await app.tap('Share');
    await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toContain(nights);
    await app.tap('Done');

    await startPin(app, 'Plumber', '905172');
    await app.tap('Once', 'radio');
    await app.sees('This PIN opens the door only once');
    await app.tap('Save');
    await expect(app.button('Share')).toBeVisible();
    await app.tap('Done');

    const guardOpens = async (days, hour) =>
        (await lock.change({ keypad: '771204', clock: lagosDayStart(Date.now()) + days * DAY_MS + hour * HOUR_MS }))
            .opened;
    await lock.change({ internet: false });
    expect(await opens(lock, '905172')).toBe(true);
    for (const powered of [false, true]) await lock.change({ powered });
    expect(await opens(lock, '905172')).toBe(false);
    expect([await guardOpens(2, 3), await guardOpens(2, 12), await guardOpens(10, 3)]).toEqual([true, false, false]);
    expect((await lock.change({ keypad: '771204', clock: null })).opened).toBe(false);
    await lock.change({ internet: true });
    await app.sees(/^Used$/);

    await app.tap(/^Musa/);
    await app.tap('Extend');
    await app.look('guest-pin-extend');
    await app.tap('Save');
    await expect.poll(() => guardOpens(10, 3)).toBe(true);

    await addActivePin(app, GUEST, '048213');
    await lock.change({ ackDelaySec: null });
    await app.tap('Freeze several');
    await app.look('guest-pins-freeze-several');
    await app.tap('Freeze 2 PINs');
    await expect(app.text('Pending sync: freezing')).toHaveCount(2);
    await app.look('guest-pins-freezing', app.text(/^Used$/));
    await lock.change({ ackDelaySec: 0 });
    await expect(app.text(/^Frozen$/)).toHaveCount(2);
    expect([await guardOpens(2, 3), await opens(lock, '048213')]).toEqual([false, false]);
    for (const name of ['Unfreeze several', 'Unfreeze 2 PINs']) await app.tap(name);
    await expect(app.button(startsWith(GUEST))).toContainText('Active');

    await app.tap('Access log', 'tab');
    for (const reason of ['Outside its weekly hours', 'It had been used', 'The lock’s clock was not set'])
        await app.sees(reason);
});

test('a finger is named from the log, and the owner hears who came in', async ({ app, addDevice, phone }) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, 'Ngozi', '048213');
    await app.tap(/^Ngozi/);
    await app.tap('Arrival alerts');
    await app.tap('Tell me when Ngozi comes in', 'switch');
    await app.tap('Save');
    await app.sees('You are told when they come in.');

    for (const key of [{ fingerprint: 1 }, { card: 1 }]) await lock.change(key);
    await app.tap('Access log', 'tab');
    await app.tap(/^Fingerprint.*Tap to say whose/);
    await app.type('Name', 'Ada');
    await app.look('key-holder-new');
    await app.tap('Tell me when Ada comes in', 'switch');
    await app.tap(/^Tell me if Ada has not/, 'switch');
    await app.type('Expected by', '4pm');
    await app.look('key-holder-expected', app.text('if Ada has not opened the door between 10:00 and 16:00'));
    await app.tap('Save');
    await app.tap(/^Card.*Tap to say whose/);
    await app.tap('Ada');
    await expect(app.button(/^Ada.*Accepted/)).toHaveCount(2);

    for (const key of [{ fingerprint: 2 }, { card: 1 }, { keypad: '048213' }]) await lock.change(key);
    const arrivals = async () => (await pushTitles(phone)).filter((title) => title.endsWith('came in'));
    await expect.poll(arrivals).toEqual(['Ada came in', 'Ngozi came in']);
    await app.look('access-log-named');
    await app.tap('Overview', 'tab');
    await app.look('lock-people', app.text('Expected by 16:00 Monday to Friday.'));
    await app.tap(/^Ada.*Last came in at/);
    await app.look('key-holder-keys', app.text('Forget only takes the name off'));
    await app.tap(/^Forget the card/);
    await expect(app.button(/^Forget the/)).toHaveCount(1);
});
