import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { HOUR_MS } from '../../../functions/shared/time.js';
import { exerciseEveryFeature, SAFETY_PIN } from '../../support/everyFeature.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const failQuoting = (...inputs) => Promise.reject(new Error(`QUOTED ${JSON.stringify(inputs)}`));

test('no PIN, code, token, number or coordinate is logged, even when a failure quotes it', async (t) => {
    const owner = await world.signIn();
    const written = t.mock.method(process.stderr, 'write', () => true).mock;

    world.sms.behaviour = world.push.behaviour = failQuoting;
    const used = await exerciseEveryFeature(owner, { now: world.now, mediaStore: world.server.mediaStore });
    await assert.rejects(world.call('requestCode', { phone: owner.phone }), { reason: 'smsFailed' });

    for (const method of ['read', 'query']) t.mock.method(world.server.store, method, failQuoting);
    await assert.rejects(owner.call('account.delete', { pin: SAFETY_PIN }), { status: 500 });
    await assert.rejects(used.tracker.sync({}), { status: 500 });
    assert.ok((await fetch(`${world.url}/s/${used.shareToken}`)).status >= 500);
    await assert.rejects(world.sweep(), { message: 'Failed: sweep' });
    await assert.rejects(world.pass(HOUR_MS), { message: 'Failed: timer' });

    const log = written.calls.map((call) => call.arguments[0]).join('');
    for (const part of ['sms provider', 'push provider', 'call', 'request']) {
        assert.ok(log.includes(`Failed: ${part}`), part);
    }
    const secrets = ['QUOTED', SAFETY_PIN, '0482137', owner.phone.slice(4), owner.idToken, used.shareToken, '6.5244'];
    assert.deepEqual(
        secrets.filter((secret) => log.includes(secret)),
        [],
    );
});
