import { dropPlayedClips } from './hooks/useClip.js';
import { savesInterrupted, savesSlice } from './savesSlice.js';
import { forgetAccessExcept, keepPassesFresh } from './services/access.js';
import { forgetLinks, forgetLinksExcept } from './services/cameraLink.js';
import { forgetPasses } from './services/passes.js';
import { dropOrphanedStills } from './services/stills.js';
import { stillsSlice } from './slice.js';
import { recordingFaultOf, videoFaultOf, wordsFor } from './utils/bridgeFaults.js';
import { onReturnToApp } from '../../services/appState.js';
import { formerLogins } from '../../services/cameraKeychain.js';
import { selectNetworkType } from '../../services/connection.js';
import { logFailure } from '../../services/log.js';
import { selectMemberships } from '../../services/memberships.js';
import { observe } from '../../services/observe.js';
import { whenDevicesSettle } from '../devices/services/followDevices.js';
import { checkEach, concernsAbout, silenceOf } from '../devices/utils/concerns.js';

// The locks feature reports a video lock that is offline.
const SILENT_DETAILS = {
    camera: 'It may not be recording. Check its power and the Wi-Fi router.',
    dashCam: 'It may not be recording. Check its power and its signal.',
};

const checkCamera = (device, now) =>
    concernsAbout(device, {
        silence: silenceOf(device, now, wordsFor(videoFaultOf(device)) ?? SILENT_DETAILS[device.kind]),
        recording: recordingFaultOf(device) && {
            type: 'upkeep',
            words: 'is not recording',
            detail: wordsFor(recordingFaultOf(device)),
        },
        needsBridge: device.recorder && {
            type: 'silent',
            words: 'needs a bridge',
            detail: 'You cannot watch it, and it sends no alerts, until it is moved to a bridge.',
        },
    });

const cameraConcerns = checkEach(({ kind }) => kind in SILENT_DETAILS, checkCamera);

const selectRolesAsText = (state) => JSON.stringify(selectMemberships(state));

/** A camera that is removed, or no longer shown to this person, leaves no picture, token, pass or password on the phone. */
const forgetGoneCameras = (store) =>
    whenDevicesSettle(store, (devices) => {
        const ids = devices.map(({ id }) => id);
        const unmovedIds = devices.filter(({ recorder }) => recorder).map(({ id }) => id);
        store.dispatch(dropOrphanedStills);
        forgetLinksExcept(ids);
        forgetAccessExcept(ids);
        // What a failing keychain keeps is tried again at the next start.
        Promise.all([forgetPasses(ids), formerLogins.forget(unmovedIds)]).catch(logFailure('erasing camera passwords'));
    });

export const camerasFeature = {
    slices: [stillsSlice, savesSlice].map((slice) => ({ slice, version: 1, outlastsDistrust: true })),
    whileSignedIn({ store }) {
        dropPlayedClips();
        store.dispatch(savesInterrupted());
        const stops = [
            forgetGoneCameras(store),
            keepPassesFresh(store),
            // A proof holds only on the network where it was given, and a suspended app hears of no change.
            observe(store, selectNetworkType, forgetLinks),
            onReturnToApp(forgetLinks),
            // A token opens only what the role allowed when it was given.
            observe(store, selectRolesAsText, forgetLinks),
            forgetLinks,
            () => forgetAccessExcept([]),
        ];
        return () => stops.forEach((stop) => stop());
    },
    concerns: cameraConcerns,
};
