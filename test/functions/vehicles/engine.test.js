import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { isEngineCut, mayEngineBeCut } from '../../../functions/shared/engine.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { HOME } from '../../support/drives.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const owner = await world.signIn();

async function carAt(speedKmh) {
    const tracker = await owner.addDevice({ kind: 'tracker', capabilities: ['engineControl'] });
    const offered = async (report) => (await tracker.sync(report)).desired.find(({ item }) => item === 'engine');
    const car = {
        ...tracker,
        offered,
        command: (action, id) => owner.call('vehicles.commandEngine', { deviceId: tracker.id, action }, id),
        answer: ({ item, rev }, ok = true) => offered({ acks: [{ item, rev, ok }] }),
        async reports(kmh, state) {
            await world.pass(SECOND_MS);
            return offered({ positions: [{ ...HOME, at: world.now(), speedKmh: kmh }], state });
        },
        async outcome() {
            const { status, reason } = (await tracker.read()).vehicle.engine.command;
            return reason ?? status;
        },
    };
    await car.reports(speedKmh);
    return car;
}

test('20 km/h passes, and only the tracker’s answer makes the engine cut', async () => {
    const car = await carAt(20);
    await world.pass(30 * SECOND_MS);
    const held = car.offered({ waitSec: 25 });
    await car.command('cut');
    const cut = await held;
    assert.deepEqual(cut.value, { action: 'cut', expiresAt: world.now() + 30 * SECOND_MS });
    assert.equal(isEngineCut(await car.read()), false);
    assert.equal(await car.answer(cut), undefined);
    assert.equal(isEngineCut(await car.read()), true);
});

test('20.1 km/h is refused with the explanation, even if the ignition reads off', async () => {
    const car = await carAt(20.1);
    await assert.rejects(car.command('cut'), { reason: 'tooFast', message: /20\.1 km\/h.*above 20 km\/h/ });
    await car.reports(60, { ignition: false });
    await assert.rejects(car.command('cut'), { reason: 'tooFast' });
    assert.equal(await car.reports(0), undefined);
});

test('a fix with no speed does not wipe out the 60 km/h of a second before', async () => {
    const car = await carAt(60);
    await car.reports(null, { ignition: false });
    await assert.rejects(car.command('cut'), { reason: 'tooFast' });
});

test('a slow fix from a clock that ran ahead does not hide the speed after it', async () => {
    const car = await carAt(0);
    await car.sync({ positions: [{ ...HOME, at: world.now() + 50 * SECOND_MS, speedKmh: 0 }] });
    await car.reports(60);
    await assert.rejects(car.command('cut'), { reason: 'tooFast' });
});

test('a fast report whose counters have fallen back holds a cut back', async () => {
    const car = await carAt(0);
    await car.offered({ boot: 0, seq: 0, positions: [{ ...HOME, at: 0, speedKmh: 110 }] });
    await car.command('cut');
    assert.equal(await car.offered(), undefined);
    assert.equal((await car.reports(0)).value.action, 'cut');
});

test('a speed that comes with a reset clock holds a cut back until the car is slow again', async () => {
    const car = await carAt(0);
    await car.sync({ positions: [{ ...HOME, at: 1000, speedKmh: 60 }], state: { ignition: false } });
    assert.equal((await car.command('cut')).status, 'checking');
    assert.equal((await car.reports(5)).value.action, 'cut');
});

test('a report that the ignition is off passes without a fix', async () => {
    const car = await carAt(60);
    await world.pass(5 * MINUTE_MS);
    await car.sync({ state: { ignition: false } });
    assert.equal((await car.command('cut')).status, 'sent');
});

test('an old fix makes the server ask for a report, which then decides', async () => {
    for (const [speedKmh, outcome] of Object.entries({ 10: 'sent', 70: 'tooFast' })) {
        const car = await carAt(0);
        await world.pass(31 * SECOND_MS);
        await car.command('cut');
        assert.deepEqual(
            (await car.sync({})).desired.map(({ item }) => item),
            ['report'],
        );
        assert.equal(Boolean(await car.reports(Number(speedKmh))), outcome === 'sent');
        assert.equal(await car.outcome(), outcome);
    }
});

test('neither a derived speed nor a buffered fix counts, so the cut is refused', async () => {
    const car = await carAt(null);
    await world.pass(5 * MINUTE_MS);
    await car.command('cut');
    assert.equal(await car.offered({ positions: [{ ...HOME, at: world.now() - MINUTE_MS, speedKmh: 0 }] }), undefined);
    assert.equal(await car.reports(null), undefined);
    assert.equal((await world.read(`${car.path}/vehicle/live`)).position.speedKmh, 0);
    await world.pass(30 * SECOND_MS);
    assert.equal(await car.outcome(), 'noReport');
    assert.equal(mayEngineBeCut(await car.read()), false);
});

test('a cut is never queued, even when its timer is lost', async () => {
    const car = await carAt(0);
    await car.command('cut');
    world.loseTimers();
    await world.pass(20 * MINUTE_MS);
    assert.equal(await car.reports(80), undefined);
    assert.equal(await car.reports(0), undefined);
    assert.equal(await car.outcome(), 'noAnswer');
    assert.equal(mayEngineBeCut(await car.read()), true);
    await car.reports(0, { engineCut: false });
    assert.equal(mayEngineBeCut(await car.read()), false);
});

test('a cut is withdrawn for good once the vehicle speeds up, yet a late answer is believed', async () => {
    const car = await carAt(5);
    await car.command('cut');
    const cut = await car.reports(5);
    assert.equal(await car.reports(45), undefined);
    assert.equal(await car.reports(5), undefined);
    assert.equal(await car.outcome(), 'spedUp');
    await car.answer(cut);
    assert.equal(isEngineCut(await car.read()), true);
});

test('restore cancels a pending cut, is allowed at any speed, and stays on offer', async () => {
    const car = await carAt(0);
    const { id } = await car.command('cut');
    const cut = await car.reports(0);
    await car.command('restore');
    assert.equal((await world.read(`${car.path}/engineCommands/${id}`)).reason, 'cancelled');
    assert.deepEqual((await car.answer(cut)).value, { action: 'restore' });

    await car.reports(110);
    await car.command('restore');
    await world.pass(30 * SECOND_MS);
    assert.equal(await car.outcome(), 'noAnswer');
    await car.answer(await car.reports(110));
    assert.equal(await car.outcome(), 'acknowledged');
    assert.equal(mayEngineBeCut(await car.read()), false);
});

test('a cut engine is not called cut while a restore may have reached it, and a new cut withdraws the restore', async () => {
    const car = await carAt(0);
    const verdicts = async () => [isEngineCut(await car.read()), mayEngineBeCut(await car.read())];
    await car.command('cut');
    await car.reports(0, { engineCut: true });
    assert.deepEqual(await verdicts(), [true, true]);

    await car.command('restore');
    assert.deepEqual(await verdicts(), [false, true]);
    await world.pass(5 * MINUTE_MS);
    await car.command('cut');
    await world.pass(30 * SECOND_MS);
    assert.deepEqual([await car.outcome(), await verdicts()], ['noReport', [false, true]]);
    assert.equal(await car.reports(0, { engineCut: true }), undefined);
    assert.deepEqual(await verdicts(), [true, true]);
});

test('a retried call makes one command, and a tracker may decline it', async () => {
    const car = await carAt(0);
    await car.command('cut', 'one-and-the-same');
    await car.answer(await car.reports(0), false);
    await car.command('cut', 'one-and-the-same');
    assert.equal(await car.outcome(), 'declined');
    assert.equal(mayEngineBeCut(await car.read()), false);
    assert.equal((await world.list(`${car.path}/engineCommands`)).length, 1);
});

test('a tracker without engine control takes no command', async () => {
    const { id: deviceId } = await owner.addDevice({ kind: 'tracker' });
    await assert.rejects(owner.call('vehicles.commandEngine', { deviceId, action: 'cut' }), { reason: 'unsupported' });
});
