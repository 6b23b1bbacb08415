import { orderBy, where } from 'firebase/firestore';

import { SHOWN_TO_ROLE } from '../../../functions/shared/homes.js';
import { userPath } from '../../../functions/shared/paths.js';
import { timeNow } from '../../../services/clock.js';
import { watchList } from '../../../services/liveData.js';
import { followMemberships, selectMay, selectRole } from '../../../services/memberships.js';
import { observe } from '../../../services/observe.js';
import { selectProfile } from '../../../services/session.js';
import { devicesReceived, devicesSettled, selectDevices, selectListTimes } from '../slice.js';

// A device that moves between two homes leaves one list a moment before it joins the other.
export const SETTLE_MS = 500;

export const watchOwnDevices = ({ uid, store }) =>
    watchList(userPath(uid, 'devices'), [orderBy('addedAt')], (list) =>
        store.dispatch(devicesReceived({ list, at: timeNow() })),
    );

export const watchSharedDevices = ({ store }) =>
    followMemberships(store, ({ homeId, ownerId, role }) =>
        watchList(
            userPath(ownerId, 'devices'),
            [where('homeId', '==', homeId), where('shownTo', 'in', SHOWN_TO_ROLE[role])],
            (list) => store.dispatch(devicesReceived({ list, at: timeNow(), homeId })),
        ),
    );

/**
 * Calls `onSettled(devices)` once the server has answered every list, and again whenever a device comes or goes or this
 * person's role for one changes. It is then safe to erase what belongs to any other device. The stored lists never
 * count, because they may lack a device that was just added. Returns the function that stops it.
 */
export function whenDevicesSettle(store, onSettled) {
    const storedAt = new Map(selectListTimes(store.getState()));
    let timer;

    function selectWhoIsShown(state) {
        const answered =
            selectProfile(state) && selectListTimes(state).every(([list, at]) => at && at !== storedAt.get(list));
        if (!answered) return null;
        return selectDevices(state)
            .map((device) => device.id + selectRole(state, device))
            .join();
    }

    const stopObserving = observe(store, selectWhoIsShown, (shown) => {
        clearTimeout(timer);
        if (shown !== null) timer = setTimeout(() => onSettled(selectDevices(store.getState())), SETTLE_MS);
    });
    return () => {
        clearTimeout(timer);
        stopObserving();
    };
}

export const announceSettledDevices = ({ store }) =>
    whenDevicesSettle(store, (devices) => {
        const idsOf = (list) => list.map(({ id }) => id);
        const withHistory = devices.filter((device) => selectMay(store.getState(), device, 'history'));
        store.dispatch(devicesSettled({ ids: idsOf(devices), historyIds: idsOf(withHistory) }));
    });
