/** The app's side of the workbench's one-click sign-in. */
import { signInWithCustomToken } from 'firebase/auth';

import { onWorkbenchMessage } from './phoneWorld.js';
import { saveMedia } from '../../services/mediaFiles.js';
import { selectMedia } from '../../services/mediaSlice.js';
import { observe } from '../../services/observe.js';
import { confirmSafetyPin } from '../../services/safetyPin.js';
import { selectProfile, selectUid } from '../../services/session.js';
import { postJson } from '../postJson.js';
import { URLS } from '../standIns/servedFrom.js';

function whenTrue(store, select) {
    let stop;
    return new Promise((resolve) => (stop = observe(store, select, (isTrue) => isTrue && resolve()))).then(() =>
        stop(),
    );
}

async function signIn({ store, auth }, { phone, safetyPin }) {
    const { token, saves } = await postJson(`${URLS.workbench}/api/demo/sign-in`, { phone });
    const { user } = await signInWithCustomToken(auth, token);
    // The app first clears whatever another account left, and would clear the PIN with it.
    await whenTrue(store, (state) => selectUid(state) === user.uid);
    await confirmSafetyPin(safetyPin);
    // Once the app hears that it is trusted, it drops every unfinished save. The profile comes after that.
    await whenTrue(store, selectProfile);
    // Media lives on the phone alone, so the server's week cannot fill it.
    if (selectMedia(store.getState()).length > 0) return;
    for (const save of saves) await store.dispatch(saveMedia(save));
}

/** The workbench sends a `port`. It is told whose profile the app shows, and may ask for a person to be signed in. */
export function offerDemoSignIn(store, auth) {
    onWorkbenchMessage(({ port }) => {
        if (!port) return;
        observe(
            store,
            (state) => selectUid(state) && selectProfile(state)?.id,
            (uid) => port.postMessage({ uid }),
        );
        port.onmessage = async ({ data: person }) => {
            await auth.authStateReady();
            const lacksOnlyPin = auth.currentUser?.uid === person.uid;
            const done = lacksOnlyPin ? confirmSafetyPin(person.safetyPin) : signIn({ store, auth }, person);
            done.catch((error) => port.postMessage({ problem: error.message }));
        };
    });
}
