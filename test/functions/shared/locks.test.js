import assert from 'node:assert/strict';
import { getRandomValues } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { PinSlots } from '../../../dev/devices/PinSlots.js';
import { offerOf } from '../../../functions/features/locks/pinRules.js';
import { generatePin, guestPinSchema, nextOpening, pinLengthOf, pinProblem } from '../../../functions/shared/locks.js';
import { DAY_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { EVERY_DAY } from '../../../functions/shared/weeklyHours.js';
import { check } from '../../support/properties.js';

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
    const schema = guestPinSchema({ lock: { pinLength: 6 } }, { now: () => NOW });
    const problem = (validFrom, validTo) =>
        schema.safeParse({ name: 'Chidi', pin: ' 048-213', validFrom, validTo }).error?.issues[0].message;
    assert.equal(problem(NOW + DAY_MS, NOW + 366 * DAY_MS), undefined);
    assert.match(problem(NOW, NOW + 365 * DAY_MS + 1), /365 days/);
    assert.match(problem(NOW + DAY_MS, NOW + DAY_MS), /after the start/);
    assert.match(problem(NOW - DAY_MS, NOW), /already passed/);
});

test('a night shift belongs to the Lagos day on which it starts', () => {
    const lagos = (moment) => Date.parse(`2027-01-${moment}+01:00`);
    const fridayNights = {
        validFrom: 0,
        validTo: lagos('16T02:00'),
        weekly: { days: [5], startMin: 1140, endMin: 360 },
    };
    assert.deepEqual(nextOpening(fridayNights, lagos('08T03:00')), { from: lagos('08T19:00'), to: lagos('09T06:00') });
    assert.deepEqual(nextOpening(fridayNights, lagos('09T05:59')), { from: lagos('08T19:00'), to: lagos('09T06:00') });
    assert.deepEqual(nextOpening(fridayNights, lagos('09T06:00')), { from: lagos('15T19:00'), to: lagos('16T02:00') });
    assert.equal(nextOpening(fridayNights, lagos('16T02:00')), null);
});

test('the app and the lock agree on when any weekly PIN opens, to the millisecond', () => {
    const minute = fc.oneof(fc.constantFrom(0, 60, 1439), fc.nat(1439));
    const weekly = fc.record({ days: fc.subarray(EVERY_DAY, { minLength: 1 }), startMin: minute, endMin: minute });
    const moment = fc.nat(15 * 1440).map((minutes) => NOW + minutes * MINUTE_MS);
    check(
        fc.property(fc.record({ weekly, validFrom: moment, validTo: moment }), moment, (guest, at) => {
            fc.pre(guest.validFrom < guest.validTo);
            const door = new PinSlots(1);
            door.apply(
                'guest',
                offerOf({ ...guest, asked: { state: 'active' }, sealedPin: true }, () => '048213').value,
            );
            const { from = at, to = at } = nextOpening(guest, at) ?? {};
            for (const instant of [at, from - 1, from, to - 1, to]) {
                assert.equal(door.match('048213', instant).opens, nextOpening(guest, instant)?.from <= instant);
            }
        }),
        { numRuns: 2000 },
    );
});
