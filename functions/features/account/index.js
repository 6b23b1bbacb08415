import { z } from 'zod';

import { deleteAccount } from './deletion.js';
import { ERASE_TASK, eraseAccount } from './erasure.js';
import { confirmSafetyPin, setDuressPin, setEndsByPinOnly, setSafetyPin } from './pinActions.js';
import { signOut } from './signOut.js';

/** Lets a phone find out that its clock is wrong, from the guard's refusal. */
const checkDate = { schema: z.object({}), repeatable: true, run() {} };

export const account = {
    actions: {
        'account.checkDate': checkDate,
        'account.delete': deleteAccount,
        'account.setDuressPin': setDuressPin,
        'account.setEndsByPinOnly': setEndsByPinOnly,
        'account.setSafetyPin': setSafetyPin,
        'account.signOut': signOut,
    },
    // On the warm function, since a phone that lacks the PIN's hashes needs it to end an SOS.
    sosActions: { 'sos.confirmPin': confirmSafetyPin },
    upkeepTasks: { [ERASE_TASK]: eraseAccount },
    // A deletion has to finish, however long the media store is down.
    neverSetAside: [ERASE_TASK],
    expiring: ['signInCodes'],
};
