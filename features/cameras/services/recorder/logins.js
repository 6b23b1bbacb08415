import { createKeychainTable } from '../keychainTable.js';

const kept = createKeychainTable('cameraLogins');

const addressesOf = ({ liveUrl, playbackUrl, onvifUrl }) => [liveUrl, playbackUrl, onvifUrl].join(' ');

/**
 * `{ recorder, camera }`, each a `{ username, password }` or null. Null if this phone must be given them, as it must
 * after another phone changes an address: a password never goes anywhere but where it was typed for.
 */
export async function loginsFor({ id, recorder }) {
    if (!recorder.recorderLogin && !recorder.cameraLogin) return {};
    const entry = await kept.get(id).catch(() => null);
    return entry?.addresses === addressesOf(recorder) ? entry.logins : null;
}

export const keepLogins = ({ id, recorder }, logins) => kept.set(id, { addresses: addressesOf(recorder), logins });

export const forgetLogins = kept.forget;
