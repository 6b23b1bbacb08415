import { describeEntry } from '../../../functions/shared/events/index.js';
import { selectProfile, selectThisPhone } from '../../../services/session.js';
import { selectDevice } from '../../devices/slice.js';
import { REACH_WARNINGS } from '../constants.js';
import { turnNotificationsOn } from '../services/reach.js';
import { ACTIVITY_PAGE_ROWS, selectActivity, selectReach, selectReadAt, selectUnread } from '../slice.js';

export function reachConcerns(state) {
    const reach = selectReach(state);
    if (reach === 'checking') return null;
    if (reach === 'ready') return [];
    const { title, text: detail } = REACH_WARNINGS[reach];
    const way =
        reach === 'blocked'
            ? { remedy: 'Turn on notifications', mend: turnNotificationsOn }
            : { remedy: 'Go to notification settings', route: '/notifications' };
    return [{ type: 'alarmsUnheard', key: 'reach', icon: 'bell-off-outline', title, detail, ...way }];
}

const UNREAD = {
    type: 'unreadAlert',
    key: 'unread',
    icon: 'shield-alert-outline',
    remedy: 'Open Activity',
    route: '/activity',
};

export function unreadConcerns(state) {
    const { list, updatedAt } = selectActivity(state);
    if (!updatedAt || !selectProfile(state)) return null;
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
    const mayHideOne = list.length === ACTIVITY_PAGE_ROWS && list.at(-1).at > selectReadAt(state);
    return mayHideOne
        ? [{ ...UNREAD, title: 'Many unread alerts', detail: 'An older one may be about security.' }]
        : [];
}
