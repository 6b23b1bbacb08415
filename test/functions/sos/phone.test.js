import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { recordSegments, SEGMENT_MS } from '../../../features/sos/services/audioSegments.js';
import { joinQueue } from '../../../features/sos/services/evidenceQueue.js';
import { countdownHandedOver, selectSosUnderway, sosCancelled, sosEnded } from '../../../features/sos/slice.js';
import { MAX_QUEUED_BYTES } from '../../../features/sos/utils/evidenceRules.js';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/time.js';
import { createFakeMediaStore } from '../../support/fakeWorld.js';
import { createSosPhone } from '../../support/sosPhone.js';

const never = () => new Promise(() => {});
const refuse = (reason) => () => Promise.reject(Object.assign(new Error(reason), { reason }));

/** `link.fault` stands between the phone and a server that agrees with whatever it is told. */
function setUp() {
    const link = { fault: null, tries: [], heard: [] };
    const mediaStore = createFakeMediaStore();
    async function call(action, input) {
        if (action === 'sos.report') link.tries.push(input);
        await link.fault?.();
        if (action !== 'sos.report') return { storagePath: input.id };
        link.heard.push(input);
        return { status: link.status ?? input.status, texts: {} };
    }
    const phone = createSosPhone({ call, mediaStore });
    const capture = (id, fields) =>
        joinQueue(phone, {
            id,
            sessionId: 's',
            type: 'photo',
            format: 'jpg',
            createdAt: phone.now(),
            uri: 'bytes',
            ...fields,
        });
    return { link, phone, mediaStore, capture, end: () => phone.store.dispatch(sosEnded({ at: phone.now() })) };
}

describe('the phone', () => {
    test('locates from the tap, shares nothing in the countdown, and stops at Cancel', async () => {
        const { phone, link } = setUp();
        assert.equal(phone.location.starts, 0);
        phone.tap();
        assert.ok(phone.location.listener);
        phone.feelFix();
        await phone.pass(4500);
        assert.deepEqual(link.tries, []);

        phone.store.dispatch(sosCancelled(phone.now()));
        assert.equal(phone.location.listener, null);
        await phone.pass(30000);
        assert.deepEqual(
            link.tries.map(({ status, fixes }) => [status, fixes]),
            [['cancelled', []]],
        );
    });

    test('alerts at 5 s though every location call hangs, then reports every 10 s with no fix', async () => {
        const { phone, link } = setUp();
        Object.assign(phone.location, { start: never, lastKnown: never, access: never });
        const tappedAt = phone.now();
        phone.tap();
        await phone.pass(35000);
        assert.deepEqual(
            link.heard.map(({ sentAt }) => (sentAt - tappedAt) / 1000),
            [5, 5, 15, 25, 35],
        );
        assert.equal(link.heard[0].batteryPct, 64);
    });

    test('sends the last known place with its true age, the first fresh one at once, and never 0,0', async () => {
        const { phone, link } = setUp();
        const old = { lat: 6.5, lng: 3.3, accuracyM: 40, at: phone.now() - HOUR_MS };
        phone.location.lastKnown = async () => old;
        phone.tap();
        phone.feelFix({ lat: 0, lng: 0 });
        await phone.pass(6000);
        phone.feelFix({ lat: 6.6 });
        assert.deepEqual(link.tries[0].fixes, [old]);
        assert.deepEqual(
            link.tries.flatMap(({ fixes }) => fixes.map(({ lat }) => lat)),
            [6.5, 6.6],
        );
    });

    test('with its timers stopped, positions alone finish the countdown and drive the retries', async () => {
        const { phone, link } = setUp();
        link.fault = never;
        phone.tap();
        phone.store.dispatch(countdownHandedOver());
        for (let count = 0; count < 5; count++) {
            phone.jump(5000);
            phone.feelFix();
        }
        assert.deepEqual(
            link.tries.map(({ status }) => status),
            ['countdown', 'active', 'active', 'active'],
        );
        assert.deepEqual(link.tries[0].fixes, []);
        assert.equal(phone.state().sos.session.unsent, true);
    });

    test('neither a restart nor a clock that is set back stops the countdown or the reports', async () => {
        const { phone, link } = setUp();
        phone.tap();
        await phone.pass(2000);
        phone.jump(-3650 * DAY_MS);
        phone.restart();
        await phone.pass(20000);
        assert.equal(link.heard.filter(({ status }) => status === 'active').length, 4);
        assert.ok(phone.location.listener);
    });

    test('starts the location service again once Location is switched on', async () => {
        const { phone } = setUp();
        phone.location.access = async () => ({ switchedOn: false });
        phone.tap();
        await phone.pass(25000);
        phone.location.access = async () => ({ switchedOn: true });
        await phone.pass(25000);
        assert.equal(phone.location.starts, 2);
    });

    test('offline, it keeps a bounded backlog, stops location at the end, and lets a new SOS begin', async () => {
        const { phone, link, end } = setUp();
        link.fault = refuse('offline');
        phone.tap();
        for (let step = 0; step < 200; step++) {
            phone.feelFix({ lat: 6 + step / 1000 });
            await phone.pass(10000, 5000);
        }
        end();
        assert.equal(phone.location.listener, null);
        assert.equal(selectSosUnderway(phone.state()), true);

        phone.restart();
        phone.tap();
        await phone.pass(6000);
        link.fault = null;
        phone.runner.retryNow();
        await phone.pass(0);
        const [second, first] = link.heard;
        assert.deepEqual([second.status, first.status], ['active', 'ended']);
        assert.deepEqual([first.fixes.length, first.fixes[0].lat, first.fixes.at(-1).lat], [120, 6, 6.199]);
        assert.deepEqual([phone.state().sos.finished, phone.state().sos.session.unsent], [[], false]);
    });

    test('stops when the server says that another phone ended it, or that there are no contacts', async () => {
        for (const change of [{ status: 'ended' }, { fault: refuse('noContacts') }]) {
            const { phone, link } = setUp();
            Object.assign(link, change);
            phone.tap();
            await phone.pass(30000);
            assert.deepEqual([link.tries.length, phone.state().sos.session, phone.location.listener], [1, null, null]);
        }
    });
});

describe('the evidence queue', () => {
    test('waits for positions, and survives a restart', async () => {
        const { phone, link, mediaStore, capture } = setUp();
        phone.tap();
        await phone.pass(6000);
        link.fault = never;
        await phone.pass(10000);
        link.fault = null;
        await capture('one');
        await phone.pass(2000);
        assert.equal(mediaStore.files.size, 0);

        phone.restart();
        await phone.pass(1000);
        assert.deepEqual([...mediaStore.files], [['one', 'bytes']]);
        assert.deepEqual([phone.files.kept.size, phone.state().evidence.tally.photo.uploaded], [0, 1]);
    });

    test('an item that the store refuses or hangs on holds up no other, and goes in the end', async () => {
        const { phone, mediaStore, capture } = setUp();
        mediaStore.behaviour = (path) => ({ refused: refuse('no'), slow: never })[path]?.();
        for (const id of ['refused', 'slow', 'fine']) await capture(id);
        await phone.pass(60000);
        assert.deepEqual([...mediaStore.files.keys()], ['fine']);

        mediaStore.behaviour = null;
        await phone.pass(120000);
        assert.deepEqual([mediaStore.files.size, phone.state().evidence.waiting], [3, []]);
    });

    test('when full, it keeps the beginning, the sound and the newest', async () => {
        const { phone, link, capture } = setUp();
        link.fault = refuse('offline');
        for (let index = 0; index < 100; index++) {
            const type = index === 30 ? 'audio' : 'photo';
            await capture(String(index), { type, uri: { length: MAX_QUEUED_BYTES / 24 } });
        }
        const kept = phone.state().evidence.waiting.map(({ id }) => Number(id));
        assert.deepEqual(kept.slice(19), [19, 30, 97, 98, 99]);
        assert.deepEqual([phone.files.kept.size, phone.state().evidence.tally.photo.dropped], [24, 76]);
    });
});

test('audio never lets go of the microphone between clips, and keeps the last short one', async ({ mock }) => {
    mock.timers.enable({ apis: ['setTimeout', 'Date'] });
    const steps = [];
    const recorder = (uri) => ({
        uri,
        record: () => steps.push(`start ${uri}`),
        stop: () => steps.push(`stop ${uri}`),
    });
    const keep = ({ uri, durationSec }) => steps.push(`keep ${uri} ${durationSec}`);
    const stop = new AbortController();
    const run = recordSegments({
        recorders: ['a', 'b'].map(recorder),
        prepare() {},
        keep,
        signal: stop.signal,
        overlap: true,
    });
    for (const spanMs of [SEGMENT_MS, 4000]) await settle().then(() => mock.timers.tick(spanMs));
    stop.abort();
    await run;
    assert.deepEqual(steps, ['start a', 'start b', 'stop a', 'keep a 15', 'stop b', 'keep b 4']);
});
