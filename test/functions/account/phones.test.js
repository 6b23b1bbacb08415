import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { z } from 'zod';

import { openSession } from '../../../functions/features/account/session.js';
import { PIN_RESET_WAIT_MS } from '../../../functions/shared/account.js';
import { userPath } from '../../../functions/shared/paths.js';
import { pinResetText, pinWasResetText } from '../../../functions/shared/sosTexts.js';
import { HOUR_MS } from '../../../functions/shared/time.js';
import { newNumber } from '../../support/numbers.js';
import { hashAsPhone, newKey, sosIdentity } from '../../support/sosClient.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const [PIN, DURESS, NEW_PIN] = ['2580', '7391', '4826'];

const give = (phone, pin) => phone.sos('sos.confirmPin', { pin });
const standing = (phone) =>
    phone.call('notifications.markRead', { upTo: 0 }).then(
        () => 'trusted',
        ({ reason }) => reason,
    );
const pushesTo = ({ phoneId }) =>
    world.push.sent.filter(({ tokens }) => tokens.includes(phoneId)).map(({ title }) => title);

async function withPush(phone) {
    await phone.call('notifications.registerPush', { pushToken: phone.phoneId });
    return phone;
}

/** An account with a PIN, and one more phone that has only the code. */
async function homeAndNewcomer() {
    const home = await withPush(await newSosHousehold(world));
    return { home, newcomer: await withPush(await world.signIn(home.phone)) };
}

test('with the code alone, every action is refused but SOS, the PIN, its reset and leaving', async (t) => {
    const { newcomer } = await homeAndNewcomer();
    const allowed = [];
    for (const [send, actions] of [
        [newcomer.call, world.server.actions],
        [newcomer.sos, world.server.sosActions],
    ]) {
        for (const [name, action] of Object.entries(actions)) {
            actions[name] = { ...action, schema: z.any(), reads: null, run: () => void allowed.push(name) };
            t.after(() => (actions[name] = action));
            await send(name).catch(({ reason }) => assert.equal(reason, 'untrustedPhone', name));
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
    const { home, newcomer } = await homeAndNewcomer();
    const third = await withPush(await world.signIn(home.phone));
    const { salt, hashes } = await give(newcomer, PIN);

    assert.ok(hashes.includes(hashAsPhone(salt, PIN)));
    assert.deepEqual(await Promise.all([newcomer, third].map(standing)), ['trusted', 'untrustedPhone']);
    assert.deepEqual([home, newcomer, third].map(pushesTo), [
        ['A new phone signed in', 'A new phone signed in', 'A new phone gave your PIN'],
        [],
        [],
    ]);
});

test('an alarm is texted at once, and not pushed, to an untrusted phone', async () => {
    const { home, newcomer } = await homeAndNewcomer();
    await (await home.addDevice({ kind: 'gasDetector', name: 'Kitchen gas' })).sync({ state: { status: 'alarm' } });
    assert.deepEqual([pushesTo(home).at(-1), pushesTo(newcomer)], ['Gas alarm', []]);
    assert.match(world.sms.to(home.phone)[0].body, /Gas alarm/);
});

test('its SOS names no contact, shows no vehicle, and blocks nothing', async () => {
    const { home, newcomer } = await homeAndNewcomer();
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
    await home.call('phones.signOutOthers', { pin: NEW_PIN });
    await assert.rejects(report(), { reason: 'signedOut' });
    await home.sos('sos.end', { id: sos.id, pin: NEW_PIN });
    assert.equal((await world.read(userPath(home.uid))).untrustedSosId, null);
});

test('its SOS and its leaving do not lift the guard of a trusted phone’s SOS', async () => {
    const { home, newcomer } = await homeAndNewcomer();
    await home.newSos().report();
    const identity = sosIdentity(world.now());
    for (const status of ['active', 'ended']) await newcomer.sos('sos.report', { ...identity, status });
    await newcomer.call('account.signOut');
    await assert.rejects(home.call('phones.signOutOthers', { pin: PIN }), { reason: 'sosActive' });
});

test('wrong tries lock for longer each time, outlast a new sign-in, and lock no trusted phone', async () => {
    const { home, newcomer } = await homeAndNewcomer();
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
    const { home, newcomer } = await homeAndNewcomer();
    for (let count = 0; count < 21; count++) {
        await world.pass(1);
        await openSession(world.server, home.phone);
    }
    assert.deepEqual(await Promise.all([home, newcomer].map(standing)), ['trusted', 'signedOut']);
    assert.equal((await world.list(userPath(home.uid, 'phones'))).length, 6);
});

test('the first PIN must be given by every other phone, and a changed one need not', async () => {
    const early = await withPush(await world.signIn());
    const owner = await world.signIn(early.phone);
    await owner.call('account.setSafetyPin', { pin: PIN });
    assert.deepEqual([await standing(early), pushesTo(early).at(-1)], ['untrustedPhone', 'Give your safety PIN']);

    await give(early, PIN);
    await owner.call('account.setSafetyPin', { oldPin: PIN, pin: NEW_PIN });
    assert.equal(await standing(early), 'trusted');
});

test('signing the others out takes the PIN, works at once, and touches no other account', async () => {
    const [{ home, newcomer }, neighbour] = [await homeAndNewcomer(), await world.signIn()];
    await give(newcomer, PIN);
    await assert.rejects(home.call('phones.signOutOthers'), { reason: 'pinNeeded' });
    await assert.rejects(home.call('phones.signOutOthers', { pin: '0000' }), { reason: 'wrongPin' });
    assert.equal(await standing(newcomer), 'trusted');

    await home.call('phones.signOutOthers', { pin: PIN });
    assert.deepEqual(await Promise.all([home, newcomer, neighbour].map(standing)), ['trusted', 'signedOut', 'trusted']);
    assert.equal(await world.read(userPath(home.uid, 'phones', newcomer.phoneId)), null);
});

test('a phone that unlinks the number in Auth does not part it from its account', async () => {
    const { home } = await homeAndNewcomer();
    await world.server.auth.updateUser(home.uid, { phoneNumber: null });
    assert.equal((await world.signIn(home.phone)).uid, home.uid);
});

describe('a forgotten PIN', () => {
    const finish = (phone) => phone.call('phones.finishPinReset', { pin: NEW_PIN });

    test('is reset after 48 hours, by the phone that asked, and everyone is told once', async () => {
        const { home, newcomer } = await homeAndNewcomer();
        await home.call('account.setDuressPin', { pin: PIN, duressPin: DURESS });
        await newcomer.call('phones.askPinReset');
        await world.pass(PIN_RESET_WAIT_MS - 1);
        await newcomer.call('phones.askPinReset');
        assert.deepEqual([home.texts(0).length, home.texts(1).length], [1, 1]);
        assert.match(home.texts()[0], /reset the Maigadi safety PIN of Amina Okafor/);
        assert.match(pushesTo(home).at(-1), /asked to reset/);
        await assert.rejects(finish(newcomer), { reason: 'pinResetNotDue', retryInMs: 1 });

        await world.pass(1);
        const bystander = await world.signIn(home.phone);
        await assert.rejects(finish(bystander), { reason: 'noPinReset' });
        assert.equal(await standing(newcomer), 'untrustedPhone');
        await finish(newcomer);
        assert.equal(await standing(newcomer), 'trusted');
        await assert.rejects(finish(newcomer), { reason: 'noPinReset' });
        for (const old of [PIN, DURESS]) await assert.rejects(give(bystander, old), { reason: 'wrongPin' });
        await give(bystander, NEW_PIN);
    });

    for (const [name, pin] of Object.entries({ 'the safety PIN': PIN, 'the duress PIN': DURESS })) {
        test(`is stopped by ${name}, and not by a wrong one`, async () => {
            const { home, newcomer } = await homeAndNewcomer();
            await home.call('account.setDuressPin', { pin: PIN, duressPin: DURESS });
            await newcomer.call('phones.askPinReset');
            await assert.rejects(give(home, '0000'), { reason: 'wrongPin' });
            await assert.rejects(finish(newcomer), { reason: 'pinResetNotDue' });
            await give(home, pin);
            await world.pass(PIN_RESET_WAIT_MS + HOUR_MS);
            await assert.rejects(finish(newcomer), { reason: 'noPinReset' });
        });
    }

    test('warns the contacts not to trust the end of an SOS or check-in that it overtakes', async () => {
        const homes = await Promise.all([1, 2, 3].map(() => newSosHousehold(world)));
        await homes[0].newSos().report();
        await homes[1].call('sos.startCheckIn', { dueAt: world.now() + HOUR_MS });
        for (const home of homes) await home.call('phones.askPinReset');
        await world.pass(PIN_RESET_WAIT_MS);
        for (const home of homes) await finish(home);
        assert.deepEqual(
            homes.map((home) => /may not be their doing/.test(home.texts().at(-1))),
            [true, true, false],
        );
    });

    test('cannot be used to flood the contacts, nor to use up a trusted phone’s turn', async () => {
        const { home } = await homeAndNewcomer();
        const ask = async () => (await world.signIn(home.phone)).call('phones.askPinReset');
        for (let count = 0; count < 3; count++) await ask();
        await assert.rejects(ask(), { reason: 'tooMany' });
        await home.call('phones.askPinReset');
    });

    test('is told in one text, however long the name', () => {
        for (const write of [pinResetText, pinWasResetText]) {
            assert.ok(write({ name: 'O'.repeat(60), phone: newNumber() }).length <= 160);
        }
    });
});
