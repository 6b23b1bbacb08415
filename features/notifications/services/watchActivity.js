import { limit, orderBy, where } from 'firebase/firestore';

import { may, SHOWN_TO_ROLE } from '../../../functions/shared/homes.js';
import { userPath } from '../../../functions/shared/paths.js';
import { watchList } from '../../../services/liveData.js';
import { followMemberships } from '../../../services/memberships.js';

/**
 * Listens to the newest `rows` of this account's Activity, and of each joined home whose history this person may read.
 * `onList(list, homeId)` is given a `homeId` only for a joined home. Returns the function that stops it.
 */
export function watchActivity({ uid, store }, rows, onList) {
    const newest = [orderBy('at', 'desc'), limit(rows)];

    function watchJoinedHome({ homeId, ownerId, role }) {
        if (!may(role, 'history')) return null;
        const shown = [where('homeId', '==', homeId), where('shownTo', 'in', SHOWN_TO_ROLE[role])];
        return watchList(userPath(ownerId, 'activity'), [...shown, ...newest], (list) => onList(list, homeId));
    }

    const stops = [
        watchList(userPath(uid, 'activity'), newest, (list) => onList(list)),
        followMemberships(store, watchJoinedHome),
    ];
    return () => stops.forEach((stop) => stop());
}
