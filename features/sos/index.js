import { AppState } from 'react-native';

import { checkInReceived, checkInSlice } from './checkInSlice.js';
import { evidenceSlice } from './evidenceSlice.js';
import { discardCopies } from './services/evidenceFiles.js';
import { startSosRunner } from './services/runner.js';
import { countdownHandedOver, sosSlice } from './slice.js';
import { checkInConcerns, sosConcerns } from './utils/concerns.js';
import { userPath } from '../../functions/shared/paths.js';
import { watchAppState } from '../../services/appState.js';
import { selectHasNetwork } from '../../services/connection.js';
import { watchList } from '../../services/liveData.js';
import { observe } from '../../services/observe.js';
import { platform } from '../../services/platform.js';
import { selectThisPhone } from '../../services/session.js';
import { callSos } from '../../services/sosServer.js';

function runSos({ store }) {
    const { location, battery, files, mediaStore } = platform;
    const clock = {
        now: () => Date.now(),
        isOnScreen: () => AppState.currentState === 'active',
        knownPast: () => selectThisPhone(store.getState())?.signedInAt ?? 0,
    };
    discardCopies();
    const runner = startSosRunner({ store, call: callSos, clock, location, battery, files, mediaStore });
    const stopObserving = observe(store, selectHasNetwork, (hasNetwork) => hasNetwork && runner.retryNow());
    const stopWatching = watchAppState((state) => {
        if (state === 'background') store.dispatch(countdownHandedOver());
        runner.tick();
    });

    return () => {
        stopWatching();
        stopObserving();
        runner.stop();
    };
}

const watchCheckIn = ({ uid, store }) =>
    watchList(userPath(uid, 'checkIns'), [], ([current]) =>
        store.dispatch(checkInReceived({ current, at: Date.now() })),
    );

export const sosFeature = {
    slices: [
        { slice: sosSlice, version: 1, outlastsDistrust: true },
        { slice: evidenceSlice, version: 1, outlastsDistrust: true },
        { slice: checkInSlice, version: 1 },
    ],
    whileSignedIn: watchCheckIn,
    evenUntrusted: runSos,
    concerns: [sosConcerns, checkInConcerns],
};
