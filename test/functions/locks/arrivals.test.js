import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { keyNamesPath } from '../../../functions/shared/keyHolders.js';
import { DAY_MS, HOUR_MS, lagosDayStart, MINUTE_MS, readClock } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { addLock } from '../../support/lockClient.js';
import { newKey } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);
afterEach(() => void (world.push.behaviour = null));

const ADAS_FINGER = { method: 'fingerprint', credentialId: 3 };
const BY_FOUR = { days: EVERY_DAY, byMin: 16 * 60, windowMin: 6 * 60 };

const passTo = (clock) => world.pass((lagosDayStart(world.now()) + readClock(clock) + DAY_MS - world.now()) % DAY_MS);

/** A new account at 06:00, with one lock. `told` gives the pushes about people since it was last called. */
async function household() {
    await passTo('06:00');
    const owner = await world.signIn();
    await owner.call('notifications.registerPush', { pushToken: newKey() });
    const newLock = (name) => addLock(world, owner, { name, heartbeatSec: 86400, capabilities: ['oneTimePins'] });
    const lock = await newLock('Back door');
    let count = 0;
    return {
        ...{ owner, lock, newLock },
        enter: (key, door = lock) => door.sync({ events: [door.event(key)] }),
        name: (key, choices) =>
            owner.call('locks.saveKeyHolder', { deviceId: lock.id, ...key, name: 'Ada', ...choices }),
        holders: async () => (await world.read(`users/${owner.uid}/keyHolders/all`))?.holders ?? [],
        told(part = 'title') {
            const fresh = world.push.to(owner.phone).slice(count);
            count += fresh.length;
            return fresh.filter(({ title }) => /\bin$/.test(title)).map((push) => push[part]);
        },
    };
}

test('only the named key is told of, once for each arrival, with the time at the door', async () => {
    const { lock, enter, name, told } = await household();
    await name(ADAS_FINGER, { tellsArrival: true });
    for (const other of [{ credentialId: 4 }, { method: 'card' }, { result: 'fail' }, { credentialId: null }]) {
        await enter({ ...ADAS_FINGER, ...other });
    }
    assert.deepEqual(told(), []);

    const events = [lock.event(ADAS_FINGER)];
    await lock.sync({ events });
    await world.pass(MINUTE_MS);
    await lock.sync({ events: [...events, lock.event({ ...ADAS_FINGER, credentialId: '3' })] });
    assert.deepEqual(told(), ['Ada came in']);

    await passTo('09:00');
    await lock.sync({
        events: [1, 2].map((hours) => lock.event({ ...ADAS_FINGER, at: world.now() - hours * HOUR_MS })),
    });
    assert.deepEqual(told('body'), ['Ada opened Back door with a fingerprint at 08:00.']);
});

test('somebody is called absent only after the lock has reported since the deadline, and their arrival follows', async () => {
    const { lock, enter, name, told } = await household();
    await name(ADAS_FINGER, { expected: BY_FOUR });
    await enter(ADAS_FINGER);
    await passTo('16:00');
    await lock.sync();
    await passTo('16:02');
    await enter({ method: 'card' });
    assert.deepEqual(told(), []);

    await lock.sync();
    assert.match(told('body').join(), /^Ada did not open Back door between 10:00 and 16:00\./);
    await passTo('17:00');
    await lock.sync();
    await enter(ADAS_FINGER);
    assert.deepEqual(told(), ['Ada came in']);

    await passTo('16:01');
    await lock.sync();
    assert.deepEqual(told(), ['Ada has not come in']);
});

for (const [cameIn, outcome] of [
    [true, 'Ada came in'],
    [false, 'Ada has not come in'],
]) {
    test(`while any of her doors is silent nothing is known, and when it returns: ${outcome}`, async () => {
        const { owner, lock, newLock, name, told } = await household();
        const [gate, card] = [await newLock('Gate'), { method: 'card', credentialId: 'A1' }];
        const { holderId } = await name(ADAS_FINGER, { expected: BY_FOUR });
        await owner.call('locks.assignKey', { deviceId: gate.id, ...card, holderId });
        await passTo('15:30');
        const events = cameIn ? [gate.event(card)] : [];
        await passTo('16:02');
        await lock.sync();
        await passTo('18:00');
        assert.match(told('body').join(), /^Ada was expected by 16:00, but Gate has not reported since 06:00\.[^,]+$/);

        await gate.sync({ events });
        await gate.sync();
        assert.deepEqual(told(), [outcome]);
    });
}

test('a notice that family read does not name a door that only the owner is shown', async () => {
    const { owner, lock, newLock, name, told } = await household();
    const gate = await newLock('Gate');
    const { holderId } = await name(ADAS_FINGER, { expected: BY_FOUR });
    await owner.call('locks.assignKey', { deviceId: gate.id, method: 'card', credentialId: 'A1', holderId });
    await owner.call('homes.shareDevice', { deviceId: lock.id, shownTo: 'owner' });
    await passTo('16:02');
    for (const door of [lock, gate]) await door.sync();
    assert.match(told('body').join(), /^Ada did not open Gate between/);
});

test('an entry before she was named counts, and one whose time is lost proves nothing either way', async () => {
    const { lock, enter, name, told } = await household();
    await passTo('15:00');
    await enter(ADAS_FINGER);
    await name(ADAS_FINGER, { expected: BY_FOUR });
    await passTo('16:10');
    await lock.sync();
    assert.deepEqual(told(), []);

    await passTo('15:00');
    await enter({ ...ADAS_FINGER, at: 0 });
    await passTo('16:01');
    await lock.sync();
    assert.deepEqual(told(), ['Cannot tell whether Ada is in']);
});

test('a held-up push never says that somebody is absent after they have come in', async () => {
    const { lock, enter, name, told } = await household();
    await name(ADAS_FINGER, { expected: BY_FOUR });
    await passTo('16:01');
    world.push.behaviour = () => Promise.reject(new Error('Down'));
    await lock.sync();
    await enter(ADAS_FINGER);
    world.push.behaviour = null;
    await world.pass(MINUTE_MS);
    assert.deepEqual(told(), ['Ada came in']);
});

test('a guest is awaited only while their PIN works, follows its name, and is forgotten with it', async () => {
    const { lock, enter, name, told, holders } = await household();
    const pin = await lock.createPin({ once: true, validTo: world.now() + 5 * DAY_MS });
    const key = { method: 'guestPin', credentialId: pin.id };
    await name(key, { name: 'Chidi', expected: BY_FOUR });
    await pin.ask('rename', { name: 'The plumber' });
    await pin.ask('freeze');
    await lock.confirm();
    await passTo('16:10');
    await pin.ask('unfreeze');
    await lock.confirm();
    assert.deepEqual(told(), []);

    await passTo('16:01');
    await lock.sync();
    await enter({ method: 'guestPin', passwordId: pin.id });
    await lock.confirm();
    assert.deepEqual([told(), await holders()], [['The plumber has not come in', 'The plumber came in'], []]);
    await assert.rejects(name(key), { reason: 'noSuchPin' });
});

test('two people cannot share a name, and names go with their lock', async () => {
    const { owner, lock, name, holders } = await household();
    await name(ADAS_FINGER);
    await assert.rejects(name({ ...ADAS_FINGER, credentialId: 4 }, { name: ' ada' }), { reason: 'duplicateName' });
    await name(ADAS_FINGER, { name: 'Adaeze' });
    assert.deepEqual(
        (await holders()).map((holder) => holder.name),
        ['Adaeze'],
    );
    await owner.call('devices.remove', { deviceId: lock.id });
    assert.deepEqual(await holders(), []);
});

test('each lock has a copy of only its own names, for the family who read its log', async () => {
    const { owner, lock, newLock, name } = await household();
    const shop = await newLock('Shop');
    const namesOn = async ({ id }) => (await world.read(keyNamesPath({ ownerId: owner.uid, id })))?.holders;
    await name(ADAS_FINGER, { expected: BY_FOUR });
    await name({ ...ADAS_FINGER, deviceId: shop.id }, { name: 'Tunde' });
    await name(ADAS_FINGER, { name: 'Adaeze' });
    const key = { deviceId: lock.id, method: 'fingerprint', credentialId: '3' };
    assert.deepEqual(await namesOn(lock), [{ name: 'Adaeze', keys: [key] }]);

    await owner.call('locks.assignKey', { ...key, holderId: null });
    assert.deepEqual([await namesOn(lock), (await namesOn(shop))[0].name], [undefined, 'Tunde']);
});
