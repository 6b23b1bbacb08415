import { onAuthStateChanged } from 'firebase/auth';

import { features } from './features.js';
import { userPath } from '../functions/shared/paths.js';
import { selectConnecting, serverAnswered, serverLost } from '../services/connection.js';
import { watchDocument } from '../services/liveData.js';
import { observe } from '../services/observe.js';
import { platform } from '../services/platform.js';
import { profileReceived, selectUid, signedIn, signedOut } from '../services/session.js';

const CONNECT_LIMIT_MS = 10000;

function watchProfile({ uid, store }) {
    const onProfile = (profile) => {
        store.dispatch(profileReceived(profile));
        store.dispatch(serverAnswered());
    };
    return watchDocument(userPath(uid), onProfile, () => store.dispatch(serverLost()));
}

/** Firestore says nothing more when a network comes back and still does not reach it. */
function limitConnecting({ store }) {
    let timer;
    const stop = observe(store, selectConnecting, (connecting) => {
        clearTimeout(timer);
        if (connecting) timer = setTimeout(() => store.dispatch(serverLost()), CONNECT_LIMIT_MS);
    });
    return () => {
        stop();
        clearTimeout(timer);
    };
}

/** Runs every feature for the stored user at once, without waiting for Firebase Auth, which asks the network first. */
export function followSession(store) {
    const starters = [watchProfile, limitConnecting, ...features.flatMap((feature) => feature.whileSignedIn ?? [])];
    let stops = [];
    observe(store, selectUid, (uid) => {
        for (const stop of stops) stop();
        stops = uid ? starters.map((start) => start({ uid, store })) : [];
    });

    onAuthStateChanged(platform.backend.auth, (user) => {
        const storedUid = selectUid(store.getState());
        if (storedUid && storedUid !== user?.uid) store.dispatch(signedOut());
        if (user && storedUid !== user.uid) store.dispatch(signedIn(user.uid));
    });
}
