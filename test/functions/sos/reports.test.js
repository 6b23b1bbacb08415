import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { applyReport, blankSession } from '../../../functions/features/sos/session/reportRules.js';
import { extendTrail, thinTrail } from '../../../functions/shared/sosTrail.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../functions/shared/time.js';
import { anyPoint } from '../../support/anyPoint.js';
import { check } from '../../support/properties.js';
import { createLinkedPhone, refuse } from '../../support/sosPhone.js';

const NOW = Date.UTC(2027, 0, 8, 20, 14);
const FIX = { lat: 12.0022, lng: 13.592, accuracyM: 20, at: NOW };

const report = (fields) => ({
    status: 'active',
    startedAt: NOW,
    fixes: [],
    batteryPct: null,
    clockSetMs: 0,
    ...fields,
});

test('in any order, a session keeps its start, closes once, and takes no position dated after its end', () => {
    const status = fc.constantFrom('countdown', 'active', 'ended', 'cancelled');
    const offsetMs = fc.integer({ min: -HOUR_MS, max: HOUR_MS });
    check(
        fc.property(fc.array(fc.tuple(status, offsetMs, offsetMs), { minLength: 1 }), (steps) => {
            let session = blankSession({});
            const entered = [];
            steps.forEach(([reported, fixMs, clockMs], index) => {
                const now = NOW + index * MINUTE_MS;
                const fields = { status: reported, sentAt: now + clockMs, fixes: [{ ...FIX, at: now + fixMs }] };
                const { state, effect } = applyReport(session, report(fields), now);
                assert.equal(state.startedAt, session.startedAt ?? state.startedAt);
                assert.ok(state.lastFixAt <= (state.endedAt ?? now));
                assert.ok(state.status !== 'cancelled' || state.lastLat === null);
                if (effect) entered.push(effect);
                session = state;
            });
            assert.match(`${entered.join(' ')} `, /^(countdown )?(cancelled |(active )?(ended )?)$/);
        }),
    );
});

test('a report that was held up is not taken for a changed clock, but two that agree are', () => {
    const at = (minutes) => NOW + minutes * MINUTE_MS;
    const step = (session, sentAt, lat, now) =>
        applyReport(session, report({ sentAt, fixes: [{ ...FIX, lat, at: sentAt }] }), now).state;
    const afterLate = step(step(blankSession({}), at(5), 1, at(5)), at(1), 2, at(6));
    assert.equal(afterLate.lastLat, 1);
    const afterReset = step(step(afterLate, at(-600), 3, at(7)), at(-599), 4, at(8));
    assert.deepEqual([afterReset.lastLat, afterReset.lastFixAt], [4, at(8)]);
});

test('thinning keeps the ends, the order and the corners', () => {
    check(
        fc.property(
            fc.array(anyPoint, { minLength: 2, maxLength: 60 }),
            fc.integer({ min: 2, max: 9 }),
            (points, max) => {
                const kept = thinTrail(points, max);
                assert.equal(kept.length, Math.min(max, points.length));
                assert.deepEqual(
                    kept,
                    points.filter((point) => kept.includes(point)),
                );
                assert.ok(kept[0] === points[0] && kept.at(-1) === points.at(-1));
            },
        ),
    );
    const thereAndBack = [0, 1, 2, 3, 2, 1, 0].map((step) => ({ lat: 6 + step / 100, lng: 3 }));
    assert.equal(thinTrail(thereAndBack, 3)[1].lat, 6.03);
    assert.equal(extendTrail([], [FIX, FIX, FIX], 10).length, 1);
});

describe('when the phone’s clock is set during an SOS', () => {
    const RESET_MS = Date.UTC(2010, 0) - NOW;

    /** An SOS that truly began at `NOW`, on a clock that is `errorMs` fast, and has been offline for ten minutes. */
    async function beginOffline({ errorMs = 0, onScreen = false, opened = false }) {
        const { phone, link } = createLinkedPhone({ now: NOW + errorMs - 5000 });
        Object.assign(phone, { isOnScreen: () => onScreen, knownPast: () => NOW - DAY_MS });
        let session = blankSession({});
        const deliver = () => ({ state: session } = applyReport(session, link.tries.at(-1), phone.now() - errorMs));

        link.fault = refuse('offline');
        phone.tap();
        await phone.pass(5000);
        if (opened) deliver();
        await phone.pass(MINUTE_MS);
        phone.feelFix();
        await phone.capture('photo');
        await phone.pass(9 * MINUTE_MS, SECOND_MS);

        return {
            phone,
            setError(toMs) {
                phone.jump(toMs - errorMs);
                errorMs = toMs;
            },
            /** When the server takes it that the SOS began, and that its position and photo were taken. */
            async datedMinutes() {
                await phone.pass(10 * SECOND_MS);
                deliver();
                const photoAt = phone.state().evidence.waiting[0].createdAt + session.phoneClock.behindMs;
                return [session.startedAt, session.lastFixAt, photoAt].map((at) =>
                    Math.round(Math.abs(at - NOW) / MINUTE_MS),
                );
            },
        };
    }

    for (const [name, situation] of Object.entries({
        'forward, on screen': { errorMs: -HOUR_MS, onScreen: true },
        'forward, after the server has heard': { errorMs: -HOUR_MS, onScreen: true, opened: true },
        'back, in a pocket': { errorMs: DAY_MS },
        'from a factory date, in a pocket': { errorMs: RESET_MS },
    })) {
        test(`${name}, every time stays true`, async () => {
            const { setError, datedMinutes } = await beginOffline(situation);
            setError(0);
            assert.deepEqual(await datedMinutes(), [0, 1, 1]);
        });
    }

    test('from a factory date while the app is closed, only the time since its last position is lost', async () => {
        const { phone, setError, datedMinutes } = await beginOffline({ errorMs: RESET_MS });
        setError(0);
        phone.restart();
        assert.deepEqual(await datedMinutes(), [9, 10, 10]);
    });

    test('to a factory date by a flat battery, and then right again, nothing moves', async () => {
        const { phone, setError, datedMinutes } = await beginOffline({});
        setError(RESET_MS);
        phone.restart();
        await phone.pass(MINUTE_MS);
        setError(0);
        assert.deepEqual(await datedMinutes(), [0, 1, 1]);
    });

    test('a long sleep is not taken for that, so an old position stays old', async () => {
        const { phone, datedMinutes } = await beginOffline({});
        phone.jump(3 * DAY_MS);
        assert.deepEqual(await datedMinutes(), [0, 1, 1]);
    });
});
