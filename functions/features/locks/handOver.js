/** What a lock forgets when it changes hands or is reset, and what its owner is told about that. */
import { z } from 'zod';

import { markErased } from './pinRules.js';
import { readPins, savePins, updateLock } from './pinTable.js';
import { requireVisibleDevice } from '../../records/devices.js';
import { keyedHash } from '../../services/secrets.js';
import { supports } from '../../shared/devices.js';
import { idSchema } from '../../shared/fields.js';
import { LOCK_KINDS } from '../../shared/locks.js';
import { askDevice } from '../devices/requests.js';

const TAG_CHARS = 32;

/**
 * The lock erases its household's keys when this tag differs from the one that it had. Erasing them on removal instead
 * would lock a family out of their home from afar. An owner whose lock cannot do this is asked to check them.
 */
export function announceOwner(tx, device) {
    if (!supports(device, 'handOver')) return;
    askDevice(tx, device, { item: 'owner', value: keyedHash('lockOwner', device.ownerId).slice(0, TAG_CHARS) });
}

export async function notePinsErased(tx, device) {
    const pins = await readPins(tx, device);
    const anyWasWanted = pins.some(({ asked, validTo }) => asked.state !== 'revoked' && validTo > tx.now);
    if (anyWasWanted) updateLock(tx, device, { pinsErased: true });
    const erased = pins.map((pin) => markErased(pin, tx.now));
    await savePins(tx, device, erased);
}

export const dismissNotice = {
    schema: z.object({ deviceId: idSchema, notice: z.enum(['pinsErased', 'keysUnchecked']) }),
    repeatable: true,
    async run(tx, { deviceId, notice }, caller) {
        updateLock(tx, await requireVisibleDevice(tx, caller, deviceId, LOCK_KINDS), { [notice]: false });
    },
};
