import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { inSpareTime } from '../../../functions/features/cameras/relay/spareTime.js';
import { SECOND_MS } from '../../../functions/shared/time.js';

test('video waits for the instance to be idle, one request at a time, and for a second at most', async (t) => {
    const time = { now: 0, idle: 0 };
    t.mock.method(performance, 'now', () => time.now);
    t.mock.method(performance, 'eventLoopUtilization', () => time);
    const begun = [];
    const [first, second, ...rest] = [1, 2, 3, 4].map((number) => inSpareTime(() => begun.push(number)));
    const begunAfter = (request) => request.then(() => sleep(30, begun));

    assert.deepEqual(await begunAfter(first), [1]);
    time.idle += 5;
    assert.deepEqual(await begunAfter(second), [1, 2]);
    time.now += SECOND_MS;
    assert.deepEqual(await begunAfter(Promise.all(rest)), [1, 2, 3, 4]);
});

test('a request that fails, or never ends, holds up no other', async () => {
    inSpareTime(() => new Promise(() => {}));
    await assert.rejects(
        inSpareTime(() => assert.fail('The camera has gone.')),
        /The camera has gone/,
    );
    assert.equal(await inSpareTime(() => 'a segment'), 'a segment');
});
