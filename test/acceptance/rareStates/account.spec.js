import { cutEngine } from '../../support/everyFeature.js';
import { test } from '../../support/fixtures.js';
import { addActivePin, GUEST, openLock } from '../../support/lockSteps.js';
import { credentialsOf } from '../../support/phoneCredentials.js';

const CAR = { kind: 'tracker', name: 'Ọkọ̀ Olúwatóbilọ́ba Adéyẹmí', capabilities: ['engineControl'] };

async function tryToDelete(app) {
    for (const name of ['Settings', 'Delete account']) await app.tap(name);
    await app.sees('This erases everything');
    for (const name of ['Delete account', 'Delete']) await app.tap(name);
    await app.sees('Check these before you delete');
}

test('a deletion that waits for a lock says when it has confirmed', async ({ app, addDevice }) => {
    const lock = await openLock({ app, addDevice });
    await addActivePin(app, GUEST, '582047');
    await lock.change({ ackDelaySec: null });
    await app.tap('Back');
    await tryToDelete(app);
    for (const name of ['Revoke them first', 'Revoke']) await app.tap(name);
    await app.sees('has not yet confirmed that its PINs are revoked');
    await app.look('delete-account-waiting');
    await lock.change({ ackDelaySec: 0 });
    await app.sees('Your devices have confirmed');
    await app.look('delete-account-confirmed');
});

test('a deletion still warns of a cut engine whose tracker was removed meanwhile', async ({ app }) => {
    const owner = await credentialsOf(app);
    const car = await owner.addDevice(CAR);
    await cutEngine(owner, car);
    await tryToDelete(app);
    await owner.call('devices.remove', { deviceId: car.id, anyway: true });
    await app.sees('Its tracker was removed first');
    await app.look('delete-account-tracker-removed');
});
