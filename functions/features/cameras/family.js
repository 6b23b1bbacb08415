import { z } from 'zod';

import { keyOf, replaceKey } from './access.js';
import { applyCameraEvents, cameraEventsSchema } from './events.js';
import { eraseStillsSoon } from './stills.js';
import { updateDevice, updatePart } from '../../records/devices.js';
import { CAMERA_KINDS, cameraAddressSchema, cameraSettingsSchema } from '../../shared/cameras.js';
import { RECORDING_FAULTS, VIDEO_FAULTS } from '../../shared/ipCameras.js';
import { workingStatesPath } from '../arming/records.js';
import { nextRevision } from '../devices/requests.js';
import { audiencePaths } from '../notifications/audience.js';

const UNHEARD_CAMERA = {
    ready: false,
    // The versions of the key that it holds and should hold, which format 1 lacks, and the revision that offers it.
    heldKey: 0,
    wantedKey: 0,
    keyRev: null,
    localUrl: null,
    remoteUrl: null,
    // Whether its firmware can use the relay, and whether its owner has forbidden that. Format 1 lacks both.
    relays: false,
    relayOff: false,
    motionSensitivity: null,
    powerSave: null,
    trackerId: null,
    // It gains `motionAlerts` once somebody chooses, and `events` (see `events.js`) at its first event.
    // Behind a bridge it also has `videoFault` and `recordingFault`, which are null while all is well.
};

const stateSchema = cameraSettingsSchema.extend({
    keyId: z.string().max(32).nullable().default(null),
    localUrl: cameraAddressSchema.nullable().default(null),
    remoteUrl: cameraAddressSchema.nullable().default(null),
    relays: z.boolean().default(false),
    videoFault: z.enum(VIDEO_FAULTS).nullish(),
    recordingFault: z.enum(RECORDING_FAULTS).nullish(),
});

function applyState(tx, device, { fresh, fellSilent, state }) {
    if (fellSilent) updatePart(tx, device, 'camera', { videoFault: state.camera?.videoFault ?? null });
    if (!fresh || !state.camera) return;
    const { keyId, ...reported } = state.camera;
    const { wantedKey = 0, heldKey: lastHeld = 0 } = device.camera;
    const versions = Array.from({ length: wantedKey - lastHeld + 1 }, (_, index) => lastHeld + index);
    const heldKey = versions.find((version) => keyId === keyOf(device, version).id);
    const keyRev = heldKey === wantedKey ? null : (device.camera.keyRev ?? nextRevision(tx, device));
    const ready = heldKey !== undefined && Boolean(reported.localUrl ?? reported.remoteUrl ?? reported.relays);
    updatePart(tx, device, 'camera', { ...reported, heldKey: heldKey ?? lastHeld, keyRev, ready });
}

function onReport(tx, device, report) {
    applyState(tx, device, report);
    return applyCameraEvents(tx, device, report.cameraEvents ?? []);
}

export const cameraFamily = {
    kinds: CAMERA_KINDS,
    stateFields: { camera: stateSchema.optional() },
    reportFields: { cameraEvents: cameraEventsSchema },
    reads: ({ ownerId }, report) => (report?.cameraEvents?.length > 0 ? audiencePaths(ownerId) : []),
    peeks: ({ ownerId }, report) => (report.cameraEvents?.length > 0 ? [workingStatesPath(ownerId)] : []),
    onClaim: (tx, device) => updateDevice(tx, device, { camera: UNHEARD_CAMERA }),
    onReport,
    onAccessLost: replaceKey,
    onRemove: eraseStillsSoon,
    // Not an `askDevice` request, since the owner's phone can read those.
    desired: (_tx, device) =>
        device.camera.keyRev
            ? [{ item: 'cameraKey', rev: device.camera.keyRev, value: keyOf(device, device.camera.wantedKey) }]
            : [],
};
