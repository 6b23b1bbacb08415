import { z } from 'zod';

import { deleteAccount } from './deletion.js';
import { ERASE_TASK, eraseAccount } from './erasure.js';
import { signOut, signOutOthers } from './signOut.js';

/** Lets a phone find out that its clock is wrong, from the guard's refusal. */
const checkDate = { schema: z.object({}), repeatable: true, run() {} };

export const account = {
    actions: {
        'account.checkDate': checkDate,
        'account.delete': deleteAccount,
        'account.signOut': signOut,
        'phones.signOutOthers': signOutOthers,
    },
    upkeepTasks: { [ERASE_TASK]: eraseAccount },
    // A deletion has to finish, however long the media store is down.
    neverSetAside: [ERASE_TASK],
    expiring: ['signInCodes'],
};
