import { z } from 'zod';

import { vaultPath } from '../../services/privatePaths.js';
import { keyedHash } from '../../services/secrets.js';

const holderPath = (pushToken) => `pushTokens/${keyedHash('pushToken', pushToken)}`;

function storeToken(tx, { ownerId, phoneId }, pushToken) {
    const { phones } = tx.current(vaultPath(ownerId));
    tx.update(vaultPath(ownerId), { phones: { ...phones, [phoneId]: { ...phones[phoneId], pushToken } } });
}

/** A token serves one sign-in. The last may have ended offline, so it cannot be trusted to have given the token up. */
async function takeOver(tx, holder, pushToken) {
    const previous = await tx.get(holderPath(pushToken));
    const vault = previous && (await tx.get(vaultPath(previous.ownerId)));
    if (vault?.phones[previous.phoneId]?.pushToken === pushToken) storeToken(tx, previous, null);
    tx.set(holderPath(pushToken), holder);
}

/** A phone that is not `allowed` to show notifications gets no push, so that its alarms go by text at once. */
export const registerPush = {
    schema: z.object({ pushToken: z.string().min(1).max(4096).nullable(), allowed: z.boolean().default(true) }),
    repeatable: true,
    async run(tx, { pushToken, allowed }, { uid, phoneId }) {
        const holder = { ownerId: uid, phoneId };
        if (pushToken) await takeOver(tx, holder, pushToken);
        storeToken(tx, holder, allowed ? pushToken : null);
        return { pushSetUp: Boolean(tx.server.push) };
    },
};
