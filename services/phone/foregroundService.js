/**
 * Keeps the app running for the whole of an SOS. React Native stops Android's timers as soon as the app leaves the
 * screen, unless a headless task is running, so this holds one open in a foreground service. On iOS the same library
 * asks for about 30 s of background time, and location updates keep the app running after that.
 */
import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { SECOND_MS } from '../../functions/shared/time.js';
import { withTimeLimit } from '../../functions/shared/timeLimit.js';
import { isAppActive, onReturnToApp } from '../appState.js';
import { logFailure } from '../log.js';

/** How long the app has, after Android has restarted it, to read its storage and find an SOS there. */
export const CLAIM_WITHIN_MS = 12 * SECOND_MS;

const TASK_NAME = 'maigadi-sos-';
const BEGINS_WITHIN_MS = 5 * SECOND_MS;
const MOST_STARTS_IN_A_RUN = 50;
const NOTIFICATION = { taskTitle: 'Maigadi', taskIcon: { name: 'notification_icon', type: 'drawable' } };

// What the SOS has asked for, as `{ plain }`, or null.
let wanted = null;
// The types that the service is known to have, or null while it is not running.
let runningTypes = null;
let finishRestartedTask = null;
let changes = Promise.resolve();

/** Android crashes an app whose service names a type that it has no right to at that moment. */
async function allowedTypes() {
    const names = ['ACCESS_COARSE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO'];
    const isGranted = (name) => Platform.OS === 'android' && PermissionsAndroid.check(`android.permission.${name}`);
    const [location, backgroundLocation, microphone] = await Promise.all(names.map(isGranted));
    const types = [
        location && (backgroundLocation || isAppActive()) && 'location',
        microphone && isAppActive() && 'microphone',
    ].filter(Boolean);
    return types.length > 0 ? types : ['specialUse'];
}

/** Whoever takes the phone can read this on its lock screen, so it never says "SOS". */
function notificationText(types) {
    if (wanted.plain) return '';
    return types.includes('location') ? 'Using your location' : 'Working in the background';
}

async function start(types) {
    const options = { ...NOTIFICATION, taskName: TASK_NAME, taskDesc: notificationText(types) };
    let onBegun;
    const begun = new Promise((resolve) => (onBegun = resolve));

    function runUntilStopped() {
        runningTypes = types;
        finishRestartedTask?.();
        onBegun();
        return new Promise(() => {});
    }

    await BackgroundService.stop();
    runningTypes = null;
    await BackgroundService.start(runUntilStopped, { ...options, foregroundServiceType: types });
    // Android also crashes an app that stops a service before it has begun, so the next change waits for that.
    await withTimeLimit(begun, BEGINS_WITHIN_MS);
}

async function stop() {
    runningTypes = null;
    finishRestartedTask?.();
    await BackgroundService.stop();
    letAppClose();
}

async function bringIntoLine() {
    const types = await allowedTypes();
    if (!wanted) return stop();
    // A running service gains a type only by restarting, which Android may refuse once the app is off the screen.
    if (!runningTypes || (isAppActive() && types.some((type) => !runningTypes.includes(type)))) return start(types);
    if (BackgroundService.isRunning()) {
        await BackgroundService.updateNotification({ taskDesc: notificationText(runningTypes) });
    }
}

function want(next) {
    wanted = next;
    changes = changes.then(bringIntoLine).catch(logFailure('keeping the app running for an SOS'));
}

export const foregroundService = {
    /** Runs until `release`. With `plain`, the notification that Android requires shows only the app's name. */
    hold: ({ plain }) => want({ plain }),
    release: () => want(null),
};

export const releaseUnlessWanted = () => wanted || want(null);

let mayBeClosedByExpo = Platform.OS === 'android' && !isAppActive();
let finishFirstLocationTask = null;

/**
 * When a position starts the app with no screen, Expo closes it again 2 s after its last location task has finished,
 * even with our service running. So the first such task waits for what this gives. Every later one must finish at once,
 * because Android 16 counts the time that they take against a quota.
 */
export function keepAppOpen() {
    if (!mayBeClosedByExpo) return null;
    mayBeClosedByExpo = false;
    return new Promise((finish) => (finishFirstLocationTask = finish));
}

function letAppClose() {
    mayBeClosedByExpo = false;
    finishFirstLocationTask?.();
}

function carryOnAfterRestart() {
    runningTypes ??= [];
    setTimeout(releaseUnlessWanted, CLAIM_WITHIN_MS);
    return new Promise((finish) => (finishRestartedTask = finish));
}

// After killing the app, Android starts the service again with the name that its task had: ours, followed by the
// library's count of starts. With no task of that name the service would stop, and could not be started from a pocket.
for (let count = 1; count <= MOST_STARTS_IN_A_RUN; count++) {
    AppRegistry.registerHeadlessTask(TASK_NAME + count, () => carryOnAfterRestart);
}

// The background time that iOS gave has run out. More is asked for when the app is next on the screen.
BackgroundService.on('expiration', () => (runningTypes &&= []));

onReturnToApp(() => {
    letAppClose();
    if (wanted) want(wanted);
});
