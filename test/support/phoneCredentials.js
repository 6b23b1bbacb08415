import { changeField, DOCUMENTS } from './emulatorData.js';
import { ownerClient } from './ownerClient.js';
import { readPhoneStorage } from './phoneStorage.js';
import { URLS } from '../../dev/thisCopy.js';

const read = (token, path) =>
    fetch(`${URLS.firestore}/v1/${DOCUMENTS}/${path}`, { headers: { Authorization: `Bearer ${token}` } });

/** Goes round a browser's screens: calls the functions and reads Firestore with the token that it holds. */
export async function credentialsOf({ page }) {
    const { values } = await readPhoneStorage(page);
    const [, user] = Object.entries(values).find(([key]) => key.startsWith('firebase:authUser'));
    const idToken = JSON.parse(user).stsTokenManager.accessToken;
    const { sub: uid, phoneId } = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
    return {
        ...ownerClient(URLS.functions, { uid, idToken }),
        readStatus: async (path) => (await read(idToken, path)).status,
        skipResetWait: () => skipResetWait(uid, phoneId),
    };
}

async function skipResetWait(uid, phoneId) {
    const map = (fields) => ({ mapValue: { fields } });
    const due = { pinResetAt: { integerValue: 1 } };
    await changeField(`vaults/${uid}`, `phones.\`${phoneId}\`.pinResetAt`, { phones: map({ [phoneId]: map(due) }) });
    await changeField(`users/${uid}/phones/${phoneId}`, 'pinResetAt', due);
}

/** For a flow that adds a first device, and is not about the step that then asks for a safety PIN. */
export const givePinBeforehand = async ({ app }) =>
    void (await (await credentialsOf(app)).call('account.setSafetyPin', { pin: '2580' }));
