import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector } from '../../support/household.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

test('repeats, a fault, silence and a late "normal" leave one standing episode', async () => {
    const { home, gas } = await homeWithDetector(world, { heartbeatSec: 10 });
    const since = world.now();
    await Promise.all([1, 1, 2].map((seq) => gas.report('alarm', { boot: 2, seq })));
    await gas.report('normal', { boot: 1, seq: 900 });
    await gas.report('fault', { boot: 2, seq: 3 });
    await world.pass(10 * MINUTE_MS);
    const { online, detector } = await gas.read();
    assert.deepEqual([online, detector.status, detector.episode, detector.alarmSince], [false, 'alarm', 1, since]);
    const quiet = home.pushes().filter(({ urgent }) => !urgent);
    assert.deepEqual(
        quiet.map(({ title }) => title),
        ['Contact lost during an alarm'],
    );
    const { status, events } = await gas.incident();
    assert.deepEqual([status, ...events.map(({ type }) => type)], ['active', 'detectorAlarm', 'silentInAlarm']);

    await gas.report('normal', { boot: 3, seq: 1 });
    assert.equal((await gas.detector()).status, 'normal');
});

test('an alarm that arrives after its "normal" is quietly pushed and texted, once', async () => {
    const { home, gas } = await homeWithDetector(world);
    await gas.report('normal', { seq: 3 });
    for (const seq of [2, 2]) await gas.report('alarm', { seq });
    await world.pass(MINUTE_MS);
    assert.deepEqual(
        home.pushes().map(({ title, urgent }) => [title, urgent]),
        [['Earlier gas alarm', false]],
    );
    assert.match(home.texts().join('\n'), /^Maigadi: Earlier gas alarm.*$/);
});

test('Dismiss covers one round of one detector', async () => {
    const { home, gas } = await homeWithDetector(world);
    const smoke = await home.addDevice({ kind: 'smokeDetector' });
    await Promise.all([gas.report('alarm'), smoke.report('alarm')]);
    await gas.see({ dismissed: true });
    const { status, alertDismissedAt, incidentId } = await gas.detector();
    assert.deepEqual([status, alertDismissedAt], ['alarm', world.now()]);
    assert.equal((await smoke.detector()).alertDismissedAt, null);

    await gas.report('normal');
    await gas.report('alarm');
    await home.call('incidents.markSeen', { incidentId, round: 1, dismissed: true });
    assert.equal((await gas.detector()).alertDismissedAt, null);
    await world.pass(30 * SECOND_MS);
    assert.equal(home.texts().length, 2);
});

test('removing the detector ends its alarm', async () => {
    const { home, gas } = await homeWithDetector(world);
    await gas.report('alarm');
    await home.call('devices.remove', { deviceId: gas.id });
    await world.pass(MINUTE_MS);
    assert.deepEqual([await gas.read(), home.texts()], [null, []]);
    assert.match(home.pushes().at(-1).body, /It was removed at .*, while still in alarm/);
});
