import { z } from 'zod';

import { vaultPath } from '../../services/privatePaths.js';
import { refuseWhileWatched } from '../sos/underway.js';

/** Ends this phone's sign-in, and its push registration with it. */
export const signOut = {
    schema: z.object({}),
    repeatable: true,
    async run(tx, _input, { uid, phoneId, vault }) {
        refuseWhileWatched(vault, 'sign out');
        const { [phoneId]: _ended, ...phones } = vault.phones;
        tx.update(vaultPath(uid), { phones });

        const held = await tx.server.store.query('pushTokens', { where: [['phoneId', '==', phoneId]] });
        for (const { path } of held) if ((await tx.get(path))?.phoneId === phoneId) tx.delete(path);
    },
};
