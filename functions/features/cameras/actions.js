import { z } from 'zod';

import { requireVisibleDevice, updateDevice, updatePart } from '../../records/devices.js';
import { Refusal } from '../../services/refusal.js';
import { CAMERA_KINDS, cameraSettingsSchema, MOTION_ALERTS } from '../../shared/cameras.js';
import { supports } from '../../shared/devices.js';
import { idSchema } from '../../shared/fields.js';
import { askDevice } from '../devices/requests.js';
import { reshare, sharingOf } from '../homes/sharing.js';

export const configure = {
    schema: cameraSettingsSchema.extend({ deviceId: idSchema }),
    async run(tx, { deviceId, ...settings }, caller) {
        const device = await requireVisibleDevice(tx, caller, deviceId, CAMERA_KINDS);
        if (!supports(device, 'battery')) throw new Refusal('unsupported', 'Only a battery camera has these settings.');
        for (const [item, value] of Object.entries(settings)) askDevice(tx, device, { item, value });
    },
};

export const setRelay = {
    schema: z.object({ deviceId: idSchema, on: z.boolean() }),
    async run(tx, { deviceId, on }, caller) {
        updatePart(tx, await requireVisibleDevice(tx, caller, deviceId, CAMERA_KINDS), 'camera', { relayOff: !on });
    },
};

export const setMotionAlerts = {
    schema: z.object({ deviceId: idSchema, motionAlerts: z.enum(Object.keys(MOTION_ALERTS)) }),
    async run(tx, { deviceId, motionAlerts }, caller) {
        updatePart(tx, await requireVisibleDevice(tx, caller, deviceId, CAMERA_KINDS), 'camera', { motionAlerts });
    },
};

/** A vehicle has one dash cam. Both ends name each other, so that two links made at once cannot both win. */
export const linkTracker = {
    schema: z.object({ deviceId: idSchema, trackerId: idSchema.nullable() }),
    async run(tx, { deviceId, trackerId }, caller) {
        const [dashCam, tracker] = await Promise.all([
            requireVisibleDevice(tx, caller, deviceId, ['dashCam']),
            trackerId && requireVisibleDevice(tx, caller, trackerId, ['tracker']),
        ]);
        updatePart(tx, dashCam, 'camera', { trackerId });
        if (!tracker) return;
        updateDevice(tx, tracker, { dashCamId: deviceId });
        await reshare(tx, dashCam, sharingOf(tracker));
    },
};
