import { z } from 'zod';

import { askPinReset, finishPinReset, RESET_MESSAGE, resetMessage } from './pinReset.js';
import { otherPhones, removePhones } from './records.js';
import { safetyPinSchema } from '../../shared/account.js';
import { checkSafetyPin } from '../account/safetyPin.js';
import { refuseDuringSos } from '../sos/underway.js';

/** Takes the PIN, so that whoever holds one phone cannot cut the rest of the household off. */
const signOutOthers = {
    schema: z.object({ pin: safetyPinSchema.optional() }),
    async run(tx, { pin }, caller) {
        refuseDuringSos(caller.vault, 'sign other phones out');
        const refusal = await checkSafetyPin(tx, caller, pin);
        if (!refusal) await removePhones(tx, caller.uid, await otherPhones(tx, caller));
        return refusal;
    },
};

export const phones = {
    actions: {
        'phones.askPinReset': askPinReset,
        'phones.finishPinReset': finishPinReset,
        'phones.signOutOthers': signOutOthers,
    },
    messages: { [RESET_MESSAGE]: resetMessage },
};
