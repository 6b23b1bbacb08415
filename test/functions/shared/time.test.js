import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ageInWords, HOUR_MS, lagosDay, lagosMoment, spanInWords, stopwatch } from '../../../functions/shared/time.js';

const justAfterLagosMidnight = Date.UTC(2027, 0, 7, 23, 10);

test('the day turns at midnight in Lagos', () => {
    const at = justAfterLagosMidnight;
    assert.equal(lagosMoment(at, at + 20 * HOUR_MS), '00:10');
    assert.equal(lagosMoment(at - HOUR_MS, at), '7 Jan, 23:10');
    assert.deepEqual(
        [0, 1, 25, 9000].map((hours) => lagosDay(at - hours * HOUR_MS, at)),
        ['Today', 'Yesterday', 'Wed 6 Jan', '29 Dec 2025'],
    );
});

test('ages and spans', () => {
    assert.deepEqual(
        [0, 59_999, 60_000, 47 * HOUR_MS, 72 * HOUR_MS].map((ms) => ageInWords(0, ms)),
        ['just now', '59 s ago', '1 min ago', '47 h ago', '3 days ago'],
    );
    assert.deepEqual([-5, 1, 600_000, 25 * HOUR_MS].map(stopwatch), ['0:00', '0:01', '10:00', '25:00:00']);
    assert.deepEqual([-5, 59_999, 119_999, HOUR_MS, 1.5 * HOUR_MS].map(spanInWords), [
        '0 s',
        '59 s',
        '1 min',
        '1 h',
        '1 h 30 min',
    ]);
});
