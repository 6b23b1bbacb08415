import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SCHEDULE_TASK } from '../../../functions/features/arming/mode.js';
import { saveEntry } from '../../../functions/features/notifications/activity.js';
import { runJob, sweep } from '../../../functions/services/jobs.js';
import { TIMETABLE_QUEUE, UPKEEP_QUEUES, URGENT_QUEUE } from '../../../functions/services/queues.js';
import { transact } from '../../../functions/services/transact.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { startMemoryServer } from '../../support/memoryServer.js';

const keysUpTo = (count) => Array.from({ length: count }, (_, index) => `job${index}`);

/** A server with the tasks "alarm" and "chore", the second of which is upkeep. `ran` lists each run's type. */
function startJobs(t) {
    const world = startMemoryServer(t);
    const { server } = world;
    const ran = [];
    const noting = (type) => (tx) => tx.afterCommit(() => ran.push(type));
    Object.assign(server.upkeepTasks, { chore: noting('chore') });
    Object.assign(server.tasks, server.upkeepTasks, { alarm: noting('alarm') });

    const schedule = (type, inMs, keys = ['one']) =>
        transact(server, (tx) => keys.forEach((key) => tx.schedule({ type, key, at: tx.now + inMs, ownerId: 'ada' })));
    const loseTimers = () => t.mock.method(server.timers, 'at', async () => {}).mock;
    return { ...world, ran, schedule, loseTimers };
}

test('a moved deadline fires at its new time only', async (t) => {
    const { schedule, pass, ran } = startJobs(t);
    await schedule('alarm', SECOND_MS);
    await schedule('alarm', MINUTE_MS);
    await pass(MINUTE_MS - SECOND_MS);
    assert.deepEqual(ran, []);
    await pass(SECOND_MS);
    assert.deepEqual(ran, ['alarm']);
});

test('the sweep catches a lost timer, and a doubled one runs once', async (t) => {
    const { server, schedule, loseTimers, pass, ran } = startJobs(t);
    loseTimers();
    await schedule('alarm', SECOND_MS);
    await schedule('chore', SECOND_MS);
    await pass(MINUTE_MS);
    const doubled = Promise.all([1, 2].map(() => runJob(server, { type: 'alarm', key: 'one' })));
    await Promise.all([doubled, pass(SECOND_MS)]);
    await sweep(server);
    assert.deepEqual(ran, ['alarm', 'chore']);
});

test('upkeep is spread over queues of its own', async (t) => {
    const { schedule, loseTimers } = startJobs(t);
    const timers = loseTimers();
    await schedule('alarm', SECOND_MS);
    await schedule('chore', SECOND_MS, keysUpTo(50));
    const [urgent, ...upkeep] = timers.calls.map((call) => call.arguments[2]);
    assert.deepEqual([urgent, new Set(upkeep)], [URGENT_QUEUE, new Set(UPKEEP_QUEUES)]);
});

test('arming schedules share no queue with alarms or upkeep, and the sweep catches a lost one', async (t) => {
    const { server, schedule, loseTimers } = startJobs(t);
    const [timers, review] = [loseTimers(), t.mock.method(server.tasks, SCHEDULE_TASK, () => {}).mock];
    await schedule(SCHEDULE_TASK, 0);
    await sweep(server);
    assert.deepEqual([timers.calls[0].arguments[2], review.callCount()], [TIMETABLE_QUEUE, 1]);
});

test('activity of one instant expires at many, all within the last hours of its 90 days', async (t) => {
    const { server } = startJobs(t);
    await transact(server, (tx) => keysUpTo(500).forEach((uid) => saveEntry(tx, uid, 'one', { type: 'pinWasReset' })));
    const entries = await server.store.query('activity', { group: true });
    const earlyMs = entries.map(({ data }) => Date.now() + 90 * DAY_MS - data.expiresAt);
    assert.ok(new Set(earlyMs).size > 200);
    assert.ok(earlyMs.every((ms) => ms >= 0 && ms < 5 * HOUR_MS));
});

test('one sweep runs every job of a backlog that fell due at one instant, the urgent ones first', async (t) => {
    const { server, schedule, loseTimers, pass, ran } = startJobs(t);
    const timers = loseTimers();
    await schedule('alarm', SECOND_MS, keysUpTo(700));
    await schedule('chore', 2 * SECOND_MS, keysUpTo(2000));
    await pass(MINUTE_MS);
    timers.restore();
    await sweep(server);
    await pass(MINUTE_MS);
    assert.deepEqual(ran, [...Array(700).fill('alarm'), ...Array(2000).fill('chore')]);
});

/** Stores a chore with no timer, and a receipt, for each of `agesMs`. A negative age is not yet due. */
async function storeBacklog({ put }, agesMs) {
    for (const [index, ageMs] of agesMs.entries()) {
        const [key, dueAt] = [`job${index}`, Date.now() - ageMs];
        await put(`jobs/chore:${key}`, { type: 'chore', key, payload: {}, dueAt, queue: UPKEEP_QUEUES[0] });
        await put(`receipts/${key}`, { expiresAt: dueAt });
    }
}

const BACKLOGS = {
    'over the last minute': (index) => index * 29,
    'at one instant': () => 0,
    'at a few instants': (index) => index % 3,
    'over a year': (index) => index ** 3 * 4,
};

for (const [when, ageOf] of Object.entries(BACKLOGS)) {
    test(`a sweep hands what fell due ${when} to the upkeep queues, in parts that do not overlap`, async (t) => {
        const world = startJobs(t);
        const { server, loseTimers, list, ran } = world;
        await storeBacklog(world, [...Array.from({ length: 2000 }, (_, index) => ageOf(index)), -1]);
        const timers = loseTimers();
        async function sweepWithParts() {
            timers.resetCalls();
            await sweep(server);
            for (let next = 0; next < timers.callCount(); next++) {
                const [, timer, queue] = timers.calls[next].arguments;
                assert.ok(UPKEEP_QUEUES.includes(queue));
                await runJob(server, JSON.parse(JSON.stringify(timer)));
            }
        }

        // Nothing is cleared at first, as if every part read its page before any other had finished.
        const commits = t.mock.method(server.store, 'commit', async () => true).mock;
        const queries = t.mock.method(server.store, 'query').mock;
        await sweepWithParts();
        const pages = queries.calls.filter((call) => call.arguments[1].where).map(({ result }) => result);
        const paths = (await Promise.all(pages)).flat().map(({ path }) => path);
        assert.deepEqual([paths.length, new Set(paths).size, ran.length], [4000, 4000, 2000]);

        commits.restore();
        await sweepWithParts();
        assert.deepEqual(await list('receipts'), [{ expiresAt: Date.now() + 1 }]);
        assert.equal((await list('jobs')).length, 1);
    });
}

test('a sweep clears one page of upkeep itself, and the next one takes over from parts that are late', async (t) => {
    const world = startJobs(t);
    const { server, loseTimers, pass, list, ran } = world;
    await storeBacklog(world, [...Array(1000).keys()]);
    const timers = loseTimers();
    await sweep(server);
    await pass(MINUTE_MS);
    for (const call of timers.calls) await runJob(server, call.arguments[1]);
    assert.deepEqual([timers.callCount(), ran.length, (await list('receipts')).length], [4, 300, 700]);

    timers.restore();
    await sweep(server);
    await pass(MINUTE_MS);
    assert.deepEqual([ran.length, await list('receipts')], [1000, []]);
});

test('a sweep with less than a page to clear sets no timer', async (t) => {
    const world = startJobs(t);
    await storeBacklog(world, [...Array(299).keys()]);
    const timers = world.loseTimers();
    await sweep(world.server);
    assert.deepEqual([timers.callCount(), world.ran.length, await world.list('receipts')], [0, 299, []]);
});

test('the sweep finds a format 1 job, which has no queue, however long after the upgrade it falls due', async (t) => {
    const { server, put, ran } = startJobs(t);
    const store = (type, inMs) => put(`jobs/${type}:old`, { type, key: 'old', payload: {}, dueAt: Date.now() + inMs });
    await store('alarm', 0);
    await store('chore', 3 * DAY_MS);
    for (const expected of [['alarm'], ['alarm'], ['alarm'], ['alarm', 'chore']]) {
        await sweep(server);
        assert.deepEqual(ran, expected);
        t.mock.timers.tick(DAY_MS);
    }
});

test('a job that throws once runs again a second later', async (t) => {
    const { server, schedule, pass, ran } = startJobs(t);
    t.mock.method(server.tasks, 'alarm', () => assert.fail('Broken'), { times: 1 });
    await schedule('alarm', SECOND_MS);
    await pass(2 * SECOND_MS);
    assert.deepEqual(ran, ['alarm']);
});

test('a job that keeps throwing is set aside and reported, and runs again when it is given a time', async (t) => {
    const { server, schedule, pass, put, list, log, ran } = startJobs(t);
    const broken = t.mock.method(server.tasks, 'alarm', () => assert.fail('The disk is full')).mock;
    await schedule('alarm', SECOND_MS);
    await pass(3 * HOUR_MS);
    await sweep(server);
    await runJob(server, { type: 'alarm', key: 'one' });
    assert.equal(broken.callCount(), 20);
    const reports = log()
        .split('\n')
        .filter((line) => line.includes('job alarm, which has been set aside'));
    assert.deepEqual(
        reports.map((line) => JSON.parse(line).cause),
        ['The disk is full'],
    );

    broken.restore();
    await put('jobs/alarm:one', { ...(await list('jobs'))[0], dueAt: 1 });
    await sweep(server);
    assert.deepEqual([ran, await list('jobs')], [['alarm'], []]);
});

test('a task that must never be set aside goes on being retried', async (t) => {
    const { server, schedule, pass, ran } = startJobs(t);
    server.neverSetAside.push('chore');
    t.mock.method(server.tasks, 'chore', () => assert.fail('Broken'), { times: 22 });
    await schedule('chore', SECOND_MS);
    await pass(3 * HOUR_MS);
    assert.deepEqual(ran, ['chore']);
});
