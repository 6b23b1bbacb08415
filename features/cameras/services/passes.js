/**
 * A pass is `{ id, secret, keyVersion, keptAt }`, kept in the keychain. With it the phone checks a camera's proof and
 * makes its own tokens, so a camera on the same Wi-Fi plays with no internet. The secret itself is never sent.
 */
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { createKeychainTable } from '../../../services/cameraKeychain.js';
import { logFailure } from '../../../services/log.js';

const passes = createKeychainTable('cameraPasses');

export const passFor = (deviceId) => passes.get(deviceId).catch(logFailure('reading a camera’s pass', null));

export const keepPass = (deviceId, pass) =>
    passes.set(deviceId, { ...pass, keptAt: Date.now() }).catch(logFailure('keeping a camera’s pass'));

export const forgetPasses = passes.forget;

const bytesOf = (text) => Array.from(text, (letter) => letter.charCodeAt(0));
const sha256 = async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, Uint8Array.from(bytes)));

/** HMAC-SHA256, which expo-crypto lacks. A secret is 64 letters, exactly one block, so it needs no padding. */
export async function signWithPass({ secret }, text) {
    const masked = (mask) => bytesOf(secret).map((byte) => byte ^ mask);
    const inner = await sha256([...masked(0x36), ...bytesOf(text)]);
    const outer = await sha256([...masked(0x5c), ...inner]);
    return Array.from(outer, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
