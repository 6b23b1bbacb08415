import { randomUUID } from 'node:crypto';

import { firebaseServices } from '../../functions/createFunctions.js';
import { createServer } from '../../functions/createServer.js';
import { findOrCreateUid, openAccount } from '../../functions/features/account/session.js';
import { saveSafetyPins } from '../../functions/features/safetyPin/checks.js';
import { hashSafetyPin, withChangedPin } from '../../functions/features/safetyPin/hashes.js';
import { vaultPath } from '../../functions/services/privatePaths.js';
import { transact } from '../../functions/services/transact.js';
import * as providers from '../functions/providers.js';
import { callCallable, postJson } from '../postJson.js';
import { URLS } from '../thisCopy.js';

export const PHONE_ID = 'workbench';
const EXCHANGE_URL = `${URLS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;

export const server = createServer({ ...firebaseServices(), ...providers, clock: Date });

/**
 * The workbench as one more phone of an account. It writes itself into the vault alone, where the guard and the pushes
 * find it. Being on no list of phones, it is never shown, announced, distrusted or signed out.
 */
export async function admitWorkbench(tx, uid, phone) {
    const { phones } = await openAccount(tx, uid, phone);
    tx.update(vaultPath(uid), { phones: { ...phones, [PHONE_ID]: { trusted: true, pushToken: `workbench:${uid}` } } });
}

const functionFor = (action) => (action in server.sosActions ? 'sos' : 'owner');

async function signIn(phone) {
    const uid = await findOrCreateUid(server, phone);
    await transact(server, (tx) => admitWorkbench(tx, uid, phone));
    const token = await server.auth.createCustomToken(uid, { phoneId: PHONE_ID });
    const { idToken } = await postJson(EXCHANGE_URL, { token, returnSecureToken: true });
    const call = (action, input) =>
        callCallable(`${URLS.functions}/${functionFor(action)}`, { action, id: randomUUID(), input }, idToken);
    return { uid, call };
}

const signingIn = new Map();

/** Signs in afresh each time, since the account may have been deleted. Callers at the same moment share one sign-in. */
export function ownerFor(phone) {
    const signedIn = signingIn.get(phone) ?? signIn(phone).finally(() => signingIn.delete(phone));
    signingIn.set(phone, signedIn);
    return signedIn;
}

/** Stores a safety PIN for an account that has none. The action for that would lock out an app that is already open. */
export const ensureSafetyPin = (uid, pin) =>
    transact(server, async (tx) => {
        const vault = await tx.get(vaultPath(uid));
        if (!vault.safetyPinHash) await saveSafetyPins(tx, uid, withChangedPin(vault, null, hashSafetyPin(uid, pin)));
    });
