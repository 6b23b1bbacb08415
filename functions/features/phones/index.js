import { z } from 'zod';

import { savePrivately } from './records.js';
import { vaultPath } from '../../services/privatePaths.js';
import { keyedHash } from '../../services/secrets.js';

const holderPath = (pushToken) => `pushTokens/${keyedHash('pushToken', pushToken)}`;

/** A token serves one sign-in. The last may have ended offline, so it cannot be trusted to have given the token up. */
async function takeOver(tx, holder, pushToken) {
    const previous = await tx.get(holderPath(pushToken));
    const vault = previous && (await tx.get(vaultPath(previous.ownerId)));
    if (vault?.phones[previous.phoneId]?.pushToken === pushToken) {
        savePrivately(tx, previous.ownerId, previous.phoneId, { pushToken: null });
    }
    tx.set(holderPath(pushToken), holder);
}

/** A phone that is not `allowed` to ring may still show a push, so it gets them all, and its alarms are texted too. */
const registerPush = {
    schema: z.object({ pushToken: z.string().min(1).max(4096).nullable(), allowed: z.boolean().default(true) }),
    repeatable: true,
    evenUntrusted: true,
    async run(tx, { pushToken, allowed }, { uid, phoneId }) {
        if (pushToken) await takeOver(tx, { ownerId: uid, phoneId }, pushToken);
        savePrivately(tx, uid, phoneId, { pushToken, muted: !allowed });
        return { pushSetUp: Boolean(tx.server.push) };
    },
};

export const phones = { actions: { 'notifications.registerPush': registerPush } };
