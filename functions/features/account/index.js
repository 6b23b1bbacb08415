import { z } from 'zod';

import { deleteAccount } from './deletion.js';
import { ERASE_TASK, eraseAccount } from './erasure.js';
import { SIGNED_OUT_MESSAGE, signedOutMessage, signOut, signOutOne, signOutOthers } from './signOut.js';

/** Lets a phone find out that its clock is wrong, from the guard's refusal. */
const checkDate = { schema: z.object({}), repeatable: true, run() {} };

export const account = {
    actions: {
        'account.checkDate': checkDate,
        'account.delete': deleteAccount,
        'account.signOut': signOut,
        'phones.signOut': signOutOne,
        'phones.signOutOthers': signOutOthers,
    },
    messages: { [SIGNED_OUT_MESSAGE]: signedOutMessage },
    upkeepTasks: { [ERASE_TASK]: eraseAccount },
    // A deletion has to finish, however long the media store is down.
    neverSetAside: [ERASE_TASK],
    expiring: ['signInCodes'],
};
