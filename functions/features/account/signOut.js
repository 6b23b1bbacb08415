import { z } from 'zod';

import { removePhone } from '../phones/records.js';
import { refuseWhileWatched } from '../sos/underway.js';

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
