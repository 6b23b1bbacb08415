import { openCamera, REPLACE_KEYS_TASK, replaceKeys } from './access.js';
import { configure, linkTracker, setMotionAlerts, setRelay } from './actions.js';
import { cameraFamily } from './family.js';
import { ERASE_RELAYED_TASK, eraseRelayed } from './relay/session.js';
import { cameraRoutes } from './routes.js';
import { ERASE_STILL_TASK, ERASE_STILLS_TASK, eraseStill, eraseStills } from './stills.js';

const ERASING = {
    [ERASE_RELAYED_TASK]: eraseRelayed,
    [ERASE_STILL_TASK]: eraseStill,
    [ERASE_STILLS_TASK]: eraseStills,
};

export const cameras = {
    actions: {
        'cameras.open': openCamera,
        'cameras.configure': configure,
        'cameras.setMotionAlerts': setMotionAlerts,
        'cameras.setRelay': setRelay,
        'cameras.linkTracker': linkTracker,
    },
    tasks: { [REPLACE_KEYS_TASK]: replaceKeys },
    upkeepTasks: ERASING,
    // These jobs are all that knows where the pictures are, so they outlast any outage of the media store.
    neverSetAside: Object.keys(ERASING),
    deviceRoutes: cameraRoutes,
    deviceFamily: cameraFamily,
};
