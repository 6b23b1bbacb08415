import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { DAY_MS } from '../../../functions/shared/time.js';
import { newHousehold } from '../../support/household.js';
import { addOwn, sendQuery } from '../../support/ownHardware.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

async function smokeAlarm() {
    const home = await newHousehold(world);
    const { deviceId, address, path } = await addOwn(home, 'smokeAlarm', world);
    return {
        home,
        deviceId,
        address,
        read: () => world.read(path),
        titles: () => home.pushes().map(({ title }) => title),
        async calls(...events) {
            for (const event of events) assert.equal(await sendQuery(`${address}/${event}`), 200);
        },
    };
}

test('calls count in order of arrival, and a test ends no alarm', async () => {
    const alarm = await smokeAlarm();
    await alarm.calls('clear', 'alarm', 'alarm', 'test');
    assert.equal((await alarm.read()).detector.status, 'alarm');
    await alarm.calls('clear', 'alarm');
    assert.deepEqual(alarm.titles(), ['Smoke alarm', 'Smoke alarm']);
});

test('an alarm is raised afresh when the last "clear" was lost', async () => {
    const alarm = await smokeAlarm();
    await alarm.calls('alarm');
    await world.pass(DAY_MS);
    await alarm.calls('alarm');
    assert.deepEqual(alarm.titles(), ['Smoke alarm', 'Smoke alarm']);
    assert.equal((await alarm.read()).detector.alarmSince, world.now());
});

test('it is never online or found silent, and tells of each test and a low battery', async () => {
    const alarm = await smokeAlarm();
    await sendQuery(`${alarm.address}/test`, { battery: '${not filled in}' });
    assert.equal((await alarm.read()).online, false);
    await world.pass(7 * DAY_MS);
    await sendQuery(`${alarm.address}/test`, { battery: 12 });
    assert.deepEqual(alarm.titles().sort(), ['Low battery', 'TEST: Smoke alarm', 'TEST: Smoke alarm']);
    await assert.rejects(alarm.home.call('detectors.test', { deviceId: alarm.deviceId }), {
        reason: 'unsupported',
    });
});
