import { z } from 'zod';

import { claimSchema } from '../../../functions/shared/devices.js';

const SSID_MAX_BYTES = 32;
const PASSWORD_MAX_BYTES = 64;

const fitsIn = (maxBytes) => (text) => new TextEncoder().encode(text).length <= maxBytes;

// Never trimmed: a space at either end is part of a real network's name or password.
const network = {
    ssid: z
        .string()
        .min(1, 'Enter the network’s name.')
        .refine(fitsIn(SSID_MAX_BYTES), 'That is too long for a network name.'),
    password: z.string().refine(fitsIn(PASSWORD_MAX_BYTES), 'That is too long for a Wi-Fi password.'),
};

/** A device that is only moving to another network already has its name and place. */
export function formSchemaFor({ isNew, usesWifi }) {
    const details = isNew ? claimSchema : claimSchema.pick({ pairingCode: true });
    return usesWifi ? details.extend(network) : details;
}
