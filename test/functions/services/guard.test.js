import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { runAction } from '../../../functions/services/guard.js';
import { userPath } from '../../../functions/shared/paths.js';
import { CALL_LIMIT_MS } from '../../../functions/shared/timeLimit.js';
import { newNumber } from '../../support/numbers.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

test('the SOS function tells anybody the time, and nothing else', async () => {
    const answer = await fetch(`${world.url}/sos?time`);
    assert.deepEqual([await answer.json(), answer.headers.get('cache-control')], [{ time: world.now() }, 'no-store']);
    assert.equal((await fetch(`${world.url}/sos`)).status, 400);
});

test('every action refuses a missing, junk or deleted user’s token', async () => {
    const deleted = await world.signIn();
    await world.server.auth.deleteUser(deleted.uid);

    const { actions, sosActions } = world.server;
    for (const [callable, table] of Object.entries({ owner: actions, sos: sosActions })) {
        for (const action of Object.keys(table)) {
            for (const token of [undefined, 'junk', deleted.idToken]) {
                await assert.rejects(
                    world.call(callable, { action, id: randomUUID() }, token),
                    { status: 401 },
                    action,
                );
            }
        }
    }
});

const AUTH_OUTAGES = {
    'refuses connections': () => Promise.reject(Object.assign(new Error('Down'), { code: 'app/network-error' })),
    'does not answer': () => new Promise(() => {}),
};
for (const [name, verifyIdToken] of Object.entries(AUTH_OUTAGES)) {
    test(`while Auth ${name}, an SOS goes out, but not from a signed-out phone or a junk token`, async (t) => {
        const [home, gone] = [await newSosHousehold(world), await newSosHousehold(world)];
        await gone.call('account.signOut');
        const { auth } = world.server;
        t.after(() => (world.server.auth = auth));
        t.mock.method(process.stderr, 'write', () => true);
        world.server.auth = { verifyIdToken };

        await home.newSos().report();
        await assert.rejects(gone.newSos().report(), { reason: 'signedOut' });
        await assert.rejects(world.call('sos', { action: 'sos.report', id: randomUUID() }, 'junk'), { status: 401 });
        assert.deepEqual([home.texts().length, gone.texts().length], [1, 0]);
    });
}

test('a junk token is refused even where the callable lets it through, as the Functions emulator does', async () => {
    const request = { idToken: 'junk', claims: {}, data: { action: 'sos.report', id: randomUUID() } };
    await assert.rejects(runAction(world.server, world.server.sosActions, request), { reason: 'signedOut' });
});

test('a retry with the same id changes nothing', async () => {
    const owner = await world.signIn();
    const [callId, contact] = [randomUUID(), { id: randomUUID(), name: 'Ada', phone: newNumber() }];
    await owner.call('contacts.save', contact, callId);
    await owner.call('contacts.remove', { id: contact.id });
    await owner.call('contacts.save', contact, callId);
    assert.deepEqual(await world.list(userPath(owner.uid, 'contacts')), []);
});

test('an unknown action, a path for an id and a huge body are each refused', async () => {
    const owner = await world.signIn();
    await assert.rejects(owner.call('constructor'), { reason: 'unknownAction' });
    await assert.rejects(owner.call('contacts.remove', { id: '../../another-user' }), {
        reason: 'invalid',
        field: 'id',
    });
    await assert.rejects(owner.call('contacts.remove', { id: 'x'.repeat(300_000) }), { reason: 'tooLarge' });
});

test('a call that arrives after the app has given up on it changes nothing', async () => {
    const { uid, idToken } = await world.signIn();
    const call = { action: 'account.setSafetyPin', id: randomUUID(), input: { pin: '7391' }, sentAt: world.now() };
    await world.pass(CALL_LIMIT_MS + 1);

    await assert.rejects(world.call('owner', call, idToken), { reason: 'outOfDate', serverTime: world.now() });
    assert.equal((await world.read(userPath(uid))).hasSafetyPin, false);
    await world.call('owner', { ...call, sentAt: world.now() }, idToken);
    assert.equal((await world.read(userPath(uid))).hasSafetyPin, true);
});
