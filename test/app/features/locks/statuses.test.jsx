import { act, screen } from '@testing-library/react-native';

import Passwords from '../../../../features/locks/components/Passwords.jsx';
import { lockReceived, unseenPinsChanged } from '../../../../features/locks/slice.js';
import { lockStatus } from '../../../../features/locks/utils/lockStatus.js';
import { passwordStatus } from '../../../../features/locks/utils/passwordStatus.js';
import { sosTapped } from '../../../../features/sos/slice.js';
import { DAY_MS, HOUR_MS } from '../../../../functions/shared/time.js';
import { renderScreen } from '../../../support/renderScreen.jsx';

const FRIDAY = Date.parse('2027-01-08T15:00+01:00');
const offlineLock = { online: false, lastSeenAt: Date.parse('2027-01-08T14:05+01:00'), lock: { bolt: 'locked' } };
const ACTIVE = {
    status: 'active',
    live: true,
    createdAt: FRIDAY,
    asked: { state: 'active', rev: 1 },
    confirmed: { state: 'active', rev: 1 },
    validFrom: FRIDAY,
    validTo: FRIDAY + 30 * DAY_MS,
};
const statusWith = (fields) => passwordStatus({ ...ACTIVE, ...fields }, offlineLock, FRIDAY);

test.each([
    [{}, 'Active', 'Expires 7 Feb, 15:00'],
    [{ validFrom: FRIDAY + HOUR_MS, validTo: FRIDAY + 3 * HOUR_MS }, 'Starts at 16:00', '8 Jan, 16:00 to 18:00'],
    [{ validFrom: Date.parse('2027-01-11T00:30+01:00') }, 'Starts Monday', '11 Jan, 00:30 to 7 Feb, 15:00'],
    [
        { validFrom: FRIDAY + 7 * DAY_MS, validTo: FRIDAY + 365 * DAY_MS },
        'Starts 15 Jan',
        '15 Jan, 15:00 to 8 Jan 2028, 15:00',
    ],
    [{ validTo: FRIDAY }, 'Expired', 'Ended 8 Jan, 15:00'],
])('a confirmed PIN with %j reads %s', (fields, words, dates) => {
    expect(statusWith(fields)).toMatchObject({ words, dates });
});

test('a failed freeze says what it means at the door, and why', () => {
    const failed = { status: 'syncFailed', asked: { state: 'frozen', rev: 2 }, failed: true, inDoubt: true };
    expect(statusWith(failed).trouble).toEqual({
        meaning: 'This PIN may still open the door',
        advice: 'Not saved to the lock. Bring your phone near the lock and retry.',
        cause: 'The lock has been offline since 14:05.',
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

test.each([
    ['full', true],
    ['duplicate', false],
    ['unknown', false],
])('a PIN that is refused as %s offers Retry: %s', (refusal, canRetry) => {
    expect(statusWith({ status: 'syncFailed', failed: true, refusal }).trouble.canRetry).toBe(canRetry);
});

test('a lock that has gone quiet is not called locked', () => {
    expect(lockStatus(offlineLock, FRIDAY)).toEqual({
        tone: 'caution',
        words: 'Offline, was locked at 14:05',
        headline: 'Was locked',
    });
});

const MORNINGS = { days: [1, 2, 3, 4, 5], startMin: 420, endMin: 720 };
const pending = (state, fields) => ({ status: 'pendingSync', asked: { state, rev: 2 }, ...fields });

test.each([
    [{ weekly: MORNINGS }, 'Next opens Monday'],
    [{ weekly: { ...MORNINGS, startMin: 1140 } }, 'Next opens at 19:00'],
    [{ weekly: { ...MORNINGS, endMin: 1020 } }, 'Active'],
    [{ weekly: MORNINGS, validTo: FRIDAY + DAY_MS }, 'No days left'],
    [{ once: true, used: true, status: 'revoked' }, 'Used'],
    [pending('active', { confirmed: null }), 'Pending sync'],
    [pending('frozen'), 'Pending sync: freezing'],
    [pending('active', { confirmed: { state: 'frozen', rev: 1 } }), 'Pending sync: unfreezing'],
    [pending('active', { extendedFrom: FRIDAY }), 'Pending sync: extending'],
])('a PIN with %j reads %s', (fields, words) => {
    expect(statusWith(fields).words).toBe(words);
});

test('an offline lock does not vouch for a one-time PIN or an extension', () => {
    expect(statusWith({ once: true }).note).toBe('The lock is offline, so it may have been used already.');
    const unanswered = pending('active', { status: 'syncFailed', failed: true, extendedFrom: FRIDAY + HOUR_MS });
    expect(statusWith(unanswered).trouble.meaning).toBe('This PIN may still end on 8 Jan, 16:00');
});

test('a PIN on a lock that another account has added does not read Active, unless the lock has reported since', () => {
    const wordsAfterClaim = (claimedElsewhereAt) =>
        passwordStatus(ACTIVE, { ...offlineLock, claimedElsewhereAt }, FRIDAY).words;
    expect([FRIDAY, FRIDAY - DAY_MS].map(wordsAfterClaim)).toEqual(['Probably erased', 'Active']);
});

test('a PIN stops reading Active at the instant when its hours or its dates end', () => {
    jest.useFakeTimers({ now: FRIDAY - 7000 });
    const earlier = { ...ACTIVE, validFrom: 0, updatedAt: 0 };
    const passwords = [
        { ...earlier, id: 'cook', name: 'Cook', weekly: { ...MORNINGS, endMin: 900 } },
        { ...earlier, id: 'tiler', name: 'Tiler', validTo: FRIDAY + 1500 },
    ];
    renderScreen(<Passwords device={{ ...offlineLock, id: 'door' }} />, [lockReceived({ id: 'door', passwords })]);
    function activeAfter(spanMs) {
        act(() => jest.advanceTimersByTime(spanMs));
        return screen.queryAllByText('Active').length;
    }
    expect([6999, 1, 1499, 1].map(activeAfter)).toEqual([2, 1, 1, 0]);
    expect(screen.getByText('Past guest PINs')).toBeVisible();
});

test('a PIN that a bridge must remove is not called expired until it has', () => {
    const ended = { validTo: FRIDAY - HOUR_MS, removeAt: FRIDAY - HOUR_MS };
    expect(statusWith(ended).words).toBe('Ended, waiting for the lock');
    expect(statusWith({ ...ended, overstays: true })).toMatchObject({
        words: 'Not removed on time',
        trouble: { meaning: 'This PIN may still open the door' },
    });
    expect(statusWith({ ...ended, removeAt: null })).toMatchObject({ words: 'Expired', trouble: null });
});

test('a PIN that began while its bridge was offline is not called active', () => {
    expect(statusWith({ removeAt: FRIDAY + HOUR_MS }).words).toBe('May not work');
    expect(statusWith({ validFrom: FRIDAY - DAY_MS, removeAt: FRIDAY + HOUR_MS }).words).toBe('Active');
});

test('the digits that a phone has kept cannot be shown during an SOS', () => {
    const passwords = [{ ...ACTIVE, id: 'cook', name: 'Cook', digitsId: 'kept', updatedAt: 0 }];
    const store = renderScreen(<Passwords device={{ ...offlineLock, id: 'door' }} />, [
        lockReceived({ id: 'door', passwords }),
        unseenPinsChanged({ kept: { deviceId: 'door', pin: '048213' } }),
    ]);
    expect(screen.getByText('Show PIN once')).toBeVisible();
    act(() => void store.dispatch(sosTapped({ id: 'an-sos', startedAt: 1 })));
    expect(screen.queryByText('Show PIN once')).toBeNull();
});
