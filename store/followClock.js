import { onReturnToApp } from '../services/appState.js';
import { clockSlice, phoneNow, resumeClock, watchClock } from '../services/clock.js';
import { selectHasNetwork } from '../services/connection.js';
import { probe } from '../services/probe.js';

const CHECK_EVERY_MS = 10000;
const LEAP_MS = 2000;

// This stays the same until the phone's clock is set, or the phone sleeps, which stops `performance.now`.
const clockOrigin = () => phoneNow() - performance.now();

/**
 * Keeps the clock's setting across restarts. The probe sets it whenever the app connects, and this asks again when the
 * phone's own clock has leapt.
 */
export function followClock(store) {
    let origin = clockOrigin();

    function checkForLeap() {
        if (Math.abs(clockOrigin() - origin) < LEAP_MS) return;
        resumeClock();
        const leaptTo = clockOrigin();
        if (selectHasNetwork(store.getState())) probe().then((tripMs) => tripMs !== null && (origin = leaptTo));
    }

    watchClock((setting) => store.dispatch(clockSlice.actions.clockSet(setting)));
    resumeClock(clockSlice.selectSlice(store.getState()));
    setInterval(checkForLeap, CHECK_EVERY_MS);
    onReturnToApp(checkForLeap);
}
