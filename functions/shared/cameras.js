import { z } from 'zod';

import { sensitivitySchema } from './devices.js';
import { timeSchema } from './fields.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './time.js';

export const CAMERA_KINDS = ['camera', 'videoLock', 'dashCam'];

export const TOKEN_LIFE_MS = 15 * MINUTE_MS;
/** A pass lets a phone into a camera on the same Wi-Fi, with no help from the server. */
export const PASS_LIFE_MS = 30 * DAY_MS;
export const MAX_CLIP_MS = 5 * MINUTE_MS;

/** The most that one upload from a camera holds, which is within the `device` function's limit on a body. */
export const PIECE_BYTES = 192 * 1024;

export const MAX_RELAYED_SEGMENT_BYTES = 2 * 1024 * 1024;

export const MAX_CAMERA_EVENTS = 20;

/** When a camera's motion is pushed. */
export const MOTION_ALERTS = { armed: 'Night and Away', always: 'Always', never: 'Never' };

export const motionAlertsOf = (device) => device.camera.motionAlerts ?? 'armed';

/** A camera stops by itself this long after the last move that reached it. */
export const MOVE_LIFE_MS = SECOND_MS;

const MAX_RECORDINGS_A_DAY = 3000;

export const hasCamera = (device) => CAMERA_KINDS.includes(device.kind);

export const DASH_CAM_VIEWS = { front: 'Front', cabin: 'Cabin' };

export const viewsOf = (kind) => (kind === 'dashCam' ? Object.keys(DASH_CAM_VIEWS) : ['main']);

const ADDRESS = /^(https?):\/\/([a-z0-9.-]+)(:\d{1,5})?(\/[\w.~-]+)*$/i;
const PRIVATE_HOST = /^((10|127)\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$|\.local$/i;

export const isLocalHost = (host) => PRIVATE_HOST.test(host);

function isSafeAddress(address) {
    const [, scheme, host] = ADDRESS.exec(address) ?? [];
    return Boolean(scheme) && (scheme.toLowerCase() === 'https' || isLocalHost(host));
}

/** Video and tokens never cross the internet in the clear. */
export const cameraAddressSchema = z
    .string()
    .max(200, { error: 'Use at most 200 characters.', abort: true })
    .overwrite((address) => address.trim().replace(/\/$/, ''))
    .refine(isSafeAddress, 'Give an https address, or an http one on a private network, with no password or query.');

export const cameraSettingsSchema = z
    .object({ motionSensitivity: sensitivitySchema, powerSave: z.boolean() })
    .partial();

const recordingSchema = z
    .object({
        from: timeSchema,
        to: timeSchema,
        trigger: z.enum(['motion', 'doorbell', 'impact', 'loop']).catch('loop'),
    })
    .refine(({ from, to }) => to > from && to - from <= MAX_CLIP_MS);

export const recordingsSchema = z.object({
    oldestAt: timeSchema.nullable(),
    recordings: z.array(recordingSchema).max(MAX_RECORDINGS_A_DAY),
});

/** A dash cam and a tracker are linked only while each names the other, so removing or relinking either ends it. */
export const areLinked = (dashCam, tracker) =>
    dashCam.camera?.trackerId === tracker.id && tracker.dashCamId === dashCam.id;

export const isLinkedDashCam = (device, devices) =>
    device.kind === 'dashCam' && devices.some((other) => areLinked(device, other));
