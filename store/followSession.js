import { features } from './features.js';
import { userPath } from '../functions/shared/paths.js';
import { serverAnswered, serverLeft, serverLost, serverSought } from '../services/connection.js';
import { watchDocument } from '../services/liveData.js';
import { logFailure } from '../services/log.js';
import { observe } from '../services/observe.js';
import { platform } from '../services/platform.js';
import { callFunction } from '../services/server.js';
import {
    accountFoundDeleted,
    isLeaving,
    profileReceived,
    selectKeptFor,
    selectLostPhoneId,
    selectNeedsPin,
    selectThisPhone,
    selectUid,
    signedOut,
    thisPhoneReceived,
} from '../services/session.js';

const ASK_AGAIN_MS = 30000;

/** Gives "signedIn", "signedOut" or "accountDeleted", or null if the server cannot be reached. It needs no token. */
const askSignInStatus = (signIn) =>
    callFunction('checkSignIn', signIn, { withoutToken: true }).then(
        ({ standing }) => standing,
        logFailure('asking what became of a sign-in', null),
    );

/** Erases the phone at once, and then asks the server whether the whole account was deleted. */
async function onSignInEnded(store, signIn) {
    if (isLeaving()) return void store.dispatch(signedOut());
    store.dispatch(signedOut('signedOut'));
    if ((await askSignInStatus(signIn)) === 'accountDeleted') store.dispatch(accountFoundDeleted());
}

/** Firebase drops the user of a deleted account just as it does after a fault, so only the server can tell which it was. */
function askAboutLostSignIn({ uid, store }) {
    let [timer, stopped] = [null, false];
    async function ask() {
        const status = await askSignInStatus({ uid, phoneId: selectLostPhoneId(store.getState()) });
        if (stopped) return;
        if (!status) timer = setTimeout(ask, ASK_AGAIN_MS);
        else if (status !== 'signedIn' && !platform.backend.auth.currentUser) store.dispatch(signedOut(status));
    }
    ask();
    return () => {
        stopped = true;
        clearTimeout(timer);
    };
}

/** The one document that every signed-in phone may read, so it also shows whether the server answers. */
function watchThisPhone({ uid, store }) {
    const phoneId = selectThisPhone(store.getState()).id;
    function onPhone(phone) {
        if (!phone) return void onSignInEnded(store, { uid, phoneId });
        store.dispatch(thisPhoneReceived(phone));
        store.dispatch(serverAnswered());
    }
    return watchDocument(userPath(uid, 'phones', phoneId), onPhone, () => store.dispatch(serverLost()));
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
    function runWhile(holds, starters, uidOf = selectUid) {
        let stops = [];
        const select = (state) => (holds(state) ? uidOf(state) : null);
        observe(store, select, (uid) => {
            for (const stop of stops.reverse()) stop();
            stops = uid ? starters.map((start) => start({ uid, store })) : [];
        });
    }

    // These come first, so that they have stopped before anything below empties the slices that they read.
    runWhile((state) => !selectNeedsPin(state), [watchProfile, ...startersOf('whileSignedIn')]);
    runWhile(selectUid, [seekServer, ...startersOf('evenUntrusted')]);
    runWhile(selectThisPhone, [watchThisPhone]);
    runWhile(selectKeptFor, [askAboutLostSignIn], selectKeptFor);
}
