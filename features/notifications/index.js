import { openURL } from 'expo-linking';

import { claimPushToken, followReach } from './services/reach.js';
import { watchActivity } from './services/watchActivity.js';
import { ACTIVITY_PAGE_ROWS, activityReceived, activitySlice, pushSlice, trayPromptSlice } from './slice.js';
import { reachConcerns, unreadConcerns } from './utils/concerns.js';
import { byOutageTag } from '../../functions/shared/outages.js';
import { fromPhoneTime, phoneNow, timeNow } from '../../services/clock.js';
import { logFailure } from '../../services/log.js';
import { observe } from '../../services/observe.js';
import { platform } from '../../services/platform.js';
import { noticeTapped, pushArrived } from '../../services/pushService.js';
import { selectDevices, selectDevicesUpdatedAt } from '../devices/slice.js';
import { isSilent } from '../devices/utils/concerns.js';

const keepNewestActivity = (session) =>
    watchActivity(session, ACTIVITY_PAGE_ROWS, (list, homeId) =>
        session.store.dispatch(activityReceived({ list, homeId, at: timeNow() })),
    );

function receivePushes({ store }) {
    function receive({ data = {}, ...message }) {
        store.dispatch(pushArrived(data));
        // The incidents feature rings for an alarm, once, whether the push or the listener brings it first.
        if (data.level !== 'alarm') platform.localNotifications.show({ ...message, data });
    }
    const stop = platform.push?.onMessage(receive);
    return () => stop?.();
}

/** Somebody else's SOS has no screen in the app, so a tap on it opens its link. */
const receiveTaps = ({ store }) =>
    platform.localNotifications.onTap((data) => {
        if (/^https?:/.test(data.sosLink)) openURL(data.sosLink).catch(logFailure('opening an SOS link'));
        else store.dispatch(noticeTapped(data));
    });

/** The power's return sends no push, so the app takes the last one down once the server says that all are back. */
function withdrawOldOutage({ store }) {
    const startedAt = phoneNow();
    const withdrawn = new Set();
    return observe(store, selectDevices, (devices) => {
        if (selectDevicesUpdatedAt(store.getState()) < fromPhoneTime(startedAt)) return;
        for (const [tag, group] of Object.entries(byOutageTag(devices))) {
            if (group.some(isSilent)) withdrawn.delete(tag);
            else if (!withdrawn.has(tag)) {
                withdrawn.add(tag);
                platform.localNotifications.withdraw(tag);
            }
        }
    });
}

export const notificationsFeature = {
    slices: [
        { slice: activitySlice, version: 1 },
        { slice: trayPromptSlice, version: 1, outlastsDistrust: true },
        { slice: pushSlice, outlastsDistrust: true },
    ],
    whileSignedIn: [keepNewestActivity, receivePushes, receiveTaps, withdrawOldOutage, followReach],
    evenUntrusted: claimPushToken,
    concerns: [reachConcerns, unreadConcerns],
};
