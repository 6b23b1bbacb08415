import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { paceAfter, REPORT_BURST, REPORT_GAP_MS } from '../../../functions/features/devices/pace.js';
import { transact } from '../../../functions/services/transact.js';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/time.js';
import { addOwn } from '../../support/ownHardware.js';
import { check } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();
await owner.call('notifications.registerPush', { pushToken: 'a-token' });
const alarmCount = () => world.push.to(owner.phone).filter(({ urgent }) => urgent).length;

const usedUpAt = (now) => ({ paidUntil: now + REPORT_BURST * REPORT_GAP_MS, inAlarm: false });

/** Leaves the device as a burst would have, on some other instance. */
const useUpBurst = ({ path }) =>
    transact(world.server, async (tx) => (await tx.get(path)) && tx.update(path, { pace: usedUpAt(tx.now) }));

/** Gives a function that says whether a report at that time is taken. */
function pacer(kind, pace) {
    return (now, state = {}) => {
        try {
            pace = paceAfter({ server: world.server, now }, { id: kind, kind, pace }, { state, fresh: true });
            return true;
        } catch (error) {
            assert.equal(error.reason, 'tooMany');
            return false;
        }
    };
}

test('a device may send its burst at once, and has it again after a rest', () => {
    const takenAt = (takes, now) => Array.from({ length: 10100 }).filter(() => takes(now)).length;
    const lock = pacer('lock');
    assert.deepEqual([takenAt(lock, DAY_MS), takenAt(lock, DAY_MS + HOUR_MS)], [500, 500]);
    assert.equal(takenAt(pacer('tracker'), DAY_MS), 10000);
});

test('however a detector chatters, every new alarm is taken, and at most two reports in each turn', () => {
    const step = fc.record({ gapMs: fc.nat(700), status: fc.constantFrom('normal', 'alarm', 'fault') });
    const property = fc.property(fc.array(step, { maxLength: 200, size: 'max' }), (steps) => {
        const takes = pacer('gasDetector', usedUpAt(0));
        let [now, taken, shown] = [0, 0, 'normal'];
        for (const { gapMs, status } of steps) {
            if (takes((now += gapMs), { status })) [taken, shown] = [taken + 1, status];
            if (status === 'alarm') assert.equal(shown, 'alarm');
        }
        assert.ok(taken <= 1 + 2 * Math.floor(now / REPORT_GAP_MS));
    });
    check(property);
});

test('past its burst, chatter costs one read, and an alarm still goes at once', async (t) => {
    const detector = await owner.addDevice({ kind: 'gasDetector' });
    const report = (status) => detector.sync({ state: { status } });
    await report('normal');
    await useUpBurst(detector);

    const [reads, commits] = ['read', 'commit'].map((name) => t.mock.method(world.server.store, name).mock);
    const isToldToWait = ({ status, body }) => status === 429 && body.error.retryInMs === REPORT_GAP_MS;
    for (let count = 0; count < 20; count++) await assert.rejects(report('normal'), isToldToWait);
    assert.deepEqual([reads.callCount(), commits.callCount()], [1, 0]);

    await report('alarm');
    assert.equal(alarmCount(), 1);
    await assert.rejects(report('alarm'), isToldToWait);
    await world.pass(REPORT_GAP_MS);
    await report('normal');
    assert.equal((await detector.read()).detector.status, 'normal');
});

test('an alarm that calls a secret address, and never repeats a call, gets through too', async () => {
    const { address, path } = await addOwn(owner, 'smokeAlarm');
    const call = (event) => fetch(`${world.url}/device/${address.split('/device/')[1]}/${event}`);
    await useUpBurst({ path });

    const refused = await call('clear');
    assert.deepEqual([refused.status, refused.headers.get('Retry-After')], [429, '2']);
    const before = alarmCount();
    assert.equal((await call('alarm')).status, 200);
    assert.equal(alarmCount(), before + 1);
});
