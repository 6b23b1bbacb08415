import {
    Accuracy,
    getBackgroundPermissionsAsync,
    getCurrentPositionAsync,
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

import { CLAIM_WITHIN_MS, keepAppOpen, releaseUnlessWanted } from './foregroundService.js';
import { logFailure } from '../log.js';

const TASK = 'maigadi-sos-location';

const READING = { accuracy: Accuracy.High, timeInterval: 5000 };
// With the defaults, a phone that lies still gives no positions.
const UPDATES = { ...READING, distanceInterval: 0, pausesUpdatesAutomatically: false };

let onFix = null;

const toFix = ({ coords, timestamp }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    at: Math.round(timestamp),
});

export const location = {
    /**
     * `level` is "always", "whileUsing" or "none". `canAsk` is false once only the phone's settings can raise it.
     * `approximate` means that the owner has not allowed precise location, which both systems still report as granted.
     */
    async access() {
        const [foreground, background, switchedOn] = await Promise.all([
            getForegroundPermissionsAsync(),
            getBackgroundPermissionsAsync(),
            hasServicesEnabledAsync(),
        ]);
        if (!foreground.granted) return { level: 'none', canAsk: foreground.canAskAgain, switchedOn };
        return {
            level: background.granted ? 'always' : 'whileUsing',
            canAsk: background.canAskAgain,
            switchedOn,
            approximate: foreground.android?.accuracy === 'coarse' || foreground.ios?.accuracy === 'reduced',
        };
    },

    async ask() {
        if ((await requestForegroundPermissionsAsync()).granted) await requestBackgroundPermissionsAsync();
    },

    async lastKnown() {
        const position = await getLastKnownPositionAsync();
        return position && toFix(position);
    },

    /** One new position. Under the foreground service, Android gives it to a hidden app that has only "While using". */
    current: async () => toFix(await getCurrentPositionAsync({ ...READING, mayShowUserSettingsDialog: false })),

    /**
     * Gives `listener` every position, and has the phone start the app again for one if it was closed. Android refuses
     * without "Always". With `discreet`, an iPhone that has "Always" does not turn its status bar blue.
     */
    start(listener, { discreet }) {
        onFix = listener;
        return startLocationUpdatesAsync(TASK, { ...UPDATES, showsBackgroundLocationIndicator: !discreet });
    },

    async stop() {
        onFix = null;
        if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
    },
};

/** The updates outlive the app, and must not go on when it restarts and finds no SOS. */
async function stopUnlessClaimed() {
    if (onFix) return;
    await location.stop().catch(logFailure('stopping location that no SOS uses'));
    releaseUnlessWanted();
}

defineTask(TASK, async ({ data }) => {
    const newest = data?.locations?.at(-1);
    if (newest) onFix?.(toFix(newest));
    if (!onFix) setTimeout(stopUnlessClaimed, CLAIM_WITHIN_MS);
    await keepAppOpen();
});
