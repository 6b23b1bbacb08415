import { describeEntry } from '../../../functions/shared/events/index.js';
import { selectProfile, selectThisPhone } from '../../../services/session.js';
import { selectDevice } from '../../devices/slice.js';
import { selectJoinedAt } from '../../homes/selectors.js';
import { REACH_WARNINGS, SILENCER_WARNINGS } from '../constants.js';
import { letAlarmsThrough, turnNotificationsOn } from '../services/reach.js';
import {
    ACTIVITY_PAGE_ROWS,
    selectActivity,
    selectNewestEntries,
    selectReach,
    selectReadAt,
    selectSilencer,
    selectUnread,
} from '../slice.js';

function silencerConcerns(state) {
    const silencer = selectSilencer(state);
    if (!silencer) return [];
    const { title, text: detail, remedy } = SILENCER_WARNINGS[silencer];
    // No app can read an iPhone's silent switch, so without critical alerts this can be neither checked nor put right.
    const type = silencer === 'silentSwitch' ? 'unverifiable' : 'alarmsUnheard';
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
        { type: 'alarmsUnheard', key: 'reach', icon: 'bell-off-outline', title, detail, ...way },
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

export function unreadConcerns(state) {
    if (!selectActivity(state).updatedAt || !selectProfile(state)) return null;
    // A phone needs no warning of its own sign-in.
    const isOwnDoing = ({ data }) => Boolean(data?.phoneId) && data.phoneId === selectThisPhone(state)?.id;
    const alerts = selectUnread(state).filter((entry) => entry.level === 'security' && !isOwnDoing(entry));
    if (alerts.length > 0) {
        const { title, body } = describeEntry(alerts[0], selectDevice(state, alerts[0].deviceId));
        if (alerts.length === 1) return [{ ...UNREAD, title: `Unread alert: ${title}`, detail: body }];
        return [
            { ...UNREAD, title: `${alerts.length} unread security alerts`, detail: `The latest: ${title}. ${body}` },
        ];
    }
    const lastKept = selectNewestEntries(state)[ACTIVITY_PAGE_ROWS - 1];
    const mayHideOne = lastKept?.at > Math.max(selectReadAt(state), selectJoinedAt(state, lastKept?.homeId));
    return mayHideOne
        ? [{ ...UNREAD, title: 'Many unread alerts', detail: 'An older one may be about security.' }]
        : [];
}
