import { concernsAbout, silenceOf } from '../../devices/utils/concerns.js';

// A video lock's silence is told with the locks.
const SILENT_DETAILS = {
    camera: 'It may not be recording. Check its power and the Wi-Fi router.',
    dashCam: 'It may not be recording. Check its power and its signal.',
};

export const cameraConcerns = (devices, now) =>
    devices
        .filter(({ kind }) => kind in SILENT_DETAILS)
        .flatMap((device) => concernsAbout(device, { silence: silenceOf(device, now, SILENT_DETAILS[device.kind]) }));
