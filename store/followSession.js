import { features } from './features.js';
import { userPath } from '../functions/shared/paths.js';
import { serverAnswered, serverLeft, serverLost, serverSought } from '../services/connection.js';
import { watchDocument } from '../services/liveData.js';
import { observe } from '../services/observe.js';
import { profileReceived, selectUid, signedOut } from '../services/session.js';

function watchProfile({ uid, store }) {
    function onProfile(profile) {
        // The account was deleted, on this phone or another.
        if (!profile) return void store.dispatch(signedOut());
        store.dispatch(profileReceived(profile));
        store.dispatch(serverAnswered());
    }

    store.dispatch(serverSought());
    const stop = watchDocument(userPath(uid), onProfile, () => store.dispatch(serverLost()));
    return () => {
        stop();
        store.dispatch(serverLeft());
    };
}

/** Runs every feature for the stored user at once, without waiting for Firebase Auth, which asks the network first. */
export function followSession(store) {
    const starters = [watchProfile, ...features.flatMap((feature) => feature.whileSignedIn ?? [])];
    let stops = [];
    observe(store, selectUid, (uid) => {
        for (const stop of stops.reverse()) stop();
        stops = uid ? starters.map((start) => start({ uid, store })) : [];
    });
}
