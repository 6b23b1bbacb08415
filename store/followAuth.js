import { Image } from 'expo-image';
import { onAuthStateChanged, onIdTokenChanged, signOut } from 'firebase/auth';
import { KEY_PREFIX } from 'redux-persist';

import { forgetPasses } from '../features/cameras/services/passes.js';
import { forgetUnseenPins } from '../features/locks/services/unseenPins.js';
import { formerLogins } from '../services/cameraKeychain.js';
import { forgetFingerprintKey } from '../services/fingerprintKey.js';
import { logError, logIfBug } from '../services/log.js';
import { observe } from '../services/observe.js';
import { platform } from '../services/platform.js';
import { forgetSafetyPin } from '../services/safetyPin.js';
import {
    phoneCleared,
    selectClearing,
    selectKeptFor,
    selectThisPhone,
    selectUid,
    sessionSlice,
    signedIn,
    signedOut,
    signInLost,
} from '../services/session.js';

// The session's own key stays, because it records that a clearing is unfinished.
const removeSlices = (storages) =>
    Object.entries(storages)
        .filter(([name]) => name !== sessionSlice.name)
        .map(([name, storage]) => storage.removeItem(KEY_PREFIX + name));

/** Starts removing all that the phone keeps of an account, and gives a promise for each part. */
const clearPhone = (storages) => [
    forgetSafetyPin(),
    forgetFingerprintKey(),
    forgetPasses(),
    formerLogins.forget(),
    forgetUnseenPins(),
    platform.files.clear(),
    platform.localNotifications.clear(),
    Image.clearDiskCache(),
    ...removeSlices(storages),
];

/** Null while the token has expired and cannot be renewed. */
async function phoneInToken(user) {
    try {
        const { claims } = await user.getIdTokenResult();
        return { id: claims.phoneId, trusted: !claims.askForPin };
    } catch (error) {
        logIfBug(error, 'reading the ID token');
        return null;
    }
}

/** Keeps the session in step with Firebase Auth, and clears the phone after a sign-out, at the next start if need be. */
export function followAuth(store, storages) {
    const { auth } = platform.backend;
    let cleared;
    let newcomer = null;
    let atStart = true;

    async function clear() {
        const outcomes = await Promise.allSettled([newcomer ?? signOut(auth), ...clearPhone(storages)]);
        const failures = outcomes.filter(({ status }) => status === 'rejected');
        for (const { reason } of failures) logError(reason, 'erasing the phone after a sign-out');
        if (failures.length === 0) store.dispatch(phoneCleared());
    }

    async function admit(user, restored) {
        const lastUid = selectUid(store.getState()) ?? selectKeptFor(store.getState());
        // A restored sign-in with no session beside it means that the session's key could not be read.
        const ownsWhatIsSaved = lastUid ? lastUid === user.uid : restored;
        newcomer = user;
        if (!ownsWhatIsSaved) store.dispatch(signedOut());
        const [thisPhone] = await Promise.all([restored ? null : phoneInToken(user), cleared]);
        newcomer = null;
        if (auth.currentUser === user) store.dispatch(signedIn(user.uid, thisPhone));
        await nameThisPhone(user);
    }

    /**
     * Recovers this phone's id from its token, when the stored session could not be read. The app does not wait for
     * this, since it may need the network.
     */
    async function nameThisPhone(user) {
        const isUnnamed = () => user && selectUid(store.getState()) === user.uid && !selectThisPhone(store.getState());
        const thisPhone = isUnnamed() && (await phoneInToken(user));
        if (thisPhone && isUnnamed()) store.dispatch(signedIn(user.uid, thisPhone));
    }

    observe(store, selectClearing, (clearing) => clearing && (cleared = clear()));

    onIdTokenChanged(auth, nameThisPhone);
    onAuthStateChanged(auth, (user) => {
        const uid = selectUid(store.getState());
        if (user && user.uid !== uid) admit(user, atStart);
        // Firebase also drops its user when the disk is full or Auth has an outage, which must erase nothing.
        if (!user && uid) store.dispatch(signInLost());
        atStart = false;
    });
}
