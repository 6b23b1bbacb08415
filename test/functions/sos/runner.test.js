import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { countdownHandedOver, selectSosUnderway, sosCancelled } from '../../../features/sos/slice.js';
import { DAY_MS, HOUR_MS } from '../../../functions/shared/time.js';
import { createLinkedPhone, hang, refuse } from '../../support/sosPhone.js';

describe('the phone', () => {
    test('locates from the tap, shares nothing in the countdown, and stops at Cancel', async () => {
        const { phone, link } = createLinkedPhone();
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
        const { phone, link } = createLinkedPhone();
        Object.assign(phone.location, { start: hang, lastKnown: hang, access: hang });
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
        const { phone, link } = createLinkedPhone();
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
        const { phone, link } = createLinkedPhone();
        link.fault = hang;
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
        const { phone, link } = createLinkedPhone();
        phone.tap();
        await phone.pass(2000);
        phone.jump(-3650 * DAY_MS);
        phone.restart();
        await phone.pass(20000);
        assert.equal(link.heard.filter(({ status }) => status === 'active').length, 4);
        assert.ok(phone.location.listener);
    });

    test('starts the location service again once Location is switched on', async () => {
        const { phone } = createLinkedPhone();
        phone.location.access = async () => ({ switchedOn: false });
        phone.tap();
        await phone.pass(25000);
        phone.location.access = async () => ({ switchedOn: true });
        await phone.pass(25000);
        assert.equal(phone.location.starts, 2);
    });

    test('offline, it keeps a bounded backlog, stops location at the end, and lets a new SOS begin', async () => {
        const { phone, link } = createLinkedPhone();
        link.fault = refuse('offline');
        phone.tap();
        for (let step = 0; step < 200; step++) {
            phone.feelFix({ lat: 6 + step / 1000 });
            await phone.pass(10000, 5000);
        }
        phone.end();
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
            const { phone, link } = createLinkedPhone();
            Object.assign(link, change);
            phone.tap();
            await phone.pass(30000);
            assert.deepEqual([link.tries.length, phone.state().sos.session, phone.location.listener], [1, null, null]);
        }
    });
});
