import { openCamera } from './access.js';
import { configure, linkTracker } from './actions.js';
import { cameraFamily } from './family.js';
import { addRecorder, changeRecorder } from './recorders.js';

export const cameras = {
    actions: {
        'cameras.open': openCamera,
        'cameras.configure': configure,
        'cameras.linkTracker': linkTracker,
        'cameras.addRecorder': addRecorder,
        'cameras.changeRecorder': changeRecorder,
    },
    deviceFamily: cameraFamily,
};
