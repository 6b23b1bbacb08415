import { checkEach, concernsAbout, silenceOf } from '../../devices/utils/concerns.js';

// A video lock's silence is told with the locks.
const SILENT_DETAILS = {
    camera: 'It may not be recording. Check its power and the Wi-Fi router.',
    dashCam: 'It may not be recording. Check its power and its signal.',
};

const checkCamera = (device, now) =>
    concernsAbout(device, {
        silence: silenceOf(device, now, SILENT_DETAILS[device.kind]),
        needsBridge: device.recorder && {
            type: 'silent',
            words: 'Needs a bridge',
            detail: 'You cannot watch it, and it sends no alerts, until it is moved to a bridge.',
        },
    });

export const cameraConcerns = checkEach(({ kind }) => kind in SILENT_DETAILS, checkCamera);
