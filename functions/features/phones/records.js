/**
 * Each sign-in is a phone. The guard and the pushes read `vault.phones`; the rules and the app read the copy in
 * `users/{uid}/phones`, which leaves out `pushToken` and `muted`. Both hold its `name`, `signedInAt` and whether it is
 * `trusted`, `trustLostAt` if another phone set the first PIN, and `pinResetAt` if it has asked for a reset.
 * `tx` must have read the vault.
 */
import { vaultPath } from '../../services/privatePaths.js';
import { userPath } from '../../shared/paths.js';

const MAX_TRUSTED = 20;
const MAX_UNTRUSTED = 5;

const phonesOf = (tx, uid) => tx.current(vaultPath(uid)).phones;

/** The uid of the account that has this number, or null. */
export async function findUid(store, phoneNumber) {
    const [vault] = await store.query('vaults', { where: [['phone', '==', phoneNumber]], limit: 1 });
    return vault?.path.split('/').at(-1) ?? null;
}

export const listPhones = (tx, uid) => tx.list(userPath(uid, 'phones'));

export const otherPhones = async (tx, { uid, phoneId }) =>
    (await listPhones(tx, uid)).filter(({ id }) => id !== phoneId);

/** For the fields that only the vault holds. Gives the whole record. */
export function savePrivately(tx, uid, id, fields) {
    const phone = { ...phonesOf(tx, uid)[id], ...fields };
    tx.update(vaultPath(uid), { phones: { ...phonesOf(tx, uid), [id]: phone } });
    return phone;
}

export function savePhone(tx, uid, id, fields) {
    const { name, signedInAt, trusted, trustLostAt = null, pinResetAt } = savePrivately(tx, uid, id, fields);
    tx.set(userPath(uid, 'phones', id), { id, name, signedInAt, trusted, trustLostAt, pinResetAt });
}

/** Ends a sign-in, and its push registration with it. */
export async function removePhone(tx, uid, id) {
    const { [id]: _ended, ...phones } = phonesOf(tx, uid);
    tx.update(vaultPath(uid), { phones });
    tx.delete(userPath(uid, 'phones', id));

    const held = await tx.server.store.query('pushTokens', { where: [['phoneId', '==', id]] });
    for (const { path } of held) if ((await tx.get(path))?.phoneId === id) tx.delete(path);
}

export const removePhones = (tx, uid, phones) => Promise.all(phones.map(({ id }) => removePhone(tx, uid, id)));

/** Each kind has its own limit, so that no number of sign-ins without the PIN can push a trusted phone out. */
export function makeRoomForPhone(tx, uid, others, { trusted }) {
    const peers = others.filter((phone) => phone.trusted === trusted).sort((a, b) => b.signedInAt - a.signedInAt);
    return removePhones(tx, uid, peers.slice((trusted ? MAX_TRUSTED : MAX_UNTRUSTED) - 1));
}

export function cancelPinResets(tx, uid) {
    for (const [id, phone] of Object.entries(phonesOf(tx, uid))) {
        if (phone.pinResetAt) savePhone(tx, uid, id, { pinResetAt: null });
    }
}
