import { act, renderHook } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { useNow } from '../../../hooks/useNow.js';
import { noteServerTime, phoneNow, resumeClock, timeNow, watchClock } from '../../../services/clock.js';
import { provide } from '../../../services/platform.js';
import { answersWithin, probe } from '../../../services/probe.js';

jest.unmock('../../../services/probe.js');

const NOON = Date.UTC(2027, 0, 9, 12);
const WRONG_BY = [3 * HOUR_MS, -3 * HOUR_MS, -4000 * DAY_MS, 5000];

const answerWith = (json) => (globalThis.fetch = jest.fn(async () => ({ ok: true, json })));

/** Lets the server say that it is noon, and gives the setting that the phone would store. */
function learnAtNoon(wrongByMs) {
    let stored;
    const stop = watchClock((setting) => (stored = setting));
    jest.setSystemTime(NOON + wrongByMs);
    noteServerTime(NOON, phoneNow());
    stop();
    return stored;
}

beforeEach(() => {
    jest.useFakeTimers({ now: NOON });
    provide({ backend: { functionsUrl: 'https://functions.test' } });
    resumeClock({ aheadMs: 0, checkedAt: 0 });
});

test.each(WRONG_BY)('a screen on a phone that is %d ms out has the true time once the server answers', async (byMs) => {
    jest.setSystemTime(NOON + byMs);
    const { result } = renderHook(() => [useNow(), useNow(1000, phoneNow)]);
    answerWith(async () => ({ time: NOON }));
    await act(probe);
    expect(result.current).toEqual([NOON, NOON + byMs]);
});

test.each(WRONG_BY)('a phone that is %d ms out has the true time after a restart with no connection', (byMs) => {
    const stored = learnAtNoon(byMs);
    resumeClock({ aheadMs: 0, checkedAt: 0 });
    jest.advanceTimersByTime(HOUR_MS);
    resumeClock(stored);
    expect(timeNow()).toBe(NOON + HOUR_MS);
});

test('with no connection, a fast clock that is put right is believed, and one that is reset is not', () => {
    const stored = learnAtNoon(3 * HOUR_MS);
    jest.setSystemTime(NOON + MINUTE_MS);
    resumeClock(stored);
    expect(timeNow()).toBe(NOON + MINUTE_MS);
    jest.setSystemTime(Date.UTC(2015, 0, 1));
    resumeClock(stored);
    expect(timeNow()).toBe(NOON);
});

test.each([15000, HOUR_MS])('an answer that took %d ms leaves a right clock alone', (tripMs) => {
    jest.advanceTimersByTime(tripMs);
    noteServerTime(NOON + 100, NOON);
    expect(timeNow()).toBe(NOON + tripMs);
});

test('a Wi-Fi sign-in page is not the server, but a fault of the server is', async () => {
    answerWith(() => Promise.reject(new SyntaxError('Unexpected token <')));
    expect(await answersWithin(1000)).toBe(false);
    globalThis.fetch = async () => ({ ok: false });
    expect(await answersWithin(1000)).toBe(true);
});
