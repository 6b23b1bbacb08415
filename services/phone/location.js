import {
    Accuracy,
    getBackgroundPermissionsAsync,
    getForegroundPermissionsAsync,
    getLastKnownPositionAsync,
    hasServicesEnabledAsync,
    hasStartedLocationUpdatesAsync,
    requestBackgroundPermissionsAsync,
    requestForegroundPermissionsAsync,
    startLocationUpdatesAsync,
    stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { MINUTE_MS, SECOND_MS } from '../../functions/shared/time.js';

const TASK = 'maigadi-sos-location';
const CLAIM_WITHIN_MS = 12 * SECOND_MS;
const RENEW_HOLD_MS = 5 * MINUTE_MS;

const UPDATES = {
    accuracy: Accuracy.High,
    timeInterval: 5000,
    // The defaults silence a phone that lies still.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    // Whoever takes the phone can read this on its lock screen, so it does not say "SOS".
    foregroundService: { notificationTitle: 'Maigadi', notificationBody: 'Using your location' },
};

let onFix = null;
let hold = null;

function releaseHold() {
    hold?.finishTask();
    hold = null;
}

/**
 * Android runs a hidden app's timers only while a task is unfinished, so each lasts until the next has begun. Such a run
 * of tasks is given ten minutes, so it is broken before then, and the next position starts a new one.
 */
async function holdTask() {
    const since = hold?.since ?? Date.now();
    releaseHold();
    if (Math.abs(Date.now() - since) >= RENEW_HOLD_MS) return;
    await new Promise((finishTask) => (hold = { since, finishTask }));
}

const toFix = ({ coords, timestamp }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: Math.round(timestamp),
});

export const location = {
    /** `level` is "always", "whileUsing" or "none". `canAsk` is false once only the phone's settings can raise it. */
    async access() {
        const [foreground, background, switchedOn] = await Promise.all([
            getForegroundPermissionsAsync(),
            getBackgroundPermissionsAsync(),
            hasServicesEnabledAsync(),
        ]);
        if (!foreground.granted) return { level: 'none', canAsk: foreground.canAskAgain, switchedOn };
        return { level: background.granted ? 'always' : 'whileUsing', canAsk: background.canAskAgain, switchedOn };
    },

    async ask() {
        if ((await requestForegroundPermissionsAsync()).granted) await requestBackgroundPermissionsAsync();
    },

    async lastKnown() {
        const position = await getLastKnownPositionAsync();
        return position && toFix(position);
    },

    /** Android refuses while the app is hidden. A service that is already running still reaches `listener`. */
    start(listener) {
        onFix = listener;
        return startLocationUpdatesAsync(TASK, UPDATES);
    },

    async stop() {
        onFix = null;
        releaseHold();
        if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
    },
};

defineTask(TASK, async ({ data }) => {
    const newest = data?.locations?.at(-1);
    if (newest) onFix?.(toFix(newest));
    // The service outlives the app. One that no SOS claims must not go on.
    if (!onFix) setTimeout(() => onFix || location.stop().catch(() => {}), CLAIM_WITHIN_MS);
    await holdTask();
});
