import { reportSightings } from './services/reportSightings.js';
import { ringForAlarms } from './services/ringForAlarms.js';
import { alarmsSlice } from './slice.js';
import { detectorConcerns } from './utils/concerns.js';
import { platform } from '../../services/platform.js';
import { callInBackground } from '../../services/server.js';

export const detectorsFeature = {
    slices: [{ slice: alarmsSlice, version: 1 }],
    whileSignedIn: [
        ({ store }) => ringForAlarms(store, platform.localNotifications),
        ({ store }) => reportSightings(store, (sighting) => callInBackground('detectors.markSeen', sighting)),
    ],
    concerns: detectorConcerns,
};
