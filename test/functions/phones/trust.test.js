import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { z } from 'zod';

import { openSession } from '../../../functions/features/account/session.js';
import { newSafetyPinSchema } from '../../../functions/shared/account.js';
import { userPath } from '../../../functions/shared/paths.js';
import { give, homeAndNewcomer, standing, withPush } from '../../support/newcomer.js';
import { newNumber } from '../../support/numbers.js';
import { hashAsPhone, newKey, sosIdentity } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const [PIN, NEW_PIN] = ['2580', '4826'];

test('with the code alone, every action is refused but SOS, the PIN, its reset and leaving', async (t) => {
    const { newcomer } = await homeAndNewcomer(world);
    const allowed = [];
    for (const [send, actions] of [
        [newcomer.call, world.server.actions],
        [newcomer.sos, world.server.sosActions],
    ]) {
        for (const [name, action] of Object.entries(actions)) {
            actions[name] = { ...action, schema: z.any(), reads: null, run: () => void allowed.push(name) };
            t.after(() => (actions[name] = action));
            await send(name, { deviceId: newKey(), incidentId: newKey() }).catch(({ reason }) =>
                assert.equal(reason, 'untrustedPhone', name),
            );
        }
    }
    assert.deepEqual(allowed.sort(), [
        'account.signOut',
        'notifications.registerPush',
        'phones.askPinReset',
        'phones.finishPinReset',
        'sos.confirmPin',
        'sos.recordEvidence',
        'sos.report',
    ]);
});

test('the PIN admits that phone alone, and the others hear of each step', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    const third = await withPush(world, await world.signIn(home.phone));
    const { salt, hashes } = await give(newcomer, PIN);

    assert.ok(hashes.includes(hashAsPhone(salt, PIN)));
    assert.deepEqual(await Promise.all([newcomer, third].map(standing)), ['trusted', 'untrustedPhone']);
    assert.deepEqual(
        [home, newcomer, third].map((phone) => phone.pushTitles()),
        [['A new phone signed in', 'A new phone signed in', 'Your safety PIN was used on a new phone'], [], []],
    );
});

test('an alarm is texted at once, and not pushed, to an untrusted phone', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    await (await home.addDevice({ kind: 'gasDetector', name: 'Kitchen gas' })).sync({ state: { status: 'alarm' } });
    assert.deepEqual([home.pushTitles().at(-1), newcomer.pushTitles()], ['Gas alarm', []]);
    assert.match(world.sms.to(home.phone)[0].body, /Gas alarm/);
});

test('its SOS names no contact, shows no vehicle, and blocks nothing', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    await home.addCar();
    const sos = home.newSos();
    const report = () => newcomer.sos('sos.report', { ...sos.identity, status: 'active' });
    const seen = JSON.stringify([await report(), await report(), await sos.page()]);

    assert.match(home.texts()[0], /^SOS/);
    for (const secret of ['Corolla', '6.6018', ...home.contacts.flatMap(({ name, phone }) => [name, phone])]) {
        assert.ok(!seen.includes(secret), secret);
    }
    assert.equal((await world.read(userPath(home.uid))).untrustedSosId, sos.id);
    await assert.rejects(home.call('sos.delete', { id: sos.id, pin: PIN }), { reason: 'sosActive' });
    await home.call('contacts.save', { id: newKey(), name: 'Ada', phone: newNumber() });
    await home.call('account.setSafetyPin', { oldPin: PIN, pin: NEW_PIN });
    await assert.rejects(home.call('phones.signOutOthers', { pin: NEW_PIN }), { reason: 'sosOnThatPhone' });
    await home.call('phones.signOutOthers', { pin: NEW_PIN, evenDuringSos: true });
    await assert.rejects(report(), { reason: 'signedOut' });
    await home.sos('sos.end', { id: sos.id, pin: NEW_PIN });
    assert.equal((await world.read(userPath(home.uid))).untrustedSosId, null);
});

test('its SOS and its leaving do not lift the guard of a trusted phone’s SOS', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    await home.newSos().report();
    const identity = sosIdentity(world.now());
    for (const status of ['active', 'ended']) await newcomer.sos('sos.report', { ...identity, status });
    await newcomer.call('account.signOut');
    await assert.rejects(home.call('phones.signOutOthers', { pin: PIN }), { reason: 'sosActive' });
});

test('wrong tries lock for longer each time, outlast a new sign-in, and lock no trusted phone', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    const tries = await Promise.all(
        Array.from({ length: 8 }, (_, n) => give(newcomer, `000${n}`).catch((error) => error)),
    );
    assert.equal(tries.filter(({ reason }) => reason === 'wrongPin').length, 3);

    await give(home, PIN);
    const again = await world.signIn(home.phone);
    await assert.rejects(give(again, PIN), { reason: 'pinLocked', retryInMs: 15000 });
    await world.pass(15000);
    await assert.rejects(give(again, '0009'), { reason: 'wrongPin', retryInMs: 30000 });
    assert.equal(await standing(again), 'untrustedPhone');
});

test('no number of sign-ins pushes a trusted phone out', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    for (let count = 0; count < 21; count++) {
        await world.pass(1);
        await openSession(world.server, home.phone);
    }
    assert.deepEqual(await Promise.all([home, newcomer].map(standing)), ['trusted', 'signedOut']);
    assert.equal((await world.list(userPath(home.uid, 'phones'))).length, 6);
});

test('the first PIN must be given by every other phone, and a changed one need not', async () => {
    const early = await withPush(world, await world.signIn());
    const owner = await world.signIn(early.phone);
    await owner.call('account.setSafetyPin', { pin: PIN });
    assert.deepEqual([await standing(early), early.pushTitles().at(-1)], ['untrustedPhone', 'Enter your safety PIN']);
    assert.equal((await world.read(userPath(early.uid, 'phones', early.phoneId))).trustLostAt, world.now());

    await give(early, PIN);
    await owner.call('account.setSafetyPin', { oldPin: PIN, pin: NEW_PIN });
    assert.equal(await standing(early), 'trusted');
});

test('signing the others out takes the PIN, works at once, and touches no other account', async () => {
    const [{ home, newcomer }, neighbour] = [await homeAndNewcomer(world), await world.signIn()];
    await give(newcomer, PIN);
    await assert.rejects(home.call('phones.signOutOthers'), { reason: 'pinNeeded' });
    await assert.rejects(home.call('phones.signOutOthers', { pin: '0000' }), { reason: 'wrongPin' });
    assert.equal(await standing(newcomer), 'trusted');

    await home.call('phones.signOutOthers', { pin: PIN });
    assert.deepEqual(await Promise.all([home, newcomer, neighbour].map(standing)), ['trusted', 'signedOut', 'trusted']);
    assert.equal(await world.read(userPath(home.uid, 'phones', newcomer.phoneId)), null);
});

test('a phone that unlinks the number in Auth does not part it from its account', async () => {
    const { home } = await homeAndNewcomer(world);
    await world.server.auth.updateUser(home.uid, { phoneNumber: null });
    assert.equal((await world.signIn(home.phone)).uid, home.uid);
});

test('one chosen phone is signed out, with a warning if an SOS runs on it, and is told that its alarms stop', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    const spare = await withPush(world, await world.signIn(home.phone));
    for (const phone of [newcomer, spare]) await give(phone, PIN);
    await newcomer.sos('sos.report', { ...sosIdentity(world.now()), status: 'active' });
    const heard = (phone) => phone.pushTitles().includes('SOS from another of your phones');
    assert.deepEqual([home, spare, newcomer].map(heard), [true, true, false]);
    assert.deepEqual(world.sms.to(home.phone), []);

    const signOut = (caller, { phoneId }, input) => caller.call('phones.signOut', { phoneId, pin: PIN, ...input });
    await assert.rejects(signOut(newcomer, home, { evenDuringSos: true }), { reason: 'sosActive' });
    await assert.rejects(signOut(home, newcomer), { reason: 'sosOnThatPhone' });
    await assert.rejects(signOut(home, spare, { pin: NEW_PIN }), { reason: 'wrongPin' });
    await signOut(home, spare);
    assert.deepEqual(await Promise.all([home, newcomer, spare].map(standing)), ['trusted', 'trusted', 'signedOut']);
    assert.equal(spare.pushTitles().at(-1), 'This phone was signed out');
    await signOut(home, newcomer, { evenDuringSos: true });
    assert.equal(await standing(newcomer), 'signedOut');
});

test('a phone that has no token can learn whether it was signed out or its account deleted', async () => {
    const { home, newcomer } = await homeAndNewcomer(world);
    const ask = async ({ uid, phoneId }) => (await world.call('checkSignIn', { uid, phoneId })).standing;
    await home.call('phones.signOutOthers', { pin: PIN });
    assert.deepEqual(await Promise.all([home, { uid: home.uid }, newcomer].map(ask)), [
        'signedIn',
        'signedIn',
        'signedOut',
    ]);
    await home.call('account.delete', { pin: PIN });
    assert.equal(await ask(home), 'accountDeleted');
    await world.pass(1);
    assert.equal(await ask({ uid: home.uid }), 'accountDeleted');
});

test('with SMS on, a new phone is texted about', async () => {
    const owner = await world.signIn();
    const [seen] = await world.server.store.read([userPath(owner.uid)]);
    const notificationDefaults = { push: true, sms: true, inApp: true };
    await world.server.store.commit([{ path: seen.path, data: { ...seen.data, notificationDefaults }, seen }]);
    await world.signIn(owner.phone);
    assert.match(world.sms.to(owner.phone).at(-1).body, /A new phone signed in/);
});

test('a PIN that is easy to guess cannot be chosen, as a safety PIN, a duress PIN or after a reset', async () => {
    const { home } = await homeAndNewcomer(world);
    const isWeak = (pin) => !newSafetyPinSchema.safeParse(pin).success;
    assert.ok(['0000', '9999', '1234', '0123', '7890', '4321', '0987', '1212', '1122', '2000', '1311'].every(isWeak));
    assert.ok(!['2580', '7391', '1357', '4604'].some(isWeak));
    for (const [action, input] of Object.entries({
        'account.setSafetyPin': { oldPin: PIN, pin: '1234' },
        'account.setDuressPin': { pin: PIN, duressPin: '0000' },
        'phones.finishPinReset': { pin: '1111' },
    })) {
        await assert.rejects(home.call(action, input), /too easy to guess/);
    }
});
