import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

test('sensitivity changes only when the detector confirms it', async () => {
    const { gas, act } = await homeWithDetector(world);
    const standing = async () => [(await gas.detector()).sensitivity, (await gas.read()).requests.sensitivity.status];
    async function answer(ok) {
        const [{ item, rev }] = (await gas.report('normal')).desired;
        await gas.sync({ state: { status: 'normal' }, acks: [{ item, rev, ok }] });
    }
    await act('setSensitivity', { sensitivity: 'high' });
    assert.deepEqual(await standing(), ['med', 'pending']);
    await world.pass(30 * SECOND_MS);
    assert.deepEqual(await standing(), ['med', 'unconfirmed']);
    await answer(true);
    assert.deepEqual(await standing(), ['high', 'confirmed']);
    await act('setSensitivity', { sensitivity: 'low' });
    await answer(false);
    assert.deepEqual(await standing(), ['high', 'refused']);
});

test('an unanswered test is withdrawn, so that it cannot sound hours later', async () => {
    const { home, gas, act } = await homeWithDetector(world);
    await act('test');
    await world.pass(30 * SECOND_MS);
    assert.equal((await gas.read()).requests.test.status, 'unconfirmed');
    assert.deepEqual([(await gas.report('normal')).desired, home.pushes()], [[], []]);
});

test('a test says TEST, sends no text, and neither hides nor ends a real alarm', async () => {
    const { home, gas, act } = await homeWithDetector(world);
    const testing = (status) => gas.sync({ state: { status, testing: true } });
    await testing('normal');
    await testing('normal');
    await world.pass(MINUTE_MS);
    assert.deepEqual(home.texts(), []);
    await testing('alarm');
    await testing('normal');
    assert.deepEqual(
        home.pushes().map(({ title }) => title),
        ['TEST: Gas alarm', 'Gas alarm'],
    );
    await assert.rejects(act('test'), { reason: 'inAlarm' });
});

test('each action refuses another user’s detector, and a device that is no detector', async () => {
    const [{ gas }, stranger] = [await homeWithDetector(world), await world.signIn()];
    const tracker = await stranger.addDevice({ kind: 'tracker' });
    for (const action of ['setSensitivity', 'test']) {
        for (const deviceId of [gas.id, tracker.id]) {
            const input = { deviceId, sensitivity: 'low' };
            await assert.rejects(stranger.call(`detectors.${action}`, input), { reason: 'noSuchDevice' });
        }
    }
});
