import { z } from 'zod';

import { vaultPath } from '../../services/privatePaths.js';

export const registerPush = {
    schema: z.object({ pushToken: z.string().min(1).max(4096).nullable() }),
    repeatable: true,
    run(tx, { pushToken }, { uid, phoneId, vault }) {
        tx.update(vaultPath(uid), { phones: { ...vault.phones, [phoneId]: { ...vault.phones[phoneId], pushToken } } });
        return { pushSetUp: Boolean(tx.server.push) };
    },
};
