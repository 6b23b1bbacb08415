import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import { transact } from '../../../functions/services/transact.js';
import { userPath } from '../../../functions/shared/paths.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { newSosHousehold } from '../../support/sosHousehold.js';
import { startTestServer } from '../../support/testServer.js';

const world = await startTestServer();
after(world.stop);

const { server } = world;
const { commit } = server.store;
const put = (path, data) => commit([{ path, data }]);

test('changes made at once all land', async () => {
    const count = async (tx) => tx.set('notes/race', { count: ((await tx.get('notes/race'))?.count ?? 0) + 1 });
    await Promise.all(Array.from({ length: 10 }, () => transact(server, count)));
    assert.deepEqual(await world.read('notes/race'), { count: 10 });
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

const WAYS_TO_READ = {
    'a document': { first: { away: false }, read: (tx, path) => tx.get(path) },
    'a missing document': { first: null, read: (tx, path) => tx.get(path) },
    'a list': { first: { away: false }, read: async (tx) => (await tx.list('gatemen')).find(({ away }) => away) },
};
for (const [name, { first, read }] of Object.entries(WAYS_TO_READ)) {
    test(`of two changes that each read what the other writes, as ${name}, one runs again`, async () => {
        const paths = ['gatemen/ada', 'gatemen/bola'];
        for (const path of paths) await put(path, first);
        const reads = [];
        const leaveUnlessAlone = (mine, other) => async (tx) => {
            reads.push(read(tx, other));
            const colleague = await reads.at(-1);
            await Promise.all(reads);
            if (!colleague?.away) tx.set(mine, { away: true });
        };
        await Promise.all([paths, paths.toReversed()].map((pair) => transact(server, leaveUnlessAlone(...pair))));
        assert.equal((await world.list('gatemen')).filter(({ away }) => away).length, 1);
    });
}

test('a change to a document that was only peeked at makes nothing run again', async () => {
    let runs = 0;
    await transact(server, async (tx) => {
        await tx.peek('notes/busy');
        await put('notes/busy', { runs: ++runs });
        tx.set('notes/calm', { runs });
    });
    assert.deepEqual(await world.read('notes/calm'), { runs: 1 });
});

test('an action does not commit if its phone is signed out while it runs', async ({ mock }) => {
    const owner = await world.signIn();
    const signOutFirst = (writes) => owner.call('account.signOut').then(() => commit(writes));
    mock.method(server.store, 'commit', signOutFirst, { times: 1 });
    await assert.rejects(owner.call('notifications.markRead', { upTo: world.now() }), { reason: 'signedOut' });
    assert.notEqual((await world.read(userPath(owner.uid))).activityReadAt, world.now());
});

test('an alarm shares no document with a tracker’s report, so it never runs again for one', async ({ mock }) => {
    const home = await newSosHousehold(world);
    const [car, detector] = [await home.addCar(), await home.addDevice({ kind: 'gasDetector' })];
    const commits = mock.method(server.store, 'commit').mock;
    async function pathsOf(request) {
        commits.resetCalls();
        await request();
        return commits.calls.flatMap((call) => call.arguments[0].map(({ path }) => path));
    }
    await world.pass(10 * SECOND_MS);
    const tracked = await pathsOf(() => car.driveTo(6.603));
    const alarmed = await pathsOf(() => detector.sync({ state: { status: 'alarm' } }));
    assert.ok(tracked.length > 0 && alarmed.length > 0);
    assert.ok(!alarmed.some((path) => tracked.includes(path)));
});

/** Each gives a `request` that its sender can repeat, and counts the messages that it has `sent`. */
const URGENT_REQUESTS = {
    'an SOS': (home) => ({ request: home.newSos().report, sent: () => home.texts().length }),

    async 'a duress PIN'(home) {
        await home.call('account.setDuressPin', { pin: '2580', duressPin: '7391' });
        const [sos, callId] = [home.newSos(), randomUUID()];
        await sos.report();
        return {
            request: () => home.sos('sos.end', { id: sos.id, pin: '7391' }, callId),
            sent: () => home.texts().filter((text) => text.includes('under threat')).length,
        };
    },

    async 'an alarm'(home) {
        await home.call('notifications.registerPush', { pushToken: randomUUID() });
        const detector = await home.addDevice({ kind: 'gasDetector' });
        return {
            request: () => detector.sync({ state: { status: 'alarm' } }),
            sent: () => world.push.to(home.phone).filter(({ urgent }) => urgent).length,
        };
    },
};
for (const [name, prepare] of Object.entries(URGENT_REQUESTS)) {
    test(`${name} is told within 10 s if the server dies after its commit and the sender retries`, async ({ mock }) => {
        const { request, sent } = await prepare(await newSosHousehold(world, { contactCount: 1 }));
        const commitAndDie = (writes) => commit(writes).then(() => Promise.reject(new Error('The instance died.')));
        mock.method(server.store, 'commit', commitAndDie, { times: 1 });
        mock.method(process.stderr, 'write', () => true);
        await assert.rejects(request(), { status: 500 });
        await world.pass(2 * SECOND_MS);
        await request();
        await world.pass(6 * SECOND_MS);
        assert.equal(sent(), 1);
    });
}
