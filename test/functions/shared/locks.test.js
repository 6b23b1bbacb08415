import assert from 'node:assert/strict';
import { getRandomValues } from 'node:crypto';
import { test } from 'node:test';

import { generatePin, guestPinSchema, pinLengthOf, pinProblem } from '../../../functions/shared/locks.js';
import { DAY_MS } from '../../../functions/shared/time.js';

const NOW = Date.UTC(2027, 0, 8);

test('a PIN has its model’s length, and is neither one digit nor a whole run', () => {
    assert.deepEqual(['MG-L6', 'MG-L7', 'MG-V7', 'constructor'].map(pinLengthOf), [6, 7, 7, 7]);
    for (const pin of ['111111', '012345', '654321', '1234567', '0000000', '9876543', '04821x']) {
        assert.ok(pinProblem(pin, pin.length), pin);
    }
    for (const pin of ['048213', '1234568']) {
        assert.equal(pinProblem(pin, pin.length), null);
        assert.match(pinProblem(pin, 13 - pin.length), /digits/);
    }
});

test('the generator keeps to the rule, and throws away weak and biased draws', () => {
    for (let round = 0; round < 500; round++) {
        const length = 6 + (round % 2);
        assert.equal(pinProblem(generatePin(length, getRandomValues), length), null);
    }
    const draws = [
        [1, 11, 21, 31, 41, 51],
        [0, 1, 2, 3, 4, 5],
        [250, 9, 8, 2, 1, 3],
        [10, 4, 248, 2, 1, 3],
    ];
    assert.equal(
        generatePin(6, () => draws.shift()),
        '048213',
    );
});

test('a PIN ends after its start, in the future, and within 365 days', () => {
    const schema = guestPinSchema({ pinLength: 6, clock: { now: () => NOW } });
    const problem = (validFrom, validTo) =>
        schema.safeParse({ name: 'Chidi', pin: ' 048-213', validFrom, validTo }).error?.issues[0].message;
    assert.equal(problem(NOW + DAY_MS, NOW + 366 * DAY_MS), undefined);
    assert.match(problem(NOW, NOW + 365 * DAY_MS + 1), /365 days/);
    assert.match(problem(NOW + DAY_MS, NOW + DAY_MS), /after the start/);
    assert.match(problem(NOW - DAY_MS, NOW), /past/);
});
