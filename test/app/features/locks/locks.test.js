import fc from 'fast-check';

import { devicesReceived } from '../../../../features/devices/slice.js';
import { lockReceived, locksSlice, MAX_CACHED_LOCKS } from '../../../../features/locks/slice.js';
import { lockStatus } from '../../../../features/locks/utils/lockStatus.js';
import { momentSchema, monthGrid, monthStart, toMoment } from '../../../../features/locks/utils/moments.js';
import { passwordStatus } from '../../../../features/locks/utils/passwordStatus.js';
import {
    DAY_MS,
    formatLagos,
    HOUR_MS,
    lagosDayStart,
    MINUTE_MS,
    readClock,
} from '../../../../functions/shared/time.js';
import { check } from '../../../support/properties.js';

const FRIDAY = Date.parse('2027-01-08T15:00+01:00');
const offlineLock = { online: false, lastSeenAt: Date.parse('2027-01-08T14:05+01:00'), lock: { bolt: 'locked' } };
const ACTIVE = {
    status: 'active',
    asked: { state: 'active', rev: 1 },
    confirmed: { state: 'active', rev: 1 },
    validFrom: FRIDAY,
    validTo: FRIDAY + 30 * DAY_MS,
};
const statusWith = (fields) => passwordStatus({ ...ACTIVE, ...fields }, offlineLock, FRIDAY);

test.each([
    [{}, 'Active'],
    [{ validFrom: FRIDAY + HOUR_MS }, 'Starts at 16:00'],
    [{ validFrom: Date.parse('2027-01-11T00:30+01:00') }, 'Starts Monday'],
    [{ validFrom: FRIDAY + 7 * DAY_MS }, 'Starts 15 Jan'],
    [{ validTo: FRIDAY }, 'Expired'],
])('a confirmed PIN with %j reads %s', (fields, words) => {
    expect(statusWith(fields).words).toBe(words);
});

test('a failed freeze says what it means at the door, and why', () => {
    const failed = { status: 'syncFailed', asked: { state: 'frozen', rev: 2 }, failed: true, inDoubt: true };
    expect(statusWith(failed).trouble).toEqual({
        meaning: 'This PIN may still open the door',
        advice: 'Not saved to the lock. Bring your phone near the lock and retry.',
        cause: 'Lock offline since 14:05.',
        canRetry: true,
    });
    expect(statusWith({ ...failed, refusal: 'motor hot' }).trouble.cause).toContain('motor hot');
});

test.each([
    ['full', 'This PIN will not open the door'],
    ['duplicate', 'Do not give this PIN to your guest'],
    ['lowBattery', 'This PIN may not open the door yet'],
])('a new PIN that is refused as %s reads: %s', (refusal, meaning) => {
    expect(statusWith({ status: 'syncFailed', confirmed: null, failed: true, refusal }).trouble.meaning).toBe(meaning);
});

test('a lock that has gone quiet is not called locked', () => {
    expect(lockStatus(offlineLock, FRIDAY)).toEqual({ tone: 'caution', words: 'Offline, was locked at 14:05' });
});

test('a time is read as people type it', () => {
    for (const typed of ['14:30', '1430', ' 14.30 ', '2:30pm', '2:30 P.M.'])
        expect(readClock(typed)).toBe(14.5 * HOUR_MS);
    expect(['12am', '12 pm', '9', '930'].map((typed) => readClock(typed) / HOUR_MS)).toEqual([0, 12, 9, 9.5]);
    for (const typed of ['', '24:00', '13pm', '9:60', '9:5', 'noon']) expect(readClock(typed)).toBeNull();
});

test('any minute survives the form, and sits under its own weekday in the calendar', () => {
    check(
        fc.property(fc.nat(5_000_000), (minutes) => {
            const at = FRIDAY + minutes * MINUTE_MS;
            expect(momentSchema.parse(toMoment(at))).toBe(at);
            expect((monthGrid(monthStart(at)).indexOf(lagosDayStart(at)) % 7) + 1).toBe(Number(formatLagos(at, 'i')));
        }),
    );
});

test('the cache holds a bounded number of locks, and forgets a removed one', () => {
    const heard = Array.from({ length: 20 }, (_, id) => lockReceived({ id, passwords: [id] }));
    const state = [...heard, lockReceived({ id: 15, events: [] })].reduce(locksSlice.reducer, undefined);
    expect(state.list).toHaveLength(MAX_CACHED_LOCKS);
    const left = locksSlice.reducer(state, devicesReceived({ list: [{ id: 15 }] }));
    expect(left.list).toEqual([{ id: 15, passwords: [15], events: [] }]);
});
