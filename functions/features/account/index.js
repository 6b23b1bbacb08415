import { z } from 'zod';

import { deleteAccount } from './deletion.js';
import { ERASE_TASK, eraseAccount } from './erasure.js';
import { checkSafetyPin, setSafetyPin } from './safetyPin.js';
import { signOut } from './signOut.js';
import { safetyPinSchema } from '../../shared/account.js';

export const account = {
    actions: {
        'account.checkSafetyPin': {
            schema: z.object({ pin: safetyPinSchema }),
            repeatable: true,
            run: (tx, { pin }, caller) => checkSafetyPin(tx, caller, pin),
        },
        'account.delete': deleteAccount,
        'account.setSafetyPin': setSafetyPin,
        'account.signOut': signOut,
    },
    tasks: { [ERASE_TASK]: eraseAccount },
    expiring: ['signInCodes'],
};
