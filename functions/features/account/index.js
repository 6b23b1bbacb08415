import { z } from 'zod';

import { deleteAccount } from './deletion.js';
import { ERASE_TASK, eraseAccount } from './erasure.js';
import { setDuressPin, setEndsByPinOnly, setSafetyPin } from './safetyPin.js';
import { signOut } from './signOut.js';

/** The guard does all of its work. */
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
    tasks: { [ERASE_TASK]: eraseAccount },
    expiring: ['signInCodes'],
};
