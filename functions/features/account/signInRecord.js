import { vaultPath } from '../../services/privatePaths.js';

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
