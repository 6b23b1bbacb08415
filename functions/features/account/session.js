import { vaultPath } from '../../services/privatePaths.js';
import { transact } from '../../services/transact.js';
import { userPath } from '../../shared/paths.js';
import { addPhone } from '../phones/trust.js';

export async function deleteSignInRecord(auth, uid) {
    await auth.deleteUser(uid).catch((error) => {
        if (error.code !== 'auth/user-not-found') throw error;
    });
}

/** The uid of a number's account. One that is still being erased gives way to a new one. */
export async function findOrCreateUid({ auth, store }, phoneNumber) {
    // The vault is asked first, because any signed-in phone can unlink the number from its record in Auth.
    const [known] = await store.query('vaults', { where: [['phone', '==', phoneNumber]], limit: 1 });
    if (known) return known.path.split('/').at(-1);

    const uid = (await auth.getUsers([{ phoneNumber }])).users[0]?.uid;
    if (uid) {
        const [{ data: vault }] = await store.read([vaultPath(uid)]);
        if (!vault?.closed) return uid;
        await deleteSignInRecord(auth, uid);
    }
    return (await auth.createUser({ phoneNumber })).uid;
}

const newUser = (id, phone, createdAt) => ({
    id,
    phone,
    createdAt,
    displayName: '',
    theme: 'system',
    hasSafetyPin: false,
    notificationDefaults: { push: true, sms: false, inApp: true },
});

/** Gives the account's vault, making the account if it is new. */
export async function openAccount(tx, uid, phone) {
    const vault = await tx.get(vaultPath(uid));
    if (vault) return vault;
    tx.set(userPath(uid), newUser(uid, phone, tx.now));
    return tx.set(vaultPath(uid), { phone, phones: {} });
}

/** Signs one more phone in to the account of a proven number. */
export async function openSession(server, phone, phoneName = '') {
    const uid = await findOrCreateUid(server, phone);
    const { phoneId, trusted } = await transact(server, async (tx) =>
        addPhone(tx, { uid, vault: await openAccount(tx, uid, phone) }, phoneName),
    );
    // `askForPin` only picks the app's first screen. Neither the guard nor the rules read it.
    return { uid, phoneId, token: await server.auth.createCustomToken(uid, { phoneId, askForPin: !trusted }) };
}
