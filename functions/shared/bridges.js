/** What the app, the server and a home's bridge must agree on. */
import { z } from 'zod';

import { detailsSchema, supports } from './devices.js';
import { withoutBlanks, withoutSeparators } from './fields.js';
import { cameraSearchSchema } from './ipCameras.js';

/** The ways in which a bridge reaches a device. A device's `via.through` is one of these keys. */
export const LINKS = { zigbee: 'Zigbee', matter: 'Matter', camera: 'Video' };

/** How long a bridge looks for a new device. */
export const SEARCH_SEC = 180;
export const MAX_FOUND = 200;
export const MAX_ADDED_AT_ONCE = 50;

export const isBehindBridge = (bridge) => (device) => device.via?.bridgeId === bridge.id;

/** Whether a device has `guestPins`, `selfTest` or `sensitivity`. Only one behind a bridge can lack them. */
export const offers = (device, capability) => !device.via || supports(device, capability);

/**
 * When a device was last heard. A sign of life that brings no news is stored only on its bridge, so that a routine sync
 * need not write every device.
 */
export const lastHeardAt = ({ id, lastSeenAt }, bridge) => Math.max(lastSeenAt, bridge?.bridge.heardAt[id] ?? 0);

/**
 * When a device stopped being watched. For one that went offline with its bridge, that is when the bridge did, even if
 * the device had been quiet for hours.
 */
export const offlineSince = (device) => device.lostWithBridgeAt ?? device.lastSeenAt;

export const foundIdSchema = z.string().min(1).max(140);

export const additionSchema = detailsSchema.extend({ foundId: foundIdSchema });

const isQrText = (code) => /^MT:/i.test(withoutBlanks(code));

export const matterCodeSchema = z.object({
    code: z
        .string('Enter the sharing code.')
        .overwrite((code) => (isQrText(code) ? withoutBlanks(code).toUpperCase() : withoutSeparators(code)))
        .regex(
            /^(\d{11}|\d{21}|MT:[0-9A-Z.-]{19,200})$/,
            'A sharing code has 11 digits. Copy it from the maker’s app.',
        ),
});

/** What a bridge can be asked to look for. Everything but `through` is treated as a secret. */
export const searchSchema = z.discriminatedUnion('through', [
    z.object({ through: z.literal('zigbee') }),
    matterCodeSchema.extend({ through: z.literal('matter') }),
    cameraSearchSchema,
]);
