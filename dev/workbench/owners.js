import { randomUUID } from 'node:crypto';

import { firebaseServices } from '../../functions/createFunctions.js';
import { createServer } from '../../functions/createServer.js';
import { openSession } from '../../functions/features/account/session.js';
import * as providers from '../functions/providers.js';
import { callCallable, postJson } from '../postJson.js';
import { URLS } from '../thisCopy.js';

const server = createServer({ ...firebaseServices(), ...providers, clock: Date });
const owners = new Map();

async function signIn(phone) {
    const { uid, token } = await openSession(server, phone);
    const exchangeUrl = `${URLS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=local`;

    async function call(action, input) {
        const { idToken } = await postJson(exchangeUrl, { token, returnSecureToken: true });
        return callCallable(`${URLS.functions}/owner`, { action, id: randomUUID(), input }, idToken);
    }

    await call('notifications.registerPush', { pushToken: `workbench:${uid}` });
    return { uid, call };
}

/** The workbench as one more phone of an account, signed in without a text so that the inbox stays the user's own. */
export async function ownerFor(phone) {
    if (!owners.has(phone)) owners.set(phone, signIn(phone));
    const { uid, call } = await owners.get(phone);
    return {
        uid,
        call: (...request) =>
            call(...request).catch(async (error) => {
                if (error.reason !== 'signedOut') throw error;
                owners.set(phone, signIn(phone));
                return (await owners.get(phone)).call(...request);
            }),
    };
}
