import { findOrCreateUid } from './signInRecord.js';
import { vaultPath } from '../../services/privatePaths.js';
import { newId } from '../../services/secrets.js';
import { transact } from '../../services/transact.js';
import { userPath } from '../../shared/paths.js';

const MAX_PHONES = 20;

const newUser = (id, phone, createdAt) => ({
    id,
    phone,
    createdAt,
    displayName: '',
    theme: 'system',
    hasSafetyPin: false,
    notificationDefaults: { push: true, sms: false, inApp: true },
});

function withPhone(phones, phoneId, now) {
    const newestFirst = Object.entries(phones).sort(([, one], [, other]) => other.signedInAt - one.signedInAt);
    return Object.fromEntries([[phoneId, { signedInAt: now, pushToken: null }], ...newestFirst].slice(0, MAX_PHONES));
}

/** Signs one more phone in to the account of a proven number, making the account if it is new. */
export async function openSession(server, phone) {
    const uid = await findOrCreateUid(server, phone);
    const phoneId = newId();
    await transact(server, async (tx) => {
        const vault = await tx.get(vaultPath(uid));
        if (!vault) tx.set(userPath(uid), newUser(uid, phone, tx.now));
        tx.update(vaultPath(uid), { phone, phones: withPhone(vault?.phones ?? {}, phoneId, tx.now) });
    });
    return { uid, phoneId, token: await server.auth.createCustomToken(uid, { phoneId }) };
}
