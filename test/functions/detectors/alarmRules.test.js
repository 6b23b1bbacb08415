import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
    applyLateReading,
    applyReading,
    applySilence,
    UNHEARD_DETECTOR,
} from '../../../functions/features/detectors/alarmRules.js';
import { comesAfter } from '../../../functions/features/devices/order.js';
import { check } from '../../support/properties.js';

const reading = fc.record({
    status: fc.constantFrom('normal', 'alarm', 'fault'),
    testing: fc.boolean(),
    reboots: fc.boolean(),
});

/** What a detector sent, in the order that it sent it. */
const histories = fc.array(reading, { minLength: 1, maxLength: 12 }).map((readings) => {
    let [boot, seq] = [1, 0];
    return readings.map(({ reboots, ...rest }) => {
        [boot, seq] = reboots ? [boot + 1, 1] : [boot, seq + 1];
        return { ...rest, boot, seq };
    });
});

/** The same reports lost, doubled and shuffled, with silences among them. */
const deliveries = histories.chain((sent) => fc.shuffledSubarray([...sent, ...sent, 'silence', 'silence']));

function replay(events) {
    let [state, newest] = [UNHEARD_DETECTOR, null];
    const effects = [];
    events.forEach((event, now) => {
        if (event === 'silence') state = applySilence(state);
        else {
            const fresh = comesAfter(event, newest);
            const next = (fresh ? applyReading : applyLateReading)(state, event, now);
            [state, newest] = [next.state, fresh ? event : newest];
            effects.push(...next.effects);
        }
    });
    return { state, count: (name) => effects.filter((effect) => effect === name).length };
}

test('in any order of arrival, a detector is in alarm exactly when no real "normal" is newer than an alarm', () => {
    check(
        fc.property(deliveries, (events) => {
            const normals = events.filter(({ status, testing }) => status === 'normal' && !testing);
            const stands = (event) => event.status === 'alarm' && !normals.some((normal) => comesAfter(normal, event));
            assert.equal(replay(events).state.status === 'alarm', events.some(stands));
        }),
        { numRuns: 2000 },
    );
});

test('an alarm that arrives is always told, and reports that arrive again tell nothing more', () => {
    const told = (events) => ['alarm', 'lateAlarm'].map(replay(events).count).reduce((one, other) => one + other);
    check(
        fc.property(deliveries, (events) => {
            assert.equal(
                told(events) > 0,
                events.some(({ status }) => status === 'alarm'),
            );
            assert.equal(told([...events, ...events]), told(events));
        }),
        { numRuns: 2000 },
    );
});

test('after a long silence, an alarm with the counters of the last one is told as a new one', () => {
    const alarm = { boot: 0, seq: 1, status: 'alarm' };
    const { state } = replay([alarm, { boot: 0, seq: 3, status: 'normal' }]);
    const threeMinutesLater = 180_000;
    assert.deepEqual(applyLateReading(state, alarm, threeMinutesLater).effects, []);
    const afterSilence = { ...alarm, followsSilence: true };
    assert.deepEqual(applyLateReading(state, afterSilence, threeMinutesLater).effects, ['lateAlarm']);
});
