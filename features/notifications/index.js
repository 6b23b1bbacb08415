import { limit, orderBy } from 'firebase/firestore';

import { claimPushToken, followReach } from './services/reach.js';
import { ACTIVITY_PAGE_ROWS, activityReceived, activitySlice, pushSlice, trayPromptSlice } from './slice.js';
import { reachConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { watchList } from '../../services/liveData.js';
import { platform } from '../../services/platform.js';
import { noticeTapped, pushArrived } from '../../services/pushService.js';

const watchActivity = ({ uid, store }) =>
    watchList(userPath(uid, 'activity'), [orderBy('at', 'desc'), limit(ACTIVITY_PAGE_ROWS)], (list) =>
        store.dispatch(activityReceived({ list, at: Date.now() })),
    );

function receivePushes({ store }) {
    function receive({ data = {}, ...message }) {
        store.dispatch(pushArrived(data));
        // The detectors feature rings for an alarm, once, whether the push or the listener brings it first.
        if (data.level !== 'alarm') platform.localNotifications.show({ ...message, data });
    }
    const stop = platform.push?.onMessage(receive);
    return () => stop?.();
}

const receiveTaps = ({ store }) => platform.localNotifications.onTap((data) => store.dispatch(noticeTapped(data)));

export const notificationsFeature = {
    slices: [
        { slice: activitySlice, version: 1 },
        { slice: trayPromptSlice, version: 1, outlastsDistrust: true },
        { slice: pushSlice, outlastsDistrust: true },
    ],
    whileSignedIn: [watchActivity, receivePushes, receiveTaps, followReach],
    evenUntrusted: claimPushToken,
    concerns: reachConcerns,
};
