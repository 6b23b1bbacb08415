import { openURL } from 'expo-linking';

import { REACH_WARNINGS, SILENCER_WARNINGS } from './constants.js';
import { describeEntry } from '../../functions/shared/events/index.js';
import { byOutageTag } from '../../functions/shared/outages.js';
import { fromPhoneTime, phoneNow, timeNow } from '../../services/clock.js';
import { selectSilencedBySos } from '../../services/discreetSos.js';
import { logFailure } from '../../services/log.js';
import { observe } from '../../services/observe.js';
import { platform } from '../../services/platform.js';
import { noticeTapped, pushArrived } from '../../services/pushService.js';
import { selectProfile, selectThisPhone } from '../../services/session.js';
import { selectDevice, selectDevices, selectDevicesUpdatedAt } from '../devices/slice.js';
import { isSilent } from '../devices/utils/concerns.js';
import { selectJoinedAt } from '../homes/selectors.js';
import { claimPushToken, followReach, letAlarmsThrough, turnNotificationsOn } from './services/reach.js';
import { watchActivity } from './services/watchActivity.js';
import {
    ACTIVITY_PAGE_ROWS,
    activityReceived,
    activitySlice,
    pushSlice,
    selectActivity,
    selectNewestEntries,
    selectReach,
    selectReadAt,
    selectSilencer,
    selectUnread,
    permissionPromptSlice,
} from './slice.js';

function silencerConcerns(state) {
    const silencer = selectSilencer(state);
    if (!silencer) return [];
    const { title, text: detail, remedy } = SILENCER_WARNINGS[silencer];
    // No app can read an iPhone's silent switch, so without critical alerts this can be neither checked nor put right.
    const type = silencer === 'silentSwitch' ? 'unverifiable' : 'alarmsMayNotRing';
    return [{ type, key: 'silencer', icon: 'bell-sleep-outline', title, detail, remedy, mend: letAlarmsThrough }];
}

export function reachConcerns(state) {
    const reach = selectReach(state);
    if (reach === 'checking') return null;
    if (reach === 'ready') return silencerConcerns(state);
    const { title, text: detail } = REACH_WARNINGS[reach];
    const way =
        reach === 'blocked'
            ? { remedy: 'Turn on notifications', mend: turnNotificationsOn }
            : { remedy: 'Go to notification settings', route: '/notifications' };
    return [
        { type: 'alarmsMayNotRing', key: 'reach', icon: 'bell-off-outline', title, detail, ...way },
        ...silencerConcerns(state),
    ];
}

const UNREAD = {
    type: 'unreadAlert',
    key: 'unread',
    icon: 'shield-alert-outline',
    remedy: 'Open Activity',
    route: '/activity',
};

function unreadConcerns(state) {
    if (!selectActivity(state).updatedAt || !selectProfile(state)) return null;
    // A phone needs no warning of its own sign-in.
    const isOwnDoing = ({ data }) => Boolean(data?.phoneId) && data.phoneId === selectThisPhone(state)?.id;
    const alerts = selectUnread(state).filter((entry) => entry.level === 'security' && !isOwnDoing(entry));
    if (alerts.length > 0) {
        const { title, body } = describeEntry(alerts[0], selectDevice(state, alerts[0].deviceId));
        if (alerts.length === 1) return [{ ...UNREAD, title: `Unread alert: ${title}`, detail: body }];
        return [
            {
                ...UNREAD,
                title: `You have ${alerts.length} unread security alerts`,
                detail: `The latest is “${title}”. ${body}`,
            },
        ];
    }
    const lastKept = selectNewestEntries(state)[ACTIVITY_PAGE_ROWS - 1];
    const mayHideOne = lastKept?.at > Math.max(selectReadAt(state), selectJoinedAt(state, lastKept?.homeId));
    return mayHideOne
        ? [{ ...UNREAD, title: 'You have many unread alerts', detail: 'One of the older ones may be about security.' }]
        : [];
}

const keepNewestActivity = (session) =>
    watchActivity(session, ACTIVITY_PAGE_ROWS, (list, homeId) =>
        session.store.dispatch(activityReceived({ list, homeId, at: timeNow() })),
    );

function receivePushes({ store }) {
    function receive({ data = {}, ...message }) {
        store.dispatch(pushArrived(data));
        // The incidents feature rings for an alarm, once, whether the push or the listener brings it first.
        if (data.level === 'alarm') return;
        platform.localNotifications.show({ ...message, data, silent: selectSilencedBySos(store.getState()) });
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
        { slice: permissionPromptSlice, version: 1, outlastsDistrust: true },
        { slice: pushSlice, outlastsDistrust: true },
    ],
    whileSignedIn: [keepNewestActivity, receivePushes, receiveTaps, withdrawOldOutage, followReach],
    evenUntrusted: claimPushToken,
    concerns: [reachConcerns, unreadConcerns],
};
