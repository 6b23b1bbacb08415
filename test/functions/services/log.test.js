import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { logFailure } from '../../../functions/services/log.js';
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
    assert.match(log, /"cause":"QUOTED /);
    const secrets = [owner.uid, SAFETY_PIN, '0482137', owner.phone.slice(4), owner.idToken, used.shareToken, '6.5244'];
    assert.deepEqual(
        secrets.filter((secret) => log.replaceAll(process.cwd(), '').includes(secret)),
        [],
    );
});

const SENT = ['SOS! amina Okafor +2348031234567 needs help. 10:00 WAT, near 6.5244,3.3792 https://x.example/s/abc'];

const CAUSES = [
    ['HTTP 402 Insufficient balance', 'HTTP 402 Insufficient balance'],
    ["Cannot read properties of null (reading 'phones')", 'Cannot read properties of null (reading phones )'],
    ["Can't reach +234 (803) 123-4567 or 08031234567", "Can't reach … or …"],
    [`Refused: ${SENT[0]}`, 'Refused: …'],
    ['Body begins SOS! amina Oka', 'Body begins …'],
    ['The word Okafor is banned', 'The word … is banned'],
    ['Code 048213, PIN 2580, at 6.52,3.37', 'Code …, PIN …, at …'],
    ['No document at users/abc/devices/def for ada@example.com', 'No document at … for …'],
    [`Bad name 'Ada's room' in "Lekki`, 'Bad name … in …'],
    ['400 {"name":"Ada","error":"Sender not approved"}', '400 { name :…, error : Sender not approved }'],
    ['Key sk_live_8f3k2m9x7q is wrong', 'Key … is wrong'],
];

test('a failure’s cause is logged, without what could be personal', (t) => {
    const written = t.mock.method(process.stderr, 'write', () => true).mock;
    function logged(error) {
        logFailure('test', { sent: SENT })(error);
        return JSON.parse(written.calls.at(-1).arguments[0]).cause;
    }
    for (const [message, cause] of CAUSES) assert.equal(logged(new Error(message)), cause);
    const wrapped = new TypeError('fetch failed', { cause: new Error('connect ECONNREFUSED') });
    assert.equal(logged(wrapped), 'fetch failed, because: connect ECONNREFUSED');
});
