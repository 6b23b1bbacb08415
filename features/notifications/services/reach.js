import { openSettings } from 'expo-linking';

import { SECOND_MS } from '../../../functions/shared/time.js';
import { CALL_LIMIT_MS, withTimeLimit } from '../../../functions/shared/timeLimit.js';
import { onReturnToApp } from '../../../services/appState.js';
import { selectLive } from '../../../services/connection.js';
import { logFailure, logIfBug, logUnlessTimeout } from '../../../services/log.js';
import { observe } from '../../../services/observe.js';
import { platform } from '../../../services/platform.js';
import { callInBackground } from '../../../services/server.js';
import { selectNeedsPin } from '../../../services/session.js';
import { reachFound, selectReach, selectPermissionPrompted, silencerFound, permissionPrompted } from '../slice.js';

const RETRY_MS = 15 * SECOND_MS;

// One at a time, or a slow "not allowed" could reach the server after the "allowed" that followed it.
let registering = Promise.resolve();

async function register(allowed) {
    const pushToken = (await withTimeLimit(platform.push?.register(), CALL_LIMIT_MS)) ?? null;
    const { pushSetUp } = await callInBackground('notifications.registerPush', { pushToken, allowed });
    return pushToken && pushSetUp ? 'ready' : 'notSetUp';
}

/** Finds whether an alarm would ring here, as "ready", "blocked", "notSetUp" or "failed", and tells the server. */
async function checkReach(store) {
    const { localNotifications } = platform;
    const [allowed, silencer] = await Promise.all([localNotifications.isAllowed(), localNotifications.silencer()]);
    store.dispatch(silencerFound(allowed ? silencer : null));
    if (!allowed) store.dispatch(reachFound('blocked'));
    else if (selectReach(store.getState()) === 'blocked') store.dispatch(reachFound('checking'));
    if (!selectLive(store.getState())) return;

    registering = registering.then(() => register(allowed)).catch(logUnlessTimeout('registering for pushes', 'failed'));
    const reach = await registering;
    if (allowed && selectReach(store.getState()) !== 'blocked') store.dispatch(reachFound(reach));
}

/** The phone stops asking once it has been refused, and then only its settings can allow notifications. */
export async function turnNotificationsOn(store) {
    await platform.localNotifications.askToAllow();
    await ((await platform.localNotifications.isAllowed()) ? checkReach(store) : openSettings());
}

export async function letAlarmsThrough(store) {
    await platform.localNotifications.allowThroughSilence();
    await checkReach(store);
}

async function promptOnce(store) {
    const allowed = await platform.localNotifications.isAllowed();
    if (selectPermissionPrompted(store.getState())) return;
    store.dispatch(permissionPrompted());
    if (allowed) return;
    await platform.localNotifications.askToAllow();
    await checkReach(store);
}

/** A phone that has yet to give the PIN gets no push, but must still take its token from the last account on it. */
export function claimPushToken({ store }) {
    const isDue = (state) => selectLive(state) && selectNeedsPin(state);
    return observe(store, isDue, (due) => due && checkReach(store).catch(logFailure('checking notifications')));
}

export function followReach({ store }) {
    const check = () =>
        checkReach(store).catch((error) => {
            logIfBug(error, 'checking notifications');
            store.dispatch(reachFound('failed'));
        });
    promptOnce(store).catch((error) => {
        logIfBug(error, 'asking to allow notifications');
        check();
    });
    const stopObserving = observe(store, selectLive, check);
    const stopWatching = onReturnToApp(check);
    const retries = setInterval(() => selectReach(store.getState()) === 'failed' && check(), RETRY_MS);
    return () => {
        stopObserving();
        stopWatching();
        clearInterval(retries);
    };
}
