import { forgetLinks } from './services/cameraLink.js';
import { dropPlayedClips } from './services/playing.js';
import { forgetLogins } from './services/recorder/logins.js';
import { dropOrphanedStills } from './services/stills.js';
import { stillsSlice } from './slice.js';
import { cameraConcerns } from './utils/concerns.js';
import { onReturnToApp } from '../../services/appState.js';
import { selectNetworkType } from '../../services/connection.js';
import { logFailure } from '../../services/log.js';
import { observe } from '../../services/observe.js';
import { selectDevices, selectDevicesUpdatedAt } from '../devices/slice.js';

const selectRecorderIds = (state) => selectDevices(state).flatMap(({ id, recorder }) => (recorder ? id : []));

/** Only the server's own list counts, since the cached one may lack a camera that was just added. */
function forgetRemovedLogins(store) {
    const cachedAt = selectDevicesUpdatedAt(store.getState());
    const select = (state) => (selectDevicesUpdatedAt(state) === cachedAt ? null : selectRecorderIds(state).join());
    // What a failing keychain keeps is tried again at the next start.
    return observe(
        store,
        select,
        (ids) => ids === null || forgetLogins(ids.split(',')).catch(logFailure('erasing camera passwords')),
    );
}

export const camerasFeature = {
    slices: [{ slice: stillsSlice, version: 1, outlastsDistrust: true }],
    whileSignedIn({ store }) {
        dropPlayedClips();
        const stops = [
            observe(store, selectDevices, () => store.dispatch(dropOrphanedStills)),
            forgetRemovedLogins(store),
            // A proof holds only on the network where it was given, and a suspended app hears of no change.
            observe(store, selectNetworkType, forgetLinks),
            onReturnToApp(forgetLinks),
            forgetLinks,
        ];
        return () => stops.forEach((stop) => stop());
    },
    concerns: cameraConcerns,
};
