import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import fc from 'fast-check';

import { ACTION_EXAMPLES, furnishHome } from '../../support/badInput/examples.js';
import { createProbe } from '../../support/badInput/probe.js';
import { RUNS_TIMES, trySpoiling } from '../../support/badInput/spoiling.js';
import { oddText } from '../../support/badInput/values.js';
import { check } from '../../support/properties.js';
import { sosIdentity } from '../../support/sosClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const home = await furnishHome(world);
const { devices, now, owner } = home;
const { undoing } = createProbe(world);

describe('the SOS page', () => {
    async function open(path, options) {
        const response = await fetch(`${world.url}/s/${path}`, options);
        // The page ends with its own script, which keeps it current. No other may appear.
        const page = (await response.text()).replace(/<script>((?!<\/?script)[^])*<\/script><\/body><\/html>$/, '');
        assert.doesNotMatch(page, /<script|NaN|undefined|Infinity/);
        return response.status;
    }

    test('is drawn from any report that was accepted', () => {
        const valid = ACTION_EXAMPLES['sos.report'](home);
        const attempt = (input) =>
            undoing(async () => {
                const answer = await owner.sos('sos.report', input).catch((refusal) => refusal);
                for (const view of ['', '?view=trail']) {
                    assert.equal(await open(valid.shareToken + view), answer.reason ? 404 : 200);
                }
                return answer;
            });
        return trySpoiling(valid, attempt, 12);
    });

    test('ignores an odd query or method, and finds nothing at an odd address', () =>
        undoing(async () => {
            const session = sosIdentity(now);
            await owner.sos('sos.report', { ...session, status: 'active' });
            const property = fc.asyncProperty(
                oddText,
                fc.constantFrom('GET', 'POST', 'DELETE'),
                async (text, method) => {
                    assert.equal(await open(`${session.shareToken}?view[${text}]=${text}`, { method }), 200);
                    assert.equal(await open(`x${text.replaceAll('/', '%2F')}`, { method }), 404);
                },
            );
            await check(property, { numRuns: 12 * RUNS_TIMES });
        }));
});

test('with every limit on rate used up, an SOS and an alarm still go out', async () => {
    const { store } = world.server;
    const usedUp = (record) =>
        record.path.startsWith('rateLimits/') ? { ...record, data: { count: Infinity, expiresAt: now + 1 } } : record;
    world.server.store = { ...store, read: async (paths) => (await store.read(paths)).map(usedUp) };
    await assert.rejects(owner.call('contacts.drill'), { reason: 'tooMany' });
    const guess = () => owner.sos('sos.confirmPin', { pin: '0000' }).catch(({ reason }) => reason);
    while ((await guess()) === 'wrongPin');
    assert.equal(await guess(), 'pinLocked');

    const alarmCount = () => world.push.to(owner.phone).filter(({ urgent }) => urgent).length;
    const alarms = [
        () => devices.gasDetector.sync({ state: { status: 'alarm' } }),
        () => fetch(`${devices.smokeAlarm.address}/alarm`),
    ];
    for (const raise of alarms) {
        const before = alarmCount();
        await raise();
        assert.equal(alarmCount(), before + 1);
    }
    for (let round = 0; round < 5; round++) {
        const session = sosIdentity(now);
        await owner.sos('sos.report', { ...session, status: 'active' });
        assert.ok(world.sms.to(home.contact.phone).at(-1).body.endsWith(session.shareToken));
    }
});
