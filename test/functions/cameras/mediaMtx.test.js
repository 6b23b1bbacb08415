import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createMediaMtx } from '../../../features/cameras/services/recorder/mediaMtx.js';
import { unbrokenSpans } from '../../../features/cameras/utils/recordings.js';
import { inMinutes } from '../../../features/cameras/utils/stretches.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { check } from '../../support/properties.js';

const RECORDER = { liveUrl: 'http://recorder.local:8888', stream: 'gate' };

test('minute-long recordings cover what was recorded, and no gap', () => {
    check(
        fc.property(fc.uniqueArray(fc.nat(2000)), (seconds) => {
            const times = seconds.sort((a, b) => a - b).map((second) => second * SECOND_MS);
            const stretches = times.flatMap((to, index) => (index % 2 ? { from: times[index - 1], to } : []));
            const recordings = inMinutes(stretches, { from: 0, to: DAY_MS });
            assert.ok(recordings.every(({ from, to }) => to > from && to - from <= MINUTE_MS));
            assert.deepEqual(unbrokenSpans(recordings.reverse()).reverse(), stretches);
        }),
    );
    assert.equal(inMinutes([{ from: 0, to: 30 * DAY_MS }], { from: DAY_MS, to: 2 * DAY_MS }).length, 24 * 60);
});

test('something else at the recorder’s address is never sent the password, and the clock is the recorder’s', async (context) => {
    const date = new Date(Date.now() - DAY_MS).toUTCString();
    const refusal = async () =>
        new Response('', { status: 401, headers: { 'WWW-Authenticate': 'Basic realm="Router"', date } });
    const { mock } = context.mock.method(globalThis, 'fetch', refusal);
    const recorder = createMediaMtx(RECORDER, async () => ({ username: 'app', password: 'secret' }));
    await assert.rejects(recorder.live(), /not the recorder/);
    assert.deepEqual(
        mock.calls.map((call) => call.arguments[1].headers),
        [undefined],
    );
    assert.ok(Math.abs(recorder.now() - Date.parse(date)) < MINUTE_MS);
});
