import '../../support/serverEnvironment.js';

import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';

import { Firestore } from 'firebase-admin/firestore';

import { HOST } from '../../../dev/addresses.js';
import { PORTS } from '../../../dev/thisCopy.js';
import { createStore } from '../../../functions/services/store.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

// Less than any deadline of Firestore's own.
const TEST_LIMIT = { timeout: 50 * SECOND_MS };

/** A store that reaches the emulator through a relay. `freeze` makes its open connections swallow everything. */
async function storeBehindRelay(t) {
    const sockets = [];
    const relay = createServer((near) => {
        const far = connect(PORTS.firestore, HOST);
        near.pipe(far).pipe(near);
        for (const socket of [near, far]) sockets.push(socket.on('error', () => socket.destroy()));
    }).listen(0, HOST);
    await once(relay, 'listening');
    // The calls that were held up can finish, and then nothing keeps the process alive.
    t.after(() => {
        sockets.forEach((socket, index) =>
            socket
                .unpipe()
                .unref()
                .pipe(sockets[index ^ 1]),
        );
        relay.unref();
    });
    t.mock.method(process.stderr, 'write', () => true);
    process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${relay.address().port}`;
    // Opened first, so that a slow start is not taken for a dead connection.
    const db = new Firestore();
    await db.doc('alarms/gas').set({ status: 'normal' });
    return { store: createStore(db), freeze: () => sockets.forEach((socket) => socket.unpipe()) };
}

test('reads, commits and watches carry on when their connection goes dead', TEST_LIMIT, async (t) => {
    const { store, freeze } = await storeBehindRelay(t);
    const heard = new EventEmitter();
    const stop = store.watch('alarms/gas', (record) => heard.emit(record.data.status, record), assert.fail);
    t.after(stop);
    const [seen] = await once(heard, 'normal');

    freeze();
    const [[missing], committed] = await Promise.all([
        store.read(['alarms/smoke']),
        store.commit([{ path: 'alarms/gas', data: { status: 'alarm' }, seen }]),
        once(heard, 'alarm'),
    ]);
    assert.deepEqual([missing.data, committed], [null, true]);
});
