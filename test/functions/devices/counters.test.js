import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import fc from 'fast-check';

import { orderReport } from '../../../functions/features/devices/order.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { homeWithDetector, newHousehold } from '../../support/household.js';
import { addLock } from '../../support/lockClient.js';
import { check } from '../../support/properties.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const LONG_RUN = { boot: 3, seq: 5000 };

const titlesOf = (home) => home.pushes().map(({ title }) => title);
const statusOf = async (gas) => (await gas.detector()).status;

describe('the order of reports', () => {
    /** The reports that are taken as the newest, when each arrives at its `at`. */
    function taken(reports) {
        let device = { lastReport: null };
        const inArrival = reports.toSorted((one, other) => one.at - other.at);
        return inArrival.filter((report) => {
            const { fresh, changes } = orderReport(device, report, report.at);
            device = { ...device, ...changes, ...(fresh && { lastSeenAt: report.at }) };
            return fresh;
        });
    }

    const delays = fc.array(fc.integer({ min: 0, max: MINUTE_MS }), { maxLength: 2 });
    const steps = fc.array(fc.record({ gapMs: fc.integer({ min: 2000, max: 30000 }), delays }), { maxLength: 25 });

    test('however they are lost, doubled or delayed round a brown-out, no older one wins, and the new run does', () => {
        const property = fc.property(steps, steps, fc.constantFrom(0, 1, 3), (before, since, boot) => {
            let [sentAt, serial] = [0, 0];
            const send =
                (first) =>
                ({ gapMs, delays: copies }, index) => {
                    const report = { boot: first.boot, seq: first.seq + index, serial: ++serial };
                    sentAt += gapMs;
                    return copies.map((delayMs) => ({ ...report, at: sentAt + delayMs }));
                };
            const calm = { gapMs: 2 * MINUTE_MS, delays: [0] };
            const sent = [
                ...[calm, ...before].flatMap(send(LONG_RUN)),
                ...[...since, calm, calm].flatMap(send({ boot, seq: 1 })),
            ];
            const serials = taken(sent).map((report) => report.serial);
            assert.ok(serials.every((each, index) => index === 0 || each > serials[index - 1]));
            assert.equal(serials.at(-1), serial);
        });
        check(property, { numRuns: 2000 });
    });

    test('late alarms that happen to arrive in order do not pass for a new run', () => {
        const late = [80, 82, 89, 92].map((seq) => ({ seq, alarm: { mayBeRepeat: false } }));
        const arrivals = [{ seq: 105 }, ...late, { seq: 107 }, { seq: 106 }];
        const newest = taken(arrivals.map((report, index) => ({ ...report, boot: 6, at: index * SECOND_MS })));
        assert.deepEqual(
            newest.map(({ seq }) => seq),
            [105, 107],
        );
    });

    for (const [name, last, first] of [
        ['after a short run', { boot: 3, seq: 12 }, { boot: 1, seq: 1 }],
        ['to a count that was saved long ago', LONG_RUN, { boot: 3, seq: 4000 }],
        ['after one start with rubbish in flash', { boot: 2 ** 32 - 1, seq: 2 }, { boot: 4, seq: 1 }],
    ]) {
        test(`counters that fall back ${name} are followed once the new run has lasted 90 seconds`, () => {
            const run = Array.from({ length: 20 }, (_, index) => ({
                ...first,
                seq: first.seq + index,
                at: index * 5000,
            }));
            const times = taken([{ ...last, at: -1 }, ...run]).map(({ at }) => at);
            assert.deepEqual(times, [-1, 90 * SECOND_MS, 95 * SECOND_MS]);
        });
    }
});

describe('a detector that loses its counters', () => {
    for (const boot of [0, 3]) {
        test(`rings with the first report of boot ${boot}, and no report of the old run clears that`, async () => {
            const { home, gas } = await homeWithDetector(world);
            await gas.report('normal', LONG_RUN);
            await gas.report('alarm', { boot, seq: 1 });
            assert.deepEqual(titlesOf(home), ['Gas alarm']);
            for (const seq of [5001, 4999]) await gas.report('normal', { boot: 3, seq });
            await world.pass(10 * MINUTE_MS);
            await gas.report('normal', LONG_RUN);
            assert.equal(await statusOf(gas), 'alarm');
            await gas.report('normal', { boot, seq: 2 });
            assert.equal(await statusOf(gas), 'normal');
        });
    }

    test('clears a standing alarm with its second report, and not with one that is only repeated', async () => {
        const { gas } = await homeWithDetector(world);
        await gas.report('alarm', LONG_RUN);
        for (const seq of [1, 1, 1]) await gas.report('normal', { boot: 1, seq });
        assert.equal(await statusOf(gas), 'alarm');
        await gas.report('normal', { boot: 1, seq: 2 });
        assert.equal(await statusOf(gas), 'normal');
    });

    test('after a short run that had an alarm, is told of at once and rings by its third report', async () => {
        const { home, gas } = await homeWithDetector(world);
        await gas.report('alarm', { boot: 3, seq: 8 });
        await gas.report('normal', { boot: 3, seq: 9 });
        await world.pass(10 * MINUTE_MS);
        const before = titlesOf(home).length;
        await gas.report('normal', { boot: 3, seq: 10 });
        await gas.report('alarm', { boot: 3, seq: 8 });
        await gas.report('normal', { boot: 3, seq: 14 });
        assert.equal(titlesOf(home).length, before, 'a repeat tells nothing');
        for (const seq of [1, 2, 3]) await gas.report('alarm', { boot: 1, seq });
        assert.deepEqual(titlesOf(home).slice(before), ['Earlier gas alarm', 'Gas alarm']);
    });

    test('after a silence, is told of even with the counters of an old alarm', async () => {
        const { home, gas } = await homeWithDetector(world);
        await gas.report('alarm', { boot: 3, seq: 8 });
        await gas.report('normal', { boot: 3, seq: 9 });
        await world.pass(10 * MINUTE_MS);
        const before = titlesOf(home).length;
        await gas.report('alarm', { boot: 3, seq: 8 });
        assert.deepEqual(titlesOf(home).slice(before), ['Earlier gas alarm']);
    });

    test('goes offline while its reports are ignored, and each reply says why', async () => {
        const { gas } = await homeWithDetector(world, { heartbeatSec: 30 });
        await gas.report('normal', LONG_RUN);
        const heardAt = world.now();
        for (let beat = 0; beat < 4; beat++) {
            await world.pass(30 * SECOND_MS);
            assert.match((await gas.report('normal', { boot: 1, seq: 1 })).setAside[0].message, /boot 3, seq 5000/);
        }
        const { online, lastSeenAt, detector } = await gas.read();
        assert.deepEqual([online, lastSeenAt, detector.status], [false, heardAt, 'offline']);
    });
});

describe('the other kinds', () => {
    test('a lock shows its open door, logs entries whose counters were used before, and is refused again', async () => {
        const lock = await addLock(world, await newHousehold(world));
        const old = [lock.event(), lock.event(), lock.event({ at: 9000 })];
        await lock.answer((await lock.sync({ ...LONG_RUN, events: old, unlockRequest: LONG_RUN })).desired);
        await world.pass(MINUTE_MS);

        const events = [
            { ...old[0], at: world.now() },
            { ...old[1], result: 'fail' },
            { ...old[2], at: 40000 },
        ];
        const report = { boot: 1, state: { bolt: 'unlocked' }, unlockRequest: { boot: 1, seq: 4 } };
        await lock.sync({ ...report, seq: 1, events });
        const { desired } = await lock.sync({ ...report, seq: 2, events: [...old, ...events] });
        assert.equal((await lock.read()).lock.bolt, 'unlocked');
        assert.equal((await lock.log()).length, 6);
        assert.deepEqual(desired.find(({ item }) => item === 'unlockRefused').value, report.unlockRequest);
    });

    test('a tracker’s lost power and a camera’s new address are taken in', async () => {
        const home = await newHousehold(world);
        const [tracker, camera] = [await home.addDevice({ kind: 'tracker' }), await home.addDevice({ kind: 'camera' })];
        const localUrl = 'http://192.168.1.9';
        for (const device of [tracker, camera]) {
            await device.sync({ ...LONG_RUN, state: { externalPower: true } });
            for (const seq of [1, 2])
                await device.sync({ boot: 0, seq, state: { externalPower: false, camera: { localUrl } } });
        }
        assert.deepEqual(titlesOf(home), ['Tracker lost power']);
        assert.equal((await camera.read()).camera.localUrl, localUrl);
    });
});
