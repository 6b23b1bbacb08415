import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createServer } from '../../functions/createServer.js';
import { sweep } from '../../functions/services/jobs.js';
import { createMemoryStore } from '../faults/world/memoryStore.js';
import { missingIndex, serverQuery } from '../support/indexes.js';

test('every query of the sweep has its index', async () => {
    const queries = [];
    const store = { ...createMemoryStore(), query: async (...query) => queries.push(serverQuery(...query)) && [] };
    const server = createServer({ store, clock: Date });
    await sweep(server);
    assert.ok(queries.length > server.expiring.length);
    assert.deepEqual(
        queries.flatMap((query) => missingIndex(query) ?? []),
        [],
    );
});

test('the index check follows Firestore’s rules', () => {
    const fields = [
        { fieldPath: 'method', order: 'ASCENDING' },
        { fieldPath: 'at', order: 'DESCENDING' },
    ];
    const acrossGroups = [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }];
    const declared = {
        indexes: [{ collectionGroup: 'log', queryScope: 'COLLECTION', fields }],
        fieldOverrides: [{ collectionGroup: 'log', fieldPath: 'expiresAt', indexes: acrossGroups }],
    };
    const runs = (options) => missingIndex(serverQuery('users/1/log', options), declared) === null;
    const [byMethod, byResult] = ['method', 'result'].map((field) => [field, '==']);

    assert.ok(runs({ orderBy: ['at', 'desc'], where: [['at', '<']] }), 'one field');
    assert.ok(runs({ where: [byMethod, byResult] }), 'equalities alone');
    assert.ok(runs({ where: [byMethod], orderBy: ['at', 'desc'] }), 'a declared composite');
    assert.ok(runs({ where: [['expiresAt', '<=']], group: true }), 'a declared group index');
    assert.ok(!runs({ where: [byMethod], orderBy: ['at'] }), 'the other direction');
    assert.ok(!runs({ where: [byResult, ['at', '>']] }), 'an equality with a range');
    assert.ok(!runs({ where: [byMethod], group: true }), 'a group has no automatic index');
    assert.ok(!runs({ orderBy: ['expiresAt'] }), 'an override replaces the automatic index');
});
