import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { applyReport, blankSession } from '../../../functions/features/sos/session/reportRules.js';
import { extendTrail, thinTrail } from '../../../functions/shared/sos.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { anyPoint } from '../../support/anyPoint.js';
import { check } from '../../support/properties.js';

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
