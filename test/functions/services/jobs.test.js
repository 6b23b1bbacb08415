import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runJob, sweep } from '../../../functions/services/jobs.js';
import { UPKEEP_QUEUES, URGENT_QUEUE } from '../../../functions/services/queues.js';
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

test('one sweep runs every job of a backlog that fell due at one instant, the urgent ones first', async (t) => {
    const { server, schedule, loseTimers, pass, ran } = startJobs(t);
    loseTimers();
    await schedule('alarm', SECOND_MS, keysUpTo(700));
    await schedule('chore', 2 * SECOND_MS, keysUpTo(2000));
    await pass(MINUTE_MS);
    await sweep(server);
    assert.deepEqual(ran, [...Array(700).fill('alarm'), ...Array(2000).fill('chore')]);
});

test('a sweep leaves slow upkeep for the next one, so that it ends within its minute', async (t) => {
    const { server, schedule, loseTimers, list } = startJobs(t);
    loseTimers();
    await schedule('chore', 0, keysUpTo(2000));
    server.tasks.chore = () => t.mock.timers.tick(40);
    const startedAt = Date.now();
    await sweep(server);
    assert.ok(Date.now() - startedAt < MINUTE_MS);
    await sweep(server);
    assert.deepEqual(await list('jobs'), []);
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
