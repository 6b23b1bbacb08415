import { ownerClient } from './ownerClient.js';
import { readPhoneStorage } from './phoneStorage.js';
import { PROJECT_ID } from '../../dev/addresses.js';
import { URLS } from '../../dev/thisCopy.js';

const DOCUMENTS_URL = `${URLS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

const request = (token, path, options) =>
    fetch(`${DOCUMENTS_URL}/${path}`, { ...options, headers: { Authorization: `Bearer ${token}` } });

/** Goes round a browser's screens: calls the functions and reads Firestore with the token that it holds. */
export async function credentialsOf({ page }) {
    const { values } = await readPhoneStorage(page);
    const [, user] = Object.entries(values).find(([key]) => key.startsWith('firebase:authUser'));
    const idToken = JSON.parse(user).stsTokenManager.accessToken;
    const { sub: uid, phoneId } = JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url'));
    return {
        ...ownerClient(URLS.functions, { uid, idToken }),
        readStatus: async (path) => (await request(idToken, path)).status,
        skipResetWait: () => skipResetWait(uid, phoneId),
    };
}

async function skipResetWait(uid, phoneId) {
    const map = (fields) => ({ mapValue: { fields } });
    const due = { pinResetAt: { integerValue: 1 } };
    const patch = (path, field, fields) =>
        request('owner', `${path}?updateMask.fieldPaths=${encodeURIComponent(field)}`, {
            method: 'PATCH',
            body: JSON.stringify({ fields }),
        });
    await patch(`vaults/${uid}`, `phones.\`${phoneId}\`.pinResetAt`, { phones: map({ [phoneId]: map(due) }) });
    await patch(`users/${uid}/phones/${phoneId}`, 'pinResetAt', due);
}
