import { URLS } from '../../../dev/thisCopy.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { changeField } from '../../support/emulatorData.js';
import { expect, test } from '../../support/fixtures.js';
import { holdPosts } from '../../support/holdPosts.js';
import { GUEST, LOCK, savePin, startsWith } from '../../support/lockSteps.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

const LEFT_GUEST = 'Ayọ̀bámidélé Ọláńrewájú';

/** A lock that says only what the flow has it say. */
async function addBareLock(owner) {
    const lock = await owner.addDevice({ kind: 'lock', model: 'MG-L6', name: LOCK });
    const sync = (report) => lock.sync({ state: { bolt: 'locked' }, ...report });
    const answer = async (verdict) =>
        sync({ acks: (await sync()).desired.map(({ item, rev }) => ({ item, rev, ...verdict })) });
    return { ...lock, sync, answer };
}

test('a lock that has never reported, while its lists load', async ({ app }) => {
    await app.sees('Add your first device');
    await holdPosts(app.page, `${URLS.firestore}/**`);
    await addBareLock(await credentialsOf(app));
    await app.tap(startsWith(LOCK));
    await app.sees('Loading this lock’s guest PINs');
    await app.look('lock-loading');
    await app.tap('Access log', 'tab');
    await app.sees('Loading the access log');
    await app.look('access-log-loading');
});

test('PINs that start later, have expired, or were refused while on show', async ({ app }) => {
    const owner = await credentialsOf(app);
    await app.page.goto('about:blank');
    const lock = await addBareLock(owner);
    const create = (name, pin, validFrom, days) =>
        owner.call('locks.createPin', { deviceId: lock.id, name, pin, validFrom, validTo: validFrom + days * DAY_MS });
    await create(GUEST, '048213', Date.now() + 5 * DAY_MS, 365);
    const { passwordId } = await create(LEFT_GUEST, '590417', Date.now() - 3 * DAY_MS, 4);
    await lock.answer({ ok: true });
    const yesterday = { integerValue: Date.now() - DAY_MS };
    await changeField(`${lock.path}/passwords/${passwordId}`, 'validTo', { validTo: yesterday });

    await app.open(`/lock/${lock.id}`);
    await app.sees(/^Starts \w+day$/);
    await app.sees('Expired');
    await app.look('guest-pins-dated', app.text('Past guest PINs'));
    await app.tap(startsWith(LEFT_GUEST));
    await expect(app.button(/^(Rename|Extend|Freeze|Revoke)$/)).toHaveText([/Rename/, /Extend/, /Revoke/]);
    await app.look('guest-pin-expired');
    await app.tap('Close');

    await savePin(app, GUEST, '771204');
    await app.sees('You can share it once the lock has it.');
    await lock.answer({ ok: false, reason: 'duplicate' });
    await app.sees('Do not give this PIN to your guest');
    await app.seesNo(/You can share it|retry/i);
    await app.look('guest-pin-duplicate');
});

test('a long log from a lock whose clock was wrong', async ({ app }) => {
    const owner = await credentialsOf(app);
    const lock = await addBareLock(owner);
    const guest = { deviceId: lock.id, name: GUEST, pin: '048213', validFrom: Date.now() };
    const { passwordId } = await owner.call('locks.createPin', { ...guest, validTo: Date.now() + DAY_MS });
    const entry = { boot: 1, at: 0, method: 'guestPin', result: 'success', passwordId };
    await lock.sync({ events: Array.from({ length: 31 }, (_, seq) => ({ ...entry, seq })) });
    await app.tap(startsWith(LOCK));
    await app.tap('Access log', 'tab');
    await app.sees('The lock’s clock was wrong');
    await app.look('access-log-wrong-clock');
    await app.look('access-log-older', app.button('Show older'));
});

test('a link to a lock as if it were a vehicle opens the lock', async ({ app }) => {
    const lock = await addBareLock(await credentialsOf(app));
    await app.open(`/vehicle/${lock.id}`);
    await app.sees('Unlocking happens at the door');
});

test('a lock with older firmware that is reset and added again', async ({ app }) => {
    const owner = await credentialsOf(app);
    const { id: deviceId, pairingCode, answer } = await addBareLock(owner);
    const dates = { validFrom: Date.now(), validTo: Date.now() + DAY_MS };
    await owner.call('locks.createPin', { deviceId, name: GUEST, pin: '048213', ...dates });
    await answer({ ok: true });
    await app.tap(startsWith(LOCK));
    await app.look('lock-second-hand', app.text('Did this lock have another owner?'));
    await app.tap('I have checked');
    await app.seesNo('Did this lock have another owner?');

    const reset = await owner.addDevice({ kind: 'lock', model: 'MG-L6', name: LOCK, pairingCode });
    await reset.sync({ state: { bolt: 'locked', householdKeys: 0 } });
    await app.sees('Erased by a reset');
    await app.look('lock-reset', app.text('No fingerprint, card or household PIN opens this lock'));
    await app.tap('Back');
    await expect(app.button(startsWith(LOCK))).toContainText('its guest PINs are gone');
    await app.look('home-lock-reset');
});
