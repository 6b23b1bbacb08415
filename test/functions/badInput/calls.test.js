import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { ACTION_EXAMPLES, cannedTraccar, furnishHome } from '../../support/badInput/examples.js';
import { createProbe } from '../../support/badInput/probe.js';
import { trySpoiling } from '../../support/badInput/spoiling.js';
import { newNumber } from '../../support/numbers.js';
import { newKey } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer({ outbound: cannedTraccar });
after(world.stop);

const [home, neighbours] = await Promise.all([furnishHome(world), furnishHome(world)]);
const { post, refusesOversized, undoing } = createProbe(world);
const { actions, sosActions } = world.server;
const { now, owner } = home;

const call = (name, data = null) => post(name, { data }, owner.idToken);
const act = (action, input) => call(action in sosActions ? 'sos' : 'owner', { action, id: newKey(), input });

describe('each action', () => {
    for (const name of Object.keys({ ...actions, ...sosActions })) {
        test(`${name} survives a spoiled field, and finds nothing by another owner’s id`, () =>
            undoing(async () => {
                assert.ok(ACTION_EXAMPLES[name], 'Give this action an example in support/badInput/examples.js.');
                const [mine, theirs] = [await ACTION_EXAMPLES[name](home), await ACTION_EXAMPLES[name](neighbours)];
                await trySpoiling(mine, (input) => act(name, input), 2 + 3 * Object.keys(mine).length);

                const isOwnId = (field) => /^id$|Id$/.test(field) && mine[field] !== theirs[field];
                for (const field of Object.keys(mine).filter(isOwnId)) {
                    const { status, paths } = await act(name, { ...mine, [field]: theirs[field] });
                    assert.ok(!paths.join().includes(neighbours.owner.uid), `${field} reached their data`);
                    // A plain `id` may name something new, which is then the caller's own.
                    if (field !== 'id') assert.equal(status, 404, field);
                }
            }));
    }
});

test('a spoiled call, or a name that every object has, runs no action', async () => {
    for (const [name, action] of [
        ['owner', 'account.setEndsByPinOnly'],
        ['sos', 'sos.confirmPin'],
    ]) {
        const valid = { action, id: newKey(), sentAt: now, input: ACTION_EXAMPLES[action]() };
        await trySpoiling(valid, (data) => call(name, data), 20);
        for (const inherited of ['__proto__', 'constructor']) {
            assert.equal((await call(name, { ...valid, action: inherited })).reason, 'unknownAction');
        }
    }
});

test('signing in survives a spoiled field', async () => {
    const phone = newNumber();
    await trySpoiling({ phone }, (data) => call('requestCode', data), 30);
    await world.call('requestCode', { phone });
    const code = world.sms.to(phone).at(-1).body.slice(0, 6);
    await trySpoiling({ phone, code }, (data) => call('verifyCode', data), 30);
});

test('a huge or deeply nested call is refused before anything is read', async () => {
    for (const name of ['requestCode', 'verifyCode', 'checkSignIn', 'owner', 'sos'])
        await refusesOversized(name, owner.idToken);
});
