import { z } from 'zod';

import { keyOf } from './access.js';
import { CAMERA_KINDS, cameraAddressSchema, cameraSettingsSchema } from '../../shared/cameras.js';
import { updateDevice, updatePart } from '../devices/records.js';
import { nextRevision } from '../devices/requests.js';

const UNHEARD_CAMERA = {
    ready: false,
    keyRev: null,
    localUrl: null,
    remoteUrl: null,
    motionSensitivity: null,
    powerSave: null,
    trackerId: null,
};

const stateSchema = cameraSettingsSchema.extend({
    keyId: z.string().max(32).nullable().default(null),
    localUrl: cameraAddressSchema.nullable().default(null),
    remoteUrl: cameraAddressSchema.nullable().default(null),
});

function onReport(tx, device, { fresh, state }) {
    if (!fresh || !state.camera) return;
    const { keyId, ...reported } = state.camera;
    const hasKey = keyId === keyOf(device).id;
    const keyRev = hasKey ? null : (device.camera.keyRev ?? nextRevision(tx, device));
    const ready = hasKey && Boolean(reported.localUrl ?? reported.remoteUrl);
    updatePart(tx, device, 'camera', { ...reported, keyRev, ready });
}

export const cameraFamily = {
    kinds: CAMERA_KINDS,
    stateFields: { camera: stateSchema.optional() },
    onClaim: (tx, device) => updateDevice(tx, device, { camera: UNHEARD_CAMERA }),
    onReport,
    // Not an `askDevice` request, since the owner's phone can read those.
    desired: (_tx, device) =>
        device.camera.keyRev ? [{ item: 'cameraKey', rev: device.camera.keyRev, value: keyOf(device) }] : [],
};
