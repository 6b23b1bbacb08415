import { z } from 'zod';

import { openCamera } from './access.js';
import { cameraFamily } from './family.js';
import { addRecorder, changeRecorder } from './recorders.js';
import { Refusal } from '../../services/refusal.js';
import { CAMERA_KINDS, cameraSettingsSchema } from '../../shared/cameras.js';
import { supports } from '../../shared/devices.js';
import { idSchema } from '../../shared/fields.js';
import { ownDevice, updateDevice } from '../devices/records.js';
import { askDevice } from '../devices/requests.js';

const configure = {
    schema: cameraSettingsSchema.extend({ deviceId: idSchema }),
    async run(tx, { deviceId, ...settings }, caller) {
        const device = await ownDevice(tx, caller, deviceId, CAMERA_KINDS);
        if (!supports(device, 'battery')) throw new Refusal('unsupported', 'Only a battery camera has these settings.');
        for (const [item, value] of Object.entries(settings)) askDevice(tx, device, { item, value });
    },
};

/** A vehicle has one dash cam. Both ends name each other, so that two links made at once cannot both win. */
const linkTracker = {
    schema: z.object({ deviceId: idSchema, trackerId: idSchema.nullable() }),
    async run(tx, { deviceId, trackerId }, caller) {
        const [dashCam, tracker] = await Promise.all([
            ownDevice(tx, caller, deviceId, ['dashCam']),
            trackerId && ownDevice(tx, caller, trackerId, ['tracker']),
        ]);
        updateDevice(tx, dashCam, { camera: { ...dashCam.camera, trackerId } });
        if (tracker) updateDevice(tx, tracker, { dashCamId: deviceId });
    },
};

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
