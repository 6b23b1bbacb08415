/**
 * The app's one clock. A cheap phone's own is often wrong by hours or years, and nearly every time that the app shows
 * was stamped by the server. So the app keeps the difference between the two, and reads the server's time.
 */
import { createSlice } from '@reduxjs/toolkit';

import { SECOND_MS } from '../functions/shared/time.js';
import { CALL_LIMIT_MS } from '../functions/shared/timeLimit.js';

const TOLERANCE_MS = SECOND_MS;

// `aheadMs` is how far the server is ahead of this phone, and `checkedAt` is the last time that the server gave.
let setting = { aheadMs: 0, checkedAt: 0 };
const watchers = new Set();

/** The stored copy of the clock's setting, for a start with no connection. */
export const clockSlice = createSlice({
    name: 'clock',
    initialState: setting,
    reducers: { clockSet: (_state, { payload }) => payload },
});

/** The phone's own time. Compare it only with another reading of itself, such as when a wait or an SOS began here. */
export const phoneNow = () => Date.now();

/** What the server's clock read when this phone's read `at`. */
export const fromPhoneTime = (at) => at + setting.aheadMs;

/** The true time, for every age, countdown and date. A component takes it from `useNow`. */
export const timeNow = () => fromPhoneTime(phoneNow());

/** Calls `onSet(setting)` whenever the clock is checked or corrected. Gives the function that stops it. */
export function watchClock(onSet) {
    watchers.add(onSet);
    return () => void watchers.delete(onSet);
}

function set(next) {
    setting = next;
    for (const onSet of watchers) onSet(next);
}

/**
 * Takes the time in the server's answer to a request that left at the phone's time `askedAt`. The server read it at
 * some point of the round trip, so a clock that agrees with any point of it is left alone.
 */
export function noteServerTime(serverTime, askedAt) {
    const tripMs = phoneNow() - askedAt;
    // The phone slept, or its clock was set, while the answer was on its way.
    if (tripMs < 0 || tripMs > CALL_LIMIT_MS) return;
    const measuredMs = Math.round(serverTime - askedAt - tripMs / 2);
    const agrees = (aheadMs) => Math.abs(aheadMs - measuredMs) <= tripMs / 2 + TOLERANCE_MS;
    set({ aheadMs: [setting.aheadMs, 0].find(agrees) ?? measuredMs, checkedAt: serverTime });
}

/**
 * Takes up a stored setting, although the phone's clock may have been changed since. If that gives a time before
 * `checkedAt`, the phone's clock was put right or was reset by a flat battery, and the true time is at least
 * `checkedAt`.
 */
export function resumeClock({ aheadMs, checkedAt } = setting) {
    const wentBack = phoneNow() + aheadMs < checkedAt - CALL_LIMIT_MS;
    set({ aheadMs: wentBack ? Math.max(0, checkedAt - phoneNow()) : aheadMs, checkedAt });
}
