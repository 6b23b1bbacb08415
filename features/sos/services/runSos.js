import { getRandomValues } from 'expo-crypto';
import { createRef } from 'react';
import { Vibration } from 'react-native';

import { discardCopies } from './evidenceFiles.js';
import { startSosRunner } from './runner.js';
import { COUNTDOWN_MS } from '../../../functions/shared/sos.js';
import { isAppActive, watchAppState } from '../../../services/appState.js';
import { selectHasNetwork } from '../../../services/connection.js';
import { newId } from '../../../services/ids.js';
import { observe } from '../../../services/observe.js';
import { platform } from '../../../services/platform.js';
import { callSos } from '../../../services/server.js';
import { selectThisPhone } from '../../../services/session.js';
import { countdownHandedOver, screenAskedFor, selectHasNoContacts, sosConcealed, sosTapped } from '../slice.js';

// Thirty-two letters, so that each is as likely as the next, and none that looks like another if it must be read out.
const TOKEN_LETTERS = 'abcdefghijkmnpqrstuvwxyz23456789';

/** The runner takes photos through this handle, which `EvidenceCamera` fills while the app has a screen. */
export const evidenceCamera = createRef();

const newShareToken = () =>
    Array.from(getRandomValues(new Uint8Array(32)), (byte) => TOKEN_LETTERS[byte % TOKEN_LETTERS.length]).join('');

/** What every SOS button does, in the app or on the home screen: starts the countdown, or shows an SOS that is on. */
export function tapSos(store) {
    if (!selectHasNoContacts(store.getState())) {
        const startedAt = Date.now() + COUNTDOWN_MS;
        store.dispatch(sosTapped({ id: newId(), shareToken: newShareToken(), senderKey: newId(), startedAt }));
    }
    store.dispatch(screenAskedFor(true));
}

/** Connects the SOS runner to this phone for as long as somebody is signed in. */
export function runSos({ store }) {
    const { audioRecorder, battery, files, foregroundService, location, mediaStore } = platform;
    const knownPast = () => selectThisPhone(store.getState())?.signedInAt ?? 0;
    discardCopies();
    const runner = startSosRunner({
        ...{ store, audioRecorder, battery, files, foregroundService, location, mediaStore, newId },
        call: callSos,
        camera: evidenceCamera,
        clock: { now: () => Date.now(), isAppActive, knownPast },
        vibrate: (spanMs) => Vibration.vibrate(spanMs),
    });

    function followAppState(state) {
        if (state === 'background') {
            store.dispatch(countdownHandedOver());
            store.dispatch(sosConcealed());
        }
        runner.tick();
    }

    const stops = [
        platform.homeScreen.offerSos(() => tapSos(store)),
        watchAppState(followAppState),
        observe(store, selectHasNetwork, (hasNetwork) => hasNetwork && runner.retryNow()),
        runner.stop,
    ];
    return () => stops.forEach((stop) => stop());
}
