import { z } from 'zod';

import { safetyPinSchema } from '../../shared/account.js';
import { voidPassesOf } from '../cameras/access.js';
import { refuseDuringSos, refuseWhileWatched } from '../contacts/refusals.js';
import { otherPhones, removePhone, removePhones } from '../phones/records.js';
import { checkSafetyPin } from '../safetyPin/checks.js';

export const signOut = {
    schema: z.object({}),
    repeatable: true,
    evenUntrusted: true,
    async run(tx, _input, { uid, phoneId, trusted, vault }) {
        // A refusal would tell a stranger that the owner is out.
        if (trusted) refuseWhileWatched(vault, 'sign out');
        await removePhone(tx, uid, phoneId);
    },
};

/** Takes the PIN, so that whoever holds one phone cannot cut the rest of the household off. */
export const signOutOthers = {
    schema: z.object({ pin: safetyPinSchema.optional() }),
    async run(tx, { pin }, caller) {
        refuseDuringSos(caller.vault, 'sign other phones out');
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (refusal) return refusal;
        await removePhones(tx, caller.uid, await otherPhones(tx, caller));
        voidPassesOf(tx, caller.uid);
    },
};
