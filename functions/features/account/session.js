import { z } from 'zod';

import { codeExpired } from './codeRules.js';
import { vaultPath } from '../../services/privatePaths.js';
import { parseOrRefuse } from '../../services/refusal.js';
import { newId } from '../../services/secrets.js';
import { transact } from '../../services/transact.js';
import { idSchema } from '../../shared/fields.js';
import { userPath } from '../../shared/paths.js';
import { findUid } from '../phones/records.js';
import { addPhone } from '../phones/trust.js';

export async function deleteSignInRecord(auth, uid) {
    await auth.deleteUser(uid).catch((error) => {
        if (error.code !== 'auth/user-not-found') throw error;
    });
}

/** The uid of a number's account. One that is still being erased gives way to a new one. */
export async function findOrCreateUid({ auth, store }, phoneNumber) {
    // The vault is asked first, because any signed-in phone can unlink the number from its record in Auth.
    const known = await findUid(store, phoneNumber);
    if (known) return known;

    const uid = (await auth.getUsers([{ phoneNumber }])).users[0]?.uid;
    if (uid) {
        const [{ data: vault }] = await store.read([vaultPath(uid)]);
        if (!vault?.closed) return uid;
        await deleteSignInRecord(auth, uid);
    }
    return (await auth.createUser({ phoneNumber })).uid;
}

/**
 * The profile, `users/{uid}`. Other features add these fields:
 * - `language` and `outageWaitHours`, which the app writes, and `relayMinutes`, which the operator may set;
 * - `safetyPinId` and `endsByPinOnly`: see `safetyPin/`;
 * - `activeSosId`, `untrustedSosId` and `sosPhoneIds`: each SOS that is on, and the phones that sent them;
 * - `beaconIds`: the vehicles that contacts may see during an SOS;
 * - `memberships` and `deviceChannels`: the homes that this person has joined, and their alert choices there;
 * - `deviceCount`, `activityReadAt`, and `pushTest`, which is the latest test of an alarm.
 */
const newUser = (id, phone, createdAt) => ({
    id,
    phone,
    createdAt,
    displayName: '',
    theme: 'system',
    hasSafetyPin: false,
    notificationDefaults: { push: true, sms: false, inApp: true },
});

/**
 * Gives the account's vault, making the account if it is new. No phone can read the vault, which holds:
 * - `phone`, `phones` (see `phones/records.js`), `newestPhoneId`, and a copy of the `contacts`;
 * - `safetyPinHash`, `duressPinHashes` and `sealingHashes`: see `safetyPin/hashes.js`;
 * - `wrongPins` and `untrustedWrongPins`: see `shared/wrongPins.js`;
 * - the profile's three SOS fields, with `closingSosId` and `sosTexts`: see `sos/session/`;
 * - `checkIn`, as `{ id, linkPath }`, and `threat`, `lastAlert` and `drillId`: see `contacts/`;
 * - `closed`, while the account is being erased.
 */
export async function openAccount(tx, uid, phone) {
    const vault = await tx.get(vaultPath(uid));
    if (vault) return vault;
    tx.set(userPath(uid), newUser(uid, phone, tx.now));
    return tx.set(vaultPath(uid), { phone, phones: {} });
}

/**
 * Signs a phone in to the account of a proven number. The same `phoneId` again adds no second phone. A try that
 * `isRepeat` of a used code cannot bring back a phone that has since been signed out.
 */
export async function openSession(server, phone, { phoneName = '', phoneId = newId(), isRepeat = false } = {}) {
    const uid = await findOrCreateUid(server, phone);
    const trusted = await transact(server, async (tx) => {
        const vault = await openAccount(tx, uid, phone);
        if (vault.phones[phoneId]) return vault.phones[phoneId].trusted;
        if (isRepeat && vault.newestPhoneId === phoneId) throw codeExpired();
        tx.update(vaultPath(uid), { newestPhoneId: phoneId });
        return addPhone(tx, { uid, vault, phoneId }, phoneName);
    });
    // `askForPin` only picks the app's first screen. Neither the guard nor the rules read it.
    return { uid, phoneId, token: await server.auth.createCustomToken(uid, { phoneId, askForPin: !trusted }) };
}

const signInSchema = z.object({ uid: idSchema, phoneId: idSchema.nullish() });

/** Tells a phone that has lost its token what became of its sign-in. The two random ids are all that it has left. */
export async function checkSignIn({ store }, data) {
    const { uid, phoneId } = parseOrRefuse(signInSchema, data);
    const [{ data: vault }] = await store.read([vaultPath(uid)]);
    if (!vault || vault.closed) return { standing: 'accountDeleted' };
    return { standing: !phoneId || Object.hasOwn(vault.phones, phoneId) ? 'signedIn' : 'signedOut' };
}
