import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { after, test } from 'node:test';

import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { newNumber } from '../../support/numbers.js';
import { ownerClient } from '../../support/ownerClient.js';
import { startTestServer, toIdToken } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

async function request(phone, typed = phone) {
    await world.call('requestCode', { phone: typed });
    const code = world.sms.to(phone).at(-1).body.slice(0, 6);
    return { code, wrong: code === '000000' ? '000001' : '000000' };
}
const verify = (phone, code) => world.call('verifyCode', { phone, code });

test('a code keeps its leading zero, is stored only as a hash, and works once', async (t) => {
    const phone = newNumber();
    t.mock.method(crypto, 'randomInt', () => 12345, { times: 1 });
    syncBuiltinESMExports();
    const { code } = await request(phone);
    syncBuiltinESMExports();

    assert.equal(code, '012345');
    assert.doesNotMatch(JSON.stringify(await world.list('signInCodes')), /"012345"|\+234/);
    assert.ok((await verify(phone, '012 345')).token);
    await assert.rejects(verify(phone, code), { reason: 'codeExpired' });
});

test('after a lost reply the same try, or a new code, signs the same phone in, and nobody else', async () => {
    const phone = newNumber();
    const attempt = async (code, attemptId = 'the-first-phones-secret') =>
        toIdToken((await world.call('verifyCode', { phone, code, attemptId })).token);
    const { code } = await request(phone);
    const tries = [await attempt(code), await attempt(code)];
    await assert.rejects(attempt(code, 'another-phones-secret'), { reason: 'codeExpired' });
    await assert.rejects(verify(phone, code), { reason: 'codeExpired' });
    const resent = await request(phone);
    tries.push(await attempt(resent.code));
    const [only, ...ghosts] = await world.list(`users/${tries[0].uid}/phones`);
    assert.deepEqual([tries.map(({ phoneId }) => phoneId), ghosts], [Array(3).fill(only.id), []]);

    await ownerClient(world.url, tries[0]).call('account.signOut');
    await assert.rejects(attempt(resent.code), { reason: 'codeExpired' });
});

test('a code expires after ten minutes', async () => {
    const phone = newNumber();
    const { code } = await request(phone);
    await world.pass(10 * MINUTE_MS);
    await assert.rejects(verify(phone, code), { reason: 'codeExpired' });
});

test('all spellings share one failure counter, which a resend does not reset', async () => {
    const phone = '+2348031234567';
    const signedIn = await world.signIn(phone);
    const { wrong } = await request(phone, '08031234567');
    const spellings = ['08031234567', '803 123 4567', '+234 0803 123 4567', '234-803-123-4567'];
    for (const [index, typed] of spellings.entries())
        await assert.rejects(verify(typed, wrong), { triesLeft: 4 - index });

    await world.pass(30 * SECOND_MS);
    const resent = await request(phone);
    await assert.rejects(verify(phone, resent.wrong), { reason: 'locked', retryInMs: 10 * MINUTE_MS });
    await world.pass(9 * MINUTE_MS);
    await assert.rejects(verify(phone, resent.code), { reason: 'locked', retryInMs: MINUTE_MS });
    await assert.rejects(request(phone), { reason: 'locked' });
    await assert.doesNotReject(signedIn.addDevice({ kind: 'tracker' }), 'the lock leaves a signed-in phone alone');

    await world.pass(MINUTE_MS);
    assert.equal((await world.signIn(phone)).uid, signedIn.uid);
});

test('of twenty wrong codes at once, only five are tried', async () => {
    const phone = newNumber();
    const { code, wrong } = await request(phone);
    const refusals = await Promise.all(Array.from({ length: 20 }, () => verify(phone, wrong).catch((error) => error)));
    assert.deepEqual(refusals.flatMap(({ triesLeft }) => triesLeft ?? []).sort(), [1, 2, 3, 4]);
    assert.equal(refusals.filter(({ reason }) => reason === 'locked').length, 16);
    await assert.rejects(verify(phone, code), { reason: 'locked' });
});

test('a resend waits 30 s, and a number gets eight codes an hour', async () => {
    const phone = newNumber();
    for (let sent = 0; sent < 8; sent++) {
        await request(phone);
        await world.pass(29 * SECOND_MS);
        if (sent === 0) await assert.rejects(request(phone), { reason: 'codeJustSent', retryInMs: SECOND_MS });
        await world.pass(SECOND_MS);
    }
    await assert.rejects(request(phone), { reason: 'tooMany' });
    assert.equal(world.sms.to(phone).length, 8);
});

test('one address gets 300 codes an hour, whatever it claims to forward for', async () => {
    const ask = (addresses) =>
        fetch(`${world.url}/requestCode`, {
            method: 'POST',
            headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': addresses },
            body: JSON.stringify({ data: { phone: newNumber() } }),
        }).then((response) => response.status);
    const before = world.sms.sent.length;
    for (let index = 0; world.sms.sent.length - before < 300 && index < 310; index++)
        await ask(`forged-${index}, carrier-a`);
    assert.equal(world.sms.sent.length - before, 300);
    assert.equal(await ask('carrier-a'), 429);
    assert.equal(await ask('carrier-b'), 200);
});

test('a text that the provider refuses is not called sent, and can be retried at once', async () => {
    const phone = newNumber();
    world.sms.behaviour = () => Promise.reject(new Error('No credit'));
    await assert.rejects(request(phone), { reason: 'smsFailed' });
    world.sms.behaviour = null;
    assert.ok((await verify(phone, (await request(phone)).code)).token);
});

test('a foreign number gets no text', async () => {
    await assert.rejects(world.call('requestCode', { phone: '+447911123456' }), {
        field: 'phone',
        message: /not Nigerian/,
    });
    assert.deepEqual(world.sms.to('+447911123456'), []);
});
