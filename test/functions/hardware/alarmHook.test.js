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
    const before = alarm.titles().length;
    await alarm.calls('alarm');
    assert.deepEqual(alarm.titles().slice(before), ['Smoke alarm']);
    assert.equal((await alarm.read()).detector.alarmSince, world.now());
    assert.deepEqual(
        (await alarm.home.incidents()).map(({ ending }) => ending),
        ['replaced', null],
    );
    assert.doesNotMatch(alarm.home.texts().join(), /All clear/);
});

test('when the "clear" is lost, the owner can mark that alarm as checked, which is logged', async () => {
    const alarm = await smokeAlarm();
    await alarm.calls('alarm');
    const { incidentId, alarmSince: since } = (await alarm.read()).detector;
    await world.pass(DAY_MS);
    const check = (input) => alarm.home.call('incidents.markChecked', { incidentId, since, ...input });
    await assert.rejects(check({ since: since - 1 }), { reason: 'alarmReturned' });
    await Promise.all([check(), check()]);

    assert.notEqual((await alarm.read()).detector.status, 'alarm');
    const [{ ending, endedBy }] = await alarm.home.incidents();
    assert.deepEqual([ending, endedBy], ['checked', alarm.home.uid]);
    assert.deepEqual(
        (await alarm.home.activity()).map(({ title }) => title),
        ['Smoke alarm', 'Marked as checked'],
    );
    assert.match(alarm.home.texts().at(-1), /All clear\. .* Marked as checked at/);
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
