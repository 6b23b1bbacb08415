import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { judge } from '../../../functions/features/arming/triggerRules.js';
import { readTriggers } from '../../../functions/features/sensors/triggerReports.js';
import {
    alarmChoiceOf,
    modeAfterBoundary,
    MODES,
    nextBoundary,
    nextScheduledChange,
    responseTo,
} from '../../../functions/shared/arming.js';
import { DAY_MS, HOUR_MS, LAGOS_OFFSET_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { check } from '../../support/properties.js';

// Midnight in Lagos, as a Monday begins.
const MONDAY = Date.UTC(2027, 0, 4) - LAGOS_OFFSET_MS;

test('with no setting up, doors alarm in Night and Away, motion in Away, and attacks in both', () => {
    const responses = (kind, type) => Object.keys(MODES).map((mode) => responseTo(type, mode, alarmChoiceOf({ kind })));
    assert.deepEqual(responses('doorSensor', 'opened'), ['none', 'now', 'delayed']);
    assert.deepEqual(responses('motionSensor', 'motion'), ['none', 'none', 'delayed']);
    assert.deepEqual(responses('motionSensor', 'tampered'), ['none', 'now', 'now']);
    for (const type of ['forced', 'wrongEntries']) assert.deepEqual(responses('lock', type), ['none', 'now', 'now']);
});

test('an opening rings only if no Off lies between the earliest that it can have happened and now', () => {
    const modes = fc.array(fc.constantFrom(...Object.keys(MODES)), { minLength: 1, maxLength: 8 });
    const holds = (history, fromMin, spanMin) => {
        const periods = history.map((mode, hour) => ({ mode, since: MONDAY + hour * HOUR_MS, cause: 'schedule' }));
        const from = MONDAY + fromMin * MINUTE_MS;
        const opening = { type: 'opened', from, to: from + spanMin * MINUTE_MS, choice: alarmChoiceOf({}) };
        const rings = ['now', 'delayed'].includes(judge(opening, { periods, keySpans: [] }).verdict);
        const since = history.slice(Math.min(Math.floor(fromMin / 60), history.length - 1));
        if (since.includes('off')) assert.equal(rings, false);
        if (since.every((mode) => mode === 'night')) assert.equal(rings, true);
    };
    check(fc.property(modes, fc.nat(480), fc.nat(120), holds));
});

test('whatever a sensor’s clock says, a trigger is placed between its last report and now', () => {
    const [unheardSince, now] = [MONDAY, MONDAY + HOUR_MS];
    const holds = (at) => {
        const report = { state: {}, unheardSince, triggers: [{ id: '1', type: 'opened', at }] };
        const [{ from, to }] = readTriggers({ kind: 'doorSensor' }, report, now).sensed;
        assert.ok(unheardSince - MINUTE_MS <= from && from <= to && to <= now);
    };
    const nearby = fc.integer({ min: MONDAY - HOUR_MS, max: now + HOUR_MS });
    check(fc.property(fc.oneof(fc.constantFrom(0, null, undefined), fc.maxSafeNat(), nearby), holds));
});

test('a schedule that nobody overrides keeps the home in the highest mode that it lists for each hour', () => {
    const hour = fc.nat(23).map((count) => count * 60);
    const days = fc.subarray(EVERY_DAY, { minLength: 1 });
    const entry = fc.record({ mode: fc.constantFrom('night', 'away'), days, startMin: hour, endMin: hour });
    const covers = ({ days: listed, startMin, endMin }, at) =>
        listed.some((day) => {
            const sinceStart = (at - MONDAY - (day - 1) * DAY_MS - startMin * MINUTE_MS + 7 * DAY_MS) % (7 * DAY_MS);
            return sinceStart < ((endMin - startMin + 1440) % 1440 || 1440) * MINUTE_MS;
        });
    const holds = (schedule) => {
        const listedAt = (at) =>
            ['away', 'night'].find((mode) => schedule.some((one) => one.mode === mode && covers(one, at))) ?? 'off';
        const arming = {
            schedule,
            mode: listedAt(MONDAY),
            cause: 'schedule',
            nextChangeAt: nextBoundary(schedule, MONDAY),
        };
        for (let at = MONDAY; at < MONDAY + 8 * DAY_MS; at += HOUR_MS) {
            if (at === arming.nextChangeAt) {
                const mode = modeAfterBoundary(arming, at);
                if (mode !== arming.mode) assert.deepEqual(nextScheduledChange(arming), { mode, at });
                Object.assign(arming, { mode, nextChangeAt: nextBoundary(schedule, at) });
            }
            assert.equal(arming.mode, listedAt(at));
        }
    };
    check(fc.property(fc.array(entry, { minLength: 1, maxLength: 4 }), holds), { numRuns: 100 });
});
