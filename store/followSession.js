import { features } from './features.js';
import { userPath } from '../functions/shared/paths.js';
import { serverAnswered, serverLeft, serverLost, serverSought } from '../services/connection.js';
import { watchDocument } from '../services/liveData.js';
import { observe } from '../services/observe.js';
import {
    profileReceived,
    selectNeedsPin,
    selectThisPhone,
    selectUid,
    signedOut,
    thisPhoneReceived,
} from '../services/session.js';

/** The one document that every signed-in phone may read, so it also shows whether the server answers. */
function watchThisPhone({ uid, store }) {
    function onPhone(phone) {
        // Another phone signed this one out, or deleted the account.
        if (!phone) return void store.dispatch(signedOut());
        store.dispatch(thisPhoneReceived(phone));
        store.dispatch(serverAnswered());
    }
    const path = userPath(uid, 'phones', selectThisPhone(store.getState()).id);
    return watchDocument(path, onPhone, () => store.dispatch(serverLost()));
}

function seekServer({ store }) {
    store.dispatch(serverSought());
    return () => store.dispatch(serverLeft());
}

const watchProfile = ({ uid, store }) =>
    watchDocument(userPath(uid), (profile) => profile && store.dispatch(profileReceived(profile)));

const startersOf = (part) => features.flatMap((feature) => feature[part] ?? []);

/** Runs every feature for the stored user at once, without waiting for Firebase Auth, which asks the network first. */
export function followSession(store) {
    function runWhile(holds, starters) {
        let stops = [];
        const select = (state) => (holds(state) ? selectUid(state) : null);
        observe(store, select, (uid) => {
            for (const stop of stops.reverse()) stop();
            stops = uid ? starters.map((start) => start({ uid, store })) : [];
        });
    }

    // First, so that these have stopped before any dispatch below shows them the emptied slices.
    runWhile((state) => !selectNeedsPin(state), [watchProfile, ...startersOf('whileSignedIn')]);
    runWhile(selectUid, [seekServer, ...startersOf('evenUntrusted')]);
    runWhile(selectThisPhone, [watchThisPhone]);
}
