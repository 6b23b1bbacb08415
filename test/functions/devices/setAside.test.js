import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { readReport } from '../../../functions/features/devices/readReport.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector, newHousehold } from '../../support/household.js';
import { addLock } from '../../support/lockClient.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const fieldsIn = ({ setAside }) => setAside.map(({ field }) => field);

test('an alarm rings beside a bad battery level, which is named and leaves the last one standing', async () => {
    const { home, gas } = await homeWithDetector(world);
    assert.equal((await gas.sync({ state: { status: 'normal', batteryPct: 90 } })).setAside, undefined);
    const reply = await gas.sync({ state: { status: 'alarm', batteryPct: 87.5 }, acks: 'none' });
    assert.deepEqual(fieldsIn(reply), ['state.batteryPct', 'acks']);
    assert.deepEqual([home.pushes()[0].urgent, (await gas.read()).batteryPct], [true, 90]);
});

test('bad counters refuse a report and change nothing, unless it is an alarm', async () => {
    const { home, gas } = await homeWithDetector(world);
    await gas.report('normal');
    const before = await gas.read();
    await assert.rejects(
        gas.report('fault', { seq: '2' }),
        ({ status, body }) => status === 400 && body.error.field === 'seq',
    );
    assert.deepEqual(await gas.read(), before);
    for (const seq of [-32768, -32767]) assert.deepEqual(fieldsIn(await gas.report('alarm', { seq })), ['seq']);
    assert.deepEqual(
        home.pushes().map(({ urgent }) => urgent),
        [true],
    );
});

test('a status that cannot be read clears no alarm, and is no sign of health', async () => {
    const { gas } = await homeWithDetector(world);
    await gas.report('alarm');
    const heardAt = world.now();
    await world.pass(SECOND_MS);
    assert.deepEqual(fieldsIn(await gas.sync({ state: { status: 'fine', batteryPct: 55 } })), ['state.status']);
    assert.deepEqual(fieldsIn(await gas.sync({ state: 'normal' })), ['state']);
    const { detector, lastSeenAt, batteryPct } = await gas.read();
    assert.deepEqual([detector.status, lastSeenAt, batteryPct], ['alarm', heardAt, 55]);
});

test('a lock with a bad event, answer or bolt still gets its revoke, and the rest is logged', async () => {
    const lock = await addLock(world, await newHousehold(world));
    const pin = await lock.createPin();
    await lock.confirm();
    await pin.ask('revoke');

    const events = [
        lock.event(),
        lock.event({ method: 'face' }),
        null,
        lock.event({ method: 'guestPin', passwordId: 7 }),
    ];
    const reply = await lock.sync({ events, state: { bolt: 'ajar' } });
    assert.deepEqual(fieldsIn(reply), ['state.bolt', 'events.1.method', 'events.2', 'events.3.passwordId']);
    assert.deepEqual((await lock.log()).map(({ method }) => method).sort(), ['card', 'guestPin']);
    assert.equal((await lock.read()).lock.bolt, 'locked');

    const [{ item, rev, value }] = reply.desired;
    assert.deepEqual(value, { state: 'revoked' });
    const answered = await lock.sync({
        acks: [
            { item, ok: true },
            { item, rev, ok: true, reason: null },
        ],
    });
    assert.deepEqual([fieldsIn(answered), answered.desired], [['acks.0.rev', 'acks.1.reason'], []]);
});

test('a wait or a list that is too long is cut down, and a flood of rubbish is named only in part', () => {
    const events = Array.from({ length: 101 }, (_, seq) => ({ boot: 1, seq, at: 0, method: 'card', result: 'fail' }));
    const body = { boot: 1, seq: 1, state: { bolt: 'locked' } };
    const report = readReport(world.server, 'lock', { ...body, waitSec: 300, events });
    assert.deepEqual([fieldsIn(report), report.waitSec, report.events[0].seq], [['waitSec', 'events'], 120, 1]);
    const flood = readReport(world.server, 'lock', { ...body, acks: Array(100).fill({}) });
    assert.deepEqual([flood.acks, flood.setAside.length], [[], 20]);
});
