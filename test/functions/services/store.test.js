import '../../support/serverEnvironment.js';

import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { after, describe, test } from 'node:test';

import { deleteApp, getApp } from 'firebase-admin/app';
import { GrpcStatus } from 'firebase-admin/firestore';

import { firebaseServices } from '../../../functions/createFunctions.js';
import { createStore } from '../../../functions/services/store.js';
import { createMemoryStore } from '../../faults/world/memoryStore.js';

after(() => deleteApp(getApp()));

function keepsTheContract(store) {
    const see = async (path) => (await store.read([path]))[0];
    const dataOf = async (...paths) => (await store.read(paths)).map(({ data }) => data);
    const put = (documents) => store.commit(Object.entries(documents).map(([path, data]) => ({ path, data })));
    const found = async (...query) => (await store.query(...query)).map(({ path }) => path);

    test('a read gives copies in the order asked, without undefined fields, and null for nothing', async () => {
        await put({ 'read/a': { list: [{ kept: null, dropped: undefined }] } });
        (await see('read/a')).data.list.pop();
        assert.deepEqual(await dataOf('read/none', 'read/a'), [null, { list: [{ kept: null }] }]);
    });

    test('a write replaces the whole document, whether or not it was seen', async () => {
        await put({ 'whole/a': { old: 1, map: { old: 1 } }, 'whole/b': { old: 1 } });
        const data = { map: { new: 2 } };
        await store.commit([
            { path: 'whole/a', data, seen: await see('whole/a') },
            { path: 'whole/b', data },
        ]);
        assert.deepEqual(await dataOf('whole/a', 'whole/b'), [data, data]);
    });

    test('a commit changes nothing if what it saw has since been made, changed or deleted', async () => {
        const races = [
            [null, { n: 2 }, { n: 3 }],
            [null, { n: 2 }, null],
            [{ n: 1 }, { n: 2 }, { n: 1 }],
            [{ n: 1 }, null, { n: 1 }],
            [{ n: 1 }, { n: 2 }, { n: 3 }],
            [{ n: 1 }, { n: 2 }, null],
            [{ n: 1 }, null, { n: 3 }],
            [{ n: 1 }, null, null],
        ];
        for (const [first, meanwhile, data] of races) {
            await put({ 'race/a': first });
            const seen = await see('race/a');
            await put({ 'race/a': meanwhile });
            const writes = [
                { path: 'race/b', data: { n: 1 } },
                { path: 'race/a', data, seen },
            ];
            assert.equal(await store.commit(writes), false);
            assert.deepEqual(await dataOf('race/a', 'race/b'), [meanwhile, null]);
        }
    });

    test('checking that a document is as it was seen does not change its version', async () => {
        await put({ 'check/a': { n: 1 } });
        const records = await store.read(['check/a', 'check/none']);
        assert.ok(await store.commit(records.map((seen) => ({ ...seen, seen, isCheck: true }))));
        assert.deepEqual(await store.read(['check/a', 'check/none']), records);
    });

    test('a page begins just after the last one, among equal values too', async () => {
        await put({ 'pages/a': { at: 1 }, 'pages/b': { at: 1 }, 'pages/c': { at: 1 }, 'pages/d': { at: 0 } });
        const after = await see('pages/b');
        assert.deepEqual(await found('pages', { after }), ['pages/c', 'pages/d']);
        assert.deepEqual(await found('pages', { after, orderBy: ['at'], group: true }), ['pages/c']);
        assert.deepEqual(await found('pages', { after, orderBy: ['at', 'desc'] }), ['pages/a', 'pages/d']);
    });

    test('a query filters, orders and limits one collection or a group', async () => {
        await put({ 'due/c': { at: 1 }, 'due/b': { at: 2 }, 'due/a': { at: 2 }, 'due/a/due/deep': { at: 0 } });
        await put({ 'due/null': { at: null }, 'due/none': { other: 1 }, 'overdue/a': { at: 1 } });
        const where = [['at', '<=', 2]];
        assert.deepEqual(await found('due', { where, orderBy: ['at'] }), ['due/c', 'due/a', 'due/b']);
        assert.deepEqual(await found('due', { where, orderBy: ['at', 'desc'], limit: 2 }), ['due/b', 'due/a']);
        assert.deepEqual(await found('due', { where: [['at', '==', 2]] }), ['due/a', 'due/b']);
        assert.deepEqual(await found('due', { where: [['at', '<', 2]], group: true }), ['due/a/due/deep', 'due/c']);
    });

    test('a watcher hears the present state, and then each change', async () => {
        const heard = new EventEmitter();
        const next = async (change) => (await Promise.all([once(heard, 'data'), change && put(change)]))[0][0];
        const stop = store.watch('watch/a', ({ data }) => heard.emit('data', data), assert.fail);
        const states = [await next(), await next({ 'watch/a': { n: 1 } }), await next({ 'watch/a': null })];
        stop();
        assert.deepEqual(states, [null, { n: 1 }, null]);
    });

    test('a record from a watcher guards a commit as a read one does', async () => {
        await put({ 'watch/b': { n: 1 } });
        let stop;
        const seen = await new Promise((resolve) => (stop = store.watch('watch/b', resolve, assert.fail)));
        stop();
        const write = (n) => store.commit([{ path: 'watch/b', data: { n }, seen }]);
        assert.deepEqual([await write(2), await write(3), ...(await dataOf('watch/b'))], [true, false, { n: 2 }]);
    });

    test('removing a tree spares a neighbour whose name begins alike', async () => {
        await put({ 'tree/a': { n: 1 }, 'tree/a/under/b': { n: 2 }, 'tree/ab': { n: 3 } });
        await store.removeTree('tree/a');
        assert.deepEqual(await dataOf('tree/a', 'tree/a/under/b', 'tree/ab'), [null, null, { n: 3 }]);
    });
}

describe('the Firestore store', () => keepsTheContract(firebaseServices().store));
describe('the fault simulation’s store', () => keepsTheContract(createMemoryStore()));

test('a commit that fails for no stated reason is to be tried again, and one that is forbidden is not', async () => {
    const failingWith = (code) => createStore({ batch: () => ({ commit: () => Promise.reject({ code }) }) });
    assert.equal(await failingWith(GrpcStatus.UNKNOWN).commit([]), false);
    await assert.rejects(failingWith(GrpcStatus.PERMISSION_DENIED).commit([]), { code: GrpcStatus.PERMISSION_DENIED });
});
