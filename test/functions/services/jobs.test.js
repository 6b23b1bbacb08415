import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { runJob, sweep } from '../../../functions/services/jobs.js';
import { transact } from '../../../functions/services/transact.js';
import { MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const { server } = world;
server.tasks.note = async (tx, { path }) => tx.set(path, { notes: [...((await tx.get(path))?.notes ?? []), 'ran'] });
const notesAt = async (path) => (await world.read(path))?.notes ?? [];
const schedule = (key, inMs) =>
    transact(server, (tx) =>
        tx.schedule({ type: 'note', key, at: tx.now + inMs, ownerId: 'someone', payload: { path: `notes/${key}` } }),
    );

test('changes made at once all land', async () => {
    await Promise.all(
        Array.from({ length: 10 }, () => transact(server, (tx) => server.tasks.note(tx, { path: 'notes/race' }))),
    );
    assert.equal((await notesAt('notes/race')).length, 10);
});

test('a change that fails on reads from either side of another’s commit runs again', async () => {
    const point = (to) =>
        server.store.commit([
            { path: 'notes/pointer', data: { to } },
            ...['old', 'new'].map((name) => ({ path: `notes/${name}`, data: name === to ? { name } : null })),
        ]);
    await point('old');
    const found = await transact(server, async (tx) => {
        const { to } = await tx.get('notes/pointer');
        if (to === 'old') await point('new');
        return (await tx.get(`notes/${to}`)).name;
    });
    assert.equal(found, 'new');
    await assert.rejects(
        transact(server, async (tx) => (await tx.get('notes/old')).name),
        TypeError,
    );
});

test('a moved deadline fires at its new time only', async () => {
    await schedule('moved', SECOND_MS);
    await schedule('moved', MINUTE_MS);
    await world.pass(MINUTE_MS - 1);
    assert.deepEqual(await notesAt('notes/moved'), []);
    await world.pass(1);
    assert.deepEqual(await notesAt('notes/moved'), ['ran']);
});

test('the sweep catches a lost timer, and a doubled one runs once', async () => {
    await schedule('lost', SECOND_MS);
    await schedule('doubled', SECOND_MS);
    world.loseTimers();
    await world.pass(MINUTE_MS);
    await Promise.all([1, 2].map(() => runJob(server, { type: 'note', key: 'doubled' })));
    await world.sweep();
    assert.deepEqual([await notesAt('notes/lost'), await notesAt('notes/doubled')], [['ran'], ['ran']]);
});

test('one sweep clears a backlog, past any number of jobs that keep failing', async (t) => {
    t.mock.method(process.stderr, 'write', () => true);
    const store = createMemoryStore();
    const jobs = Array.from({ length: 1000 }, (_, key) => ({ type: key < 600 ? 'works' : 'fails', key, dueAt: key }));
    await store.commit(jobs.map((data) => ({ path: `jobs/${data.type}:${data.key}`, data })));
    await sweep({ ...server, store, tasks: { works() {}, fails: () => Promise.reject(new Error('Broken')) } });
    const left = (await store.query('jobs')).map(({ data }) => data.type);
    assert.deepEqual(left, Array(400).fill('fails'));
});
