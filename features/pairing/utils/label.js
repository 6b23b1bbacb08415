import { z } from 'zod';

import { DEVICE_KINDS, pairingCodeSchema, setUpRadioOf } from '../../../functions/shared/devices.js';

// `pop` and `name` are the names that Espressif's tools print. A kind that this app does not know still leaves the code.
const labelSchema = z.object({
    pop: pairingCodeSchema,
    kind: z.enum(Object.keys(DEVICE_KINDS)).optional().catch(undefined),
    name: z.string().max(40).startsWith(setUpRadioOf('lock').name).optional().catch(undefined),
});

function fieldsIn(text) {
    try {
        return text.trim().startsWith('{') ? JSON.parse(text.trim()) : { pop: text };
    } catch {
        return null;
    }
}

/** Reads a QR code as `{ pairingCode, kind, lockName }`, or null if it is no label. It may hold only the code. */
export function readLabel(text) {
    const { data } = labelSchema.safeParse(fieldsIn(text));
    if (!data) return null;
    // In fours, as it is printed, so that the two are easy to compare.
    return { pairingCode: data.pop.match(/.{1,4}/g).join('-'), kind: data.kind, lockName: data.name };
}
