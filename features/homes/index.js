import { where } from 'firebase/firestore';

import { keepHomesCurrent } from './services/keepHomesCurrent.js';
import {
    homesSlice,
    invitationsReceived,
    joinedHomeReceived,
    joinRequestsReceived,
    ownHomesReceived,
} from './slice.js';
import { powerCutConcerns } from './utils/powerCuts.js';
import { homePath } from '../../functions/shared/homes.js';
import { userPath } from '../../functions/shared/paths.js';
import { timeNow } from '../../services/clock.js';
import { watchDocument, watchList } from '../../services/liveData.js';
import { followMemberships } from '../../services/memberships.js';
import { observe } from '../../services/observe.js';
import { selectProfile } from '../../services/session.js';

const watchOwnHomes = ({ uid, store }) =>
    watchList(userPath(uid, 'homes'), [], (list) => store.dispatch(ownHomesReceived({ list, at: timeNow() })));

const watchJoinedHomes = ({ store }) =>
    followMemberships(store, ({ homeId, ownerId }) =>
        watchDocument(homePath({ ownerId, id: homeId }), (home) => home && store.dispatch(joinedHomeReceived(home))),
    );

const watchJoinRequests = ({ uid, store }) =>
    watchList(userPath(uid, 'joinRequests'), [], (list) => store.dispatch(joinRequestsReceived(list)));

function watchInvitations({ store }) {
    const receive = (list) => store.dispatch(invitationsReceived(list));
    let stopWatching;
    const stopObserving = observe(
        store,
        (state) => selectProfile(state)?.phone,
        (phone) => {
            stopWatching?.();
            stopWatching = phone ? watchList('invitations', [where('phone', '==', phone)], receive) : null;
        },
    );
    return () => {
        stopObserving();
        stopWatching?.();
    };
}

export const homesFeature = {
    slices: [{ slice: homesSlice, version: 1 }],
    whileSignedIn: [watchOwnHomes, watchJoinedHomes, watchJoinRequests, watchInvitations, keepHomesCurrent],
    concerns: powerCutConcerns,
};
